// Moves an upcoming membership forward so that it starts today and keeps its length.
import { useTranslation } from 'react-i18next';
import { Text } from '..';
import { addDays, countDaysBetween } from '../../../functions/domain/calendar';
import { useCustomerText } from '../../hooks/useCustomerText';
import { useOperationForm } from '../../hooks/useOperationForm';
import OperationSheet from '../memberships/OperationSheet';

export default function StartTodaySheet({ customer, term, onDone, onClose }) {
  const { t } = useTranslation();
  const { today } = useCustomerText();
  const operation = useOperationForm('correctDates', {
    membershipId: term.membershipId,
    startDate: today,
    endDate: addDays(today, countDaysBetween(term.startDate, term.endDate)),
  });

  return (
    <OperationSheet
      operation={operation}
      customerId={customer.id}
      title={t('desk.remedies.startToday')}
      subtitle={term.planName}
      submitLabel={t('memberships.correct.submit')}
      getSuccessMessage={() => t('memberships.correct.success')}
      onDone={onDone}
      onClose={onClose}
    >
      <Text tone="secondary">{t('desk.startTodayMessage')}</Text>
    </OperationSheet>
  );
}
