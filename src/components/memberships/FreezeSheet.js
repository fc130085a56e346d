// Pauses a membership for a range of days, which are added to its end.
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '..';
import { addDays, getLatestDate } from '../../../functions/domain/calendar';
import { endDateFor } from '../../../functions/domain/terms';
import { useMembershipText } from '../../hooks/useMembershipText';
import { useOperationForm } from '../../hooks/useOperationForm';
import { usePlanText } from '../../hooks/usePlanText';
import DateRangeFields from './DateRangeFields';
import NoteField from './NoteField';
import OperationSheet from './OperationSheet';

const DURATIONS = [
  { durationUnit: 'week', durationCount: 1 },
  { durationUnit: 'week', durationCount: 2 },
  { durationUnit: 'month', durationCount: 1 },
  { durationUnit: 'month', durationCount: 2 },
];

export default function FreezeSheet({ membership, onClose }) {
  const { t } = useTranslation();
  const { today } = useMembershipText();
  const { formatDuration } = usePlanText();
  const datesAfterFreezes = membership.freezes.map(({ endDate }) => addDays(endDate, 1));
  const startDate = getLatestDate(today, membership.startDate, ...datesAfterFreezes);
  const defaultValues = {
    membershipId: membership.id,
    startDate,
    endDate: endDateFor(startDate, DURATIONS[0]),
  };
  const operation = useOperationForm('freezeMembership', defaultValues);
  const { form, values } = operation;
  const selectedDuration = DURATIONS.find(
    (duration) => endDateFor(values.startDate, duration) === values.endDate,
  );

  function changeStartDate(date) {
    form.setValue('startDate', date);
    if (selectedDuration) form.setValue('endDate', endDateFor(date, selectedDuration));
  }

  return (
    <OperationSheet
      operation={operation}
      customerId={membership.customerId}
      title={t('memberships.freeze.title')}
      subtitle={membership.plan.name}
      submitLabel={t('memberships.freeze.submit')}
      getSuccessMessage={() => t('memberships.freeze.success')}
      onClose={onClose}
    >
      <ChipRow>
        {DURATIONS.map((duration) => {
          const endDate = endDateFor(values.startDate, duration);
          const selectDuration = () => form.setValue('endDate', endDate);
          return (
            <Chip
              key={endDate}
              label={formatDuration(duration)}
              isSelected={duration === selectedDuration}
              onPress={selectDuration}
            />
          );
        })}
      </ChipRow>
      <DateRangeFields
        control={form.control}
        startLabel={t('memberships.freeze.firstDay')}
        endLabel={t('memberships.freeze.lastDay')}
        startProps={{ onChange: changeStartDate }}
      />
      <NoteField control={form.control} />
    </OperationSheet>
  );
}
