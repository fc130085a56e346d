import { z } from 'zod';
import { countDaysBetween } from '../calendar.js';
import { getInterval, listOpenRanges } from '../hours.js';
import { dateSchema, timeSchema } from '../schemas.js';
import { createOptionalTextSchema } from './optionalText.js';

export const MAX_RANGES_PER_DAY = 6;
export const MAX_SPECIAL_HOURS_ROWS = 120;
export const MAX_HOURS_NOTE_LENGTH = 200;

const weekdaySchema = z.int().min(0).max(6);
const labelSchema = createOptionalTextSchema(40);
const rangeSchema = z.object({
  open: timeSchema.default('00:00'),
  close: timeSchema.default('00:00'),
  closed: z.boolean().default(false),
});

/** Returns the reason why the `ranges` of one day are invalid, or null. */
export function findRangesProblem(ranges) {
  if (ranges.length > MAX_RANGES_PER_DAY) return 'too_many_ranges';
  const intervals = listOpenRanges(ranges).map((range) => getInterval(range));
  const hasOverlap = intervals.slice(1).some(({ start }, index) => start < intervals[index].end);
  return hasOverlap ? 'hours_overlap' : null;
}

function refineRanges(ranges, refinement) {
  const reason = findRangesProblem(ranges);
  if (reason) refinement.addIssue({ code: 'custom', message: reason });
}

function createDayRefinement(dayField) {
  return (rows, refinement) => {
    for (const day of new Set(rows.map((row) => row[dayField]))) {
      const ranges = rows.filter((row) => row[dayField] === day);
      refineRanges(ranges, refinement);
    }
  };
}

export const openingHoursSchema = z.object({
  hours: z
    .array(rangeSchema.extend({ day: weekdaySchema }))
    .max(7 * MAX_RANGES_PER_DAY, { abort: true })
    .superRefine(createDayRefinement('day'))
    .default([]),
  specialHours: z
    .array(
      rangeSchema.extend({
        date: dateSchema,
        label: labelSchema,
      }),
    )
    .max(MAX_SPECIAL_HOURS_ROWS, { error: 'too_many_special_hours', abort: true })
    .superRefine(createDayRefinement('date'))
    .default([]),
  hoursNote: createOptionalTextSchema(MAX_HOURS_NOTE_LENGTH),
});

const dayRangesSchema = z.array(rangeSchema).superRefine(refineRanges);

export const dayHoursFormSchema = z.object({
  days: z.array(weekdaySchema).min(1, 'weekday_required'),
  ranges: dayRangesSchema,
});

/** Returns the schema of a special period that ends no earlier than `today`. A null `endDate` means one day. */
export function createSpecialPeriodSchema(today) {
  return z
    .object({
      startDate: z.string('invalid_date').pipe(dateSchema),
      endDate: dateSchema.nullable(),
      label: labelSchema,
      ranges: dayRangesSchema,
    })
    .transform((period) => ({ ...period, endDate: period.endDate ?? period.startDate }))
    .refine(({ startDate, endDate }) => endDate >= startDate, {
      path: ['endDate'],
      error: 'special_hours_reversed',
    })
    .refine(({ endDate }) => endDate >= today, { path: ['startDate'], error: 'special_hours_past' })
    .refine(({ startDate, endDate }) => countDaysBetween(startDate, endDate) < MAX_SPECIAL_HOURS_ROWS, {
      path: ['endDate'],
      error: 'special_hours_too_long',
      params: { max: MAX_SPECIAL_HOURS_ROWS },
    });
}
