import { addDays, getInstant, getLocalDate, HOUR_MS, MINUTE_MS } from '../../../functions/domain/calendar.js';
import { updateCustomer } from '../../../functions/domain/memberships/account.js';
import { getMembershipState } from '../../../functions/domain/memberships/membershipState.js';
import { takePayment } from '../../../functions/domain/memberships/payments.js';
import { createDesk } from './createDesk.js';

const DISCOUNT_PROBABILITY = 0.08;
const PAY_LATER_PROBABILITY = 0.07;
const DAILY_SETTLE_PROBABILITY = 0.05;
const DAILY_FREEZE_PROBABILITY = 0.002;

function chooseSaleFields({ hasIncidents }, random) {
  if (!hasIncidents) return {};
  return {
    discount: random.nextBoolean(DISCOUNT_PROBABILITY) ? { type: 'percent', value: 10 } : null,
    paidMinor: random.nextBoolean(PAY_LATER_PROBABILITY) ? 0 : null,
  };
}

function simulateIncidents(desk, date, random) {
  const { customer, memberships } = desk.getAccount();
  if (customer.owedMinor > 0 && random.nextBoolean(DAILY_SETTLE_PROBABILITY)) {
    desk.applyRule(takePayment, { amountMinor: customer.owedMinor, method: 'cash' });
  }
  if (
    random.nextBoolean(DAILY_FREEZE_PROBABILITY) &&
    getMembershipState(memberships.at(-1), date) === 'active'
  ) {
    desk.freezeDays(random.selectItem([7, 14, 21, 28]), random.selectItem(['Travel', 'Injury', null]));
  }
}

/**
 * Replays one customer's days up to `now` and returns their account. `profile` has `details`, `joinedDaysAgo`
 * and optionally `planKey` (sold on joining), `renewalProbability`, `visitsPerWeek`, `usualHour`, `absentDays`
 * (the latest days without a visit), `hasIncidents`, `userId` and `actions`, a map from days ago to `(desk) => {}`.
 */
export function simulateCustomer(profile, { gym, plans, now, random }) {
  const { joinedDaysAgo, planKey, visitsPerWeek = 2, usualHour = 8, absentDays = 0, actions = {} } = profile;
  const desk = createDesk({ gym, plans, random });
  const today = getLocalDate(now, gym.timeZone);
  const sellUsualPlan = () => desk.sellPlan(planKey, chooseSaleFields(profile, random));
  let isRenewing = profile.renewalProbability > 0;

  for (let daysAgo = joinedDaysAgo; daysAgo >= 0; daysAgo -= 1) {
    const date = addDays(today, -daysAgo);
    const offsetMs = (usualHour - 12) * HOUR_MS + random.nextInteger(-30, 80) * MINUTE_MS;
    const instant = getInstant(date, '12:00', gym.timeZone) + offsetMs;
    if (instant > now) break;
    desk.setInstant(instant);
    if (daysAgo === joinedDaysAgo) {
      desk.addCustomer(profile);
      if (planKey) sellUsualPlan();
    }
    actions[daysAgo]?.(desk);
    if (isRenewing && desk.getAccount().customer.lastCoveredDate <= date) {
      isRenewing = random.nextBoolean(profile.renewalProbability);
      if (isRenewing) sellUsualPlan();
    }
    if (profile.hasIncidents) simulateIncidents(desk, date, random);
    if (daysAgo >= absentDays && random.nextBoolean(visitsPerWeek / 7)) desk.checkInIfAdmitted();
  }

  desk.setInstant(now);
  desk.applyRule(updateCustomer, { modifiedAt: desk.getAccount().events.at(-1).at });
  return desk.getAccount();
}
