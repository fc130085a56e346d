import { getMemberMembershipsQuery } from '../services/backend/passes';
import { useSession } from '../stores/session';
import { useLiveList } from './useLiveQuery';

/** Returns the live list of the signed-in user's memberships at every gym. It is readable offline. */
export function useMemberMemberships() {
  const userId = useSession((state) => state.userId);
  return useLiveList(getMemberMembershipsQuery(userId));
}
