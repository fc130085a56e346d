// Amounts are integer minor units. Decimals come from the ISO 4217 table, because Intl's differ by platform.
import { currencies } from 'countries-list/currencies';
import { z } from 'zod';
import { normalizeDigits } from './digits.js';
import { formatNumber, getFormatter } from './format.js';
import { getLocale } from './languages.js';
import { isRightToLeft } from './textDirection.js';

export const MAX_AMOUNT_MINOR = 999_999_999_999;

const EXAMPLE_AMOUNT_MINOR = 4990;
const MAX_TEXT_LENGTH = 100;

// Everyday spellings that the ISO table does not list.
const EXTRA_CURRENCY_LABELS = {
  AED: ['Dh', 'Dhs', 'درهم'],
  CHF: ['Fr'],
  CNY: ['元'],
  EGP: ['LE', 'جنيه'],
  INR: ['Rs', 'रु', 'रुपये', 'रुपए'],
  JPY: ['円'],
  KWD: ['KD', 'دينار'],
  SAR: ['SR', 'ريال'],
};

// Direction marks and zero-width spaces, which pasted text carries.
const FORMAT_CHARACTER = /\p{Cf}/gu;
// "29,-" and "1500/-" mean a whole amount.
const WHOLE_AMOUNT_SUFFIX = /(\d)[.,/][-–]+(?=\D*$)/;
// A full stop after a letter belongs to the label ("Rs.500"); after a symbol it starts the fraction ("$.50").
const LABELLED_NUMBER = /^(\D*[\p{L}\p{M}]\.|\D*?[^\d\s.,])?\s*([.,]?\d(?:[\d.,' ]*\d)?)[.,]?\s*(\D*)$/u;
// Groups of three, or India's groups of two before the last three, with one separator throughout.
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,' ])(?:(?:\d{3}\1)*|(?:\d{2}\1)+)\d{3}$/;

export const currencySchema = z
  .string()
  .refine((code) => Object.hasOwn(currencies, code), 'invalid_currency');

export const amountMinorSchema = z
  .int('invalid_amount')
  .min(0, 'invalid_amount')
  .max(MAX_AMOUNT_MINOR, 'invalid_amount');

export function getCurrencyDecimals(currency) {
  return currencies[currency].decimals;
}

export function getCurrencySymbol(currency) {
  return currencies[currency].symbol;
}

function getDecimalSeparator(language) {
  return formatNumber(0.5, language, 1)[1];
}

function normalizeLabel(label) {
  return label.normalize('NFKC').toLowerCase().replace(/[.\s]/g, '');
}

function isCurrencyLabel(label, currency) {
  const { name, native, symbol, symbolNative } = currencies[currency];
  const unitName = name.split(' ').at(-1);
  const symbols = [symbol, symbolNative, currency[0] + symbol, currency.slice(0, 2) + symbol];
  const names = [
    currency,
    name,
    native,
    unitName,
    `${unitName}s`,
    ...(EXTRA_CURRENCY_LABELS[currency] ?? []),
  ];
  return [...symbols, ...names].map(normalizeLabel).includes(normalizeLabel(label));
}

/** Returns the digits and separators of `text`, or null if anything but `currency` surrounds them. */
function extractNumber(text, currency) {
  const match = normalizeDigits(text.normalize('NFKC'))
    .replace(FORMAT_CHARACTER, '')
    .replace(/٫/g, '.')
    .replace(/،/g, ',')
    .replace(/[٬’]/g, "'")
    .replace(/\s+/g, ' ')
    .replace(WHOLE_AMOUNT_SUFFIX, '$1')
    .trim()
    .match(LABELLED_NUMBER);
  if (!match) return null;
  const [, prefix, number, suffix] = match;
  return [prefix, suffix].every((label) => !label || isCurrencyLabel(label, currency)) ? number : null;
}

function splitNumber(number, decimals, language) {
  const [, integer, separator, fraction] = number.match(/^(.*)([.,])(\d+)$/) ?? [];
  if (!separator || integer.includes(separator)) return { integer: number, fraction: '' };
  // "12.500" is valid both grouped and as a fraction, so the language's decimal separator decides.
  const canBeFraction = decimals > 0 && separator === getDecimalSeparator(language);
  const isGrouped = GROUPED_INTEGER.test(number) && !canBeFraction;
  return isGrouped ? { integer: number, fraction: '' } : { integer, fraction };
}

/** Returns the minor units that `text` spells, or null if it is not an unambiguous amount of `currency`. */
export function parseMoney(text, currency, language) {
  const number = text.length <= MAX_TEXT_LENGTH ? extractNumber(text, currency) : null;
  if (number === null) return null;
  const decimals = getCurrencyDecimals(currency);
  const { integer, fraction } = splitNumber(number, decimals, language);
  const isValidInteger = /^\d*$/.test(integer) || GROUPED_INTEGER.test(integer);
  // Spreadsheets append ".00" to currencies that have no decimals.
  const isValidFraction = fraction.length <= decimals || /^00?$/.test(fraction);
  if (!isValidInteger || !isValidFraction) return null;
  const amountMinor = Number(integer.replace(/\D/g, '') + fraction.padEnd(decimals, '0').slice(0, decimals));
  return amountMinor <= MAX_AMOUNT_MINOR ? amountMinor : null;
}

/** Formats `amountMinor` with its currency symbol. `trimZeros` omits the fraction of a whole amount. */
export function formatMoney(amountMinor, currency, language, { trimZeros = false } = {}) {
  const decimals = getCurrencyDecimals(currency);
  const amount = amountMinor / 10 ** decimals;
  const fractionDigits = trimZeros && Number.isInteger(amount) ? 0 : decimals;
  const text = getFormatter(Intl.NumberFormat, getLocale(language), {
    style: 'currency',
    currency,
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  }).format(amount);
  // Without the left-to-right mark, right-to-left text lays "US$" out as "$US".
  return isRightToLeft(language) ? text.replace(/[A-Z]\p{Sc}$/u, '$&\u200e') : text;
}

/** Formats `amountMinor` for a text input: no symbol, no grouping, and the language's decimal separator. */
export function formatMoneyInput(amountMinor, currency, language) {
  const decimals = getCurrencyDecimals(currency);
  return (amountMinor / 10 ** decimals).toFixed(decimals).replace('.', getDecimalSeparator(language));
}

/** Returns a schema that converts typed text to minor units. With `isOptional`, blank text is 0. */
export function createMoneyTextSchema(currency, language, { isOptional = false } = {}) {
  return z
    .string()
    .trim()
    .min(isOptional ? 0 : 1)
    .transform((text) => (text === '' ? 0 : parseMoney(text, currency, language)))
    .refine((amountMinor) => amountMinor !== null, {
      error: 'unreadable_amount',
      params: { currency, example: formatMoneyInput(EXAMPLE_AMOUNT_MINOR, currency, language) },
    });
}
