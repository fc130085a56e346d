import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { createInboundRequest } from '../../../dev/ports/sms.js';
import { createTestServer } from '../../support/createTestServer.js';
import { createReminderGym } from '../../support/reminderFixtures.js';

const server = await createTestServer();

let gym;

beforeEach(async () => {
  server.outbox.clear();
  gym = await createReminderGym(server, { gym: { name: 'Foundry <b>Strength</b>' } });
});

async function sendOutreach(fields) {
  return gym.getOutcomes({ outreachId: (await gym.createOutreach(fields)).id });
}

async function receiveUnsubscribeUrl() {
  await sendOutreach();
  return server.outbox.list('email')[0].headers['List-Unsubscribe'].slice(1, -1);
}

function postForm(url, fields = { 'List-Unsubscribe': 'One-Click' }) {
  return fetch(url, { method: 'POST', body: new URLSearchParams(fields) });
}

function replyBySms(from, text) {
  return fetch(`${server.url}/smsInbound`, createInboundRequest(server.settings, { from, text }));
}

function setConsent(uid, marketingConsent) {
  return server.call('setGymConsent', { gymId: gym.gymId, marketingConsent }, uid);
}

test('an outreach email has the one-click headers, and the link in both bodies', async () => {
  await gym.addMember();
  const url = await receiveUnsubscribeUrl();
  const [{ headers, text, html }] = server.outbox.list('email');
  assert.equal(headers['List-Unsubscribe-Post'], 'List-Unsubscribe=One-Click');
  assert.ok(text.includes(url) && html.includes(url));
});

test('GET shows a button and changes nothing', async () => {
  await gym.addMember();
  const page = await (await fetch(await receiveUnsubscribeUrl())).text();
  assert.match(page, /Unsubscribe from Foundry &lt;b&gt;Strength.*<form method="post"><button/s);
  assert.deepEqual(await sendOutreach(), { Ana: 'sent' });
});

test('POST opts the customer out of every channel', async () => {
  await gym.addMember({ phone: '5125550101' });
  await postForm(await receiveUnsubscribeUrl());
  assert.deepEqual(await sendOutreach({ channel: 'sms' }), { Ana: 'opted_out' });
});

test('the same link subscribes again', async () => {
  await gym.addMember({ phone: '5125550102' });
  const url = await receiveUnsubscribeUrl();
  await postForm(url);
  await postForm(url, { action: 'resubscribe' });
  assert.deepEqual(await sendOutreach(), { Ana: 'sent' });
});

test('a changed link is refused', async () => {
  const { customerId } = await gym.addMember();
  const url = await receiveUnsubscribeUrl();
  assert.equal((await postForm(url.replace(customerId, 'another'))).status, 404);
});

test('the owner cannot switch consent back on', async () => {
  const { customerId } = await gym.addMember();
  await postForm(await receiveUnsubscribeUrl());
  const edit = { customerId, changes: { marketingConsent: true }, previousValues: {} };
  await assert.rejects(gym.call('editCustomer', edit), { reason: 'customer_opted_out' });
});

test('an opt-out outlives the erased record and applies to a new one', async () => {
  const { customerId } = await gym.addMember();
  await postForm(await receiveUnsubscribeUrl());
  await gym.call('eraseCustomer', { customerId });
  await gym.addMember();
  assert.deepEqual(await sendOutreach(), { Ana: 'opted_out' });
  assert.doesNotMatch(JSON.stringify(await server.list('optOuts')), /example\.com/);
});

test('the link works after the record was erased', async () => {
  const { customerId } = await gym.addMember();
  const url = await receiveUnsubscribeUrl();
  await gym.call('eraseCustomer', { customerId });
  await postForm(url);
  await gym.addMember();
  assert.deepEqual(await sendOutreach(), { Ana: 'opted_out' });
});

test('another account cannot withdraw an opt-out by having the address on its record', async () => {
  await gym.addMember();
  await postForm(await receiveUnsubscribeUrl());
  await gym.addMember({ userId: gym.owner.uid });
  await assert.rejects(setConsent(gym.owner.uid, true), { reason: 'opt_out_not_own' });
});

test('a member who unsubscribed can consent again in the app', async () => {
  const { uid } = await server.createUser();
  await gym.addMember({ userId: uid });
  await postForm(await receiveUnsubscribeUrl());
  assert.equal((await server.call('getGymConsent', { gymId: gym.gymId }, uid)).marketingConsent, false);
  await setConsent(uid, true);
  assert.deepEqual(await sendOutreach(), { Ana: 'sent' });
});

test("an opt-out leaves the member's other gyms alone", async () => {
  const { uid } = await server.createUser();
  const otherGym = await createReminderGym(server);
  await gym.addMember({ userId: uid });
  await otherGym.addMember({ userId: uid });
  await setConsent(uid, false);
  assert.equal((await otherGym.createOutreach()).sentCount, 1);
});

test("someone who is not the gym's customer has no consent to set", async () => {
  await assert.rejects(setConsent((await server.createUser()).uid, true), { reason: 'not_found' });
});

test('STOP blocks SMS until START', async () => {
  const phone = '+15125550103';
  await gym.addMember({ phone });
  await replyBySms(phone, ' Stop! ');
  assert.deepEqual(await sendOutreach({ channel: 'sms' }), { Ana: 'sms_stopped' });
  await replyBySms(phone, 'start');
  assert.deepEqual(await sendOutreach({ channel: 'sms' }), { Ana: 'sent' });
});

test('an ordinary reply is not a STOP', async () => {
  const phone = '+15125550104';
  await gym.addMember({ phone });
  await replyBySms(phone, "Thanks, I'll stop by on Friday");
  assert.deepEqual(await sendOutreach({ channel: 'sms' }), { Ana: 'sent' });
});

test('an unsigned inbound SMS is refused', async () => {
  const response = await postForm(`${server.url}/smsInbound`, { from: '+15125550105', text: 'START' });
  assert.equal(response.status, 403);
});
