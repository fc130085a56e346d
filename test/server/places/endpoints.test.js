import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestServer } from '../../support/createTestServer.js';

const server = await createTestServer();

test('a guest gets suggestions with their region, time zone and currency', async () => {
  const { places } = await server.call('searchPlaces', { text: 'toron', countryCode: 'CA' }, null);
  const { name, region, countryName, timeZone, currency } = places[0];
  assert.deepEqual(
    [name, region, countryName, timeZone, currency],
    ['Toronto', 'Ontario', 'Canada', 'America/Toronto', 'CAD'],
  );
});

test('a bare postcode names the hinted country when that has no postcode table', async () => {
  const result = await server.call('searchPlaces', { text: '10115', countryCode: 'DE' }, null);
  assert.deepEqual(result.unsupportedPostcodeCountry, { countryCode: 'DE', countryName: 'Germany' });
});

test('text over 200 characters is refused', async () => {
  await assert.rejects(server.call('searchPlaces', { text: 'a'.repeat(201) }, null), {
    reason: 'text_too_long',
  });
});

test('a latitude beyond the pole is refused', async () => {
  await assert.rejects(server.call('describePoint', { lat: 91, lng: 0 }, null), {
    reason: 'number_too_large',
  });
});
