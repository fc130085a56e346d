import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { getThreadId, getThreadPath, UNREAD_FIELDS } from '../../functions/domain/messaging/threads';
import { getGymQuery } from '../services/backend/discover';
import { getMessagesQuery, getThreadCustomerQuery, getThreadQuery } from '../services/backend/messaging';
import { useServices } from '../services/ServicesContext';
import { useOutbox } from '../stores/outbox';
import { usePush } from '../stores/push';
import { logUnlessOffline } from '../utils/logUnlessOffline';
import { mergeOutboxMessages } from '../utils/mergeOutbox';
import { useIsForeground } from './useIsForeground';
import { useIsOnline } from './useIsOnline';
import { useLiveDocument, useLiveList } from './useLiveQuery';

/** While the thread is on screen, marks it read up to `sequence` and suppresses its notices. */
function useReadTracking({ gymId, memberId, role }, unreadCount, sequence) {
  const { backend } = useServices();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const shouldMarkRead = isFocused && isForeground && isOnline && unreadCount > 0 && sequence > 0;

  useEffect(() => {
    if (!shouldMarkRead) return;
    backend.callEndpoint('markThreadRead', { gymId, memberId, role, sequence }).catch(logUnlessOffline);
  }, [backend, shouldMarkRead, gymId, memberId, role, sequence]);

  useEffect(() => {
    if (!isFocused) return undefined;
    usePush.setState({ openPath: getThreadPath({ gymId, memberId }, role) });
    return () => usePush.setState({ openPath: null });
  }, [isFocused, gymId, memberId, role]);
}

/** The live state of one thread. `threadKey` is `{ gymId, memberId, role }`; `messages` is newest first. */
export function useThread(threadKey) {
  const threadId = getThreadId(threadKey);
  const isOwner = threadKey.role === 'owner';
  const { data: thread } = useLiveDocument(getThreadQuery(threadKey));
  const { data: gym } = useLiveDocument(isOwner ? null : getGymQuery(threadKey.gymId));
  const customerQuery = useLiveList(isOwner ? getThreadCustomerQuery(threadKey) : null);
  const messagesQuery = useLiveList(getMessagesQuery(threadKey));
  const outboxState = useOutbox();
  const messages = useMemo(
    () => mergeOutboxMessages(threadId, messagesQuery.data, outboxState),
    [threadId, messagesQuery.data, outboxState],
  );
  useReadTracking(threadKey, thread?.[UNREAD_FIELDS[threadKey.role]], messagesQuery.data[0]?.sequence);

  const name = isOwner ? (thread?.memberName ?? customerQuery.data[0]?.name) : (gym?.name ?? thread?.gymName);
  return {
    thread,
    gym,
    customerQuery,
    messagesQuery,
    messages,
    recipientName: name ?? messages[0]?.recipientName ?? null,
    sendError: outboxState.failures[threadId] ?? null,
  };
}
