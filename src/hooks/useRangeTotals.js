import { sumTotals } from '../../functions/domain/books/reports';
import { getRangeTotalsQuery } from '../services/backend/books';
import { isQueryLoaded } from '../utils/getQueryStatus';
import { useFetch } from './useFetch';
import { useOwnerGym } from './useOwnerGym';

/** Returns the totals of `range` as a query result. `allTimeQuery` is the live all-time document. */
export function useRangeTotals(range, allTimeQuery) {
  const gym = useOwnerGym();
  const isLoaded = isQueryLoaded(allTimeQuery);
  const rangeQuery = useFetch(
    range && isLoaded ? getRangeTotalsQuery(gym.id, range, allTimeQuery.data) : null,
  );
  if (!isLoaded) return allTimeQuery;
  // The document does not exist before the first payment.
  return range ? rangeQuery : { status: 'ready', data: sumTotals([allTimeQuery.data ?? {}]) };
}
