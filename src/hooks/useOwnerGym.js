import { useSession } from '../stores/session';

/** Returns the signed-in owner's live gym document. It is never null on a screen with 'owner' access. */
export function useOwnerGym() {
  return useSession((state) => state.gym);
}
