// Scores every town that a query may name. One point equals a tenfold population.
import { getDistanceKm } from '../domain/discover/distance.js';
import { areSpansDisjoint, countSpanWords } from './parseQuery.js';
import { listQualifierSpans, readRegion } from './regions.js';
import { readRowsByKey, readRowsByPrefix } from './tables.js';

const SCORES = {
  alternateName: -1.2,
  incompleteName: -3,
  eachExtraWord: 2,
  fillsPart: 2.5,
  eachQualifier: 6,
  endOfText: 1,
  districtOfCity: 0.1,
};
const HINTED_COUNTRY_FACTOR = 1.35;
const MIN_PREFIX_LENGTH = 3;
const MAX_TOWNS_PER_SPAN = 80;
const CITY_RADIUS_KM = 25;
// Below about 200,000 inhabitants, a name among other words is more often a coincidence than a town.
const MIN_EMBEDDED_MAGNITUDE = 5.3;

export function compareScores(first, second) {
  return second.score - first.score;
}

function parseTownRow([key, name, countryCode, regionCode, lat, lng, magnitude, alternateFlag]) {
  const position = { lat: Number(lat), lng: Number(lng) };
  const isAlternateName = alternateFlag === '1';
  return { key, name, countryCode, regionCode, ...position, magnitude: Number(magnitude), isAlternateName };
}

function scoreName(town, span, hintedCountryCode) {
  return (
    town.magnitude * (town.countryCode === hintedCountryCode ? HINTED_COUNTRY_FACTOR : 1) +
    (town.isAlternateName ? SCORES.alternateName : 0) +
    (town.key === span.key ? 0 : SCORES.incompleteName)
  );
}

function scoreContext(query, span, qualifierCount) {
  return (
    (countSpanWords(span) - 1) * SCORES.eachExtraWord +
    (span.fillsPart ? SCORES.fillsPart : 0) +
    qualifierCount * SCORES.eachQualifier +
    (span.end / query.wordCount) * SCORES.endOfText
  );
}

async function matchSpan(query, span, hintedCountryCode) {
  const mayBeIncomplete =
    span.end === query.wordCount && span.fillsPart && span.key.length >= MIN_PREFIX_LENGTH;
  const rows = await (mayBeIncomplete ? readRowsByPrefix : readRowsByKey)('names', span.key);
  const towns = rows
    .map(parseTownRow)
    .map((town) => ({ ...town, score: scoreName(town, span, hintedCountryCode) }))
    .sort(compareScores)
    .slice(0, MAX_TOWNS_PER_SPAN);

  const matches = [];
  for (const town of towns) {
    const region = await readRegion(town.countryCode, town.regionCode);
    const qualifierCount = listQualifierSpans(query, span, town.countryCode, region).length;
    const isExplicit = span.fillsPart || qualifierCount > 0;
    const isPlausible = town.countryCode === hintedCountryCode || town.magnitude >= MIN_EMBEDDED_MAGNITUDE;
    matches.push({
      ...town,
      span,
      region: region.name,
      score: town.score + scoreContext(query, span, qualifierCount),
      qualifierCount,
      isComplete: town.key === span.key,
      isExplicit,
      isSelectable: isExplicit || (isPlausible && span.key.length > MIN_PREFIX_LENGTH),
    });
  }
  return matches;
}

// "Kreuzberg, Berlin" means the district, although the city scores higher.
function promoteDistrict(town, towns) {
  if (!town.span.fillsPart || !town.isComplete) return town;
  const city = towns.find(
    (other) =>
      other.isComplete &&
      other.magnitude > town.magnitude &&
      areSpansDisjoint(other.span, town.span) &&
      getDistanceKm(town, other) <= CITY_RADIUS_KM,
  );
  return city ? { ...town, score: Math.max(town.score, city.score + SCORES.districtOfCity) } : town;
}

/**
 * Returns the towns named anywhere in `query`, best first. `isExplicit` marks a name that fills its part of
 * the address or comes with its region or country. A town without `isSelectable` can only confirm a postcode.
 */
export async function matchTowns(query, hintedCountryCode) {
  const spans = query.spans.filter((span) => !span.isStreetName && /\p{L}/u.test(span.key));
  const matchLists = await Promise.all(spans.map((span) => matchSpan(query, span, hintedCountryCode)));
  const towns = matchLists.flat().sort(compareScores);
  return towns.map((town) => promoteDistrict(town, towns)).sort(compareScores);
}
