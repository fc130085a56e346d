import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '../../../functions/domain/calendar.js';
import { ALL_TIME, getTotalsId } from '../../../functions/domain/memberships/totals.js';
import {
  createPaymentFixtures,
  DECLINED_CARD,
  UNREFUNDABLE_CARD,
} from '../../support/createPaymentFixtures.js';
import { createTestServer } from '../../support/createTestServer.js';

const server = await createTestServer();
const { provider, createOnlineGym, startCheckout, submitCard, buyPlan, readStatuses, listRefundedAmounts } =
  createPaymentFixtures(server);
const gym = await createOnlineGym();

const GRANTED = { transaction: 'succeeded', membership: 'active' };
const FAILED = { transaction: 'failed', membership: 'cancelled' };

async function readNetMinor({ gymId }) {
  return (await server.read('gymTotals', getTotalsId(gymId, ALL_TIME)))?.netMinor ?? 0;
}

async function runExpiryAfter(delayMs) {
  server.clock.advance(delayMs);
  await server.runJob('expireCheckouts');
}

/** Returns a checkout that expired after its card was charged, with the undelivered success event. */
async function createExpiredCharge() {
  const checkout = await startCheckout(gym);
  const event = await submitCard(checkout);
  await runExpiryAfter(30 * MINUTE_MS);
  return { checkout, event };
}

test('success, a stale failure and success again count once', async () => {
  const ownGym = await createOnlineGym();
  const checkout = await startCheckout(ownGym);
  const success = await submitCard(checkout);
  await provider.deliverEvent(success);
  await provider.deliverEvent({ eventId: 'stale', type: 'payment_failed', reference: success.reference });
  await provider.deliverEvent({ ...success, eventId: 'repeated' });
  assert.deepEqual(await readStatuses(checkout), GRANTED);
  assert.equal(await readNetMinor(ownGym), 4900);
  assert.deepEqual(await listRefundedAmounts(checkout), []);
});

test('20 simultaneous copies of a success count once', async () => {
  const ownGym = await createOnlineGym();
  const checkout = await startCheckout(ownGym);
  const event = await submitCard(checkout);
  await Promise.all(Array.from({ length: 20 }, () => provider.deliverEvent(event)));
  assert.deepEqual(await readStatuses(checkout), GRANTED);
  assert.equal((await server.list('memberships', { gymId: ownGym.gymId })).length, 1);
  assert.equal(await readNetMinor(ownGym), 4900);
});

test('two simultaneous events about one payment count once', async () => {
  const ownGym = await createOnlineGym();
  const event = await submitCard(await startCheckout(ownGym));
  await Promise.all([
    provider.deliverEvent(event),
    provider.deliverEvent({ ...event, eventId: 'concurrent' }),
  ]);
  assert.equal(await readNetMinor(ownGym), 4900);
});

test('an event whose commit failed is applied when the provider sends it again', async (t) => {
  const checkout = await startCheckout(gym);
  const event = await submitCard(checkout);
  t.mock.method(console, 'error', () => {});
  t.mock.method(server.db, 'runTransaction', () => Promise.reject(new Error('UNAVAILABLE')), { times: 1 });
  assert.equal(await provider.deliverEvent(event), 500);
  server.clock.advance(MINUTE_MS);
  await provider.deliverEvent(event);
  assert.deepEqual(await readStatuses(checkout), GRANTED);
});

test('the buyer gets one receipt by email, however often the success arrives', async () => {
  const { uid, email } = await server.createUser();
  const event = await submitCard(await startCheckout(gym, uid));
  await provider.deliverEvent(event);
  await provider.deliverEvent({ ...event, eventId: 'receiptRepeat' });
  const receipts = (await server.outbox.list('email')).filter(({ to }) => to === email);
  assert.equal(receipts.length, 1);
  assert.match(receipts[0].text, /Paid by card: \$49\.00/);
});

test('a declined renewal cancels only the new membership', async () => {
  const current = await buyPlan(gym);
  server.clock.advance(19 * DAY_MS);
  const renewal = await buyPlan(gym, { uid: current.uid, card: DECLINED_CARD });
  assert.deepEqual(await readStatuses(renewal), FAILED);
  assert.deepEqual(await readStatuses(current), GRANTED);
});

test('a checkout is still pending after 29 minutes', async () => {
  const checkout = await startCheckout(gym);
  await runExpiryAfter(29 * MINUTE_MS);
  assert.equal((await readStatuses(checkout)).transaction, 'pending');
});

test('a checkout without an event fails after 30 minutes, and its session takes no card', async () => {
  const checkout = await startCheckout(gym);
  await runExpiryAfter(30 * MINUTE_MS);
  assert.deepEqual(await readStatuses(checkout), FAILED);
  assert.equal(await submitCard(checkout), null);
});

test('a session that could not be closed is closed by the next run', async (t) => {
  const checkout = await startCheckout(gym);
  const outage = t.mock.method(server.ports.payments, 'closeCheckout', () =>
    Promise.reject(new Error('ETIMEDOUT')),
  );
  await runExpiryAfter(30 * MINUTE_MS);
  outage.mock.restore();
  await runExpiryAfter(5 * MINUTE_MS);
  assert.equal(await submitCard(checkout), null);
});

test('a success after the expiry is honoured', async () => {
  const { checkout, event } = await createExpiredCharge();
  await provider.deliverEvent(event);
  assert.deepEqual(await readStatuses(checkout), GRANTED);
});

const LATE_REFUND_CAUSES = {
  'the member has bought again': ({ uid }) => buyPlan(gym, { uid }),
  'the account is deleted': ({ uid }) => server.db.collection('deletedUsers').doc(uid).set({}),
  'the gym has unlinked the account': async ({ transactionId }) => {
    const { customerId } = await server.read('transactions', transactionId);
    await gym.call('unlinkCustomer', { customerId, qrToken: randomUUID() });
  },
  'the term has passed': () => server.clock.advance(40 * DAY_MS),
};
for (const [description, applyCause] of Object.entries(LATE_REFUND_CAUSES)) {
  test(`a success after the expiry is refunded if ${description}`, async () => {
    const { checkout, event } = await createExpiredCharge();
    await applyCause(checkout);
    await provider.deliverEvent(event);
    assert.deepEqual(await readStatuses(checkout), FAILED);
    assert.deepEqual(await listRefundedAmounts(checkout), [4900]);
  });
}

test('an event with a wrong signature is refused and changes nothing', async () => {
  const checkout = await startCheckout(gym);
  const { rawBody } = provider.signEvent(await submitCard(checkout));
  const { headers } = provider.signEvent({ type: 'ignored' });
  const response = await fetch(`${server.url}/paymentEvent`, { method: 'POST', headers, body: rawBody });
  assert.equal(response.status, 400);
  assert.equal((await readStatuses(checkout)).transaction, 'pending');
});

for (const mismatch of [{ amountMinor: 100 }, { currency: 'EUR' }]) {
  test(`a payment with ${JSON.stringify(mismatch)} gives no pass and is refunded once`, async () => {
    const checkout = await startCheckout(gym);
    const event = { ...(await submitCard(checkout)), ...mismatch };
    await provider.deliverEvent(event);
    await provider.deliverEvent({ ...event, eventId: `${event.eventId}-repeat` });
    assert.deepEqual(await readStatuses(checkout), FAILED);
    assert.equal((await server.read('transactions', checkout.transactionId)).failureReason, 'wrong_amount');
    assert.deepEqual(await listRefundedAmounts(checkout), [event.amountMinor]);
  });
}

test('a second charge for a paid checkout is refunded', async () => {
  const checkout = await startCheckout(gym);
  const event = await submitCard(checkout);
  await provider.deliverEvent(event);
  await server.db.doc('fakeProvider/secondCharge').set({ refundStatus: 'succeeded' });
  await provider.deliverEvent({ ...event, eventId: 'secondCharge', paymentId: 'secondCharge' });
  assert.deepEqual(await readStatuses(checkout), GRANTED);
  assert.deepEqual(await listRefundedAmounts(checkout, 'secondCharge'), [4900]);
});

test('of two open checkouts that both include the joining fee, the second is refunded', async () => {
  const feeGym = await createOnlineGym({ joiningFeeMinor: 2500 });
  const second = await startCheckout(feeGym);
  await buyPlan(feeGym, { uid: second.uid });
  await provider.deliverEvent(await submitCard(second));
  assert.deepEqual(await listRefundedAmounts(second), [7400]);
});

test('an automatic refund that fails is retried the next day', async () => {
  const checkout = await startCheckout(gym);
  const event = { ...(await submitCard(checkout, UNREFUNDABLE_CARD)), amountMinor: 100 };
  await provider.deliverEvent(event);
  await server.db.doc(`fakeProvider/${event.paymentId}`).set({ refundStatus: 'succeeded' });
  server.clock.advance(DAY_MS);
  await server.runJob('reconcileRefunds');
  assert.deepEqual(await listRefundedAmounts(checkout), [100]);
});

test('a payment that arrives after the owner has closed the gym is refunded', async () => {
  const closingGym = await createOnlineGym();
  const checkout = await startCheckout(closingGym);
  await closingGym.call('unpublishGym');
  await closingGym.call('deleteAccount');
  await provider.deliverEvent(await submitCard(checkout));
  assert.deepEqual(await listRefundedAmounts(checkout), [4900]);
});

test('a day pass that is paid after its midnight is refunded', async () => {
  const dayPassGym = await createOnlineGym({ durationUnit: 'day' });
  server.clock.set('2028-01-10T23:58:00-06:00');
  const checkout = await startCheckout(dayPassGym);
  server.clock.advance(5 * MINUTE_MS);
  await provider.deliverEvent(await submitCard(checkout));
  assert.deepEqual(await listRefundedAmounts(checkout), [4900]);
});
