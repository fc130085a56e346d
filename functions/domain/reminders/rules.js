import { z } from 'zod';
import { addDays, getInstant, getLatestDate, getLocalDate, getWallClock } from '../calendar.js';
import { channelSchema } from './routing.js';
import { templateSchema } from './template.js';

export const MAX_RULES_PER_PLAN = 6;
export const MAX_OFFSET_DAYS = 60;
export const SEND_WINDOW = { start: '09:00', end: '20:00' };
export const TRIGGERS = ['before_end', 'after_end'];

const MAX_CATCH_UP_DAYS = 7;
const DAYS_PER_UNIT = { day: 1, week: 7, month: 30, year: 365 };

// `minPlanDays` keeps a reminder from arriving just after a short plan was bought.
const SUGGESTED_RULES = [
  { templateName: 'endsSoon', trigger: 'before_end', offsetDays: 30, minPlanDays: 180 },
  { templateName: 'endsSoon', trigger: 'before_end', offsetDays: 7, minPlanDays: 14 },
  { templateName: 'lastCall', trigger: 'before_end', offsetDays: 1, minPlanDays: 4 },
  { templateName: 'ended', trigger: 'after_end', offsetDays: 3, minPlanDays: 1 },
];

export const ruleSchema = z.object({
  trigger: z.enum(TRIGGERS),
  offsetDays: z.int().min(0).max(MAX_OFFSET_DAYS),
  channel: channelSchema,
  template: templateSchema,
  enabled: z.boolean(),
});

/** Returns the days from the last covered day to the sending day. */
export function getSignedOffset({ trigger, offsetDays }) {
  // A membership still runs on its last covered day, so the earliest day after its end is the next one.
  return trigger === 'before_end' ? -offsetDays : Math.max(offsetDays, 1);
}

export function areRulesEquivalent(first, second) {
  return first.channel === second.channel && getSignedOffset(first) === getSignedOffset(second);
}

export function listSuggestedRules({ durationUnit, durationCount }) {
  return SUGGESTED_RULES.filter(
    ({ minPlanDays }) => DAYS_PER_UNIT[durationUnit] * durationCount >= minPlanDays,
  );
}

export function isInSendWindow(time) {
  return time >= SEND_WINDOW.start && time < SEND_WINDOW.end;
}

/** Returns `instant` if it is within SEND_WINDOW in `timeZone`, otherwise the window's next start. */
export function getNextSendInstant(instant, timeZone) {
  const { date, time } = getWallClock(instant, timeZone);
  if (isInSendWindow(time)) return instant;
  return getInstant(time < SEND_WINDOW.start ? date : addDays(date, 1), SEND_WINDOW.start, timeZone);
}

/**
 * Returns the `{ fromDate, toDate }` of the last covered days that `rule` is due for. It reaches back to
 * `rule.nextRunAt`, so a missed run catches up and a new rule starts today.
 */
export function getDueEndDates(rule, now, timeZone) {
  const today = getLocalDate(now, timeZone);
  const firstSendDate = getLatestDate(
    getLocalDate(rule.nextRunAt, timeZone),
    addDays(today, -MAX_CATCH_UP_DAYS),
  );
  const fromDate = addDays(firstSendDate, -getSignedOffset(rule));
  return {
    fromDate: rule.trigger === 'before_end' ? getLatestDate(fromDate, today) : fromDate,
    toDate: addDays(today, -getSignedOffset(rule)),
  };
}

/** Excludes a cancelled `membership`, and one that was imported or back-dated after its sending day. */
export function isReminderApplicable(rule, customer, membership, timeZone) {
  const sendDate = addDays(customer.lastCoveredDate, getSignedOffset(rule));
  return (
    !membership.cancelledAt &&
    !membership.refundedAt &&
    sendDate >= getLocalDate(membership.createdAt, timeZone)
  );
}
