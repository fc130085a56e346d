import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatDate, formatNumber } from '../../functions/domain/format.js';

test('a short German date does not end in a full stop', () => {
  assert.equal(formatDate('2027-10-22', 'de', 'dayMonth'), '22. Okt');
});

test('an Arabic date has Latin digits', () => assert.equal(formatDate('2027-10-22', 'ar'), '22 أكتوبر 2027'));

for (const [language, expected] of Object.entries({ de: '123.456,5', hi: '1,23,456.5', ar: '123,456.5' })) {
  test(`a number is grouped for "${language}"`, () =>
    assert.equal(formatNumber(123456.5, language, 1), expected));
}
