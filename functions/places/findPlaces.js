import { resolveQuery } from './resolveQuery.js';

/**
 * Geocodes a town, postcode or address to `[{ name, region, postcode, countryCode, lat, lng }]`, best first.
 * `countryCode` is a hint. A bare postcode gives no result where that country has no postcode table, because
 * the same digits in another country are a different location.
 */
export async function findPlaces(text, { countryCode } = {}) {
  const { places, isPostcodeUnsupported } = await resolveQuery(text, countryCode?.toUpperCase());
  return isPostcodeUnsupported ? [] : places;
}
