import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { activatePreferredLanguage } from '../stores/activeLanguage';
import { useConnection } from '../stores/connection';
import { usePreferences } from '../stores/preferences';
import { restoreQueryCache } from '../stores/queryCache';
import { useSession } from '../stores/session';

preventAutoHideAsync();

async function restoreStoredState() {
  await Promise.all([
    usePreferences.persist.rehydrate(),
    useSession.persist.rehydrate(),
    restoreQueryCache(),
  ]);
  await activatePreferredLanguage();
}

/** Returns true once stored state, fonts and strings are loaded, and then follows language changes. */
export function useStartup() {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    restoreStoredState().then(() => {
      setIsReady(true);
      hide();
    });
  }, []);
  useEffect(() => usePreferences.subscribe(activatePreferredLanguage), []);
  useEffect(() => useConnection.subscribe(({ isOnline }) => isOnline && activatePreferredLanguage()), []);
  return isReady;
}
