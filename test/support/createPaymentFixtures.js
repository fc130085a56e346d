import { randomUUID } from 'node:crypto';
import { createFakeProvider, TEST_CARDS } from '../../dev/payments/createFakeProvider.js';
import { endDateFor } from '../../functions/domain/terms.js';
import { DEFAULT_PLAN } from './createFixtures.js';

export const [ACCEPTED_CARD, DECLINED_CARD, LATE_CARD, UNREFUNDABLE_CARD] = TEST_CARDS;

/** Returns helpers that act as an owner, a buyer and the fake provider against `server`. */
export function createPaymentFixtures(server) {
  const provider = createFakeProvider(server);
  const returnUrl = `${server.settings.appUrl}/return`;

  async function startOnboarding(gym) {
    await gym.call('startPayoutOnboarding', { returnUrl });
    return (await server.read('payoutAccounts', gym.gymId)).payoutAccountId;
  }

  /** Creates a published gym with active payouts, whose `planId` is sold online. */
  async function createOnlineGym(planFields) {
    const gym = await server.createGym();
    const payoutAccountId = await startOnboarding(gym);
    await provider.deliverEvent(await provider.setPayoutStatus(payoutAccountId, 'active'));
    await gym.call('updatePlan', {
      ...DEFAULT_PLAN,
      planId: gym.planId,
      onlineSellable: true,
      ...planFields,
    });
    return { ...gym, payoutAccountId };
  }

  /** Returns the input that the Checkout screen would send. */
  async function buildOrder({ gymId, planId }, uid, chosenStartDate) {
    const { gym, plan, totalMinor, minStartDate } = await server.call(
      'getCheckoutOffer',
      { gymId, planId },
      uid,
    );
    const startDate = chosenStartDate ?? minStartDate;
    const expected = { totalMinor, currency: gym.currency, endDate: endDateFor(startDate, plan) };
    const checkoutUrl = `${server.settings.appUrl}/checkout/${gymId}/${planId}`;
    return {
      gymId,
      planId,
      startDate,
      expected,
      returnUrl: checkoutUrl,
      qrToken: randomUUID(),
      requestId: randomUUID(),
    };
  }

  async function startCheckout(gym, buyerId) {
    const uid = buyerId ?? (await server.createUser({ displayName: 'Camila Reyes' })).uid;
    return { uid, ...(await server.call('createCheckout', await buildOrder(gym, uid), uid)) };
  }

  /** Returns the provider's event without delivering it. */
  async function submitCard({ transactionId }, card = ACCEPTED_CARD) {
    const { sessionId } = await server.read('onlinePayments', transactionId);
    return provider.submitCard(sessionId, card);
  }

  async function buyPlan(gym, { uid, card } = {}) {
    const checkout = await startCheckout(gym, uid);
    await provider.deliverEvent(await submitCard(checkout, card));
    return checkout;
  }

  async function readStatuses({ transactionId, membershipId }) {
    const transaction = await server.read('transactions', transactionId);
    const membership = await server.read('memberships', membershipId);
    return { transaction: transaction.status, membership: membership.status };
  }

  /** Returns the amounts that the provider has paid back for a checkout. */
  async function listRefundedAmounts({ transactionId }, paymentId = `payment_${transactionId}`) {
    const refunds = await server.list('fakeProvider', { paymentId, status: 'succeeded' });
    return refunds.map(({ amountMinor }) => amountMinor).sort((first, second) => first - second);
  }

  return {
    provider,
    returnUrl,
    startOnboarding,
    createOnlineGym,
    buildOrder,
    startCheckout,
    submitCard,
    buyPlan,
    readStatuses,
    listRefundedAmounts,
  };
}
