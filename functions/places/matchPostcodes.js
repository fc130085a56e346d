import { readdir } from 'node:fs/promises';
import { getNameKey } from './nameKeys.js';
import { countSpanWords } from './parseQuery.js';
import { listQualifierSpans, readRegion } from './regions.js';
import { DATA_DIRECTORY, readRowsByKey } from './tables.js';

const POSTCODE_PATTERN = /^(?=.*\d)(?!.*[a-z]{4})[a-z\d]{2,9}( [a-z\d]{2,4})?$/;
const HOUSE_NUMBER_PATTERN = /^\d{1,5}$/;

// Where a typed postcode is longer than the stored one, each capture group is a key to try, in order.
const KEY_PATTERNS = {
  CA: /^([a-z]\d[a-z])(?:\d[a-z]?\d?)?$/,
  GB: /^([a-z]{1,2}\d[a-z\d]??)(?:\d[a-z]{2})?$/,
  IE: /^([a-z]\d[\dw])(?:[a-z\d]{4})?$/,
  JP: /^((\d{3})\d{4})$/,
  NL: /^(\d{4})(?:[a-z]{2})?$/,
  US: /^(\d{5})(?:\d{4})?$/,
};

let countryCodesPromise;

/** Returns the codes of the countries that have a postcode table. */
export function listPostcodeCountries() {
  countryCodesPromise ??= readdir(new URL('postcodes/', DATA_DIRECTORY));
  return countryCodesPromise;
}

export function getPostcodeKey(postcode) {
  return getNameKey(postcode).replaceAll(' ', '');
}

export function isPostcodeSpan(span) {
  return POSTCODE_PATTERN.test(span.key);
}

async function readPostcodeRow(countryCode, postcode) {
  const postcodeKey = getPostcodeKey(postcode);
  const shorterKeys = KEY_PATTERNS[countryCode]?.exec(postcodeKey)?.slice(1) ?? [];
  for (const key of KEY_PATTERNS[countryCode] ? shorterKeys : [postcodeKey]) {
    const [row] = await readRowsByKey(`postcodes/${countryCode}`, key);
    if (row) return row;
  }
  return null;
}

async function matchSpan(query, span, countryCode) {
  const row = await readPostcodeRow(countryCode, span.key);
  if (!row) return null;
  const [key, name, regionCode, lat, lng] = row;
  const region = await readRegion(countryCode, regionCode);
  const qualifierSpans = listQualifierSpans(query, span, countryCode, region);
  const isBare = countSpanWords(span, ...qualifierSpans) === query.wordCount;
  return {
    name,
    region: region.name,
    postcode: key.toUpperCase(),
    countryCode,
    lat: Number(lat),
    lng: Number(lng),
    span,
    isBare,
    isQualified: qualifierSpans.length > 0,
    mayBeHouseNumber: !isBare && span.startsPart && !span.endsPart && HOUSE_NUMBER_PATTERN.test(span.key),
  };
}

/**
 * Returns the postcodes of every country that occur in `query`, the last and longest in the text first.
 * `isBare` marks a query that holds nothing else besides the postcode's region and country.
 */
export async function matchPostcodes(query) {
  const spans = query.spans.filter(isPostcodeSpan);
  if (spans.length === 0) return [];
  spans.sort((first, second) => second.end - first.end || first.start - second.start);
  const countryCodes = await listPostcodeCountries();
  const matches = await Promise.all(
    spans.flatMap((span) => countryCodes.map((countryCode) => matchSpan(query, span, countryCode))),
  );
  return matches.filter(Boolean);
}
