// Adds or replaces the postcode table of each country in a GeoNames postal export.
import { findNearbyTowns } from '../functions/places/describePoint.js';
import { findMostFrequent, groupBy } from './places/collections.js';
import { readGeoNamesLocalities, writePostcodeTable } from './places/postcodes.js';

const REGION_SAMPLE_SIZE = 25;

/** The postal export has its own region codes. Each becomes the code that most of its localities lie in. */
async function convertRegionCodes(countryCode, localities) {
  const convertedGroups = [];
  for (const [postalRegionCode, group] of groupBy(localities, (locality) => locality.regionCode)) {
    const step = Math.ceil(group.length / REGION_SAMPLE_SIZE);
    const sample = postalRegionCode ? group.filter((_locality, index) => index % step === 0) : [];
    const townLists = await Promise.all(sample.map(findNearbyTowns));
    const towns = townLists.flatMap((list) => list.find((town) => town.countryCode === countryCode) ?? []);
    const regionCode = findMostFrequent(towns.map((town) => town.regionCode));
    convertedGroups.push(group.map((locality) => ({ ...locality, regionCode })));
  }
  return convertedGroups.flat();
}

const [exportPath] = process.argv.slice(2);
const localities = exportPath ? readGeoNamesLocalities(exportPath) : [];
if (localities.length === 0) {
  console.error(
    'Usage: node scripts/addPostcodes.js FILE, an unzipped GeoNames postal export such as DE.txt',
  );
  process.exit(1);
}

for (const [countryCode, group] of groupBy(localities, (locality) => locality.countryCode)) {
  writePostcodeTable(countryCode, await convertRegionCodes(countryCode, group));
}
