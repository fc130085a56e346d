// A membership holds paidDays + giftedDays usable days from startDate. Freezes and closures pause the count,
// and cutoffDate ends it early. A range is { startDate, endDate } with both ends included.
import { addDays, countDaysBetween, getEarliestDate, getLatestDate } from '../calendar.js';

export function countRangeDays({ startDate, endDate }) {
  return Math.max(0, countDaysBetween(startDate, endDate) + 1);
}

export function containsDate({ startDate, endDate }, date) {
  return startDate <= date && date <= endDate;
}

export function hasOverlap(first, second) {
  return first.startDate <= second.endDate && second.startDate <= first.endDate;
}

/** Returns a copy of `items` in ascending order of the date or number in `field`. */
export function sortByField(items, field) {
  return [...items].sort((first, second) => (first[field] > second[field]) - (first[field] < second[field]));
}

/** Adds `range` to `ranges`, which it does not overlap, joining it with any that adjoin it. */
export function addRange(ranges, range) {
  const previous = ranges.find(({ endDate }) => addDays(endDate, 1) === range.startDate);
  const next = ranges.find(({ startDate }) => addDays(range.endDate, 1) === startDate);
  const joined = { startDate: (previous ?? range).startDate, endDate: (next ?? range).endDate };
  return [...ranges.filter((other) => other !== previous && other !== next), joined];
}

/** Returns the membership's freezes and closures from its start on, as disjoint ranges in order. */
function listPauses({ startDate, freezes, closures }) {
  const pauses = [];
  let firstUnpausedDate = startDate;
  for (const range of sortByField([...freezes, ...closures], 'startDate')) {
    if (range.endDate < firstUnpausedDate) continue;
    pauses.push({ startDate: getLatestDate(range.startDate, firstUnpausedDate), endDate: range.endDate });
    firstUnpausedDate = addDays(range.endDate, 1);
  }
  return pauses;
}

/** Counts the days from the membership's start through `lastDate` that are neither frozen nor closed. */
export function countUsableDays(membership, lastDate) {
  const pausedDayCount = listPauses(membership)
    .map((pause) => countRangeDays({ ...pause, endDate: getEarliestDate(pause.endDate, lastDate) }))
    .reduce((sum, dayCount) => sum + dayCount, 0);
  return countRangeDays({ startDate: membership.startDate, endDate: lastDate }) - pausedDayCount;
}

/** Returns the end date that the membership has without its `cutoffDate`. */
function computeFullEndDate(membership) {
  const { startDate, paidDays, giftedDays } = membership;
  return listPauses(membership).reduce(
    (endDate, pause) => (pause.startDate <= endDate ? addDays(endDate, countRangeDays(pause)) : endDate),
    addDays(startDate, paidDays + giftedDays - 1),
  );
}

/** Applies `changes`, recomputes endDate and drops freezes that no longer touch the full term. */
export function rescheduleMembership(membership, changes) {
  const changed = { ...membership, ...changes };
  const { startDate, cutoffDate } = changed;
  const fullEndDate = computeFullEndDate(changed);
  const freezes = sortByField(changed.freezes, 'startDate')
    .filter((freeze) => hasOverlap(freeze, { startDate, endDate: fullEndDate }))
    .map((freeze) => ({ ...freeze, startDate: getLatestDate(freeze.startDate, startDate) }));
  // A membership cut off before its start covers no day, and keeps its dates for the record.
  const endDate =
    cutoffDate && cutoffDate >= startDate ? getEarliestDate(fullEndDate, cutoffDate) : fullEndDate;
  return { ...changed, endDate, freezes };
}
