import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { getWallClock, HOUR_MS } from '../../../functions/domain/calendar.js';
import {
  getDueEndDates,
  getNextSendInstant,
  isReminderApplicable,
  listSuggestedRules,
} from '../../../functions/domain/reminders/rules.js';

const NOW = Date.parse('2027-03-24T10:00:00Z');

test('the next send instant is within the window and less than 15 hours away, in any zone', () => {
  const instants = fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2028-01-01') });
  const timeZones = fc.constantFrom(
    'America/Los_Angeles',
    'Asia/Kolkata',
    'Australia/Lord_Howe',
    'Europe/Berlin',
  );
  const property = fc.property(instants, timeZones, (instant, timeZone) => {
    const sendAt = getNextSendInstant(instant, timeZone);
    const { hour } = getWallClock(sendAt, timeZone);
    return hour >= 9 && hour < 20 && sendAt >= instant && sendAt - instant < 15 * HOUR_MS;
  });
  fc.assert(property, { seed: 1 });
});

test('catching up never announces an end that has passed', () => {
  const rule = { trigger: 'before_end', offsetDays: 1, nextRunAt: Date.parse('2027-03-20T09:00:00Z') };
  assert.deepEqual(getDueEndDates(rule, NOW, 'UTC'), { fromDate: '2027-03-24', toDate: '2027-03-25' });
});

test('catching up reaches back a week at most', () => {
  const rule = { trigger: 'after_end', offsetDays: 3, nextRunAt: 0 };
  assert.deepEqual(getDueEndDates(rule, NOW, 'UTC'), { fromDate: '2027-03-14', toDate: '2027-03-21' });
});

test('zero days after the end is the first day without cover', () => {
  const rule = { trigger: 'after_end', offsetDays: 0, nextRunAt: NOW };
  assert.equal(getDueEndDates(rule, NOW, 'UTC').toDate, '2027-03-23');
});

test('a cancelled membership gets no reminder', () => {
  const rule = { trigger: 'before_end', offsetDays: 7 };
  const customer = { lastCoveredDate: '2027-03-31' };
  assert.equal(isReminderApplicable(rule, customer, { createdAt: 0 }, 'UTC'), true);
  assert.equal(isReminderApplicable(rule, customer, { createdAt: 0, cancelledAt: NOW }, 'UTC'), false);
});

test("the suggested rules fit the plan's length", () => {
  const listOffsets = (durationUnit) =>
    listSuggestedRules({ durationUnit, durationCount: 1 }).map((rule) => rule.offsetDays);
  assert.deepEqual(['day', 'week', 'month', 'year'].map(listOffsets), [
    [3],
    [1, 3],
    [7, 1, 3],
    [30, 7, 1, 3],
  ]);
});
