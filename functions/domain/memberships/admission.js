// Check-in, judged from the customer document's terms.
import { getWallClock, MINUTE_MS } from '../calendar.js';
import { assertReason } from '../ReasonError.js';
import { addEvent, getMembership, getVisit, updateCustomer, updateMembership } from './account.js';
import { findFreeze, getVisitsLeft } from './membershipState.js';
import { containsDate } from './schedule.js';
import { selectTerms } from './standing.js';
import { findLastTerm } from './summary.js';

export const CHECK_IN_INTERVAL_MS = 60 * MINUTE_MS;

function explainMissingCover(terms, today) {
  const { frozenTerm, nextTerm } = selectTerms(terms, today);
  if (frozenTerm) return { cause: 'frozen', term: frozenTerm, date: findFreeze(frozenTerm, today).endDate };
  if (nextTerm) return { cause: 'not_started', term: nextTerm, date: nextTerm.startDate };
  const term = findLastTerm(terms);
  if (!term) return { cause: 'no_plan', term: null, date: null };
  if (term.visitsLeft === 0 && containsDate(term, today))
    return { cause: 'no_visits_left', term, date: null };
  return { cause: term.isCancelled ? 'cancelled' : 'ended', term, date: term.endDate };
}

/**
 * Returns `{ reason, cause, term, date }`. `reason` is null when admitted on `term`, 'already_checked_in', or
 * 'no_active_membership' with a `cause`: frozen, not_started, no_visits_left, ended, cancelled or no_plan.
 */
export function decideAdmission({ terms, lastVisitAt }, { now, today }) {
  const { usableTerm } = selectTerms(terms, today);
  const isRepeat = lastVisitAt !== null && now - lastVisitAt < CHECK_IN_INTERVAL_MS;
  if (usableTerm)
    return { reason: isRepeat ? 'already_checked_in' : null, cause: null, term: usableTerm, date: null };
  const explanation = explainMissingCover(terms, today);
  // The visit that used up a pack was admitted, so scanning again is a repeat and not a missing membership.
  return isRepeat && explanation.cause === 'no_visits_left'
    ? { ...explanation, reason: 'already_checked_in', cause: null }
    : { ...explanation, reason: 'no_active_membership' };
}

/** Records a visit. `account` needs only the membership that decideAdmission() selects. */
export function checkIn(account, { visitId }, ruleContext) {
  const { gym, now, today, createId } = ruleContext;
  const { reason, term } = decideAdmission(account.customer, ruleContext);
  assertReason(reason === null, reason);
  const { membershipId, planName } = term;
  const membership = getMembership(account, membershipId);
  const used = updateMembership(account, membershipId, {
    visitsUsed: membership.visitsUsed + 1,
    usedUpDate: getVisitsLeft(membership) === 1 ? today : null,
  });
  const { id: customerId, userId: memberUserId, visitCount } = account.customer;
  const { hour } = getWallClock(now, gym.timeZone);
  const id = visitId ?? createId();
  const visit = {
    id,
    gymId: gym.id,
    customerId,
    memberUserId,
    membershipId,
    planName,
    at: now,
    date: today,
    hour,
  };
  const visited = updateCustomer(
    { ...used, visits: [...account.visits, visit] },
    { lastVisitAt: now, visitCount: visitCount + 1, archivedAt: null },
  );
  return addEvent(
    visited,
    { type: 'checked_in', membershipId, details: { planName, visitId: id } },
    ruleContext,
  );
}

/** Deletes a visit and returns it to its pack. `account.visits` must hold it and the two latest visits. */
export function undoCheckIn(account, { visitId }, ruleContext) {
  const { membershipId, planName, date } = getVisit(account, visitId);
  const visitsUsed = getMembership(account, membershipId).visitsUsed - 1;
  const restored = updateMembership(account, membershipId, { visitsUsed, usedUpDate: null });
  const visits = account.visits.filter(({ id }) => id !== visitId);
  const lastVisitAt = visits.length > 0 ? Math.max(...visits.map(({ at }) => at)) : null;
  const visitCount = account.customer.visitCount - 1;
  const undone = updateCustomer({ ...restored, visits }, { lastVisitAt, visitCount });
  return addEvent(
    undone,
    { type: 'check_in_undone', membershipId, details: { planName, date } },
    ruleContext,
  );
}

/** Gives every membership the same new token, which ends all of the customer's earlier passes. */
export function reissuePass(account, { qrToken }, ruleContext) {
  const memberships = account.memberships.map((membership) => ({ ...membership, qrToken }));
  return addEvent({ ...account, memberships }, { type: 'pass_reissued' }, ruleContext);
}
