import { getOwnerPlansQuery } from '../services/backend/listings';
import { useLiveList } from './useLiveQuery';
import { useOwnerGym } from './useOwnerGym';

/** Returns the live list of the owner's plans with `status`, desk-only ones included, in the owner's order. */
export function useOwnerPlans(status = 'active') {
  const gym = useOwnerGym();
  return useLiveList(gym ? getOwnerPlansQuery(gym.id, status) : null);
}
