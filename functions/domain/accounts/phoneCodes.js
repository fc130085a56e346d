import { z } from 'zod';
import { MINUTE_MS } from '../calendar.js';
import { normalizeDigits } from '../digits.js';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 5;
export const CODE_LIFETIME_MS = CODE_LIFETIME_MINUTES * MINUTE_MS;
export const MAX_CODE_ATTEMPTS = 5;
export const RESEND_DELAY_SECONDS = 30;

export const e164Schema = z.string().regex(/^\+\d{6,15}$/, 'invalid_phone');

export const phoneCodeSchema = z.object({
  phone: e164Schema,
  code: z.string().regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), 'wrong_code'),
});

/** Extracts the code from typed or pasted `text`, which may be the whole SMS. */
export function extractCode(text) {
  const normalizedText = normalizeDigits(text);
  const [wholeCode] = normalizedText.match(new RegExp(`\\d{${CODE_LENGTH}}`)) ?? [];
  return wholeCode ?? normalizedText.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
