import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_CLAIMED_COUNT } from '../../../functions/deliveries/sendDeliveries.js';
import { MINUTE_MS } from '../../../functions/domain/calendar.js';
import { createTestServer } from '../../support/createTestServer.js';
import { createReminderGym } from '../../support/reminderFixtures.js';
import { createSmtpReply, startScriptedSmtpServer } from '../../support/startScriptedSmtpServer.js';

const server = await createTestServer();

async function connectSmtpServer(t, script) {
  const smtp = await startScriptedSmtpServer(script);
  t.after(smtp.close);
  server.ports.email = smtp.sender;
  return smtp;
}

/** Schedules an outreach to `memberCount` customers, and moves the clock to its send time. */
async function createDueOutreach(memberCount) {
  const gym = await createReminderGym(server);
  await gym.importMembers(memberCount, { startDate: '2027-03-01', endDate: '2027-03-31' });
  const { id, scheduledAt } = await gym.createOutreach({ scheduledAt: server.clock.now() + MINUTE_MS });
  server.clock.set(scheduledAt);
  async function getSummary() {
    const { status, sentCount, failedCount } = await server.read('outreaches', id);
    return { status, sentCount, failedCount };
  }
  return { getOutcomes: gym.getOutcomes, getSummary };
}

async function runSenderAfter(minutes) {
  server.clock.advance(minutes * MINUTE_MS);
  await server.runJob('sendDeliveries');
}

test('a sender that runs twice at once reaches everybody once', async (t) => {
  const smtp = await connectSmtpServer(t);
  const outreach = await createDueOutreach(30);
  await Promise.all([server.runJob('sendDeliveries'), server.runJob('sendDeliveries')]);
  assert.equal(smtp.listRecipients().length, 30);
  assert.equal(new Set(smtp.listRecipients()).size, 30);
  assert.deepEqual(await outreach.getSummary(), { status: 'sent', sentCount: 30, failedCount: 0 });
});

test('after a sender stops halfway, the next run sends the rest and fails the unknown sends', async (t) => {
  const smtp = await connectSmtpServer(t);
  const memberCount = MAX_CLAIMED_COUNT + 10;
  const outreach = await createDueOutreach(memberCount);

  // The first run hands over the emails that it has claimed and then never continues, like a killed process.
  await new Promise((resolve, reject) => {
    let stoppedCount = 0;
    server.ports.email = {
      async send(email) {
        await smtp.sender.send(email);
        stoppedCount += 1;
        if (stoppedCount === MAX_CLAIMED_COUNT) resolve();
        await new Promise(() => {});
      },
    };
    server.runJob('sendDeliveries').catch(reject);
  });
  server.ports.email = smtp.sender;
  await runSenderAfter(10);

  assert.equal(smtp.listRecipients().length, memberCount);
  assert.equal(new Set(smtp.listRecipients()).size, memberCount);
  assert.deepEqual(await outreach.getSummary(), {
    status: 'sent',
    sentCount: 10,
    failedCount: MAX_CLAIMED_COUNT,
  });
  const failures = await outreach.getOutcomes({ status: 'failed' });
  assert.deepEqual(new Set(Object.values(failures)), new Set(['outcome_unknown']));
});

test('one bad address fails alone', async (t) => {
  await connectSmtpServer(t, {
    onRecipient(address) {
      if (address === 'member1@example.com') throw createSmtpReply(550);
    },
  });
  const outreach = await createDueOutreach(3);
  await runSenderAfter(0);
  assert.deepEqual(await outreach.getOutcomes(), {
    'Member 0': 'sent',
    'Member 1': 'address_rejected',
    'Member 2': 'sent',
  });
});

test('a delivery that is deleted while it is sent leaves the outcomes of its batch intact', async () => {
  const outreach = await createDueOutreach(2);
  server.ports.email = {
    async send({ to }) {
      if (to !== 'member0@example.com') return;
      const [{ id }] = await server.list('deliveries', { customerName: 'Member 0', status: 'queued' });
      await server.db.doc(`deliveries/${id}`).delete();
    },
  };
  await runSenderAfter(0);
  assert.deepEqual(await outreach.getOutcomes(), { 'Member 1': 'sent' });
});

test('an unreachable SMTP server is tried four times, and the outreach then fails', async (t) => {
  const smtp = await startScriptedSmtpServer();
  await smtp.close();
  server.ports.email = smtp.createSender();
  const send = t.mock.method(server.ports.email, 'send');
  const outreach = await createDueOutreach(1);

  for (const minutes of [0, 0, 1, 5]) await runSenderAfter(minutes);
  assert.equal((await outreach.getSummary()).status, 'sending');
  for (const minutes of [15, 60]) await runSenderAfter(minutes);

  assert.equal(send.mock.callCount(), 4);
  assert.deepEqual(await outreach.getSummary(), { status: 'failed', sentCount: 0, failedCount: 1 });
  assert.deepEqual(await outreach.getOutcomes(), { 'Member 0': 'provider_unavailable' });
});

test('a retry succeeds once the SMTP server has recovered', async (t) => {
  const replies = [createSmtpReply(451)];
  const smtp = await connectSmtpServer(t, {
    onRecipient() {
      if (replies.length > 0) throw replies.pop();
    },
  });
  const outreach = await createDueOutreach(1);
  for (const minutes of [0, 1]) await runSenderAfter(minutes);
  assert.deepEqual(smtp.listRecipients(), ['member0@example.com']);
  assert.deepEqual(await outreach.getOutcomes(), { 'Member 0': 'sent' });
});
