// One entry of a customer's history. A payment opens its transaction, and a note can be deleted.
import { useTranslation } from 'react-i18next';
import { askConfirmation, IconButton, ListRow, showErrorToast } from '..';
import { getLocalDate } from '../../../functions/domain/calendar';
import { useAction } from '../../hooks/useAction';
import { useCustomerText } from '../../hooks/useCustomerText';
import { useDescribeCustomerEvent } from '../../hooks/useDescribeCustomerEvent';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useOwnerGym } from '../../hooks/useOwnerGym';

export default function CustomerEventRow({ event }) {
  const { t } = useTranslation();
  const { timeZone } = useOwnerGym();
  const { formatClockTime, joinDetails } = useFormat();
  const { today, formatShortDate } = useCustomerText();
  const describeEvent = useDescribeCustomerEvent();
  const openScreen = useOpenScreen();
  const deleteAction = useAction('deleteCustomerNote');

  function formatEventTime() {
    const date = getLocalDate(event.at, timeZone);
    const time = formatClockTime(event.at, timeZone);
    if (date === today) return t('customers.history.today', { time });
    return event.type === 'checked_in'
      ? t('common.dateTime', { date: formatShortDate(date), time })
      : formatShortDate(date);
  }

  async function deleteNote() {
    const isConfirmed = await askConfirmation({
      title: t('customers.note.deleteTitle'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { ok, error } = await deleteAction.run({ gymId: event.gymId, eventId: event.id });
    if (!ok) showErrorToast(error);
  }

  if (event.type === 'note_added') {
    return (
      <ListRow
        icon="create-outline"
        tone="info"
        title={event.note}
        isUserText
        hint={joinDetails([formatEventTime(), t('customers.note.label')])}
        control={
          <IconButton
            variant="plain"
            icon="trash-outline"
            label={t('customers.note.delete')}
            onPress={deleteNote}
          />
        }
      />
    );
  }

  const { icon, tone, title, detail, amount } = describeEvent(event);
  const line = joinDetails([formatEventTime(), detail]);
  const { transactionId } = event;
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title}
      hint={event.note ? `${line}\n${event.note}` : line}
      value={amount}
      onPress={transactionId && (() => openScreen('TransactionDetail', { transactionId }))}
    />
  );
}
