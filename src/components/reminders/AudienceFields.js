import { useTranslation } from 'react-i18next';
import { Column, FormField, Row, SegmentedControl, SelectField } from '..';
import { AUDIENCE_TYPES } from '../../../functions/domain/reminders/outreach';
import { useLiveList } from '../../hooks/useLiveQuery';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import { getEligiblePlansQuery } from '../../services/backend/reminders';

export default function AudienceFields({ control, type, onSelectType }) {
  const { t } = useTranslation();
  const gym = useOwnerGym();
  const plans = useLiveList(getEligiblePlansQuery(gym.id));
  const planOptions = [
    { value: null, label: t('reminders.audience.allPlans'), hint: t('reminders.audience.allPlansHint') },
    ...plans.data.map((plan) => ({ value: plan.id, label: plan.name })),
  ];

  return (
    <>
      <SegmentedControl
        label={t('reminders.audience.title')}
        options={AUDIENCE_TYPES.map((value) => ({ value, label: t(`reminders.audience.types.${value}`) }))}
        value={type}
        onChange={onSelectType}
      />
      <Row gap="gap" align="flex-start">
        {type !== 'active' && (
          <Column isFlexible>
            <FormField
              control={control}
              name="audience.days"
              label={t(`reminders.audience.daysLabel.${type}`)}
              inputMode="numeric"
              selectTextOnFocus
            />
          </Column>
        )}
        <Column isFlexible>
          <FormField
            control={control}
            name="audience.planId"
            as={SelectField}
            label={t('reminders.audience.planLabel')}
            options={planOptions}
          />
        </Column>
      </Row>
    </>
  );
}
