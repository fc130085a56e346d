import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';
import { WriteBatch } from 'firebase-admin/firestore';
import { createImageBase64 } from '../../support/createImage.js';
import { createTestServer } from '../../support/createTestServer.js';
import { createCustomerGym } from './createCustomerGym.js';

const PERSONAL_DATA = /ottoline|quarrington|2025550143|1984-07-19|barnaby|asthma|rehab/i;

const server = await createTestServer();
const gym = await createCustomerGym(server);

async function listCollectionsWithPersonalData() {
  const names = (await server.db.listCollections()).map(({ id }) => id);
  const contents = await Promise.all(names.map((name) => server.list(name)));
  return names.filter((_name, index) => PERSONAL_DATA.test(JSON.stringify(contents[index])));
}

describe('erasing a customer', () => {
  let customerId;
  let totalsBeforeErasure;

  before(async () => {
    customerId = await gym.addCustomer('Ottoline Quarrington', {
      phone: '2025550143',
      email: 'ottoline@example.com',
      birthDate: '1984-07-19',
      emergencyName: 'Barnaby',
      notes: 'Asthma',
      alert: 'Asthma inhaler at the desk',
      marketingConsent: true,
    });
    await gym.sellPlan(customerId, { paidMinor: 4000 });
    await gym.checkIn(customerId);
    await gym.call('addCustomerNote', { customerId, note: 'Ottoline moves in May' });
    await gym.call('tagCustomers', { customerIds: [customerId], addedTags: ['Rehab'] });
    await gym.call('setCustomerPhoto', { customerId, imageBase64: await createImageBase64() });
    await gym.call('mergeCustomers', {
      keptId: customerId,
      removedId: await gym.addCustomer('O. Quarrington'),
    });
    totalsBeforeErasure = await server.list('gymTotals');
    await gym.call('eraseCustomer', { customerId });
  });

  it('leaves no copy of their details in any collection', async () => {
    assert.deepEqual(await listCollectionsWithPersonalData(), []);
  });

  it('deletes their photo', async () => {
    assert.deepEqual(await server.list('photoFiles'), []);
  });

  it('keeps the payment without the name', async () => {
    const [{ amountMinor, customerName }] = await server.list('transactions', { customerId });
    assert.deepEqual([amountMinor, customerName], [4000, null]);
  });

  it('leaves the totals unchanged', async () => {
    assert.deepEqual(await server.list('gymTotals'), totalsBeforeErasure);
  });

  it('writes off what they owed', async () => {
    assert.equal((await server.read('customers', customerId)).owedMinor, 0);
  });

  it('ends their pass', async () => {
    const [{ qrToken }] = await server.list('memberships', { customerId });
    assert.equal(qrToken, null);
  });

  it('refuses new details for the record', async () => {
    await assert.rejects(gym.call('addCustomerNote', { customerId, note: 'Ottoline' }), {
      reason: 'not_found',
    });
  });

  it('has no further effect when repeated', async () => {
    const erasedCustomer = await server.read('customers', customerId);
    await gym.call('eraseCustomer', { customerId });
    assert.deepEqual(await server.read('customers', customerId), erasedCustomer);
  });
});

describe('an erasure that is interrupted', () => {
  it('is completed by the job', async (t) => {
    const customerId = await gym.addCustomer('Ottoline Quarrington');
    await gym.call('addCustomerNote', { customerId, note: 'Asthma' });
    const { commit } = WriteBatch.prototype;
    t.mock.method(WriteBatch.prototype, 'commit', async function failDuringCleanUp() {
      if (await server.read('pendingErasures', customerId)) throw new Error('Injected commit failure');
      return commit.call(this);
    });
    await assert.rejects(gym.call('eraseCustomer', { customerId }));
    t.mock.restoreAll();
    assert.deepEqual(await listCollectionsWithPersonalData(), ['customerEvents']);

    await server.runJob('finishErasures');
    assert.deepEqual(await listCollectionsWithPersonalData(), []);
  });
});
