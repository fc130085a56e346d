import { z } from 'zod';
import { amountMinorSchema } from '../money.js';
import { createOptionalTextSchema } from './optionalText.js';

export const DURATION_UNITS = ['day', 'week', 'month', 'year'];
export const MAX_DURATION_COUNT = 36;
export const MAX_VISIT_LIMIT = 999;
export const MAX_ACTIVE_PLANS = 50;
export const MAX_PLAN_NAME_LENGTH = 60;
const MAX_PLAN_DESCRIPTION_LENGTH = 500;

const DAYS_PER_UNIT = { day: 1, week: 7, month: 365.25 / 12, year: 365.25 };
const MIN_MONTHLY_TERM_DAYS = 28;

/** The fields of a plan that its owner chooses. `listed: false` is a desk-only plan. */
export const planSchema = z.object({
  name: z.string().trim().min(1).max(MAX_PLAN_NAME_LENGTH),
  description: createOptionalTextSchema(MAX_PLAN_DESCRIPTION_LENGTH),
  durationUnit: z.enum(DURATION_UNITS),
  durationCount: z
    .int('invalid_duration')
    .min(1, 'invalid_duration')
    .max(MAX_DURATION_COUNT, 'invalid_duration'),
  priceMinor: amountMinorSchema,
  joiningFeeMinor: amountMinorSchema.default(0),
  visitLimit: z
    .int('invalid_visit_limit')
    .min(1, 'invalid_visit_limit')
    .max(MAX_VISIT_LIMIT, 'invalid_visit_limit')
    .nullable()
    .default(null),
  isTrial: z.boolean().default(false),
  listed: z.boolean().default(true),
  onlineSellable: z.boolean().default(false),
  reminderEligible: z.boolean().default(true),
});

export function isPublicPlan(plan) {
  return plan.status === 'active' && plan.listed;
}

function isFreeTrial(plan) {
  return plan.isTrial && plan.priceMinor === 0 && plan.joiningFeeMinor === 0;
}

export function canBuyOnline(gym, plan) {
  return (
    gym.status === 'published' && gym.payoutStatus === 'active' && isPublicPlan(plan) && plan.onlineSellable
  );
}

/** Returns the price per month, or null for trials, visit packs and terms under four weeks. */
export function getMonthlyPriceMinor({ priceMinor, durationUnit, durationCount, visitLimit, isTrial }) {
  const termDays = durationCount * DAYS_PER_UNIT[durationUnit];
  if (isTrial || visitLimit !== null || termDays < MIN_MONTHLY_TERM_DAYS) return null;
  return Math.round((priceMinor * DAYS_PER_UNIT.month) / termDays);
}

function sortByMonthlyPrice(plans) {
  return plans
    .filter((plan) => getMonthlyPriceMinor(plan) !== null)
    .sort((first, second) => getMonthlyPriceMinor(first) - getMonthlyPriceMinor(second));
}

/** Returns the plan that is cheaper per month than every comparable one, or null. */
export function findBestValuePlan(plans) {
  const [cheapest, runnerUp] = sortByMonthlyPrice(plans);
  return runnerUp && getMonthlyPriceMinor(cheapest) < getMonthlyPriceMinor(runnerUp) ? cheapest : null;
}

function selectPriceFields({ priceMinor, durationUnit, durationCount, visitLimit, isTrial }) {
  return { priceMinor, durationUnit, durationCount, visitLimit, isTrial };
}

/** Returns the gym's `priceSummary`: what its card says about `plans` while the gym is published. */
export function summarizePrices({ payoutStatus }, plans) {
  const publicPlans = plans.filter(isPublicPlan);
  const [lowestPlan] = publicPlans
    .filter((plan) => !(plan.isTrial && plan.priceMinor === 0))
    .sort((first, second) => first.priceMinor - second.priceMinor);
  const [monthlyPlan] = sortByMonthlyPrice(publicPlans);
  return {
    lowest: lowestPlan ? selectPriceFields(lowestPlan) : null,
    monthlyMinor: monthlyPlan ? getMonthlyPriceMinor(monthlyPlan) : null,
    hasFreeTrial: publicPlans.some(isFreeTrial),
    hasOnlinePurchase: publicPlans.some((plan) => canBuyOnline({ status: 'published', payoutStatus }, plan)),
  };
}
