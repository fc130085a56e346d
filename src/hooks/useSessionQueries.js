import { createContext, use } from 'react';

export const SessionQueriesContext = createContext(null);

/** Returns `{ profile, gym }`, the live queries that fill the session store, to show or retry a failure. */
export function useSessionQueries() {
  return use(SessionQueriesContext);
}
