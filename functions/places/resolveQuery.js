// Decides between the towns and the postcodes that a query may name.
import { getDistanceKm } from '../domain/discover/distance.js';
import { isPostcodeSpan, listPostcodeCountries, matchPostcodes } from './matchPostcodes.js';
import { matchTowns } from './matchTowns.js';
import { getNameKey } from './nameKeys.js';
import { countSpanWords, parseQuery } from './parseQuery.js';

const MAX_PLACE_COUNT = 8;
const MAX_SCORE_GAP = 3.5;
const MAX_POSTCODE_DISTANCE_KM = 50;

/** A number in an address is certainly a postcode when the address also names a town close to it. */
function isConfirmedByTown(postcode, query, towns) {
  const nameKey = getNameKey(postcode.name);
  const townSpans = [
    ...query.spans.filter((span) => span.key === nameKey && !span.isStreetName),
    ...towns
      .filter((town) => town.countryCode === postcode.countryCode)
      .filter((town) => town.isComplete && getDistanceKm(town, postcode) <= MAX_POSTCODE_DISTANCE_KM)
      .map((town) => town.span),
  ];
  return townSpans.some((span) => !postcode.mayBeHouseNumber || span.start === postcode.span.end);
}

/** Keeps the best town and its namesakes, and drops towns that match another word of the address. */
function selectTowns(towns) {
  const selectableTowns = towns.filter((town) => town.isSelectable);
  const [bestTown] = selectableTowns;
  return selectableTowns.filter(
    ({ span, score, qualifierCount }) =>
      qualifierCount >= bestTown.qualifierCount &&
      span.start <= bestTown.span.start &&
      span.end >= bestTown.span.end &&
      bestTown.score - score < MAX_SCORE_GAP,
  );
}

function selectMatches(query, postcodes, towns, hintedCountryCode) {
  const isHinted = (match) => match.countryCode === hintedCountryCode;

  const barePostcodes = postcodes.filter((postcode) => postcode.isBare);
  if (barePostcodes.length > 0)
    return barePostcodes.sort((first, second) => isHinted(second) - isHinted(first));

  const selectedTowns = selectTowns(towns);
  const confirmedPostcode = postcodes.find((postcode) => isConfirmedByTown(postcode, query, towns));
  if (confirmedPostcode) return [confirmedPostcode];
  if (selectedTowns[0]?.isExplicit) return selectedTowns;

  const likelyPostcode = postcodes.find(
    (postcode) =>
      !postcode.mayBeHouseNumber && (postcode.isQualified || isHinted(postcode) || !hintedCountryCode),
  );
  return likelyPostcode ? [likelyPostcode, ...selectedTowns] : selectedTowns;
}

function convertMatches(matches) {
  const placesById = new Map();
  for (const { name, region, postcode = null, countryCode, lat, lng } of matches) {
    // Two rows with the same label could not be told apart in a list, so the better one stays.
    const id = [name, region, postcode, countryCode].join();
    if (!placesById.has(id)) placesById.set(id, { name, region, postcode, countryCode, lat, lng });
  }
  return [...placesById.values()].slice(0, MAX_PLACE_COUNT);
}

/**
 * Returns `{ places, isPostcodeUnsupported }`, best first. `isPostcodeUnsupported` means that `text` is only a
 * postcode and `hintedCountryCode` has no postcode table, so any `places` are in other countries.
 */
export async function resolveQuery(text, hintedCountryCode) {
  const query = parseQuery(text);
  const [postcodes, towns] = await Promise.all([matchPostcodes(query), matchTowns(query, hintedCountryCode)]);
  const places = convertMatches(selectMatches(query, postcodes, towns, hintedCountryCode));
  const isPostcode =
    query.spans.some((span) => isPostcodeSpan(span) && countSpanWords(span) === query.wordCount) &&
    !postcodes.some((postcode) => postcode.isQualified);
  const isPostcodeUnsupported =
    isPostcode && Boolean(hintedCountryCode) && !(await listPostcodeCountries()).includes(hintedCountryCode);
  return { places, isPostcodeUnsupported };
}
