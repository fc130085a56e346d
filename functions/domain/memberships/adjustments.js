// Rules that move a membership's dates: freeze, resume, gift, correction and closure.
import { addDays, getEarliestDate } from '../calendar.js';
import { assertReason } from '../ReasonError.js';
import { addEvent, getMembership } from './account.js';
import { assertDateInRange, assertValidPause } from './limits.js';
import { findOpenFreeze, getVisitsLeft, isCharged, isOpen } from './membershipState.js';
import { getAdjustableMembership, rescheduleWithFollowers } from './queue.js';
import { addRange, containsDate, countUsableDays, hasOverlap, sortByField } from './schedule.js';

function adjustMembership(account, membership, { changes, type, details, note }, ruleContext) {
  const adjusted = rescheduleWithFollowers(account, membership.id, changes, ruleContext);
  const eventDetails = {
    ...details,
    planName: membership.plan.name,
    oldEndDate: membership.endDate,
    newEndDate: getMembership(adjusted, membership.id).endDate,
  };
  return addEvent(adjusted, { type, membershipId: membership.id, note, details: eventDetails }, ruleContext);
}

export function freezeMembership(account, { membershipId, startDate, endDate, note }, ruleContext) {
  const membership = getAdjustableMembership(account, membershipId, ruleContext);
  const freeze = { startDate, endDate };
  assertValidPause(freeze);
  assertReason(containsDate(membership, startDate), 'freeze_outside_term');
  assertReason(!membership.freezes.some((other) => hasOverlap(other, freeze)), 'freeze_overlaps');
  const changes = { freezes: addRange(membership.freezes, freeze) };
  return adjustMembership(
    account,
    membership,
    { changes, type: 'frozen', details: freeze, note },
    ruleContext,
  );
}

/** Ends the running freeze yesterday, so that the customer is admitted today, or removes the next planned one. */
export function resumeMembership(account, { membershipId }, ruleContext) {
  const { today } = ruleContext;
  const membership = getMembership(account, membershipId);
  const freeze = findOpenFreeze(membership, today);
  assertReason(freeze && isOpen(membership, today), 'not_frozen');
  const otherFreezes = membership.freezes.filter((other) => other !== freeze);
  const elapsedFreezes = freeze.startDate < today ? [{ ...freeze, endDate: addDays(today, -1) }] : [];
  const changes = { freezes: [...otherFreezes, ...elapsedFreezes] };
  const type = freeze.startDate <= today ? 'resumed' : 'freeze_removed';
  return adjustMembership(account, membership, { changes, type }, ruleContext);
}

export function giftDays(account, { membershipId, dayCount, note }, ruleContext) {
  const membership = getAdjustableMembership(account, membershipId, ruleContext);
  const changes = { giftedDays: membership.giftedDays + dayCount };
  const adjustment = { changes, type: 'days_gifted', details: { dayCount }, note };
  return adjustMembership(account, membership, adjustment, ruleContext);
}

export function canCorrectDates(membership) {
  return isCharged(membership) && membership.cutoffDate === null && getVisitsLeft(membership) !== 0;
}

/** Sets both dates as given. Freezes inside the new term stay frozen, and no money changes. */
export function correctDates(account, { membershipId, startDate, endDate, note }, ruleContext) {
  const membership = getMembership(account, membershipId);
  assertReason(canCorrectDates(membership), 'membership_ended');
  assertReason(startDate <= endDate, 'end_before_start');
  assertReason(startDate !== membership.startDate || endDate !== membership.endDate, 'dates_unchanged');
  if (startDate !== membership.startDate) assertDateInRange(startDate, ruleContext);
  assertDateInRange(endDate, ruleContext);
  const pauses = [...membership.freezes, ...membership.closures];
  assertReason(!pauses.some((pause) => containsDate(pause, endDate)), 'end_date_paused');
  const usableDays = countUsableDays({ ...membership, startDate }, endDate);
  const giftedDays = Math.min(membership.giftedDays, usableDays - 1);
  const changes = { startDate, paidDays: usableDays - giftedDays, giftedDays };
  const details = { oldStartDate: membership.startDate, newStartDate: startDate };
  return adjustMembership(
    account,
    membership,
    { changes, type: 'dates_corrected', details, note },
    ruleContext,
  );
}

/**
 * Returns the earliest end date of a membership that must record `closure`. A term that ends before a future
 * closure records it too, in case it is later extended into it.
 */
export function getClosureThresholdDate(closure, today) {
  return getEarliestDate(closure.startDate, today);
}

/** Gives back the days lost to a closure. Pauses count as a union of days, so a repeat changes nothing. */
export function applyClosure(account, { startDate, endDate }, ruleContext) {
  const closure = { startDate, endDate };
  const thresholdDate = getClosureThresholdDate(closure, ruleContext.today);
  const affectedMemberships = sortByField(account.memberships, 'startDate').filter(
    (membership) =>
      canCorrectDates(membership) &&
      membership.endDate >= thresholdDate &&
      !membership.closures.some((other) => containsDate(other, startDate) && containsDate(other, endDate)),
  );
  const extended = affectedMemberships.reduce(
    (result, { id, closures }) =>
      rescheduleWithFollowers(result, id, { closures: [...closures, closure] }, ruleContext),
    account,
  );
  const lastMoved = affectedMemberships.findLast(
    (membership) => getMembership(extended, membership.id).endDate !== membership.endDate,
  );
  if (!lastMoved) return extended;
  const details = {
    ...closure,
    planName: lastMoved.plan.name,
    oldEndDate: lastMoved.endDate,
    newEndDate: getMembership(extended, lastMoved.id).endDate,
  };
  return addEvent(extended, { type: 'closure_applied', membershipId: lastMoved.id, details }, ruleContext);
}
