/** Returns 'ready', 'empty', 'offline', 'error' or 'loading'. `data` is undefined until it has been read. */
export function getQueryStatus({ data, error, isOnline }) {
  if (data !== undefined) return data === null || data.length === 0 ? 'empty' : 'ready';
  if (!isOnline || error?.reason === 'offline') return 'offline';
  return error ? 'error' : 'loading';
}
