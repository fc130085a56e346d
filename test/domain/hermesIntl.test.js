// The domain under the limits of Hermes's Intl on iOS.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getWallClock, isValidTimeZone } from '../../functions/domain/calendar.js';
import { formatNumber } from '../../functions/domain/format.js';
import { getLocale } from '../../functions/domain/languages.js';

test('reads the wall clock of Asia/Kolkata where the system lists only Asia/Calcutta', (context) => {
  const { DateTimeFormat } = Intl;
  context.mock.method(Intl, 'DateTimeFormat', function createFormatter(locale, options) {
    if (options.timeZone === 'Asia/Kolkata') throw new RangeError('Incorrect timeZone information provided');
    return new DateTimeFormat(locale, options);
  });

  const { date, time } = getWallClock(Date.parse('2027-01-31T20:00Z'), 'Asia/Kolkata');

  assert.deepEqual([date, time], ['2027-02-01', '01:30']);
});

test('an unknown zone without an equivalent is invalid', () => {
  assert.equal(isValidTimeZone('Asia/Atlantis'), false);
});

test('Arabic numbers keep Latin digits and separators where locale extensions are ignored', () => {
  const { baseName } = new Intl.Locale(getLocale('ar'));

  assert.equal(new Intl.NumberFormat(baseName).format(1234.5), '1,234.5');
  assert.equal(formatNumber(1234.5, 'ar', 1), '1,234.5');
});
