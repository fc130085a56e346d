/** Returns 'ready', 'empty', 'offline', 'error' or 'loading'. `data` is undefined until it has been read. */
export function getQueryStatus({ data, error, isOnline }) {
  if (data !== undefined) return data === null || data.length === 0 ? 'empty' : 'ready';
  if (!isOnline || error?.reason === 'offline') return 'offline';
  return error ? 'error' : 'loading';
}

/** Returns whether a query has its answer, which may be that there is nothing. */
export function isQueryLoaded({ status }) {
  return status === 'ready' || status === 'empty';
}
