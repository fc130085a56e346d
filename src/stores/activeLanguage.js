// The language on screen. It follows the preferred language once that one's strings and fonts are
// loaded, so that text, typeface and direction change in the same render.
import { loadAsync } from 'expo-font';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { DEFAULT_LANGUAGE } from '../../functions/domain/languages';
import { FONT_ASSETS } from '../constants/fonts';
import { i18n, loadTranslations } from '../i18n';
import { showToast } from './feedback';
import { usePreferences } from './preferences';

export const useActiveLanguage = create(() => ({ language: DEFAULT_LANGUAGE }));

/** Returns `language` once its strings are loaded, or the active language if the download fails. */
async function loadAvailableLanguage(language) {
  try {
    await loadTranslations(language);
    return language;
  } catch {
    showToast(i18n.t('common.languageNotLoaded'), { tone: 'danger' });
    return i18n.language;
  }
}

/** After a failed download, the next call tries again. */
export async function activatePreferredLanguage() {
  const preferredLanguage = usePreferences.getState().language;
  const language = await loadAvailableLanguage(preferredLanguage);
  // Without its fonts the app still works, in the system font.
  await loadAsync(FONT_ASSETS[language]).catch(console.error);
  const isSuperseded = preferredLanguage !== usePreferences.getState().language;
  if (isSuperseded || language === i18n.language) return;

  // changeLanguage is synchronous for a loaded language, so React batches both updates.
  i18n.changeLanguage(language);
  useActiveLanguage.setState({ language });
  // Screen readers choose their voice by this attribute.
  if (Platform.OS === 'web') document.documentElement.lang = language;
}
