import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import {
  addMonths,
  listMonthDates,
  listRangePeriods,
  RANGE_PRESETS,
  sumTotals,
} from '../../../functions/domain/books/reports.js';
import { addDays } from '../../../functions/domain/calendar.js';

const MONTHS = Array.from({ length: 36 }, (_value, index) => addMonths('2027-01', index));

test('last month on 31 March of a leap year is the whole of February', () => {
  assert.deepEqual(RANGE_PRESETS.lastMonth('2028-03-31'), { startDate: '2028-02-01', endDate: '2028-02-29' });
});

test('a whole month inside a range is one period', () => {
  const periods = listRangePeriods({ startDate: '2027-01-31', endDate: '2027-03-01' }, MONTHS);
  assert.deepEqual(periods, ['2027-01-31', '2027-02', '2027-03-01']);
});

test("a range's periods cover each of its days once", () => {
  fc.assert(
    fc.property(fc.nat(500), fc.integer({ min: 1, max: 200 }), (startOffset, dayCount) => {
      const dates = Array.from({ length: dayCount }, (_value, index) =>
        addDays('2027-01-01', startOffset + index),
      );
      const periods = listRangePeriods({ startDate: dates[0], endDate: dates.at(-1) }, MONTHS);
      assert.deepEqual(
        periods.flatMap((period) => (MONTHS.includes(period) ? listMonthDates(period) : period)),
        dates,
      );
    }),
    { seed: 5 },
  );
});

test('absent counters are summed as zero', () => {
  const documents = [
    { netMinor: 500, byMethod: { cash: 500 } },
    { visitCount: 2 },
    { netMinor: -200, refundedMinor: 200, byMethod: { cash: -200 } },
  ];
  assert.deepEqual(sumTotals(documents), {
    netMinor: 300,
    paidMinor: 0,
    refundedMinor: 200,
    paymentCount: 0,
    byMethod: { cash: 300 },
    byPlan: {},
  });
});
