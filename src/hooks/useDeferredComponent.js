import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsOnline } from './useIsOnline';

/** Returns `{ Component, error, retry }` for `name` in deferredComponents.js. `Component` is null until loaded. */
export function useDeferredComponent(name) {
  const isOnline = useIsOnline();
  // Unlike React.lazy, a query can be retried after its download failed.
  const { data, error, refetch } = useQuery({
    // Including isOnline repeats a failed download on reconnect.
    queryKey: ['deferredComponents', isOnline],
    placeholderData: keepPreviousData,
    queryFn: () => import('../deferredComponents'),
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
  });
  return { Component: data ? data.default[name]() : null, error, retry: refetch };
}
