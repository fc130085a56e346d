// Settling what a customer owes, by payment or by write-off.
import { assertReason } from '../ReasonError.js';
import { addEvent, getMembership, setTransaction, updateCustomer } from './account.js';
import { getOwedMinor, listDebts } from './balance.js';
import { writeOffMembership } from './cancellation.js';
import { assertAmountWithin } from './limits.js';
import { buildTransaction } from './records.js';

export function describePayment({ id, membershipId, planName, method }, amountMinor) {
  return { membershipId, transactionId: id, details: { planName, method, amountMinor } };
}

function payDebt(account, { membershipId, owedMinor }, { amountMinor, method }, ruleContext) {
  const membership = membershipId && getMembership(account, membershipId);
  const owedAfterMinor = owedMinor - amountMinor;
  const transaction = buildTransaction({ membership, amountMinor, method, owedAfterMinor }, ruleContext);
  const event = { type: 'payment_taken', ...describePayment(transaction, amountMinor) };
  return addEvent(setTransaction(account, transaction), event, ruleContext);
}

/** Pays the oldest debts first, with one transaction for each membership that it pays towards. */
export function takePayment(account, { amountMinor, method }, ruleContext) {
  const owedMinor = getOwedMinor(account);
  assertReason(owedMinor > 0, 'nothing_owed');
  assertAmountWithin(amountMinor, owedMinor, 'payment_exceeds_owed', ruleContext);
  let result = account;
  let remainingMinor = amountMinor;
  for (const debt of listDebts(account)) {
    if (remainingMinor === 0) break;
    const shareMinor = Math.min(remainingMinor, debt.owedMinor);
    result = payDebt(result, debt, { amountMinor: shareMinor, method }, ruleContext);
    remainingMinor -= shareMinor;
  }
  return result;
}

function writeOffDebt(account, { membershipId, owedMinor }) {
  if (membershipId) return writeOffMembership(account, membershipId);
  const openingWrittenOffMinor = account.customer.openingWrittenOffMinor + owedMinor;
  return updateCustomer(account, { openingWrittenOffMinor });
}

export function writeOffBalance(account, { note }, ruleContext) {
  const amountMinor = getOwedMinor(account);
  assertReason(amountMinor > 0, 'nothing_owed');
  const settled = listDebts(account).reduce(writeOffDebt, account);
  return addEvent(settled, { type: 'written_off', note, details: { amountMinor } }, ruleContext);
}
