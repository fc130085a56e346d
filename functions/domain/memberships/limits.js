import { addDuration } from '../calendar.js';
import { assertReason } from '../ReasonError.js';
import { countRangeDays } from './schedule.js';

export const MAX_ADDED_DAYS = 366;
export const MAX_NOTE_LENGTH = 200;
export const REFUND_WINDOW_DAYS = 180;

const MAX_PAST_YEARS = 5;
const MAX_FUTURE_YEARS = 40;

/** Returns the range of dates that an owner may enter, which catches a mistyped year. */
function getAllowedDateRange(today) {
  return {
    startDate: addDuration(today, -MAX_PAST_YEARS, 'year'),
    endDate: addDuration(today, MAX_FUTURE_YEARS, 'year'),
  };
}

export function assertDateInRange(date, { today }) {
  const { startDate, endDate } = getAllowedDateRange(today);
  assertReason(startDate <= date && date <= endDate, 'date_out_of_range');
}

export function assertValidPause(range) {
  assertReason(range.startDate <= range.endDate, 'end_before_start');
  assertReason(countRangeDays(range) <= MAX_ADDED_DAYS, 'period_too_long', { max: MAX_ADDED_DAYS });
}

/** Refuses with `reason`, naming `limitMinor`, if `amountMinor` exceeds it. */
export function assertAmountWithin(amountMinor, limitMinor, reason, { gym }) {
  assertReason(amountMinor <= limitMinor, reason, { amountMinor: limitMinor, currency: gym.currency });
}
