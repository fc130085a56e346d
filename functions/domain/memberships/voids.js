// A void says that a desk entry was a mistake. It leaves the totals and stays in the history.
import { addDays } from '../calendar.js';
import { assertReason } from '../ReasonError.js';
import {
  addEvent,
  getMembership,
  getTransaction,
  setMembership,
  updateMembership,
  updateTransaction,
} from './account.js';
import { isPaid, listPayments, sumField } from './balance.js';
import { hasCover, isCharged } from './membershipState.js';
import { describePayment } from './payments.js';
import { moveFollowers, relinkFollowers } from './queue.js';
import { isDeskPayment } from './refunds.js';
import { rescheduleMembership } from './schedule.js';

export function canVoidPayment(transaction) {
  return isPaid(transaction) && isDeskPayment(transaction) && transaction.refunds.length === 0;
}

function markPaymentVoided(account, transaction, { now }) {
  assertReason(isDeskPayment(transaction), 'not_desk_payment');
  assertReason(isPaid(transaction), 'already_voided');
  assertReason(transaction.refunds.length === 0, 'void_after_refund');
  return updateTransaction(account, transaction.id, { voidedAt: now });
}

/** Removes one payment, which restores the debt that it paid. */
export function voidPayment(account, { transactionId, note }, ruleContext) {
  const transaction = getTransaction(account, transactionId);
  const event = { type: 'payment_voided', note, ...describePayment(transaction, transaction.amountMinor) };
  return addEvent(markPaymentVoided(account, transaction, ruleContext), event, ruleContext);
}

/** Undoes the plan change that created `voided`, if any: the old term continues and its credit is withdrawn. */
function restoreReplacedMembership(account, voided, ruleContext) {
  const replaced = account.memberships.find((other) => other.replacedByMembershipId === voided.id);
  if (!replaced || replaced.refundedAt) return account;
  const restored = rescheduleMembership(replaced, {
    // Since the change, moves in the queue and closures were applied only to `voided`.
    startDate: hasCover(replaced) ? replaced.startDate : voided.startDate,
    closures: [...replaced.closures, ...voided.closures],
    cutoffDate: null,
    cancelledAt: null,
    replacedByMembershipId: null,
    issuedCreditMinor: 0,
    debtCreditMinor: 0,
  });
  const relinked = relinkFollowers(setMembership(account, restored), voided.id, restored.id);
  return moveFollowers(relinked, restored.id, voided.endDate, ruleContext);
}

export function canVoidSale(membership) {
  const { source, refundedMinor, replacedByMembershipId } = membership;
  return isCharged(membership) && source === 'offline' && refundedMinor === 0 && !replacedByMembershipId;
}

/** Removes the membership's cover, its charge and its payments. */
export function voidSale(account, { membershipId, note }, ruleContext) {
  const membership = getMembership(account, membershipId);
  assertReason(membership.source === 'offline', 'not_desk_payment');
  assertReason(isCharged(membership), 'already_voided');
  assertReason(!membership.replacedByMembershipId, 'void_after_plan_change');
  const payments = listPayments(account, membershipId);
  const unpaid = payments.reduce(
    (result, payment) => markPaymentVoided(result, payment, ruleContext),
    account,
  );
  const changes = { voidedAt: ruleContext.now, cutoffDate: addDays(membership.startDate, -1) };
  const voided = updateMembership(unpaid, membershipId, changes);
  const details = { planName: membership.plan.name, amountMinor: sumField(payments, 'amountMinor') };
  const event = { type: 'sale_voided', membershipId, note, details };
  return addEvent(restoreReplacedMembership(voided, membership, ruleContext), event, ruleContext);
}
