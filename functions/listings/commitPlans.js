import { isPublicPlan, MAX_ACTIVE_PLANS, summarizePrices } from '../domain/listings/plans.js';
import { assertReason } from '../domain/ReasonError.js';
import { updateGym } from './gymDocuments.js';

export function getNextSortOrder(activePlans) {
  return Math.max(-1, ...activePlans.map((plan) => plan.sortOrder)) + 1;
}

/** Returns a new plan of `gym`, ordered after `activePlans`. `fields` is the output of planSchema. */
export function buildPlan({ db, now }, gym, activePlans, fields) {
  return {
    ...fields,
    id: db.collection('plans').doc().id,
    gymId: gym.id,
    currency: gym.currency,
    status: 'active',
    needsPrice: false,
    sortOrder: getNextSortOrder(activePlans),
    createdAt: now,
  };
}

/**
 * The only writer of plans. Saves `changedPlans` together with the gym's price summary; `gym` and
 * `activePlans` must have been read in `transaction`.
 */
export function commitPlans(context, { gym, activePlans, changedPlans }, transaction) {
  const changedIds = changedPlans.map((plan) => plan.id);
  const unchangedPlans = activePlans.filter((plan) => !changedIds.includes(plan.id));
  const plans = [...unchangedPlans, ...changedPlans].filter((plan) => plan.status === 'active');
  assertReason(plans.length <= MAX_ACTIVE_PLANS, 'too_many_plans', { max: MAX_ACTIVE_PLANS });
  assertReason(gym.status !== 'published' || plans.some(isPublicPlan), 'last_listed_plan');

  for (const { id, ...plan } of changedPlans) {
    transaction.set(context.db.collection('plans').doc(id), { ...plan, updatedAt: context.now });
  }
  updateGym(context, gym.id, { priceSummary: summarizePrices(gym, plans) }, transaction);
}
