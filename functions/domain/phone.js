import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { normalizeDigits } from './digits.js';

// A German mobile number without its plus, which the library would read as one of the area code 0491.
const UNPREFIXED_GERMAN_MOBILE = /^491[5-7]\d{8,9}$/;

/** Returns `text` in E.164, or null. `countryCode` applies to numbers without an international prefix. */
export function parsePhone(text, countryCode) {
  const digits = normalizeDigits(text).trim();
  const bareDigits = digits.replace(/\D/g, '');
  if (countryCode === 'DE' && UNPREFIXED_GERMAN_MOBILE.test(bareDigits)) return `+${bareDigits}`;
  // People type the 00 prefix also in countries that dial out with another one.
  const spellings = [digits, digits.replace(/^00/, '+')];
  const phones = [...new Set(spellings)].map((spelling) => parsePhoneNumberFromString(spelling, countryCode));
  return phones.find((phone) => phone?.isPossible())?.number ?? null;
}

/** Formats an E.164 `phone` nationally when it belongs to `countryCode`, otherwise internationally. */
export function formatPhone(phone, countryCode) {
  const parsed = parsePhoneNumberFromString(phone);
  if (!parsed) return phone;
  return countryCode && parsed.country === countryCode
    ? parsed.formatNational()
    : parsed.formatInternational();
}
