import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createImportedAccount } from '../../../functions/domain/memberships/importedAccount.js';
import { voidSale } from '../../../functions/domain/memberships/voids.js';
import { createMarchLedger, createTestLedger, DAY_PASS, MONTHLY, PACK, TRIAL } from './createTestLedger.js';

const PLAN_WITH_FEE = { ...MONTHLY, joiningFeeMinor: 2500 };

for (const time of ['08:00', '23:30']) {
  test(`a renewal at ${time} before the end starts the day after it`, () => {
    const { ledger, march } = createMarchLedger();
    const april = ledger.setDate('2027-03-26', time).sellPlan(MONTHLY);
    assert.deepEqual(ledger.getDates(april), ['2027-04-01', '2027-04-30']);
    assert.equal(ledger.getMembership(april).status, 'upcoming');
    assert.equal(ledger.getMembership(april).previousMembershipId, march.membershipId);
  });
}

test('a renewal after the end starts today and keeps the old record', () => {
  const { ledger, march } = createMarchLedger();
  const may = ledger.setDate('2027-05-10').sellPlan(MONTHLY);
  assert.deepEqual(ledger.getDates(may), ['2027-05-10', '2027-06-09']);
  assert.deepEqual(ledger.getDates(march), ['2027-03-01', '2027-03-31']);
});

test('three one-month sales on one day cover three months and count three times in every total', () => {
  const ledger = createTestLedger();
  for (let count = 0; count < 3; count += 1) ledger.sellPlan({ ...MONTHLY, priceMinor: 3000 });
  assert.equal(ledger.getCustomer().lastCoveredDate, '2027-05-31');
  assert.equal(ledger.account.transactions.length, 3);
  assert.deepEqual(
    Object.values(ledger.getTotals()).map(({ netMinor }) => netMinor),
    [9000, 9000, 9000],
  );
});

test('a pack with visits left does not delay the next sale', () => {
  const ledger = createTestLedger();
  ledger.sellPlan(PACK);
  assert.equal(ledger.getDates(ledger.sellPlan(PACK))[0], '2027-03-01');
});

test('a sale may start in the past', () => {
  const ledger = createTestLedger();
  const sale = ledger.sellPlan(MONTHLY, { startDate: '2027-01-15' });
  assert.equal(ledger.getMembership(sale).status, 'expired');
});

test('the total is price − discount + joining fee', () => {
  const ledger = createTestLedger();
  const sale = ledger.sellPlan(PLAN_WITH_FEE, { discount: { type: 'percent', value: 12.5 } });
  assert.equal(ledger.getTransaction(sale).amountMinor, 6000 - 750 + 2500);
});

test('a discount above the price is refused', () => {
  const discount = { type: 'amount', value: 6001 };
  assert.throws(() => createTestLedger().sellPlan(PLAN_WITH_FEE, { discount }), {
    reason: 'discount_exceeds_price',
  });
});

test('a sale is refused when its total differs from the one shown', () => {
  assert.throws(() => createTestLedger().sellPlan(MONTHLY, { expectedTotalMinor: 4900 }), {
    reason: 'total_changed',
  });
});

test('a sale paid later writes no transaction', () => {
  const ledger = createTestLedger();
  ledger.sellPlan(MONTHLY, { paidMinor: 0 });
  assert.deepEqual(ledger.account.transactions, []);
  assert.equal(ledger.getCustomer().owedMinor, 6000);
});

const JOINING_FEE_CASES = [
  ['it was paid', 0, (ledger) => ledger.sellPlan(PLAN_WITH_FEE)],
  ['it was waived', 0, (ledger) => ledger.sellPlan(PLAN_WITH_FEE, { waiveJoiningFee: true })],
  ['a day pass', 2500, (ledger) => ledger.sellPlan(DAY_PASS)],
  ['a trial', 2500, (ledger) => ledger.sellPlan(TRIAL)],
  ['a voided sale', 2500, (ledger) => ledger.applyRule(voidSale, ledger.sellPlan(PLAN_WITH_FEE))],
];

for (const [history, expected, arrangeHistory] of JOINING_FEE_CASES) {
  test(`the joining fee is ${expected} after ${history}`, () => {
    const ledger = createTestLedger();
    arrangeHistory(ledger);
    assert.equal(ledger.getMembership(ledger.sellPlan(PLAN_WITH_FEE)).joiningFeeMinor, expected);
  });
}

test('an imported customer pays no joining fee', () => {
  const createFirstState = (input, context) =>
    createImportedAccount({ ...input, importId: 'import' }, context);
  const ledger = createTestLedger({ createFirstState });
  assert.equal(ledger.getMembership(ledger.sellPlan(PLAN_WITH_FEE)).joiningFeeMinor, 0);
});

test('a trial is sold once per customer', () => {
  const ledger = createTestLedger();
  ledger.sellPlan(TRIAL);
  assert.throws(() => ledger.setDate('2028-01-01').sellPlan(TRIAL), { reason: 'trial_already_used' });
});

test('an archived plan is not sold', () => {
  assert.throws(() => createTestLedger().sellPlan({ ...MONTHLY, status: 'archived' }), {
    reason: 'plan_archived',
  });
});
