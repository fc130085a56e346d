// Sales and renewals. A renewal is a sale that follows an earlier term.
import { addDays, getLatestDate } from '../calendar.js';
import { assertReason } from '../ReasonError.js';
import { endDateFor } from '../terms.js';
import { addEvent, setMembership, setTransaction, updateCustomer } from './account.js';
import { assertAmountWithin, assertDateInRange } from './limits.js';
import { isPack } from './membershipState.js';
import { buildMembership, buildTransaction } from './records.js';
import { hasOverlap } from './schedule.js';
import { findLastTerm, summarizeMemberships } from './summary.js';

/** The later of today and the last covered day + 1. A pack runs out by visits, so it delays nothing. */
export function getDefaultStartDate({ terms }, today) {
  const lastTerm = findLastTerm(terms.filter((term) => term.visitsLeft === null && !term.isDayPass));
  return lastTerm ? getLatestDate(today, addDays(lastTerm.endDate, 1)) : today;
}

/** Returns the unlimited term whose days a sale of `plan` over `range` would cover a second time, or null. */
export function findOverlappedTerm({ terms }, plan, range) {
  if (isPack(plan)) return null;
  return terms.find((term) => term.visitsLeft === null && hasOverlap(term, range)) ?? null;
}

function getDiscountMinor(priceMinor, discount) {
  if (!discount) return 0;
  return discount.type === 'percent' ? Math.round((priceMinor * discount.value) / 100) : discount.value;
}

/**
 * Prices and dates a sale without refusing anything. `summary` is a customer document or the result of
 * summarizeMemberships(); `discount` is `{ type: 'amount' | 'percent', value }`, an amount in minor units.
 */
export function quoteSale(summary, sale, today) {
  const { plan, discount, waiveJoiningFee = false, creditMinor = 0 } = sale;
  const startDate = sale.startDate ?? getDefaultStartDate(summary, today);
  const discountMinor = getDiscountMinor(plan.priceMinor, discount);
  const joiningFeeMinor = summary.hasJoined || waiveJoiningFee ? 0 : plan.joiningFeeMinor;
  const earlierTerms = summary.terms.filter((term) => term.lastCoveredDate < startDate && !term.isDayPass);
  return {
    previousMembershipId: findLastTerm(earlierTerms)?.membershipId ?? null,
    startDate,
    endDate: endDateFor(startDate, plan),
    priceMinor: plan.priceMinor,
    discountMinor,
    joiningFeeMinor,
    creditMinor,
    totalMinor: plan.priceMinor - discountMinor + joiningFeeMinor - creditMinor,
  };
}

/** Returns the quote of `sale` for `account`, or refuses a sale that is not allowed. */
export function quoteAllowedSale(account, sale, ruleContext) {
  const { customer, memberships } = account;
  const { plan, expectedTotalMinor } = sale;
  const summary = summarizeMemberships(memberships, ruleContext.today, customer);
  const quote = quoteSale(summary, sale, ruleContext.today);
  assertReason(!customer.erasedAt, 'not_found');
  assertReason(plan.status === 'active', 'plan_archived');
  assertReason(!(plan.isTrial && summary.hasUsedTrial), 'trial_already_used');
  assertDateInRange(quote.startDate, ruleContext);
  assertAmountWithin(quote.discountMinor, plan.priceMinor, 'discount_exceeds_price', ruleContext);
  assertReason(quote.totalMinor >= 0, 'credit_exceeds_price');
  assertReason((expectedTotalMinor ?? quote.totalMinor) === quote.totalMinor, 'total_changed');
  return quote;
}

export function describeSale({ id, plan, startDate, endDate, totalMinor }, transaction) {
  return {
    membershipId: id,
    transactionId: transaction?.id,
    details: {
      planName: plan.name,
      startDate,
      endDate,
      totalMinor,
      amountMinor: transaction?.amountMinor ?? 0,
      method: transaction?.method ?? null,
    },
  };
}

export function getSaleEventType({ memberships }, { planId, previousMembershipId }) {
  const previous = memberships.find(({ id }) => id === previousMembershipId);
  return previous?.planId === planId ? 'renewed' : 'sold';
}

/** Adds `membership` with its first payment. A null `paidMinor` pays in full; 0 pays later. */
export function addSoldMembership(account, membership, { method, paidMinor }, ruleContext) {
  const amountMinor = paidMinor ?? membership.totalMinor;
  assertAmountWithin(amountMinor, membership.totalMinor, 'payment_exceeds_total', ruleContext);
  const sold = updateCustomer(setMembership(account, membership), { archivedAt: null });
  if (amountMinor === 0) return { account: sold, transaction: null };
  const owedAfterMinor = membership.totalMinor - amountMinor;
  const transaction = buildTransaction({ membership, amountMinor, method, owedAfterMinor }, ruleContext);
  return { account: setTransaction(sold, transaction), transaction };
}

/**
 * `sale` is `{ plan, qrToken, method, membershipId?, startDate?, discount?, waiveJoiningFee?, paidMinor?,
 * expectedTotalMinor?, source? }`.
 */
export function sellMembership(account, sale, ruleContext) {
  const quote = quoteAllowedSale(account, sale, ruleContext);
  const membership = buildMembership({ ...sale, quote }, ruleContext);
  const sold = addSoldMembership(account, membership, sale, ruleContext);
  const type = getSaleEventType(account, membership);
  return addEvent(sold.account, { type, ...describeSale(membership, sold.transaction) }, ruleContext);
}
