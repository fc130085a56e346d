// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { formatNumber } from '../../functions/domain/format';
import { DEFAULT_LANGUAGE } from '../../functions/domain/languages';
import { isolateValue } from '../../functions/domain/textDirection';
import * as englishAreas from './locales/en';

// Only English is in the first bundle, as the fallback.
const AREA_LOADERS = {
  es: () => import('./locales/es'),
  de: () => import('./locales/de'),
  hi: () => import('./locales/hi'),
  ar: () => import('./locales/ar'),
};

// Each area has one file per language. Their `errors` objects share one `errors.<reason>` namespace.
function mergeAreas(areas) {
  const errors = Object.assign({}, ...Object.values(areas).map((area) => area.errors));
  return { ...areas, errors };
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  resources: { [DEFAULT_LANGUAGE]: { translation: mergeAreas(englishAreas) } },
  initAsync: false,
  // Replaces HTML escaping, which React Native does not need. `{{- name}}` skips it.
  interpolation: { escapeValue: true, escape: (value) => isolateValue(value, i18n.language) },
});

// The built-in format would ignore the digits that LANGUAGES pins.
i18n.services.formatter.add('number', (value, language) => formatNumber(value, language));

export async function loadTranslations(language) {
  if (i18n.hasResourceBundle(language, 'translation')) return;
  i18n.addResourceBundle(language, 'translation', mergeAreas(await AREA_LOADERS[language]()));
}
