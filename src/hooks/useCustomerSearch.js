import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { getSearchKey, matchesSearch } from '../../functions/domain/customers/search';
import { getCustomerSearchQuery } from '../services/backend/customers';
import { useLiveList } from './useLiveQuery';
import { useLoadMoreWhile } from './useLoadMoreWhile';
import { useOwnerGym } from './useOwnerGym';

const DEBOUNCE_MS = 120;

/** Searches all of the gym's customers, archived ones included. Returns a live list; blank `text` matches nobody. */
export function useCustomerSearch(text) {
  const gym = useOwnerGym();
  const [queriedText] = useDebounce(text, DEBOUNCE_MS);
  const searchKey = getSearchKey(queriedText);
  const list = useLiveList(searchKey && getCustomerSearchQuery(gym.id, searchKey));

  // While the next query loads, the previous candidates are narrowed locally, so the list does not flash.
  const [candidates, setCandidates] = useState(list.data);
  if (list.status !== 'loading' && candidates !== list.data) setCandidates(list.data);
  const matches = candidates.filter((customer) => matchesSearch(customer, text));
  const needsNextPage = list.hasMore && matches.length === 0 && text === queriedText;
  useLoadMoreWhile(list, needsNextPage);

  function getStatus() {
    if (matches.length > 0) return 'ready';
    if (text !== queriedText || needsNextPage) return 'loading';
    return list.status === 'ready' ? 'empty' : list.status;
  }

  return { ...list, data: matches, status: getStatus() };
}
