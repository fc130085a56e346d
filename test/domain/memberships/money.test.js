import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '../../../functions/domain/calendar.js';
import { updateCustomer } from '../../../functions/domain/memberships/account.js';
import { cancelMembership } from '../../../functions/domain/memberships/cancellation.js';
import { createImportedAccount } from '../../../functions/domain/memberships/importedAccount.js';
import { takePayment, writeOffBalance } from '../../../functions/domain/memberships/payments.js';
import { refundDeskPayment } from '../../../functions/domain/memberships/refunds.js';
import { voidPayment, voidSale } from '../../../functions/domain/memberships/voids.js';
import { createMarchLedger, createTestLedger, MONTHLY } from './createTestLedger.js';

function createPartlyPaidLedger() {
  const ledger = createTestLedger();
  return { ledger, sale: ledger.sellPlan({ ...MONTHLY, priceMinor: 10000 }, { paidMinor: 4000 }) };
}

function createImportedLedger() {
  const fields = { importId: 'import', balanceMinor: 1500 };
  return createTestLedger({
    createFirstState: (input, ruleContext) => createImportedAccount({ ...input, ...fields }, ruleContext),
  });
}

test('a partly paid membership admits its holder, who owes the rest', () => {
  const { ledger } = createPartlyPaidLedger();
  assert.equal(ledger.scanPass().reason, null);
  assert.equal(ledger.getCustomer().owedMinor, 6000);
});

test('paying the rest clears the debt and leaves the dates', () => {
  const { ledger, sale } = createPartlyPaidLedger();
  ledger.setDate('2027-03-09').applyRule(takePayment, { amountMinor: 6000, method: 'other' });
  assert.equal(ledger.getCustomer().owedMinor, 0);
  assert.deepEqual(ledger.getDates(sale), ['2027-03-01', '2027-03-31']);
});

test('a payment above the debt is refused with the amount owed', () => {
  const { ledger } = createPartlyPaidLedger();
  assert.throws(() => ledger.applyRule(takePayment, { amountMinor: 7000, method: 'cash' }), {
    reason: 'payment_exceeds_owed',
    details: { amountMinor: 6000, currency: 'USD' },
  });
});

test('an imported balance is owed and creates no revenue', () => {
  const ledger = createImportedLedger();
  assert.equal(ledger.getCustomer().owedMinor, 1500);
  assert.deepEqual(ledger.getTotals(), {});
});

test('a payment settles the oldest debt first', () => {
  const ledger = createImportedLedger();
  const sale = ledger.sellPlan(MONTHLY, { paidMinor: 0 });
  ledger.applyRule(takePayment, { amountMinor: 2000, method: 'cash' });
  const payments = ledger.account.transactions.map(({ membershipId, amountMinor }) => [
    membershipId,
    amountMinor,
  ]);
  assert.deepEqual(payments, [
    [null, 1500],
    [sale.membershipId, 500],
  ]);
});

test('a write-off clears every debt', () => {
  const ledger = createImportedLedger();
  ledger.sellPlan(MONTHLY, { paidMinor: 0 });
  ledger.applyRule(writeOffBalance);
  assert.equal(ledger.getCustomer().owedMinor, 0);
});

for (const [writeOff, expected] of [
  [true, 0],
  [false, 6000],
]) {
  test(`cancelling with writeOff=${writeOff} leaves ${expected} owed`, () => {
    const { ledger, sale } = createPartlyPaidLedger();
    ledger.applyRule(cancelMembership, { ...sale, writeOff });
    assert.equal(ledger.getCustomer().owedMinor, expected);
  });
}

test('a refund creates no debt and counts on the day it is paid out', () => {
  const { ledger, march } = createMarchLedger();
  ledger.setDate('2027-04-02').applyRule(refundDeskPayment, { ...march, amountMinor: 2000 });
  assert.equal(ledger.getCustomer().owedMinor, 0);
  assert.deepEqual(ledger.getTotals().all.byMonth, { '2027-03': 6000, '2027-04': -2000 });
});

test('refunding every payment refunds the membership and writes off the rest', () => {
  const { ledger, sale } = createPartlyPaidLedger();
  ledger.applyRule(refundDeskPayment, { ...sale, amountMinor: 4000 });
  assert.equal(ledger.getMembership(sale).status, 'refunded');
  assert.equal(ledger.getMembership(sale).writtenOffMinor, 6000);
});

test('a refund is allowed on day 180', () => {
  const { ledger, march } = createMarchLedger();
  ledger
    .setDate(addDays('2027-03-01', 180), '23:59')
    .applyRule(refundDeskPayment, { ...march, amountMinor: 1 });
  assert.equal(ledger.getTransaction(march).refundedMinor, 1);
});

test('a refund is refused on day 181', () => {
  const { ledger, march } = createMarchLedger();
  ledger.setDate(addDays('2027-03-01', 181), '00:00');
  assert.throws(() => ledger.applyRule(refundDeskPayment, { ...march, amountMinor: 1 }), {
    reason: 'refund_window_passed',
  });
});

test('voiding a payment restores the debt and leaves the totals', () => {
  const { ledger, march } = createMarchLedger();
  ledger.setDate('2027-03-05').applyRule(voidPayment, march);
  assert.equal(ledger.getCustomer().owedMinor, 6000);
  assert.deepEqual(ledger.getTotals(), {});
});

test('voiding a sale removes its cover, charge and payments but keeps the history', () => {
  const { ledger, sale } = createPartlyPaidLedger();
  ledger.applyRule(voidSale, sale);
  const { standing, owedMinor, paidMinor } = ledger.getCustomer();
  assert.deepEqual({ standing, owedMinor, paidMinor }, { standing: 'no_plan', owedMinor: 0, paidMinor: 0 });
  assert.deepEqual(
    ledger.account.events.map(({ type }) => type),
    ['created', 'sold', 'sale_voided'],
  );
});

test('a payment with a refund cannot be voided', () => {
  const { ledger, march } = createMarchLedger();
  ledger.applyRule(refundDeskPayment, { ...march, amountMinor: 100 });
  assert.throws(() => ledger.applyRule(voidPayment, march), { reason: 'void_after_refund' });
});

test("an erased customer's history stores no new note", () => {
  const { ledger, march } = createMarchLedger();
  ledger.applyRule(updateCustomer, { erasedAt: ledger.ruleContext.now });
  ledger.applyRule(refundDeskPayment, { ...march, amountMinor: 100, note: 'Amara moved away' });
  assert.equal(ledger.account.events.at(-1).note, null);
});
