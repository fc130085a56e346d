// A refund is reserved, then settled; a desk refund takes both steps at once. An online refund can fail in
// either state, and a failure is final.
import { countDaysBetween } from '../calendar.js';
import { assertReason } from '../ReasonError.js';
import { addEvent, getMembership, getTransaction, setMembership, updateTransaction } from './account.js';
import { isPaid, listPayments, sumCommittedRefunds } from './balance.js';
import { endMembershipNow, writeOffMembership } from './cancellation.js';
import { assertAmountWithin, REFUND_WINDOW_DAYS } from './limits.js';
import { describePayment } from './payments.js';
import { rescheduleMembership } from './schedule.js';

/** The most that can be refunded, ignoring the date. It is stored on the transaction as `refundLimitMinor`. */
export function getRefundLimitMinor(account, transaction) {
  if (!isPaid(transaction)) return 0;
  const unrefundedMinor = transaction.amountMinor - sumCommittedRefunds([transaction]);
  const membership = transaction.membershipId && getMembership(account, transaction.membershipId);
  if (!membership?.issuedCreditMinor) return unrefundedMinor;
  // Credit plus refunds never exceed the term's price.
  const { id, priceMinor, discountMinor, issuedCreditMinor } = membership;
  const uncreditedMinor = priceMinor - discountMinor - issuedCreditMinor;
  return Math.min(unrefundedMinor, uncreditedMinor - sumCommittedRefunds(listPayments(account, id)));
}

export function isWithinRefundWindow(transaction, today) {
  return countDaysBetween(transaction.date, today) <= REFUND_WINDOW_DAYS;
}

/** Returns how much of a stored transaction can be refunded today. */
export function getRefundableMinor(transaction, today) {
  return isWithinRefundWindow(transaction, today) ? transaction.refundLimitMinor : 0;
}

export function addPendingRefund(account, transactionId, { refundId, amountMinor, currency }, { now }) {
  const refund = { id: refundId, amountMinor, currency, status: 'pending', createdAt: now, date: null };
  const refunds = [...getTransaction(account, transactionId).refunds, refund];
  return updateTransaction(account, transactionId, { refunds });
}

export function findRefund(transaction, refundId) {
  return transaction.refunds.find(({ id }) => id === refundId) ?? null;
}

/** Counts `amountMinor` against what is refundable. A known `refundId` changes nothing. */
export function reserveRefund(account, { transactionId, refundId, amountMinor }, ruleContext) {
  const transaction = getTransaction(account, transactionId);
  if (findRefund(transaction, refundId)) return account;
  const limitMinor = getRefundLimitMinor(account, transaction);
  assertReason(limitMinor > 0, 'nothing_to_refund');
  assertReason(isWithinRefundWindow(transaction, ruleContext.today), 'refund_window_passed', {
    max: REFUND_WINDOW_DAYS,
  });
  assertAmountWithin(amountMinor, limitMinor, 'refund_exceeds_limit', ruleContext);
  const refund = { refundId, amountMinor, currency: transaction.currency };
  return addPendingRefund(account, transactionId, refund, ruleContext);
}

function updateRefund(account, transaction, refundId, changes) {
  const refunds = transaction.refunds.map((refund) =>
    refund.id === refundId ? { ...refund, ...changes } : refund,
  );
  return updateTransaction(account, transaction.id, { refunds });
}

function setRefundedAmount(account, transaction, refundedMinor) {
  const status = refundedMinor === transaction.amountMinor ? 'refunded' : 'succeeded';
  return updateTransaction(account, transaction.id, { refundedMinor, status });
}

function endIfFullyRefunded(account, membershipId, ruleContext) {
  const isRefunded = listPayments(account, membershipId).every(({ status }) => status === 'refunded');
  if (!membershipId || !isRefunded) return account;
  const ended = endMembershipNow(account, membershipId, { refundedAt: ruleContext.now }, ruleContext);
  return writeOffMembership(ended, membershipId);
}

/** Pays out a reserved refund today. A refund that is not pending changes nothing. */
export function settleRefund(account, { transactionId, refundId, note }, ruleContext) {
  const transaction = getTransaction(account, transactionId);
  const refund = findRefund(transaction, refundId);
  if (refund?.status !== 'pending') return account;
  const settled = updateRefund(account, transaction, refundId, {
    status: 'succeeded',
    date: ruleContext.today,
  });
  // A rejected online payment never entered the books, so neither does its refund.
  if (!isPaid(transaction)) return settled;
  const refunded = setRefundedAmount(settled, transaction, transaction.refundedMinor + refund.amountMinor);
  const event = { type: 'refunded', note, ...describePayment(transaction, refund.amountMinor) };
  return addEvent(endIfFullyRefunded(refunded, transaction.membershipId, ruleContext), event, ruleContext);
}

/** Reverses endIfFullyRefunded(). A membership that was also cancelled or replaced stays ended. */
function restoreRefundedMembership(account, membershipId) {
  const membership = membershipId && getMembership(account, membershipId);
  if (!membership?.refundedAt) return account;
  const isEndedByOwner = membership.cancelledAt || membership.replacedByMembershipId;
  const cutoffDate = isEndedByOwner ? membership.cutoffDate : null;
  return setMembership(account, rescheduleMembership(membership, { refundedAt: null, cutoffDate }));
}

/** Marks a reserved or settled refund as failed, which makes its amount refundable again. */
export function failRefund(account, { transactionId, refundId }, ruleContext) {
  const transaction = getTransaction(account, transactionId);
  const refund = findRefund(transaction, refundId);
  if (!refund || refund.status === 'failed') return account;
  const failed = updateRefund(account, transaction, refundId, { status: 'failed', date: null });
  const event = { type: 'refund_failed', ...describePayment(transaction, refund.amountMinor) };
  const recorded = addEvent(failed, event, ruleContext);
  if (refund.status === 'pending') return recorded;
  const reversed = setRefundedAmount(recorded, transaction, transaction.refundedMinor - refund.amountMinor);
  return restoreRefundedMembership(reversed, transaction.membershipId);
}

/** Returns the refund of a rejected payment to pending, for another attempt. */
export function reopenRefund(account, { transactionId, refundId }) {
  const transaction = getTransaction(account, transactionId);
  if (findRefund(transaction, refundId)?.status !== 'succeeded') return account;
  return updateRefund(account, transaction, refundId, { status: 'pending', date: null });
}

export function isDeskPayment({ method }) {
  return method !== 'card_online';
}

/** Reserves and settles in one step. */
export function refundPayment(account, input, ruleContext) {
  const refund = { ...input, refundId: ruleContext.createId() };
  return settleRefund(reserveRefund(account, refund, ruleContext), refund, ruleContext);
}

export function refundDeskPayment(account, input, ruleContext) {
  assertReason(isDeskPayment(getTransaction(account, input.transactionId)), 'not_desk_payment');
  return refundPayment(account, input, ruleContext);
}
