import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  query,
  updateDoc,
  where,
} from 'firebase/firestore';
import {
  MAX_HOURS_NOTE_LENGTH,
  MAX_SPECIAL_HOURS_ROWS,
} from '../../functions/domain/listings/hoursSchema.js';
import { listingSchema, MAX_LENGTHS } from '../../functions/domain/listings/listingSchema.js';
import { createTestServer } from '../support/createTestServer.js';

const DENIED = { code: 'permission-denied' };
const HIDDEN_PHONE = '+15125550143';

const server = await createTestServer();
const { owner, gymId } = await server.createGym({ gym: { phone: HIDDEN_PHONE } });
const OTHER_USER_IDS = {
  'a guest': null,
  'a member': (await server.createUser()).uid,
  'another owner': (await server.createGym()).owner.uid,
};

const getDraftReference = (uid) => doc(server.getClientDb(uid), 'gymDrafts', gymId);
const updateAsOwner = (changes) => updateDoc(getDraftReference(owner.uid), changes);

test('the owner reads the hidden phone', async () => {
  assert.equal((await getDoc(getDraftReference(owner.uid))).get('phone'), HIDDEN_PHONE);
});

for (const [description, uid] of Object.entries(OTHER_USER_IDS)) {
  test(`${description} cannot read, query or update a working copy`, async () => {
    const phoneQuery = query(
      collection(server.getClientDb(uid), 'gymDrafts'),
      where('phone', '==', HIDDEN_PHONE),
    );
    await assert.rejects(getDoc(getDraftReference(uid)), DENIED);
    await assert.rejects(getDocs(phoneQuery), DENIED);
    await assert.rejects(updateDoc(getDraftReference(uid), { name: 'Renamed' }), DENIED);
  });
}

test('the owner cannot delete the working copy', async () => {
  await assert.rejects(deleteDoc(getDraftReference(owner.uid)), DENIED);
});

for (const field of ['gymId', 'ownerId', 'status', 'payoutStatus', 'currency', 'photoUrls']) {
  test(`the owner cannot write ${field}`, () => assert.rejects(updateAsOwner({ [field]: 'active' }), DENIED));
}

for (const field of [...Object.keys(listingSchema.shape), 'wizardStep']) {
  test(`${field} must be present with its type`, async () => {
    await assert.rejects(updateAsOwner({ [field]: { nested: true } }), DENIED);
    await assert.rejects(updateAsOwner({ [field]: deleteField() }), DENIED);
  });
}

for (const [field, maxLength] of Object.entries({ ...MAX_LENGTHS, hoursNote: MAX_HOURS_NOTE_LENGTH })) {
  test(`${field} has the length limit of the schema`, async () => {
    await updateAsOwner({ [field]: 'ज'.repeat(maxLength) });
    await assert.rejects(updateAsOwner({ [field]: 'x'.repeat(maxLength + 1) }), DENIED);
  });
}

test('specialHours has the size limit of the schema', async () => {
  const specialHours = Array(MAX_SPECIAL_HOURS_ROWS).fill({ date: '2027-12-25', closed: true });
  await updateAsOwner({ specialHours });
  await assert.rejects(updateAsOwner({ specialHours: [...specialHours, specialHours[0]] }), DENIED);
});

test('coordinates must be within range', async () => {
  await updateAsOwner({ lat: -90, lng: 180 });
  await assert.rejects(updateAsOwner({ lat: 90.1 }), DENIED);
  await assert.rejects(updateAsOwner({ lng: -180.1 }), DENIED);
});
