// The edits that the hours editor makes to `hours` and `specialHours` rows. No ranges means closed.
import { addDays, countDaysBetween } from '../calendar.js';
import { formatMinutes, getInterval, listOpenRanges, MINUTES_PER_DAY } from '../hours.js';

export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];
export const ALL_DAY_RANGE = { open: '00:00', close: '00:00' };
export const DEFAULT_RANGE = { open: '06:00', close: '22:00' };

const MORNING_RANGE = { open: '09:00', close: '11:00' };
const BREAK_MINUTES = 60;
const ADDED_RANGE_MINUTES = 120;

function buildRows(fields, ranges) {
  if (ranges.length === 0) return [{ ...fields, ...ALL_DAY_RANGE, closed: true }];
  return listOpenRanges(ranges).map((range) => ({ ...fields, ...range, closed: false }));
}

export function getDayRanges(hours, day) {
  return listOpenRanges(hours.filter((row) => row.day === day));
}

/** Returns a full week in which each of `days` has `ranges`. */
export function setDayRanges(hours, days, ranges) {
  return [0, 1, 2, 3, 4, 5, 6].flatMap((day) =>
    buildRows({ day }, days.includes(day) ? ranges : getDayRanges(hours, day)),
  );
}

function buildRange(start, end) {
  return { open: formatMinutes(start), close: formatMinutes(end) };
}

/** Adds a range after the last one. If that would open on the next day, it splits the last one with a break. */
export function addRange(ranges) {
  const { start, end } = getInterval(ranges.at(-1));
  const nextStart = end + BREAK_MINUTES;
  if (nextStart < MINUTES_PER_DAY) return [...ranges, buildRange(nextStart, nextStart + ADDED_RANGE_MINUTES)];

  const middle = (start + Math.min(end, MINUTES_PER_DAY)) / 2;
  const breakEnd = middle - (middle % BREAK_MINUTES);
  const breakStart = breakEnd - BREAK_MINUTES;
  if (breakStart <= start) return [...ranges, { ...MORNING_RANGE }];
  return [...ranges.slice(0, -1), buildRange(start, breakStart), buildRange(breakEnd, end)];
}

/** Groups consecutive dates with equal hours and label as `{ startDate, endDate, label, ranges }`. */
export function listSpecialPeriods(specialHours) {
  const periods = [];
  for (const date of [...new Set(specialHours.map((row) => row.date))].sort()) {
    const rows = specialHours.filter((row) => row.date === date);
    const period = { startDate: date, endDate: date, label: rows[0].label, ranges: listOpenRanges(rows) };
    const previous = periods.at(-1);
    const isContinuation =
      previous?.endDate === addDays(date, -1) &&
      previous.label === period.label &&
      JSON.stringify(previous.ranges) === JSON.stringify(period.ranges);
    if (isContinuation) previous.endDate = date;
    else periods.push(period);
  }
  return periods;
}

export function removeSpecialPeriod(specialHours, { startDate, endDate }) {
  return specialHours.filter(({ date }) => date < startDate || date > endDate);
}

/** Replaces whatever `specialHours` holds for the dates of `period`. */
export function setSpecialPeriod(specialHours, period) {
  const { startDate, endDate, label, ranges } = period;
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  const dates = Array.from({ length: dayCount }, (_value, index) => addDays(startDate, index));
  const rows = dates.flatMap((date) => buildRows({ date, label }, ranges));
  return [...removeSpecialPeriod(specialHours, period), ...rows].sort((first, second) =>
    countDaysBetween(second.date, first.date),
  );
}

/** Keeps yesterday's rows, because their overnight ranges still apply to `today`. */
export function removePastSpecialHours(specialHours, today) {
  return specialHours.filter(({ date }) => date >= addDays(today, -1));
}
