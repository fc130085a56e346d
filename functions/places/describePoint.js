import { addLocalSettings } from './addLocalSettings.js';
import { getDistanceKm } from '../domain/discover/distance.js';
import { getCellKey } from './getCellKey.js';
import { readRegion } from './regions.js';
import { readRowsByKey } from './tables.js';

const MAX_TOWN_DISTANCE_KM = 100;
// The bundled zone map is coarse near borders, where a town this close is the better evidence.
const TOWN_TIME_ZONE_RADIUS_KM = 5;
const CELL_OFFSETS = [-1, 0, 1];

/** Returns the towns within MAX_TOWN_DISTANCE_KM in the cells around `point`, nearest first. */
export async function findNearbyTowns(point) {
  const cellKeys = CELL_OFFSETS.flatMap((latOffset) =>
    CELL_OFFSETS.map((lngOffset) => getCellKey({ lat: point.lat + latOffset, lng: point.lng + lngOffset })),
  );
  const rowLists = await Promise.all(cellKeys.map((cellKey) => readRowsByKey('cells', cellKey)));
  return rowLists
    .flat()
    .map(([, countryCode, regionCode, timeZone, name, lat, lng, magnitude]) => {
      const distanceKm = getDistanceKm(point, { lat: Number(lat), lng: Number(lng) });
      // A town's radius grows with the square root of its population.
      const relativeDistance = distanceKm / Math.sqrt(10 ** magnitude);
      return { name, countryCode, regionCode, timeZone, distanceKm, relativeDistance };
    })
    .filter((town) => town.distanceKm <= MAX_TOWN_DISTANCE_KM)
    .sort((first, second) => first.distanceKm - second.distanceKm);
}

/** Returns the town, country, currency and time zone of a point. Far from any town only the zone is set. */
export async function describePoint({ lat, lng }) {
  const place = { name: null, region: null, postcode: null, countryCode: null, lat, lng };
  const towns = await findNearbyTowns(place);
  if (towns.length === 0) return addLocalSettings(place);

  const [{ countryCode, timeZone, distanceKm }] = towns;
  const [{ name, regionCode }] = towns
    .filter((town) => town.countryCode === countryCode)
    .sort((first, second) => first.relativeDistance - second.relativeDistance);
  const region = await readRegion(countryCode, regionCode);
  return addLocalSettings({
    ...place,
    name,
    region: region.name,
    countryCode,
    timeZone: distanceKm <= TOWN_TIME_ZONE_RADIUS_KM ? timeZone : null,
  });
}
