import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { promisify } from 'node:util';
import {
  listOpenReports,
  resolveReport,
  restoreGym,
  suspendGym,
} from '../../../functions/messaging/moderation.js';
import { createTestServer } from '../../support/createTestServer.js';
import { createThreadFixture } from '../../support/createThreadFixture.js';

const server = await createTestServer();
const gym = await server.createGym();
const context = server.createContext();

async function runScript(...scriptArguments) {
  const commandArguments = ['scripts/moderate.js', '--project', server.db.projectId, ...scriptArguments];
  const { stdout } = await promisify(execFile)(process.execPath, commandArguments);
  return stdout;
}

test('the script lists a reported message with its control characters escaped', async () => {
  const thread = await createThreadFixture(server, gym);
  const { messageId } = await thread.sendAs('member', 'Cheap pills\u001b[2J');
  await gym.call('reportMessage', { messageId, reason: 'spam' });

  assert.match(await runScript('reports'), /reason: 'spam'[^]*Cheap pills\\x1B\[2J/);
});

test('only the recipient can report a message', async () => {
  const thread = await createThreadFixture(server, gym);
  const stranger = await server.createUser();
  const { messageId } = await thread.sendAs('member', 'Hello');

  for (const { uid } of [thread.member, stranger]) {
    await assert.rejects(server.call('reportMessage', { messageId, reason: 'spam' }, uid), {
      reason: 'not_found',
    });
  }
});

test('reporting a listing again replaces the first report', async () => {
  const { uid } = await server.createUser();
  await server.call('reportListing', { gymId: gym.gymId, reason: 'closed' }, uid);
  await server.call('reportListing', { gymId: gym.gymId, reason: 'scam' }, uid);

  const reports = await server.list('reports', { reporterId: uid });
  assert.deepEqual(
    reports.map(({ reason }) => reason),
    ['scam'],
  );
});

test('a resolved report leaves the list', async () => {
  const { uid } = await server.createUser();
  await server.call('reportListing', { gymId: gym.gymId, reason: 'closed' }, uid);
  const [report] = await server.list('reports', { reporterId: uid });
  await resolveReport(context, report.id);

  const openIds = (await listOpenReports(context)).map(({ id }) => id);
  assert.ok(!openIds.includes(report.id));
});

test('a gym that the script suspended can neither publish nor send messages', async () => {
  const suspendedGym = await server.createGym();
  const thread = await createThreadFixture(server, suspendedGym);
  await thread.sendAs('member', 'Hello');
  await runScript('suspend', suspendedGym.gymId);

  await assert.rejects(suspendedGym.call('publishGym'), { reason: 'listing_suspended' });
  await assert.rejects(thread.sendAs('owner', 'Hello'), { reason: 'thread_closed' });
});

test('a restored gym can publish again', async () => {
  const { gymId, call } = await server.createGym();
  await suspendGym(context, gymId);
  await restoreGym(context, gymId);
  await call('publishGym');

  assert.equal((await server.read('gyms', gymId)).status, 'published');
});

test('restoring a gym that is not suspended is refused', async () => {
  await assert.rejects(restoreGym(context, gym.gymId), /status=published/);
});
