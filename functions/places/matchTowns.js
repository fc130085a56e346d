// Scores every town that a query may name. One point equals a tenfold population.
import { getDistanceKm } from '../domain/discover/distance.js';
import { expandAlias } from './nameAliases.js';
import { areSpansDisjoint, countSpanWords } from './parseQuery.js';
import { listQualifierSpans, readRegion } from './regions.js';
import { readRowsByKey, readRowsByPrefix } from './tables.js';

const SCORES = {
  alternateName: -1.2,
  incompleteName: -3,
  incompleteAlternateName: -4,
  eachExtraWord: 2.5,
  fillsPart: 2.5,
  eachQualifier: 6,
  // Lets a village outrank the city that its region is named after, as in "Hudson, New York".
  wholeQualifiedName: 5,
  endOfText: 1,
  districtOfCity: 0.1,
  nameOfAnotherTown: -0.1,
};
const HINTED_COUNTRY_FACTOR = 1.35;
const MIN_PREFIX_LENGTH = 3;
const MAX_TOWNS_PER_SPAN = 80;
const CITY_RADIUS_KM = 25;
// Below about 200,000 inhabitants, a name among other words is more often a coincidence than a town.
const MIN_EMBEDDED_MAGNITUDE = 5.3;
// From about 20,000 inhabitants, a town outranks the cities of its country that have its name as an alternate.
const MIN_NAMESAKE_MAGNITUDE = 4.3;

function compareScores(first, second) {
  return second.score - first.score;
}

function parseTownRow([key, name, countryCode, regionCode, lat, lng, magnitude, alternateFlag]) {
  const position = { lat: Number(lat), lng: Number(lng) };
  const isAlternateName = alternateFlag === '1';
  return { key, name, countryCode, regionCode, ...position, magnitude: Number(magnitude), isAlternateName };
}

function scoreName(town, span, hintedCountryCode) {
  const incompleteScore = town.isAlternateName ? SCORES.incompleteAlternateName : SCORES.incompleteName;
  return (
    town.magnitude * (town.countryCode === hintedCountryCode ? HINTED_COUNTRY_FACTOR : 1) +
    (town.isAlternateName ? SCORES.alternateName : 0) +
    (town.key === span.key ? 0 : incompleteScore)
  );
}

/** True if `span` has a region or country, and its part of the address holds no other words. */
function isWholeQualifiedName(query, span, qualifierSpans) {
  if (!span.startsPart || qualifierSpans.length === 0) return false;
  const adjacentQualifier = qualifierSpans.find(({ start }) => start === span.end);
  return (
    span.fillsPart ||
    query.spans.some(
      (other) => other.fillsPart && other.start === span.start && other.end === adjacentQualifier?.end,
    )
  );
}

function scoreContext(query, span, qualifierSpans) {
  return (
    (countSpanWords(span) - 1) * SCORES.eachExtraWord +
    (span.fillsPart ? SCORES.fillsPart : 0) +
    qualifierSpans.length * SCORES.eachQualifier +
    (isWholeQualifiedName(query, span, qualifierSpans) ? SCORES.wholeQualifiedName : 0) +
    (span.end / query.wordCount) * SCORES.endOfText
  );
}

function listNameSpans(query) {
  const spans = query.spans.filter((span) => !span.isStreetName && /\p{L}/u.test(span.key));
  // Later in the text, the same letters belong to a street or a region, as in "Bogotá, D.C.".
  const aliasSpans = spans
    .filter((span) => span.start === 0)
    .map((span) => ({ ...span, key: expandAlias(span.key) }))
    .filter((span) => span.key !== null);
  return [...spans, ...aliasSpans];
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
    const qualifierSpans = listQualifierSpans(query, span, town.countryCode, region);
    const qualifierCount = qualifierSpans.length;
    const isExplicit = span.fillsPart || qualifierCount > 0;
    const isPlausible = town.countryCode === hintedCountryCode || town.magnitude >= MIN_EMBEDDED_MAGNITUDE;
    matches.push({
      ...town,
      span,
      region: region.name,
      score: town.score + scoreContext(query, span, qualifierSpans),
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

// "Waterloo" means the town in Iowa, although it is also a former name of Austin.
function demoteAlternateName(town, towns) {
  if (!town.isAlternateName) return town;
  const namesake = towns.find(
    (other) =>
      !other.isAlternateName &&
      other.key === town.key &&
      other.countryCode === town.countryCode &&
      other.qualifierCount >= town.qualifierCount &&
      other.magnitude >= MIN_NAMESAKE_MAGNITUDE,
  );
  return namesake
    ? { ...town, score: Math.min(town.score, namesake.score + SCORES.nameOfAnotherTown) }
    : town;
}

/**
 * Returns the towns named anywhere in `query`, best first. `isExplicit` marks a name that fills its part of
 * the address or comes with its region or country. A town without `isSelectable` can only confirm a postcode.
 */
export async function matchTowns(query, hintedCountryCode) {
  const spans = listNameSpans(query);
  const matchLists = await Promise.all(spans.map((span) => matchSpan(query, span, hintedCountryCode)));
  const towns = matchLists.flat().sort(compareScores);
  return towns
    .map((town) => demoteAlternateName(town, towns))
    .map((town) => promoteDistrict(town, towns))
    .sort(compareScores);
}
