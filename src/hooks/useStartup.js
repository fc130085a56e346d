import { loadAsync } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { FONT_ASSETS } from '../constants/fonts';
import { applyLanguage } from '../i18n';
import { usePreferences } from '../stores/preferences';
import { restoreQueryCache } from '../stores/queryCache';
import { useSession } from '../stores/session';

preventAutoHideAsync();

// Without its fonts the app still works, in the system font.
function loadLanguage(language) {
  return Promise.all([loadAsync(FONT_ASSETS[language]), applyLanguage(language)]).catch(console.error);
}

async function restoreStoredState() {
  await Promise.all([
    usePreferences.persist.rehydrate(),
    useSession.persist.rehydrate(),
    restoreQueryCache(),
  ]);
  await loadLanguage(usePreferences.getState().language);
}

/** Returns true once stored state, fonts and strings are loaded, and then follows language changes. */
export function useStartup() {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    restoreStoredState().then(() => {
      setIsReady(true);
      hide();
    });
    return usePreferences.subscribe((state, previousState) => {
      if (state.language !== previousState.language) loadLanguage(state.language);
    });
  }, []);
  return isReady;
}
