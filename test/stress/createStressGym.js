import { randomUUID } from 'node:crypto';
import { createPaymentFixtures } from '../support/createPaymentFixtures.js';

// Few members, so that workers often change the same customer or thread at the same time.
const MEMBER_COUNT = 4;

const PLANS = [
  { name: 'Monthly', priceMinor: 4999, joiningFeeMinor: 1550 },
  { name: 'Day pass', priceMinor: 1201, durationUnit: 'day' },
  { name: 'Two visits', priceMinor: 2333, visitLimit: 2 },
];

/** Creates a gym that sells online. Its `acknowledged` lists record what the server confirms during the run. */
export async function createStressGym(server) {
  const gym = await createPaymentFixtures(server).createOnlineGym(PLANS[0]);
  const planIds = [gym.planId];
  for (const plan of PLANS.slice(1)) planIds.push(await gym.createPlan({ ...plan, onlineSellable: true }));
  const members = await Promise.all(Array.from({ length: MEMBER_COUNT }, () => server.createUser()));
  await Promise.all(
    [gym.owner, ...members].map(({ uid }) => server.call('setPushToken', { token: randomUUID() }, uid)),
  );
  return {
    gymId: gym.gymId,
    ownerId: gym.owner.uid,
    memberIds: members.map(({ uid }) => uid),
    planIds,
    acknowledged: { sales: [], visitIds: [], checkouts: [], refunds: [], messages: [] },
    // The provider's side: every payment_succeeded event, and the events that still await status 200.
    charges: [],
    queuedEvents: [],
  };
}
