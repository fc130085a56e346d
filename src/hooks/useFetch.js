import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { throwConvertedError } from '../services/backend/convertError';
import { useServices } from '../services/ServicesContext';
import { getQueryKey } from '../stores/queryCache';
import { useSession } from '../stores/session';
import { getQueryStatus } from '../utils/getQueryStatus';
import { useIsOnline } from './useIsOnline';

/**
 * Reads once per mount and again on reconnect. `descriptor` is null or
 * `{ key, fetch(backend), persist?, staleTime?, keepPrevious? }`.
 */
export function useFetch(descriptor) {
  const { backend } = useServices();
  const userId = useSession((state) => state.userId);
  const isOnline = useIsOnline();
  const query = useQuery({
    queryKey: getQueryKey(userId, descriptor),
    queryFn: () => descriptor.fetch(backend).catch(throwConvertedError),
    enabled: Boolean(descriptor) && isOnline,
    staleTime: descriptor?.staleTime,
    // Offline, the previous key's result would stay on screen as if it were this key's.
    placeholderData: descriptor?.keepPrevious && isOnline ? keepPreviousData : undefined,
  });
  const { error, isFetching, refetch } = query;
  const data = descriptor ? query.data : null;
  const status = getQueryStatus({ data, error, isOnline });
  return { data: data ?? null, status, error, isFetching, retry: refetch };
}
