import { z } from 'zod';

/** Returns a schema for trimmed text of at most `maxLength` that stores blank or missing text as null. */
export function createOptionalTextSchema(maxLength) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .nullish()
    .transform((text) => text || null);
}
