import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getInstant } from '../../../functions/domain/calendar.js';
import { freezeMembership } from '../../../functions/domain/memberships/adjustments.js';
import { createImportedAccount } from '../../../functions/domain/memberships/importedAccount.js';
import { mergeAccounts } from '../../../functions/domain/memberships/merge.js';
import { ANNUAL, createMarchLedger, createTestLedger, DAY_PASS, MONTHLY } from './createTestLedger.js';

function listStandings(ledger, dates) {
  return dates.map((date) => ledger.setDate(date).getCustomer().standing);
}

function recordVisits(ledger, dates) {
  for (const date of dates) ledger.setDate(date).scanPass();
}

test('a customer is expiring from seven days before the last covered day', () => {
  const { ledger } = createMarchLedger();
  recordVisits(ledger, ['2027-03-20']);
  const standings = listStandings(ledger, ['2027-03-23', '2027-03-24', '2027-03-31', '2027-04-01']);
  assert.deepEqual(standings, ['active', 'expiring', 'expiring', 'expired']);
});

test('a customer who has renewed is not expiring', () => {
  const { ledger } = createMarchLedger();
  ledger.sellPlan(MONTHLY);
  assert.ok(!ledger.setDate('2027-03-26').getCustomer().filters.includes('expiring'));
});

test('a day pass is not expiring', () => {
  const ledger = createTestLedger();
  ledger.sellPlan(DAY_PASS);
  assert.deepEqual(ledger.getCustomer().filters, ['all', 'active']);
});

test('a customer is absent 14 days after the last visit, also across a renewal', () => {
  const { ledger } = createMarchLedger();
  ledger.sellPlan(MONTHLY);
  recordVisits(ledger, ['2027-03-25']);
  assert.deepEqual(listStandings(ledger, ['2027-04-07', '2027-04-08']), ['active', 'absent']);
});

test('absence counts from no earlier than the start of cover', () => {
  const { ledger } = createMarchLedger();
  ledger.scanPass();
  ledger.setDate('2027-05-10').sellPlan(MONTHLY);
  assert.deepEqual(listStandings(ledger, ['2027-05-23', '2027-05-24']), ['active', 'absent']);
});

test('absence counts from no earlier than the end of a freeze', () => {
  const { ledger, march } = createMarchLedger();
  ledger.applyRule(freezeMembership, { ...march, startDate: '2027-03-02', endDate: '2027-03-20' });
  const standings = listStandings(ledger, ['2027-03-20', '2027-04-02', '2027-04-03']);
  assert.deepEqual(standings, ['frozen', 'active', 'absent']);
});

test('absence counts from no earlier than the import', () => {
  const memberships = [{ plan: ANNUAL, startDate: '2026-09-01', endDate: '2027-08-31', qrToken: 'token' }];
  const ledger = createTestLedger({
    createFirstState: (input, context) =>
      createImportedAccount({ ...input, importId: 'i', memberships }, context),
  });
  assert.deepEqual(listStandings(ledger, ['2027-03-14', '2027-03-15']), ['active', 'absent']);
});

test("the next change is at midnight in the gym's zone", () => {
  const ledger = createTestLedger({ timeZone: 'Australia/Sydney' });
  ledger.sellPlan(DAY_PASS);
  assert.equal(ledger.getCustomer().nextChangeAt, getInstant('2027-03-02', '00:00', 'Australia/Sydney'));
});

test('a sale restores an archived customer', () => {
  const ledger = createTestLedger({ details: { archivedAt: 1 } });
  assert.deepEqual(ledger.getCustomer().filters, ['archived']);
  ledger.sellPlan(MONTHLY, { paidMinor: 0 });
  assert.deepEqual(ledger.getCustomer().filters, ['all', 'active', 'owing']);
});

test('a merge adds up terms, payments, debts and visits', () => {
  const [kept, removed] = [createTestLedger(), createTestLedger()];
  kept.sellPlan({ ...MONTHLY, priceMinor: 5000 });
  recordVisits(kept, ['2027-03-02', '2027-03-03', '2027-03-06']);
  removed.sellPlan({ ...MONTHLY, priceMinor: 3000 }, { paidMinor: 2000 });
  recordVisits(removed, ['2027-03-04', '2027-03-05']);
  kept.applyRule(mergeAccounts, { removed: removed.account });
  const { membershipCount, paidMinor, owedMinor, visitCount } = kept.getCustomer();
  assert.deepEqual([membershipCount, paidMinor, owedMinor, visitCount], [2, 7000, 1000, 5]);
});

test('records linked to different accounts are not merged', () => {
  const [kept, removed] = ['first', 'second'].map((userId) => createTestLedger({ details: { userId } }));
  assert.throws(() => kept.applyRule(mergeAccounts, { removed: removed.account }), {
    reason: 'merge_different_accounts',
  });
});
