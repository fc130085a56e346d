import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countDaysLeft, groupMemberships } from '../../../functions/domain/desk/memberPasses.js';

const MARCH_MEMBERSHIP = {
  plan: { visitLimit: null },
  timeZone: 'America/Los_Angeles',
  startDate: '2027-03-01',
  endDate: '2027-03-31',
  freezes: [],
  closures: [],
  soldAt: 1,
  cutoffDate: null,
  cancelledAt: null,
  refundedAt: null,
  voidedAt: null,
};

test("each membership is grouped by its own gym's date", () => {
  const sydneyMembership = { ...MARCH_MEMBERSHIP, timeZone: 'Australia/Sydney' };
  const renewal = { ...MARCH_MEMBERSHIP, startDate: '2027-04-01', endDate: '2027-04-30' };
  const groups = groupMemberships(
    [MARCH_MEMBERSHIP, sydneyMembership, renewal],
    Date.parse('2027-04-01T04:30Z'),
  );
  assert.deepEqual(groups, {
    pending: [],
    active: [MARCH_MEMBERSHIP],
    upcoming: [renewal],
    expired: [sydneyMembership],
  });
});

test('a failed checkout is in no group', () => {
  const failedCheckout = { ...MARCH_MEMBERSHIP, soldAt: null, cancelledAt: 1 };
  const groups = groupMemberships([failedCheckout], Date.parse('2027-03-10T12:00Z'));
  assert.deepEqual(groups, { pending: [], active: [], upcoming: [], expired: [] });
});

for (const [today, expectedCount] of [
  ['2027-02-10', 31],
  ['2027-03-01', 31],
  ['2027-03-31', 1],
  ['2027-04-01', 0],
]) {
  test(`a March membership has ${expectedCount} days left on ${today}`, () => {
    assert.equal(countDaysLeft(MARCH_MEMBERSHIP, today), expectedCount);
  });
}

test('frozen days are not days left', () => {
  const freezes = [{ startDate: '2027-03-10', endDate: '2027-03-19' }];
  assert.equal(countDaysLeft({ ...MARCH_MEMBERSHIP, endDate: '2027-04-10', freezes }, '2027-03-12'), 22);
});
