// Where a plan is sold, and whether it is a trial and sends reminders.
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField, RowGroup, SwitchRow } from '..';
import { useCapabilities } from '../../hooks/useCapabilities';
import { useOwnerGym } from '../../hooks/useOwnerGym';

function getOnlineAvailability(payoutStatus, isListed) {
  if (payoutStatus !== 'active') return 'needsPayouts';
  return isListed ? 'available' : 'needsListing';
}

export default function PlanSwitches({ control, wasOnlineSellable }) {
  const { t } = useTranslation();
  const { payoutStatus } = useOwnerGym();
  const capabilities = useCapabilities();
  const isListed = useWatch({ control, name: 'listed' });
  const availability = getOnlineAvailability(payoutStatus, isListed);

  return (
    <RowGroup>
      <FormField
        control={control}
        name="listed"
        as={SwitchRow}
        label={t('plans.fields.listed')}
        hint={isListed ? t('plans.fields.listedHint') : t('plans.fields.deskOnlyHint')}
      />
      {capabilities.payments && (
        <FormField
          control={control}
          name="onlineSellable"
          as={SwitchRow}
          label={t('plans.fields.onlineSellable')}
          hint={t(`plans.fields.onlineHints.${availability}`)}
          isDisabled={availability === 'needsPayouts' && !wasOnlineSellable}
        />
      )}
      <FormField
        control={control}
        name="isTrial"
        as={SwitchRow}
        label={t('plans.fields.isTrial')}
        hint={t('plans.fields.isTrialHint')}
      />
      <FormField
        control={control}
        name="reminderEligible"
        as={SwitchRow}
        label={t('plans.fields.reminderEligible')}
        hint={t('plans.fields.reminderEligibleHint')}
      />
    </RowGroup>
  );
}
