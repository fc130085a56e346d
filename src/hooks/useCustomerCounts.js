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

const DEBOUNCE_MS = 500;

/**
 * Returns `{ filterCounts, tagCounts }`. Firestore cannot listen to a count, so they are fetched again when
 * the screen gains focus and when any customer changes while it has focus.
 */
export function useCustomerCounts() {
  const gym = useOwnerGym();
  const isFocused = useIsFocused();
  const { data, isLive } = useLiveList(getLastModifiedCustomerQuery(gym.id));
  const [modifiedAt] = useDebounce(isLive ? (data[0]?.modifiedAt ?? 0) : null, DEBOUNCE_MS, {
    leading: true,
  });
  // Waiting for the listener keeps its first snapshot from causing a second fetch.
  const isListening = modifiedAt !== null;
  const { data: filterCounts, retry: refetchFilterCounts } = useFetch(
    isListening ? getFilterCountsQuery(gym.id) : null,
  );
  const { data: tagCounts, retry: refetchTagCounts } = useFetch(
    isListening ? getTagCountsQuery(gym.id) : null,
  );

  useEffect(() => {
    if (!isFocused || modifiedAt === null) return;
    refetchFilterCounts();
    refetchTagCounts();
  }, [isFocused, modifiedAt, refetchFilterCounts, refetchTagCounts]);

  return { filterCounts, tagCounts: tagCounts ?? [] };
}
