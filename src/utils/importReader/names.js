import { normalizeSearchText } from '../../../functions/domain/searchText.js';
import { createWordSet } from './cells.js';

const NAME_SUFFIXES = createWordSet('jr, sr, ii, iii, iv, md, phd, esq, inc, llc, ltd');
const SURNAME_FIRST = /^([^,]+), ?([^,]+)$/;

/** Returns true for "Lund, Zoë" and false for "Sam Lund, Jr.". */
export function isSurnameFirst(name) {
  const match = SURNAME_FIRST.exec(name);
  return Boolean(match) && !NAME_SUFFIXES.has(normalizeSearchText(match[2]));
}

export function moveSurnameLast(name) {
  return isSurnameFirst(name) ? name.replace(SURNAME_FIRST, '$2 $1').trim() : name;
}

function containsWords(text, words) {
  return ` ${normalizeSearchText(text)} `.includes(` ${normalizeSearchText(words)} `);
}

/** Joins a row's name columns. Beside "Vorname", "Name" is the surname; beside "Apellidos", the first name. */
export function composeName({ name, firstName, middleName, lastName }) {
  const parts = [firstName, lastName].filter(Boolean);
  if (name && parts.every((part) => containsWords(name, part))) return name;
  return [firstName || name, middleName, lastName || name].filter(Boolean).join(' ');
}
