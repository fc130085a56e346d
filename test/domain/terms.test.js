import assert from 'node:assert/strict';
import { test } from 'node:test';
import { endDateFor } from '../../functions/domain/terms.js';

const CASES = [
  ['2027-01-31', 1, 'month', '2027-02-27'],
  ['2028-01-31', 1, 'month', '2028-02-28'],
  ['2027-02-01', 1, 'month', '2027-02-28'],
  ['2027-03-01', 1, 'month', '2027-03-31'],
  ['2027-01-31', 2, 'month', '2027-03-30'],
  ['2028-02-29', 1, 'year', '2029-02-27'],
  ['2027-03-13', 1, 'day', '2027-03-13'],
  ['2027-12-27', 2, 'week', '2028-01-09'],
];

for (const [startDate, durationCount, durationUnit, expected] of CASES) {
  test(`${durationCount} ${durationUnit} from ${startDate} ends on ${expected}`, () => {
    assert.equal(endDateFor(startDate, { durationUnit, durationCount }), expected);
  });
}
