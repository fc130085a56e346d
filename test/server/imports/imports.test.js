import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { collection, doc, getDoc, getDocs, query, updateDoc, where } from 'firebase/firestore';
import { addDays, MINUTE_MS } from '../../../functions/domain/calendar.js';
import { advanceImport } from '../../../functions/imports/advanceImport.js';
import { finishImport, getImportListQuery } from '../../../src/services/backend/imports.js';
import { DEFAULT_PLAN } from '../../support/createFixtures.js';
import { createTestServer } from '../../support/createTestServer.js';
import { createImportInput, createMemberCsv, importCsv } from '../../support/importHelpers.js';

const server = await createTestServer();
const HEADER = 'Name,Phone,Email,Plan,Start date,End date,Balance,Consent';
const JOSE = 'José Márquez,202 555 0143,jose@example.com,Monthly,2027-02-15,2027-03-14,25,yes';
const ZOE = 'Zoë Lund,,family@example.com,Annual,2026-12-01,2027-11-30,,';
const MEMBERS_CSV = [HEADER, JOSE, ZOE, 'Bjørn Lund,,family@example.com', 'Ana Silva'].join('\n');

async function createGym() {
  const gym = await server.createGym({ isPublished: false, hasPhoto: false });
  const list = (collectionName, fields) => server.list(collectionName, { gymId: gym.gymId, ...fields });
  const listNames = async (collectionName) => (await list(collectionName)).map(({ name }) => name).sort();
  const findCustomer = async (name) => (await list('customers', { name }))[0];
  return { ...gym, list, listNames, findCustomer };
}

async function createImportedGym() {
  const gym = await createGym();
  return { ...gym, importId: await importCsv(gym, MEMBERS_CSV, { plans: await gym.list('plans') }) };
}

async function undoImport({ call, gymId, importId }) {
  await call('undoImport', { importId });
  await finishImport({ callEndpoint: call }, { gymId, importId });
}

// Shared by the tests that change nothing.
const importedGym = await createImportedGym();

describe('an import', () => {
  test('gives each person their membership and balance', async () => {
    const { standing, lastPlanId, lastCoveredDate, owedMinor } =
      await importedGym.findCustomer('José Márquez');
    assert.deepEqual(
      [standing, lastPlanId, lastCoveredDate, owedMinor],
      ['active', importedGym.planId, '2027-03-14', 2500],
    );
  });

  test('records consent only where the file grants it', async () => {
    const customers = await importedGym.list('customers', { marketingConsent: true });
    assert.deepEqual(
      customers.map(({ name, consentSource }) => [name, consentSource]),
      [['José Márquez', 'import']],
    );
  });

  test('adds an unknown plan as archived and unlisted, with the duration of its terms', async () => {
    const [{ status, listed, durationUnit, durationCount }] = await importedGym.list('plans', {
      name: 'Annual',
    });
    assert.deepEqual([status, listed, durationUnit, durationCount], ['archived', false, 'year', 1]);
  });

  test('adds a plan that is restored by giving it a price', async () => {
    const gym = await createImportedGym();
    const [{ id: planId }] = await gym.list('plans', { needsPrice: true });

    await gym.call('updatePlan', { ...DEFAULT_PLAN, planId });

    const { status, needsPrice } = await server.read('plans', planId);
    assert.deepEqual({ status, needsPrice }, { status: 'active', needsPrice: false });
  });

  for (const collectionName of ['transactions', 'gymTotals', 'deliveries', 'importChunks']) {
    test(`leaves no ${collectionName}`, async () =>
      assert.deepEqual(await importedGym.list(collectionName), []));
  }

  test('adds nothing when run twice, even a person with only a name', async () => {
    assert.equal(await importCsv(importedGym, MEMBERS_CSV, { decisions: { 5: 'distinct' } }), null);
  });

  test('reports who is already there and who only shares a name', async () => {
    const { records } = await createImportInput([HEADER, JOSE, 'Zoë Lund', 'Dev Patel'].join('\n'));
    const { matches } = await importedGym.call('matchImport', { people: records });
    assert.deepEqual(matches, [
      { type: 'existing' },
      { type: 'namesake', row: null, phone: null, email: 'family@example.com' },
      null,
    ]);
  });

  test('adds a namesake only when the owner says so', async () => {
    const gym = await createImportedGym();
    const importId = await importCsv(gym, 'Name\nZoë Lund\nAna Silva', {
      decisions: { 2: 'same', 3: 'distinct' },
    });
    assert.deepEqual(
      (await gym.list('customers', { importId })).map(({ name }) => name),
      ['Ana Silva'],
    );
  });
});

describe('interruptions', () => {
  test('a start that is sent twice stores the rows once', async () => {
    const gym = await createGym();
    const input = { ...(await createImportInput(MEMBERS_CSV)), requestId: 'repeated' };
    assert.deepEqual(await gym.call('startImport', input), await gym.call('startImport', input));
    assert.equal((await gym.list('importChunks')).length, 1);
  });

  test('a second import is refused while one is running', async () => {
    const gym = await createGym();
    await gym.call('startImport', await createImportInput(MEMBERS_CSV));
    await assert.rejects(importCsv(gym, MEMBERS_CSV), { reason: 'import_in_progress' });
  });

  test('the job finishes an import that failed halfway, adding everyone once', async (t) => {
    const gym = await createGym();
    const { importId } = await gym.call('startImport', await createImportInput(createMemberCsv(110)));
    const { mock } = t.mock.method(server.db, 'runTransaction');
    mock.mockImplementationOnce(() => Promise.reject(new Error('Connection lost')), 1);
    await assert.rejects(gym.call('continueImport', { importId }), /Connection lost/);
    assert.equal((await server.read('imports', importId)).addedCount, 100);

    server.clock.advance(5 * MINUTE_MS);
    await server.runJob('resumeImports');

    const names = await gym.listNames('customers');
    assert.deepEqual([names.length, new Set(names).size], [110, 110]);
  });

  test('two devices that continue one import add everyone once', async () => {
    const gym = await createGym();
    const { importId } = await gym.call('startImport', await createImportInput(MEMBERS_CSV));
    await Promise.all([gym.call('continueImport', { importId }), gym.call('continueImport', { importId })]);
    assert.equal((await gym.list('customers')).length, 4);
  });
});

describe('undo', () => {
  test('removes everything that the import wrote, over several pages', async () => {
    const gym = await createGym();
    await undoImport({ ...gym, importId: await importCsv(gym, createMemberCsv(35)) });
    const documentLists = await Promise.all(
      ['customers', 'memberships', 'customerEvents', 'plans'].map((name) => gym.list(name)),
    );
    assert.deepEqual(
      documentLists.flat().map(({ id }) => id),
      [gym.planId],
    );
  });

  test('removes at most 150 memberships in one transaction', async () => {
    const gym = await createGym();
    const rows = ['Ana', 'Ben', 'Cleo'].flatMap((name) =>
      Array.from(
        { length: 51 },
        (_value, index) => `${name},${name}@example.com,${addDays('2026-01-01', index)}`,
      ),
    );
    const importId = await importCsv(gym, ['Name,Email,End date', ...rows].join('\n'));
    await gym.call('undoImport', { importId });
    await advanceImport(server.createContext({ gym: await server.read('gyms', gym.gymId) }), importId, 1);
    assert.equal((await gym.list('memberships')).length, 51);
    await undoImport({ ...gym, importId });
    assert.deepEqual(await gym.list('memberships'), []);
  });

  test('leaves the currency locked while it keeps a customer with an imported balance', async () => {
    const gym = await createGym();
    const importId = await importCsv(gym, 'Name,Balance\nAna Silva,25');
    const { id: customerId } = await gym.findCustomer('Ana Silva');
    await gym.call('addCustomerNote', { customerId, note: 'Pays on Friday' });
    await undoImport({ ...gym, importId });
    assert.equal((await gym.call('previewCurrencyChange')).isLocked, true);
  });

  test('keeps a customer who changed since, with their plan', async () => {
    const gym = await createImportedGym();
    const { id: customerId, lastMembershipId: membershipId } = await gym.findCustomer('Zoë Lund');
    await gym.call('giftDays', { customerId, membershipId, dayCount: 3 });
    await undoImport(gym);
    assert.deepEqual(await gym.listNames('customers'), ['Zoë Lund']);
    assert.deepEqual(await gym.listNames('plans'), ['Annual', 'Monthly']);
  });

  test('keeps a customer who checked in since', async () => {
    const gym = await createImportedGym();
    await gym.call('checkIn', { customerId: (await gym.findCustomer('José Márquez')).id });
    await undoImport(gym);
    assert.deepEqual(await gym.listNames('customers'), ['José Márquez']);
  });

  test('lets the same file be imported again', async () => {
    const gym = await createImportedGym();
    await undoImport(gym);
    await importCsv(gym, MEMBERS_CSV);
    assert.equal((await gym.list('customers')).length, 4);
  });
});

describe('access', () => {
  test("an owner lists their gym's imports", async () => {
    const db = server.getClientDb(importedGym.owner.uid);
    assert.equal((await getDocs(getImportListQuery(importedGym.gymId).build(db))).size, 1);
  });

  test('an owner cannot write an import', () => {
    const reference = doc(server.getClientDb(importedGym.owner.uid), 'imports', importedGym.importId);
    return assert.rejects(updateDoc(reference, { status: 'undoing' }), { code: 'permission-denied' });
  });

  test('an owner cannot read stored rows', () => {
    const chunks = collection(server.getClientDb(importedGym.owner.uid), 'importChunks');
    return assert.rejects(getDocs(query(chunks, where('gymId', '==', importedGym.gymId))), {
      code: 'permission-denied',
    });
  });

  test("an owner cannot read another gym's import", async () => {
    const db = server.getClientDb((await createGym()).owner.uid);
    await assert.rejects(getDoc(doc(db, 'imports', importedGym.importId)), { code: 'permission-denied' });
  });

  test("an owner cannot undo another gym's import", async () => {
    const gym = await createGym();
    await assert.rejects(gym.call('undoImport', { importId: importedGym.importId }), { reason: 'not_found' });
  });

  test("an owner cannot import onto another gym's plan", async () => {
    const plans = await importedGym.list('plans');
    await assert.rejects(importCsv(await createGym(), MEMBERS_CSV, { plans }), { reason: 'not_found' });
  });
});
