import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { randomUUID } from 'node:crypto';
import { doc, getDoc } from 'firebase/firestore';
import { HOUR_MS } from '../../../functions/domain/calendar.js';
import { createImageBase64 } from '../../support/createImage.js';
import { createPaymentFixtures } from '../../support/createPaymentFixtures.js';
import { createTestServer } from '../../support/createTestServer.js';
import { dumpDatabase } from '../../support/dumpDatabase.js';
import { storeImportedCustomers } from '../../support/storeImportedCustomers.js';

const server = await createTestServer();
const { createOnlineGym, buyPlan } = createPaymentFixtures(server);
const gym = await createOnlineGym();
const imageBase64 = await createImageBase64();
let memberCount = 0;

/** Creates a member who has used every feature that copies personal data. */
async function createActiveMember() {
  memberCount += 1;
  const surname = `Quillfeather${memberCount}x`;
  const phone = `+12025550${100 + memberCount}`;
  const { uid, email } = await server.createUser({
    displayName: `Zephyrine ${surname}`,
    email: `zq${memberCount}@example.com`,
  });
  const callAsMember = (name, input) => server.call(name, { gymId: gym.gymId, ...input }, uid);
  await callAsMember('requestPhoneCode', { phone });
  await callAsMember('linkPhone', { phone, code: server.outbox.list('sms').at(-1).text.slice(0, 6) });
  await callAsMember('setProfilePhoto', { imageBase64 });
  await server.db.doc(`savedGyms/${uid}_${gym.gymId}`).set({ userId: uid, gymId: gym.gymId, savedAt: 1 });
  const { transactionId } = await buyPlan(gym, { uid });
  await callAsMember('sendMessage', {
    memberId: uid,
    role: 'member',
    messageId: randomUUID(),
    text: `I am ${surname}: ${phone}`,
    imageBase64,
  });
  await gym.call('sendMessage', {
    memberId: uid,
    role: 'owner',
    messageId: randomUUID(),
    text: `Welcome, ${surname}`,
  });
  const { customerId } = await server.read('transactions', transactionId);
  await gym.call('addCustomerNote', { customerId, note: `${surname} prefers mornings` });
  return {
    uid,
    customerId,
    transactionId,
    callAsMember,
    pattern: new RegExp(`${surname}|${email}|${phone.slice(2)}`, 'i'),
  };
}

async function listMatchingPaths(pattern) {
  const documents = Object.entries(await dumpDatabase(server.db));
  return documents.filter((entry) => pattern.test(JSON.stringify(entry))).map(([path]) => path);
}

test("no document holds a deleted member's name, email or phone", async () => {
  const { callAsMember, pattern } = await createActiveMember();
  assert.ok((await listMatchingPaths(pattern)).length >= 7);
  await callAsMember('deleteAccount');
  assert.deepEqual(await listMatchingPaths(pattern), []);
});

test("a deleted member's photos, saved gyms and passes are gone", async () => {
  const { uid, customerId, callAsMember } = await createActiveMember();
  await callAsMember('deleteAccount');
  assert.deepEqual(await server.list('photos', { uploaderId: uid }), []);
  assert.deepEqual(await server.list('savedGyms', { userId: uid }), []);
  assert.deepEqual(
    (await server.list('memberships', { customerId })).map(({ qrToken }) => qrToken),
    [null],
  );
});

test('deletion changes neither the totals nor the opt-outs', async () => {
  const { callAsMember } = await createActiveMember();
  await callAsMember('setGymConsent', { marketingConsent: false });
  const readKeptDocuments = () => Promise.all([server.list('gymTotals'), server.list('optOuts')]);
  const expected = await readKeptDocuments();
  await callAsMember('deleteAccount');
  assert.deepEqual(await readKeptDocuments(), expected);
});

test("a deleted account's token is refused by callables", async () => {
  const { uid } = await server.createUser();
  await server.call('deleteAccount', {}, uid);
  await assert.rejects(server.call('becomeOwner', {}, uid), { reason: 'account_deleted' });
});

test('deletion needs a recent sign-in', async () => {
  const { uid } = await server.createUser();
  const request = server.call('deleteAccount', {}, uid, { authTime: server.clock.now() - HOUR_MS });
  await assert.rejects(request, { reason: 'recent_sign_in_required' });
});

test('the job finishes an interrupted clean-up', async (t) => {
  const { callAsMember, pattern } = await createActiveMember();
  t.mock.method(server.db, 'runTransaction', () => Promise.reject(new Error('UNAVAILABLE')), { times: 1 });
  await callAsMember('deleteAccount');
  assert.notDeepEqual(await listMatchingPaths(pattern), []);
  await server.runJob('finishAccountDeletions');
  assert.deepEqual(await listMatchingPaths(pattern), []);
});

test('a clean-up that keeps failing does not block the next one', async (t) => {
  const users = [await server.createUser(), await server.createUser()];
  for (const { uid } of users) await server.db.doc(`deletedUsers/${uid}`).set({ isComplete: false });
  t.mock.method(server.auth, 'deleteUser', () => Promise.reject(new Error('UNAVAILABLE')), { times: 1 });
  await server.runJob('finishAccountDeletions');
  assert.equal((await server.list('deletedUsers', { isComplete: false })).length, 1);
});

async function createDebtor(creditorGym) {
  const { uid, transactionId } = await buyPlan(creditorGym);
  const { customerId } = await server.read('transactions', transactionId);
  const qrToken = randomUUID();
  await creditorGym.call('sellMembership', {
    customerId,
    planId: creditorGym.planId,
    qrToken,
    method: 'cash',
    paidMinor: 0,
  });
  return { uid, customerId, qrToken };
}

test("a deleted debtor's pass no longer scans", async () => {
  const { uid, qrToken } = await createDebtor(gym);
  await server.call('deleteAccount', {}, uid);
  await assert.rejects(gym.call('checkIn', { qrToken }), { reason: 'pass_not_recognised' });
});

test('a record that owes money to a closed gym is erased', async () => {
  const closingGym = await createOnlineGym();
  const { uid, customerId } = await createDebtor(closingGym);
  await closingGym.call('unpublishGym');
  await closingGym.call('deleteAccount');
  await server.call('deleteAccount', {}, uid);
  assert.equal((await server.read('customers', customerId)).name, '');
});

test('a record that owes money is only unlinked', async () => {
  const { uid, customerId } = await createDebtor(gym);
  await server.call('deleteAccount', {}, uid);
  const { name, userId, owedMinor } = await server.read('customers', customerId);
  assert.deepEqual({ name, userId, owedMinor }, { name: 'Camila Reyes', userId: null, owedMinor: 4900 });
});

test('the owner of a published gym cannot delete their account', async () => {
  await assert.rejects(gym.call('deleteAccount'), { reason: 'gym_still_published' });
});

test('customers without an account are erased when an owner leaves', async () => {
  const closingGym = await server.createGym({ isPublished: false });
  const sale = { planId: closingGym.planId, qrToken: randomUUID(), method: 'cash' };
  await closingGym.call('sellMembership', { ...sale, customer: { name: 'Barnaby Thistlewood' } });
  await closingGym.call('deleteAccount');
  assert.deepEqual(await listMatchingPaths(/thistlewood/i), []);
});

describe('an owner whose customers take longer to erase than a request may run', () => {
  /** Deletes the owner of a gym with three customers, on a clock where each transaction takes an hour. */
  async function deleteOwnerSlowly(t) {
    const closingGym = await server.createGym({ isPublished: false, hasPhoto: false });
    const term = { startDate: '2027-03-01', endDate: '2027-03-31' };
    await storeImportedCustomers(server, closingGym, [term, term, term]);
    const runTransaction = server.db.runTransaction.bind(server.db);
    const slowTransaction = t.mock.method(server.db, 'runTransaction', (applyChanges) => {
      server.clock.advance(HOUR_MS);
      return runTransaction(applyChanges);
    });
    await closingGym.call('deleteAccount');
    slowTransaction.mock.restore();
    return closingGym;
  }

  async function countUnerasedCustomers({ gymId }) {
    return (await server.list('customers', { gymId, erasedAt: null })).length;
  }

  test('has their gym closed by the request', async (t) => {
    const { gymId } = await deleteOwnerSlowly(t);
    assert.equal((await server.read('gyms', gymId)).ownerId, null);
  });

  test('leaves the remaining customers to the job', async (t) => {
    const closingGym = await deleteOwnerSlowly(t);
    assert.equal(await countUnerasedCustomers(closingGym), 2);
    await server.runJob('finishAccountDeletions');
    assert.equal(await countUnerasedCustomers(closingGym), 0);
  });
});

test('members keep their receipts when an owner leaves', async () => {
  const closingGym = await createOnlineGym();
  const { uid, transactionId } = await buyPlan(closingGym);
  await closingGym.call('unpublishGym');
  await closingGym.call('deleteAccount');
  assert.equal((await server.read('gyms', closingGym.gymId)).ownerId, null);
  const receipt = await getDoc(doc(server.getClientDb(uid), 'transactions', transactionId));
  assert.equal(receipt.get('receiptNumber'), 1);
});

test("of a closed gym's photos, only those that members sent remain", async () => {
  const closingGym = await server.createGym();
  const { uid } = await server.createUser();
  const message = { gymId: closingGym.gymId, memberId: uid, imageBase64 };
  await server.call('sendMessage', { ...message, role: 'member' }, uid);
  await closingGym.call('sendMessage', { ...message, role: 'owner' });
  await closingGym.call('unpublishGym');
  await closingGym.call('deleteAccount');
  const photos = await server.list('photos', { gymId: closingGym.gymId });
  assert.deepEqual(
    photos.map(({ uploaderId }) => uploaderId),
    [uid],
  );
});

test("the data download holds the member's records, without pass tokens or the owner's notes", async () => {
  const { callAsMember } = await createActiveMember();
  const data = await callAsMember('exportMyData');
  assert.deepEqual([data.memberships.length, data.transactions.length, data.messages.length], [1, 1, 2]);
  assert.doesNotMatch(JSON.stringify(data), /qrToken|prefers mornings/);
});

test('a user deleted directly in Auth is refused with a reason before the clean-up runs', async () => {
  const { uid } = await server.createUser();
  await server.auth.deleteUser(uid);
  await assert.rejects(server.call('syncProfile', {}, uid), { reason: 'account_deleted' });
});
