import { useEffect } from 'react';

/** Loads further pages of the live `list` for as long as `isIncomplete` is true. */
export function useLoadMoreWhile({ data, hasMore, loadMore }, isIncomplete) {
  useEffect(() => {
    if (hasMore && isIncomplete) loadMore();
  }, [data.length, hasMore, isIncomplete, loadMore]);
}
