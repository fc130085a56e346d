import { normalizeDigits } from '../../../functions/domain/digits.js';
import { getCurrencyDecimals, parseMoney } from '../../../functions/domain/money.js';

// "-20", "$-20" and "20.00-". The "29,-" and "1500/-" of whole amounts are not negative.
const MINUS_SIGN = /^(\D*)[-−–]|(\d)[-−–]$/;
const ACCOUNTING_NEGATIVE = /^(\D*)\((.+)\)$/;
// Database exports write money with four decimals.
const SURPLUS_ZEROS = /([.,]\d\d)00$/;
// A separator before one or two final digits, or after a lone zero, cannot group thousands.
const DECIMAL_SEPARATOR = /\d([.,])\d{1,2}\D*$|^0([.,])\d/;

/** Returns a language that has the decimal separator that `cell` shows, or null when it shows none. */
export function getAmountLanguage(cell) {
  const match = typeof cell === 'string' && DECIMAL_SEPARATOR.exec(normalizeDigits(cell));
  if (!match) return null;
  return (match[1] ?? match[2]) === ',' ? 'de' : 'en';
}

/** Returns the signed minor units of `value`, a text or a workbook number, or null. */
export function parseSignedAmount(value, currency, language) {
  if (typeof value === 'number') {
    return parseSignedAmount(value.toFixed(getCurrencyDecimals(currency)), currency, 'en');
  }
  const unsignedText = value.replace(ACCOUNTING_NEGATIVE, '$1$2').replace(MINUS_SIGN, '$1$2');
  const amountMinor = parseMoney(unsignedText.replace(SURPLUS_ZEROS, '$1'), currency, language);
  return amountMinor && unsignedText !== value ? -amountMinor : amountMinor;
}
