// A member's view of their own memberships, which can belong to gyms in different time zones.
import { addDays, getLocalDate } from '../calendar.js';
import { isCharged, isOpen } from '../memberships/membershipState.js';
import { countUsableDays, sortByField } from '../memberships/schedule.js';

function getGroupName(membership, now) {
  if (!isCharged(membership)) return membership.status === 'pending_payment' ? 'pending' : null;
  const today = getLocalDate(now, membership.timeZone);
  if (!isOpen(membership, today)) return 'expired';
  return membership.startDate > today ? 'upcoming' : 'active';
}

/** Returns `{ pending, active, upcoming, expired }`, without failed checkouts and voided sales. */
export function groupMemberships(memberships, now) {
  const sortedMemberships = sortByField(memberships, 'endDate');
  const listGroup = (name) =>
    sortedMemberships.filter((membership) => getGroupName(membership, now) === name);
  return {
    pending: listGroup('pending'),
    active: listGroup('active'),
    upcoming: listGroup('upcoming'),
    expired: listGroup('expired').reverse(),
  };
}

/** Counts the days from `today` on, itself included, on which `membership` admits its holder. */
export function countDaysLeft(membership, today) {
  if (!isOpen(membership, today)) return 0;
  return countUsableDays(membership, membership.endDate) - countUsableDays(membership, addDays(today, -1));
}
