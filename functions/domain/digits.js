// Arabic-Indic, Persian, Devanagari and full-width digits.
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0xff10];
const NON_ASCII_DIGIT = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\uff10-\uff19]/g;

export function normalizeDigits(text) {
  return text.replace(NON_ASCII_DIGIT, (digit) => {
    const codePoint = digit.codePointAt(0);
    return String(codePoint - ZERO_CODE_POINTS.find((zero) => codePoint < zero + 10));
  });
}

/** Returns the non-negative integer that `text` spells in any supported digits, or null. */
export function parseWholeNumber(text) {
  const digits = normalizeDigits(text).trim();
  return /^\d{1,9}$/.test(digits) ? Number(digits) : null;
}
