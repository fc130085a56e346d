import { z } from 'zod';
import { addDays } from '../calendar.js';
import { isDayPass } from '../memberships/membershipState.js';
import { idSchema } from '../schemas.js';
import { channelSchema } from './routing.js';
import { templateSchema } from './template.js';

export const MAX_RECIPIENT_COUNT = 500;
export const MAX_OUTREACHES_PER_DAY = 3;
const MAX_AUDIENCE_DAYS = 365;
export const MAX_SCHEDULE_DAYS = 90;
export const AUDIENCE_TYPES = ['expiring', 'expired', 'active'];

export const audienceDaysSchema = z.int().min(1).max(MAX_AUDIENCE_DAYS);

const planIdSchema = idSchema.nullable().default(null);

export const audienceSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['expiring', 'expired']), days: audienceDaysSchema, planId: planIdSchema }),
  z.object({ type: z.literal('active'), days: z.null().default(null), planId: planIdSchema }),
]);

/** A null `scheduledAt` sends at once. */
export const outreachSchema = z.object({
  audience: audienceSchema,
  channel: channelSchema,
  template: templateSchema,
  scheduledAt: z.int().nullable().default(null),
});

/** Narrows the gym's reminder-eligible `plans` to those of `audience`. A day pass never counts as expiring. */
export function selectAudiencePlans(plans, { type, planId }) {
  return plans.filter((plan) => (!planId || plan.id === planId) && !(type === 'expiring' && isDayPass(plan)));
}

/** Returns the value of `customers.filters` and the range of last covered days that define `audience`. */
export function getAudienceCriteria({ type, days }, today) {
  if (type === 'expiring') return { filter: 'all', fromDate: today, toDate: addDays(today, days) };
  if (type === 'expired')
    return { filter: 'all', fromDate: addDays(today, -days), toDate: addDays(today, -1) };
  return { filter: 'active', fromDate: today, toDate: null };
}

/** Returns the stored status, or 'cancelled'. */
export function getOutreachState({ status, cancelledAt }) {
  return cancelledAt ? 'cancelled' : status;
}
