export const DEFAULT_LANGUAGE = 'en';

// `locale` is passed to Intl. Arabic pins Latin digits so that every platform shows the same ones.
// On iOS, Hermes's NumberFormat ignores the `nu` extension, so the region is one that defaults to them.
export const LANGUAGES = {
  en: { nativeName: 'English', direction: 'ltr', locale: 'en' },
  es: { nativeName: 'Español', direction: 'ltr', locale: 'es' },
  de: { nativeName: 'Deutsch', direction: 'ltr', locale: 'de' },
  hi: { nativeName: 'हिन्दी', direction: 'ltr', locale: 'hi' },
  ar: { nativeName: 'العربية', direction: 'rtl', locale: 'ar-AE-u-nu-latn' },
};

export const LANGUAGE_CODES = Object.keys(LANGUAGES);

/** Returns the first supported language among BCP 47 `languageTags`, or the default. */
export function selectLanguage(languageTags) {
  const codes = languageTags.map((tag) => tag.split('-')[0].toLowerCase());
  return codes.find((code) => LANGUAGE_CODES.includes(code)) ?? DEFAULT_LANGUAGE;
}

export function getLocale(language) {
  return LANGUAGES[selectLanguage([language])].locale;
}
