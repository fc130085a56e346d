// A locality is `{ postcode, name, regionCode, lat, lng }`. Several localities may share a postcode.
import { getDistanceKm } from '../../functions/domain/discover/distance.js';
import { getPostcodeKey } from '../../functions/places/matchPostcodes.js';
import { groupBy, readTsvRows } from './collections.js';
import { roundCoordinate, writeTable } from './writeTable.js';

/** Reads a GeoNames postal export, skipping rows without a position. */
export function readGeoNamesLocalities(path) {
  return readTsvRows(path)
    .filter((row) => /^[A-Z]{2}$/.test(row[0]) && Number(row[9]) && Number(row[10]))
    .map((row) => ({
      countryCode: row[0],
      postcode: row[1],
      name: row[2],
      regionCode: row[4],
      districtName: row[5],
      lat: Number(row[9]),
      lng: Number(row[10]),
    }));
}

/** Returns the locality with the least total distance to the others, so that outliers have no effect. */
export function findMedoid(localities) {
  const distanceSums = localities.map((locality) =>
    localities.reduce((sum, other) => sum + getDistanceKm(locality, other), 0),
  );
  return localities[distanceSums.indexOf(Math.min(...distanceSums))];
}

export function writePostcodeTable(countryCode, localities) {
  const rows = [...groupBy(localities, ({ postcode }) => getPostcodeKey(postcode))].map(([key, group]) => {
    const { name, regionCode, lat, lng } = findMedoid(group);
    return [key, name, regionCode, roundCoordinate(lat), roundCoordinate(lng)];
  });
  writeTable(`postcodes/${countryCode}`, rows);
}
