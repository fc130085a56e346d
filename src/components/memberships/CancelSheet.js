// Cancels a membership now or at a date, and asks what happens to any amount still owed.
import { useTranslation } from 'react-i18next';
import { DateField, FormField, RowGroup, SegmentedControl, SwitchRow, Text } from '..';
import { getLatestDate } from '../../../functions/domain/calendar';
import { useMembershipText } from '../../hooks/useMembershipText';
import { useOperationForm } from '../../hooks/useOperationForm';
import NoteField from './NoteField';
import OperationSheet from './OperationSheet';

const TIMINGS = ['now', 'later'];

export default function CancelSheet({ membership, onClose }) {
  const { t } = useTranslation();
  const { today, formatExactAmount } = useMembershipText();
  const defaultValues = { membershipId: membership.id, lastDate: null, writeOff: false };
  const operation = useOperationForm('cancelMembership', defaultValues);
  const { control, setValue } = operation.form;
  const isScheduled = Boolean(operation.values.lastDate);
  const minDate = getLatestDate(today, membership.startDate);

  return (
    <OperationSheet
      operation={operation}
      customerId={membership.customerId}
      title={t('memberships.cancel.title')}
      subtitle={membership.plan.name}
      submitLabel={t('memberships.cancel.submit')}
      getSuccessMessage={() => t('memberships.cancel.success')}
      isDestructive
      onClose={onClose}
    >
      <SegmentedControl
        label={t('memberships.cancel.timing')}
        options={TIMINGS.map((value) => ({ value, label: t(`memberships.cancel.timings.${value}`) }))}
        value={isScheduled ? 'later' : 'now'}
        onChange={(timing) => setValue('lastDate', timing === 'later' ? minDate : null)}
      />
      {isScheduled && (
        <FormField
          control={control}
          name="lastDate"
          as={DateField}
          label={t('memberships.lastDay')}
          minDate={minDate}
          maxDate={membership.endDate}
        />
      )}
      {membership.owedMinor > 0 && (
        <RowGroup>
          <FormField
            control={control}
            name="writeOff"
            as={SwitchRow}
            label={t('memberships.cancel.writeOff', { amount: formatExactAmount(membership.owedMinor) })}
            hint={t('memberships.cancel.writeOffHint')}
          />
        </RowGroup>
      )}
      <NoteField control={control} />
      {membership.paidMinor > membership.refundedMinor && (
        <Text variant="caption" tone="secondary">
          {t('memberships.cancel.noRefund')}
        </Text>
      )}
    </OperationSheet>
  );
}
