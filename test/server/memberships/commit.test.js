import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '../../../functions/domain/calendar.js';
import { updateCustomer } from '../../../functions/domain/memberships/account.js';
import { commitCustomer } from '../../../functions/memberships/commitCustomer.js';
import { commitCheckIn, commitUndoCheckIn } from '../../../functions/memberships/commitVisit.js';
import { createTestServer } from '../../support/createTestServer.js';
import { createDeskGym } from './createDeskGym.js';

// The process zone differs from every gym's, so a date that passed through local time would shift.
process.env.TZ = 'America/Los_Angeles';

const server = await createTestServer();

function changeCustomer(gym, customerId, changes) {
  return gym.runCommit(commitCustomer, customerId, (account) => updateCustomer(account, changes));
}

test('memberUserId follows a link and an unlink on memberships, transactions and visits', async () => {
  const gym = await createDeskGym(server);
  const { customerId } = await gym.sellPlan();
  await gym.runCommit(commitCheckIn, { customerId });
  for (const userId of ['member', null]) {
    await changeCustomer(gym, customerId, { userId });
    const documents = Object.values(await gym.readDocuments()).flat();
    assert.deepEqual(
      documents.map(({ memberUserId }) => memberUserId),
      [userId, userId, userId],
    );
  }
});

test("saving a Sydney gym's customer three times keeps the end date", async () => {
  const gym = await createDeskGym(server, { gym: { timeZone: 'Australia/Sydney' } });
  const { customerId, membershipId } = await gym.sellPlan({ startDate: '2027-06-01' });
  for (const notes of ['one', 'two', 'three']) await changeCustomer(gym, customerId, { notes });
  assert.equal((await server.read('memberships', membershipId)).endDate, '2027-06-30');
  assert.equal((await server.read('customers', customerId)).lastCoveredDate, '2027-06-30');
});

test('undoing a check-in restores the previous last visit and the day total', async () => {
  const gym = await createDeskGym(server);
  const { customerId } = await gym.sellPlan();
  const first = await gym.runCommit(commitCheckIn, { customerId });
  server.clock.advance(2 * HOUR_MS);
  const second = await gym.runCommit(commitCheckIn, { customerId });
  const { customer } = await gym.runCommit(commitUndoCheckIn, second.visit.id);
  assert.equal(customer.lastVisitAt, first.visit.at);
  await gym.assertConsistent();
});

test("a merge leaves the gym's totals unchanged", async () => {
  const gym = await createDeskGym(server);
  const [kept, removed] = [await gym.sellPlan(), await gym.sellPlan({ paidMinor: 2000 })];
  await gym.runCommit(commitCheckIn, removed);
  const expected = await server.list('gymTotals', { gymId: gym.gymId });
  await gym.call('mergeCustomers', { keptId: kept.customerId, removedId: removed.customerId });
  assert.deepEqual(await server.list('gymTotals', { gymId: gym.gymId }), expected);
  await gym.assertConsistent();
});
