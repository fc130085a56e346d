// Firestore has no text search, so each customer stores `searchKeys`, a short list per kind of key. A query
// for getSearchKey(text) selects a small superset, and matchesSearch() makes the result exact.
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { listPrefixes, normalizeSearchText } from '../searchText.js';
import { getArchivedTagKey, getTagKey } from './tags.js';

const WORD_KEY_LENGTH = 8;
const PAIR_KEY_LENGTH = 4;
// Up to this many digits match only the start of a number; exactly this many also match its end.
const SHORT_RUN_LENGTH = 3;
// Thai, kana, Han and Hangul names are written with or without spaces.
const UNSPACED_SCRIPT = /[\u0e00-\u0e7f\u1100-\u11ff\u3040-\u30ff\u3400-\u9fff]/;
const ARABIC_ARTICLE = /^ال(?=..)/;

function splitWords(text) {
  return normalizeSearchText(text).split(' ').filter(Boolean);
}

function truncateText(text, maxLength) {
  return [...text].slice(0, maxLength).join('');
}

function sortLongestFirst(words) {
  return [...words].sort((first, second) => second.length - first.length);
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

/** Returns the words before the @ of an email address, or all words of other `text`. */
function splitLocalWords(text) {
  return splitWords(text.split('@')[0]);
}

function listPairKeys(words) {
  const prefixesByWord = words.map((word) => listPrefixes(word, PAIR_KEY_LENGTH));
  return prefixesByWord.flatMap((prefixes, index) => {
    const laterPrefixes = prefixesByWord.slice(index + 1).flat();
    return prefixes.flatMap((prefix) => laterPrefixes.map((laterPrefix) => getPairKey(prefix, laterPrefix)));
  });
}

/** Returns the digits of an E.164 `phone` as dialled from abroad and at home. */
function listPhoneSpellings(phone) {
  if (!phone) return [];
  const nationalText = parsePhoneNumberFromString(phone)?.formatNational() ?? '';
  return [phone, nationalText].map((text) => text.replace(/\D/g, ''));
}

function listDigitRuns(digits, runLength) {
  return Array.from({ length: digits.length - runLength + 1 }, (_value, index) =>
    digits.slice(index, index + runLength),
  );
}

function getPhoneKeys(phone) {
  const spellings = listPhoneSpellings(phone);
  const collectKeys = (listKeys) => [...new Set(spellings.flatMap(listKeys))];
  return {
    phoneEnds: collectKeys((digits) => [
      ...listPrefixes(digits, SHORT_RUN_LENGTH),
      digits.slice(-SHORT_RUN_LENGTH),
    ]),
    fourDigits: collectKeys((digits) => listDigitRuns(digits, 4)),
    sevenDigits: collectKeys((digits) => listDigitRuns(digits, 7)),
  };
}

function getPhoneSearchKey(digits) {
  if (digits.length >= 7) return { kind: 'sevenDigits', key: digits.slice(-7) };
  if (digits.length >= 4) return { kind: 'fourDigits', key: digits.slice(-4) };
  return { kind: 'phoneEnds', key: digits };
}

/** Returns the keys that two records of one person are likely to share, by field. */
export function getDuplicateKeys({ name, phone, email }) {
  const sortedName = splitWords(name ?? '')
    .sort()
    .join(' ');
  return Object.fromEntries(Object.entries({ phone, email, name: sortedName }).filter(([, value]) => value));
}

/** Returns the derived fields by which customers are searched, sorted by name and filtered by tag. */
export function getSearchFields(customer) {
  const { name, phone, email, tags, archivedAt } = customer;
  const nameWords = listNameWords(name);
  const emailWords = splitLocalWords(email ?? '');
  const words = [...nameWords, ...listUnspacedSuffixes(name), ...emailWords];
  return {
    sortName: normalizeSearchText(name),
    searchKeys: {
      word: [...new Set(words.flatMap((word) => listPrefixes(word, WORD_KEY_LENGTH)))],
      pair: [...new Set([nameWords, emailWords].flatMap(listPairKeys))],
      ...getPhoneKeys(phone),
      exact: Object.values(getDuplicateKeys(customer)),
    },
    tagKeys: tags.map(archivedAt ? getArchivedTagKey : getTagKey),
  };
}

function parseSearchText(text) {
  const words = splitLocalWords(text);
  const joinedWords = words.join('');
  return {
    words: UNSPACED_SCRIPT.test(joinedWords) ? [joinedWords] : words,
    digits: /^\d+$/.test(joinedWords) && !text.includes('@') ? joinedWords : null,
    emailPrefix: text.trim().toLowerCase(),
  };
}

/** Returns a new customer's `{ name, phone, email }`, with the search `text` in the field that it resembles. */
export function convertSearchToDetails(text) {
  const details = { name: '', phone: '', email: '' };
  if (text.includes('@')) return { ...details, email: text.trim() };
  if (parseSearchText(text).digits) return { ...details, phone: text.trim() };
  // The search field does not capitalize, unlike the name field.
  const words = text.trim().split(/\s+/);
  return { ...details, name: words.map((word) => word.charAt(0).toUpperCase() + word.slice(1)).join(' ') };
}

/** Returns `{ kind, key }` to look up in `searchKeys[kind]`, or null if `text` has no letter or digit. */
export function getSearchKey(text) {
  const { words, digits } = parseSearchText(text);
  if (words.length === 0) return null;
  if (digits) return getPhoneSearchKey(digits);
  if (words.length === 1) return { kind: 'word', key: truncateText(words[0], WORD_KEY_LENGTH) };
  const [firstPrefix, secondPrefix] = sortLongestFirst(words).map((word) =>
    truncateText(word, PAIR_KEY_LENGTH),
  );
  return { kind: 'pair', key: getPairKey(firstPrefix, secondPrefix) };
}

/** Returns whether each of `searchWords` starts a different word of `name`. */
function matchesName(name, searchWords) {
  const unusedWords = [
    ...listNameWords(name),
    ...(searchWords.length === 1 ? listUnspacedSuffixes(name) : []),
  ];
  // Longest first, so that "m mar" does not spend "maria" on "m".
  for (const searchWord of sortLongestFirst(searchWords)) {
    const index = unusedWords.findIndex((word) => word.startsWith(searchWord));
    if (index === -1) return false;
    unusedWords.splice(index, 1);
  }
  return true;
}

function matchesPhone(phone, digits) {
  if (!phone || !digits) return false;
  const spellings = listPhoneSpellings(phone);
  if (digits.length === SHORT_RUN_LENGTH && phone.endsWith(digits)) return true;
  if (digits.length <= SHORT_RUN_LENGTH) return spellings.some((spelling) => spelling.startsWith(digits));
  return [...spellings, phone.replace('+', '00')].some((spelling) => spelling.includes(digits));
}

export function matchesSearch({ name, phone, email }, text) {
  const { words, digits, emailPrefix } = parseSearchText(text);
  if (words.length === 0) return false;
  return matchesName(name, words) || matchesPhone(phone, digits) || Boolean(email?.startsWith(emailPrefix));
}
