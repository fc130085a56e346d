// What a membership is on a given day, judged by its dates and never by its stored status.
import { containsDate } from './schedule.js';

const OPEN_STATUSES = ['upcoming', 'active'];

export function isPack(plan) {
  return plan.visitLimit !== null;
}

export function isDayPass(plan) {
  return plan.durationUnit === 'day' && plan.durationCount === 1;
}

/** False for a pending or failed checkout and for a voided sale. */
export function isCharged({ soldAt, voidedAt }) {
  return soldAt !== null && voidedAt === null;
}

/** True if the membership covers at least one day, past or future. */
export function hasCover(membership) {
  const { cutoffDate, startDate } = membership;
  return isCharged(membership) && (cutoffDate === null || cutoffDate >= startDate);
}

/** Returns null for an unlimited membership. */
export function getVisitsLeft({ plan, visitsUsed }) {
  return isPack(plan) ? plan.visitLimit - visitsUsed : null;
}

export function findFreeze({ freezes }, date) {
  return freezes.find((freeze) => containsDate(freeze, date)) ?? null;
}

/** Omits the freezes after `cutoffDate`, which stay stored in case the cancellation or plan change is undone. */
export function listEffectiveFreezes({ freezes, endDate }) {
  return freezes.filter((freeze) => freeze.startDate <= endDate);
}

/** Returns the freeze that is running on `date`, else the next planned one, else null. */
export function findOpenFreeze(membership, date) {
  return listEffectiveFreezes(membership).find((freeze) => freeze.endDate >= date) ?? null;
}

/** Returns the value of the stored `status` field on `date`. */
export function getMembershipStatus(membership, date) {
  const { soldAt, refundedAt, cancelledAt, startDate, endDate } = membership;
  if (refundedAt) return 'refunded';
  if (soldAt === null && !cancelledAt) return 'pending_payment';
  if (!hasCover(membership)) return 'cancelled';
  if (date > endDate) return cancelledAt ? 'cancelled' : 'expired';
  return date < startDate ? 'upcoming' : 'active';
}

/** Refines the status for display with 'voided', 'used_up' and 'frozen'. */
export function getMembershipState(membership, date) {
  if (membership.voidedAt) return 'voided';
  const status = getMembershipStatus(membership, date);
  if (status !== 'active') return status;
  if (getVisitsLeft(membership) === 0) return 'used_up';
  return findFreeze(membership, date) ? 'frozen' : 'active';
}

/** True if the membership can still admit its holder, on `date` or later. */
export function isOpen(membership, date) {
  return OPEN_STATUSES.includes(getMembershipStatus(membership, date)) && getVisitsLeft(membership) !== 0;
}

/** True if the membership can be frozen, extended or replaced: it is open and no cancellation is planned. */
export function isAdjustable(membership, date) {
  return isOpen(membership, date) && membership.cutoffDate === null;
}
