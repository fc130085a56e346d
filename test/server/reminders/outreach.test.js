import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { HOUR_MS } from '../../../functions/domain/calendar.js';
import { createTestServer } from '../../support/createTestServer.js';
import { createReminderGym } from '../../support/reminderFixtures.js';
import { DEFAULT_TEST_INSTANT } from '../../support/testInstant.js';

const server = await createTestServer({ environment: { SMS_DAILY_BUDGET: '2' }, ports: { push: null } });

let gym;

beforeEach(async () => {
  server.clock.set(DEFAULT_TEST_INSTANT);
  server.outbox.clear();
  gym = await createReminderGym(server);
});

function scheduleInOneHour() {
  return gym.createOutreach({ scheduledAt: server.clock.now() + HOUR_MS });
}

async function runSenderInOneHour() {
  server.clock.advance(HOUR_MS);
  await server.runJob('sendDeliveries');
}

test('each audience selects by the last covered day, on eligible plans only', async () => {
  const ineligiblePlanId = await gym.createPlan({ name: 'Staff', reminderEligible: false });
  const dayPassId = await gym.createPlan({ name: 'Day pass', durationUnit: 'day' });
  await gym.addMember({ name: 'Ends today', startDate: '2027-02-02' });
  await gym.addMember({ name: 'Ends in 7', startDate: '2027-02-09' });
  await gym.addMember({ name: 'Ends in 8', startDate: '2027-02-10' });
  await gym.addMember({ name: 'Ended 7 ago', startDate: '2027-01-23' });
  await gym.addMember({ name: 'Ended 8 ago', startDate: '2027-01-22' });
  await gym.addMember({ name: 'Ineligible', startDate: '2027-02-05', planId: ineligiblePlanId });
  await gym.addMember({ name: 'Day pass', planId: dayPassId });
  await gym.sellMembership((await gym.addMember({ name: 'Renewed', startDate: '2027-02-05' })).customerId);

  async function listRecipients(audience) {
    const { id } = await gym.createOutreach({ audience });
    return Object.keys(await gym.getOutcomes({ outreachId: id })).sort();
  }
  assert.deepEqual(await listRecipients({ type: 'expiring', days: 7 }), ['Ends in 7', 'Ends today']);
  assert.deepEqual(await listRecipients({ type: 'expired', days: 7 }), ['Ended 7 ago']);
  assert.deepEqual(await listRecipients({ type: 'active' }), [
    'Day pass',
    'Ends in 7',
    'Ends in 8',
    'Ends today',
    'Renewed',
  ]);
});

test('the preview gives the counts that the send then records', async () => {
  await gym.addMember({ name: 'Ana' });
  await gym.addMember({ name: 'Ben', marketingConsent: false });
  await gym.addMember({ name: 'Cleo', email: null });

  const preview = await gym.call('previewOutreach', { audience: { type: 'active' }, channel: 'email' });
  const { recipientCount, sentCount, skippedCount } = await gym.createOutreach();

  assert.deepEqual(preview.skippedCounts, { no_consent: 1, no_email: 1 });
  assert.deepEqual(preview.sample.values, { name: 'Ana', plan: 'Monthly', endDate: '31 March 2027' });
  assert.deepEqual(
    [recipientCount, sentCount, skippedCount],
    [preview.recipientCount, preview.reachableCount, 2],
  );
});

test('a name stays as typed in the text, and is escaped in the HTML', async () => {
  await gym.addMember({ name: '{plan} <b>Al</b>' });
  await gym.createOutreach({ template: '<i>Hi</i> {name} $& $t(deliveries.openApp)' });
  const [{ text, html }] = server.outbox.list('email');
  assert.ok(text.startsWith('<i>Hi</i> {plan} <b>Al</b> $& $t(deliveries.openApp)'));
  assert.ok(html.includes('&lt;i&gt;Hi&lt;/i&gt; {plan} &lt;b&gt;Al&lt;/b&gt;'));
});

test("dates are in the member's language, or in the owner's for someone without the app", async () => {
  const germanGym = await createReminderGym(server, { owner: { language: 'de' } });
  await germanGym.addMember({ name: 'Ana', userId: (await server.createUser({ language: 'es' })).uid });
  await germanGym.addMember({ name: 'Ben' });
  await germanGym.createOutreach({ template: '{name}: {endDate}' });
  const firstLines = server.outbox.list('email').map(({ text }) => text.split('\n')[0]);
  assert.deepEqual(firstLines.sort(), ['Ana: 31 de marzo de 2027', 'Ben: 31. März 2027']);
});

test("a delivery appears in the customer's history", async () => {
  const { customerId } = await gym.addMember();
  await gym.createOutreach();
  const events = await server.list('customerEvents', { customerId, type: 'delivery' });
  assert.deepEqual(
    events.map(({ details }) => details),
    [{ kind: 'outreach', channel: 'email', status: 'sent', reason: null }],
  );
});

test('a repeated request sends once', async () => {
  await gym.addMember();
  await gym.createOutreach({ requestId: 'same' });
  await gym.createOutreach({ requestId: 'same' });
  assert.equal(server.outbox.list().length, 1);
});

test('a scheduled outreach waits for its time', async () => {
  await gym.addMember();
  await scheduleInOneHour();
  await server.runJob('sendDeliveries');
  assert.deepEqual(await gym.getOutcomes(), {});
  await runSenderInOneHour();
  assert.deepEqual(await gym.getOutcomes(), { Ana: 'sent' });
});

test('consent is checked at send time', async () => {
  const { uid } = await server.createUser();
  await gym.addMember({ userId: uid });
  await scheduleInOneHour();
  await server.call('setGymConsent', { gymId: gym.gymId, marketingConsent: false }, uid);
  await runSenderInOneHour();
  assert.deepEqual(await gym.getOutcomes(), { Ana: 'opted_out' });
});

test('a cancelled outreach sends nothing and does not count towards the day', async () => {
  await gym.addMember();
  await gym.call('cancelOutreach', { outreachId: (await scheduleInOneHour()).id });
  await runSenderInOneHour();
  const preview = await gym.call('previewOutreach', { audience: { type: 'active' }, channel: 'email' });
  assert.deepEqual(await gym.getOutcomes(), {});
  assert.equal(preview.remainingOutreachCount, 3);
});

test('an outreach that has started cannot be cancelled', async () => {
  await gym.addMember();
  const { id } = await gym.createOutreach();
  await assert.rejects(gym.call('cancelOutreach', { outreachId: id }), {
    reason: 'outreach_already_started',
  });
});

test("an owner cannot cancel another gym's outreach", async () => {
  const { id } = await scheduleInOneHour();
  const otherGym = await createReminderGym(server);
  await assert.rejects(otherGym.call('cancelOutreach', { outreachId: id }), { reason: 'not_found' });
});

test('of two racing requests for the third outreach of a day, one is refused', async () => {
  await scheduleInOneHour();
  await scheduleInOneHour();
  const results = await Promise.allSettled([scheduleInOneHour(), scheduleInOneHour()]);
  assert.deepEqual(
    results.flatMap((result) => result.reason?.reason ?? []),
    ['outreach_limit_reached'],
  );
});

test("the daily limit follows the gym's time zone", async () => {
  for (let count = 0; count < 3; count += 1) await scheduleInOneHour();
  const midnight = Date.parse('2027-03-02T00:00:00-06:00');
  await assert.rejects(gym.createOutreach({ scheduledAt: midnight - 1 }), {
    reason: 'outreach_limit_reached',
  });
  assert.equal((await gym.createOutreach({ scheduledAt: midnight })).date, '2027-03-02');
});

test('SMS beyond the daily budget are skipped', async () => {
  for (const digit of [1, 2, 3]) await gym.addMember({ name: `Member ${digit}`, phone: `512555014${digit}` });
  await gym.createOutreach({ channel: 'sms', template: 'Hello' });
  assert.deepEqual(Object.values(await gym.getOutcomes()).sort(), ['sent', 'sent', 'sms_budget_spent']);
  assert.equal(server.outbox.list('sms')[0].text, 'Foundry Strength: Hello\nReply STOP to opt out');
});

for (const [reason, fields] of Object.entries({
  unknown_placeholder: { template: 'Hi {firstName}' },
  channel_unavailable: { channel: 'push' },
  send_time_passed: { scheduledAt: Date.parse(DEFAULT_TEST_INSTANT) - HOUR_MS },
  send_time_too_late: { scheduledAt: Number.MAX_SAFE_INTEGER },
  no_recipients: {},
})) {
  test(`an outreach is refused with ${reason}`, async () => {
    await assert.rejects(gym.createOutreach(fields), { reason });
  });
}

test('an audience of 501 is never trimmed, whether it is new or has grown since scheduling', async () => {
  const { id } = await scheduleInOneHour();
  await gym.importMembers(501, { startDate: '2027-03-01', endDate: '2027-03-31' });
  await assert.rejects(gym.createOutreach(), {
    reason: 'too_many_recipients',
    details: { recipientCount: 501, max: 500 },
  });
  await runSenderInOneHour();
  const { status, failureReason } = await server.read('outreaches', id);
  assert.deepEqual(
    [status, failureReason, server.outbox.list().length],
    ['failed', 'too_many_recipients', 0],
  );
});
