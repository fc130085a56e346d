// Converts between a plan and its form, whose amounts and counts are typed text.
import { z } from 'zod';
import { parseWholeNumber } from '../digits.js';
import { createMoneyTextSchema, formatMoneyInput } from '../money.js';
import { planSchema } from './plans.js';

const BASE_TEMPLATE = { durationCount: 1, visitLimit: null, isTrial: false, reminderEligible: true };

export const PLAN_TEMPLATES = {
  monthly: { ...BASE_TEMPLATE, durationUnit: 'month' },
  annual: { ...BASE_TEMPLATE, durationUnit: 'year' },
  dayPass: { ...BASE_TEMPLATE, durationUnit: 'day', reminderEligible: false },
  pack: { ...BASE_TEMPLATE, durationUnit: 'month', durationCount: 3, visitLimit: 10 },
  trial: { ...BASE_TEMPLATE, durationUnit: 'week', isTrial: true, priceMinor: 0 },
};

// NaN fails the number schema that follows, with that schema's own reason.
const countTextSchema = z
  .string()
  .trim()
  .transform((text) => (text === '' ? null : (parseWholeNumber(text) ?? NaN)));

export function createPlanFormSchema(currency, language) {
  return planSchema.extend({
    priceMinor: createMoneyTextSchema(currency, language),
    joiningFeeMinor: createMoneyTextSchema(currency, language, { isOptional: true }),
    durationCount: countTextSchema.pipe(planSchema.shape.durationCount),
    visitLimit: countTextSchema.pipe(planSchema.shape.visitLimit),
  });
}

/** `plan` is a stored plan, or one of PLAN_TEMPLATES with a `name`. */
export function getPlanFormValues(plan, currency, language) {
  const formatAmount = (amountMinor) => formatMoneyInput(amountMinor, currency, language);
  return {
    name: plan.name,
    description: plan.description ?? '',
    durationUnit: plan.durationUnit,
    durationCount: String(plan.durationCount),
    priceMinor: plan.priceMinor === undefined ? '' : formatAmount(plan.priceMinor),
    joiningFeeMinor: plan.joiningFeeMinor ? formatAmount(plan.joiningFeeMinor) : '',
    visitLimit: String(plan.visitLimit ?? ''),
    isTrial: plan.isTrial,
    listed: plan.listed ?? true,
    onlineSellable: plan.onlineSellable ?? false,
    reminderEligible: plan.reminderEligible,
  };
}
