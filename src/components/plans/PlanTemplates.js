// The usual kinds of plan, each of which opens the editor filled in.
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, ListRow, RowGroup, SectionHeader } from '..';
import { PLAN_TEMPLATES } from '../../../functions/domain/listings/planForm';

const TEMPLATE_ICONS = {
  monthly: 'calendar-outline',
  annual: 'ribbon-outline',
  dayPass: 'sunny-outline',
  pack: 'ticket-outline',
  trial: 'gift-outline',
};

export default function PlanTemplates({ isCompact, onSelect }) {
  const { t } = useTranslation();
  const options = Object.entries(PLAN_TEMPLATES).map(([id, template]) => {
    const name = t(`plans.templates.${id}`);
    return { id, name, onPress: () => onSelect({ ...template, name }) };
  });

  if (isCompact) {
    return (
      <>
        <SectionHeader title={t('plans.addAnother')} />
        <ChipRow isWrapping>
          {options.map(({ id, name, onPress }) => (
            <Chip
              key={id}
              icon="add"
              label={name}
              accessibilityLabel={t('plans.addNamed', { name })}
              onPress={onPress}
            />
          ))}
        </ChipRow>
      </>
    );
  }

  return (
    <>
      <SectionHeader title={t('plans.addFirst')} />
      <RowGroup>
        {options.map(({ id, name, onPress }) => (
          <ListRow
            key={id}
            icon={TEMPLATE_ICONS[id]}
            title={name}
            hint={t(`plans.templateHints.${id}`)}
            onPress={onPress}
          />
        ))}
      </RowGroup>
    </>
  );
}
