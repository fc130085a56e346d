import assert from 'node:assert/strict';
import { test } from 'node:test';
import { giftDays } from '../../../functions/domain/memberships/adjustments.js';
import { cancelMembership } from '../../../functions/domain/memberships/cancellation.js';
import {
  failCheckout,
  findLateSuccessRefusal,
  rejectPayment,
  settleCheckout,
  startCheckout,
} from '../../../functions/domain/memberships/checkout.js';
import { mergeAccounts } from '../../../functions/domain/memberships/merge.js';
import { failRefund, reserveRefund, settleRefund } from '../../../functions/domain/memberships/refunds.js';
import { voidPayment } from '../../../functions/domain/memberships/voids.js';
import { createMarchLedger, createTestLedger, MONTHLY } from './createTestLedger.js';

const ONLINE = { membershipId: 'onlineMembership', transactionId: 'onlinePayment' };
const CHECKOUT = { ...ONLINE, plan: { ...MONTHLY, priceMinor: 5000 }, qrToken: 'token' };
const FAILURE = { ...ONLINE, reason: 'declined' };

function createCheckoutLedger(...laterRules) {
  const ledger = createTestLedger();
  ledger.applyRule(startCheckout, CHECKOUT);
  for (const rule of laterRules) ledger.applyRule(rule, FAILURE);
  return ledger;
}

function refundOnline(ledger, refundId, amountMinor) {
  ledger.applyRule(reserveRefund, { ...ONLINE, refundId, amountMinor });
  ledger.applyRule(settleRefund, { ...ONLINE, refundId });
}

test('a pending checkout charges nothing and admits nobody', () => {
  const ledger = createCheckoutLedger();
  assert.equal(ledger.getMembership(ONLINE).status, 'pending_payment');
  assert.equal(ledger.getCustomer().owedMinor, 0);
  assert.equal(ledger.scanPass().cause, 'no_plan');
});

test('a declined renewal cancels only the new record', () => {
  const { ledger } = createMarchLedger();
  ledger.setDate('2027-03-20').applyRule(startCheckout, CHECKOUT);
  ledger.applyRule(failCheckout, FAILURE);
  assert.deepEqual(
    ledger.account.memberships.map(({ status }) => status),
    ['active', 'cancelled'],
  );
  assert.equal(ledger.scanPass().reason, null);
});

test('success, a stale failure and success again count once', () => {
  const ledger = createCheckoutLedger(settleCheckout, failCheckout, settleCheckout);
  assert.equal(ledger.getMembership(ONLINE).status, 'active');
  assert.equal(ledger.getTotals().all.netMinor, 5000);
});

test('a success after a failure is honoured', () => {
  const ledger = createCheckoutLedger(failCheckout);
  assert.equal(findLateSuccessRefusal(ledger.account, ONLINE, ledger.ruleContext), null);
  ledger.applyRule(settleCheckout, ONLINE);
  assert.equal(ledger.getMembership(ONLINE).status, 'active');
});

test('a late success is refused once the member has bought again', () => {
  const ledger = createCheckoutLedger(failCheckout);
  ledger.sellPlan(MONTHLY);
  assert.equal(findLateSuccessRefusal(ledger.account, ONLINE, ledger.ruleContext), 'bought_again');
});

test('a late success is refused once its term has passed', () => {
  const ledger = createCheckoutLedger(failCheckout).setDate('2027-04-01');
  assert.equal(findLateSuccessRefusal(ledger.account, ONLINE, ledger.ruleContext), 'term_passed');
});

test('a checkout queues behind a desk sale made while it was pending', () => {
  const ledger = createCheckoutLedger();
  ledger.sellPlan(MONTHLY);
  ledger.applyRule(settleCheckout, ONLINE);
  assert.deepEqual(ledger.getDates(ONLINE), ['2027-04-01', '2027-04-30']);
});

test('a late success queues behind a term that was extended after the checkout failed', () => {
  const { ledger, march } = createMarchLedger();
  ledger.setDate('2027-03-20').applyRule(startCheckout, CHECKOUT);
  ledger.applyRule(failCheckout, FAILURE);
  ledger.applyRule(giftDays, { ...march, dayCount: 10 });
  ledger.applyRule(settleCheckout, ONLINE);
  assert.deepEqual(ledger.getDates(ONLINE), ['2027-04-11', '2027-05-10']);
});

test('a checkout queues behind the term of a record that was merged while it was pending', () => {
  const ledger = createTestLedger().setDate('2027-03-20');
  ledger.applyRule(startCheckout, CHECKOUT);
  ledger.applyRule(mergeAccounts, { removed: createMarchLedger().ledger.account });
  ledger.applyRule(settleCheckout, ONLINE);
  assert.deepEqual(ledger.getDates(ONLINE), ['2027-04-01', '2027-04-30']);
});

test('a rejected payment grants nothing and is refunded outside the totals', () => {
  const ledger = createCheckoutLedger();
  const payment = { ...FAILURE, providerPaymentId: 'p1', refundId: 'r1', amountMinor: 1, currency: 'EUR' };
  for (const rule of [rejectPayment, settleRefund, settleCheckout]) ledger.applyRule(rule, payment);
  assert.equal(ledger.getMembership(ONLINE).status, 'cancelled');
  assert.equal(ledger.getTransaction(ONLINE).refunds[0].status, 'succeeded');
  assert.deepEqual(ledger.getTotals(), {});
});

test('a partial refund leaves the membership active', () => {
  const ledger = createCheckoutLedger(settleCheckout);
  refundOnline(ledger, 'r1', 2000);
  assert.equal(ledger.getTransaction(ONLINE).refundedMinor, 2000);
  assert.equal(ledger.getMembership(ONLINE).status, 'active');
});

test('refunds that reach the amount paid mark both records refunded', () => {
  const ledger = createCheckoutLedger(settleCheckout);
  refundOnline(ledger, 'r1', 2000);
  refundOnline(ledger, 'r2', 3000);
  assert.equal(ledger.getTransaction(ONLINE).status, 'refunded');
  assert.equal(ledger.getMembership(ONLINE).status, 'refunded');
});

test('a reserved refund counts against the limit until it fails', () => {
  const ledger = createCheckoutLedger(settleCheckout);
  ledger.applyRule(reserveRefund, { ...ONLINE, refundId: 'r1', amountMinor: 3000 });
  assert.equal(ledger.getTransaction(ONLINE).refundLimitMinor, 2000);
  ledger.applyRule(failRefund, { ...ONLINE, refundId: 'r1' });
  assert.equal(ledger.getTransaction(ONLINE).refundLimitMinor, 5000);
});

test('a settled refund that fails restores the membership and the totals', () => {
  const ledger = createCheckoutLedger(settleCheckout);
  const expected = [ledger.getMembership(ONLINE), ledger.getTotals()];
  refundOnline(ledger.setDate('2027-03-10'), 'r1', 5000);
  ledger.setDate('2027-03-15').applyRule(failRefund, { ...ONLINE, refundId: 'r1' });
  assert.deepEqual([ledger.getMembership(ONLINE), ledger.getTotals()], expected);
});

test('of two settled refunds, only the failed one is reversed', () => {
  const ledger = createCheckoutLedger(settleCheckout);
  refundOnline(ledger, 'r1', 2000);
  refundOnline(ledger, 'r2', 3000);
  ledger.applyRule(failRefund, { ...ONLINE, refundId: 'r1' });
  const { state, refundedMinor, refundLimitMinor } = ledger.getTransaction(ONLINE);
  assert.deepEqual([state, refundedMinor, refundLimitMinor], ['partly_refunded', 3000, 2000]);
});

test('a cancelled membership stays cancelled when its refund fails', () => {
  const ledger = createCheckoutLedger(settleCheckout);
  ledger.setDate('2027-03-10').applyRule(cancelMembership, ONLINE);
  refundOnline(ledger, 'r1', 5000);
  ledger.applyRule(failRefund, { ...ONLINE, refundId: 'r1' });
  assert.equal(ledger.getMembership(ONLINE).status, 'cancelled');
});

test('a repeated refund failure adds one history entry', () => {
  const ledger = createCheckoutLedger(settleCheckout);
  refundOnline(ledger, 'r1', 2000);
  ledger.applyRule(failRefund, { ...ONLINE, refundId: 'r1' });
  ledger.applyRule(failRefund, { ...ONLINE, refundId: 'r1' });
  assert.deepEqual(
    ledger.account.events.map(({ type }) => type),
    ['created', 'sold', 'refunded', 'refund_failed'],
  );
});

test('an online payment cannot be voided', () => {
  const ledger = createCheckoutLedger(settleCheckout);
  assert.throws(() => ledger.applyRule(voidPayment, ONLINE), { reason: 'not_desk_payment' });
});
