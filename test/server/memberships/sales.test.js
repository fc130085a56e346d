import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { getDocs } from 'firebase/firestore';
import {
  getAccountDocumentsQuery,
  getCustomerMembershipsQuery,
} from '../../../src/services/backend/memberships.js';
import { DEFAULT_PLAN } from '../../support/createFixtures.js';
import { createTestServer } from '../../support/createTestServer.js';
import { createDeskGym } from './createDeskGym.js';

const server = await createTestServer();

test('a cash sale to a new customer stores the customer, an active membership and a cash transaction', async () => {
  const gym = await createDeskGym(server);
  const sale = await gym.sellPlan({ customer: { name: 'Dev Patel', phone: '(202) 555-0143' } });
  const { amountMinor, method, status } = await server.read('transactions', sale.transactionId);
  assert.equal((await server.read('customers', sale.customerId)).phone, '+12025550143');
  assert.equal((await server.read('memberships', sale.membershipId)).status, 'active');
  assert.deepEqual(
    { amountMinor, method, status },
    { amountMinor: 4900, method: 'cash', status: 'succeeded' },
  );
});

test('a sale sent twice at once is recorded once', async () => {
  const gym = await createDeskGym(server);
  const request = { requestId: randomUUID(), qrToken: randomUUID() };
  const [first, second] = await Promise.all([gym.sellPlan(request), gym.sellPlan(request)]);
  assert.deepEqual(second, first);
  assert.equal((await server.list('customers', { gymId: gym.gymId })).length, 1);
  assert.equal((await server.read('gymTotals', `${gym.gymId}_all`)).netMinor, 4900);
});

test('two devices changing one customer lose nothing', async () => {
  const gym = await createDeskGym(server);
  const { customerId, membershipId } = await gym.sellPlan();
  await Promise.all([
    gym.sellPlan({ customerId }),
    gym.call('freezeMembership', {
      customerId,
      membershipId,
      startDate: '2027-03-10',
      endDate: '2027-03-19',
    }),
  ]);
  assert.equal((await server.read('customers', customerId)).lastCoveredDate, '2027-05-10');
  assert.equal((await server.list('customerEvents', { customerId })).length, 4);
  await gym.assertConsistent();
});

test('simultaneous payments get consecutive receipt numbers', async () => {
  const gym = await createDeskGym(server);
  await gym.sellPlan();
  await Promise.all([gym.sellPlan(), gym.sellPlan()]);
  const { transactions } = await gym.readDocuments();
  assert.deepEqual(transactions.map(({ receiptNumber }) => receiptNumber).sort(), [1, 2, 3]);
});

test('a refused sale to a new customer stores nothing', async () => {
  const gym = await createDeskGym(server);
  await assert.rejects(gym.sellPlan({ paidMinor: 4901 }), { reason: 'payment_exceeds_total' });
  assert.deepEqual(await server.list('customers', { gymId: gym.gymId }), []);
});

test("another customer's pass token is refused", async () => {
  const gym = await createDeskGym(server);
  const qrToken = randomUUID();
  await gym.sellPlan({ qrToken });
  await assert.rejects(gym.sellPlan({ qrToken }), { reason: 'pass_token_in_use' });
});

test('renaming, repricing and archiving a plan leave its memberships and receipts unchanged', async () => {
  const gym = await createDeskGym(server);
  const { customerId } = await gym.sellPlan();
  const expected = await gym.readDocuments();
  await gym.call('updatePlan', { ...DEFAULT_PLAN, planId: gym.planId, name: 'Premium', priceMinor: 9900 });
  await gym.call('archivePlan', { planId: gym.planId });
  await gym.call('addCustomerNote', { customerId, note: 'Recommits the account' });
  assert.deepEqual(await gym.readDocuments(), expected);
});

test("another gym's plan, customer, membership and payment are not found", async () => {
  const [gym, otherGym] = [await createDeskGym(server), await createDeskGym(server)];
  const [own, foreign] = [await gym.sellPlan(), await otherGym.sellPlan()];
  const notFound = { reason: 'not_found' };
  await assert.rejects(gym.sellPlan({ planId: otherGym.planId }), notFound);
  await assert.rejects(gym.sellPlan({ customerId: foreign.customerId }), notFound);
  await assert.rejects(gym.call('voidSale', foreign), notFound);
  await assert.rejects(gym.call('voidSale', { ...own, membershipId: foreign.membershipId }), notFound);
  await assert.rejects(gym.call('voidPayment', { ...own, transactionId: foreign.transactionId }), notFound);
});

test('every desk operation leaves a history entry and consistent books', async () => {
  const gym = await createDeskGym(server);
  const annualId = await gym.createPlan({ name: 'Annual', durationUnit: 'year', priceMinor: 46800 });
  const sale = await gym.sellPlan({ startDate: '2027-02-20', paidMinor: 2000 });
  const runOperation = async (name, input) => {
    const result = await gym.call(name, { ...sale, ...input });
    await gym.assertConsistent();
    return result;
  };
  await runOperation('freezeMembership', { startDate: '2027-02-25', endDate: '2027-03-05' });
  await runOperation('resumeMembership');
  await runOperation('giftDays', { dayCount: 3 });
  await runOperation('correctDates', { startDate: '2027-02-21', endDate: '2027-03-31' });
  await runOperation('cancelMembership', { lastDate: '2027-03-10', writeOff: false });
  await runOperation('reinstateMembership');
  await runOperation('voidPayment', await runOperation('takePayment', { amountMinor: 900, method: 'other' }));
  await runOperation('refundDeskPayment', { amountMinor: 500 });
  await runOperation(
    'voidSale',
    await runOperation('changePlan', { planId: annualId, method: 'cash', qrToken: randomUUID() }),
  );
  await runOperation('writeOffBalance');
  const events = await server.list('customerEvents', { customerId: sale.customerId });
  assert.equal(new Set(events.map(({ type }) => type)).size, 14);
});

test("the owner's queries return one customer's documents, latest membership first", async () => {
  const gym = await createDeskGym(server);
  const { customerId } = await gym.sellPlan();
  await gym.sellPlan({ customerId });
  await gym.sellPlan();
  const db = await server.getClientDb(gym.owner.uid);
  const memberships = await getDocs(getCustomerMembershipsQuery(gym.gymId, customerId).build(db));
  const transactions = await getDocs(
    getAccountDocumentsQuery('transactions', gym.gymId, customerId).build(db),
  );
  assert.deepEqual(
    memberships.docs.map((snapshot) => snapshot.get('endDate')),
    ['2027-04-30', '2027-03-31'],
  );
  assert.equal(transactions.size, 2);
});
