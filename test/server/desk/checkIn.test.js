import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { MINUTE_MS } from '../../../functions/domain/calendar.js';
import { getTotalsId } from '../../../functions/domain/memberships/totals.js';
import { createTestServer } from '../../support/createTestServer.js';
import { sellPass } from '../../support/deskFixtures.js';
import { DEFAULT_TEST_INSTANT } from '../../support/testInstant.js';

const server = await createTestServer();
const gym = await server.createGym();
const otherGym = await server.createGym({ gym: { timeZone: 'America/Los_Angeles' } });
const packPlanId = await gym.createPlan({ name: 'Two visits', visitLimit: 2 });

beforeEach(() => server.clock.set(DEFAULT_TEST_INSTANT));

async function countVisits(customerId) {
  return (await server.list('visits', { customerId })).length;
}

test('a scan is admitted again only after 60 minutes', async () => {
  const { qrToken, customerId } = await sellPass(gym, 'Lena Kowalski');
  const reasons = [];
  for (const minutes of [0, 10, 50]) {
    server.clock.advance(minutes * MINUTE_MS);
    reasons.push((await gym.call('checkIn', { qrToken })).reason);
  }
  assert.deepEqual(reasons, [null, 'already_checked_in', null]);
  assert.equal(await countVisits(customerId), 2);
});

test('twenty simultaneous scans of one pass record one visit', async () => {
  const { qrToken, customerId } = await sellPass(gym, 'Noah Brandt');
  const results = await Promise.all(Array.from({ length: 20 }, () => gym.call('checkIn', { qrToken })));
  assert.equal(results.filter(({ reason }) => reason === null).length, 1);
  assert.equal(results.filter(({ reason }) => reason === 'already_checked_in').length, 19);
  assert.equal(await countVisits(customerId), 1);
});

test('a retried request reports its own visit, even after the 60 minutes', async () => {
  const { customerId } = await sellPass(gym, 'Erin Walsh', { planId: packPlanId });
  const input = { customerId, requestId: randomUUID() };
  const firstResult = await gym.call('checkIn', input);
  server.clock.advance(90 * MINUTE_MS);
  const { reason, visitId, term } = await gym.call('checkIn', input);
  assert.deepEqual([reason, visitId, term.visitsLeft], [null, firstResult.visitId, 1]);
});

test("a membership ends at midnight in the gym's zone", async () => {
  const { qrToken } = await sellPass(otherGym, 'Haruto Sato');
  server.clock.set('2027-04-01T04:30:00Z');
  assert.equal((await otherGym.call('checkIn', { qrToken })).reason, null);
  server.clock.set('2027-04-01T07:00:00Z');
  const { reason, cause, date } = await otherGym.call('checkIn', { qrToken });
  assert.deepEqual([reason, cause, date], ['no_active_membership', 'ended', '2027-03-31']);
});

test('a refusal names the start date and records no visit', async () => {
  const { customerId } = await sellPass(gym, 'Dev Patel', { startDate: '2027-03-05' });
  const { cause, date, visitId } = await gym.call('checkIn', { customerId });
  assert.deepEqual([cause, date, visitId], ['not_started', '2027-03-05', null]);
  assert.equal(await countVisits(customerId), 0);
});

test('a refusal names the last frozen day', async () => {
  const { customerId, membershipId } = await sellPass(gym, 'Bjørn Lund');
  await gym.call('freezeMembership', {
    customerId,
    membershipId,
    startDate: '2027-03-01',
    endDate: '2027-03-10',
  });
  const { cause, date } = await gym.call('checkIn', { customerId });
  assert.deepEqual([cause, date], ['frozen', '2027-03-10']);
});

test('the pass of an ended membership admits its holder after a renewal', async () => {
  const { qrToken, customerId } = await sellPass(gym, 'Amara Okafor', { startDate: '2027-01-01' });
  const renewal = await sellPass(gym, null, { customer: undefined, customerId });
  const { reason, term } = await gym.call('checkIn', { qrToken });
  assert.deepEqual([reason, term.membershipId], [null, renewal.membershipId]);
});

test("another gym's pass gets the same refusal as an unknown code", async () => {
  const foreignPass = await sellPass(otherGym, 'José Márquez');
  for (const qrToken of [foreignPass.qrToken, randomUUID()]) {
    await assert.rejects(gym.call('checkIn', { qrToken }), { reason: 'pass_not_recognised', details: {} });
  }
});

test("another gym's customer and visit ids are not found", async () => {
  const { customerId } = await sellPass(otherGym, 'Camila Reyes');
  const { visitId } = await otherGym.call('checkIn', { customerId });
  await assert.rejects(gym.call('checkIn', { customerId }), { reason: 'not_found' });
  await assert.rejects(gym.call('undoCheckIn', { visitId }), { reason: 'not_found' });
});

test('a check-in needs exactly one of qrToken and customerId', async () => {
  for (const input of [{}, { qrToken: randomUUID(), customerId: 'customer' }]) {
    await assert.rejects(gym.call('checkIn', input), { reason: 'invalid_input' });
  }
});

test("undoing a check-in restores the pack's visit and the day's count", async () => {
  server.clock.set('2027-03-20T18:00:00Z');
  const { customerId } = await sellPass(gym, 'Łukasz Nowak', { planId: packPlanId });
  const { visitId } = await gym.call('checkIn', { customerId });
  await gym.call('undoCheckIn', { visitId });
  const customer = await server.read('customers', customerId);
  const totals = await server.read('gymTotals', getTotalsId(gym.gymId, '2027-03-20'));
  assert.deepEqual([customer.visitsLeft, customer.lastVisitAt, totals.visitCount], [2, null, 0]);
});

test('reissuing a pass ends every earlier one', async () => {
  const firstPass = await sellPass(gym, 'Priya Nair');
  const { customerId } = firstPass;
  const secondPass = await sellPass(gym, null, { customer: undefined, customerId });
  const newToken = randomUUID();
  await gym.call('reissuePass', { customerId, qrToken: newToken });
  for (const { qrToken } of [firstPass, secondPass]) {
    await assert.rejects(gym.call('checkIn', { qrToken }), { reason: 'pass_not_recognised' });
  }
  assert.equal((await gym.call('checkIn', { qrToken: newToken })).reason, null);
});
