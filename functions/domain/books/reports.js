// Date ranges and their totals. A range is `{ startDate, endDate }`, both inclusive, or null for all time.
import { addDays, addDuration } from '../calendar.js';
import { getMonth } from '../memberships/totals.js';

const COUNTER_FIELDS = ['netMinor', 'paidMinor', 'refundedMinor', 'paymentCount'];

export const PAYMENT_METHODS = ['cash', 'card_online', 'other'];

/** The transaction states that each status filter selects. */
export const STATES_BY_STATUS_FILTER = {
  succeeded: ['succeeded', 'partly_refunded'],
  pending: ['pending'],
  failed: ['failed'],
  refunded: ['refunded', 'partly_refunded'],
  voided: ['voided'],
};

export function addMonths(month, monthCount) {
  return getMonth(addDuration(`${month}-01`, monthCount, 'month'));
}

function getMonthRange(month) {
  return { startDate: `${month}-01`, endDate: addDays(`${addMonths(month, 1)}-01`, -1) };
}

/** Each preset is a function of the gym's today. */
export const RANGE_PRESETS = {
  allTime: () => null,
  today: (today) => ({ startDate: today, endDate: today }),
  yesterday: (today) => ({ startDate: addDays(today, -1), endDate: addDays(today, -1) }),
  lastSevenDays: (today) => ({ startDate: addDays(today, -6), endDate: today }),
  thisMonth: (today) => getMonthRange(getMonth(today)),
  lastMonth: (today) => getMonthRange(addMonths(getMonth(today), -1)),
  thisYear: (today) => ({ startDate: `${today.slice(0, 4)}-01-01`, endDate: `${today.slice(0, 4)}-12-31` }),
};

export function listMonthDates(month) {
  const dayCount = Number(getMonthRange(month).endDate.slice(-2));
  return Array.from({ length: dayCount }, (_value, index) => addDays(`${month}-01`, index));
}

/** Returns the fewest periods that cover `range` within `months`: whole months, and days at its edges. */
export function listRangePeriods({ startDate, endDate }, months) {
  return months
    .filter((month) => month >= getMonth(startDate) && month <= getMonth(endDate))
    .flatMap((month) => {
      const dates = listMonthDates(month);
      const includedDates = dates.filter((date) => date >= startDate && date <= endDate);
      return includedDates.length === dates.length ? [month] : includedDates;
    });
}

function sumByKey(amountMaps) {
  const sums = {};
  for (const [key, amount] of amountMaps.flatMap((amounts) => Object.entries(amounts ?? {}))) {
    sums[key] = (sums[key] ?? 0) + amount;
  }
  return sums;
}

/** Adds gymTotals `documents`, whose counters are absent until first incremented. */
export function sumTotals(documents) {
  const sumCounter = (field) => documents.reduce((sum, totals) => sum + (totals[field] ?? 0), 0);
  return {
    ...Object.fromEntries(COUNTER_FIELDS.map((field) => [field, sumCounter(field)])),
    byMethod: sumByKey(documents.map(({ byMethod }) => byMethod)),
    byPlan: sumByKey(documents.map(({ byPlan }) => byPlan)),
  };
}
