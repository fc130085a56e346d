import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { getDocs } from 'firebase/firestore';
import { updateGymWithSummary } from '../../../functions/listings/gymDocuments.js';
import { getOwnerPlansQuery } from '../../../src/services/backend/listings.js';
import { DEFAULT_PLAN } from '../../support/createFixtures.js';
import { createTestServer } from '../../support/createTestServer.js';

const DAY_PASS = { name: 'Day pass', durationUnit: 'day', priceMinor: 1200 };
const ONLINE_PLAN = { ...DEFAULT_PLAN, onlineSellable: true };

const server = await createTestServer();

const createDraftGym = () => server.createGym({ hasPhoto: false, isPublished: false });
const readSummary = async ({ gymId }) => (await server.read('gyms', gymId)).priceSummary;

async function listPlanNames({ owner, gymId }, status = 'active') {
  const snapshot = await getDocs(getOwnerPlansQuery(gymId, status).build(server.getClientDb(owner.uid)));
  return snapshot.docs.map((plan) => plan.get('name'));
}

async function setPayoutStatus({ gymId }, payoutStatus) {
  const gym = await server.read('gyms', gymId);
  await server.db.runTransaction((transaction) =>
    updateGymWithSummary(server.createContext(), gym, { payoutStatus }, transaction),
  );
}

describe('plans', () => {
  test('a repeated request creates one plan', async () => {
    const gym = await createDraftGym();
    await gym.createPlan({ ...DAY_PASS, requestId: 'request1' });
    await gym.createPlan({ ...DAY_PASS, requestId: 'request1' });
    assert.deepEqual(await listPlanNames(gym), ['Monthly', 'Day pass']);
  });

  test('the price summary follows the active plans', async () => {
    const gym = await createDraftGym();
    const planId = await gym.createPlan(DAY_PASS);
    assert.equal((await readSummary(gym)).lowest.priceMinor, 1200);
    await gym.call('archivePlan', { planId });
    assert.equal((await readSummary(gym)).lowest.priceMinor, 4900);
  });

  test('a restored plan returns at the end of the list', async () => {
    const gym = await createDraftGym();
    await gym.createPlan(DAY_PASS);
    await gym.call('archivePlan', { planId: gym.planId });
    assert.deepEqual(await listPlanNames(gym, 'archived'), ['Monthly']);
    await gym.call('restorePlan', { planId: gym.planId });
    assert.deepEqual(await listPlanNames(gym), ['Day pass', 'Monthly']);
  });

  test('reordering keeps a plan that the request omits', async () => {
    const gym = await createDraftGym();
    const dayPassId = await gym.createPlan(DAY_PASS);
    await gym.call('reorderPlans', { planIds: [dayPassId] });
    assert.deepEqual(await listPlanNames(gym), ['Day pass', 'Monthly']);
  });

  test('a published gym cannot lose its last listed plan', async () => {
    const { planId, call } = await server.createGym();
    const refusal = { reason: 'last_listed_plan' };
    await assert.rejects(call('archivePlan', { planId }), refusal);
    await assert.rejects(call('updatePlan', { planId, ...DEFAULT_PLAN, listed: false }), refusal);
  });

  test("another gym's plan is not found", async () => {
    const [gym, otherGym] = [await createDraftGym(), await createDraftGym()];
    await assert.rejects(gym.call('archivePlan', { planId: otherGym.planId }), { reason: 'not_found' });
  });
});

describe('selling online', () => {
  test('cannot be enabled unless payouts are active', async () => {
    const { planId, call } = await createDraftGym();
    const refusal = { reason: 'payouts_not_active' };
    await assert.rejects(call('createPlan', ONLINE_PLAN), refusal);
    await assert.rejects(call('updatePlan', { planId, ...ONLINE_PLAN }), refusal);
  });

  test('the price summary follows the payout status', async () => {
    const gym = await createDraftGym();
    await setPayoutStatus(gym, 'active');
    await gym.createPlan(ONLINE_PLAN);
    assert.equal((await readSummary(gym)).hasOnlinePurchase, true);
    await setPayoutStatus(gym, 'restricted');
    assert.equal((await readSummary(gym)).hasOnlinePurchase, false);
  });

  test('an online plan stays editable while payouts are restricted', async () => {
    const gym = await createDraftGym();
    await setPayoutStatus(gym, 'active');
    const planId = await gym.createPlan(ONLINE_PLAN);
    await setPayoutStatus(gym, 'restricted');
    await gym.call('updatePlan', { planId, ...ONLINE_PLAN, priceMinor: 5900 });
    assert.equal((await server.read('plans', planId)).priceMinor, 5900);
  });
});

describe('changeCurrency', () => {
  const changeToYen = ({ call, planId }) =>
    call('changeCurrency', { currency: 'JPY', prices: [{ planId, priceMinor: 7000 }] });

  test('reprices the plans and the summary', async () => {
    const gym = await createDraftGym();
    await changeToYen(gym);
    const { currency, priceSummary } = await server.read('gyms', gym.gymId);
    const plan = await server.read('plans', gym.planId);
    assert.deepEqual([currency, priceSummary.monthlyMinor], ['JPY', 7000]);
    assert.deepEqual([plan.currency, plan.priceMinor], ['JPY', 7000]);
  });

  test('needs a new price for archived plans too', async () => {
    const gym = await createDraftGym();
    await gym.call('archivePlan', { planId: await gym.createPlan(DAY_PASS) });
    await assert.rejects(changeToYen(gym), { reason: 'new_prices_required' });
  });

  test('a price typed in the previous currency is refused', async () => {
    const gym = await createDraftGym();
    await changeToYen(gym);
    await assert.rejects(gym.createPlan({ currency: 'USD' }), { reason: 'currency_changed' });
  });

  for (const collectionName of ['memberships', 'transactions', 'imports']) {
    test(`is locked from the first of the gym's ${collectionName}`, async () => {
      const gym = await createDraftGym();
      await server.db.collection(collectionName).add({ gymId: gym.gymId, status: 'completed' });
      assert.equal((await gym.call('previewCurrencyChange')).isLocked, true);
      await assert.rejects(changeToYen(gym), { reason: 'currency_locked' });
    });
  }
});
