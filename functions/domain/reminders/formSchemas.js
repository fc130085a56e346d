// Converts what the editors hold, where numbers are text, to the endpoints' input.
import { z } from 'zod';
import { getInstant } from '../calendar.js';
import { parseWholeNumber } from '../digits.js';
import { dateSchema, timeSchema } from '../schemas.js';
import { audienceDaysSchema, audienceSchema, outreachSchema } from './outreach.js';
import { ruleSchema } from './rules.js';

const dayCountTextSchema = z.string().transform(parseWholeNumber).pipe(z.number('invalid_day_count'));

export const ruleFormSchema = ruleSchema.extend({
  offsetDays: dayCountTextSchema.pipe(ruleSchema.shape.offsetDays),
});

export const audienceFormSchema = z.preprocess(
  (audience) => (audience.type === 'active' ? { ...audience, days: null } : audience),
  z.looseObject({ days: dayCountTextSchema.pipe(audienceDaysSchema).nullable() }).pipe(audienceSchema),
);

const scheduleSchema = z.discriminatedUnion('isLater', [
  z.object({ isLater: z.literal(false) }),
  z.object({
    isLater: z.literal(true),
    date: z.string('invalid_date').pipe(dateSchema),
    time: z.string('invalid_time').pipe(timeSchema),
  }),
]);

export function createOutreachFormSchema(timeZone) {
  return outreachSchema
    .extend({ audience: audienceFormSchema, schedule: scheduleSchema })
    .transform(({ schedule, ...outreach }) => ({
      ...outreach,
      scheduledAt: schedule.isLater ? getInstant(schedule.date, schedule.time, timeZone) : null,
    }));
}
