import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { getDoc, getDocs } from 'firebase/firestore';
import {
  fetchExportRows,
  getRangeTotalsQuery,
  getTotalsQuery,
  getTransactionListQuery,
} from '../../../src/services/backend/books.js';
import { buildExportCsv } from '../../../src/utils/buildExportCsv.js';
import { createTestServer } from '../../support/createTestServer.js';
import { createBooksTranslator, importCsv } from '../../support/importHelpers.js';

// 23:30 on 28 February in the gym's zone, which is 1 March in UTC.
const server = await createTestServer({ now: '2027-03-01T05:30:00Z' });
const createGym = () => server.createGym({ isPublished: false, hasPhoto: false });
const gym = await createGym();
const db = server.getClientDb(gym.owner.uid);
const MARCH_FIRST = { startDate: '2027-03-01', endDate: '2027-03-01' };

function sellMembership(fields) {
  server.clock.advance(1000);
  return gym.call('sellMembership', { planId: gym.planId, qrToken: randomUUID(), method: 'cash', ...fields });
}

function exportRows({ call }, input) {
  return fetchExportRows({ callEndpoint: call }, input);
}

async function fetchDocument(reference) {
  return (await getDoc(reference)).data();
}

async function createHistory() {
  const first = await sellMembership({ customer: { name: '=1+1', phone: '202 555 0143' } });
  server.clock.set('2027-03-01T18:00:00Z');
  await gym.call('refundDeskPayment', { ...first, amountMinor: 900 });
  const renewer = await sellMembership({
    customer: { name: 'Zoë Lund', email: 'family@example.com' },
    method: 'other',
  });
  await sellMembership({ customerId: renewer.customerId, paidMinor: 2000 });
  const packId = await gym.createPlan({ name: '10 visits', visitLimit: 10, priceMinor: 8000 });
  const packHolder = await sellMembership({
    customer: { name: 'Bjørn Lund', email: 'family@example.com' },
    planId: packId,
  });
  await gym.call('checkIn', { customerId: packHolder.customerId });
  await gym.call('voidPayment', await sellMembership({ customer: { name: 'Ana Silva' }, paidMinor: 100 }));
  await importCsv(gym, 'Name,Tags\nDev Patel,Mornings');
}

await createHistory();

describe('totals', () => {
  for (const [period, expectedMinor] of [
    ['2027-02', 4900],
    ['2027-03-01', 14000],
    ['all', 18900],
  ]) {
    test(`${period} is net of refunds and voids, in the gym's zone`, async () => {
      assert.equal(
        (await fetchDocument(getTotalsQuery(gym.gymId, period).build(db))).netMinor,
        expectedMinor,
      );
    });
  }

  test('a range across months is summed by method', async () => {
    const allTimeTotals = await fetchDocument(getTotalsQuery(gym.gymId, 'all').build(db));
    const rangeQuery = getRangeTotalsQuery(
      gym.gymId,
      { startDate: '2027-01-10', endDate: '2027-03-02' },
      allTimeTotals,
    );
    assert.deepEqual((await rangeQuery.fetch({ db, fetchDocument })).byMethod, { cash: 14000, other: 4900 });
  });
});

describe('the transaction list', () => {
  for (const [filters, expectedAmounts] of [
    [{}, [100, 8000, 2000, 4900, 4900]],
    [{ range: MARCH_FIRST }, [100, 8000, 2000, 4900]],
    [{ method: 'other' }, [4900]],
    [{ status: 'voided' }, [100]],
    [{ status: 'refunded' }, [4900]],
    [{ range: MARCH_FIRST, method: 'cash', status: 'succeeded' }, [8000, 2000]],
  ]) {
    test(`is filtered by ${JSON.stringify(filters)}, newest first`, async () => {
      const { docs } = await getDocs(getTransactionListQuery(gym.gymId, filters).build(db));
      assert.deepEqual(
        docs.map((snapshot) => snapshot.get('amountMinor')),
        expectedAmounts,
      );
    });
  }
});

describe('exports', () => {
  async function describeCustomers({ gymId }) {
    const fields = [
      'name',
      'phone',
      'email',
      'tags',
      'standing',
      'lastPlanName',
      'lastCoveredDate',
      'visitsLeft',
      'owedMinor',
    ];
    const customers = await server.list('customers', { gymId });
    return customers.map((customer) => fields.map((field) => customer[field])).sort();
  }

  async function describeMemberships({ gymId }) {
    const memberships = await server.list('memberships', { gymId });
    return memberships.map(({ plan, startDate, endDate }) => [plan.name, startDate, endDate]).sort();
  }

  async function copyCustomersToEmptyGym(sourceGym) {
    const options = { t: await createBooksTranslator(), currency: 'USD', decimalSeparator: '.' };
    const text = buildExportCsv('customers', await exportRows(sourceGym, { kind: 'customers' }), options);
    const emptyGym = await createGym();
    await importCsv(emptyGym, Buffer.from(text));
    return emptyGym;
  }

  test('importing the customers into an empty gym gives the same people, plans and end dates', async () => {
    assert.deepEqual(
      await describeCustomers(await copyCustomersToEmptyGym(gym)),
      await describeCustomers(gym),
    );
  });

  test('a concurrent pack and a queued membership survive an export and an import', async () => {
    const sourceGym = await createGym();
    const sellPlan = (fields) =>
      sourceGym.call('sellMembership', { qrToken: randomUUID(), method: 'cash', ...fields });
    const { customerId } = await sellPlan({ planId: sourceGym.planId, customer: { name: 'Ana Silva' } });
    const packId = await sourceGym.createPlan({ name: '10 visits', visitLimit: 10 });
    await sellPlan({ customerId, planId: packId, startDate: '2027-02-20' });
    await sellPlan({
      customerId,
      planId: await sourceGym.createPlan({ name: 'Annual', durationUnit: 'year' }),
    });
    assert.deepEqual(await describeMemberships(await copyCustomersToEmptyGym(sourceGym)), [
      ['10 visits', '2027-02-20', '2027-03-19'],
      ['Annual', '2027-04-01', '2028-03-31'],
      ['Monthly', '2027-03-01', '2027-03-31'],
    ]);
  });

  for (const [selection, expectedNames] of [
    [{ filter: 'owing' }, ['Ana Silva', 'Zoë Lund']],
    [{ tag: 'mornings' }, ['Dev Patel']],
  ]) {
    test(`customers follow ${JSON.stringify(selection)}`, async () => {
      const rows = await exportRows(gym, { kind: 'customers', ...selection });
      assert.deepEqual([...new Set(rows.map(({ name }) => name))], expectedNames);
    });
  }

  test("a day's transaction rows add up to that day's total", async () => {
    const rows = await exportRows(gym, { kind: 'transactions' });
    assert.equal(
      rows.filter(({ date }) => date === '2027-03-01').reduce((sum, { net }) => sum + net, 0),
      14000,
    );
  });

  test('memberships are listed with their status and balance', async () => {
    const rows = await exportRows(gym, { kind: 'memberships' });
    assert.deepEqual(
      rows.filter(({ customer }) => customer === 'Zoë Lund').map(({ status, balance }) => [status, balance]),
      [
        ['active', 0],
        ['upcoming', 2900],
      ],
    );
  });

  test("visits have the customer's name and the gym's time", async () => {
    assert.deepEqual(await exportRows(gym, { kind: 'visits' }), [
      { date: '2027-03-01', time: '12:00', customer: 'Bjørn Lund', plan: '10 visits' },
    ]);
  });

  test('paging neither drops nor repeats rows with equal sort values', async () => {
    const busyGym = await createGym();
    const planNames = Array.from({ length: 501 }, (_value, index) => `Plan ${index}`).sort();
    const batch = server.db.batch();
    for (const planName of planNames) {
      batch.create(server.db.collection('visits').doc(), {
        gymId: busyGym.gymId,
        customerId: 'erased',
        at: 0,
        planName,
      });
    }
    await batch.commit();
    const rows = await exportRows(busyGym, { kind: 'visits' });
    assert.deepEqual(rows.map(({ plan }) => plan).sort(), planNames);
  });

  test("an owner cannot export another gym's data", async () => {
    await assert.rejects(exportRows(await createGym(), { kind: 'customers', gymId: gym.gymId }), {
      reason: 'not_gym_owner',
    });
  });
});
