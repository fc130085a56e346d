import { distanceBetween } from 'geofire-common';

/** Returns the haversine distance between two `{ lat, lng }` positions. */
export function getDistanceKm(from, to) {
  return distanceBetween([from.lat, from.lng], [to.lat, to.lng]);
}
