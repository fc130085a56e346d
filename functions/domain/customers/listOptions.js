// The filters and sort orders of the customer list.
import { countDaysBetween } from '../calendar.js';

export const CUSTOMER_FILTERS = [
  'all',
  'expiring',
  'owing',
  'absent',
  'active',
  'frozen',
  'expired',
  'no_plan',
  'archived',
];

export const CUSTOMER_SORTS = {
  name: { field: 'sortName', direction: 'asc' },
  endDate: { field: 'endSortKey', direction: 'asc' },
  lastVisit: { field: 'lastVisitAt', direction: 'desc' },
};

const NO_END_SORT_KEY = 1_000_000;

/** Orders those who end soonest first, then those who ended most recently, then those who never had a plan. */
export function getEndSortKey(lastCoveredDate, today) {
  if (!lastCoveredDate) return NO_END_SORT_KEY;
  const dayNumber = countDaysBetween('1899-12-31', lastCoveredDate);
  return lastCoveredDate >= today ? dayNumber : NO_END_SORT_KEY - dayNumber;
}
