import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '../../../functions/domain/calendar.js';
import { createImageBase64 } from '../../support/createImage.js';
import { createTestServer } from '../../support/createTestServer.js';
import { createThreadFixture } from '../../support/createThreadFixture.js';

const server = await createTestServer();
const gym = await server.createGym();
const createThread = (threadGym = gym) => createThreadFixture(server, threadGym);

function linkCustomer({ threadKey }) {
  return server.db.collection('customers').add({ gymId: threadKey.gymId, userId: threadKey.memberId });
}

test('the first message creates the thread with both names, a preview and one unread', async () => {
  const thread = await createThread();
  await thread.sendAs('member', '  Do you have\na sauna? ');

  const { gymName, memberName, lastMessagePreview, unreadForOwner, unreadForMember } =
    await thread.readThread();
  assert.deepEqual(
    [gymName, memberName, lastMessagePreview, unreadForOwner, unreadForMember],
    ['Foundry Strength', 'Camila Reyes', 'Do you have a sauna?', 1, 0],
  );
});

test('both sides starting at once share one thread', async () => {
  const thread = await createThread();
  await linkCustomer(thread);
  await Promise.all([thread.sendAs('member', 'Hello'), thread.sendAs('owner', 'Welcome')]);

  const threads = await server.list('threads', { memberId: thread.member.uid });
  assert.deepEqual(
    threads.map((item) => [item.messageCount, item.unreadForMember, item.unreadForOwner]),
    [[2, 1, 1]],
  );
});

test('a repeated request returns the first result and stores one message', async () => {
  const thread = await createThread();
  const firstResult = await thread.sendAs('member', 'Hello', { requestId: 'repeated' });
  const secondResult = await thread.sendAs('member', 'Hello', { requestId: 'repeated' });

  assert.deepEqual(secondResult, firstResult);
  assert.equal((await thread.listMessages()).length, 1);
  assert.equal((await thread.readThread()).unreadForOwner, 1);
});

test('a message holds 2,000 characters and no more', async () => {
  const thread = await createThread();
  await thread.sendAs('member', 'a'.repeat(2000));
  await assert.rejects(thread.sendAs('member', 'a'.repeat(2001)), { reason: 'text_too_long' });
});

test('a blank message is refused', async () => {
  const thread = await createThread();
  await assert.rejects(thread.sendAs('member', ' \n '), { reason: 'message_empty' });
});

test('only the two sides can fetch a photo', async () => {
  const thread = await createThread();
  const stranger = await server.createUser();
  await thread.sendAs('member', '', { imageBase64: await createImageBase64() });
  const [{ photo }] = await thread.listMessages();
  const fetchPhoto = ({ uid }) => server.call('getPrivatePhoto', { photoId: photo.id }, uid);

  assert.ok((await fetchPhoto(thread.member)).imageBase64);
  assert.ok((await fetchPhoto(gym.owner)).imageBase64);
  await assert.rejects(fetchPhoto(stranger), { reason: 'not_found' });
});

test('a stranger cannot act as either side', async () => {
  const thread = await createThread();
  const stranger = await server.createUser();
  await thread.sendAs('member', 'Hello');

  for (const name of ['sendMessage', 'markThreadRead', 'setThreadBlocked']) {
    for (const role of ['member', 'owner']) {
      const input = { ...thread.threadKey, role, text: 'Hi', sequence: 1, isBlocked: true };
      await assert.rejects(server.call(name, input, stranger.uid), { reason: 'not_found' });
    }
  }
});

test('an owner cannot start a thread with someone who is not a customer', async () => {
  const thread = await createThread();
  await assert.rejects(thread.sendAs('owner', 'Join us!'), { reason: 'thread_closed' });
});

test('an unpublished gym takes a first message from its customers only', async () => {
  const thread = await createThread(await server.createGym({ isPublished: false, hasPhoto: false }));
  await assert.rejects(thread.sendAs('member', 'Hello'), { reason: 'thread_closed' });

  await linkCustomer(thread);
  assert.equal((await thread.sendAs('member', 'Hello')).sequence, 1);
});

test('the 31st message in a minute is refused until the next minute', async () => {
  const thread = await createThread();
  for (let count = 0; count < 30; count += 1) await thread.sendAs('member', 'Hello');
  await assert.rejects(thread.sendAs('member', 'Hello'), { reason: 'rate_limited' });

  server.clock.advance(MINUTE_MS);
  assert.equal((await thread.sendAs('member', 'Hello')).sequence, 31);
});
