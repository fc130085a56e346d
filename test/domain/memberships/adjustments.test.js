import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  applyClosure,
  correctDates,
  freezeMembership,
  giftDays,
  resumeMembership,
} from '../../../functions/domain/memberships/adjustments.js';
import { cancelMembership, reinstateMembership } from '../../../functions/domain/memberships/cancellation.js';
import { createImportedAccount } from '../../../functions/domain/memberships/importedAccount.js';
import { findOpenFreeze } from '../../../functions/domain/memberships/membershipState.js';
import { createMarchLedger, createTestLedger, MONTHLY, PACK } from './createTestLedger.js';

const FREEZE = { startDate: '2027-03-10', endDate: '2027-03-19' };
const CLOSURE = { startDate: '2027-03-20', endDate: '2027-03-22' };

test('a freeze moves the end and a queued renewal by its length', () => {
  const { ledger, march } = createMarchLedger();
  const april = ledger.sellPlan(MONTHLY);
  ledger.applyRule(freezeMembership, { ...march, ...FREEZE });
  assert.deepEqual(ledger.getDates(march), ['2027-03-01', '2027-04-10']);
  assert.deepEqual(ledger.getDates(april), ['2027-04-11', '2027-05-10']);
});

test('a frozen membership keeps the status active', () => {
  const { ledger, march } = createMarchLedger();
  ledger.applyRule(freezeMembership, { ...march, ...FREEZE });
  ledger.setDate('2027-03-19');
  assert.equal(ledger.getMembership(march).status, 'active');
  assert.equal(ledger.getCustomer().standing, 'frozen');
});

test('resuming early admits that day and keeps only the elapsed frozen days', () => {
  const { ledger, march } = createMarchLedger();
  const april = ledger.sellPlan(MONTHLY);
  ledger.applyRule(freezeMembership, { ...march, ...FREEZE });
  ledger.setDate('2027-03-15').applyRule(resumeMembership, march);
  assert.equal(ledger.scanPass().reason, null);
  assert.equal(ledger.getMembership(march).endDate, '2027-04-05');
  assert.equal(ledger.getMembership(april).startDate, '2027-04-06');
});

test('resuming also ends a freeze that was lengthened', () => {
  const { ledger, march } = createMarchLedger();
  ledger.applyRule(freezeMembership, { ...march, ...FREEZE });
  ledger.applyRule(freezeMembership, { ...march, startDate: '2027-03-20', endDate: '2027-03-26' });
  ledger.setDate('2027-03-15').applyRule(resumeMembership, march);
  assert.deepEqual(ledger.getMembership(march).freezes, [{ ...FREEZE, endDate: '2027-03-14' }]);
});

test('a freeze may run past the end of the term', () => {
  const { ledger, march } = createMarchLedger();
  ledger.applyRule(freezeMembership, { ...march, startDate: '2027-03-25', endDate: '2027-04-13' });
  assert.equal(ledger.getMembership(march).endDate, '2027-04-20');
});

const REFUSED_FREEZES = [
  ['freeze_overlaps', '2027-03-19', '2027-03-25'],
  ['freeze_outside_term', '2027-04-11', '2027-04-12'],
  ['end_before_start', '2027-03-25', '2027-03-24'],
  ['period_too_long', '2027-03-25', '2028-03-25'],
];

for (const [reason, startDate, endDate] of REFUSED_FREEZES) {
  test(`a second freeze from ${startDate} to ${endDate} is refused with ${reason}`, () => {
    const { ledger, march } = createMarchLedger();
    ledger.applyRule(freezeMembership, { ...march, ...FREEZE });
    assert.throws(() => ledger.applyRule(freezeMembership, { ...march, startDate, endDate }), { reason });
  });
}

test('gifted days move the end and every queued renewal', () => {
  const { ledger, march } = createMarchLedger();
  ledger.sellPlan(MONTHLY);
  const may = ledger.sellPlan(MONTHLY);
  ledger.applyRule(giftDays, { ...march, dayCount: 45 });
  assert.equal(ledger.getMembership(march).endDate, '2027-05-15');
  assert.deepEqual(ledger.getDates(may), ['2027-06-15', '2027-07-15']);
});

test('a closure adds its days to a running term', () => {
  const { ledger, march } = createMarchLedger();
  ledger.applyRule(applyClosure, CLOSURE);
  assert.equal(ledger.getMembership(march).endDate, '2027-04-03');
});

test('a term that ends on the first closed day gets that day on reopening', () => {
  const ledger = createTestLedger();
  const sale = ledger.sellPlan(MONTHLY, { startDate: '2027-02-21' });
  ledger.setDate('2027-03-23').applyRule(applyClosure, CLOSURE);
  assert.equal(ledger.getMembership(sale).endDate, '2027-03-23');
  assert.equal(ledger.scanPass().reason, null);
});

test('a closure across a renewal adds its days once', () => {
  const ledger = createTestLedger();
  ledger.sellPlan(MONTHLY, { startDate: '2027-02-21' });
  const renewal = ledger.sellPlan(MONTHLY);
  ledger.setDate('2027-03-25').applyRule(applyClosure, CLOSURE);
  assert.deepEqual(ledger.getDates(renewal), ['2027-03-24', '2027-04-23']);
});

test('a closure adds nothing for someone frozen throughout', () => {
  const { ledger, march } = createMarchLedger();
  ledger.applyRule(freezeMembership, { ...march, startDate: '2027-03-15', endDate: '2027-03-24' });
  ledger.applyRule(applyClosure, CLOSURE);
  assert.equal(ledger.getMembership(march).endDate, '2027-04-10');
});

test('applying a closure twice adds nothing', () => {
  const { ledger } = createMarchLedger();
  ledger.applyRule(applyClosure, CLOSURE);
  assert.equal(applyClosure(ledger.account, CLOSURE, ledger.ruleContext), ledger.account);
});

test('corrected dates are stored as entered, also around a freeze', () => {
  const { ledger, march } = createMarchLedger();
  ledger.applyRule(freezeMembership, { ...march, ...FREEZE });
  ledger.applyRule(correctDates, { ...march, startDate: '2027-03-03', endDate: '2027-04-15' });
  assert.deepEqual(ledger.getDates(march), ['2027-03-03', '2027-04-15']);
  assert.deepEqual(ledger.getMembership(march).freezes, [FREEZE]);
});

test('cancelling now refuses admission from today', () => {
  const { ledger, march } = createMarchLedger();
  ledger.setDate('2027-03-10').applyRule(cancelMembership, march);
  assert.equal(ledger.getMembership(march).status, 'cancelled');
  assert.equal(ledger.scanPass().cause, 'cancelled');
});

test('cancelling at a date keeps the membership active through that date', () => {
  const { ledger, march } = createMarchLedger();
  ledger.applyRule(cancelMembership, { ...march, lastDate: '2027-03-15' });
  assert.equal(ledger.setDate('2027-03-15').getMembership(march).status, 'active');
  assert.equal(ledger.setDate('2027-03-16').getMembership(march).status, 'cancelled');
});

test('withdrawing a planned cancellation restores the end date', () => {
  const { ledger, march } = createMarchLedger();
  ledger.applyRule(cancelMembership, { ...march, lastDate: '2027-03-15' });
  ledger.applyRule(reinstateMembership, march);
  assert.equal(ledger.getMembership(march).endDate, '2027-03-31');
});

test("the owner's note is stored only in the history", () => {
  const { ledger, march } = createMarchLedger();
  ledger.applyRule(freezeMembership, { ...march, ...FREEZE, note: 'Knee surgery' });
  const { events, ...otherDocuments } = ledger.account;
  assert.equal(events.at(-1).note, 'Knee surgery');
  assert.doesNotMatch(JSON.stringify(otherDocuments), /Knee/);
});

test('resuming early leaves no gap before an imported renewal', () => {
  const [march, april] = [
    { membershipId: 'march', plan: MONTHLY, startDate: '2027-03-01', endDate: '2027-03-31' },
    { membershipId: 'april', plan: MONTHLY, startDate: '2027-04-01', endDate: '2027-04-30' },
  ];
  const ledger = createTestLedger({
    createFirstState: (input, ruleContext) =>
      createImportedAccount({ ...input, memberships: [march, april] }, ruleContext),
  });
  ledger.applyRule(freezeMembership, { ...march, ...FREEZE });
  ledger.setDate('2027-03-15').applyRule(resumeMembership, march);
  assert.deepEqual(ledger.getDates(april), ['2027-04-06', '2027-05-05']);
});

test('freezing a pack does not move the renewal of a term that ends on the same day', () => {
  const { ledger } = createMarchLedger();
  const pack = ledger.sellPlan(PACK, { startDate: '2027-03-01' });
  const april = ledger.sellPlan(MONTHLY);
  ledger.applyRule(freezeMembership, { ...pack, ...FREEZE });
  assert.deepEqual(ledger.getDates(april), ['2027-04-01', '2027-04-30']);
});

function createLedgerCancelledBeforeFreeze() {
  const { ledger, march } = createMarchLedger();
  ledger.applyRule(freezeMembership, { ...march, ...FREEZE });
  ledger.applyRule(cancelMembership, { ...march, lastDate: '2027-03-05' });
  return { ledger, march };
}

test('a freeze that starts after a planned cancellation is not open', () => {
  const { ledger, march } = createLedgerCancelledBeforeFreeze();
  assert.equal(findOpenFreeze(ledger.getMembership(march), '2027-03-01'), null);
});

test('withdrawing a planned cancellation restores a freeze that starts after it', () => {
  const { ledger, march } = createLedgerCancelledBeforeFreeze();
  ledger.applyRule(reinstateMembership, march);
  assert.deepEqual(ledger.getDates(march), ['2027-03-01', '2027-04-10']);
});
