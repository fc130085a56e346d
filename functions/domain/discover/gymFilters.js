// Discover's filters. `maxPrice` is null or `{ amountMinor, currency, basis: 'anyPlan' | 'monthly' }`.
import { isOpenAt } from '../hours.js';

export const RADIUS_OPTIONS_KM = [2, 5, 10, 25];
export const DEFAULT_RADIUS_KM = 10;
export const NO_FILTERS = { isOpenNow: false, maxPrice: null, gymTypes: [], amenities: [] };

/** Returns the price of `gym` that a price filter on `basis` compares, or null if it has none. */
export function getComparedPriceMinor({ priceSummary }, basis) {
  return basis === 'monthly' ? priceSummary.monthlyMinor : (priceSummary.lowest?.priceMinor ?? null);
}

function isWithinMaxPrice(gym, { amountMinor, currency, basis }) {
  const priceMinor = getComparedPriceMinor(gym, basis);
  return gym.currency === currency && priceMinor !== null && priceMinor <= amountMinor;
}

export function matchesFilters(gym, { isOpenNow, maxPrice, gymTypes, amenities }, now) {
  return (
    (gymTypes.length === 0 || gymTypes.includes(gym.gymType)) &&
    amenities.every((amenityId) => gym.amenities.includes(amenityId)) &&
    (!maxPrice || isWithinMaxPrice(gym, maxPrice)) &&
    (!isOpenNow || isOpenAt(gym, now))
  );
}

export function listActiveFilterNames(filters) {
  const isActive = (value) => (Array.isArray(value) ? value.length > 0 : Boolean(value));
  return Object.keys(NO_FILTERS).filter((name) => isActive(filters[name]));
}

/** Returns the name of the filter whose removal alone lets the most `gyms` match, or null if none helps. */
export function findBlockingFilterName(gyms, filters, now) {
  const [best] = listActiveFilterNames(filters)
    .map((name) => {
      const otherFilters = { ...filters, [name]: NO_FILTERS[name] };
      return { name, matchCount: gyms.filter((gym) => matchesFilters(gym, otherFilters, now)).length };
    })
    .sort((first, second) => second.matchCount - first.matchCount);
  return best?.matchCount > 0 ? best.name : null;
}

/** Returns the smallest radius option that covers `distanceKm`, or the largest one. */
export function selectRadiusKm(distanceKm) {
  return RADIUS_OPTIONS_KM.find((radiusKm) => radiusKm >= distanceKm) ?? RADIUS_OPTIONS_KM.at(-1);
}
