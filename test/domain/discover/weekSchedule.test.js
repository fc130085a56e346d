import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getWeekSchedule } from '../../../functions/domain/discover/weekSchedule.js';

const TODAY = '2027-12-23';
const GYM = {
  hours: [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open: '06:00', close: '22:00', closed: false })),
  specialHours: [
    { date: '2028-01-01', closed: true, label: null },
    { date: '2027-12-30', open: '08:00', close: '10:00', closed: false, label: null },
    { date: '2027-12-30', open: '12:00', close: '14:00', closed: false, label: null },
    { date: '2027-12-25', closed: true, label: 'Christmas' },
    { date: '2027-11-25', closed: true, label: 'Thanksgiving' },
  ],
};

test('the week starts today', () => {
  const { week } = getWeekSchedule(GYM, TODAY);
  assert.deepEqual([week[0].date, week.at(-1).date], [TODAY, '2027-12-29']);
});

test('an exception within the week replaces that day', () => {
  const expected = { date: '2027-12-25', ranges: [], isSpecial: true, label: 'Christmas' };
  assert.deepEqual(getWeekSchedule(GYM, TODAY).week[2], expected);
});

test('upcoming lists each later exception once, in date order', () => {
  const dates = getWeekSchedule(GYM, TODAY).upcoming.map((day) => day.date);
  assert.deepEqual(dates, ['2027-12-30', '2028-01-01']);
});
