// Builds an invented gym through the server's own code.
import { planSchema } from '../../../functions/domain/listings/plans.js';
import { buildPlan, commitPlans } from '../../../functions/listings/commitPlans.js';
import { applyPayoutUpdate } from '../../../functions/payments/payouts.js';
import { createFakeProvider } from '../../payments/createFakeProvider.js';
import { buildDemoPlans } from './buildDemoPlans.js';

const HOURS_KEY_BY_DAY = ['sunday', 'weekdays', 'weekdays', 'weekdays', 'weekdays', 'weekdays', 'saturday'];

/** Converts `{ weekdays, saturday, sunday }`, each a list of 'HH:mm-HH:mm' ranges, to a listing's rows. */
function buildHours(weeklyHours) {
  return HOURS_KEY_BY_DAY.flatMap((key, day) => {
    if (weeklyHours[key].length === 0) return [{ day, closed: true }];
    return weeklyHours[key].map((range) => range.split('-')).map(([open, close]) => ({ day, open, close }));
  });
}

async function activatePayouts(server, { gymId, ownerId }) {
  await server.call('startPayoutOnboarding', { gymId, returnUrl: server.settings.appUrl }, ownerId);
  const { payoutAccountId } = await server.read('payoutAccounts', gymId);
  const event = await createFakeProvider(server).setPayoutStatus(payoutAccountId, 'active');
  await applyPayoutUpdate(server.createContext(), event);
}

// One commit for all of a new gym's plans is far faster than one createPlan call each.
async function createPlans(server, gymId, planEntries) {
  const context = server.createContext();
  const gym = await server.read('gyms', gymId);
  const plans = [];
  for (const [, fields] of planEntries) plans.push(buildPlan(context, gym, plans, planSchema.parse(fields)));
  const batch = server.db.batch();
  commitPlans(context, { gym, activePlans: [], changedPlans: plans }, batch);
  await batch.commit();
  return Object.fromEntries(planEntries.map(([key], index) => [key, plans[index].id]));
}

/** Creates a draft gym with its plans. Returns `{ gymId, ownerId, planIds }`, keyed like the gym's `prices`. */
export async function createDemoGym(server, ownerId, demoGym) {
  const { weeklyHours, photoNames, prices, sellsOnline, ...listing } = demoGym;
  const { gymId } = await server.call('createGym', { ...listing, hours: buildHours(weeklyHours) }, ownerId);
  if (sellsOnline) await activatePayouts(server, { gymId, ownerId });

  return { gymId, ownerId, planIds: await createPlans(server, gymId, buildDemoPlans(demoGym)) };
}
