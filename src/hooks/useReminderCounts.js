import { getDeliveriesQuery, getReminderCountsQuery } from '../services/backend/reminders';
import { useFetch } from './useFetch';
import { useLiveList } from './useLiveQuery';
import { useOwnerGym } from './useOwnerGym';

/** Returns the sent, skipped and failed counts of the gym's rules, or null while they load. */
export function useReminderCounts() {
  const gym = useOwnerGym();
  // A count cannot be listened to, so it is fetched again when the newest deliveries change.
  const { data, status } = useLiveList(getDeliveriesQuery(gym.id, {}));
  const version = [data[0]?.id, data.some((delivery) => delivery.status === 'queued')];
  return useFetch(status === 'loading' ? null : getReminderCountsQuery(gym.id, version)).data;
}
