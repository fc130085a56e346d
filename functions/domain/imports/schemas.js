import { z } from 'zod';
import { editableDetailsSchema } from '../customers/details.js';
import { MAX_TAGS_PER_CUSTOMER, tagSchema } from '../customers/tags.js';
import { MAX_PLAN_NAME_LENGTH, MAX_VISIT_LIMIT } from '../listings/plans.js';
import { amountMinorSchema } from '../money.js';
import { dateSchema, gymInputSchema, gymRequestSchema, idSchema } from '../schemas.js';
import { MAX_FILE_NAME_LENGTH, MAX_IMPORT_PLANS, MAX_IMPORT_ROWS, MAX_TERMS_PER_CUSTOMER } from './limits.js';

const phoneSchema = z
  .string()
  .regex(/^\+\d{4,20}$/, 'invalid_phone')
  .nullable();

const termSchema = z
  .object({
    planIndex: z.int().min(0),
    startDate: dateSchema,
    isStartAssumed: z.boolean().default(false),
    endDate: dateSchema,
    visitsLeft: z.int().min(0).max(MAX_VISIT_LIMIT).nullable(),
  })
  .refine(({ startDate, endDate }) => startDate <= endDate, 'invalid_date');

const recordSchema = editableDetailsSchema.extend({
  row: z.int().min(1),
  phone: phoneSchema,
  emergencyPhone: phoneSchema,
  tags: z.array(tagSchema).max(MAX_TAGS_PER_CUSTOMER),
  owedMinor: amountMinorSchema,
  terms: z.array(termSchema).max(MAX_TERMS_PER_CUSTOMER),
  isDistinct: z.boolean(),
});

const personSchema = recordSchema.pick({ row: true, name: true, phone: true, email: true });

const filePlanSchema = z.object({
  planId: idSchema.nullable(),
  name: z.string().trim().min(1).max(MAX_PLAN_NAME_LENGTH),
});

export const matchImportSchema = gymInputSchema.extend({
  people: z.array(personSchema).max(MAX_IMPORT_ROWS),
});

export const startImportSchema = gymRequestSchema
  .extend({
    fileName: z.string().max(MAX_FILE_NAME_LENGTH).nullable(),
    plans: z.array(filePlanSchema).max(MAX_IMPORT_PLANS),
    records: z.array(recordSchema).min(1).max(MAX_IMPORT_ROWS),
  })
  .refine(({ plans, records }) =>
    records.every(({ terms }) => terms.every(({ planIndex }) => planIndex < plans.length)),
  );

export const importInputSchema = gymInputSchema.extend({ importId: idSchema });
