import { distanceBetween } from 'geofire-common';

/** Returns the haversine distance between two `{ lat, lng }` positions. */
export function getDistanceKm(from, to) {
  return distanceBetween([from.lat, from.lng], [to.lat, to.lng]);
}

/** Returns a copy of `gyms`, nearest to `centre` first. Equal distances keep their order. */
export function sortByDistance(gyms, centre) {
  return [...gyms].sort((first, second) => getDistanceKm(centre, first) - getDistanceKm(centre, second));
}
