// Sets a membership's first and last day without changing what it costs.
import { useTranslation } from 'react-i18next';
import { useOperationForm } from '../../hooks/useOperationForm';
import DateRangeFields from './DateRangeFields';
import NoteField from './NoteField';
import OperationSheet from './OperationSheet';

export default function CorrectDatesSheet({ membership, onClose }) {
  const { t } = useTranslation();
  const { id: membershipId, startDate, endDate } = membership;
  const operation = useOperationForm('correctDates', { membershipId, startDate, endDate });
  const { form, values, input } = operation;
  const isUnchanged = values.startDate === startDate && values.endDate === endDate;

  return (
    <OperationSheet
      operation={{ ...operation, input: isUnchanged ? null : input }}
      customerId={membership.customerId}
      title={t('memberships.correct.title')}
      subtitle={membership.plan.name}
      submitLabel={t('memberships.correct.submit')}
      getSuccessMessage={() => t('memberships.correct.success')}
      onClose={onClose}
    >
      <DateRangeFields
        control={form.control}
        startLabel={t('memberships.firstDay')}
        endLabel={t('memberships.lastDay')}
      />
      <NoteField control={form.control} />
    </OperationSheet>
  );
}
