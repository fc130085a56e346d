import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import * as fc from 'fast-check';
import { getDistanceKm } from '../../../functions/domain/discover/distance.js';
import { findPlaces } from '../../../functions/places/findPlaces.js';

const TOLERANCE_KM = 8;

const POSITIONS = {
  Austin: [30.27, -97.74],
  Bengaluru: [12.97, 77.59],
  Berlin: [52.52, 13.4],
  Bogotá: [4.61, -74.08],
  Cairo: [30.05, 31.24],
  'Columbus Grove': [40.92, -84.06],
  Delhi: [28.65, 77.23],
  'Dubai Marina': [25.08, 55.14],
  'Frankfurt (Oder)': [52.35, 14.55],
  'Hudson, New York': [42.25, -73.79],
  'London, England': [51.51, -0.13],
  'London, Ontario': [42.98, -81.25],
  Munich: [48.14, 11.58],
  'North Miami': [25.89, -80.19],
  Paris: [48.86, 2.35],
  'Paris, Texas': [33.66, -95.56],
  Ribe: [55.33, 8.76],
  'São Paulo': [-23.55, -46.63],
  Shibuya: [35.66, 139.7],
  Spandau: [52.54, 13.2],
  'St. Louis': [38.63, -90.2],
  Sydney: [-33.87, 151.21],
  Toronto: [43.65, -79.38],
  Washington: [38.9, -77.04],
  'Waterloo, Iowa': [42.49, -92.34],
};

const CASES = {
  names: [
    ['München', null, 'Munich'],
    ['Muenchen', null, 'Munich'],
    ['Munich', 'US', 'Munich'],
    ['Bangalore', null, 'Bengaluru'],
    ['  sao   PAULO ', null, 'São Paulo'],
    ['saint louis', 'US', 'St. Louis'],
    ['القاهرة', null, 'Cairo'],
    ['दिल्ली', null, 'Delhi'],
    ['Münc', 'DE', 'Munich'],
    ['Aus', 'US', 'Austin'],
    ['Ribe', null, 'Ribe'],
    ['बेंगलुरु', 'IN', 'Bengaluru'],
    ['渋谷区', 'JP', 'Shibuya'],
    ['DC', 'US', 'Washington'],
    ['N. Miami', 'US', 'North Miami'],
  ],
  namesakes: [
    ['Austin, TX', null, 'Austin'],
    ['Paris', 'US', 'Paris'],
    ['paris texas', 'FR', 'Paris, Texas'],
    ['London', 'CA', 'London, Ontario'],
    ['London, UK', 'CA', 'London, England'],
    ['Spandau, Berlin', null, 'Spandau'],
    ['Spandau (Berlin)', null, 'Spandau'],
    ['Paris (TX)', null, 'Paris, Texas'],
    ['Frankfurt (Oder)', 'DE', 'Frankfurt (Oder)'],
    ['Dubai Marina', 'AE', 'Dubai Marina'],
    ['Hudson, New York', 'US', 'Hudson, New York'],
    ['Bogotá, D.C.', 'US', 'Bogotá'],
    ['Columbus Grove Ohio', 'US', 'Columbus Grove'],
    ['Waterloo', 'US', 'Waterloo, Iowa'],
  ],
  postcodes: [
    ['78701', 'US', 'Austin'],
    ['78701', null, 'Austin'],
    ['78701-1234', 'us', 'Austin'],
    ['78701 TX', 'DE', 'Austin'],
    ['m5v 3l9', 'CA', 'Toronto'],
    ['M5V3L9', 'US', 'Toronto'],
    ['560 001', 'IN', 'Bengaluru'],
    ['५६०००१', 'IN', 'Bengaluru'],
    ['2000', 'AU', 'Sydney'],
    ['75011', 'FR', 'Paris'],
    ['〒150-0002', 'JP', 'Shibuya'],
    ['１５０ー０００２', 'JP', 'Shibuya'],
  ],
  addresses: [
    ['410 Foundry Lane Austin TX 78704', 'US', 'Austin'],
    ['10001 Research Blvd, Austin', 'US', 'Austin'],
    ['12 Houston Street, Austin', 'US', 'Austin'],
    ['12 rue de Lyon, 75012 Paris', 'US', 'Paris'],
    ['Invalidenstraße 5, 10115 Berlin', 'US', 'Berlin'],
    ['290 Bremner Blvd, Toronto, ON M5V 3L9', null, 'Toronto'],
    ['〒150-0002 東京都渋谷区渋谷2-21-1', 'JP', 'Shibuya'],
  ],
};

for (const [groupName, cases] of Object.entries(CASES)) {
  describe(groupName, () => {
    for (const [text, countryCode, expectedName] of cases) {
      test(`"${text}" with hint ${countryCode} is ${expectedName}`, async () => {
        const [place] = await findPlaces(text, { countryCode });
        const [lat, lng] = POSITIONS[expectedName];
        assert.ok(getDistanceKm(place, { lat, lng }) < TOLERANCE_KM, JSON.stringify(place));
      });
    }
  });
}

test('the start of a displayed name outranks the start of an alternate name', async () => {
  const places = await findPlaces('Berl', { countryCode: 'US' });
  assert.deepEqual(
    places.slice(0, 4).map((place) => place.name),
    Array(4).fill('Berlin'),
  );
});

test('a postcode of two countries lists the hinted country first', async () => {
  const places = await findPlaces('75011', { countryCode: 'US' });
  assert.deepEqual(
    places.map((place) => place.countryCode),
    ['US', 'FR'],
  );
});

test('a postcode of a country without a table does not resolve to another country', async () => {
  assert.deepEqual(await findPlaces('10115', { countryCode: 'DE' }), []);
  assert.deepEqual(await findPlaces('Invalidenstraße 5, 10115', { countryCode: 'DE' }), []);
});

test('text that names no town has no result', async () => {
  for (const text of ['', ' , ', 'gym near me', '1525 Bank Street', 'constructor']) {
    assert.deepEqual(await findPlaces(text, { countryCode: 'US' }), [], text);
  }
});

test('any text gives at most eight places, each with a name and a position', async () => {
  const property = fc.asyncProperty(fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })), async (text) => {
    const places = await findPlaces(text);
    return places.length <= 8 && places.every(({ name, lat, lng }) => name && Number.isFinite(lat + lng));
  });
  await fc.assert(property, { seed: 1, numRuns: 100 });
});
