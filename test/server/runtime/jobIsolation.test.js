// Each test stores a malformed document that the job reads first, and expects the job to handle the next one.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '../../../functions/domain/calendar.js';
import { RULE_PAGE_SIZE } from '../../../functions/reminders/queueReminders.js';
import { createTestServer } from '../../support/createTestServer.js';
import { createReminderGym } from '../../support/reminderFixtures.js';

const MARCH = { startDate: '2027-03-01', endDate: '2027-03-31' };

const server = await createTestServer();

async function createGymWithMember() {
  const gym = await createReminderGym(server);
  const [{ customer }] = await gym.importMembers(1, MARCH);
  return { ...gym, customerId: customer.id };
}

test('an outreach that cannot start does not block other deliveries', async () => {
  const gym = await createGymWithMember();
  await server.db.doc('outreaches/malformed').set({ status: 'scheduled', dueAt: 0 });
  await gym.createOutreach({ scheduledAt: server.clock.now() + MINUTE_MS });
  server.clock.advance(MINUTE_MS);
  await server.runJob('sendDeliveries');
  assert.deepEqual(await gym.getOutcomes(), { 'Member 0': 'sent' });
});

test('a page of failing reminder rules does not block the next page', async () => {
  const gym = await createGymWithMember();
  await gym.addRule({ offsetDays: 30 });
  const batch = server.db.batch();
  for (let index = 0; index < RULE_PAGE_SIZE; index += 1) {
    const rule = { gymId: gym.gymId, planId: gym.planId, nextRunAt: -Infinity };
    batch.create(server.db.collection('reminderRules').doc(), rule);
  }
  await batch.commit();
  await server.runJob('queueReminders');
  assert.deepEqual(await gym.getOutcomes(), { 'Member 0': 'queued' });
});

test('a failing closure does not block the next one', async () => {
  const { gymId, customerId } = await createGymWithMember();
  const run = {
    startDate: '2027-03-20',
    endDate: '2027-03-22',
    cursor: null,
    checkedCount: 0,
    extendedCount: 0,
  };
  await server.db.doc('closureRuns/malformed').set({ resumeAt: 0 });
  await server.db.doc('closureRuns/valid').set({ ...run, gymId, resumeAt: 1 });
  await server.runJob('resumeClosures');
  assert.equal((await server.read('customers', customerId)).lastCoveredDate, '2027-04-03');
});

test('a failing erasure does not block the next one', async () => {
  await server.db.doc('pendingErasures/malformed').set({});
  await server.db.doc('pendingErasures/valid').set({ gymId: 'gym' });
  await server.runJob('finishErasures');
  assert.equal(await server.read('pendingErasures', 'valid'), null);
});

test('a gym whose photo URLs cannot be refreshed is logged by id', async () => {
  await server.db.doc('gyms/malformedGym').set({ photoBaseUrl: 'https://old.example' });
  await server.runJob('refreshPhotoUrls');
  assert.match(server.logger.entries.at(-1).values[0], /documentId=malformedGym/);
});
