import { addDays, getEarliestDate } from '../calendar.js';
import { assertReason } from '../ReasonError.js';
import { addEvent, getMembership, setMembership, updateMembership } from './account.js';
import { getMembershipOwedMinor } from './balance.js';
import { isOpen } from './membershipState.js';
import { relinkFollowers, rescheduleWithFollowers } from './queue.js';
import { rescheduleMembership } from './schedule.js';

/** Ends the membership's cover yesterday, unless it ended earlier. Later memberships keep their dates. */
export function endMembershipNow(account, membershipId, changes, { today }) {
  const membership = getMembership(account, membershipId);
  const cutoffDate = getEarliestDate(addDays(today, -1), membership.cutoffDate ?? membership.endDate);
  return setMembership(account, rescheduleMembership(membership, { ...changes, cutoffDate }));
}

export function writeOffMembership(account, membershipId) {
  const membership = getMembership(account, membershipId);
  const writtenOffMinor = membership.writtenOffMinor + getMembershipOwedMinor(account, membership);
  return updateMembership(account, membershipId, { writtenOffMinor });
}

/** A null `lastDate` cancels now; otherwise `lastDate` is the last covered day. Refunds are a separate rule. */
export function cancelMembership(account, { membershipId, lastDate = null, writeOff, note }, ruleContext) {
  const { now, today } = ruleContext;
  const membership = getMembership(account, membershipId);
  assertReason(isOpen(membership, today), 'membership_ended');
  if (lastDate) {
    const isInTerm = lastDate >= today && lastDate >= membership.startDate && lastDate <= membership.endDate;
    assertReason(isInTerm, 'cancel_date_outside_term');
  }
  const cutoffDate = lastDate ?? addDays(today, -1);
  const cancelled = setMembership(
    account,
    rescheduleMembership(membership, { cutoffDate, cancelledAt: now }),
  );
  // Its renewals keep their dates, so they no longer follow it.
  const unlinked = relinkFollowers(cancelled, membershipId, null);
  const writtenOffMinor = writeOff ? getMembershipOwedMinor(account, membership) : 0;
  const details = { planName: membership.plan.name, lastDate, writtenOffMinor };
  const settled = writeOff ? writeOffMembership(unlinked, membershipId) : unlinked;
  return addEvent(settled, { type: 'cancelled', membershipId, note, details }, ruleContext);
}

/** Withdraws a cancellation whose date has not passed. What was written off stays written off. */
export function reinstateMembership(account, { membershipId }, ruleContext) {
  const membership = getMembership(account, membershipId);
  assertReason(isOpen(membership, ruleContext.today), 'membership_ended');
  assertReason(membership.cancelledAt, 'not_cancelled');
  const changes = { cutoffDate: null, cancelledAt: null };
  const reinstated = rescheduleWithFollowers(account, membershipId, changes, ruleContext);
  const details = {
    planName: membership.plan.name,
    oldEndDate: membership.endDate,
    newEndDate: getMembership(reinstated, membershipId).endDate,
  };
  return addEvent(reinstated, { type: 'reinstated', membershipId, details }, ruleContext);
}
