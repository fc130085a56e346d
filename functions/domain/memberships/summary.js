// Condenses a customer's memberships into fields of the customer document, so that a check-in or a sale
// preview needs no membership reads however long the history is.
import { addDays } from '../calendar.js';
import {
  getVisitsLeft,
  hasCover,
  isCharged,
  isDayPass,
  isPack,
  listEffectiveFreezes,
} from './membershipState.js';
import { sortByField } from './schedule.js';

export const ABSENT_AFTER_DAYS = 14;

/** A term is the part of a membership that decides admission and standing. */
export function buildTerm(membership) {
  const { id, planId, plan, startDate, endDate, usedUpDate, cancelledAt, refundedAt } = membership;
  return {
    membershipId: id,
    planId,
    planName: plan.name,
    startDate,
    endDate,
    lastCoveredDate: usedUpDate ?? endDate,
    freezes: listEffectiveFreezes(membership),
    visitsLeft: getVisitsLeft(membership),
    isDayPass: isDayPass(plan),
    isCancelled: Boolean(cancelledAt ?? refundedAt),
  };
}

/** Returns the term that covers the latest day, or null. An unlimited term wins a tie with a pack. */
export function findLastTerm(terms) {
  const packTerms = terms.filter((term) => term.visitsLeft !== null);
  const unlimitedTerms = terms.filter((term) => term.visitsLeft === null);
  return sortByField([...packTerms, ...unlimitedTerms], 'lastCoveredDate').at(-1) ?? null;
}

// A trial, day pass or pack without a fee of its own leaves the joining fee for the first regular membership.
function countsAsJoining({ imported, plan }) {
  return imported || plan.joiningFeeMinor > 0 || !(plan.isTrial || isDayPass(plan) || isPack(plan));
}

/** The result's `terms` omit those that ended long ago, except the last. */
export function summarizeMemberships(memberships, today, customer = null) {
  const terms = sortByField(memberships.filter(hasCover).map(buildTerm), 'startDate');
  const lastTerm = findLastTerm(terms);
  const oldestRelevantDate = addDays(today, -ABSENT_AFTER_DAYS);
  const chargedMemberships = memberships.filter(isCharged);
  return {
    terms: terms.filter((term) => term.endDate >= oldestRelevantDate || term === lastTerm),
    membershipCount: chargedMemberships.length,
    hasJoined: Boolean(customer?.importDate) || chargedMemberships.some(countsAsJoining),
    hasUsedTrial: chargedMemberships.some(({ plan }) => plan.isTrial),
  };
}
