// Keeps a member's passes, threads and saved gyms stored for offline use, whichever screens they open.
import { useEffect } from 'react';
import { useLiveList } from '../hooks/useLiveQuery';
import { useMemberMemberships } from '../hooks/useMemberMemberships';
import { getGymQuery, getPublicPlansQuery, getSavedGymsQuery } from '../services/backend/discover';
import { getMessagesQuery, getThreadQuery, getThreadsQuery } from '../services/backend/messaging';
import { useServices } from '../services/ServicesContext';
import { getQueryKey, queryClient } from '../stores/queryCache';

const PREFETCHED_THREAD_COUNT = 5;
const PREFETCHED_GYM_COUNT = 10;

// A mounted screen's listener owns its cache entry, which may hold more than the first page.
function prefetchUnlessObserved(options) {
  const observerCount = queryClient.getQueryCache().find({ queryKey: options.queryKey })?.getObserversCount();
  if (!observerCount) queryClient.prefetchQuery(options);
}

function useThreadSync(userId) {
  const { backend } = useServices();
  const { data: threads, isLive } = useLiveList(getThreadsQuery('member', userId));

  useEffect(() => {
    if (!isLive) return;
    for (const thread of threads.slice(0, PREFETCHED_THREAD_COUNT)) {
      queryClient.setQueryData(getQueryKey(userId, getThreadQuery(thread)), thread);
      const descriptor = getMessagesQuery(thread);
      const queryKey = getQueryKey(userId, descriptor);
      const storedSequence = queryClient.getQueryData(queryKey)?.items[0]?.sequence ?? 0;
      if (storedSequence >= thread.messageCount) continue;
      prefetchUnlessObserved({
        queryKey,
        queryFn: () => backend.fetchFirstPage(descriptor.build(backend.db), descriptor.pageSize),
      });
    }
  }, [backend, userId, threads, isLive]);
}

function useSavedGymSync(userId) {
  const { backend } = useServices();
  const { data: savedGyms, isLive } = useLiveList(getSavedGymsQuery(userId));

  useEffect(() => {
    if (!isLive) return;
    // With an infinite staleTime only missing copies are read; the screens that show them refresh them.
    for (const { gymId } of savedGyms.slice(0, PREFETCHED_GYM_COUNT)) {
      const gymQuery = getGymQuery(gymId);
      const plansQuery = getPublicPlansQuery(gymId);
      prefetchUnlessObserved({
        queryKey: getQueryKey(userId, gymQuery),
        queryFn: () => backend.fetchDocument(gymQuery.build(backend.db)),
        staleTime: Infinity,
      });
      prefetchUnlessObserved({
        queryKey: getQueryKey(userId, plansQuery),
        queryFn: () => backend.fetchFirstPage(plansQuery.build(backend.db), plansQuery.pageSize),
        staleTime: Infinity,
      });
    }
  }, [backend, userId, savedGyms, isLive]);
}

export default function OfflineSync({ userId }) {
  useMemberMemberships();
  useThreadSync(userId);
  useSavedGymSync(userId);
  return null;
}
