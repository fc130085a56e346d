// Weights are imported one by one: each package's index would bundle all of them.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { NotoSansArabic_400Regular } from '@expo-google-fonts/noto-sans-arabic/400Regular';
import { NotoSansArabic_600SemiBold } from '@expo-google-fonts/noto-sans-arabic/600SemiBold';
import { NotoSansArabic_700Bold } from '@expo-google-fonts/noto-sans-arabic/700Bold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';

/** `assets` lists the regular, semibold and bold files, in that order. */
function defineTypeface(assets, lineHeightScale) {
  const [regular, semibold, bold] = Object.keys(assets);
  return { assets, families: { regular, semibold, bold }, lineHeightScale };
}

const LATIN = defineTypeface({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold }, 1);

// Arabic and Devanagari marks extend past a Latin line box and would be clipped.
export const TYPEFACES = {
  en: LATIN,
  es: LATIN,
  de: LATIN,
  hi: defineTypeface(
    { NotoSansDevanagari_400Regular, NotoSansDevanagari_600SemiBold, NotoSansDevanagari_700Bold },
    1.15,
  ),
  ar: defineTypeface({ NotoSansArabic_400Regular, NotoSansArabic_600SemiBold, NotoSansArabic_700Bold }, 1.2),
};

/** The font map to pass to expo-font, by language. */
export const FONT_ASSETS = Object.fromEntries(
  Object.entries(TYPEFACES).map(([language, typeface]) => [language, typeface.assets]),
);
