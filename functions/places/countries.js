import { LANGUAGE_CODES } from '../domain/languages.js';
import { getNameKey } from './nameKeys.js';

const INFORMAL_NAMES = {
  AE: ['UAE'],
  GB: ['UK', 'U.K.', 'Great Britain'],
  NL: ['Holland', 'The Netherlands'],
  US: ['USA', 'U.S.', 'U.S.A.', 'United States of America'],
};

const nameKeysByCountry = new Map();

export function getCountryName(countryCode, language = 'en') {
  return new Intl.DisplayNames(language, { type: 'region' }).of(countryCode);
}

/** Returns the keys of a country's code and of its names in its own language and in the app's languages. */
export function listCountryKeys(countryCode) {
  if (!nameKeysByCountry.has(countryCode)) {
    const languages = [...LANGUAGE_CODES, new Intl.Locale(`und-${countryCode}`).maximize().language];
    const names = languages.map((language) => getCountryName(countryCode, language));
    const keys = [countryCode, ...names, ...(INFORMAL_NAMES[countryCode] ?? [])].map(getNameKey);
    nameKeysByCountry.set(countryCode, keys);
  }
  return nameKeysByCountry.get(countryCode);
}
