// Keeps queued renewals behind a membership whose end date moves.
import { addDays, countDaysBetween, getLatestDate } from '../calendar.js';
import { assertReason } from '../ReasonError.js';
import { getMembership, setMembership } from './account.js';
import { getMembershipStatus, isDayPass, isOpen, isPack } from './membershipState.js';
import { rescheduleMembership, sortByField } from './schedule.js';

/** Each of `moves` is `{ membership, oldEndDate }` for a membership whose end date has been changed. */
function getFollowerStartDate(follower, moves, today) {
  const earlierMoves = moves.filter(({ oldEndDate }) => oldEndDate < follower.startDate);
  // Packs may run beside anything.
  const blockingMoves = earlierMoves.filter(
    ({ membership }) => !isPack(membership.plan) && !isPack(follower.plan),
  );
  // An imported or merged renewal has no `previousMembershipId`, so it follows the term that it adjoins.
  const leaderMove = follower.previousMembershipId
    ? earlierMoves.find(({ membership }) => membership.id === follower.previousMembershipId)
    : blockingMoves.find(({ oldEndDate }) => addDays(oldEndDate, 1) === follower.startDate);
  let { startDate } = follower;
  if (leaderMove && startDate > today) {
    const dayCount = countDaysBetween(leaderMove.oldEndDate, leaderMove.membership.endDate);
    startDate = getLatestDate(today, addDays(startDate, dayCount));
  }
  // Beyond that, a membership moves only as far as it must to lose no day.
  return getLatestDate(startDate, ...blockingMoves.map(({ membership }) => addDays(membership.endDate, 1)));
}

function isMovable(membership, today) {
  if (membership.usedUpDate || isDayPass(membership.plan)) return false;
  return membership.cutoffDate === null || getMembershipStatus(membership, today) === 'upcoming';
}

function moveMembership(membership, startDate) {
  const dayCount = countDaysBetween(membership.startDate, startDate);
  const cutoffDate = membership.cutoffDate && addDays(membership.cutoffDate, dayCount);
  return rescheduleMembership(membership, { startDate, cutoffDate });
}

/** Moves the memberships that follow `leaderId`, whose end date was `oldEndDate`. */
export function moveFollowers(account, leaderId, oldEndDate, { today }) {
  const movableMemberships = account.memberships.filter(
    (membership) => membership.id !== leaderId && isMovable(membership, today),
  );
  const moves = [{ membership: getMembership(account, leaderId), oldEndDate }];
  for (const follower of sortByField(movableMemberships, 'startDate')) {
    const startDate = getFollowerStartDate(follower, moves, today);
    if (startDate === follower.startDate) continue;
    moves.push({ membership: moveMembership(follower, startDate), oldEndDate: follower.endDate });
  }
  return moves.reduce((result, { membership }) => setMembership(result, membership), account);
}

export function rescheduleWithFollowers(account, membershipId, changes, ruleContext) {
  const membership = getMembership(account, membershipId);
  const rescheduled = setMembership(account, rescheduleMembership(membership, changes));
  return moveFollowers(rescheduled, membershipId, membership.endDate, ruleContext);
}

/** Links the renewals of `oldLeaderId` to `newLeaderId`. */
export function relinkFollowers(account, oldLeaderId, newLeaderId) {
  const memberships = account.memberships.map((membership) =>
    membership.previousMembershipId === oldLeaderId && membership.id !== newLeaderId
      ? { ...membership, previousMembershipId: newLeaderId }
      : membership,
  );
  return { ...account, memberships };
}

/** Returns the membership, or refuses if it has ended or its cancellation is planned. */
export function getAdjustableMembership(account, membershipId, { today }) {
  const membership = getMembership(account, membershipId);
  assertReason(isOpen(membership, today), 'membership_ended');
  assertReason(membership.cutoffDate === null, 'membership_cancelled');
  return membership;
}
