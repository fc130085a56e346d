import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';
import { getDuplicateKeys, getSearchKey } from '../../../functions/domain/customers/search.js';
import {
  getCustomerEventsQuery,
  getCustomerListQuery,
  getCustomerSearchQuery,
  getDuplicatesQuery,
  getFilterCountsQuery,
  getLastModifiedCustomerQuery,
  getRecentVisitCountQuery,
} from '../../../src/services/backend/customers.js';
import { createTestServer } from '../../support/createTestServer.js';
import { createCustomerGym } from './createCustomerGym.js';

const server = await createTestServer();

describe('the customer list on 1 March', () => {
  let gym;
  let joseId;
  const searchNames = (text) => gym.listNames(getCustomerSearchQuery(gym.gymId, getSearchKey(text)));

  before(async () => {
    gym = await createCustomerGym(server);
    joseId = await gym.addCustomer('José Márquez', { phone: '+1 202-555-0143' });
    await gym.sellPlan(joseId, { paidMinor: 1000 });
    await gym.sellPlan(await gym.addCustomer('Łukasz Nowak'), { startDate: '2027-02-04' });
    await gym.sellPlan(await gym.addCustomer('Bjørn Lund', { email: 'family@example.com' }), {
      startDate: '2027-01-01',
    });
    await gym.addCustomer('åsa Lund', { email: 'family@example.com' });
    await gym.call('setCustomerArchived', {
      customerId: await gym.addCustomer('Zoe Hart'),
      isArchived: true,
    });
    server.clock.advance(1000);
    await gym.checkIn(joseId);
  });

  const searchCases = {
    jose: 'José Márquez',
    bjorn: 'Bjørn Lund',
    lukasz: 'Łukasz Nowak',
    'marquez j': 'José Márquez',
    marq: 'José Márquez',
    202: 'José Márquez',
    2025550143: 'José Márquez',
    '(202) 555': 'José Márquez',
    '0143': 'José Márquez',
  };
  for (const [text, expectedName] of Object.entries(searchCases)) {
    it(`finds ${expectedName} by "${text}"`, async () => {
      assert.deepEqual(await searchNames(text), [expectedName]);
    });
  }

  it('searches archived customers too', async () => {
    assert.deepEqual(await searchNames('zoe'), ['Zoe Hart']);
  });

  it('keeps two names that share an email as two customers, and reports both as likely duplicates', async () => {
    const keys = Object.values(getDuplicateKeys({ name: 'Erik Lund', email: 'family@example.com' }));
    const duplicates = await getDuplicatesQuery(gym.gymId, keys).fetch(gym.backend);
    assert.deepEqual(
      duplicates.map(({ name }) => name),
      ['åsa Lund', 'Bjørn Lund'],
    );
  });

  it('counts each filter', async () => {
    assert.deepEqual(await getFilterCountsQuery(gym.gymId).fetch(gym.backend), {
      all: 4,
      active: 2,
      expiring: 1,
      absent: 1,
      owing: 1,
      frozen: 0,
      expired: 1,
      no_plan: 1,
      archived: 1,
    });
  });

  it('sorts by name without regard to case or accents', async () => {
    const names = await gym.listNames(getCustomerListQuery(gym.gymId));
    assert.deepEqual(names, ['åsa Lund', 'Bjørn Lund', 'José Márquez', 'Łukasz Nowak']);
  });

  it('sorts by end date: ending soonest, then ended, then without a plan', async () => {
    const names = await gym.listNames(getCustomerListQuery(gym.gymId, { sort: 'endDate' }));
    assert.deepEqual(names, ['Łukasz Nowak', 'José Márquez', 'Bjørn Lund', 'åsa Lund']);
  });

  it('sorts the most recent visitor first', async () => {
    const [firstName] = await gym.listNames(getCustomerListQuery(gym.gymId, { sort: 'lastVisit' }));
    assert.equal(firstName, 'José Márquez');
  });

  it('names the customer who changed last', async () => {
    const [firstName] = await gym.listNames(getLastModifiedCustomerQuery(gym.gymId));
    assert.equal(firstName, 'José Márquez');
  });

  it('lists a history without its check-ins', async () => {
    const { build } = getCustomerEventsQuery(await server.read('customers', joseId), { hidesCheckIns: true });
    const events = await gym.backend.fetchDocuments(build(gym.backend.db));
    assert.deepEqual(
      events.map(({ type }) => type),
      ['sold', 'created'],
    );
  });

  it('counts only the visits from the start instant on', async () => {
    const customer = await server.read('customers', joseId);
    const countFrom = (instant) => getRecentVisitCountQuery(customer, instant).fetch(gym.backend);
    assert.deepEqual(
      [await countFrom(customer.lastVisitAt), await countFrom(customer.lastVisitAt + 1)],
      [1, 0],
    );
  });
});

describe('archiving', () => {
  it('is undone by restoring', async () => {
    const gym = await createCustomerGym(server);
    const customerId = await gym.addCustomer('Zoe Hart');
    await gym.call('setCustomerArchived', { customerId, isArchived: true });
    await gym.call('setCustomerArchived', { customerId, isArchived: false });
    assert.deepEqual(await gym.listNames(getCustomerListQuery(gym.gymId)), ['Zoe Hart']);
  });
});
