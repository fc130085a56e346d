import { Platform, StyleSheet } from 'react-native';
import { LANGUAGES } from '../../functions/domain/languages';
import { TYPEFACES } from '../constants/fonts';
import { PALETTES, TYPOGRAPHY } from '../constants/theme';
import { useActiveLanguage } from '../stores/activeLanguage';
import { usePreferences } from '../stores/preferences';

const styleSheetCaches = { dark: new WeakMap(), light: new WeakMap() };

function getStyleSheet(createStyles, theme) {
  const cache = styleSheetCaches[theme];
  if (!cache.has(createStyles)) cache.set(createStyles, StyleSheet.create(createStyles(PALETTES[theme])));
  return cache.get(createStyles);
}

// A browser takes each glyph from the first loaded family that has it; see useScriptFonts().
function getFontStack(families, weight) {
  return `${families[weight]}, ${TYPEFACES.hi.families[weight]}, ${TYPEFACES.ar.families[weight]}, sans-serif`;
}

export function usePalette() {
  return PALETTES[usePreferences((state) => state.theme)];
}

/** Returns the style sheet for `createStyles(palette)`, built once per theme and shared by all instances. */
export function useStyles(createStyles) {
  const theme = usePreferences((state) => state.theme);
  return getStyleSheet(createStyles, theme);
}

/** Returns 'ltr' or 'rtl' for the interface language. */
export function useDirection() {
  return LANGUAGES[useActiveLanguage((state) => state.language)].direction;
}

/** Returns the font style of a TYPOGRAPHY `variant` in the interface language's typeface. */
export function useTextStyle(variant, weight = TYPOGRAPHY[variant].weight) {
  const { families, lineHeightScale } = TYPEFACES[useActiveLanguage((state) => state.language)];
  const { fontSize, lineHeight } = TYPOGRAPHY[variant];
  return {
    fontFamily: Platform.OS === 'web' ? getFontStack(families, weight) : families[weight],
    fontSize,
    lineHeight: Math.round(lineHeight * lineHeightScale),
  };
}
