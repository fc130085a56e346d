import { z } from 'zod';
import { getInterval, listOpenRanges } from '../hours.js';
import { dateSchema, timeSchema } from '../schemas.js';
import { createOptionalTextSchema } from './optionalText.js';

export const MAX_RANGES_PER_DAY = 6;
export const MAX_SPECIAL_HOURS_ROWS = 120;
export const MAX_SPECIAL_HOURS_LABEL_LENGTH = 40;
export const MAX_HOURS_NOTE_LENGTH = 200;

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

function createDayRefinement(dayField) {
  return (rows, refinement) => {
    for (const day of new Set(rows.map((row) => row[dayField]))) {
      const reason = findRangesProblem(rows.filter((row) => row[dayField] === day));
      if (reason) refinement.addIssue({ code: 'custom', message: reason });
    }
  };
}

export const openingHoursSchema = z.object({
  hours: z
    .array(rangeSchema.extend({ day: z.int().min(0).max(6) }))
    .max(7 * MAX_RANGES_PER_DAY, { abort: true })
    .superRefine(createDayRefinement('day'))
    .default([]),
  specialHours: z
    .array(
      rangeSchema.extend({
        date: dateSchema,
        label: createOptionalTextSchema(MAX_SPECIAL_HOURS_LABEL_LENGTH),
      }),
    )
    .max(MAX_SPECIAL_HOURS_ROWS, { error: 'too_many_special_hours', abort: true })
    .superRefine(createDayRefinement('date'))
    .default([]),
  hoursNote: createOptionalTextSchema(MAX_HOURS_NOTE_LENGTH),
});
