import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describePoint } from '../../../functions/places/describePoint.js';

const CASES = [
  ['a city centre', [30.27, -97.74], ['Austin', 'US', 'USD', 'America/Chicago']],
  ['a suburb', [30.51, -97.68], ['Round Rock', 'US', 'USD', 'America/Chicago']],
  ['a border city', [47.56, 7.59], ['Basel', 'CH', 'CHF', 'Europe/Zurich']],
  ['a point beside the antimeridian', [-16.6, -179.99], ['Labasa', 'FJ', 'FJD', 'Pacific/Fiji']],
  ['the open sea', [0, -30], [null, null, null, 'Etc/GMT+2']],
];

for (const [title, [lat, lng], expected] of CASES) {
  test(`describes ${title}`, async () => {
    const { name, countryCode, currency, timeZone } = await describePoint({ lat, lng });
    assert.deepEqual([name, countryCode, currency, timeZone], expected);
  });
}
