import { z } from 'zod';
import { amountMinorSchema } from '../money.js';
import { dateSchema, gymRequestSchema, idSchema } from '../schemas.js';
import { MAX_ADDED_DAYS, MAX_NOTE_LENGTH } from './limits.js';
import { countRangeDays } from './schedule.js';

export const DESK_METHODS = ['cash', 'other'];

/** At least 128 bits as hex, a UUID or base64url. */
export const qrTokenSchema = z.string().regex(/^[\w-]{22,64}$/);

export const positiveAmountSchema = amountMinorSchema.min(1, 'amount_required');
export const dayCountSchema = z.int().min(1).max(MAX_ADDED_DAYS);
export const deskMethodSchema = z.enum(DESK_METHODS);

export const noteSchema = z
  .string()
  .trim()
  .max(MAX_NOTE_LENGTH)
  .nullish()
  .transform((note) => note || null);

const discountSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('amount'), value: amountMinorSchema }),
  z.object({ type: z.literal('percent'), value: z.number().min(0).max(100) }),
]);

export const dateRangeShape = { startDate: dateSchema, endDate: dateSchema };

export const closureSchema = z
  .object(dateRangeShape)
  .refine(({ startDate, endDate }) => startDate <= endDate, { path: ['endDate'], error: 'end_before_start' })
  .refine((range) => countRangeDays(range) <= MAX_ADDED_DAYS, {
    path: ['endDate'],
    error: 'period_too_long',
    params: { max: MAX_ADDED_DAYS },
  });

/** What a sale and a plan change share. A null `paidMinor` pays in full. */
export const saleShape = {
  planId: idSchema,
  qrToken: qrTokenSchema,
  discount: discountSchema.nullish(),
  waiveJoiningFee: z.boolean().default(false),
  method: deskMethodSchema,
  paidMinor: amountMinorSchema.nullish(),
  expectedTotalMinor: amountMinorSchema.nullish(),
};

export const customerRequestSchema = gymRequestSchema.extend({ customerId: idSchema });
