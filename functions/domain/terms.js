import { addDays, addDuration } from './calendar.js';

/** Returns the last covered day: add the whole duration, clamp to the month's last day, subtract a day. */
export function endDateFor(startDate, { durationUnit, durationCount }) {
  return addDays(addDuration(startDate, durationCount, durationUnit), -1);
}
