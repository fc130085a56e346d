import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, test } from 'node:test';
import { clearProject } from '../../../dev/stack/emulatorApi.js';
import { JOBS } from '../../../functions/createServer.js';
import { DAY_MS } from '../../../functions/domain/calendar.js';
import { createPaymentFixtures } from '../../support/createPaymentFixtures.js';
import { createTestServer } from '../../support/createTestServer.js';
import { dumpDatabase } from '../../support/dumpDatabase.js';
import { listDumpedVersions, loadReleaseDump } from '../../support/releases/releaseDumps.js';

const server = await createTestServer();
const { provider, submitCard, readStatuses } = createPaymentFixtures(server);

for (const version of listDumpedVersions()) {
  describe(`the Firestore data of release ${version}`, () => {
    let gym;
    const callAsOwner = (name, input) => server.call(name, { gymId: gym.gymId, ...input }, gym.owner.uid);

    beforeEach(async () => {
      await clearProject(server.projectId);
      ({ gym } = await loadReleaseDump(server, version));
    });

    test('its listing can be published again', async () => {
      await callAsOwner('unpublishGym');
      await callAsOwner('publishGym');
      assert.equal((await server.read('gyms', gym.gymId)).status, 'published');
    });

    test('its photos are served', async () => {
      const { photoUrls } = await server.read('gyms', gym.gymId);
      assert.equal((await fetch(photoUrls[0])).status, 200);
    });

    test('its pass is admitted', async () => {
      const { reason } = await callAsOwner('checkIn', { qrToken: gym.member.qrToken });
      assert.equal(reason, null);
    });

    test('a renewal follows the stored term and takes the next receipt number', async () => {
      const storedPayments = await server.list('transactions', { status: 'succeeded' });
      const renewal = { customerId: gym.member.customerId, planId: gym.planId, qrToken: randomUUID() };
      const { transactionId } = await callAsOwner('sellMembership', { ...renewal, method: 'cash' });
      const { sale, receiptNumber } = await server.read('transactions', transactionId);
      assert.deepEqual([sale.startDate, receiptNumber], ['2027-04-01', storedPayments.length + 1]);
    });

    test('its online payment can be refunded', async () => {
      await callAsOwner('refund', { transactionId: gym.member.transactionId, amountMinor: 4900 });
      assert.deepEqual(await readStatuses(gym.member), { transaction: 'refunded', membership: 'refunded' });
    });

    test('its pending checkout can be paid', async () => {
      await provider.deliverEvent(await submitCard(gym.pendingBuyer));
      assert.deepEqual(await readStatuses(gym.pendingBuyer), {
        transaction: 'succeeded',
        membership: 'active',
      });
    });

    test('its claim code can be redeemed', async () => {
      const { uid } = await server.createUser();
      await server.call('redeemClaimCode', { code: gym.debtor.claimCode }, uid);
      assert.equal((await server.read('customers', gym.debtor.customerId)).userId, uid);
    });

    test('every job runs on it without an error', async () => {
      server.clock.advance(40 * DAY_MS);
      for (const name of Object.keys(JOBS)) await server.runJob(name);
      assert.deepEqual(
        server.logger.entries.filter(({ level }) => level === 'error'),
        [],
      );
      assert.equal((await readStatuses(gym.member)).membership, 'expired');
    });

    test("deleting its member removes every copy of the member's name", async () => {
      await server.call('deleteAccount', {}, gym.member.uid);
      assert.ok(!JSON.stringify(await dumpDatabase(server.db)).includes(gym.member.displayName));
    });
  });
}
