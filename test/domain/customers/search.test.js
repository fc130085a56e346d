import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import * as fc from 'fast-check';
import { EMPTY_CUSTOMER_DETAILS } from '../../../functions/domain/customers/details.js';
import {
  convertSearchToDetails,
  getDuplicateKeys,
  getSearchFields,
  getSearchKey,
  matchesSearch,
} from '../../../functions/domain/customers/search.js';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 300 };

/** Mirrors the app: the index selects candidates, and matchesSearch() filters them. */
function isFound(details, text) {
  const customer = { ...EMPTY_CUSTOMER_DETAILS, name: 'Zed', ...details };
  const { searchKeys } = getSearchFields(customer);
  const searchKey = getSearchKey(text);
  return (
    searchKey !== null && searchKeys[searchKey.kind].includes(searchKey.key) && matchesSearch(customer, text)
  );
}

describe('customer search', () => {
  const matchingCases = [
    [{ name: 'José Márquez' }, ['jose', 'marq', 'JOSÉ M', 'marquez jose', ' j  m ']],
    [{ name: 'Bjørn Lund' }, ['bjorn', 'Bjørn']],
    [{ name: 'Łukasz Nowak' }, ['lukasz']],
    [{ name: "Anne-Marie O'Brien" }, ['marie', 'anne-marie', 'obrien', 'o’brien', 'brien', 'anne brien']],
    [{ name: 'María de la Cruz Ortega' }, ['maria ortega', 'de la cruz']],
    [{ name: 'Hubert Wolfeschlegelsteinhausen' }, ['wolfeschlegelsteinhausen']],
    [{ name: 'أحمد الخطيب' }, ['احمد', 'الخط', 'خطيب']],
    [{ name: 'प्रिया शर्मा' }, ['प्रि', 'शर्मा']],
    [{ name: 'Алёна Иванова' }, ['алена', 'ИВАН']],
    [{ name: '山田太郎' }, ['山田', '太郎', '山田 太郎']],
    [{ name: '김 민준' }, ['김민준', '민준']],
    [
      { phone: '+12025550143' },
      ['2025550143', '(202) 555', '0143', '+1 202-555-0143', '555-01', '20', '٠١٤٣'],
    ],
    [{ email: '84521@example.com' }, ['84521@ex']],
    [{ phone: '+4915123456789' }, ['0151 234', '0049 151 23456789', '1512', '789']],
    [{ email: 'amara.okafor+gym@example.com' }, ['amara', 'Amara.Ok', 'amara.okafor+gym@example.com']],
  ];
  for (const [details, texts] of matchingCases) {
    for (const text of texts) {
      it(`finds ${Object.values(details)} by "${text}"`, () => assert.equal(isFound(details, text), true));
    }
  }

  const nonMatchingCases = [
    [{ name: 'José Márquez' }, ['arquez', 'jose marquis', 'jose jose', 'jose marquez junior', '', '?!']],
    [{ phone: '+12025550143' }, ['3035550143', '0144']],
    [{ email: 'amara.okafor+gym@example.com' }, ['amara.okafor+gym@example.org']],
  ];
  for (const [details, texts] of nonMatchingCases) {
    for (const text of texts) {
      it(`does not find ${Object.values(details)} by "${text}"`, () =>
        assert.equal(isFound(details, text), false));
    }
  }

  it('finds any name by prefixes of any of its words, in any order', () => {
    const wordArbitrary = fc.string({ unit: fc.constantFrom(...'abÉøłßшن'), minLength: 1, maxLength: 16 });
    const caseArbitrary = fc
      .array(fc.tuple(wordArbitrary, fc.integer({ min: 1, max: 16 })), { minLength: 1, maxLength: 5 })
      .chain((parts) => fc.tuple(fc.constant(parts), fc.shuffledSubarray(parts, { minLength: 1 })));
    const property = fc.property(caseArbitrary, ([parts, typedParts]) => {
      const name = parts.map(([word]) => word).join(' ');
      return isFound({ name }, typedParts.map(([word, length]) => word.slice(0, length)).join(' '));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('stores no keys for an erased customer', () => {
    assert.deepEqual(getSearchFields(EMPTY_CUSTOMER_DETAILS), {
      sortName: '',
      searchKeys: { word: [], pair: [], phoneEnds: [], fourDigits: [], sevenDigits: [], exact: [] },
      tagKeys: [],
    });
  });

  it('gives a name the same duplicate key in any word order, case or accents', () => {
    assert.deepEqual(getDuplicateKeys({ name: 'MARQUEZ, Jose' }), getDuplicateKeys({ name: 'José Márquez' }));
  });
});

describe('convertSearchToDetails', () => {
  const CASES = [
    [' walt  McKay ', { name: 'Walt McKay' }],
    ['(202) 555-0143', { phone: '(202) 555-0143' }],
    ['walt@example.com', { email: 'walt@example.com' }],
    ['', {}],
  ];
  for (const [text, expected] of CASES) {
    it(`reads "${text}" as ${JSON.stringify(expected)}`, () =>
      assert.deepEqual(convertSearchToDetails(text), { name: '', phone: '', email: '', ...expected }));
  }
});
