import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { getInstant, getLocalDate } from '../../../functions/domain/calendar.js';
import { SendError } from '../../../functions/ports/SendError.js';
import { createTestServer } from '../../support/createTestServer.js';
import { createReminderGym } from '../../support/reminderFixtures.js';
import { DEFAULT_TEST_INSTANT } from '../../support/testInstant.js';

const TIME_ZONE = 'America/Chicago';
const AFTER_RULE = { trigger: 'after_end', offsetDays: 3 };

const server = await createTestServer();

let gym;

// A membership sold at the default instant covers 1 to 31 March, and the default rule is 7 days before its end.
beforeEach(async () => {
  await server.db.recursiveDelete(server.db.collection('reminderRules'));
  server.clock.set(DEFAULT_TEST_INSTANT);
  server.outbox.clear();
  gym = await createReminderGym(server);
});

function setLocalTime(monthDay, time = '10:00') {
  server.clock.set(getInstant(`2027-${monthDay}`, time, TIME_ZONE));
}

async function runJobsAt(monthDay, time) {
  setLocalTime(monthDay, time);
  await server.runJob('queueReminders');
  await server.runJob('sendDeliveries');
}

const listSendDays = () => server.outbox.list().map(({ sentAt }) => getLocalDate(sentAt, TIME_ZONE).slice(5));

function failNextEmail(t) {
  t.mock.method(server.ports.email, 'send', () => Promise.reject(new SendError('unavailable')), { times: 1 });
}

test('nothing is sent for a term that is already renewed', async () => {
  await gym.addRule();
  await gym.addRule(AFTER_RULE);
  await gym.sellMembership((await gym.addMember()).customerId);
  for (const day of ['03-24', '04-03']) await runJobsAt(day);
  assert.deepEqual(listSendDays(), []);
});

test('a rule sends once per term, also when the job runs twice', async () => {
  await gym.addRule();
  await gym.addRule(AFTER_RULE);
  const { customerId } = await gym.addMember();
  await Promise.all([runJobsAt('03-24'), runJobsAt('03-24')]);
  await runJobsAt('03-24', '15:00');
  setLocalTime('03-26');
  await gym.sellMembership(customerId);
  for (const day of ['04-03', '04-23']) await runJobsAt(day);
  assert.deepEqual(listSendDays(), ['03-24', '04-23']);
});

test('an after-end rule sends on its day', async () => {
  await gym.addRule(AFTER_RULE);
  await gym.addMember();
  for (const day of ['04-02', '04-03', '04-04']) await runJobsAt(day);
  assert.deepEqual(listSendDays(), ['04-03']);
});

test("reminders wait for 09:00 in the gym's zone", async () => {
  await gym.addRule();
  await gym.addMember();
  await runJobsAt('03-24', '08:59');
  assert.deepEqual(listSendDays(), []);
  await runJobsAt('03-24', '09:00');
  assert.deepEqual(listSendDays(), ['03-24']);
});

test('a retry that falls after 20:00 waits for the morning', async (t) => {
  await gym.addRule();
  await gym.addMember();
  failNextEmail(t);
  await runJobsAt('03-24', '19:59');
  await runJobsAt('03-24', '20:00');
  await runJobsAt('03-25', '09:00');
  assert.deepEqual(listSendDays(), ['03-25']);
});

test('a queued reminder is skipped if the customer renews before it is sent', async (t) => {
  await gym.addRule();
  const { customerId } = await gym.addMember();
  failNextEmail(t);
  await runJobsAt('03-24');
  await gym.sellMembership(customerId);
  await runJobsAt('03-24', '10:05');
  assert.deepEqual(await gym.getOutcomes(), { Ana: 'renewed' });
});

test('a missed run catches up', async () => {
  await gym.addRule();
  await gym.addMember();
  for (const day of ['03-23', '03-26']) await runJobsAt(day);
  assert.deepEqual(listSendDays(), ['03-26']);
});

test('a new rule skips people whose day has passed', async () => {
  await gym.addMember();
  setLocalTime('03-25');
  await gym.addRule();
  await runJobsAt('03-25');
  assert.deepEqual(listSendDays(), []);
});

test('a rule that is switched back on skips the days on which it was off', async () => {
  const ruleId = await gym.addRule();
  await gym.addMember();
  await gym.call('updateReminderRule', { ruleId, changes: { enabled: false } });
  await runJobsAt('03-24');
  setLocalTime('03-25');
  await gym.call('updateReminderRule', { ruleId, changes: { enabled: true } });
  await runJobsAt('03-25');
  assert.deepEqual(listSendDays(), []);
});

test('catching up skips people who were imported after their day', async () => {
  await gym.addRule();
  setLocalTime('03-25');
  await gym.importMembers(2, { startDate: '2027-03-01', endDate: '2027-03-31' });
  await runJobsAt('03-26');
  assert.deepEqual(listSendDays(), []);
});

test('a plan that is no longer eligible sends nothing', async () => {
  await gym.addRule();
  await gym.addMember();
  const plan = await server.read('plans', gym.planId);
  await gym.call('updatePlan', { ...plan, planId: plan.id, reminderEligible: false });
  await runJobsAt('03-24');
  assert.deepEqual(listSendDays(), []);
});

test("a reminder needs no marketing consent, but respects the member's toggle", async () => {
  const { uid } = await server.createUser();
  await server.db.doc(`users/${uid}`).update({ 'notifications.reminders': false });
  await gym.addRule();
  await gym.addMember({ name: 'Ana', marketingConsent: false });
  await gym.addMember({ name: 'Ben', userId: uid });
  await runJobsAt('03-24');
  assert.deepEqual(await gym.getOutcomes(), { Ana: 'sent', Ben: 'notifications_off' });
});

test('a seventh rule for a plan is refused', async () => {
  for (let offsetDays = 1; offsetDays <= 6; offsetDays += 1) await gym.addRule({ offsetDays });
  await assert.rejects(gym.addRule(), { reason: 'too_many_rules' });
});

test('a second rule for the same day and channel is refused', async () => {
  await gym.addRule();
  await assert.rejects(gym.addRule({ template: 'Other words' }), { reason: 'duplicate_rule' });
});

test('an ineligible plan takes no rule', async () => {
  const otherGym = await createReminderGym(server, { plan: { reminderEligible: false } });
  await assert.rejects(otherGym.addRule(), { reason: 'plan_not_reminder_eligible' });
});

test("an owner cannot change or delete another gym's rule", async () => {
  const ruleId = await gym.addRule();
  const otherGym = await createReminderGym(server);
  for (const name of ['updateReminderRule', 'deleteReminderRule']) {
    await assert.rejects(otherGym.call(name, { ruleId, changes: { enabled: false } }), {
      reason: 'not_found',
    });
  }
});
