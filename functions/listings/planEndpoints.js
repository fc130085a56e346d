import { z } from 'zod';
import { sortByIds } from '../domain/listings/ordering.js';
import { MAX_ACTIVE_PLANS, planSchema } from '../domain/listings/plans.js';
import { currencySchema } from '../domain/money.js';
import { assertReason } from '../domain/ReasonError.js';
import { gymInputSchema, gymRequestSchema, idSchema } from '../domain/schemas.js';
import { readGymDocument } from '../runtime/documents.js';
import { runOnce } from '../runtime/runOnce.js';
import { buildPlan, commitPlans, getNextSortOrder } from './commitPlans.js';
import { lockGym, readActivePlans, runGymTransaction } from './gymDocuments.js';

const planInputSchema = gymInputSchema.extend({ planId: idSchema });
// `currency` is the one that the form showed: another device may have changed the gym's since then.
const planFormShape = { ...planSchema.shape, currency: currencySchema.optional() };

function assertCurrency(gym, currency = gym.currency) {
  assertReason(currency === gym.currency, 'currency_changed');
}

// A plan that is already sold online keeps the setting while payouts are paused; canBuyOnline() hides Buy.
function assertOnlineSaleAllowed(gym, fields, storedPlan) {
  const isEnabling = fields.onlineSellable && !storedPlan?.onlineSellable;
  assertReason(!isEnabling || gym.payoutStatus === 'active', 'payouts_not_active');
}

/** Applies `getChanges({ gym, plan, activePlans })` to one stored plan. */
function changePlan(context, planId, getChanges) {
  return runGymTransaction(context, async (transaction, gym) => {
    const plan = await readGymDocument(context, 'plans', planId, transaction);
    const activePlans = await readActivePlans(context, gym.id, transaction);
    const changedPlan = { ...plan, ...getChanges({ gym, plan, activePlans }) };
    commitPlans(context, { gym, activePlans, changedPlans: [changedPlan] }, transaction);
  });
}

function getRestoredFields(activePlans) {
  return { status: 'active', needsPrice: false, sortOrder: getNextSortOrder(activePlans) };
}

export const createPlan = {
  access: 'owner',
  schema: gymRequestSchema.extend(planFormShape),
  handle: (context, { gymId, requestId, currency, ...fields }) =>
    runOnce(context, requestId, async (transaction) => {
      const gym = await lockGym(context, transaction);
      assertCurrency(gym, currency);
      assertOnlineSaleAllowed(gym, fields, null);
      const activePlans = await readActivePlans(context, gymId, transaction);
      const plan = buildPlan(context, gym, activePlans, fields);
      commitPlans(context, { gym, activePlans, changedPlans: [plan] }, transaction);
      return { planId: plan.id };
    }),
};

export const updatePlan = {
  access: 'owner',
  schema: planInputSchema.extend(planFormShape),
  handle: (context, { gymId, planId, currency, ...fields }) =>
    changePlan(context, planId, ({ gym, plan, activePlans }) => {
      assertCurrency(gym, currency);
      assertOnlineSaleAllowed(gym, fields, plan);
      // An imported plan is archived only until it has a price.
      return plan.needsPrice ? { ...fields, ...getRestoredFields(activePlans) } : fields;
    }),
};

export const archivePlan = {
  access: 'owner',
  schema: planInputSchema,
  handle: (context, { planId }) => changePlan(context, planId, () => ({ status: 'archived' })),
};

export const restorePlan = {
  access: 'owner',
  schema: planInputSchema,
  handle: (context, { planId }) =>
    changePlan(context, planId, ({ plan, activePlans }) =>
      plan.status === 'archived' ? getRestoredFields(activePlans) : {},
    ),
};

export const reorderPlans = {
  access: 'owner',
  schema: gymInputSchema.extend({ planIds: z.array(idSchema).max(MAX_ACTIVE_PLANS) }),
  handle: (context, { planIds }) =>
    runGymTransaction(context, async (transaction, gym) => {
      const activePlans = await readActivePlans(context, gym.id, transaction);
      // Another device may have archived one of `planIds`; only another gym's plan is refused.
      const inactiveIds = planIds.filter((planId) => !activePlans.some(({ id }) => id === planId));
      await Promise.all(inactiveIds.map((planId) => readGymDocument(context, 'plans', planId)));
      const changedPlans = sortByIds(activePlans, planIds).map((plan, sortOrder) => ({ ...plan, sortOrder }));
      commitPlans(context, { gym, activePlans, changedPlans }, transaction);
    }),
};
