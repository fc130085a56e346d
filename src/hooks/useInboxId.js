import { getInboxId } from '../../functions/domain/messaging/threads';
import { useSession } from '../stores/session';

/** Returns the signed-in user's inbox id for `role`, or null for a guest or an owner without a gym. */
export function useInboxId(role) {
  return useSession(({ userId, gym }) => getInboxId({ memberId: userId, gymId: gym?.id ?? null }, role));
}
