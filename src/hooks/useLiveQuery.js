// Live Firestore data: the stored copy first, then the listener.
// A descriptor is { key, build(db), persist?, pageSize?, isReadableWhenMissing? }; a null descriptor reads nothing.
import { hashKey, skipToken, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useServices } from '../services/ServicesContext';
import { getQueryKey, queryClient } from '../stores/queryCache';
import { useSession } from '../stores/session';
import { getQueryStatus } from '../utils/getQueryStatus';
import { useIsOnline } from './useIsOnline';

const DEFAULT_PAGE_SIZE = 30;
const NO_ITEMS = [];

function useSubscription(descriptor, subscribe) {
  const userId = useSession((state) => state.userId);
  const isOnline = useIsOnline();
  const queryKey = getQueryKey(userId, descriptor);
  const { data } = useQuery({ queryKey, queryFn: skipToken });
  const [attemptCount, setAttemptCount] = useState(0);
  const [outcome, setOutcome] = useState({});
  const subscriptionRef = useRef(null);
  const subscriptionId = `${hashKey(queryKey)}:${attemptCount}`;

  const openSubscription = useEffectEvent(() => {
    if (!descriptor) return null;
    return subscribe({
      onData(value) {
        queryClient.setQueryData(queryKey, value);
        setOutcome({ subscriptionId, isLive: true });
      },
      onUnreachable: () => setOutcome({ subscriptionId, error: { reason: 'offline' } }),
      onError: (error) => setOutcome({ subscriptionId, error }),
    });
  });

  useEffect(() => {
    const subscription = openSubscription();
    subscriptionRef.current = subscription;
    return () => subscription?.unsubscribe();
  }, [subscriptionId]);

  const retry = useCallback(() => setAttemptCount((count) => count + 1), [setAttemptCount]);
  const loadMore = useCallback(() => subscriptionRef.current?.loadMore(), []);
  const { error = null, isLive = false } = outcome.subscriptionId === subscriptionId ? outcome : {};
  return { data: descriptor ? data : null, error, isLive, isOnline, retry, loadMore };
}

/** Returns `{ data, status, error, isLive, retry }`. `isLive` is false while `data` is the stored copy. */
export function useLiveDocument(descriptor) {
  const { backend } = useServices();
  const { data, error, isLive, isOnline, retry } = useSubscription(descriptor, (observer) =>
    backend.subscribeToDocument(descriptor.build(backend.db), {
      ...observer,
      // The rules deny a missing or withdrawn document, and its stored copy must go too.
      onError: (failure) =>
        failure.reason === 'permission_denied' && !descriptor.isReadableWhenMissing
          ? observer.onData(null)
          : observer.onError(failure),
    }),
  );
  return { data: data ?? null, status: getQueryStatus({ data, error, isOnline }), error, isLive, retry };
}

/** Returns `{ data, status, error, isLive, retry, hasMore, loadMore }`. `build` must not apply a limit. */
export function useLiveList(descriptor) {
  const { backend } = useServices();
  const { data, error, isLive, isOnline, retry, loadMore } = useSubscription(descriptor, (observer) =>
    backend.subscribeToList(descriptor.build(backend.db), observer, descriptor.pageSize ?? DEFAULT_PAGE_SIZE),
  );
  const status = getQueryStatus({ data: data && data.items, error, isOnline });
  const hasMore = Boolean(data?.hasMore) && isOnline;
  return { data: data?.items ?? NO_ITEMS, status, error, isLive, retry, hasMore, loadMore };
}
