import assert from 'node:assert/strict';
import { test } from 'node:test';
import { freezeMembership } from '../../../functions/domain/memberships/adjustments.js';
import { undoCheckIn } from '../../../functions/domain/memberships/admission.js';
import { getVisitsLeft } from '../../../functions/domain/memberships/membershipState.js';
import { createMarchLedger, createTestLedger, MONTHLY, PACK } from './createTestLedger.js';

const LONG_PACK = { ...PACK, durationCount: 4, visitLimit: 1 };

function listVisitsLeft(ledger) {
  return ledger.account.memberships.map(getVisitsLeft);
}

function assertRefusal({ reason, cause, date }, expected) {
  assert.deepEqual({ reason, cause, date }, { reason: 'no_active_membership', ...expected });
}

test("the last day lasts until midnight in the gym's zone", () => {
  const { ledger } = createMarchLedger({ timeZone: 'America/Los_Angeles' });
  assert.equal(ledger.setInstant(Date.parse('2027-04-01T04:30Z')).scanPass().reason, null);
  const refusal = ledger.setInstant(Date.parse('2027-04-01T07:00Z')).scanPass();
  assertRefusal(refusal, { cause: 'ended', date: '2027-03-31' });
});

test('a customer is admitted at most once in 60 minutes', () => {
  const { ledger } = createMarchLedger();
  const reasons = ['09:55', '10:05', '10:55'].map(
    (time) => ledger.setDate('2027-03-02', time).scanPass().reason,
  );
  assert.deepEqual(reasons, [null, 'already_checked_in', null]);
});

test('an upcoming membership is refused with its start date', () => {
  const ledger = createTestLedger();
  ledger.sellPlan(MONTHLY, { startDate: '2027-03-05' });
  assertRefusal(ledger.scanPass(), { cause: 'not_started', date: '2027-03-05' });
});

test('a frozen membership is refused with the last day of its adjoining freezes', () => {
  const { ledger, march } = createMarchLedger();
  ledger.applyRule(freezeMembership, { ...march, startDate: '2027-03-01', endDate: '2027-03-07' });
  ledger.applyRule(freezeMembership, { ...march, startDate: '2027-03-08', endDate: '2027-03-10' });
  assertRefusal(ledger.scanPass(), { cause: 'frozen', date: '2027-03-10' });
});

test('a pack without visits is refused', () => {
  const ledger = createTestLedger();
  ledger.sellPlan(LONG_PACK);
  ledger.scanPass();
  assertRefusal(ledger.setDate('2027-03-02').scanPass(), { cause: 'no_visits_left', date: null });
});

test("a second scan after a pack's last visit is a repeat", () => {
  const ledger = createTestLedger();
  ledger.sellPlan(LONG_PACK);
  ledger.scanPass();
  assert.equal(ledger.scanPass().reason, 'already_checked_in');
});

test('a new pack is used although an empty pack ends later', () => {
  const ledger = createTestLedger();
  ledger.sellPlan(LONG_PACK);
  ledger.scanPass();
  ledger.setDate('2027-04-01').sellPlan(PACK);
  assert.equal(ledger.setDate('2027-04-02').scanPass().reason, null);
  assert.deepEqual(listVisitsLeft(ledger), [0, 4]);
});

test('an unlimited membership is used before a pack', () => {
  const ledger = createTestLedger();
  ledger.sellPlan(PACK, { startDate: '2027-02-20' });
  ledger.sellPlan(MONTHLY);
  ledger.scanPass();
  assert.deepEqual(listVisitsLeft(ledger), [5, null]);
});

test('the pack that ends soonest is used first', () => {
  const ledger = createTestLedger();
  ledger.sellPlan(LONG_PACK);
  ledger.sellPlan(PACK);
  ledger.scanPass();
  assert.deepEqual(listVisitsLeft(ledger), [1, 4]);
});

test('a refused check-in costs no visit', () => {
  const ledger = createTestLedger();
  ledger.sellPlan(PACK);
  ledger.scanPass();
  ledger.scanPass();
  assert.deepEqual(listVisitsLeft(ledger), [4]);
});

test('an undone check-in returns the visit and allows another at once', () => {
  const ledger = createTestLedger();
  ledger.sellPlan(LONG_PACK);
  ledger.scanPass();
  ledger.applyRule(undoCheckIn, { visitId: ledger.account.visits[0].id });
  assert.deepEqual(listVisitsLeft(ledger), [1]);
  assert.equal(ledger.scanPass().reason, null);
});
