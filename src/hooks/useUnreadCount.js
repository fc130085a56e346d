import { getInboxQuery } from '../services/backend/messaging';
import { useInboxId } from './useInboxId';
import { useLiveDocument } from './useLiveQuery';

/** Returns the live number of unread messages for `role`, which is 'member' or 'owner'. */
export function useUnreadCount(role) {
  const inboxId = useInboxId(role);
  return useLiveDocument(inboxId ? getInboxQuery(inboxId) : null).data?.unreadCount ?? 0;
}
