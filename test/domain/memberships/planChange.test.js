import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  applyClosure,
  freezeMembership,
  giftDays,
} from '../../../functions/domain/memberships/adjustments.js';
import { changePlan } from '../../../functions/domain/memberships/planChange.js';
import { refundDeskPayment } from '../../../functions/domain/memberships/refunds.js';
import { voidSale } from '../../../functions/domain/memberships/voids.js';
import { ANNUAL, createTestLedger, DAY_PASS, MONTHLY, PACK } from './createTestLedger.js';

function createAprilLedger(plan = MONTHLY, sale = {}) {
  const ledger = createTestLedger().setDate('2027-04-01');
  const april = ledger.sellPlan(plan, sale);
  const changePlanOn = (date, newPlan = ANNUAL) =>
    ledger.setDate(date).applyRule(changePlan, { ...april, plan: newPlan, method: 'cash', qrToken: 'new' });
  return { ledger, april, changePlanOn };
}

test('the unused days of a paid term reduce the new total', () => {
  const { ledger, changePlanOn } = createAprilLedger();
  assert.equal(ledger.getTransaction(changePlanOn('2027-04-11')).amountMinor, 46000);
});

test('the old term ends yesterday and the new one starts today', () => {
  const { ledger, april, changePlanOn } = createAprilLedger();
  const annual = changePlanOn('2027-04-11');
  assert.deepEqual(ledger.getDates(april), ['2027-04-01', '2027-04-10']);
  assert.deepEqual(ledger.getDates(annual), ['2027-04-11', '2028-04-10']);
});

test('credit limits what can be refunded of the old payment', () => {
  const { ledger, april, changePlanOn } = createAprilLedger();
  changePlanOn('2027-04-11');
  assert.throws(() => ledger.applyRule(refundDeskPayment, { ...april, amountMinor: 2001 }), {
    reason: 'refund_exceeds_limit',
    details: { amountMinor: 2000, currency: 'USD' },
  });
});

test('an earlier refund limits the credit', () => {
  const { ledger, april, changePlanOn } = createAprilLedger();
  ledger.applyRule(refundDeskPayment, { ...april, amountMinor: 5000 });
  assert.equal(ledger.getMembership(changePlanOn('2027-04-11')).creditMinor, 1000);
});

test('credit first settles what is owed on the old term', () => {
  const { ledger, april, changePlanOn } = createAprilLedger(MONTHLY, { paidMinor: 0 });
  const annual = changePlanOn('2027-04-11');
  assert.equal(ledger.getMembership(april).owedMinor, 2000);
  assert.equal(ledger.getMembership(annual).totalMinor, 50000);
});

test('a term of which no day has passed is cancelled', () => {
  const { ledger, april, changePlanOn } = createAprilLedger();
  changePlanOn('2027-04-01');
  assert.equal(ledger.getMembership(april).status, 'cancelled');
});

test('frozen days count as unused', () => {
  const { ledger, april, changePlanOn } = createAprilLedger();
  ledger.applyRule(freezeMembership, { ...april, startDate: '2027-04-06', endDate: '2027-04-15' });
  assert.equal(ledger.getMembership(changePlanOn('2027-04-11')).creditMinor, 5000);
});

test('gifted days and the joining fee earn no credit', () => {
  const { ledger, april, changePlanOn } = createAprilLedger({ ...MONTHLY, joiningFeeMinor: 2500 });
  ledger.applyRule(giftDays, { ...april, dayCount: 10 });
  assert.equal(ledger.getMembership(changePlanOn('2027-04-11')).creditMinor, 4000);
});

test('a pack is prorated by visits', () => {
  const { ledger, changePlanOn } = createAprilLedger(PACK);
  ledger.scanPass();
  assert.equal(ledger.getMembership(changePlanOn('2027-04-29')).creditMinor, 4000);
});

test('a queued renewal moves to follow the new term', () => {
  const { ledger, changePlanOn } = createAprilLedger();
  const may = ledger.sellPlan(MONTHLY);
  changePlanOn('2027-04-11');
  assert.deepEqual(ledger.getDates(may), ['2028-04-11', '2028-05-11']);
});

test('credit above the new price is refused', () => {
  const { changePlanOn } = createAprilLedger();
  assert.throws(() => changePlanOn('2027-04-11', DAY_PASS), { reason: 'credit_exceeds_price' });
});

test('voiding the new sale restores the old term, its renewal and its refund limit', () => {
  const { ledger, april, changePlanOn } = createAprilLedger();
  const may = ledger.sellPlan(MONTHLY);
  ledger.applyRule(voidSale, changePlanOn('2027-04-11'));
  assert.deepEqual(ledger.getDates(april), ['2027-04-01', '2027-04-30']);
  assert.deepEqual(ledger.getDates(may), ['2027-05-01', '2027-05-31']);
  assert.equal(ledger.getTransaction(april).refundLimitMinor, 6000);
});

test('voiding the change of a queued renewal restores it behind the current term', () => {
  const { ledger, april } = createAprilLedger();
  const may = ledger.sellPlan(MONTHLY);
  const annual = ledger.applyRule(changePlan, { ...may, plan: ANNUAL, method: 'cash', qrToken: 'new' });
  ledger.applyRule(giftDays, { ...april, dayCount: 10 });
  ledger.applyRule(voidSale, annual);
  assert.deepEqual(ledger.getDates(may), ['2027-05-11', '2027-06-10']);
});

test('voiding the new sale gives the old term a closure that was applied in between', () => {
  const { ledger, april, changePlanOn } = createAprilLedger();
  const annual = changePlanOn('2027-04-11');
  ledger.applyRule(applyClosure, { startDate: '2027-04-20', endDate: '2027-04-22' });
  ledger.applyRule(voidSale, annual);
  assert.deepEqual(ledger.getDates(april), ['2027-04-01', '2027-05-03']);
});

test("voiding the new sale restores the old term's planned freeze", () => {
  const { ledger, april, changePlanOn } = createAprilLedger();
  ledger.applyRule(freezeMembership, { ...april, startDate: '2027-04-20', endDate: '2027-04-24' });
  ledger.applyRule(voidSale, changePlanOn('2027-04-11'));
  assert.deepEqual(ledger.getDates(april), ['2027-04-01', '2027-05-05']);
});
