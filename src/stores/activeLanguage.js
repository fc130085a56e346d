// The language on screen. It follows the preferred language once that one's strings and fonts are
// loaded, so that text, typeface and direction change in the same render.
import { loadAsync } from 'expo-font';
import { create } from 'zustand';
import { DEFAULT_LANGUAGE } from '../../functions/domain/languages';
import { FONT_ASSETS } from '../constants/fonts';
import { i18n, loadTranslations } from '../i18n';
import { showToast } from './feedback';
import { usePreferences } from './preferences';

export const useActiveLanguage = create(() => ({ language: DEFAULT_LANGUAGE }));

// Without its fonts the app still works, in the system font.
function loadFonts(language) {
  return loadAsync(FONT_ASSETS[language]).catch(console.error);
}

/** If the download fails, the current language stays active and a later call tries again. */
export async function activatePreferredLanguage() {
  const { language } = usePreferences.getState();
  const [translations] = await Promise.allSettled([loadTranslations(language), loadFonts(language)]);
  if (language !== usePreferences.getState().language) return;

  if (translations.status === 'rejected') {
    await loadFonts(i18n.language);
    showToast(i18n.t('common.languageNotLoaded'), { tone: 'danger' });
  } else if (language !== i18n.language) {
    // changeLanguage is synchronous for a loaded language, so React batches both updates.
    i18n.changeLanguage(language);
    useActiveLanguage.setState({ language });
  }
}
