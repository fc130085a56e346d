import { splitWords } from './nameKeys.js';

const MAX_WORD_COUNT = 24;
const MAX_SPAN_WORD_COUNT = 6;

// Japanese addresses have no separators: each part ends in a prefecture, city or ward suffix.
const PART_SEPARATOR = /[,;\n،、，]|(?<=東京都|北海道|[県府市区])(?=\p{Script=Han}{2})/u;
// A Japanese keyboard types the hyphen of a postcode as a long vowel mark, which counts as a letter.
const LONG_VOWEL_AFTER_DIGIT = /(?<=\p{Nd})[ーｰ]/gu;

// "Austin Street" and "Rue de Lyon" name streets, not towns.
const STREET_SUFFIXES = new Set(
  `street st road rd avenue ave boulevard blvd drive dr lane ln way highway hwy parkway pkwy court place
   square crescent terrace circle strasse str allee platz weg damm ring gasse chaussee marg vej gade`.split(
    /\s+/,
  ),
);
const STREET_PREFIX =
  /(^|\d\S* )(rue|avenue|av|boulevard|bd|chemin|route|place|quai|calle|avenida|paseo|plaza|rua|via)( (de|du|des|del|la|le))*$/;

function listPartSpans(words, offset) {
  const spans = [];
  for (let start = 0; start < words.length; start += 1) {
    const lastEnd = Math.min(start + MAX_SPAN_WORD_COUNT, words.length);
    for (let end = start + 1; end <= lastEnd; end += 1) {
      const otherWords = [...words.slice(0, start), ...words.slice(end)];
      spans.push({
        key: words.slice(start, end).join(' '),
        start: offset + start,
        end: offset + end,
        startsPart: start === 0,
        endsPart: end === words.length,
        fillsPart: otherWords.every((word) => /\d/.test(word)),
        isStreetName: STREET_SUFFIXES.has(words[end]) || STREET_PREFIX.test(words.slice(0, start).join(' ')),
      });
    }
  }
  return spans;
}

/**
 * Returns `{ wordCount, spans }`. A span is a run of words `[start, end)` within one comma-separated part of
 * `text`; any span may be a town, a region, a country or a postcode. `fillsPart` ignores numbers.
 */
export function parseQuery(text) {
  const spans = [];
  let wordCount = 0;
  for (const part of text.replace(LONG_VOWEL_AFTER_DIGIT, '-').split(PART_SEPARATOR)) {
    const words = splitWords(part).slice(-MAX_WORD_COUNT);
    spans.push(...listPartSpans(words, wordCount));
    wordCount += words.length;
  }
  // The town and postcode of a long address are at its end.
  return { wordCount, spans: spans.filter((span) => span.start >= wordCount - MAX_WORD_COUNT) };
}

export function countSpanWords(...spans) {
  return spans.filter(Boolean).reduce((total, span) => total + span.end - span.start, 0);
}

export function areSpansDisjoint(first, second) {
  return first.end <= second.start || second.end <= first.start;
}
