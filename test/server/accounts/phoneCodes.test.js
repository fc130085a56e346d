import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '../../../functions/domain/calendar.js';
import { createTestServer } from '../../support/createTestServer.js';

const server = await createTestServer();
const limitedServer = await createTestServer({ environment: { PHONE_CODE_DAILY_LIMIT: '1' } });
let phoneCount = 0;

function createPhone() {
  phoneCount += 1;
  return `+12025550${100 + phoneCount}`;
}

/** Each number calls from an address of its own, so that the tests do not share the per-caller limit. */
function callAsGuest(name, input) {
  return server.call(name, input, null, { ip: `caller${input.phone}` });
}

async function requestCode(phone = createPhone()) {
  await callAsGuest('requestPhoneCode', { phone });
  const [code] = server.outbox
    .list('sms')
    .findLast(({ to }) => to === phone)
    .text.match(/\d{6}/);
  return { phone, code };
}

function verifyWrongCode({ phone, code }) {
  return callAsGuest('verifyPhoneCode', { phone, code: code === '000000' ? '111111' : '000000' });
}

async function readSignedInUid(request) {
  const { token } = await callAsGuest('verifyPhoneCode', request);
  return JSON.parse(Buffer.from(token.split('.')[1], 'base64url')).uid;
}

test('one number always signs in to the same account', async () => {
  const request = await requestCode();
  const uid = await readSignedInUid(request);
  assert.equal(await readSignedInUid(await requestCode(request.phone)), uid);
});

test('neither the code nor the number is stored', async () => {
  const { phone, code } = await requestCode();
  const storedJson = JSON.stringify(await server.list('phoneCodes'));
  assert.doesNotMatch(storedJson, new RegExp(`"${code}"|${phone.slice(1)}`));
});

test('a code works once', async () => {
  const request = await requestCode();
  await readSignedInUid(request);
  await assert.rejects(readSignedInUid(request), { reason: 'code_expired' });
});

test('a code expires after five minutes', async () => {
  const request = await requestCode();
  server.clock.advance(5 * MINUTE_MS);
  await assert.rejects(readSignedInUid(request), { reason: 'code_expired' });
});

test('five failures lock the number, counted across a resend', async () => {
  const first = await requestCode();
  for (let count = 0; count < 4; count += 1)
    await assert.rejects(verifyWrongCode(first), { reason: 'wrong_code' });
  server.clock.advance(MINUTE_MS);
  const second = await requestCode(first.phone);
  await assert.rejects(verifyWrongCode(second), { reason: 'wrong_code' });
  await assert.rejects(readSignedInUid(second), { reason: 'code_locked' });
});

test('at most five of 20 parallel guesses are compared', async () => {
  const request = await requestCode();
  const results = await Promise.allSettled(Array.from({ length: 20 }, () => verifyWrongCode(request)));
  assert.ok(results.filter(({ reason }) => reason.reason === 'code_locked').length >= 15);
});

test('a locked number gets a new code only after an hour', async () => {
  const request = await requestCode();
  await Promise.allSettled(Array.from({ length: 5 }, () => verifyWrongCode(request)));
  await assert.rejects(requestCode(request.phone), { reason: 'code_locked' });
  server.clock.advance(HOUR_MS);
  assert.ok(await readSignedInUid(await requestCode(request.phone)));
});

test('a resend within 30 seconds is refused', async () => {
  await assert.rejects(requestCode((await requestCode()).phone), { reason: 'rate_limited' });
});

test('the eleventh code for one number in a day is refused', async () => {
  const phone = createPhone();
  for (let count = 0; count < 10; count += 1) {
    await requestCode(phone);
    server.clock.advance(MINUTE_MS);
  }
  await assert.rejects(requestCode(phone), { reason: 'rate_limited' });
});

test('the 21st code for one caller in an hour is refused', async () => {
  const requestAsOneCaller = () => server.call('requestPhoneCode', { phone: createPhone() });
  for (let count = 0; count < 20; count += 1) await requestAsOneCaller();
  await assert.rejects(requestAsOneCaller(), { reason: 'rate_limited' });
});

test('the daily limit applies across all callers', async () => {
  await limitedServer.call('requestPhoneCode', { phone: createPhone() }, null, { ip: 'first' });
  await assert.rejects(
    limitedServer.call('requestPhoneCode', { phone: createPhone() }, null, { ip: 'second' }),
    { reason: 'rate_limited' },
  );
});

test('a country outside the allow-list is refused', async () => {
  await assert.rejects(requestCode('+33612345678'), { reason: 'phone_country_unsupported' });
});

test('a linked phone signs in to the account that linked it', async () => {
  const { uid } = await server.createUser();
  const request = await requestCode();
  await server.call('linkPhone', request, uid);
  assert.equal(await readSignedInUid(await requestCode(request.phone)), uid);
});

test("another account's phone cannot be linked", async () => {
  const request = await requestCode();
  await readSignedInUid(request);
  const { uid } = await server.createUser();
  await assert.rejects(server.call('linkPhone', await requestCode(request.phone), uid), {
    reason: 'phone_in_use',
  });
});

test("refused resends do not use up the number's daily limit", async () => {
  const { phone } = await requestCode();
  for (let count = 0; count < 10; count += 1)
    await assert.rejects(requestCode(phone), { reason: 'rate_limited' });
  server.clock.advance(MINUTE_MS);
  await assert.doesNotReject(requestCode(phone));
});
