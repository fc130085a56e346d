import { loadAsync } from 'expo-font';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { FONT_ASSETS } from '../constants/fonts';

const SCRIPT_PATTERNS = { hi: /[\u0904-\u0939]/, ar: /[\u0621-\u064a]/ };

/** Loads the bundled fonts for the scripts in `text`. Phones have system fonts for them; a browser may not. */
export function useScriptFonts(text) {
  const browserText = Platform.OS === 'web' && typeof text === 'string' ? text : '';
  useEffect(() => {
    for (const [language, pattern] of Object.entries(SCRIPT_PATTERNS)) {
      if (pattern.test(browserText)) loadAsync(FONT_ASSETS[language]).catch(console.error);
    }
  }, [browserText]);
}
