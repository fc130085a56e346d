// The app's own Discover queries, run as a guest or member under the security rules.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { sortByDistance } from '../../../functions/domain/discover/distance.js';
import { getNameKey } from '../../../functions/domain/listings/nameKeys.js';
import { createBackend } from '../../../src/services/backend/createBackend.js';
import { createGymSearch } from '../../../src/services/backend/createGymSearch.js';
import {
  getGymNameQuery,
  getPublicPlansQuery,
  getSavedGymsQuery,
  saveGym,
  unsaveGym,
} from '../../../src/services/backend/discover.js';
import { copyGym, offsetPosition } from '../../support/copyGym.js';
import { DEFAULT_GYM } from '../../support/createFixtures.js';
import { createTestServer } from '../../support/createTestServer.js';

const BERLIN = { lat: 52.52, lng: 13.405 };
const GRID_SIDE = 27;

const server = await createTestServer();
const guestBackend = createBackend({ db: server.getClientDb(null) });
const gym = await server.createGym();
await copyGym(server, gym.gymId, [
  { name: 'Foundry Draft', status: 'draft' },
  { name: 'Foundry Suspended', status: 'suspended' },
  { name: 'Chain Fitness Austin', ...offsetPosition(DEFAULT_GYM, { northKm: 3 }) },
]);
const berlinGyms = await copyGym(
  server,
  gym.gymId,
  Array.from({ length: GRID_SIDE ** 2 }, (_value, index) => ({
    name: `Chain Fitness ${index}`,
    ...offsetPosition(BERLIN, {
      northKm: (index % GRID_SIDE) - 13.1,
      eastKm: Math.floor(index / GRID_SIDE) - 13.23,
    }),
  })),
);

const listIds = (documents) => documents.map(({ id }) => id);
const listNames = (documents) => documents.map(({ name }) => name);
const createAustinSearch = () => createGymSearch(guestBackend, { centre: DEFAULT_GYM, radiusKm: 2 });
const FIRST_PAGE = { isMatch: () => true, matchCount: 20 };

describe('createGymSearch', () => {
  test('finds only published gyms', async () => {
    const { gyms } = await createAustinSearch()(FIRST_PAGE);
    assert.deepEqual(listNames(gyms), ['Foundry Strength']);
  });

  test('stops at a full page', async () => {
    const { gyms, stopReason } = await createGymSearch(guestBackend, { centre: BERLIN, radiusKm: 25 })(
      FIRST_PAGE,
    );
    assert.equal(stopReason, 'pageFull');
    assert.deepEqual(listIds(gyms), listIds(sortByDistance(berlinGyms, BERLIN).slice(0, 20)));
  });

  test('pauses at the read limit and resumes on the next call', async () => {
    const findGyms = createGymSearch(guestBackend, { centre: BERLIN, radiusKm: 25 });
    const request = { isMatch: () => false, matchCount: 20 };
    assert.equal((await findGyms(request)).stopReason, 'readLimit');

    const { gyms, stopReason } = await findGyms(request);
    assert.equal(stopReason, 'exhausted');
    assert.equal(gyms.length, berlinGyms.length);
  });

  test('fills the page from a ring that exceeds the read limit', async () => {
    const centre = offsetPosition(BERLIN, { northKm: 22 });
    const { gyms } = await createGymSearch(guestBackend, { centre, radiusKm: 25 })(FIRST_PAGE);
    assert.deepEqual(listIds(gyms), listIds(sortByDistance(berlinGyms, centre).slice(0, 20)));
  });

  test('reads nothing again for another filter', async (t) => {
    const findGyms = createAustinSearch();
    await findGyms(FIRST_PAGE);
    const fetchDocuments = t.mock.method(guestBackend, 'fetchDocuments');
    await findGyms({ ...FIRST_PAGE, isMatch: () => false });
    assert.equal(fetchDocuments.mock.callCount(), 0);
  });

  test('retries a range whose read failed', async (t) => {
    const findGyms = createAustinSearch();
    t.mock.method(guestBackend, 'fetchDocuments', () => Promise.reject(new Error('unavailable')), {
      times: 1,
    });
    await assert.rejects(findGyms(FIRST_PAGE), /unavailable/);
    assert.deepEqual(listNames((await findGyms(FIRST_PAGE)).gyms), ['Foundry Strength']);
  });
});

describe('name search', () => {
  const searchNames = async (text) =>
    listNames(await getGymNameQuery(getNameKey(text), DEFAULT_GYM).fetch(guestBackend));

  test('finds only published gyms, whatever the case and accents', async () => {
    assert.deepEqual(await searchNames('  FÓUND'), ['Foundry Strength']);
  });

  test("puts the user's branch of a large chain first", async () => {
    assert.equal((await searchNames('chain fit'))[0], 'Chain Fitness Austin');
  });
});

test('public plans omit desk-only and archived plans', async () => {
  await gym.createPlan({ name: 'Desk only', listed: false });
  await gym.call('archivePlan', { planId: await gym.createPlan({ name: 'Archived' }) });
  await gym.createPlan({ name: 'Annual' });
  const plans = await guestBackend.fetchDocuments(getPublicPlansQuery(gym.gymId).build(guestBackend.db));
  assert.deepEqual(listNames(plans), ['Monthly', 'Annual']);
});

test('saved gyms list newest first, without the removed ones', async () => {
  const { uid: userId } = await server.createUser();
  const backend = createBackend({ db: server.getClientDb(userId) });
  for (const [savedAt, gymId] of ['first', 'second', 'third'].entries())
    await saveGym(backend, { userId, gymId, savedAt });
  await unsaveGym(backend, { userId, gymId: 'second' });

  const savedGyms = await backend.fetchDocuments(getSavedGymsQuery(userId).build(backend.db));
  assert.deepEqual(listIds(savedGyms), [`${userId}_third`, `${userId}_first`]);
});
