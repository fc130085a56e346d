import { normalizeDigits } from './digits.js';

// Letters that Unicode decomposition does not reduce to a base letter.
const LETTER_REPLACEMENTS = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
  ى: 'ي',
  ة: 'ه',
};
const REPLACED_LETTER = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');
// Latin, Hebrew and Arabic marks are optional in writing. Devanagari vowel signs are not, so they stay.
const OPTIONAL_MARK = /[\u0300-\u036f\u0591-\u05bd\u064b-\u065f]|\u0640|\u093c|['’ʼ]/g;

/** Lower-cases `text`, removes accents and reduces punctuation to single spaces, in any script. */
export function normalizeSearchText(text) {
  return normalizeDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARK, '')
    .replace(REPLACED_LETTER, (letter) => LETTER_REPLACEMENTS[letter])
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();
}

/** Returns every prefix of `text` up to `maxLength` code points, for `array-contains` prefix search. */
export function listPrefixes(text, maxLength) {
  const characters = [...text].slice(0, maxLength);
  return characters.map((_character, index) => characters.slice(0, index + 1).join(''));
}
