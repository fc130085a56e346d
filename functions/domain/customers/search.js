// Firestore has no text search, so each customer stores `searchKeys`. A query matches any of
// listQueryKeys(text), which selects a small superset, and matchesSearch() makes the result exact.
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { listPrefixes, normalizeSearchText } from '../searchText.js';
import { getArchivedTagKey, getTagKey } from './tags.js';

const WORD_KEY_LENGTH = 12;
const PAIR_KEY_LENGTH = 4;
const EMAIL_KEY_LENGTH = 20;
// A phone number is stored as all its digit runs of these lengths, longest first.
const DIGIT_RUN_LENGTHS = [7, 4, 3];
// Thai, kana, Han and Hangul names are written with or without spaces.
const UNSPACED_SCRIPT = /[\u0e00-\u0e7f\u1100-\u11ff\u3040-\u30ff\u3400-\u9fff]/;
const ARABIC_ARTICLE = /^ال(?=..)/;

function splitWords(text) {
  return normalizeSearchText(text).split(' ').filter(Boolean);
}

function truncateText(text, maxLength) {
  return [...text].slice(0, maxLength).join('');
}

function getPairKey(firstPrefix, secondPrefix) {
  return [firstPrefix, secondPrefix].sort().join(' ');
}

/** Returns the words of `name`, plus "brien" for O'Brien and Arabic words without their article. */
function listNameWords(name) {
  const words = splitWords(name);
  const variants = splitWords(name.replace(/['’]/g, ' ')).map((word) => word.replace(ARABIC_ARTICLE, ''));
  return [...words, ...variants.filter((variant) => !words.includes(variant))];
}

function listUnspacedSuffixes(name) {
  const characters = UNSPACED_SCRIPT.test(name.normalize('NFKD')) ? [...splitWords(name).join('')] : [];
  return characters.map((_character, index) => characters.slice(index).join(''));
}

function listNameKeys(name) {
  const words = listNameWords(name);
  const prefixesByWord = words.map((word) => listPrefixes(word, PAIR_KEY_LENGTH));
  const pairKeys = prefixesByWord.flatMap((prefixes, index) => {
    const laterPrefixes = prefixesByWord.slice(index + 1).flat();
    return prefixes.flatMap((prefix) => laterPrefixes.map((laterPrefix) => getPairKey(prefix, laterPrefix)));
  });
  const wordKeys = [...words, ...listUnspacedSuffixes(name)].flatMap((word) =>
    listPrefixes(word, WORD_KEY_LENGTH),
  );
  return [...wordKeys, ...pairKeys];
}

/** Returns the digits of an E.164 `phone` as dialled from abroad and at home. */
function listPhoneSpellings(phone) {
  if (!phone) return [];
  const nationalText = parsePhoneNumberFromString(phone)?.formatNational() ?? '';
  return [phone, nationalText].map((text) => text.replace(/\D/g, ''));
}

function listDigitKeys(digits) {
  const runs = DIGIT_RUN_LENGTHS.flatMap((length) =>
    Array.from({ length: digits.length - length + 1 }, (_value, index) =>
      digits.slice(index, index + length),
    ),
  );
  return [...listPrefixes(digits, DIGIT_RUN_LENGTHS.at(-1)), ...runs];
}

/** Returns the keys that two records of one person are likely to share, by field. */
export function getDuplicateKeys({ name, phone, email }) {
  const sortedName = splitWords(name ?? '')
    .sort()
    .join(' ');
  const entries = Object.entries({ phone, email, name: sortedName }).filter(([, value]) => value);
  return Object.fromEntries(entries.map(([field, value]) => [field, `=${value}`]));
}

/** Returns the derived fields by which customers are searched, sorted by name and filtered by tag. */
export function getSearchFields(customer) {
  const { name, phone, email, tags, archivedAt } = customer;
  const searchKeys = new Set([
    ...listNameKeys(name),
    ...listPhoneSpellings(phone).flatMap(listDigitKeys),
    ...listPrefixes(email ?? '', EMAIL_KEY_LENGTH),
    ...Object.values(getDuplicateKeys(customer)),
  ]);
  return {
    sortName: normalizeSearchText(name),
    searchKeys: [...searchKeys],
    tagKeys: tags.map(archivedAt ? getArchivedTagKey : getTagKey),
  };
}

function parseSearchText(text) {
  const words = splitWords(text);
  const joinedWords = words.join('');
  return {
    words: UNSPACED_SCRIPT.test(joinedWords) ? [joinedWords] : words,
    digits: /^\d+$/.test(joinedWords) ? joinedWords : null,
    emailPrefix: text.trim().toLowerCase(),
  };
}

/** Returns the keys to query with `array-contains-any`. The list is empty if `text` has no letter or digit. */
export function listQueryKeys(text) {
  const { words, digits, emailPrefix } = parseSearchText(text);
  if (words.length === 0) return [];
  const [longestWord, secondWord] = [...words].sort((first, second) => second.length - first.length);
  const nameKey = secondWord
    ? getPairKey(truncateText(longestWord, PAIR_KEY_LENGTH), truncateText(secondWord, PAIR_KEY_LENGTH))
    : truncateText(longestWord, WORD_KEY_LENGTH);
  const keys = new Set([nameKey, truncateText(emailPrefix, EMAIL_KEY_LENGTH)]);
  if (digits) {
    const runLength = DIGIT_RUN_LENGTHS.find((length) => length <= digits.length) ?? digits.length;
    keys.add(digits.slice(-runLength));
  }
  return [...keys];
}

/** Returns whether each of `searchWords` starts a different word of `name`. */
function matchesName(name, searchWords) {
  const unusedWords = [
    ...listNameWords(name),
    ...(searchWords.length === 1 ? listUnspacedSuffixes(name) : []),
  ];
  // Longest first, so that "m mar" does not spend "maria" on "m".
  const sortedWords = [...searchWords].sort((first, second) => second.length - first.length);
  for (const searchWord of sortedWords) {
    const index = unusedWords.findIndex((word) => word.startsWith(searchWord));
    if (index === -1) return false;
    unusedWords.splice(index, 1);
  }
  return true;
}

function matchesPhone(phone, digits) {
  if (!phone || !digits) return false;
  const spellings = listPhoneSpellings(phone);
  if (digits.length < DIGIT_RUN_LENGTHS.at(-1))
    return spellings.some((spelling) => spelling.startsWith(digits));
  return [...spellings, phone.replace('+', '00')].some((spelling) => spelling.includes(digits));
}

export function matchesSearch({ name, phone, email }, text) {
  const { words, digits, emailPrefix } = parseSearchText(text);
  if (words.length === 0) return false;
  return matchesName(name, words) || matchesPhone(phone, digits) || Boolean(email?.startsWith(emailPrefix));
}
