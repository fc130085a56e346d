import { getLatestRemindersQuery, getReminderCountsQuery } from '../services/backend/reminders';
import { useFetch } from './useFetch';
import { useLiveList } from './useLiveQuery';
import { useOwnerGym } from './useOwnerGym';

/** Returns the sent, skipped and failed counts of the gym's rules, or null while they load. */
export function useReminderCounts() {
  const gym = useOwnerGym();
  // A count cannot be listened to, so it is fetched again when the newest deliveries change.
  const { data, status } = useLiveList(getLatestRemindersQuery(gym.id));
  const version = data.map((delivery) => `${delivery.id}:${delivery.status}`);
  return useFetch(status === 'loading' ? null : getReminderCountsQuery(gym.id, version)).data;
}
