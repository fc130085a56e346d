import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { CLOSURE_PAGE_SIZE, CLOSURE_RESUME_DELAY_MS } from '../../../functions/memberships/closures.js';
import { createTestServer } from '../../support/createTestServer.js';
import { storeImportedCustomers } from '../../support/storeImportedCustomers.js';
import { createDeskGym } from './createDeskGym.js';

const MARCH = { startDate: '2027-03-01', endDate: '2027-03-31' };
const CLOSURE = { startDate: '2027-03-20', endDate: '2027-03-22' };

const server = await createTestServer();

beforeEach(() => server.clock.set('2027-03-01T18:00Z'));

async function runMembershipJob(instant) {
  server.clock.set(instant);
  await server.runJob('updateMemberships');
}

async function readStatus({ membershipId }) {
  return (await server.read('memberships', membershipId)).status;
}

async function listEndDates(gym) {
  const { memberships } = await gym.readDocuments();
  return [...new Set(memberships.map(({ endDate }) => endDate))];
}

test("the job expires a membership at midnight in its gym's zone", async () => {
  const sales = [];
  for (const timeZone of ['Australia/Sydney', 'America/Los_Angeles']) {
    const gym = await createDeskGym(server, { gym: { timeZone } });
    sales.push(await gym.sellPlan({ startDate: '2027-03-01' }));
  }
  await runMembershipJob('2027-04-01T06:59Z');
  assert.deepEqual(await Promise.all(sales.map(readStatus)), ['expired', 'active']);
  await runMembershipJob('2027-04-01T07:00Z');
  assert.deepEqual(await Promise.all(sales.map(readStatus)), ['expired', 'expired']);
});

test('the job catches up after missed runs', async () => {
  const gym = await createDeskGym(server);
  const march = await gym.sellPlan();
  const april = await gym.sellPlan({ customerId: march.customerId });
  await runMembershipJob('2027-04-25T12:00Z');
  assert.deepEqual(await Promise.all([march, april].map(readStatus)), ['expired', 'active']);
  assert.equal((await server.read('customers', march.customerId)).standing, 'expiring');
});

test('the job does not mark an imported customer as modified', async () => {
  const gym = await createDeskGym(server);
  await storeImportedCustomers(server, gym, [MARCH]);
  await runMembershipJob('2027-04-02T12:00Z');
  const [{ standing, modifiedAt }] = await server.list('customers', { gymId: gym.gymId });
  assert.deepEqual({ standing, modifiedAt }, { standing: 'expired', modifiedAt: null });
});

test('running a closure twice adds nothing', async () => {
  const gym = await createDeskGym(server);
  await gym.sellPlan();
  await gym.call('extendForClosure', CLOSURE);
  assert.equal((await gym.call('extendForClosure', CLOSURE)).extendedCount, 0);
  assert.deepEqual(await listEndDates(gym), ['2027-04-03']);
});

test('a closure that ends before it starts is refused', async () => {
  const gym = await createDeskGym(server);
  await assert.rejects(gym.call('extendForClosure', { ...CLOSURE, endDate: '2027-03-19' }), {
    reason: 'end_before_start',
  });
});

test('a closure interrupted after its first page is finished by the job', async () => {
  const gym = await createDeskGym(server);
  await storeImportedCustomers(server, gym, Array(CLOSURE_PAGE_SIZE + 2).fill(MARCH));
  const progress = await gym.call('extendForClosure', CLOSURE);
  assert.deepEqual(progress, {
    isDone: false,
    checkedCount: CLOSURE_PAGE_SIZE,
    extendedCount: CLOSURE_PAGE_SIZE,
  });
  server.clock.advance(CLOSURE_RESUME_DELAY_MS);
  await server.runJob('resumeClosures');
  assert.deepEqual(await listEndDates(gym), ['2027-04-03']);
  assert.deepEqual(await server.list('closureRuns'), []);
});
