import { LANGUAGES, selectLanguage } from './languages.js';

// Hebrew and Arabic script, and the right-to-left mark that starts an Arabic price.
const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08ff\u200f]/;
const PLAIN_NUMBER = /^[\d.,]*$/;

export function isRightToLeft(language) {
  return LANGUAGES[selectLanguage([language])].direction === 'rtl';
}

export function isLeftToRightText(value) {
  return typeof value === 'string' && !RIGHT_TO_LEFT_CHARACTER.test(value);
}

/**
 * Returns `value` as text to embed in a sentence in `language`. In a right-to-left sentence, left-to-right
 * text is wrapped in a Unicode isolate, without which "3 months" would be laid out as "months 3".
 */
export function isolateValue(value, language) {
  const text = String(value);
  const needsIsolate = isRightToLeft(language) && isLeftToRightText(text) && !PLAIN_NUMBER.test(text);
  return needsIsolate ? `\u2066${text}\u2069` : text;
}
