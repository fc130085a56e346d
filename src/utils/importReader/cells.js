// A cell is a string or, in a workbook, a number.
import { normalizeDigits } from '../../../functions/domain/digits.js';
import { normalizeSearchText } from '../../../functions/domain/searchText.js';

// Joiners (U+200C and U+200D) stay: they are part of Hindi and Arabic spelling, and of emoji.
const INVISIBLE_CHARACTER = /[\0\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
// The two ways in which exports stop a spreadsheet from evaluating a value: '+1202 and ="0143".
const TEXT_GUARD = /^'(?='*[=+\-@]|\d[\d ]*$)|^="([^"]*)"$/;
// Includes "$ -", the accounting format's zero. Case-sensitive, because "Null" is a surname.
const EMPTY_PLACEHOLDER =
  /^(\p{Sc}? ?[-–—.]+ ?\p{Sc}?|#?N\/A|n\/a|NaN|NULL|null|[Nn]one|undefined|0000-00-00.*)$/u;

export function createWordSet(list) {
  return new Set(list.split(',').map(normalizeSearchText));
}

const YES_WORDS = createWordSet(`yes, y, true, t, 1, x, on, checked, subscribed, opted in, opt in, agreed,
  granted, sí, s, verdadero, ja, j, wahr, हाँ, हां, जी हाँ, haan, نعم, موافق`);
const NO_WORDS = createWordSet(`no, n, false, f, 0, off, unchecked, unsubscribed, not subscribed, opted out,
  opt out, declined, falso, nein, falsch, नहीं, नही, ना, nahi, لا, غير موافق`);

/** Returns the cell's text without invisible characters and spreadsheet guards. Line breaks are kept. */
export function getCellText(cell) {
  if (cell === undefined || cell === '') return '';
  return String(cell).replace(INVISIBLE_CHARACTER, '').normalize('NFC').trim().replace(TEXT_GUARD, '$1');
}

/** Returns the cell's text on one line, or '' for a placeholder such as "n/a". */
export function getCellLine(cell) {
  const line = getCellText(cell).replace(/\s+/g, ' ');
  return EMPTY_PLACEHOLDER.test(line) ? '' : line;
}

export function countDigits(text) {
  return normalizeDigits(text).replace(/\D/g, '').length;
}

/** A row of ruling characters, such as "-----", counts as blank. */
export function isBlankRow(row) {
  return row.every((cell) => /^[\s`=_*-]*$/.test(cell));
}

/** Returns true or false for a yes or no in any supported language, and null for any other `text`. */
export function parseYesNo(text) {
  if (/^[✓✔✅☑]/.test(text)) return true;
  if (/^[✗✘❌☐]/.test(text)) return false;
  const word = normalizeSearchText(text);
  if (YES_WORDS.has(word)) return true;
  return NO_WORDS.has(word) ? false : null;
}
