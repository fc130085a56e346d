// For every customer: charges − credits − write-offs = succeeded, unvoided payments + owed.
import { isCharged } from './membershipState.js';
import { sortByField } from './schedule.js';

export function sumField(items, field) {
  return items.reduce((sum, item) => sum + item[field], 0);
}

/** True for money that arrived and was not voided. A refund does not change this. */
export function isPaid({ paidAt, voidedAt }) {
  return paidAt !== null && voidedAt === null;
}

/** A null `membershipId` selects the payments against the imported opening balance. */
export function listPayments({ transactions }, membershipId) {
  return transactions.filter((payment) => payment.membershipId === membershipId && isPaid(payment));
}

/** Sums the refunds of `payments` that are paid out or reserved. */
export function sumCommittedRefunds(payments) {
  const refunds = payments.flatMap((payment) => payment.refunds).filter(({ status }) => status !== 'failed');
  return sumField(refunds, 'amountMinor');
}

export function getMembershipOwedMinor(account, membership) {
  if (!isCharged(membership)) return 0;
  const paidMinor = sumField(listPayments(account, membership.id), 'amountMinor');
  return membership.totalMinor - membership.debtCreditMinor - membership.writtenOffMinor - paidMinor;
}

function getOpeningOwedMinor(account) {
  const { openingBalanceMinor, openingWrittenOffMinor } = account.customer;
  return openingBalanceMinor - openingWrittenOffMinor - sumField(listPayments(account, null), 'amountMinor');
}

/** Returns `{ membershipId, owedMinor }` for each debt, oldest first. The opening balance has a null id. */
export function listDebts(account) {
  const membershipDebts = sortByField(account.memberships, 'startDate').map((membership) => ({
    membershipId: membership.id,
    owedMinor: getMembershipOwedMinor(account, membership),
  }));
  const debts = [{ membershipId: null, owedMinor: getOpeningOwedMinor(account) }, ...membershipDebts];
  return debts.filter(({ owedMinor }) => owedMinor > 0);
}

export function getOwedMinor(account) {
  return sumField(listDebts(account), 'owedMinor');
}
