// A gym's opening hours as the dated rows that a visitor reads.
import { addDays, DAYS_PER_WEEK } from '../calendar.js';
import { getRangesForDate } from '../hours.js';

const MAX_UPCOMING_EXCEPTIONS = 6;

function describeDate(gym, date) {
  const specialRows = gym.specialHours.filter((row) => row.date === date);
  return {
    date,
    ranges: getRangesForDate(gym, date),
    isSpecial: specialRows.length > 0,
    label: specialRows.find((row) => row.label)?.label ?? null,
  };
}

export function listWeekDates(today) {
  return Array.from({ length: DAYS_PER_WEEK }, (_value, dayOffset) => addDays(today, dayOffset));
}

/** Returns `week`, the seven days from `today` with exceptions applied, and the next `upcoming` exceptions. */
export function getWeekSchedule(gym, today) {
  const weekDates = listWeekDates(today);
  const upcomingDates = [...new Set(gym.specialHours.map((row) => row.date))]
    .filter((date) => date > weekDates.at(-1))
    .sort()
    .slice(0, MAX_UPCOMING_EXCEPTIONS);
  return {
    week: weekDates.map((date) => describeDate(gym, date)),
    upcoming: upcomingDates.map((date) => describeDate(gym, date)),
  };
}
