// The cache of server data, and its stored copy for offline use.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';
import { serializeWithinBudget } from './serializeWithinBudget';

export const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, networkMode: 'always', refetchOnWindowFocus: false } },
});
queryClient.setQueryDefaults(['stored'], { gcTime: Infinity });

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'gymnook.queries',
  serialize: serializeWithinBudget,
});

const persistOptions = {
  queryClient,
  persister,
  maxAge: Infinity,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ queryKey, state }) => queryKey[0] === 'stored' && state.data !== undefined,
  },
};

/** Returns the cache key of a query descriptor. Including `userId` keeps each account's copy apart. */
export function getQueryKey(userId, descriptor) {
  return [descriptor?.persist ? 'stored' : 'transient', userId, ...(descriptor?.key ?? [])];
}

export async function restoreQueryCache() {
  // An unreadable copy is discarded by the library; the app then starts with an empty cache.
  await persistQueryClientRestore(persistOptions).catch(console.error);
  persistQueryClientSubscribe(persistOptions);
}

export async function clearAccountQueries(userId) {
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[1] === userId });
  await persister.removeClient();
}

/** Removes the copies of a gym that the user has handed to another owner. */
export function clearGymQueries(gymId) {
  queryClient.removeQueries({
    predicate: ({ queryKey, state }) => JSON.stringify([queryKey, state.data]).includes(gymId),
  });
}
