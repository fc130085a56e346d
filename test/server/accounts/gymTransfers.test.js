import assert from 'node:assert/strict';
import { test } from 'node:test';
import { doc, getDoc } from 'firebase/firestore';
import { DAY_MS } from '../../../functions/domain/calendar.js';
import { createPaymentFixtures } from '../../support/createPaymentFixtures.js';
import { createTestServer } from '../../support/createTestServer.js';

const server = await createTestServer();
const { provider, createOnlineGym, buyPlan } = createPaymentFixtures(server);

async function acceptAsNewUser(code) {
  const { uid } = await server.createUser();
  await server.call('acceptGymTransfer', { code }, uid);
  return uid;
}

async function transferGym(gym) {
  return acceptAsNewUser((await gym.call('offerGymTransfer')).code);
}

test('accepting a transfer makes the recipient the owner', async () => {
  const gym = await server.createGym();
  const uid = await transferGym(gym);
  const { roles, gymId } = await server.read('users', uid);
  assert.deepEqual({ roles, gymId }, { roles: ['member', 'owner'], gymId: gym.gymId });
  assert.equal((await server.read('gyms', gymId)).ownerId, uid);
});

test('the former owner loses access at once', async () => {
  const gym = await server.createGym();
  await transferGym(gym);
  await assert.rejects(gym.call('unpublishGym'), { reason: 'not_gym_owner' });
  await assert.rejects(getDoc(doc(server.getClientDb(gym.owner.uid), 'gymDrafts', gym.gymId)), {
    code: 'permission-denied',
  });
});

test("payouts reset, and the former owner's account cannot reactivate them", async () => {
  const gym = await createOnlineGym();
  await transferGym(gym);
  await provider.deliverEvent(await provider.setPayoutStatus(gym.payoutAccountId, 'active'));
  const { payoutStatus, priceSummary } = await server.read('gyms', gym.gymId);
  assert.deepEqual([payoutStatus, priceSummary.hasOnlinePurchase], ['none', false]);
});

test('an earlier payment is refunded from the account that received it', async () => {
  const gym = await createOnlineGym();
  const { transactionId } = await buyPlan(gym);
  await server.call('refund', { gymId: gym.gymId, transactionId, amountMinor: 4900 }, await transferGym(gym));
  const [{ status, payoutAccountId }] = await server.list('providerRefunds', { transactionId });
  assert.deepEqual([status, payoutAccountId], ['succeeded', gym.payoutAccountId]);
});

const INVALIDATIONS = {
  cancelled: (gym) => gym.call('cancelGymTransfer'),
  replaced: (gym) => gym.call('offerGymTransfer'),
  used: (_gym, code) => acceptAsNewUser(code),
  'seven days old': () => server.clock.advance(7 * DAY_MS),
};
for (const [description, invalidateCode] of Object.entries(INVALIDATIONS)) {
  test(`a transfer code that is ${description} is refused`, async () => {
    const gym = await server.createGym();
    const { code } = await gym.call('offerGymTransfer');
    await invalidateCode(gym, code);
    await assert.rejects(acceptAsNewUser(code), { reason: 'transfer_expired' });
  });
}

test('an account that has a gym cannot accept another', async () => {
  const { code } = await (await server.createGym()).call('offerGymTransfer');
  await assert.rejects((await server.createGym()).call('acceptGymTransfer', { code }), {
    reason: 'transfer_recipient_has_gym',
  });
});
