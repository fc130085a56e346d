import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { formatClaimCode } from '../../../functions/domain/desk/claimCode.js';
import { createTestServer } from '../../support/createTestServer.js';
import { linkAccount, sellPass } from '../../support/deskFixtures.js';
import { DEFAULT_TEST_INSTANT } from '../../support/testInstant.js';

const INVALID_CODE = { reason: 'claim_code_invalid' };

const server = await createTestServer();
const gym = await server.createGym();

beforeEach(() => server.clock.set(DEFAULT_TEST_INSTANT));

async function createClaim(saleOverrides) {
  const [pass, member] = await Promise.all([
    sellPass(gym, 'Amara Okafor', saleOverrides),
    server.createUser(),
  ]);
  const claim = await gym.call('createClaimCode', { customerId: pass.customerId });
  const redeemCode = (input) => server.call('redeemClaimCode', { code: claim.code, ...input }, member.uid);
  return { ...pass, ...claim, member, redeemCode };
}

async function countMemberDocuments({ uid }) {
  const collectionNames = ['memberships', 'transactions', 'visits'];
  const lists = await Promise.all(collectionNames.map((name) => server.list(name, { memberUserId: uid })));
  return lists.map((documents) => documents.length);
}

test('a preview names the gym and the customer and links nothing', async () => {
  const { code, member } = await createClaim();
  const preview = await server.call('previewClaimCode', { code }, member.uid);
  assert.deepEqual(preview, { gymName: 'Foundry Strength', customerName: 'Amara Okafor' });
  assert.deepEqual(await countMemberDocuments(member), [0, 0, 0]);
});

test('a code typed in lower case links memberships, receipts and visits', async () => {
  const { code, customerId, member, redeemCode } = await createClaim();
  await gym.call('checkIn', { customerId });
  await redeemCode({ code: ` ${formatClaimCode(code).toLowerCase()} ` });
  assert.deepEqual(await countMemberDocuments(member), [1, 1, 1]);
});

test('a used code is refused', async () => {
  const { code, redeemCode } = await createClaim();
  const otherMember = await server.createUser();
  await redeemCode();
  await assert.rejects(server.call('redeemClaimCode', { code }, otherMember.uid), INVALID_CODE);
});

test('a retried redemption succeeds again', async () => {
  const { redeemCode } = await createClaim();
  const requestId = randomUUID();
  await redeemCode({ requestId });
  assert.deepEqual(await redeemCode({ requestId }), { gymId: gym.gymId });
});

test('a code expires after seven days', async () => {
  const { redeemCode } = await createClaim();
  server.clock.set('2027-03-08T18:00:00Z');
  await assert.rejects(redeemCode(), INVALID_CODE);
});

test('asking again returns the code that is still valid', async () => {
  const { code, customerId, expiresAt } = await createClaim();
  server.clock.set('2027-03-03T18:00:00Z');
  assert.deepEqual(await gym.call('createClaimCode', { customerId }), { code, expiresAt });
});

test('replacing a code ends the earlier one', async () => {
  const { customerId, redeemCode } = await createClaim();
  const { code } = await gym.call('createClaimCode', { customerId, replace: true });
  await assert.rejects(redeemCode(), INVALID_CODE);
  assert.deepEqual(await redeemCode({ code }), { gymId: gym.gymId });
});

test('the database does not hold the code', async () => {
  const { code, customerId } = await createClaim();
  const [claim] = await server.list('claimCodes', { customerId });
  assert.equal(JSON.stringify(claim).includes(code), false);
});

test('after ten wrong guesses even the right code is refused', async () => {
  const { member, redeemCode } = await createClaim();
  for (let guessIndex = 0; guessIndex < 10; guessIndex += 1) {
    const input = { code: `AAAAA-AAAA${guessIndex}` };
    await assert.rejects(server.call('previewClaimCode', input, member.uid), INVALID_CODE);
  }
  await assert.rejects(redeemCode(), { reason: 'rate_limited' });
});

test("a claim joins the account's existing record into the desk record", async () => {
  const { customerId, member, redeemCode } = await createClaim();
  const earlierPass = await sellPass(gym, 'Amara O', { startDate: '2027-01-01' });
  await linkAccount(server, gym, earlierPass.customerId, member);
  await redeemCode();
  const customers = await server.list('customers', { userId: member.uid });
  assert.deepEqual(
    customers.map(({ id, name, paidMinor }) => ({ id, name, paidMinor })),
    [{ id: customerId, name: 'Amara Okafor', paidMinor: 9800 }],
  );
  assert.deepEqual(await countMemberDocuments(member), [2, 2, 0]);
});

test('a linked customer gets no code', async () => {
  const { customerId, redeemCode } = await createClaim();
  await redeemCode();
  await assert.rejects(gym.call('createClaimCode', { customerId }), { reason: 'customer_already_linked' });
});

test("unlinking takes away the account's documents and its pass", async () => {
  const { customerId, member, qrToken, redeemCode } = await createClaim();
  await redeemCode();
  await gym.call('checkIn', { customerId });
  await gym.call('unlinkCustomer', { customerId, qrToken: randomUUID() });
  assert.deepEqual(await countMemberDocuments(member), [0, 0, 0]);
  await assert.rejects(gym.call('checkIn', { qrToken }), { reason: 'pass_not_recognised' });
});
