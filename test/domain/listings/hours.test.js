import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import * as fc from 'fast-check';
import { addDays, getInstant, HOUR_MS } from '../../../functions/domain/calendar.js';
import { formatMinutes, getOpenStatus, isOpenAt } from '../../../functions/domain/hours.js';

const TIME_ZONE = 'America/Chicago';
const FRIDAY = '2027-01-08';
const SATURDAY = '2027-01-09';

const createRow = (day, open, close) => ({ day, open, close, closed: false });
const createWeek = (open, close) => [0, 1, 2, 3, 4, 5, 6].map((day) => createRow(day, open, close));
const createGym = (hours, specialHours) => ({ hours, specialHours, timeZone: TIME_ZONE });
const isOpenOn = (gym, date, time) => isOpenAt(gym, new Date(getInstant(date, time, TIME_ZONE)));
const getStatusOn = (gym, date, time) => getOpenStatus(gym, getInstant(date, time, TIME_ZONE));

describe('isOpenAt', () => {
  const fridayNight = [createRow(5, '18:00', '02:00'), { day: 6, closed: true }];

  test('includes the opening minute', () => {
    assert.equal(isOpenOn(createGym(fridayNight), FRIDAY, '17:59'), false);
    assert.equal(isOpenOn(createGym(fridayNight), FRIDAY, '18:00'), true);
  });

  test('runs overnight into a closed day and excludes the closing minute', () => {
    assert.equal(isOpenOn(createGym(fridayNight), SATURDAY, '01:00'), true);
    assert.equal(isOpenOn(createGym(fridayNight), SATURDAY, '02:00'), false);
  });

  test('is closed between two ranges of one day', () => {
    const gym = createGym([createRow(5, '16:00', '20:00'), createRow(5, '08:00', '12:00')]);
    const results = ['11:00', '14:00', '17:00'].map((time) => isOpenOn(gym, FRIDAY, time));
    assert.deepEqual(results, [true, false, true]);
  });

  test('reads equal times as 24 hours from the opening', () => {
    const gym = createGym([createRow(5, '10:00', '10:00')]);
    assert.equal(isOpenOn(gym, SATURDAY, '09:59'), true);
    assert.equal(isOpenOn(gym, SATURDAY, '10:00'), false);
  });

  test('special hours replace the ranges that open on their date', () => {
    const gym = createGym(fridayNight, [{ date: FRIDAY, open: '09:00', close: '12:00', closed: false }]);
    assert.equal(isOpenOn(gym, FRIDAY, '10:00'), true);
    assert.equal(isOpenOn(gym, SATURDAY, '01:00'), false);
  });

  test('a special closure keeps what runs over from the day before', () => {
    assert.equal(
      isOpenOn(createGym(fridayNight, [{ date: SATURDAY, closed: true }]), SATURDAY, '01:00'),
      true,
    );
  });

  test('closes when the clocks skip past the closing time', () => {
    const gym = createGym([createRow(6, '22:00', '02:30')]);
    assert.equal(isOpenAt(gym, new Date('2027-03-14T01:59-06:00')), true);
    assert.equal(isOpenAt(gym, new Date('2027-03-14T03:00-05:00')), false);
  });

  test('stays open through the hour that the clocks repeat', () => {
    const gym = createGym([createRow(6, '22:00', '02:00')]);
    assert.equal(isOpenAt(gym, new Date('2027-11-07T01:30-06:00')), true);
    assert.equal(isOpenAt(gym, new Date('2027-11-07T02:00-06:00')), false);
  });
});

describe('getOpenStatus', () => {
  test('is null without hours', () => {
    assert.equal(getStatusOn(createGym([]), FRIDAY, '12:00'), null);
  });

  test('has no next change when always open', () => {
    const status = getStatusOn(createGym(createWeek('00:00', '00:00')), FRIDAY, '12:00');
    assert.deepEqual(status, { isOpen: true, next: null });
  });

  test('joins ranges that meet at midnight', () => {
    const gym = createGym([createRow(5, '06:00', '00:00'), createRow(6, '00:00', '22:00')]);
    assert.deepEqual(getStatusOn(gym, FRIDAY, '12:00').next, { date: SATURDAY, time: '22:00', dayOffset: 1 });
  });

  test('finds an opening a full week ahead', () => {
    const status = getStatusOn(createGym([createRow(5, '09:00', '10:00')]), FRIDAY, '12:00');
    assert.deepEqual(status, { isOpen: false, next: { date: '2027-01-15', time: '09:00', dayOffset: 7 } });
  });

  test('finds the reopening after a closure of several weeks', () => {
    const closure = Array.from({ length: 21 }, (_value, index) => ({
      date: addDays(FRIDAY, index),
      closed: true,
    }));
    const gym = createGym(createWeek('06:00', '22:00'), closure);
    assert.equal(getStatusOn(gym, FRIDAY, '12:00').next.date, '2027-01-29');
  });

  test('reports the first hour at which isOpenAt changes', () => {
    const timeArbitrary = fc.nat(23).map((hour) => formatMinutes(hour * 60));
    const rowArbitrary = fc.record({ day: fc.nat(6), open: timeArbitrary, close: timeArbitrary });
    const property = fc.property(
      fc.array(rowArbitrary, { minLength: 1 }),
      fc.nat(167),
      (hours, hourIndex) => {
        const gym = createGym(hours);
        const now = getInstant(FRIDAY, '00:00', TIME_ZONE) + hourIndex * HOUR_MS;
        const laterInstants = Array.from({ length: 7 * 24 }, (_value, index) => now + index * HOUR_MS);
        const { isOpen, next } = getOpenStatus(gym, now);
        const expectedChange = laterInstants.find((instant) => isOpenAt(gym, instant) !== isOpen) ?? null;
        assert.equal(next && getInstant(next.date, next.time, TIME_ZONE), expectedChange);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 200 });
  });
});
