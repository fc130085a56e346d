import { LOGINS } from '../../dev/seed/logins.js';
import { createPaymentFixtures, DECLINED_CARD } from '../support/createPaymentFixtures.js';

function getOnlinePlan(demo) {
  const { gymId, planIds } = demo.gyms['Lakeside Athletic'];
  return { gymId, planId: planIds.monthly };
}

function getCheckoutPath({ demo }) {
  const { gymId, planId } = getOnlinePlan(demo);
  return `/checkout/${gymId}/${planId}`;
}

/** Returns the link with which the provider reopens the app, after `card` or before any answer. */
async function getReturnPath({ server, demo }, card) {
  const { startCheckout, buyPlan } = createPaymentFixtures(server);
  const { uid } = LOGINS.newOwner;
  const plan = getOnlinePlan(demo);
  const { transactionId } = await (card ? buyPlan(plan, { uid, card }) : startCheckout(plan, uid));
  return `${getCheckoutPath({ demo })}?transactionId=${transactionId}`;
}

export default [
  { name: 'checkout', user: 'member', path: getCheckoutPath },
  { name: 'payouts', user: 'owner', path: '/payouts' },
  {
    name: 'renewal-not-open',
    user: 'member',
    path: ({ demo }) => `/checkout/${demo.gymId}/${demo.planIds.annual}`,
  },
  { name: 'declined', user: 'newOwner', path: (context) => getReturnPath(context, DECLINED_CARD) },
  { name: 'unfinished', user: 'newOwner', path: (context) => getReturnPath(context) },
  {
    name: 'confirming',
    user: 'newOwner',
    path: async (context) => `${await getReturnPath(context)}&outcome=submitted`,
  },
];
