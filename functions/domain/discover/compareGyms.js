import { getDistanceKm } from './distance.js';

export const MIN_COMPARED_GYMS = 2;
export const MAX_COMPARED_GYMS = 3;

/** Returns the gym whose value is strictly below every other non-null value, or null. */
function findLowestGym(gyms, getValue) {
  const [lowest, runnerUp] = gyms
    .filter((gym) => getValue(gym) !== null)
    .sort((first, second) => getValue(first) - getValue(second));
  return runnerUp && getValue(lowest) < getValue(runnerUp) ? lowest : null;
}

/** Returns the gym with the best monthly price, or null for a tie or for gyms in different currencies. */
export function findCheapestGym(gyms) {
  const hasOneCurrency = gyms.every((gym) => gym.currency === gyms[0].currency);
  return hasOneCurrency ? findLowestGym(gyms, (gym) => gym.priceSummary.monthlyMinor) : null;
}

export function findNearestGym(gyms, centre) {
  return findLowestGym(gyms, (gym) => getDistanceKm(centre, gym));
}
