import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildCustomerRows } from '../../../functions/domain/books/exports.js';
import { createMarchLedger, createTestLedger, MONTHLY, PACK } from '../memberships/createTestLedger.js';

function exportColumn(ledger, column) {
  const { gym, today } = ledger.ruleContext;
  return buildCustomerRows(ledger.getCustomer(), { timeZone: gym.timeZone, today }).map((row) => row[column]);
}

function createRenewedLedger() {
  const { ledger } = createMarchLedger();
  ledger.sellPlan(MONTHLY, { paidMinor: 1000 });
  return ledger;
}

test('a customer without a membership has one row', () => {
  assert.deepEqual(exportColumn(createTestLedger(), 'plan'), [null]);
});

for (const [today, expected] of [
  ['2027-03-31', ['2027-03-31', '2027-04-30']],
  ['2027-04-01', ['2027-04-30']],
  ['2027-09-01', ['2027-04-30']],
]) {
  test(`on ${today}, the rows for March and April end on ${expected}`, () => {
    assert.deepEqual(exportColumn(createRenewedLedger().setDate(today), 'endDate'), expected);
  });
}

test("a customer's amounts are only on their first row", () => {
  const ledger = createRenewedLedger();
  assert.deepEqual(exportColumn(ledger, 'balance'), [5000, null]);
  assert.deepEqual(exportColumn(ledger, 'totalPaid'), [7000, null]);
});

test('packs with the same plan and dates share a row with all their visits', () => {
  const ledger = createTestLedger();
  ledger.sellPlan(PACK);
  ledger.sellPlan(PACK);
  assert.deepEqual(exportColumn(ledger, 'visitsLeft'), [10]);
});
