import { getCurrencyDecimals } from '../../../functions/domain/money.js';

// A demo gym offers the plans that its `prices` name, in this order.
const PLAN_TEMPLATES = {
  annual: { name: 'Annual', durationUnit: 'year', durationCount: 1 },
  quarterly: { name: '3 months', durationUnit: 'month', durationCount: 3 },
  monthly: { name: 'Monthly', durationUnit: 'month', durationCount: 1 },
  pack: { name: '10-visit pack', durationUnit: 'month', durationCount: 3, visitLimit: 10 },
  dayPass: { name: 'Day pass', durationUnit: 'day', durationCount: 1, reminderEligible: false },
  trial: {
    name: 'Free trial',
    description: 'For first-time visitors. Bring photo ID to the desk.',
    durationUnit: 'week',
    durationCount: 1,
    isTrial: true,
  },
  student: { name: 'Student monthly', durationUnit: 'month', durationCount: 1, listed: false },
};

/** Returns `[key, planSchema input]` pairs. `prices` are in major units of `currency`. */
export function buildDemoPlans({ prices, currency, sellsOnline }) {
  const convertToMinor = (amount) => Math.round(amount * 10 ** getCurrencyDecimals(currency));
  return Object.entries(PLAN_TEMPLATES)
    .filter(([key]) => key in prices)
    .map(([key, template]) => [
      key,
      {
        ...template,
        priceMinor: convertToMinor(prices[key]),
        joiningFeeMinor: key === 'monthly' ? convertToMinor(prices.joiningFee ?? 0) : 0,
        onlineSellable: sellsOnline && !template.isTrial && template.listed !== false,
      },
    ]);
}
