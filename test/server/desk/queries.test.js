import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDocs } from 'firebase/firestore';
import { getArrivalsQuery, getMonthVisitsQuery } from '../../../src/services/backend/desk.js';
import {
  getMemberMembershipsQuery,
  getMembershipReceiptsQuery,
} from '../../../src/services/backend/passes.js';
import { createTestServer } from '../../support/createTestServer.js';
import { linkAccount, sellPass } from '../../support/deskFixtures.js';

const server = await createTestServer({ now: '2027-02-20T18:00:00Z' });
const gym = await server.createGym();
const [member, stranger] = await Promise.all([server.createUser(), server.createUser()]);
const amara = await sellPass(gym, 'Amara Okafor');
const noah = await sellPass(gym, 'Noah Brandt');
const lena = await sellPass(gym, 'Lena Kowalski');
await linkAccount(server, gym, amara.customerId, member);

// Austin's 1 March begins at 06:00 UTC.
for (const [instant, { customerId }] of [
  ['2027-03-01T05:30:00Z', amara],
  ['2027-03-01T05:59:00Z', noah],
  ['2027-03-01T13:00:00Z', amara],
  ['2027-03-01T14:00:00Z', lena],
]) {
  server.clock.set(instant);
  await gym.call('checkIn', { customerId });
}

const gymScope = { gymId: gym.gymId, timeZone: 'America/Chicago' };

async function readField(user, descriptor, field) {
  const snapshot = await getDocs(descriptor.build(server.getClientDb(user.uid)));
  return snapshot.docs.map((document) => document.get(field));
}

test("arrivals are those of the gym's today, latest first", async () => {
  const descriptor = getArrivalsQuery(await server.read('gyms', gym.gymId), '2027-03-01');
  assert.deepEqual(await readField(gym.owner, descriptor, 'name'), ['Lena Kowalski', 'Amara Okafor']);
});

test("the owner's calendar divides months in the gym's zone", async () => {
  const descriptor = getMonthVisitsQuery({ ...gymScope, customerId: amara.customerId }, '2027-02-01');
  assert.deepEqual(await readField(gym.owner, descriptor, 'date'), ['2027-02-28']);
});

const MEMBER_QUERIES = [
  [getMemberMembershipsQuery(member.uid), 'qrToken', [amara.qrToken]],
  [getMembershipReceiptsQuery(member.uid, amara.membershipId), 'amountMinor', [4900]],
  [getMonthVisitsQuery({ ...gymScope, memberUserId: member.uid }, '2027-03-01'), 'date', ['2027-03-01']],
];

for (const [descriptor, field, expectedValues] of MEMBER_QUERIES) {
  test(`only the linked member can run ${descriptor.key[0]}`, async () => {
    assert.deepEqual(await readField(member, descriptor, field), expectedValues);
    await assert.rejects(readField(stranger, descriptor, field), { code: 'permission-denied' });
  });
}
