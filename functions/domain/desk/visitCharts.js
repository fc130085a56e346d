import { addDays, addDuration, countDaysBetween, DAYS_PER_WEEK, getWeekday } from '../calendar.js';

const DEFAULT_FIRST_HOUR = 6;
const DEFAULT_LAST_HOUR = 21;

/** Returns `{ hour, count }` for the usual opening hours, widened to every hour in `visitsByHour` with a visit. */
export function listHourlyVisits(visitsByHour = {}) {
  const visitedHours = Object.keys(visitsByHour)
    .filter((hour) => visitsByHour[hour] > 0)
    .map(Number);
  const firstHour = Math.min(DEFAULT_FIRST_HOUR, ...visitedHours);
  const lastHour = Math.max(DEFAULT_LAST_HOUR, ...visitedHours);
  return Array.from({ length: lastHour - firstHour + 1 }, (_value, index) => ({
    hour: firstHour + index,
    count: visitsByHour[firstHour + index] ?? 0,
  }));
}

export function getMonthStart(date) {
  return `${date.slice(0, 7)}-01`;
}

/** Returns the weeks, Monday first, of the month that begins on `monthStart`. Other months' days are null. */
export function listCalendarWeeks(monthStart) {
  const dayCount = countDaysBetween(monthStart, addDuration(monthStart, 1, 'month'));
  const leadingCount = (getWeekday(monthStart) + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingCount + dayCount) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) => {
      const dayOffset = weekIndex * DAYS_PER_WEEK + dayIndex - leadingCount;
      return dayOffset >= 0 && dayOffset < dayCount ? addDays(monthStart, dayOffset) : null;
    }),
  );
}
