import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDebounce } from 'use-debounce';
import {
  getFilterCountsQuery,
  getLastModifiedCustomerQuery,
  getTagCountsQuery,
} from '../services/backend/customers';
import { useFetch } from './useFetch';
import { useLiveList } from './useLiveQuery';
import { useOwnerGym } from './useOwnerGym';

const DEBOUNCE_MS = 300;

/**
 * Returns `{ filterCounts, tagCounts }`. Firestore cannot listen to a count, so they are fetched again when
 * the screen gains focus and when any customer changes while it has focus.
 */
export function useCustomerCounts() {
  const gym = useOwnerGym();
  const isFocused = useIsFocused();
  const { data: filterCounts, retry: refetchFilterCounts } = useFetch(getFilterCountsQuery(gym.id));
  const { data: tagCounts, retry: refetchTagCounts } = useFetch(getTagCountsQuery(gym.id));
  const [lastModified] = useLiveList(getLastModifiedCustomerQuery(gym.id)).data;
  const [modifiedAt] = useDebounce(lastModified?.modifiedAt, DEBOUNCE_MS);

  useEffect(() => {
    if (!isFocused) return;
    refetchFilterCounts();
    refetchTagCounts();
  }, [isFocused, modifiedAt, refetchFilterCounts, refetchTagCounts]);

  return { filterCounts, tagCounts: tagCounts ?? [] };
}
