import { normalizeSearchText } from '../domain/searchText.js';

const ABBREVIATIONS = new Map([
  ['saint', 'st'],
  ['sankt', 'st'],
  ['sainte', 'ste'],
  ['mount', 'mt'],
  ['fort', 'ft'],
]);

/** Splits `text` into normalized words, so that "St. Louis" and "saint-louis" give the same ones. */
export function splitWords(text) {
  const words = normalizeSearchText(text).split(' ').filter(Boolean);
  return words.map((word) => ABBREVIATIONS.get(word) ?? word);
}

/** Returns the key under which the tables store `name`. */
export function getNameKey(name) {
  return splitWords(name).join(' ');
}
