import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { MINUTE_MS } from '../../functions/domain/calendar';
import { getDistanceKm, sortByDistance } from '../../functions/domain/discover/distance';
import { matchesFilters } from '../../functions/domain/discover/gymFilters';
import { createGymSearch } from '../services/backend/createGymSearch';
import { LAST_RESULTS_QUERY } from '../services/backend/discover';
import { useServices } from '../services/ServicesContext';
import { getQueryKey, queryClient } from '../stores/queryCache';
import { useSession } from '../stores/session';
import { getQueryStatus } from '../utils/getQueryStatus';
import { useIsOnline } from './useIsOnline';
import { useNow } from './useNow';

const PAGE_SIZE = 20;
const MAX_STORED_GYMS = 40;
const MAX_RESULT_AGE_MS = 15 * MINUTE_MS;
// Published gyms are public, so guests and accounts share one stored copy.
const STORED_GYMS_KEY = getQueryKey(null, LAST_RESULTS_QUERY);

function storeGyms(gyms, isMatch) {
  const matchesFirst = [...gyms.filter(isMatch), ...gyms.filter((gym) => !isMatch(gym))];
  queryClient.setQueryData(STORED_GYMS_KEY, matchesFirst.slice(0, MAX_STORED_GYMS));
}

/** Runs `request` while the screen is focused. Until it settles, `gyms` are the previous or stored ones. */
function useSearchOutcome(request) {
  const { clock } = useServices();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const [outcome, setOutcome] = useState(() => ({ gyms: queryClient.getQueryData(STORED_GYMS_KEY) ?? [] }));
  const hasSucceeded = outcome.request === request && !outcome.error;
  const shouldRun = Boolean(request) && isOnline && isFocused && !hasSucceeded;

  useEffect(() => {
    if (!shouldRun) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    const startedAt = clock.now();
    const isMatch = (gym) => matchesFilters(gym, request.filters, startedAt);
    request.findGyms({ isMatch, matchCount: request.matchCount, signal }).then(
      ({ gyms, stopReason }) => {
        if (signal.aborted) return;
        storeGyms(gyms, isMatch);
        setOutcome({ request, gyms, stopReason, startedAt });
      },
      (error) => {
        if (!signal.aborted) setOutcome(({ gyms }) => ({ request, gyms, error }));
      },
    );
    return () => controller.abort();
  }, [request, shouldRun, clock]);

  return outcome.request === request ? outcome : { gyms: outcome.gyms };
}

/**
 * Returns the paged list query of the gyms that match `filters`, nearest first. It adds `gymsInRadius`
 * (every gym read so far), `stopReason` (see createGymSearch) and `isStale` (the list could not be updated).
 */
export function useNearbyGyms({ centre, radiusKm, filters }) {
  const { backend } = useServices();
  const now = useNow();
  const isOnline = useIsOnline();
  const ownGymVersion = useSession((state) => state.gym?.updatedAt);
  const [refreshCount, setRefreshCount] = useState(0);
  const [lastPage, setLastPage] = useState(null);

  // A new `version` discards the cached ranges. Owners expect to see their own edits at once.
  const version = `${refreshCount}:${ownGymVersion}`;
  const search = useMemo(
    () => centre && { version, findGyms: createGymSearch(backend, { centre, radiusKm }) },
    [backend, centre, radiusKm, version],
  );
  const criteria = useMemo(() => ({ centre, radiusKm, filters }), [centre, radiusKm, filters]);
  const request = useMemo(() => {
    const matchCount = lastPage?.criteria === criteria ? lastPage.matchCount : PAGE_SIZE;
    return search && { ...search, ...criteria, matchCount };
  }, [search, criteria, lastPage]);

  const { gyms, stopReason, error, startedAt } = useSearchOutcome(request);
  const refreshGyms = () => setRefreshCount(refreshCount + 1);
  if (isOnline && now - startedAt > MAX_RESULT_AGE_MS) refreshGyms();

  const gymsInRadius = useMemo(
    () =>
      centre ? sortByDistance(gyms, centre).filter((gym) => getDistanceKm(centre, gym) <= radiusKm) : [],
    [gyms, centre, radiusKm],
  );
  const data = useMemo(
    () => gymsInRadius.filter((gym) => matchesFilters(gym, filters, now)),
    [gymsInRadius, filters, now],
  );
  const isStale = !stopReason && (Boolean(error) || !isOnline);
  const isSearching = !stopReason && !isStale;

  return {
    data,
    gymsInRadius,
    status: getQueryStatus({ data: stopReason || data.length > 0 ? data : undefined, error, isOnline }),
    stopReason,
    isStale,
    isSearching,
    hasMore: isSearching || stopReason === 'pageFull',
    loadMore() {
      if (stopReason) setLastPage({ criteria, matchCount: data.length + PAGE_SIZE });
    },
    retry: refreshGyms,
  };
}
