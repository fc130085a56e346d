// Recomputes every derived field of an account. The customer commit runs it after each rule.
import { getSearchFields } from '../customers/search.js';
import { updateCustomer } from './account.js';
import { getMembershipOwedMinor, getOwedMinor, isPaid, listPayments, sumField } from './balance.js';
import { getMembershipStatus } from './membershipState.js';
import { getRefundLimitMinor } from './refunds.js';
import { deriveStanding } from './standing.js';
import { buildTerm, summarizeMemberships } from './summary.js';

function getLinkFields(customer) {
  return { customerId: customer.id, memberUserId: customer.userId };
}

function getHolderFields(customer) {
  return { ...getLinkFields(customer), customerName: customer.erasedAt ? null : customer.name };
}

function deriveMembership(account, membership, { gym, today }) {
  const payments = listPayments(account, membership.id);
  return {
    ...membership,
    ...getHolderFields(account.customer),
    gymName: gym.name,
    timeZone: gym.timeZone,
    qrToken: account.customer.erasedAt ? null : membership.qrToken,
    status: getMembershipStatus(membership, today),
    paidMinor: sumField(payments, 'amountMinor'),
    refundedMinor: sumField(payments, 'refundedMinor'),
    owedMinor: getMembershipOwedMinor(account, membership),
  };
}

function getTransactionState({ status, voidedAt, refundedMinor }) {
  if (voidedAt) return 'voided';
  return status === 'succeeded' && refundedMinor > 0 ? 'partly_refunded' : status;
}

function deriveTransaction(account, transaction) {
  return {
    ...transaction,
    ...getHolderFields(account.customer),
    state: getTransactionState(transaction),
    refundLimitMinor: getRefundLimitMinor(account, transaction),
    hasPendingRefund: transaction.refunds.some(({ status }) => status === 'pending'),
  };
}

/** `account` must hold all of the customer's memberships and transactions. */
export function deriveAccount(account, ruleContext) {
  const payments = account.transactions.filter(isPaid);
  const customer = {
    ...account.customer,
    ...getSearchFields(account.customer),
    ...summarizeMemberships(account.memberships, ruleContext.today, account.customer),
    owedMinor: getOwedMinor(account),
    paidMinor: sumField(payments, 'amountMinor') - sumField(payments, 'refundedMinor'),
  };
  return {
    customer: { ...customer, ...deriveStanding(customer, ruleContext) },
    memberships: account.memberships.map((membership) => deriveMembership(account, membership, ruleContext)),
    transactions: account.transactions.map((transaction) => deriveTransaction(account, transaction)),
    visits: account.visits.map((visit) => ({ ...visit, ...getLinkFields(customer) })),
    events: account.events.map((event) => ({ ...event, customerId: customer.id })),
  };
}

/** Gives deriveAccount's result after a check-in, for an account that holds only the membership it used. */
export function deriveAfterCheckIn(account, ruleContext) {
  const terms = account.customer.terms.map((term) => {
    const membership = account.memberships.find(({ id }) => id === term.membershipId);
    return membership ? buildTerm(membership) : term;
  });
  return updateCustomer(account, { terms, ...deriveStanding({ ...account.customer, terms }, ruleContext) });
}
