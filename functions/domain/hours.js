// Opening hours, judged on the gym's wall clock. A row is `{ day | date, open, close, closed }`; day 0 is
// Sunday. A close at or before the open falls on the next day, so equal times mean 24 hours.
import { addDays, DAYS_PER_WEEK, getWallClock, getWeekday } from './calendar.js';

export const MINUTES_PER_DAY = 24 * 60;

function parseMinutes(time) {
  const [hour, minute] = time.split(':').map(Number);
  return hour * 60 + minute;
}

/** Formats minutes after any midnight as 'HH:mm'. */
export function formatMinutes(minutes) {
  const parts = [Math.floor(minutes / 60) % 24, minutes % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

/** Returns the half-open `{ start, end }` of a range in minutes, `dayOffset` days after minute 0. */
export function getInterval({ open, close }, dayOffset = 0) {
  const midnight = dayOffset * MINUTES_PER_DAY;
  const start = midnight + parseMinutes(open);
  const end = midnight + parseMinutes(close);
  return { start, end: end <= start ? end + MINUTES_PER_DAY : end };
}

/** Returns the `{ open, close }` ranges of the open `rows`, earliest first. */
export function listOpenRanges(rows) {
  return rows
    .filter((row) => !row.closed)
    .map(({ open, close }) => ({ open, close }))
    .sort((first, second) => parseMinutes(first.open) - parseMinutes(second.open));
}

/** Returns the ranges that open on `date`. Its `specialHours` rows, if any, replace the weekly ones. */
export function getRangesForDate({ hours, specialHours }, date) {
  const specialRows = (specialHours ?? []).filter((row) => row.date === date);
  const weekday = getWeekday(date);
  return listOpenRanges(specialRows.length > 0 ? specialRows : hours.filter((row) => row.day === weekday));
}

function listIntervals(gym, today, dayOffset) {
  return getRangesForDate(gym, addDays(today, dayOffset)).map((range) => getInterval(range, dayOffset));
}

/** `instant` is a Date or epoch milliseconds. */
export function isOpenAt(gym, instant) {
  const { date, time } = getWallClock(instant, gym.timeZone);
  const minute = parseMinutes(time);
  const intervals = [...listIntervals(gym, date, -1), ...listIntervals(gym, date, 0)];
  return intervals.some(({ start, end }) => start <= minute && minute < end);
}

/** Returns whether the gym is open at `minute` of `today`, and the minute at which that next changes. */
function findNextChange(gym, today, minute) {
  let openUntil = null;
  // A full week without special hours repeats forever, so the search can stop after one.
  let regularDayCount = 0;
  for (let dayOffset = -1; regularDayCount <= DAYS_PER_WEEK + 1; dayOffset += 1) {
    for (const { start, end } of listIntervals(gym, today, dayOffset)) {
      if (end <= minute) continue;
      if (start > (openUntil ?? minute))
        return { isOpen: openUntil !== null, changeMinute: openUntil ?? start };
      openUntil = Math.max(openUntil ?? end, end);
    }
    const endOfDay = (dayOffset + 1) * MINUTES_PER_DAY;
    if (openUntil !== null && openUntil < endOfDay) return { isOpen: true, changeMinute: openUntil };
    const date = addDays(today, dayOffset);
    regularDayCount = gym.specialHours?.some((row) => row.date === date) ? 0 : regularDayCount + 1;
  }
  return { isOpen: openUntil !== null, changeMinute: null };
}

/**
 * Returns `{ isOpen, next }`, or null for a gym that lists no hours. `next` is the local
 * `{ date, time, dayOffset }` of the next closing or opening, or null if there is none within a week.
 */
export function getOpenStatus(gym, instant) {
  const { date: today, time } = getWallClock(instant, gym.timeZone);
  const { isOpen, changeMinute } = findNextChange(gym, today, parseMinutes(time));
  if (changeMinute === null) return gym.hours.length > 0 ? { isOpen, next: null } : null;
  const dayOffset = Math.floor(changeMinute / MINUTES_PER_DAY);
  return { isOpen, next: { date: addDays(today, dayOffset), time: formatMinutes(changeMinute), dayOffset } };
}
