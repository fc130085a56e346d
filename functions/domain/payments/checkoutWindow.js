import { addDays, MINUTE_MS } from '../calendar.js';
import { getDefaultStartDate } from '../memberships/sale.js';
import { assertReason } from '../ReasonError.js';

export const MAX_START_DELAY_DAYS = 30;
export const CHECKOUT_TIMEOUT_MS = 30 * MINUTE_MS;

/** Returns the start dates that a buyer may choose, or refuses with the date on which renewal opens. */
export function getStartDateRange(summary, today) {
  const minStartDate = getDefaultStartDate(summary, today);
  const maxStartDate = addDays(today, MAX_START_DELAY_DAYS);
  const date = addDays(minStartDate, -MAX_START_DELAY_DAYS);
  assertReason(minStartDate <= maxStartDate, 'renewal_not_open', { date });
  return { minStartDate, maxStartDate };
}
