import { sumTotals } from '../../functions/domain/books/reports';
import { getRangeTotalsQuery } from '../services/backend/books';
import { useFetch } from './useFetch';
import { useOwnerGym } from './useOwnerGym';

/** A totals document does not exist before its period's first payment, so 'empty' means zero. */
export function hasTotals({ status }) {
  return status === 'ready' || status === 'empty';
}

/** Returns the totals of `range` as a query result. `allTimeQuery` is the live all-time document. */
export function useRangeTotals(range, allTimeQuery) {
  const gym = useOwnerGym();
  const isLoaded = hasTotals(allTimeQuery);
  const rangeQuery = useFetch(
    range && isLoaded ? getRangeTotalsQuery(gym.id, range, allTimeQuery.data) : null,
  );
  if (!isLoaded) return allTimeQuery;
  return range ? rangeQuery : { status: 'ready', data: sumTotals([allTimeQuery.data ?? {}]) };
}
