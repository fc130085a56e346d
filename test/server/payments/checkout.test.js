import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../../functions/domain/calendar.js';
import { DEFAULT_PLAN } from '../../support/createFixtures.js';
import { createPaymentFixtures } from '../../support/createPaymentFixtures.js';
import { createTestServer } from '../../support/createTestServer.js';
import { DEFAULT_TEST_INSTANT } from '../../support/testInstant.js';

const server = await createTestServer();
const { provider, returnUrl, createOnlineGym, buildOrder, startCheckout, submitCard, buyPlan, readStatuses } =
  createPaymentFixtures(server);
const gym = await createOnlineGym({ joiningFeeMinor: 2500 });

async function submitOrder(changes, targetGym = gym) {
  const { uid } = await server.createUser();
  return {
    uid,
    ...(await server.call('createCheckout', { ...(await buildOrder(targetGym, uid)), ...changes }, uid)),
  };
}

test('a checkout starts as a pending payment and a pending membership', async () => {
  assert.deepEqual(await readStatuses(await startCheckout(gym)), {
    transaction: 'pending',
    membership: 'pending_payment',
  });
});

test('a checkout sent twice is created once', async () => {
  const { uid } = await server.createUser();
  const order = await buildOrder(gym, uid);
  assert.deepEqual(
    await server.call('createCheckout', order, uid),
    await server.call('createCheckout', order, uid),
  );
  assert.equal((await server.list('transactions', { memberUserId: uid })).length, 1);
});

const CURRENT_OFFER = { totalMinor: 7400, currency: 'USD', endDate: '2027-03-31' };
for (const [field, value] of Object.entries({ totalMinor: 4900, currency: 'EUR', endDate: '2027-05-31' })) {
  test(`a checkout is refused when ${field} differs from the one shown`, async () => {
    await assert.rejects(submitOrder({ expected: { ...CURRENT_OFFER, [field]: value } }), {
      reason: 'offer_changed',
    });
  });
}

for (const startDate of ['2027-02-28', '2027-04-01']) {
  test(`a start on ${startDate} is outside the 30 days from 1 March`, async () => {
    await assert.rejects(submitOrder({ startDate }), { reason: 'start_date_unavailable' });
  });
}

test('a start on the 30th day gives an upcoming membership', async () => {
  const checkout = await submitOrder({
    startDate: '2027-03-31',
    expected: { ...CURRENT_OFFER, endDate: '2027-04-29' },
  });
  await provider.deliverEvent(await submitCard(checkout));
  assert.equal((await readStatuses(checkout)).membership, 'upcoming');
});

test('a return address outside the app is refused', async () => {
  await assert.rejects(submitOrder({ returnUrl: 'https://other.example/return' }), {
    reason: 'invalid_input',
  });
});

const INELIGIBLE_CHANGES = {
  'the plan is not sold online': (target) =>
    target.call('updatePlan', { ...DEFAULT_PLAN, planId: target.planId, onlineSellable: false }),
  'the gym is unpublished': (target) => target.call('unpublishGym'),
  'payouts are restricted': async (target) =>
    provider.deliverEvent(await provider.setPayoutStatus(target.payoutAccountId, 'restricted')),
};
for (const [description, applyChange] of Object.entries(INELIGIBLE_CHANGES)) {
  test(`a checkout is refused once ${description}`, async () => {
    const target = await createOnlineGym();
    const { uid } = await server.createUser();
    const order = await buildOrder(target, uid);
    await applyChange(target);
    await assert.rejects(server.call('createCheckout', order, uid), { reason: 'not_sold_online' });
  });
}

test('a renewal starts the day after the current term, without a joining fee', async (t) => {
  const { uid } = await buyPlan(gym);
  server.clock.advance(25 * DAY_MS);
  t.after(() => server.clock.set(DEFAULT_TEST_INSTANT));
  const { startDate, endDate, totalMinor } = await server.read(
    'memberships',
    (await buyPlan(gym, { uid })).membershipId,
  );
  assert.deepEqual(
    { startDate, endDate, totalMinor },
    { startDate: '2027-04-01', endDate: '2027-04-30', totalMinor: 4900 },
  );
});

test('a renewal more than 30 days ahead is refused with the date on which it opens', async () => {
  const { uid } = await buyPlan(gym);
  await assert.rejects(buildOrder(gym, uid), { reason: 'renewal_not_open', details: { date: '2027-03-02' } });
});

test('two simultaneous checkouts make the buyer a customer once', async () => {
  const { uid } = await server.createUser();
  await Promise.all([startCheckout(gym, uid), startCheckout(gym, uid)]);
  assert.equal((await server.list('customers', { userId: uid })).length, 1);
});

for (const marketingConsent of [undefined, true]) {
  test(`marketingConsent=${marketingConsent} is stored as ${Boolean(marketingConsent)}`, async () => {
    const { uid } = await submitOrder({ marketingConsent });
    const [customer] = await server.list('customers', { userId: uid });
    assert.equal(customer.marketingConsent, Boolean(marketingConsent));
  });
}

test('a free plan is granted without the provider', async (t) => {
  const freeGym = await createOnlineGym({ priceMinor: 0 });
  const providerCall = t.mock.method(server.ports.payments, 'createCheckout');
  const { membershipId } = await startCheckout(freeGym);
  assert.equal((await server.read('memberships', membershipId)).status, 'active');
  assert.equal(providerCall.mock.callCount(), 0);
});

test('a trial is sold once per buyer', async () => {
  const trialGym = await createOnlineGym({ priceMinor: 0, isTrial: true, durationUnit: 'week' });
  const { uid } = await startCheckout(trialGym);
  await assert.rejects(startCheckout(trialGym, uid), { reason: 'trial_already_used' });
});

test('an unreachable provider gives an error and cancels the membership', async (t) => {
  const { uid } = await server.createUser();
  t.mock.method(server.ports.payments, 'createCheckout', () => Promise.reject(new Error('ECONNREFUSED')));
  await assert.rejects(startCheckout(gym, uid), { reason: 'provider_unavailable' });
  const memberships = await server.list('memberships', { memberUserId: uid });
  assert.deepEqual(
    memberships.map(({ status }) => status),
    ['cancelled'],
  );
});

test('an open checkout resumes on the same payment page', async () => {
  const { uid, transactionId, url } = await startCheckout(gym);
  assert.equal((await server.call('resumeCheckout', { transactionId, returnUrl }, uid)).url, url);
});

test('closing the payment sheet cancels the membership', async () => {
  const checkout = await startCheckout(gym);
  await server.call('cancelCheckout', checkout, checkout.uid);
  assert.deepEqual(await readStatuses(checkout), { transaction: 'failed', membership: 'cancelled' });
});

test('closing the sheet after a card was submitted leaves the payment pending', async () => {
  const checkout = await startCheckout(gym);
  await submitCard(checkout);
  assert.deepEqual(await server.call('cancelCheckout', checkout, checkout.uid), { isClosed: false });
  assert.equal((await readStatuses(checkout)).transaction, 'pending');
});

for (const endpointName of ['cancelCheckout', 'resumeCheckout']) {
  test(`${endpointName} refuses another user's payment`, async () => {
    const { transactionId } = await startCheckout(gym);
    await assert.rejects(server.call(endpointName, { transactionId, returnUrl }, gym.owner.uid), {
      reason: 'not_found',
    });
  });
}
