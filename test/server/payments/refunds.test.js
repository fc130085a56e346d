import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '../../../functions/domain/calendar.js';
import { createPaymentFixtures, LATE_CARD, UNREFUNDABLE_CARD } from '../../support/createPaymentFixtures.js';
import { createTestServer } from '../../support/createTestServer.js';

const server = await createTestServer();
const { provider, createOnlineGym, startCheckout, submitCard, buyPlan, readStatuses, listRefundedAmounts } =
  createPaymentFixtures(server);
const gym = await createOnlineGym({ priceMinor: 5000 });

function requestRefund({ transactionId }, amountMinor, fields) {
  return gym.call('refund', { transactionId, amountMinor, ...fields });
}

async function deliverRefundEvent({ transactionId }, type) {
  const [{ reference }] = await server.list('providerRefunds', { transactionId });
  await provider.deliverEvent({ eventId: randomUUID(), type, reference });
}

function listFailureEmails({ transactionId }) {
  return server.outbox
    .list('email')
    .filter(({ subject, text }) => subject === 'A refund failed' && text.includes(transactionId));
}

test('a partial refund only updates refundedMinor', async () => {
  const checkout = await buyPlan(gym);
  await requestRefund(checkout, 2000);
  assert.equal((await server.read('transactions', checkout.transactionId)).refundedMinor, 2000);
  assert.deepEqual(await readStatuses(checkout), { transaction: 'succeeded', membership: 'active' });
});

test('refunds that add up to the payment refund the membership', async () => {
  const checkout = await buyPlan(gym);
  await requestRefund(checkout, 2000);
  await requestRefund(checkout, 3000);
  assert.deepEqual(await readStatuses(checkout), { transaction: 'refunded', membership: 'refunded' });
});

test('two simultaneous refunds never exceed the payment', async () => {
  const checkout = await buyPlan(gym);
  const results = await Promise.allSettled([requestRefund(checkout, 3000), requestRefund(checkout, 3000)]);
  assert.deepEqual(
    results.flatMap(({ reason }) => reason?.reason ?? []),
    ['refund_exceeds_limit'],
  );
  assert.deepEqual(await listRefundedAmounts(checkout), [3000]);
});

test('a refund sent twice is paid once', async () => {
  const checkout = await buyPlan(gym);
  await requestRefund(checkout, 2000, { requestId: 'repeated' });
  await requestRefund(checkout, 2000, { requestId: 'repeated' });
  assert.deepEqual(await listRefundedAmounts(checkout), [2000]);
});

for (const wasReceived of [true, false]) {
  test(`a refund that times out ${wasReceived ? 'after' : 'before'} reaching the provider is reconciled and paid once`, async (t) => {
    const checkout = await buyPlan(gym);
    const timeout = t.mock.method(server.ports.payments, 'refund', async (request) => {
      if (wasReceived) await provider.port.refund(request);
      throw new Error('ETIMEDOUT');
    });
    assert.deepEqual(await requestRefund(checkout, 5000), { status: 'pending' });
    timeout.mock.restore();
    server.clock.advance(15 * MINUTE_MS);
    await server.runJob('reconcileRefunds');
    assert.equal((await readStatuses(checkout)).transaction, 'refunded');
    assert.deepEqual(await listRefundedAmounts(checkout), [5000]);
  });
}

test('a pending refund counts against the refundable amount', async () => {
  const checkout = await buyPlan(gym, { card: LATE_CARD });
  await requestRefund(checkout, 4000);
  await assert.rejects(requestRefund(checkout, 2000), { reason: 'refund_exceeds_limit' });
});

test("the provider's event settles a pending refund", async () => {
  const checkout = await buyPlan(gym, { card: LATE_CARD });
  await requestRefund(checkout, 5000);
  await deliverRefundEvent(checkout, 'refund_succeeded');
  assert.equal((await readStatuses(checkout)).transaction, 'refunded');
});

test('a pending refund that fails makes its amount refundable again', async () => {
  const checkout = await buyPlan(gym, { card: LATE_CARD });
  await requestRefund(checkout, 5000);
  await deliverRefundEvent(checkout, 'refund_failed');
  assert.equal((await server.read('transactions', checkout.transactionId)).refundLimitMinor, 5000);
});

test('a refund that the provider refuses is an error and leaves the membership', async () => {
  const checkout = await buyPlan(gym, { card: UNREFUNDABLE_CARD });
  await assert.rejects(requestRefund(checkout, 5000), { reason: 'refund_failed' });
  assert.equal((await readStatuses(checkout)).membership, 'active');
});

test('refunds are allowed through day 180', async () => {
  const checkout = await buyPlan(gym);
  server.clock.advance(180 * DAY_MS);
  assert.deepEqual(await requestRefund(checkout, 1000), { status: 'succeeded' });
  server.clock.advance(DAY_MS);
  await assert.rejects(requestRefund(checkout, 1000), { reason: 'refund_window_passed' });
});

test("a refund that settles later keeps the owner's note", async () => {
  const checkout = await buyPlan(gym, { card: LATE_CARD });
  await requestRefund(checkout, 1000, { note: 'Sauna was closed' });
  await deliverRefundEvent(checkout, 'refund_succeeded');
  const [{ note }] = await server.list('customerEvents', {
    transactionId: checkout.transactionId,
    type: 'refunded',
  });
  assert.equal(note, 'Sauna was closed');
});

describe('a refund that fails after it had succeeded', () => {
  async function createFailedRefund(sellingGym = gym) {
    const checkout = await buyPlan(sellingGym);
    await sellingGym.call('refund', { transactionId: checkout.transactionId, amountMinor: 5000 });
    server.clock.advance(3 * DAY_MS);
    await deliverRefundEvent(checkout, 'refund_failed');
    return checkout;
  }

  test('is removed from the totals', async () => {
    const otherGym = await createOnlineGym({ priceMinor: 5000 });
    await createFailedRefund(otherGym);
    const [totals] = await server.list('gymTotals', { gymId: otherGym.gymId, period: 'all' });
    assert.deepEqual([totals.netMinor, totals.refundedMinor], [5000, 0]);
  });

  test('stays failed when its success event arrives last', async () => {
    const checkout = await createFailedRefund();
    await deliverRefundEvent(checkout, 'refund_succeeded');
    assert.deepEqual(await readStatuses(checkout), { transaction: 'succeeded', membership: 'active' });
  });

  test('can be requested again', async () => {
    const checkout = await createFailedRefund();
    await requestRefund(checkout, 5000);
    assert.deepEqual(await readStatuses(checkout), { transaction: 'refunded', membership: 'refunded' });
  });

  test('is reported to the owner once', async () => {
    const checkout = await createFailedRefund();
    await deliverRefundEvent(checkout, 'refund_failed');
    const emails = listFailureEmails(checkout);
    assert.deepEqual(
      emails.map(({ to }) => to),
      [gym.owner.email],
    );
    assert.match(emails[0].text, /\$50\.00/);
  });

  test('is reported to an owner who has turned notifications off', async () => {
    const otherGym = await createOnlineGym({ priceMinor: 5000 });
    const toggles = { 'notifications.sales': false, 'notifications.email': false };
    await server.db.doc(`users/${otherGym.owner.uid}`).update(toggles);
    assert.equal(listFailureEmails(await createFailedRefund(otherGym)).length, 1);
  });
});

describe('an automatic refund that fails after it had succeeded', () => {
  async function createFailedAutomaticRefund() {
    const checkout = await startCheckout(gym);
    await provider.deliverEvent({ ...(await submitCard(checkout)), amountMinor: 100 });
    await deliverRefundEvent(checkout, 'refund_failed');
    return checkout;
  }

  async function readRefundStatus({ transactionId }) {
    return (await server.read('transactions', transactionId)).refunds[0].status;
  }

  test('is pending until its retry on the next day', async () => {
    const checkout = await createFailedAutomaticRefund();
    assert.equal(await readRefundStatus(checkout), 'pending');
    server.clock.advance(DAY_MS);
    await server.runJob('reconcileRefunds');
    assert.equal(await readRefundStatus(checkout), 'succeeded');
  });

  test('is reported to the owner', async () => {
    assert.equal(listFailureEmails(await createFailedAutomaticRefund()).length, 1);
  });
});

test('a pending refund that fails is reported to the owner', async () => {
  const checkout = await buyPlan(gym, { card: LATE_CARD });
  await requestRefund(checkout, 5000);
  await deliverRefundEvent(checkout, 'refund_failed');
  assert.equal(listFailureEmails(checkout).length, 1);
});
