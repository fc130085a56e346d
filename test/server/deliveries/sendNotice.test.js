import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { sendNotice } from '../../../functions/deliveries/sendNotice.js';
import { MINUTE_MS } from '../../../functions/domain/calendar.js';
import { SendError } from '../../../functions/ports/SendError.js';
import { createTestServer } from '../../support/createTestServer.js';

const server = await createTestServer();

beforeEach(() => server.outbox.clear());

async function createRecipient(fields) {
  const { uid } = await server.createUser();
  await server.db.doc(`users/${uid}`).update({ pushToken: 'token', phone: '+15125550143', ...fields });
  return uid;
}

function notifyUser(userId, fields) {
  const compose = () => ({ title: 'New message', body: 'Hello' });
  return sendNotice(server.createContext(), {
    userId,
    topic: 'messages',
    path: '/threads/a',
    compose,
    ...fields,
  });
}

const listChannels = () => server.outbox.list().map(({ channel }) => channel);

test('a notice goes by push, with its path, in the language of the recipient', async () => {
  const userId = await createRecipient({ language: 'de' });
  await notifyUser(userId, { compose: (_t, language) => ({ title: 'Language', body: language }) });
  assert.deepEqual(
    server.outbox.list().map(({ payload }) => payload),
    [{ token: 'token', title: 'Language', body: 'de', path: '/threads/a' }],
  );
});

test('without a push token, the email links into the app', async () => {
  await notifyUser(await createRecipient({ pushToken: null }));
  assert.match(server.outbox.list('email')[0].text, /https:\/\/gymnook\.example\/threads\/a/);
});

test('with push and email off, a notice goes by SMS', async () => {
  await notifyUser(await createRecipient({ 'notifications.push': false, 'notifications.email': false }));
  assert.deepEqual(listChannels(), ['sms']);
});

test('a topic that is off sends nothing', async () => {
  await notifyUser(await createRecipient({ 'notifications.messages': false }));
  assert.deepEqual(listChannels(), []);
});

test('a receipt goes by email whatever the toggles are', async () => {
  await notifyUser(await createRecipient({ 'notifications.email': false }), { topic: 'receipt' });
  assert.deepEqual(listChannels(), ['email']);
});

test('concurrent notices with one dedupeKey are sent once', async () => {
  const userId = await createRecipient();
  await Promise.all([1, 2, 3].map(() => notifyUser(userId, { dedupeKey: 'sale' })));
  assert.deepEqual(listChannels(), ['push']);
});

test('fallbackDedupeKey limits email but not push', async () => {
  for (const userId of [await createRecipient(), await createRecipient({ pushToken: null })]) {
    for (const dedupeKey of ['first', 'second'])
      await notifyUser(userId, { dedupeKey, fallbackDedupeKey: 'thread' });
  }
  assert.deepEqual(listChannels(), ['push', 'push', 'email']);
});

test('a rejected push token makes the notice go by email', async (t) => {
  t.mock.method(server.ports.push, 'send', () => Promise.reject(new SendError('rejected')));
  await notifyUser(await createRecipient());
  server.clock.advance(MINUTE_MS);
  await server.runJob('sendDeliveries');
  assert.deepEqual(listChannels(), ['email']);
});

test('a sent notice keeps none of its text', async () => {
  const userId = await createRecipient();
  await notifyUser(userId);
  const [delivery] = await server.list('deliveries', { userId, status: 'sent' });
  assert.doesNotMatch(JSON.stringify(delivery), /New message|Hello/);
});
