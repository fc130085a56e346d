import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findCheapestGym } from '../../../functions/domain/discover/compareGyms.js';

const createGym = (monthlyMinor, currency = 'USD') => ({ currency, priceSummary: { monthlyMinor } });

test('the cheapest gym is chosen among those with a monthly price', () => {
  const gyms = [createGym(4900), createGym(null), createGym(3900)];
  assert.equal(findCheapestGym(gyms), gyms[2]);
});

test('no gym is cheapest in a tie', () => {
  assert.equal(findCheapestGym([createGym(4900), createGym(4900)]), null);
});

test('no gym is cheapest across currencies', () => {
  assert.equal(findCheapestGym([createGym(4900), createGym(7980, 'JPY')]), null);
});
