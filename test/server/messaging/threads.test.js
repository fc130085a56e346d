import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDoc, getDocs, setDoc } from 'firebase/firestore';
import {
  anonymizeUserInThreads,
  renameGymInThreads,
  renameMemberInThreads,
} from '../../../functions/messaging/threadCopies.js';
import { createBackend } from '../../../src/services/backend/createBackend.js';
import {
  fetchRecentMessages,
  getInboxQuery,
  getMessagesQuery,
  getThreadCustomerQuery,
  getThreadQuery,
  getThreadsQuery,
  RECENT_MESSAGE_COUNT,
} from '../../../src/services/backend/messaging.js';
import { createImageBase64 } from '../../support/createImage.js';
import { createTestServer } from '../../support/createTestServer.js';
import { createThreadFixture } from '../../support/createThreadFixture.js';

const PERMISSION_DENIED = { code: 'permission-denied' };

const server = await createTestServer();
const gym = await server.createGym();

async function startThread() {
  const thread = await createThreadFixture(server, gym);
  await thread.sendAs('member', 'Hi, this is Camila');
  await thread.sendAs('owner', 'Welcome');
  return thread;
}

async function readMemberUnreadCounts(thread) {
  const { unreadForMember } = await thread.readThread();
  const { unreadCount } = await server.read('inboxes', thread.member.uid);
  return { thread: unreadForMember, inbox: unreadCount };
}

test('marking a thread read twice clears its unread count once', async () => {
  const thread = await startThread();
  await thread.callAs('member', 'markThreadRead', { sequence: 2 });
  await thread.callAs('member', 'markThreadRead', { sequence: 2 });

  assert.deepEqual(await readMemberUnreadCounts(thread), { thread: 0, inbox: 0 });
});

test('a message that arrived after the one seen stays unread', async () => {
  const thread = await startThread();
  await thread.sendAs('owner', 'One more thing');
  await thread.callAs('member', 'markThreadRead', { sequence: 2 });

  assert.deepEqual(await readMemberUnreadCounts(thread), { thread: 1, inbox: 1 });
});

for (const [blocker, blocked] of [
  ['owner', 'member'],
  ['member', 'owner'],
]) {
  test(`a block by the ${blocker} stops both sides until the ${blocker} lifts it`, async () => {
    const thread = await startThread();
    await thread.callAs(blocker, 'setThreadBlocked', { isBlocked: true });
    await thread.callAs(blocked, 'setThreadBlocked', { isBlocked: false });
    await assert.rejects(thread.sendAs(blocked, 'Hello?'), { reason: 'thread_closed' });
    await assert.rejects(thread.sendAs(blocker, 'Hello?'), { reason: 'thread_blocked_by_you' });

    await thread.callAs(blocker, 'setThreadBlocked', { isBlocked: false });
    assert.equal((await thread.sendAs(blocked, 'Hello?')).sequence, 3);
  });
}

test("both sides can run the app's queries", async () => {
  const { member, threadKey } = await startThread();
  const sides = [
    ['member', member.uid, member.uid],
    ['owner', gym.owner.uid, gym.gymId],
  ];

  for (const [role, userId, inboxId] of sides) {
    const db = server.getClientDb(userId);
    const messages = await getDocs(getMessagesQuery(threadKey).build(db));
    assert.deepEqual(
      messages.docs.map((message) => message.get('text')),
      ['Welcome', 'Hi, this is Camila'],
    );
    assert.equal((await getDocs(getThreadsQuery(role, inboxId).build(db))).empty, false);
    assert.ok((await getDoc(getThreadQuery(threadKey).build(db))).exists());
    assert.ok((await getDoc(getInboxQuery(inboxId).build(db))).get('unreadCount') > 0);
  }
});

test("a stranger and a guest can run none of the app's queries", async () => {
  const { member, threadKey } = await startThread();
  const stranger = await server.createUser();

  for (const db of [server.getClientDb(stranger.uid), server.getClientDb(null)]) {
    for (const list of [
      getMessagesQuery(threadKey),
      getThreadsQuery('member', member.uid),
      getThreadsQuery('owner', gym.gymId),
    ]) {
      await assert.rejects(getDocs(list.build(db)), PERMISSION_DENIED);
    }
    for (const document of [getThreadQuery(threadKey), getInboxQuery(member.uid), getInboxQuery(gym.gymId)]) {
      await assert.rejects(getDoc(document.build(db)), PERMISSION_DENIED);
    }
  }
});

test('a member cannot write their own thread or unread count', async () => {
  const { member, threadKey } = await startThread();
  const db = server.getClientDb(member.uid);

  await assert.rejects(
    setDoc(getThreadQuery(threadKey).build(db), { blockedByOwner: false }, { merge: true }),
    PERMISSION_DENIED,
  );
  await assert.rejects(setDoc(getInboxQuery(member.uid).build(db), { unreadCount: 0 }), PERMISSION_DENIED);
});

test('adding the person twice creates one linked customer, without their email address', async () => {
  const thread = await startThread();
  const { customerId } = await thread.callAs('owner', 'addThreadCustomer');
  await thread.callAs('owner', 'addThreadCustomer');

  const customers = await getDocs(
    getThreadCustomerQuery(thread.threadKey).build(server.getClientDb(gym.owner.uid)),
  );
  assert.deepEqual(
    customers.docs.map((customer) => [customer.id, customer.get('name'), customer.get('email')]),
    [[customerId, 'Camila Reyes', null]],
  );
});

test('someone who never wrote cannot be added as a customer', async () => {
  const thread = await createThreadFixture(server, gym);
  await assert.rejects(thread.callAs('owner', 'addThreadCustomer'), { reason: 'not_found' });
});

test("a member's new name reaches their threads", async () => {
  const thread = await startThread();
  await renameMemberInThreads(server.createContext(), thread.member.uid, 'Camila Soto');

  assert.equal((await thread.readThread()).memberName, 'Camila Soto');
});

test("a gym's new name reaches its threads", async () => {
  const thread = await startThread();
  await renameGymInThreads(server.createContext(), { id: gym.gymId, name: 'Foundry East', photos: [] });

  assert.equal((await thread.readThread()).gymName, 'Foundry East');
});

test("anonymizing removes the member's name, texts, photos and notes, and the gym's replies", async () => {
  const thread = await startThread();
  const { uid } = thread.member;
  const { messageId } = await thread.sendAs('owner', 'Buy now, Camila');
  await server.call('reportMessage', { messageId, reason: 'spam', note: 'From Camila' }, uid);
  const photoMessage = await thread.sendAs('member', 'Camila again', {
    imageBase64: await createImageBase64(),
  });
  await gym.call('reportMessage', {
    messageId: photoMessage.messageId,
    reason: 'spam',
    note: 'About Camila',
  });
  await anonymizeUserInThreads(server.createContext(), uid);

  const messages = await thread.listMessages();
  assert.deepEqual(
    messages.map(({ senderId, text }) => [senderId, text]),
    [
      [null, ''],
      [gym.owner.uid, ''],
      [gym.owner.uid, ''],
      [null, ''],
    ],
  );
  assert.doesNotMatch(
    JSON.stringify([messages, await thread.readThread(), await server.list('reports')]),
    /Camila/,
  );
  assert.deepEqual(await server.list('photos', { uploaderId: uid }), []);
});

test("a deleted member's thread takes no messages", async () => {
  const thread = await startThread();
  await anonymizeUserInThreads(server.createContext(), thread.member.uid);

  await assert.rejects(thread.sendAs('owner', 'Hello?'), { reason: 'thread_member_deleted' });
});

test('fetchRecentMessages adds only the newer messages to the stored ones', async () => {
  const { member, threadKey } = await startThread();
  const backend = createBackend({ db: server.getClientDb(member.uid) });
  const { items } = await fetchRecentMessages(backend, threadKey, [{ sequence: 1, text: 'Stored' }]);

  assert.deepEqual(
    items.map(({ text }) => text),
    ['Welcome', 'Stored'],
  );
});

test('fetchRecentMessages drops stored messages that would follow a gap', async () => {
  const { member, threadKey, sendAs } = await startThread();
  for (let index = 0; index < RECENT_MESSAGE_COUNT; index += 1) await sendAs('member', 'News');
  const backend = createBackend({ db: server.getClientDb(member.uid) });
  const { items } = await fetchRecentMessages(backend, threadKey, [{ sequence: 1, text: 'Stored' }]);

  assert.deepEqual(
    items.map(({ text }) => text),
    Array(RECENT_MESSAGE_COUNT).fill('News'),
  );
});
