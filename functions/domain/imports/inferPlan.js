import { addDays } from '../calendar.js';
import { normalizeDigits } from '../digits.js';
import { MAX_DURATION_COUNT, planSchema } from '../listings/plans.js';
import { endDateFor } from '../terms.js';

const SAMPLE_SIZE = 50;
// The first entry is the default for terms that fit none.
const COMMON_DURATIONS = [
  ...[1, 2, 3, 4, 6].map((durationCount) => ({ durationUnit: 'month', durationCount })),
  ...[1, 2].map((durationCount) => ({ durationUnit: 'year', durationCount })),
  ...[1, 2, 4].map((durationCount) => ({ durationUnit: 'week', durationCount })),
  { durationUnit: 'day', durationCount: 1 },
];

const MONTH_COUNT = /(\d+)[ -]?(month|mes|monat|मही|माह|أشهر|اشهر|شهر|شهور)/;
const VISIT_COUNT = /\b([1-9]\d{0,2})[ -]?(clas|visit|sess?ion|pack|punch|er[ -]?karte|विज़िट|حصص|زيارات)/i;
// The first match wins, so "semi-annual" precedes "annual".
const NAMED_DURATIONS = [
  {
    pattern: /half[ -]?year|semi[ -]?annual|semestr|halbjahr|छमाही|अर्ध ?वार्षिक|نصف سنوي/,
    duration: { durationUnit: 'month', durationCount: 6 },
  },
  {
    pattern: /quarterly|trimestr|quartal|vierteljahr|तिमाही|त्रैमासिक|ربع سنوي/,
    duration: { durationUnit: 'month', durationCount: 3 },
  },
  {
    pattern: /annual|yearly|\b1[ -]?(year|año|jahr)|\banual|jahres|वार्षिक|सालाना|سنوي/,
    duration: { durationUnit: 'year', durationCount: 1 },
  },
  { pattern: /monthly|mensual|monat|मासिक|شهري/, duration: { durationUnit: 'month', durationCount: 1 } },
];

/** Returns the duration that a plan's `name` states, such as "Annual" or "Gold 6 months", or null. */
function parseNamedDuration(name) {
  const text = normalizeDigits(name).toLowerCase();
  const monthCount = Number(MONTH_COUNT.exec(text)?.[1]);
  if (monthCount >= 1 && monthCount <= MAX_DURATION_COUNT)
    return { durationUnit: 'month', durationCount: monthCount };
  return NAMED_DURATIONS.find(({ pattern }) => pattern.test(text))?.duration ?? null;
}

function inferDuration(name, terms) {
  // An assumed startDate is the import day or the endDate, so it says nothing about the plan's duration.
  const sampleTerms = terms.filter((term) => !term.isStartAssumed).slice(0, SAMPLE_SIZE);
  const fitCounts = COMMON_DURATIONS.map(
    (duration) => sampleTerms.filter((term) => hasDuration(term, duration)).length,
  );
  const maxFitCount = Math.max(...fitCounts);
  const bestFit = COMMON_DURATIONS[fitCounts.indexOf(maxFitCount)];
  // Where startDate is the day that a member joined, only a few terms fit a duration, and those by chance.
  return maxFitCount > sampleTerms.length / 2 ? bestFit : (parseNamedDuration(name) ?? bestFit);
}

// Other software often ends a month from 15 January on 15 February, one day later than Gymnook.
function hasDuration({ startDate, endDate }, duration) {
  const expectedEndDate = endDateFor(startDate, duration);
  return endDate === expectedEndDate || endDate === addDays(expectedEndDate, 1);
}

// The file holds the visits that are left. Only a `name` such as "10 Class Pack" tells how many were sold.
function inferVisitLimit(name, terms) {
  if (terms.some(({ visitsLeft }) => visitsLeft === null)) return null;
  const namedVisitCount = Number(VISIT_COUNT.exec(normalizeDigits(name))?.[1] ?? 1);
  return terms.reduce((limit, { visitsLeft }) => Math.max(limit, visitsLeft), namedVisitCount);
}

/** Returns plan fields that fit the imported `terms`. The plan has no price yet, so it is not listed. */
export function inferPlan(name, terms) {
  const visitLimit = inferVisitLimit(name, terms);
  return planSchema.parse({ name, ...inferDuration(name, terms), visitLimit, priceMinor: 0, listed: false });
}
