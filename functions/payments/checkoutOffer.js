// What the caller may buy: the plan, its price for this buyer and the possible start dates.
import { z } from 'zod';
import { readLinkedCustomer } from '../accounts/readLinkedCustomer.js';
import { getLocalDate } from '../domain/calendar.js';
import { canBuyOnline, isPublicPlan } from '../domain/listings/plans.js';
import { quoteSale } from '../domain/memberships/sale.js';
import { summarizeMemberships } from '../domain/memberships/summary.js';
import { getStartDateRange } from '../domain/payments/checkoutWindow.js';
import { assertReason } from '../domain/ReasonError.js';
import { idSchema } from '../domain/schemas.js';
import { readDocument } from '../runtime/documents.js';
import { assertPaymentsEnabled } from './provider.js';

export const offerSchema = z.object({ gymId: idSchema, planId: idSchema });

export async function readOffer(context, { gymId, planId }, transaction) {
  const { db, caller, now } = context;
  assertPaymentsEnabled(context);
  const [gym, plan, customer] = await Promise.all([
    readDocument(db.collection('gyms').doc(gymId), transaction),
    readDocument(db.collection('plans').doc(planId), transaction),
    readLinkedCustomer(context, { gymId, userId: caller.uid }, transaction),
  ]);
  const isListed = gym?.status === 'published' && plan?.gymId === gymId && isPublicPlan(plan);
  assertReason(isListed && canBuyOnline(gym, plan), 'not_sold_online');

  const today = getLocalDate(now, gym.timeZone);
  const summary = customer ?? summarizeMemberships([], today);
  assertReason(!(plan.isTrial && summary.hasUsedTrial), 'trial_already_used');
  const { joiningFeeMinor, totalMinor } = quoteSale(summary, { plan }, today);
  return { gym, plan, customer, today, joiningFeeMinor, totalMinor, ...getStartDateRange(summary, today) };
}

export const getCheckoutOffer = {
  access: 'user',
  schema: offerSchema,
  async handle(context, input) {
    const { customer, ...offer } = await readOffer(context, input);
    return { ...offer, hasConsented: Boolean(customer?.marketingConsent) };
  },
};
