import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';
import { HOUR_MS } from '../../../functions/domain/calendar.js';
import { createTestServer } from '../../support/createTestServer.js';
import { createCustomerGym } from './createCustomerGym.js';

const server = await createTestServer();
const gym = await createCustomerGym(server);

async function addMember(name, { phone, priceMinor, paidMinor, visitCount }) {
  const customerId = await gym.addCustomer(name, { phone });
  await gym.sellPlan(customerId, {
    planId: await gym.createPlan({ name: `Plan ${priceMinor}`, priceMinor }),
    paidMinor,
  });
  for (let index = 0; index < visitCount; index += 1) {
    server.clock.advance(2 * HOUR_MS);
    await gym.checkIn(customerId);
  }
  return customerId;
}

describe('merging A (1 term, 50.00 paid, 3 visits) with B (1 term, 20.00 paid, 10.00 owed, 2 visits)', () => {
  let keptId;
  let removedId;
  let totalsBeforeMerge;

  before(async () => {
    keptId = await addMember('Amara Okafor', {
      phone: '2025550143',
      priceMinor: 5000,
      paidMinor: 5000,
      visitCount: 3,
    });
    removedId = await addMember('Amara O.', {
      phone: '2025550199',
      priceMinor: 3000,
      paidMinor: 2000,
      visitCount: 2,
    });
    totalsBeforeMerge = await server.list('gymTotals', { gymId: gym.gymId });
    await gym.call('mergeCustomers', { keptId, removedId });
  });

  it('gives 2 terms, 70.00 paid, 10.00 owed and 5 visits', async () => {
    const { membershipCount, paidMinor, owedMinor, visitCount } = await server.read('customers', keptId);
    assert.deepEqual([membershipCount, paidMinor, owedMinor, visitCount], [2, 7000, 1000, 5]);
  });

  it("leaves the gym's totals unchanged", async () => {
    assert.deepEqual(await server.list('gymTotals', { gymId: gym.gymId }), totalsBeforeMerge);
  });

  it('deletes B', async () => {
    assert.equal(await server.read('customers', removedId), null);
  });

  it('moves all history', async () => {
    for (const collectionName of ['memberships', 'transactions', 'visits', 'customerEvents']) {
      assert.deepEqual(await server.list(collectionName, { customerId: removedId }), [], collectionName);
    }
  });

  it("keeps B's replaced details in the history", async () => {
    const [event] = await server.list('customerEvents', { customerId: keptId, type: 'details_replaced' });
    assert.equal(event.note, 'Amara O.\n+12025550199');
  });
});

describe('a merge is refused', () => {
  it('for records linked to different accounts', async () => {
    const [keptId, removedId] = [await gym.addCustomer('Dev'), await gym.addCustomer('Dev P.')];
    await server.db.collection('customers').doc(keptId).update({ userId: 'firstUser' });
    await server.db.collection('customers').doc(removedId).update({ userId: 'secondUser' });
    await assert.rejects(gym.call('mergeCustomers', { keptId, removedId }), {
      reason: 'merge_different_accounts',
    });
  });

  it('for a record with itself', async () => {
    const keptId = await gym.addCustomer('Erin');
    await assert.rejects(gym.call('mergeCustomers', { keptId, removedId: keptId }), {
      reason: 'merge_same_customer',
    });
  });
});
