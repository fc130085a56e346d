// The server's settings. functions/.env.example describes each variable.
import { z } from 'zod';

const listSchema = z.string().transform((text) =>
  text
    .toUpperCase()
    .split(/[\s,]+/)
    .filter(Boolean),
);
const baseUrlSchema = z.url().transform((url) => url.replace(/\/$/, ''));
const countSchema = z.coerce.number().int().min(0);

const environmentSchema = z
  .object({
    HASH_SECRET: z.string().min(32),
    APP_URL: baseUrlSchema,
    APP_SCHEMES: listSchema.prefault('gymnook'),
    API_URL: baseUrlSchema,
    PHOTO_URL: baseUrlSchema.optional(),
    SMTP_URL: z.url().optional(),
    SMTP_USER: z.string().optional(),
    SMTP_PASSWORD: z.string().optional(),
    EMAIL_FROM: z.email().optional(),
    SMS_COUNTRIES: listSchema.default([]),
    SMS_DAILY_BUDGET: countSchema.default(1000),
    PHONE_CODE_DAILY_LIMIT: countSchema.default(1000),
  })
  .refine((values) => !values.SMTP_URL || values.EMAIL_FROM, {
    path: ['EMAIL_FROM'],
    error: 'Required with SMTP_URL',
  });

export function readSettings(environment) {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = environmentSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!result.success) throw new Error(`Invalid server settings:\n${z.prettifyError(result.error)}`);
  const values = result.data;
  return {
    hashSecret: values.HASH_SECRET,
    appUrl: values.APP_URL,
    appSchemes: values.APP_SCHEMES.map((scheme) => scheme.toLowerCase()),
    apiUrl: values.API_URL,
    photoUrl: values.PHOTO_URL ?? `${values.API_URL}/photo`,
    smtp: values.SMTP_URL
      ? {
          url: values.SMTP_URL,
          user: values.SMTP_USER,
          password: values.SMTP_PASSWORD,
          from: values.EMAIL_FROM,
        }
      : null,
    smsCountries: values.SMS_COUNTRIES,
    smsDailyBudget: values.SMS_DAILY_BUDGET,
    phoneCodeDailyLimit: values.PHONE_CODE_DAILY_LIMIT,
  };
}
