import ReminderHistoryView from '../../components/reminders/ReminderHistoryView';
import { DELIVERY_OUTCOMES } from '../../services/backend/reminders';

export default function ReminderHistoryScreen({ route }) {
  return (
    <ReminderHistoryView
      initialStatus={DELIVERY_OUTCOMES.find((status) => status === route.params?.status)}
    />
  );
}
