import assert from 'node:assert/strict';
import { test } from 'node:test';
import { doc, getDoc } from 'firebase/firestore';
import { createTestServer } from '../../support/createTestServer.js';

const server = await createTestServer();

test('a client database runs under the security rules', async () => {
  const user = await server.createUser({ displayName: 'Amara Okafor' });
  const profile = await getDoc(doc(server.getClientDb(user.uid), 'users', user.uid));
  assert.equal(profile.get('displayName'), 'Amara Okafor');
  await assert.rejects(getDoc(doc(server.getClientDb(), 'users', user.uid)), { code: 'permission-denied' });
});

test('two test servers share no data', async () => {
  const otherServer = await createTestServer();
  const user = await otherServer.createUser();
  assert.equal(await server.read('users', user.uid), null);
});
