import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  findBlockingFilterName,
  matchesFilters,
  NO_FILTERS,
  selectRadiusKm,
} from '../../../functions/domain/discover/gymFilters.js';

const MONDAY_NOON_IN_AUSTIN = Date.parse('2027-03-01T18:00:00Z');
const GYM = {
  gymType: 'strength',
  amenities: ['sauna', 'showers'],
  currency: 'USD',
  timeZone: 'America/Chicago',
  hours: [{ day: 1, open: '06:00', close: '22:00', closed: false }],
  priceSummary: { lowest: { priceMinor: 1200 }, monthlyMinor: 3900 },
};

function isMatch(filters, gymFields) {
  return matchesFilters({ ...GYM, ...gymFields }, { ...NO_FILTERS, ...filters }, MONDAY_NOON_IN_AUSTIN);
}

function createPriceFilter(amountMinor, basis = 'anyPlan') {
  return { maxPrice: { amountMinor, currency: 'USD', basis } };
}

describe('matchesFilters', () => {
  test('requires every chosen amenity', () => {
    assert.equal(isMatch({ amenities: ['sauna', 'showers'] }), true);
    assert.equal(isMatch({ amenities: ['sauna', 'pool'] }), false);
  });

  test('accepts any chosen gym type', () => {
    assert.equal(isMatch({ gymTypes: ['yoga', 'strength'] }), true);
    assert.equal(isMatch({ gymTypes: ['yoga'] }), false);
  });

  test('includes a price equal to the maximum', () => {
    assert.equal(isMatch(createPriceFilter(1200)), true);
    assert.equal(isMatch(createPriceFilter(1199)), false);
  });

  test('ignores the day pass on the monthly basis', () => {
    assert.equal(isMatch(createPriceFilter(3899, 'monthly')), false);
    assert.equal(isMatch(createPriceFilter(3900, 'monthly')), true);
  });

  test('does not treat a missing monthly price as free', () => {
    const priceSummary = { ...GYM.priceSummary, monthlyMinor: null };
    assert.equal(isMatch(createPriceFilter(9900, 'monthly'), { priceSummary }), false);
  });

  test('never compares prices across currencies', () => {
    assert.equal(isMatch(createPriceFilter(9900), { currency: 'JPY' }), false);
  });

  test("judges open now in the gym's time zone", () => {
    assert.equal(isMatch({ isOpenNow: true }), true);
    assert.equal(isMatch({ isOpenNow: true }, { timeZone: 'Asia/Tokyo' }), false);
  });
});

describe('findBlockingFilterName', () => {
  const findName = (filters) =>
    findBlockingFilterName([GYM], { ...NO_FILTERS, ...filters }, MONDAY_NOON_IN_AUSTIN);

  test('names the filter whose removal yields a match', () => {
    assert.equal(findName({ isOpenNow: true, amenities: ['pool'] }), 'amenities');
  });

  test('returns null when no single removal yields a match', () => {
    assert.equal(findName({ gymTypes: ['yoga'], amenities: ['pool'] }), null);
  });
});

test('selectRadiusKm rounds up to an option and stops at the largest', () => {
  assert.deepEqual([0.3, 2, 2.1, 11, 400].map(selectRadiusKm), [2, 2, 5, 25, 25]);
});
