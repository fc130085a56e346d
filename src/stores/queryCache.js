// The cache of server data, and its stored copy for offline use.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';
import { serializeWithinBudget } from './serializeWithinBudget';
import { useSession } from './session';

export const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, networkMode: 'always', refetchOnWindowFocus: false } },
});
queryClient.setQueryDefaults(['stored'], { gcTime: Infinity });

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'gymnook.queries',
  serialize: serializeWithinBudget,
});

// Each removal from the cache triggers a save, which must not store a signed-out account's other queries.
function shouldDehydrateQuery({ queryKey: [storageType, userId], state }) {
  const isPublicOrOwn = userId === null || userId === useSession.getState().userId;
  return storageType === 'stored' && isPublicOrOwn && state.data !== undefined;
}

const persistOptions = {
  queryClient,
  persister,
  maxAge: Infinity,
  dehydrateOptions: { shouldDehydrateQuery },
};

/** Returns the cache key of a query descriptor. Including `userId` keeps each account's copy apart. */
export function getQueryKey(userId, descriptor) {
  return [descriptor?.persist ? 'stored' : 'transient', userId, ...(descriptor?.key ?? [])];
}

/** A mounted screen's listener owns its cache entry, which may hold more than the first page. */
export function prefetchUnlessObserved(options) {
  const observerCount = queryClient.getQueryCache().find({ queryKey: options.queryKey })?.getObserversCount();
  if (!observerCount) queryClient.prefetchQuery(options);
}

export async function restoreQueryCache() {
  // An unreadable copy is discarded by the library; the app then starts with an empty cache.
  await persistQueryClientRestore(persistOptions).catch(console.error);
  persistQueryClientSubscribe(persistOptions);
}

/** Also removes the stored public queries, which show where the user searched. */
export async function clearAccountQueries(userId) {
  queryClient.removeQueries({
    predicate: ({ queryKey }) => queryKey[0] === 'stored' || queryKey[1] === userId,
  });
  await persister.removeClient();
}

/** Removes the copies of a gym that the user has handed to another owner. */
export function clearGymQueries(gymId) {
  queryClient.removeQueries({
    predicate: ({ queryKey, state }) => JSON.stringify([queryKey, state.data]).includes(gymId),
  });
}
