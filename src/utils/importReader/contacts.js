import { parsePhone } from '../../../functions/domain/phone.js';
import { emailSchema } from '../../../functions/domain/schemas.js';
import { countDigits } from './cells.js';

export const MIN_PHONE_DIGITS = 7;

const PHONE_SEPARATOR = /:::|[,;/|]| (?:or|oder|o) /;
// Excel shows a long number as 1.20256E+10 and saves it that way, without its last digits.
const SCIENTIFIC_NOTATION = /\dE\+?\d+$/i;
// Longer than a national number: a spreadsheet stored it as a number and dropped the plus.
const UNPREFIXED_INTERNATIONAL = /^[1-9]\d{11,14}$/;
// Staff type 000-000-0000 where their software requires a phone number.
const REPEATED_DIGIT = /^\D*(\d)(\D*\1)+$/;
const FLOAT_SUFFIX = /^(\d+)\.0$/;
const COUNTRY_PREFIX = /^(\+|00)\d\d/;
const MAX_CONTACT_LENGTH = 500;

function parseSinglePhone(text, countryCode) {
  const phone = parsePhone(text, countryCode);
  return phone ?? (UNPREFIXED_INTERNATIONAL.test(text) ? parsePhone(`+${text}`) : null);
}

// A slash also follows an area code, as in 06221/123456, so only a part as long as a number is one.
function splitPhones(text) {
  const parts = text.split(PHONE_SEPARATOR);
  return countDigits(parts[0].replace(COUNTRY_PREFIX, '')) >= MIN_PHONE_DIGITS ? parts : [text];
}

/** Returns `{ value, isComplete }`: the first phone in `text` or null, and whether `text` holds nothing else. */
export function extractPhone(text, countryCode) {
  if (text.length > MAX_CONTACT_LENGTH || SCIENTIFIC_NOTATION.test(text) || REPEATED_DIGIT.test(text))
    return { value: null, isComplete: false };
  const phones = splitPhones(text.replace(FLOAT_SUFFIX, '$1')).map((part) =>
    parseSinglePhone(part.trim(), countryCode),
  );
  return { value: phones.find(Boolean) ?? null, isComplete: phones.length === 1 && !/\p{L}/u.test(text) };
}

/** Returns `{ value, isComplete }` like extractPhone. Reads "Zoë <zoe@example.com>" and mailto: links too. */
export function extractEmail(text) {
  if (text.length > MAX_CONTACT_LENGTH) return { value: null, isComplete: false };
  const parts = text.split(/[,;:<>/|]/).filter((part) => part.includes('@'));
  const emails = parts.map((part) => emailSchema.safeParse(part.replace(/\.$/, '')).data);
  return { value: emails.find(Boolean) ?? null, isComplete: parts.length === 1 };
}
