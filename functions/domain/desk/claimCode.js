// A claim code is 10 characters of Crockford's Base32 (50 bits), which has no letters that look like digits.
import { z } from 'zod';
import { normalizeDigits } from '../digits.js';

const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_LENGTH = 10;
const CODE_PATTERN = new RegExp(`^[${ALPHABET}]{${CODE_LENGTH}}$`);
const MAX_PASTED_LENGTH = 1000;

export function encodeClaimCode(bytes) {
  return Array.from(bytes.slice(0, CODE_LENGTH), (byte) => ALPHABET[byte % ALPHABET.length]).join('');
}

export function formatClaimCode(code) {
  return `${code.slice(0, CODE_LENGTH / 2)}-${code.slice(CODE_LENGTH / 2)}`;
}

export function getClaimUrl(appUrl, code) {
  return `${appUrl}/claim/${code}`;
}

/** Returns the code in `text`, which is a typed code or any text that holds a claim link, or null. */
export function parseClaimCode(text) {
  const typedCode = text.match(/\/claim\/([\w-]+)/)?.[1] ?? text;
  const code = normalizeDigits(typedCode.normalize('NFKC'))
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return CODE_PATTERN.test(code) ? code : null;
}

export const claimFormSchema = z.object({
  code: z
    .string()
    .trim()
    .min(1)
    .max(MAX_PASTED_LENGTH)
    .transform(parseClaimCode)
    .pipe(z.string('claim_code_malformed')),
});
