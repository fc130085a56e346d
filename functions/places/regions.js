import { listCountryKeys } from './countries.js';
import { areSpansDisjoint } from './parseQuery.js';
import { readRowsByKey } from './tables.js';

const MAX_ABBREVIATION_LENGTH = 3;

/** Returns `{ name, keys }` for a state or province, where `regionCode` is GeoNames' admin1 code. */
export async function readRegion(countryCode, regionCode) {
  const [row] = await readRowsByKey('regions', `${countryCode}.${regionCode}`);
  return row ? { name: row[1], keys: row.slice(2) } : { name: null, keys: [] };
}

function findQualifierSpan(query, placeSpan, keys) {
  const matchingSpans = query.spans.filter((span) => {
    if (!areSpansDisjoint(span, placeSpan) || span.isStreetName) return false;
    // "IN", "DE" and "LA" are ordinary words unless they follow the town.
    const isAbbreviation = span.key.length <= MAX_ABBREVIATION_LENGTH;
    if (span.start < placeSpan.start) return keys.includes(span.key) && (!isAbbreviation || span.fillsPart);
    const mayBeIncomplete = span.start === placeSpan.end && span.end === query.wordCount;
    return keys.some((key) =>
      mayBeIncomplete && span.startsPart ? key.startsWith(span.key) : key === span.key,
    );
  });
  return matchingSpans.sort((first, second) => second.key.length - first.key.length)[0];
}

/** Returns the spans of `query`, other than `placeSpan`, that name the place's region or country. */
export function listQualifierSpans(query, placeSpan, countryCode, region) {
  const regionSpan = findQualifierSpan(query, placeSpan, region.keys);
  const countrySpan = findQualifierSpan(query, placeSpan, listCountryKeys(countryCode));
  return [...new Set([regionSpan, countrySpan])].filter(Boolean);
}
