// A customer's visits on their record, where the owner can undo any of them.
import { useTranslation } from 'react-i18next';
import { askConfirmation, IconButton, Notice } from '..';
import { useFormat } from '../../hooks/useFormat';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import { useUndoCheckIn } from '../../hooks/useUndoCheckIn';
import VisitHistory from './VisitHistory';

export default function VisitCalendar({ customer }) {
  const { t } = useTranslation();
  const { id: gymId, timeZone } = useOwnerGym();
  const { formatDateTime } = useFormat();
  const { undoCheckIn, isBusy, errorMessage } = useUndoCheckIn();

  async function confirmUndo(visit) {
    const isConfirmed = await askConfirmation({
      title: t('desk.calendar.undoTitle'),
      message: t('desk.calendar.undoMessage', { time: formatDateTime(visit.at, timeZone) }),
      confirmLabel: t('desk.undo'),
      isDestructive: true,
    });
    if (isConfirmed) await undoCheckIn(visit.id);
  }

  const renderUndoButton = (visit) => (
    <IconButton
      icon="arrow-undo-outline"
      label={t('desk.undo')}
      isDisabled={isBusy}
      onPress={() => confirmUndo(visit)}
    />
  );

  return (
    <>
      <VisitHistory
        scope={{ gymId, timeZone, customerId: customer.id }}
        renderVisitControl={renderUndoButton}
      />
      <Notice message={errorMessage} />
    </>
  );
}
