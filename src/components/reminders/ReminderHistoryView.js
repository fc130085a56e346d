// Everything that the gym's rules have sent: a screen on phones, and the detail pane on wide screens.
import { useTranslation } from 'react-i18next';
import { Screen } from '..';
import { useReminderCounts } from '../../hooks/useReminderCounts';
import DeliveryList from './DeliveryList';

export default function ReminderHistoryView({ initialStatus }) {
  const { t } = useTranslation();
  const counts = useReminderCounts();

  return (
    <Screen title={t('reminders.history.title')} isScrollable={false}>
      <DeliveryList
        counts={counts}
        initialStatus={initialStatus}
        empty={{
          icon: 'time-outline',
          title: t('reminders.history.emptyTitle'),
          message: t('reminders.history.emptyMessage'),
        }}
      />
    </Screen>
  );
}
