import { listPrefixes, normalizeSearchText } from '../searchText.js';

const MAX_NAME_KEY_LENGTH = 20;

/** Returns the entry of `nameKeys` that a search for `text` must match, or '' if `text` has no words. */
export function getNameKey(text) {
  return [...normalizeSearchText(text)].slice(0, MAX_NAME_KEY_LENGTH).join('').trim();
}

/** Returns the prefixes of `name` from each word onward, so that "str" and "foundry str" both match. */
export function listNameKeys(name) {
  const words = normalizeSearchText(name).split(' ');
  const phrases = words.map((_word, index) => words.slice(index).join(' '));
  const prefixes = phrases.flatMap((phrase) => listPrefixes(phrase, MAX_NAME_KEY_LENGTH));
  return [...new Set(prefixes.map((prefix) => prefix.trim()))];
}
