import assert from 'node:assert/strict';
import { test } from 'node:test';
import { definePaymentsContract } from '../../contracts/paymentsContract.js';
import { ACCEPTED_CARD, createPaymentFixtures, DECLINED_CARD } from '../../support/createPaymentFixtures.js';
import { createTestServer } from '../../support/createTestServer.js';

const server = await createTestServer();
const serverWithoutAdapter = await createTestServer({ ports: { payments: null } });
const { provider, returnUrl, startOnboarding, createOnlineGym } = createPaymentFixtures(server);

test('starting onboarding does not change the payout status', async () => {
  const gym = await server.createGym();
  await startOnboarding(gym);
  assert.equal((await server.read('gyms', gym.gymId)).payoutStatus, 'none');
});

test('an older payout event that arrives last is ignored', async () => {
  const gym = await server.createGym();
  const payoutAccountId = await startOnboarding(gym);
  const olderEvent = await provider.setPayoutStatus(payoutAccountId, 'pending');
  await provider.deliverEvent(await provider.setPayoutStatus(payoutAccountId, 'active'));
  await provider.deliverEvent(olderEvent);
  assert.equal((await server.read('gyms', gym.gymId)).payoutStatus, 'active');
});

test('the online purchase badge follows the payout status', async () => {
  const gym = await createOnlineGym();
  for (const [status, expected] of [
    ['restricted', false],
    ['active', true],
  ]) {
    await provider.deliverEvent(await provider.setPayoutStatus(gym.payoutAccountId, status));
    assert.equal((await server.read('gyms', gym.gymId)).priceSummary.hasOnlinePurchase, expected);
  }
});

test('without an adapter, online payment is off', async () => {
  const gym = await serverWithoutAdapter.createGym();
  assert.equal((await gym.call('getCapabilities')).payments, false);
  await assert.rejects(gym.call('startPayoutOnboarding', { returnUrl }), { reason: 'payments_unavailable' });
  await assert.rejects(gym.call('getCheckoutOffer', { planId: gym.planId }), {
    reason: 'payments_unavailable',
  });
  assert.equal((await fetch(`${serverWithoutAdapter.url}/paymentEvent`, { method: 'POST' })).status, 404);
});

definePaymentsContract('the fake provider', {
  port: server.ports.payments,
  payoutAccountId: 'contractAccount',
  async submitCard({ sessionId }, { isAccepted }) {
    return provider.signEvent(
      await provider.submitCard(sessionId, isAccepted ? ACCEPTED_CARD : DECLINED_CARD),
    );
  },
  async finishOnboarding({ payoutAccountId }) {
    return provider.signEvent(await provider.setPayoutStatus(payoutAccountId, 'active'));
  },
});
