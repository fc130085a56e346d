import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { CUSTOMER_SORTS } from '../../../functions/domain/customers/listOptions.js';
import { getCustomerListQuery } from '../../../src/services/backend/customers.js';
import { createTestServer } from '../../support/createTestServer.js';
import { createCustomerGym } from './createCustomerGym.js';

const server = await createTestServer();

describe('two customers tagged Student', () => {
  let gym;
  let customerIds;

  beforeEach(async () => {
    gym = await createCustomerGym(server);
    customerIds = [await gym.addCustomer('Amara'), await gym.addCustomer('Dev')];
    await gym.call('tagCustomers', { customerIds, addedTags: ['Student'] });
  });

  it('are listed under the tag in every sort order', async () => {
    await gym.addCustomer('Untagged');
    for (const sort of Object.keys(CUSTOMER_SORTS)) {
      const names = await gym.listNames(getCustomerListQuery(gym.gymId, { tag: 'student', sort }));
      assert.deepEqual(names.sort(), ['Amara', 'Dev']);
    }
  });

  it('set the spelling for the next customer', async () => {
    const customerId = await gym.addCustomer('Erin');
    await gym.call('tagCustomers', { customerIds: [customerId], addedTags: [' STUDENT '] });
    assert.deepEqual((await server.read('customers', customerId)).tags, ['Student']);
  });

  it('are not counted while archived', async () => {
    await gym.call('setCustomerArchived', { customerId: customerIds[0], isArchived: true });
    assert.deepEqual(await gym.call('listCustomerTags'), [{ tag: 'Student', count: 1 }]);
  });

  it('keep the tag in the catalog while only an archived one has it', async () => {
    await gym.call('setCustomerArchived', { customerId: customerIds[0], isArchived: true });
    await gym.call('tagCustomers', { customerIds: [customerIds[1]], removedTags: ['Student'] });
    assert.deepEqual((await server.read('customerTags', gym.gymId)).tags, ['Student']);
  });

  it('take the tag out of the catalog when both lose it', async () => {
    await gym.call('tagCustomers', { customerIds, removedTags: ['student'] });
    assert.deepEqual((await server.read('customerTags', gym.gymId)).tags, []);
  });

  it("are unchanged by a request that includes another gym's customer", async () => {
    const foreignId = await (await createCustomerGym(server)).addCustomer('Stranger');
    const request = gym.call('tagCustomers', {
      customerIds: [...customerIds, foreignId],
      addedTags: ['VIP'],
    });
    await assert.rejects(request, { reason: 'not_found' });
    assert.deepEqual((await server.read('customers', customerIds[0])).tags, ['Student']);
  });

  it('cannot exceed 20 tags each', async () => {
    const addedTags = Array.from({ length: 20 }, (_value, index) => `Tag ${index}`);
    await assert.rejects(gym.call('tagCustomers', { customerIds, addedTags }), {
      reason: 'too_many_customer_tags',
    });
  });
});
