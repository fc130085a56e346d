import { i18n } from './index';

/** Each translated bundle has its own `countries`, because Hermes has no Intl.DisplayNames. */
export function translateCountry({ countryCode, countryName }, language = i18n.language) {
  // A translation is one name, or a list that starts with the usual one.
  const [translatedName] = [i18n.getResource(language, 'translation', `countries.${countryCode}`)].flat();
  return translatedName ?? countryName;
}
