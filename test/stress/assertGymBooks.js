// What must hold for each gym after a run. `stored` maps collection names to that gym's documents.
import assert from 'node:assert/strict';
import { getLocalDate } from '../../functions/domain/calendar.js';
import { assertAccountInvariants, assertTotals } from '../support/accountInvariants.js';
import { DEFAULT_GYM } from '../support/createFixtures.js';

const GYM_COLLECTIONS = [
  'customers',
  'memberships',
  'transactions',
  'visits',
  'gymTotals',
  'threads',
  'messages',
];

function sumAmounts(items) {
  return items.reduce((sum, { amountMinor }) => sum + amountMinor, 0);
}

/** Compares two lists of JSON values in any order. A repeated value counts each time. */
function assertSameItems(actual, expected) {
  const sortItems = (items) => items.map((item) => JSON.stringify(item)).sort();
  assert.deepEqual(sortItems(actual), sortItems(expected));
}

function assertConsecutive(numbers) {
  assertSameItems(
    numbers,
    numbers.map((_number, index) => index + 1),
  );
}

function assertAccountsBalance(stored, today) {
  for (const customer of stored.customers) {
    const [memberships, transactions, visits] = [stored.memberships, stored.transactions, stored.visits].map(
      (documents) => documents.filter(({ customerId }) => customerId === customer.id),
    );
    assertAccountInvariants({ customer, memberships, transactions, visits }, today);
  }
  assertTotals(Object.fromEntries(stored.gymTotals.map((totals) => [totals.period, totals])), stored);
}

function assertSalesStoredOnce({ memberships, transactions }, { sales, checkouts }) {
  const deskMemberships = memberships.filter(({ source }) => source === 'offline');
  assertSameItems(
    deskMemberships.map(({ id, customerId }) => [id, customerId]),
    sales.map(({ membershipId, customerId }) => [membershipId, customerId]),
  );
  const getTotalMinor = ({ membershipId }) => memberships.find(({ id }) => id === membershipId).totalMinor;
  assertSameItems(
    transactions
      .filter(({ method }) => method !== 'card_online')
      .map(({ id, amountMinor }) => [id, amountMinor]),
    sales.map((sale) => [sale.transactionId, sale.paidMinor ?? getTotalMinor(sale)]),
  );
  // A checkout that the provider could not open is stored as failed, and was not acknowledged.
  const acknowledgedIds = checkouts.map(({ transactionId }) => transactionId);
  const unacknowledgedCheckouts = transactions.filter(
    ({ id, method }) => method === 'card_online' && !acknowledgedIds.includes(id),
  );
  for (const { status } of unacknowledgedCheckouts) assert.equal(status, 'failed');
}

function assertRefundsStoredOnce(payments, { refunds }) {
  assertSameItems(
    payments.flatMap((payment) => payment.refunds.map(({ amountMinor }) => [payment.id, amountMinor])),
    refunds.map(({ transactionId, amountMinor }) => [transactionId, amountMinor]),
  );
  for (const { id, amountMinor, refundedMinor } of payments) {
    assert.ok(refundedMinor <= amountMinor, `refundedMinor exceeds amountMinor for transactionId=${id}`);
  }
}

/** Each charge either bought its membership or was refunded in full. Returns the provider's balance. */
function assertProviderAgrees({ transactions }, charges, providerObjects) {
  let balanceMinor = 0;
  for (const payment of transactions.filter(({ method }) => method === 'card_online')) {
    const charge = charges.find(({ reference }) => reference === payment.id);
    const refunds = providerObjects.filter(
      ({ paymentId, status }) => status === 'succeeded' && paymentId === charge?.paymentId,
    );
    const providerMinor = (charge?.amountMinor ?? 0) - sumAmounts(refunds);
    const bookedMinor = payment.paidAt === null ? 0 : payment.amountMinor - payment.refundedMinor;
    const description = `transactionId=${payment.id} bookedMinor=${bookedMinor} providerMinor=${providerMinor}`;
    assert.equal(bookedMinor, providerMinor, description);
    assert.ok(payment.status !== 'pending' && !payment.hasPendingRefund, `Still pending: ${description}`);
    balanceMinor += providerMinor;
  }
  return balanceMinor;
}

function assertMessagesStoredOnce({ threads, messages }, acknowledged, inbox) {
  assertSameItems(
    messages.map(({ id, memberId, sequence, text }) => ({ id, memberId, sequence, text })),
    acknowledged.messages,
  );
  for (const { id, messageCount, unreadForMember, unreadForOwner } of threads) {
    const sequences = messages.filter(({ threadId }) => threadId === id).map(({ sequence }) => sequence);
    assertConsecutive(sequences);
    assert.deepEqual([messageCount, unreadForMember + unreadForOwner], [sequences.length, sequences.length]);
  }
  assert.equal(inbox?.unreadCount ?? 0, messages.filter(({ senderRole }) => senderRole === 'member').length);
}

function assertNoticesQueuedOnce({ messages }, onlinePayments, { gymId, deliveries }) {
  const countNotices = (topic, pathPrefix) =>
    deliveries.filter((notice) => notice.topic === topic && notice.path.startsWith(pathPrefix)).length;
  assert.equal(countNotices('messages', `/threads/${gymId}`), messages.length);
  for (const { id, membershipId } of onlinePayments) {
    assert.equal(countNotices('receipt', `/pass/${membershipId}`), 1);
    assert.equal(countNotices('sales', `/transactions/${id}`), 1);
  }
}

/** Throws unless the stored data of `gym` agrees with what was acknowledged. Returns the gym's figures. */
export async function assertGymBooks(server, { gymId, acknowledged, charges }) {
  const stored = {};
  for (const name of GYM_COLLECTIONS) stored[name] = await server.list(name, { gymId });
  const payments = stored.transactions.filter(({ paidAt }) => paidAt !== null);
  const onlinePayments = payments.filter(({ method }) => method === 'card_online');
  const totals = stored.gymTotals.find(({ period }) => period === 'all');

  assertAccountsBalance(stored, getLocalDate(server.clock.now(), DEFAULT_GYM.timeZone));
  assertConsecutive(payments.map(({ receiptNumber }) => receiptNumber));
  assertSalesStoredOnce(stored, acknowledged);
  assertRefundsStoredOnce(payments, acknowledged);
  assertSameItems(
    stored.visits.map(({ id }) => id),
    acknowledged.visitIds,
  );
  const providerMinor = assertProviderAgrees(stored, charges, await server.list('fakeProvider'));
  assert.equal(totals.byMethod.card_online ?? 0, providerMinor);
  assertMessagesStoredOnce(stored, acknowledged, await server.read('inboxes', gymId));
  assertNoticesQueuedOnce(stored, onlinePayments, { gymId, deliveries: await server.list('deliveries') });

  return {
    receiptCount: payments.length,
    netMinor: totals.netMinor,
    providerMinor,
    automaticRefundCount: charges.length - onlinePayments.length,
    visitCount: stored.visits.length,
    messageCount: stored.messages.length,
  };
}
