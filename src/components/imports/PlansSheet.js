// Maps the file's plan names to the gym's plans.
import { useTranslation } from 'react-i18next';
import { Button, SelectField, Sheet, Text } from '..';
import { SPACING } from '../../constants/theme';
import { usePlanText } from '../../hooks/usePlanText';

const NEW_PLAN = 'new';

export default function PlansSheet({ draft, filePlans, onClose }) {
  const { t } = useTranslation();
  const { formatTerm } = usePlanText();
  const options = [
    { value: NEW_PLAN, label: t('imports.plans.create') },
    ...draft.plans.map((plan) => ({
      value: plan.id,
      label: plan.name,
      hint: plan.status === 'archived' ? t('imports.plans.archived') : formatTerm(plan),
    })),
  ];

  function choosePlan(key, value) {
    draft.updateChoices({ planChoices: { ...draft.planChoices, [key]: value === NEW_PLAN ? null : value } });
  }

  return (
    <Sheet
      title={t('imports.review.plans')}
      onClose={onClose}
      footer={<Button label={t('common.done')} size="large" onPress={onClose} />}
    >
      <Text tone="secondary">{t('imports.plans.message')}</Text>
      {filePlans.map(({ key, name, plan, termCount }) => (
        <SelectField
          key={key}
          label={name}
          hint={t('imports.plans.membershipCount', { count: termCount })}
          options={options}
          style={{ marginBottom: SPACING.sm }}
          value={plan?.id ?? NEW_PLAN}
          onChange={(value) => choosePlan(key, value)}
        />
      ))}
    </Sheet>
  );
}
