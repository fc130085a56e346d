import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { doc, getDoc } from 'firebase/firestore';
import { saveGymDraft } from '../../../src/services/backend/listings.js';
import { DEFAULT_GYM } from '../../support/createFixtures.js';
import { createTestServer } from '../../support/createTestServer.js';
import { storeImportedCustomers } from '../../support/storeImportedCustomers.js';

const PHONE = '+15125550143';
const EMPTY_DRAFT = { plan: null, hasPhoto: false, isPublished: false };

const server = await createTestServer();

const editDraft = ({ owner, gymId }, changes) =>
  saveGymDraft({ db: server.getClientDb(owner.uid) }, { gymId, changes });
const readAsGuest = async ({ gymId }) => (await getDoc(doc(server.getClientDb(), 'gyms', gymId))).data();

describe('createGym', () => {
  test('refuses an account without the owner role', async () => {
    const member = await server.createUser();
    await assert.rejects(server.call('createGym', DEFAULT_GYM, member.uid), {
      reason: 'owner_role_required',
    });
  });

  test('returns the existing gym when repeated', async () => {
    const { owner, gymId } = await server.createGym(EMPTY_DRAFT);
    assert.deepEqual(await server.call('createGym', DEFAULT_GYM, owner.uid), { gymId });
  });

  test('ignores server-written fields in its input', async () => {
    const gym = { status: 'published', payoutStatus: 'active', ownerId: 'other' };
    const { owner, gymId } = await server.createGym({ ...EMPTY_DRAFT, gym });
    const { status, payoutStatus, ownerId } = await server.read('gyms', gymId);
    assert.deepEqual([status, payoutStatus, ownerId], ['draft', 'none', owner.uid]);
  });
});

describe('publishing', () => {
  test('lists everything missing and leaves the gym a draft', async () => {
    const { gymId, call } = await server.createGym({ ...EMPTY_DRAFT, gym: { lat: null, lng: null } });
    const missing = ['address_required', 'photo_required', 'plan_required'];
    await assert.rejects(call('publishGym'), { details: { missing } });
    assert.equal((await server.read('gyms', gymId)).status, 'draft');
  });

  test('does not count a desk-only plan', async () => {
    const { call } = await server.createGym({ plan: { listed: false }, isPublished: false });
    await assert.rejects(call('publishGym'), { reason: 'plan_required' });
  });

  test('unpublishing hides the gym from guests', async () => {
    const gym = await server.createGym();
    await gym.call('unpublishGym');
    await assert.rejects(readAsGuest(gym), { code: 'permission-denied' });
  });

  test('the owner cannot lift a suspension', async () => {
    const { gymId, call } = await server.createGym();
    await server.db.doc(`gyms/${gymId}`).update({ status: 'suspended' });
    await assert.rejects(call('publishGym'), { reason: 'listing_suspended' });
    await assert.rejects(call('unpublishGym'), { reason: 'listing_suspended' });
    await call('applyListing');
    assert.equal((await server.read('gyms', gymId)).status, 'suspended');
  });
});

describe('applyListing', () => {
  test('an edit is public only after it is applied', async () => {
    const gym = await server.createGym();
    await editDraft(gym, { name: '  Ironworks ' });
    assert.equal((await readAsGuest(gym)).name, DEFAULT_GYM.name);
    await gym.call('applyListing');
    assert.equal((await readAsGuest(gym)).name, 'Ironworks');
  });

  test("a new name reaches the gym's message threads", async () => {
    const gym = await server.createGym();
    const thread = await server.db.collection('threads').add({ gymId: gym.gymId, gymName: DEFAULT_GYM.name });
    await editDraft(gym, { name: 'Ironworks' });
    await gym.call('applyListing');
    assert.equal((await server.read('threads', thread.id)).gymName, 'Ironworks');
  });

  for (const [field, copyField, value] of [
    ['name', 'gymName', 'Ironworks'],
    ['timeZone', 'timeZone', 'America/Denver'],
  ]) {
    test(`a new ${field} reaches running passes with the next membership job`, async () => {
      const gym = await server.createGym({ hasPhoto: false, isPublished: false });
      await storeImportedCustomers(server, gym, [{ startDate: '2027-03-01', endDate: '2027-03-31' }]);
      await editDraft(gym, { [field]: value });
      await gym.call('applyListing');
      await server.runJob('updateMemberships');
      const [membership] = await server.list('memberships', { gymId: gym.gymId });
      assert.equal(membership[copyField], value);
    });
  }

  test('hiding the phone removes it from the public document', async () => {
    const gym = await server.createGym({ gym: { phone: PHONE, showPhone: true } });
    assert.equal((await readAsGuest(gym)).phone, PHONE);
    await editDraft(gym, { showPhone: false });
    await gym.call('applyListing');
    assert.doesNotMatch(JSON.stringify(await readAsGuest(gym)), /5550143/);
  });

  test('refuses list items that the rules cannot check', async () => {
    const gym = await server.createGym(EMPTY_DRAFT);
    await editDraft(gym, { hours: [{ day: 1, open: '25:00', close: '10:00', closed: false }] });
    await assert.rejects(gym.call('applyListing'), { reason: 'invalid_time' });
  });

  test('a published gym cannot lose its address', async () => {
    const gym = await server.createGym();
    await editDraft(gym, { address: '' });
    await assert.rejects(gym.call('applyListing'), { reason: 'address_required' });
  });
});
