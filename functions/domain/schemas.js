// Schema building blocks. A zod message is a reason code, so forms and endpoints share one translation.
import { z } from 'zod';
import { isValidDate } from './calendar.js';
import { LANGUAGE_CODES } from './languages.js';

// Excludes '/' and Firestore's reserved __name__ form, so an id can never address another path.
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

export const dateSchema = z
  .string()
  .refine((date) => isValidDate(date) && date >= '1900-01-01' && date <= '2199-12-31', 'invalid_date');

export const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'invalid_time');

export const languageSchema = z.enum(LANGUAGE_CODES);

// An address copied from a contact card can carry invisible direction marks.
export const emailSchema = z
  .string()
  .overwrite((text) => text.replace(/\p{Cf}/gu, ''))
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('invalid_email'));

/** The base of every owner endpoint's input. */
export const gymInputSchema = z.object({ gymId: idSchema });

/** The base of every owner endpoint that must take effect once, however often it is sent. */
export const gymRequestSchema = gymInputSchema.extend({ requestId: idSchema });

/** Converts a zod issue to `{ reason, details }`, with a generic reason where the schema names none. */
export function describeIssue(issue) {
  const details = { field: issue.path.join('.'), ...issue.params };
  if (issue.minimum !== undefined) details.min = Number(issue.minimum);
  if (issue.maximum !== undefined) details.max = Number(issue.maximum);
  return { reason: getIssueReason(issue), details };
}

function getIssueReason({ message, code, origin, minimum }) {
  if (/^[a-z][a-z0-9_]*$/.test(message)) return message;
  if (code === 'too_big' && origin === 'string') return 'text_too_long';
  if (code === 'too_big') return origin === 'array' ? 'too_many_items' : 'number_too_large';
  if (code === 'too_small' && origin === 'string') return minimum === 1 ? 'required' : 'text_too_short';
  if (code === 'too_small') return origin === 'array' ? 'required' : 'number_too_small';
  return 'invalid_input';
}
