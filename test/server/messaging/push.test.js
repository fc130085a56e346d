import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { REVOKED_TOKEN } from '../../../dev/ports/push.js';
import { describePushContract } from '../../contracts/pushContract.js';
import { createTestServer } from '../../support/createTestServer.js';
import { createThreadFixture } from '../../support/createThreadFixture.js';

const server = await createTestServer();
const gym = await server.createGym();

beforeEach(() => server.outbox.clear());

async function attachToken({ uid }, token = `local:${randomUUID()}`) {
  await server.call('setPushToken', { token }, uid);
  return token;
}

async function readToken({ uid }) {
  return (await server.read('users', uid)).pushToken;
}

test('attaching a token takes it from its previous account', async () => {
  const [firstUser, secondUser] = [await server.createUser(), await server.createUser()];
  const token = await attachToken(firstUser);
  await attachToken(secondUser, token);

  assert.deepEqual([await readToken(firstUser), await readToken(secondUser)], [null, token]);
});

test('a signed-out device can detach its token', async () => {
  const user = await server.createUser();
  await server.call('detachPushToken', { token: await attachToken(user) }, null);

  assert.equal(await readToken(user), null);
});

test("detaching an old device's token keeps the new device's", async () => {
  const user = await server.createUser();
  const oldToken = await attachToken(user);
  const newToken = await attachToken(user);
  await server.call('detachPushToken', { token: oldToken }, user.uid);

  assert.equal(await readToken(user), newToken);
});

test('each message raises one push that links to its thread', async () => {
  const token = await attachToken(gym.owner);
  const thread = await createThreadFixture(server, gym);
  await thread.sendAs('member', 'First', { requestId: 'repeated' });
  await thread.sendAs('member', 'First', { requestId: 'repeated' });
  await thread.sendAs('member', 'Second');

  const expectedFields = {
    token,
    title: 'Message from Camila Reyes',
    path: `/threads/${gym.gymId}/${thread.member.uid}`,
  };
  assert.deepEqual(
    server.outbox.list('push').map(({ payload }) => payload),
    [
      { ...expectedFields, body: 'First' },
      { ...expectedFields, body: 'Second' },
    ],
  );
});

test('a member without push gets one email for a run of messages', async () => {
  const thread = await createThreadFixture(server, gym);
  await thread.sendAs('member', 'Hello');
  await thread.sendAs('owner', 'First');
  await thread.sendAs('owner', 'Second');

  const emails = server.outbox.list('email').filter(({ to }) => to === thread.member.email);
  assert.deepEqual(
    emails.map(({ subject }) => subject),
    ['Message from Foundry Strength'],
  );
});

describePushContract({
  port: server.ports.push,
  validToken: `local:${randomUUID()}`,
  revokedToken: REVOKED_TOKEN,
  listReceived: async () => server.outbox.list('push').map(({ payload }) => payload),
});

test('a message whose commit reply was lost raises its push when it is sent again', async (t) => {
  await attachToken(gym.owner);
  const thread = await createThreadFixture(server, gym);
  const runTransaction = server.db.runTransaction.bind(server.db);
  const loseReply = (applyChanges) =>
    runTransaction(applyChanges).then(() => Promise.reject(new Error('UNAVAILABLE')));
  t.mock.method(server.db, 'runTransaction', loseReply, { times: 1 });
  await assert.rejects(thread.sendAs('member', 'Hello', { requestId: 'retried' }), /UNAVAILABLE/);
  await thread.sendAs('member', 'Hello', { requestId: 'retried' });

  assert.deepEqual(
    server.outbox.list('push').map(({ payload }) => payload.body),
    ['Hello'],
  );
});
