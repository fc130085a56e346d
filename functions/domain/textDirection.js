import { LANGUAGES, selectLanguage } from './languages.js';

// Hebrew and Arabic script, and the right-to-left mark that starts an Arabic price.
const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08ff\u200f]/;
const ISOLATED_TEXT = /\u2066[^\u2069]*\u2069/g;
const PLAIN_NUMBER = /^[\d.,]*$/;

export function isRightToLeft(language) {
  return LANGUAGES[selectLanguage([language])].direction === 'rtl';
}

export function isLeftToRightText(value) {
  return typeof value === 'string' && !RIGHT_TO_LEFT_CHARACTER.test(value);
}

/** Returns whether the first letter of `text` outside any isolate is right-to-left. */
export function startsRightToLeft(text) {
  const [firstLetter] = text.replace(ISOLATED_TEXT, '').match(/\p{L}/u) ?? [''];
  return RIGHT_TO_LEFT_CHARACTER.test(firstLetter);
}

/** Wraps left-to-right `text` in a Unicode isolate. Without it, Arabic lays "3 months" out as "months 3". */
export function isolateLeftToRight(text) {
  return isLeftToRightText(text) && !PLAIN_NUMBER.test(text) ? `\u2066${text}\u2069` : text;
}

/** Returns `value` as text to embed in a sentence in `language`. */
export function isolateValue(value, language) {
  return isRightToLeft(language) ? isolateLeftToRight(String(value)) : String(value);
}
