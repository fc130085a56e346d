// Rebuilds functions/places/data from the data packages that docs/places.md lists.
import { resolve } from 'node:path';
import { POSTCODE_SOURCES } from './places/postcodeSources.js';
import { writePostcodeTable } from './places/postcodes.js';
import { readRegions, writeRegionTable } from './places/regions.js';
import { readTowns, writeTownTables } from './places/towns.js';

const [sourceDirectory] = process.argv.slice(2);
if (!sourceDirectory) {
  console.error('Usage: node scripts/buildPlaces.js DIRECTORY, where the data packages are installed');
  process.exit(1);
}

const packagesDirectory = resolve(sourceDirectory, 'node_modules');
const towns = readTowns(packagesDirectory);
const regions = readRegions(packagesDirectory);

writeRegionTable(regions);
for (const [countryCode, readLocalities] of Object.entries(POSTCODE_SOURCES)) {
  writePostcodeTable(countryCode, readLocalities({ packagesDirectory, towns, regions }));
}
writeTownTables(towns);
