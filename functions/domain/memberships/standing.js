// The customer fields that change with the calendar, derived from the customer document alone.
import { addDays, getEarliestDate, getInstant, getLatestDate, getLocalDate } from '../calendar.js';
import { getEndSortKey } from '../customers/listOptions.js';
import { findFreeze } from './membershipState.js';
import { containsDate, sortByField } from './schedule.js';
import { ABSENT_AFTER_DAYS, findLastTerm } from './summary.js';

export const EXPIRING_WITHIN_DAYS = 7;

/** Returns `{ usableTerm, frozenTerm, nextTerm }` on `date`; each may be null. */
export function selectTerms(terms, date) {
  const openTerms = terms.filter((term) => term.visitsLeft !== 0);
  const runningTerms = sortByField(openTerms, 'endDate').filter((term) => containsDate(term, date));
  const usableTerms = runningTerms.filter((term) => !findFreeze(term, date));
  return {
    // An unlimited membership is used first, then the pack that ends soonest.
    usableTerm: usableTerms.find((term) => term.visitsLeft === null) ?? usableTerms[0] ?? null,
    frozenTerm: runningTerms.find((term) => findFreeze(term, date)) ?? null,
    nextTerm: openTerms.find((term) => term.startDate > date) ?? null,
  };
}

/** Returns the first day of the unbroken cover that leads up to `startDate`. */
function getCoverStartDate(terms, startDate) {
  const previousDate = addDays(startDate, -1);
  const previousTerm = terms.find(
    (term) => term.startDate < startDate && term.lastCoveredDate >= previousDate,
  );
  return previousTerm ? getCoverStartDate(terms, previousTerm.startDate) : startDate;
}

function getAbsentFromDate({ terms, lastVisitAt, importDate }, usableTerm, { gym, today }) {
  const freezeEndDates = terms.flatMap((term) =>
    term.freezes.map((freeze) => getEarliestDate(freeze.endDate, term.endDate)),
  );
  const baselineDates = [
    getCoverStartDate(terms, usableTerm.startDate),
    lastVisitAt && getLocalDate(lastVisitAt, gym.timeZone),
    importDate,
    ...freezeEndDates.filter((date) => date < today),
  ];
  return addDays(getLatestDate(...baselineDates.filter(Boolean)), ABSENT_AFTER_DAYS);
}

function getExpiringFromDate(terms, today) {
  const lastTerm = findLastTerm(terms.filter((term) => !term.isDayPass && term.visitsLeft !== 0));
  return lastTerm && lastTerm.endDate >= today ? addDays(lastTerm.endDate, -EXPIRING_WITHIN_DAYS) : null;
}

function getNextChangeAt(terms, thresholdDates, { gym, today }) {
  const boundaryDates = terms
    .flatMap((term) => [term, ...term.freezes])
    .filter(({ endDate }) => endDate >= today)
    .flatMap(({ startDate, endDate }) => [startDate, addDays(endDate, 1)]);
  // A pack that was used up today stops counting as cover tomorrow, long before its end date.
  const lapseDates = terms.some((term) => term.lastCoveredDate === today) ? [addDays(today, 1)] : [];
  const futureDates = [...boundaryDates, ...lapseDates, ...thresholdDates].filter(
    (date) => date && date > today,
  );
  return futureDates.length > 0 ? getInstant(getEarliestDate(...futureDates), '00:00', gym.timeZone) : null;
}

function listFilters({ erasedAt, archivedAt, owedMinor }, states) {
  if (erasedAt) return [];
  if (archivedAt) return ['archived'];
  return ['all', ...states, ...(owedMinor > 0 ? ['owing'] : [])];
}

export function deriveStanding(customer, ruleContext) {
  const { terms } = customer;
  const { today } = ruleContext;
  const { usableTerm, frozenTerm, nextTerm } = selectTerms(terms, today);
  const lastTerm = findLastTerm(terms);
  const runningTerm = usableTerm ?? frozenTerm;
  const shownTerm = runningTerm ?? nextTerm ?? lastTerm;
  const expiringFromDate = runningTerm && getExpiringFromDate(terms, today);
  const absentFromDate = usableTerm && getAbsentFromDate(customer, usableTerm, ruleContext);
  // In order of precedence: the first state that holds is the standing.
  const conditions = {
    frozen: frozenTerm && !usableTerm,
    expiring: expiringFromDate && expiringFromDate <= today,
    absent: absentFromDate && absentFromDate <= today,
    active: usableTerm,
    upcoming: nextTerm && !runningTerm,
    expired: lastTerm && !runningTerm && !nextTerm,
    no_plan: !lastTerm,
  };
  const states = Object.keys(conditions).filter((state) => conditions[state]);
  return {
    standing: states[0],
    filters: listFilters(customer, states),
    planName: shownTerm?.planName ?? null,
    visitsLeft: shownTerm?.visitsLeft ?? null,
    frozenUntil: conditions.frozen ? findFreeze(frozenTerm, today).endDate : null,
    nextStartDate: nextTerm?.startDate ?? null,
    lastCoveredDate: lastTerm?.lastCoveredDate ?? null,
    endSortKey: getEndSortKey(lastTerm?.lastCoveredDate, today),
    lastMembershipId: lastTerm?.membershipId ?? null,
    lastPlanId: lastTerm?.planId ?? null,
    lastPlanName: lastTerm?.planName ?? null,
    nextChangeAt: getNextChangeAt(terms, [expiringFromDate, absentFromDate], ruleContext),
  };
}
