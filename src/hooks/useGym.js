import { idSchema } from '../../functions/domain/schemas';
import { getGymQuery } from '../services/backend/discover';
import { getQueryKey, queryClient } from '../stores/queryCache';
import { useSession } from '../stores/session';
import { useLiveDocument } from './useLiveQuery';
import { useOpenScreen } from './useOpenScreen';

/** Returns the live public listing of `gymId`. Its status is 'empty' unless the gym is published. */
export function useGym(gymId) {
  const query = useLiveDocument(idSchema.safeParse(gymId).success ? getGymQuery(gymId) : null);
  // The rules let an owner read their own gym in any status.
  return query.data && query.data.status !== 'published' ? { ...query, data: null, status: 'empty' } : query;
}

/** Makes `gym` the stored copy that useGym() shows first, and offline. */
export function storeGym(gym) {
  queryClient.setQueryData(getQueryKey(useSession.getState().userId, getGymQuery(gym.id)), gym);
}

/** Returns `openGym(gym)`, which paints Gym Detail from `gym` before any request returns. */
export function useOpenGym() {
  const openScreen = useOpenScreen();
  return function openGym(gym) {
    storeGym(gym);
    openScreen('GymDetail', { gymId: gym.id });
  };
}
