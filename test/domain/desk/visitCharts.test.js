import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { addDays, addDuration, getWeekday } from '../../../functions/domain/calendar.js';
import { listCalendarWeeks, listHourlyVisits } from '../../../functions/domain/desk/visitCharts.js';

test('the hourly chart widens to include night visits', () => {
  const hours = listHourlyVisits({ 2: 1, 23: 4 });
  assert.deepEqual(
    [hours[0], hours.at(-1), hours.length],
    [{ hour: 2, count: 1 }, { hour: 23, count: 4 }, 22],
  );
});

test('an hour whose only visit was undone does not widen the chart', () => {
  assert.deepEqual(listHourlyVisits({ 2: 0 })[0], { hour: 6, count: 0 });
});

test('a calendar runs from the first to the last day, each under its weekday', () => {
  const property = fc.property(fc.integer({ min: 0, max: 1200 }), (monthCount) => {
    const monthStart = addDuration('2000-01-01', monthCount, 'month');
    const cells = listCalendarWeeks(monthStart).flat();
    const dates = cells.filter(Boolean);
    assert.deepEqual([dates[0], addDays(dates.at(-1), 1)], [monthStart, addDuration(monthStart, 1, 'month')]);
    for (const date of dates) assert.equal((cells.indexOf(date) + 1) % 7, getWeekday(date));
  });
  fc.assert(property, { seed: 1 });
});
