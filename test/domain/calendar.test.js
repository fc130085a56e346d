import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assert as assertProperty, constantFrom, integer, property } from 'fast-check';
import {
  addDays,
  countDaysBetween,
  getInstant,
  getWallClock,
  isValidDate,
} from '../../functions/domain/calendar.js';

const OPTIONS = { seed: 2027, numRuns: 500 };
const instants = integer({ min: Date.UTC(2020, 0), max: Date.UTC(2035, 0) });
const timeZones = constantFrom(
  'America/Los_Angeles',
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
);

test('countDaysBetween inverts addDays', () => {
  const isInverse = (instant, dayCount) => {
    const { date } = getWallClock(instant, 'UTC');
    return countDaysBetween(date, addDays(date, dayCount)) === dayCount;
  };
  assertProperty(property(instants, integer({ min: -5000, max: 5000 }), isInverse), OPTIONS);
});

test('getInstant returns an instant with the given wall clock', () => {
  const assertRoundTrip = (instant, timeZone) => {
    const expected = getWallClock(instant, timeZone);
    assert.deepEqual(getWallClock(getInstant(expected.date, expected.time, timeZone), timeZone), expected);
  };
  assertProperty(property(instants, timeZones, assertRoundTrip), OPTIONS);
});

test('a time skipped by a clock change moves forward by the gap', () => {
  assert.equal(getInstant('2027-03-14', '02:30', 'America/Chicago'), Date.parse('2027-03-14T08:30Z'));
});

test('a time repeated by a clock change resolves to its first occurrence', () => {
  assert.equal(getInstant('2027-11-07', '01:30', 'America/Chicago'), Date.parse('2027-11-07T06:30Z'));
});

test('29 February is valid only in a leap year', () => {
  assert.deepEqual(['2027-02-29', '2028-02-29'].map(isValidDate), [false, true]);
});
