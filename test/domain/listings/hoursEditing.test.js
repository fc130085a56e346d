import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addRange,
  getDayRanges,
  listSpecialPeriods,
  removePastSpecialHours,
  setDayRanges,
  setSpecialPeriod,
} from '../../../functions/domain/listings/hoursEditing.js';
import {
  createSpecialPeriodSchema,
  findRangesProblem,
} from '../../../functions/domain/listings/hoursSchema.js';

const MORNING = { open: '07:30', close: '12:00' };
const EVENING = { open: '17:00', close: '01:00' };
const CLOSURE = { startDate: '2027-12-24', endDate: '2027-12-26', label: 'Christmas', ranges: [] };

test('setDayRanges copies the ranges to each day in time order', () => {
  const hours = setDayRanges([], [1, 3], [EVENING, MORNING]);
  assert.deepEqual(getDayRanges(hours, 1), [MORNING, EVENING]);
  assert.deepEqual(getDayRanges(hours, 3), [MORNING, EVENING]);
});

test('setDayRanges keeps the other days', () => {
  const hours = setDayRanges(setDayRanges([], [1, 2], [MORNING]), [2], []);
  assert.deepEqual(
    hours.filter((row) => !row.closed),
    [{ day: 1, ...MORNING, closed: false }],
  );
});

test('addRange opens an hour after the last range', () => {
  assert.deepEqual(addRange([MORNING]), [MORNING, { open: '13:00', close: '15:00' }]);
});

test('addRange splits a range that lasts until late instead of wrapping past midnight', () => {
  assert.deepEqual(addRange([{ open: '05:00', close: '23:00' }]), [
    { open: '05:00', close: '13:00' },
    { open: '14:00', close: '23:00' },
  ]);
});

const INVALID_PERIODS = {
  invalid_date: { startDate: null },
  special_hours_reversed: { endDate: '2027-12-23' },
  special_hours_past: { startDate: '2027-02-28', endDate: null },
  special_hours_too_long: { endDate: '2028-12-24' },
};
for (const [reason, changes] of Object.entries(INVALID_PERIODS)) {
  test(`a special period with ${JSON.stringify(changes)} is refused as ${reason}`, () => {
    const result = createSpecialPeriodSchema('2027-03-01').safeParse({ ...CLOSURE, ...changes });
    assert.equal(result.error.issues[0].message, reason);
  });
}

test('a special period is listed as it was set', () => {
  assert.deepEqual(listSpecialPeriods(setSpecialPeriod([], CLOSURE)), [CLOSURE]);
});

test('a special period replaces only the dates that it covers', () => {
  const shortDay = { startDate: '2027-12-24', endDate: '2027-12-24', label: null, ranges: [MORNING] };
  const specialHours = setSpecialPeriod(setSpecialPeriod([], CLOSURE), shortDay);
  assert.deepEqual(listSpecialPeriods(specialHours), [shortDay, { ...CLOSURE, startDate: '2027-12-25' }]);
});

test('removePastSpecialHours keeps yesterday', () => {
  const specialHours = removePastSpecialHours(setSpecialPeriod([], CLOSURE), '2027-12-26');
  assert.deepEqual(
    specialHours.map((row) => row.date),
    ['2027-12-25', '2027-12-26'],
  );
});

test('ranges of one day may touch but not overlap', () => {
  assert.equal(findRangesProblem([MORNING, { open: '12:00', close: '14:00' }]), null);
  assert.equal(findRangesProblem([EVENING, { open: '22:00', close: '23:00' }]), 'hours_overlap');
});
