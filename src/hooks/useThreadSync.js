import { useEffect } from 'react';
import {
  fetchRecentMessages,
  getMessagesQuery,
  getThreadQuery,
  getThreadsQuery,
} from '../services/backend/messaging';
import { viewedPhotos } from '../services/device/chatPhotos';
import { useServices } from '../services/ServicesContext';
import { getQueryKey, prefetchUnlessObserved, queryClient } from '../stores/queryCache';
import { useInboxId } from './useInboxId';
import { useLiveList } from './useLiveQuery';

const MAX_STORED_PHOTOS = 50;
const EVERY_MESSAGES_QUERY = { key: ['messages'], persist: true };

function eraseMessage(message) {
  const senderId = message.senderRole === 'member' ? null : message.senderId;
  return { ...message, senderId, text: '', photo: null };
}

function storeThread(backend, userId, thread) {
  queryClient.setQueryData(getQueryKey(userId, getThreadQuery(thread)), thread);
  const queryKey = getQueryKey(userId, getMessagesQuery(thread));
  const storedMessages = queryClient.getQueryData(queryKey)?.items ?? [];

  if (thread.isMemberDeleted) {
    // The server erases these messages, and their stored copy must not outlast them.
    queryClient.setQueryData(queryKey, (page) => page && { ...page, items: page.items.map(eraseMessage) });
  } else if ((storedMessages[0]?.sequence ?? 0) < thread.messageCount) {
    prefetchUnlessObserved({ queryKey, queryFn: () => fetchRecentMessages(backend, thread, storedMessages) });
  }
}

/** Deletes every viewed photo except the newest MAX_STORED_PHOTOS of the stored messages. */
async function pruneViewedPhotos(userId) {
  const storedIds = await viewedPhotos.listKeys();
  const retainedIds = queryClient
    .getQueriesData({ queryKey: getQueryKey(userId, EVERY_MESSAGES_QUERY) })
    .flatMap(([, page]) => page?.items ?? [])
    .filter((message) => message.photo)
    .sort((first, second) => second.sentAt - first.sentAt)
    .slice(0, MAX_STORED_PHOTOS)
    .map((message) => message.photo.id);
  await Promise.all(storedIds.filter((id) => !retainedIds.includes(id)).map((id) => viewedPhotos.remove(id)));
}

/** Keeps the first page of the threads of `role`, with their recent messages, stored for offline use. */
export function useThreadSync(userId, role) {
  const { backend } = useServices();
  const inboxId = useInboxId(role);
  // Without persist this listener has its own cache entry, so it cannot truncate a screen's later pages.
  const {
    data: threads,
    isLive,
    hasMore,
  } = useLiveList(inboxId ? { ...getThreadsQuery(role, inboxId), persist: false } : null);

  useEffect(() => {
    if (!isLive) return;
    prefetchUnlessObserved({
      queryKey: getQueryKey(userId, getThreadsQuery(role, inboxId)),
      queryFn: () => ({ items: threads, hasMore }),
    });
    for (const thread of threads) storeThread(backend, userId, thread);
    pruneViewedPhotos(userId).catch(console.error);
  }, [backend, userId, role, inboxId, threads, hasMore, isLive]);
}
