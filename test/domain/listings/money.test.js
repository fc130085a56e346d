import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import * as fc from 'fast-check';
import { LANGUAGE_CODES } from '../../../functions/domain/languages.js';
import {
  createMoneyTextSchema,
  formatMoney,
  formatMoneyInput,
  MAX_AMOUNT_MINOR,
  parseMoney,
} from '../../../functions/domain/money.js';
import { describeIssue } from '../../../functions/domain/schemas.js';

// [text, currency, language, expected minor units]
const PARSE_CASES = [
  ['19.99', 'USD', 'en', 1999],
  ['29,90', 'EUR', 'de', 2990],
  ['29,90', 'EUR', 'en', 2990],
  ['29.9', 'EUR', 'de', 2990],
  ['29,- €', 'EUR', 'de', 2900],
  ['30 Euro', 'EUR', 'de', 3000],
  ['$1,200', 'USD', 'en', 120_000],
  ['1.200', 'EUR', 'de', 120_000],
  ['1.200,50', 'EUR', 'en', 120_050],
  ['1,200.50', 'USD', 'de', 120_050],
  ['1\u202f200,50\u00a0€', 'EUR', 'es', 120_050],
  ['CHF 1’200.50', 'CHF', 'de', 120_050],
  ['Rs. 1,20,000/-', 'INR', 'hi', 12_000_000],
  ['₹१५००', 'INR', 'hi', 150_000],
  [' 49 usd ', 'USD', 'en', 4900],
  ['49.', 'USD', 'en', 4900],
  ['.5', 'USD', 'en', 50],
  ['$.50', 'USD', 'en', 50],
  ['0', 'USD', 'en', 0],
  ['7000', 'JPY', 'en', 7000],
  ['７，０００円', 'JPY', 'en', 7000],
  ['7.000', 'JPY', 'en', 7000],
  ['7000.00', 'JPY', 'en', 7000],
  ['12.500', 'KWD', 'en', 12_500],
  ['12,500', 'KWD', 'de', 12_500],
  ['12,500', 'KWD', 'en', 12_500_000],
  ['١٢٫٥٠٠ د.ك', 'KWD', 'ar', 12_500],
  ['150،50', 'SAR', 'ar', 15_050],
  ['150 ريال', 'SAR', 'ar', 15_000],
  ['Dhs 150', 'AED', 'en', 15_000],
  ['रु. 500', 'INR', 'hi', 50_000],
  ['रु.50', 'INR', 'hi', 5000],
  ['1500 रुपये', 'INR', 'hi', 150_000],
  ['\u202d49.90\u202c', 'USD', 'en', 4990],
  ['', 'USD', 'en', null],
  ['free', 'USD', 'en', null],
  ['-5', 'USD', 'en', null],
  ['1e3', 'USD', 'en', null],
  ['5k', 'USD', 'en', null],
  ['10-20', 'USD', 'en', null],
  ['10.-20', 'USD', 'en', null],
  ['12 50', 'USD', 'en', null],
  ['1,2,3', 'USD', 'en', null],
  ['1.200.50', 'USD', 'en', null],
  ['19.999', 'USD', 'en', null],
  ['70.5', 'JPY', 'en', null],
  ['€30', 'USD', 'en', null],
  ['99999999999999999', 'USD', 'en', null],
];

const amountArbitraries = [
  fc.integer({ min: 0, max: MAX_AMOUNT_MINOR }),
  fc.constantFrom('USD', 'EUR', 'INR', 'CAD', 'JPY', 'KWD'),
  fc.constantFrom(...LANGUAGE_CODES),
];

describe('parseMoney', () => {
  for (const [text, currency, language, expected] of PARSE_CASES) {
    test(`"${text}" in ${currency} (${language}) is ${expected}`, () => {
      assert.equal(parseMoney(text, currency, language), expected);
    });
  }

  for (const format of [formatMoney, formatMoneyInput]) {
    test(`inverts ${format.name}`, () => {
      const property = fc.property(...amountArbitraries, (amountMinor, currency, language) => {
        assert.equal(parseMoney(format(amountMinor, currency, language), currency, language), amountMinor);
      });
      fc.assert(property, { seed: 1, numRuns: 500 });
    });
  }
});

describe('formatMoney', () => {
  test('uses the ISO 4217 decimals where Intl has fewer', () => {
    assert.match(formatMoney(12_500, 'IQD', 'en'), /12\.500$/);
  });

  test('trimZeros omits only the fraction of a whole amount', () => {
    assert.equal(formatMoney(4900, 'USD', 'en', { trimZeros: true }), '$49');
    assert.equal(formatMoney(4990, 'USD', 'en', { trimZeros: true }), '$49.90');
  });
});

describe('createMoneyTextSchema', () => {
  const getIssue = (text) =>
    describeIssue(createMoneyTextSchema('EUR', 'de').safeParse(text).error.issues[0]);

  test('requires an amount', () => {
    assert.equal(getIssue(' ').reason, 'required');
  });

  test('gives an example in the notation of the language', () => {
    assert.equal(getIssue('1,200').details.example, '49,90');
  });

  test('reads a blank optional amount as 0', () => {
    assert.equal(createMoneyTextSchema('EUR', 'de', { isOptional: true }).parse(''), 0);
  });
});
