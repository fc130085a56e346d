import assert from 'node:assert/strict';
import { test } from 'node:test';
import { doc, getDoc, setDoc, updateDoc } from 'firebase/firestore';
import { ACCESS_TABLE } from './accessTable.js';
import { createRulesServer, isAllowed } from './createRulesServer.js';

const server = await createRulesServer();

const DENIED_UPDATES = [
  ['member', 'users/member', 'roles', ['member', 'owner']],
  ['member', 'users/member', 'gymId', 'gym'],
  ['member', 'users/member', 'phone', '+12025550143'],
  ['member', 'users/member', 'email', 'other@example.com'],
  ['member', 'users/member', 'photoId', 'photo'],
  ['member', 'users/member', 'photoUrl', 'https://example.com/photo.jpg'],
  ['member', 'users/member', 'pushToken', 'token'],
  ['member', 'users/member', 'createdAt', 2],
  ['member', 'users/member', 'deletionRequestedAt', 2],
  ['member', 'users/member', 'unknownField', true],
  ['member', 'users/member', 'displayName', ''],
  ['member', 'users/member', 'displayName', 'x'.repeat(81)],
  ['member', 'users/member', 'displayName', 7],
  ['member', 'users/member', 'language', 'xx'],
  ['member', 'users/member', 'notifications.push', 'yes'],
  ['member', 'users/member', 'notifications.unknown', true],
  ['owner', 'gyms/draftGym', 'status', 'published'],
  ['owner', 'gyms/gym', 'ownerId', 'otherOwner'],
  ['owner', 'gyms/gym', 'payoutStatus', 'active'],
  ['owner', 'gyms/gym', 'payoutAccountId', 'account'],
  ['owner', 'plans/public', 'onlineSellable', true],
  ['owner', 'plans/public', 'reminderEligible', true],
  ['owner', 'plans/public', 'priceMinor', 1],
  ['owner', 'customers/document', 'marketingConsent', true],
  ['owner', 'transactions/transaction', 'refundedMinor', 1],
  ['member', 'memberships/membership', 'endDate', '2099-01-01'],
  ['member', 'transactions/transaction', 'status', 'succeeded'],
];

for (const [actor, path, field, value] of DENIED_UPDATES) {
  test(`the ${actor} cannot set ${field} of ${path} to ${JSON.stringify(value).slice(0, 20)}`, async () => {
    assert.equal(await isAllowed(updateDoc(doc(server.getClientDb(actor), path), field, value)), false);
  });
}

for (const [field, value] of [
  ['displayName', 'Camila R.'],
  ['language', 'ar'],
  ['notifications.push', false],
]) {
  test(`a member can set their own ${field}`, async () => {
    await updateDoc(doc(server.getClientDb('member'), 'users/member'), field, value);
    assert.equal((await server.db.doc('users/member').get()).get(field), value);
  });
}

const INVALID_SAVED_GYMS = {
  "another user's id": { userId: 'otherMember' },
  'a gym that differs from the document id': { gymId: 'otherGym' },
  'a savedAt that is not an integer': { savedAt: 'today' },
  'an unknown field': { note: 'text' },
};

for (const [description, fields] of Object.entries(INVALID_SAVED_GYMS)) {
  test(`a saved gym with ${description} is denied`, async () => {
    const reference = doc(server.getClientDb('member'), 'savedGyms/member_gym');
    const savedGym = { userId: 'member', gymId: 'gym', savedAt: 1, ...fields };
    assert.equal(await isAllowed(setDoc(reference, savedGym)), false);
  });
}

for (const actor of ['member', 'owner']) {
  test(`the token of a deleted ${actor} reads only what a guest reads`, async (t) => {
    const tombstone = server.db.doc(`deletedUsers/${actor}`);
    await tombstone.set({});
    t.after(() => tombstone.delete());
    for (const { path, get: readers } of ACCESS_TABLE) {
      const canRead = await isAllowed(getDoc(doc(server.getClientDb(actor), path)));
      assert.equal(canRead, readers.includes('guest'), path);
    }
  });
}
