// An online purchase. Until it is settled it charges nothing and covers no day.
import { addDays } from '../calendar.js';
import {
  addEvent,
  getMembership,
  getTransaction,
  setMembership,
  setTransaction,
  updateCustomer,
  updateMembership,
  updateTransaction,
} from './account.js';
import { isCharged } from './membershipState.js';
import { buildMembership, buildTransaction, copySaleLines } from './records.js';
import { addPendingRefund, findRefund } from './refunds.js';
import { describeSale, getDefaultStartDate, getSaleEventType, quoteAllowedSale, quoteSale } from './sale.js';
import { countRangeDays, rescheduleMembership } from './schedule.js';
import { summarizeMemberships } from './summary.js';

/** `checkout` is `{ plan, qrToken, startDate?, expectedTotalMinor?, membershipId?, transactionId? }`. */
export function startCheckout(account, checkout, ruleContext) {
  const quote = quoteAllowedSale(account, checkout, ruleContext);
  const membership = buildMembership({ ...checkout, quote, source: 'online' }, ruleContext);
  const payment = { membership, amountMinor: quote.totalMinor, method: 'card_online', owedAfterMinor: 0 };
  const transaction = buildTransaction({ ...payment, transactionId: checkout.transactionId }, ruleContext);
  const withMembership = setMembership(account, { ...membership, soldAt: null });
  return setTransaction(withMembership, { ...transaction, status: 'pending', paidAt: null });
}

/** Fails a pending checkout and cancels its membership. Any other status changes nothing. */
export function failCheckout(account, { transactionId, reason }, { now }) {
  const { status, membershipId } = getTransaction(account, transactionId);
  if (status !== 'pending') return account;
  const cutoffDate = addDays(getMembership(account, membershipId).startDate, -1);
  const cancelled = updateMembership(account, membershipId, { cancelledAt: now, cutoffDate });
  return updateTransaction(cancelled, transactionId, { status: 'failed', failureReason: reason });
}

/** Returns why a success that arrives after the checkout failed must be refunded, or null to honour it. */
export function findLateSuccessRefusal(account, { transactionId }, { today }) {
  const membership = getMembership(account, getTransaction(account, transactionId).membershipId);
  if (account.customer.erasedAt) return 'account_gone';
  if (membership.endDate < today) return 'term_passed';
  const isLaterPurchase = (other) =>
    other.id !== membership.id && isCharged(other) && other.soldAt >= membership.createdAt;
  return account.memberships.some(isLaterPurchase) ? 'bought_again' : null;
}

/** Queues `membership` behind any cover that was added since its checkout began, so no day is paid twice. */
function queueBehindCover(account, membership, today) {
  const summary = summarizeMemberships(account.memberships, today);
  const startDate = getDefaultStartDate(summary, membership.startDate);
  if (startDate === membership.startDate) return membership;
  const quote = quoteSale(summary, { plan: membership.plan, startDate }, today);
  const { previousMembershipId } = quote;
  return rescheduleMembership(membership, {
    startDate,
    paidDays: countRangeDays(quote),
    previousMembershipId,
  });
}

/** Grants a pending or failed checkout. One that is paid already, or is being refunded, changes nothing. */
export function settleCheckout(account, { transactionId, providerPaymentId = null }, ruleContext) {
  const { now, today } = ruleContext;
  const transaction = getTransaction(account, transactionId);
  if (transaction.paidAt !== null || transaction.refunds.length > 0) return account;
  const pending = {
    ...getMembership(account, transaction.membershipId),
    cancelledAt: null,
    cutoffDate: null,
  };
  const membership = { ...queueBehindCover(account, pending, today), soldAt: now };
  const paid = updateTransaction(setMembership(account, membership), transactionId, {
    status: 'succeeded',
    failureReason: null,
    providerPaymentId,
    sale: copySaleLines(membership),
    paidAt: now,
    date: today,
  });
  const event = { type: getSaleEventType(account, membership), ...describeSale(membership, transaction) };
  return addEvent(updateCustomer(paid, { archivedAt: null }), event, ruleContext);
}

/**
 * Records money that arrived for an unpaid checkout but buys nothing, and reserves its refund. `payment` is
 * `{ transactionId, providerPaymentId, reason, refundId, amountMinor, currency }`; none of it enters the totals.
 */
export function rejectPayment(account, payment, ruleContext) {
  const { transactionId, providerPaymentId, reason, refundId, amountMinor, currency } = payment;
  const transaction = getTransaction(account, transactionId);
  if (transaction.paidAt !== null || findRefund(transaction, refundId)) return account;
  const failed = failCheckout(account, payment, ruleContext);
  const recorded = updateTransaction(failed, transactionId, { providerPaymentId, failureReason: reason });
  const details = { planName: transaction.planName, amountMinor, currency };
  const event = { type: 'payment_rejected', membershipId: transaction.membershipId, transactionId, details };
  return addEvent(addPendingRefund(recorded, transactionId, payment, ruleContext), event, ruleContext);
}
