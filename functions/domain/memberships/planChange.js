import { addDays, getLatestDate } from '../calendar.js';
import { addEvent } from './account.js';
import { getMembershipOwedMinor, listPayments, sumCommittedRefunds } from './balance.js';
import { endMembershipNow } from './cancellation.js';
import { getVisitsLeft, isPack } from './membershipState.js';
import { getAdjustableMembership, moveFollowers, relinkFollowers } from './queue.js';
import { buildMembership } from './records.js';
import { addSoldMembership, describeSale, quoteAllowedSale } from './sale.js';
import { countUsableDays } from './schedule.js';

function prorateUnused(membership, priceMinor, today) {
  const { plan, paidDays } = membership;
  if (isPack(plan)) return Math.round((priceMinor * getVisitsLeft(membership)) / plan.visitLimit);
  const unusedDays = Math.max(0, paidDays - countUsableDays(membership, addDays(today, -1)));
  return Math.round((priceMinor * unusedDays) / paidDays);
}

/**
 * Returns what replacing `membership` today yields: the new term's `startDate`, and `issuedCreditMinor` split
 * into `debtCreditMinor`, which settles the old term, and `creditMinor`, which reduces the new total.
 */
export function quotePlanChange(account, membership, today) {
  const priceMinor = membership.priceMinor - membership.discountMinor;
  const returnedMinor =
    sumCommittedRefunds(listPayments(account, membership.id)) + membership.writtenOffMinor;
  const limitMinor = Math.max(0, priceMinor - returnedMinor);
  const issuedCreditMinor = Math.min(prorateUnused(membership, priceMinor, today), limitMinor);
  const debtCreditMinor = Math.min(issuedCreditMinor, getMembershipOwedMinor(account, membership));
  return {
    startDate: getLatestDate(today, membership.startDate),
    issuedCreditMinor,
    debtCreditMinor,
    creditMinor: issuedCreditMinor - debtCreditMinor,
  };
}

/** Replaces `membershipId` with a new membership. The other fields are those of sellMembership(). */
export function changePlan(account, { membershipId, ...sale }, ruleContext) {
  const { now, today } = ruleContext;
  const oldMembership = getAdjustableMembership(account, membershipId, ruleContext);
  const { startDate, creditMinor, ...issuedCredit } = quotePlanChange(account, oldMembership, today);
  const quote = quoteAllowedSale(account, { ...sale, startDate, creditMinor }, ruleContext);
  const membership = buildMembership({ ...sale, quote }, ruleContext);
  const oldChanges = {
    ...issuedCredit,
    replacedByMembershipId: membership.id,
    cancelledAt: oldMembership.startDate >= today ? now : null,
  };
  const ended = endMembershipNow(account, membershipId, oldChanges, ruleContext);
  const sold = addSoldMembership(ended, membership, sale, ruleContext);
  const relinked = relinkFollowers(sold.account, membershipId, membership.id);
  const queued = moveFollowers(relinked, membership.id, oldMembership.endDate, ruleContext);
  const event = describeSale(membership, sold.transaction);
  const details = {
    ...event.details,
    oldPlanName: oldMembership.plan.name,
    creditMinor: issuedCredit.issuedCreditMinor,
  };
  return addEvent(queued, { ...event, type: 'plan_changed', details }, ruleContext);
}
