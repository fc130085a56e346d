import { z } from 'zod';
import { amountMinorSchema, currencySchema } from '../domain/money.js';
import { assertReason } from '../domain/ReasonError.js';
import { gymInputSchema, idSchema } from '../domain/schemas.js';
import { readDocuments } from '../runtime/documents.js';
import { commitPlans } from './commitPlans.js';
import { runGymTransaction, updateGym } from './gymDocuments.js';

const MAX_REPRICED_PLANS = 400;

const planPriceSchema = z.object({
  planId: idSchema,
  priceMinor: amountMinorSchema,
  joiningFeeMinor: amountMinorSchema.default(0),
});

// An import can record balances without a membership. They can then be paid, and an undo may keep some.
async function isCurrencyLocked({ db, gym }, transaction) {
  const queryFirst = (collectionName) => db.collection(collectionName).where('gymId', '==', gym.id).limit(1);
  const queries = [
    queryFirst('memberships'),
    queryFirst('transactions'),
    queryFirst('imports').where('status', 'in', ['running', 'completed', 'undoing']),
    queryFirst('imports').where('keptCount', '>', 0),
  ];
  const results = await Promise.all(queries.map((query) => readDocuments(query, transaction)));
  return results.flat().length > 0;
}

// Archived plans are repriced too, so that restoring one never brings back another currency.
function readAllPlans({ db, gym }, transaction) {
  return readDocuments(db.collection('plans').where('gymId', '==', gym.id), transaction);
}

function repricePlan(plan, currency, prices) {
  const price = prices.find(({ planId }) => planId === plan.id);
  assertReason(price, 'new_prices_required');
  return { ...plan, currency, priceMinor: price.priceMinor, joiningFeeMinor: price.joiningFeeMinor };
}

/** Returns whether the currency can still change, and the plans that would need new prices. */
export const previewCurrencyChange = {
  access: 'owner',
  schema: gymInputSchema,
  async handle(context) {
    const isLocked = await isCurrencyLocked(context);
    const plans = isLocked ? [] : await readAllPlans(context);
    return { isLocked, plans: plans.toSorted((first, second) => first.sortOrder - second.sortOrder) };
  },
};

export const changeCurrency = {
  access: 'owner',
  schema: gymInputSchema.extend({
    currency: currencySchema,
    prices: z.array(planPriceSchema).max(MAX_REPRICED_PLANS).default([]),
  }),
  handle: (context, { currency, prices }) =>
    runGymTransaction(context, async (transaction, gym) => {
      if (currency === gym.currency) return;
      assertReason(!(await isCurrencyLocked(context, transaction)), 'currency_locked');
      const plans = await readAllPlans(context, transaction);
      const changedPlans = plans.map((plan) => repricePlan(plan, currency, prices));
      const activePlans = plans.filter((plan) => plan.status === 'active');
      commitPlans(context, { gym, activePlans, changedPlans }, transaction);
      updateGym(context, gym.id, { currency }, transaction);
    }),
};
