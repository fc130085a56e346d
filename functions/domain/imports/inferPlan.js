import { addDays } from '../calendar.js';
import { planSchema } from '../listings/plans.js';
import { endDateFor } from '../terms.js';

const SAMPLE_SIZE = 50;
// The first entry is the default for terms that fit none.
const COMMON_DURATIONS = [
  ...[1, 2, 3, 4, 6].map((durationCount) => ({ durationUnit: 'month', durationCount })),
  ...[1, 2].map((durationCount) => ({ durationUnit: 'year', durationCount })),
  ...[1, 2, 4].map((durationCount) => ({ durationUnit: 'week', durationCount })),
  { durationUnit: 'day', durationCount: 1 },
];

function inferDuration(terms) {
  // An assumed startDate is the import day or the endDate, so it says nothing about the plan's duration.
  const sampleTerms = terms.filter((term) => !term.isStartAssumed).slice(0, SAMPLE_SIZE);
  const fitCounts = COMMON_DURATIONS.map(
    (duration) => sampleTerms.filter((term) => hasDuration(term, duration)).length,
  );
  return COMMON_DURATIONS[fitCounts.indexOf(Math.max(...fitCounts))];
}

// Other software often ends a month from 15 January on 15 February, one day later than Gymnook.
function hasDuration({ startDate, endDate }, duration) {
  const expectedEndDate = endDateFor(startDate, duration);
  return endDate === expectedEndDate || endDate === addDays(expectedEndDate, 1);
}

/** Returns plan fields that fit the imported `terms`. The plan has no price yet, so it is not listed. */
export function inferPlan(name, terms) {
  const isPack = terms.every(({ visitsLeft }) => visitsLeft !== null);
  const visitLimit = isPack ? terms.reduce((limit, { visitsLeft }) => Math.max(limit, visitsLeft), 1) : null;
  return planSchema.parse({ name, ...inferDuration(terms), visitLimit, priceMinor: 0, listed: false });
}
