import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { LOOPBACK_HOST } from '../../../dev/stack/stackConfig.js';
import { ENDPOINTS } from '../../../functions/createServer.js';
import { ReasonError } from '../../../functions/domain/ReasonError.js';
import { createTestServer } from '../../support/createTestServer.js';
import { createDatabaseBaseline } from './createDatabaseBaseline.js';
import { createSampleData } from './createSampleData.js';
import { buildEndpointTable } from './endpointTable.js';
import {
  listForeignIdVariants,
  listMissingVariants,
  listMistypedVariants,
  listOversizedVariants,
} from './inputVariants.js';

const server = await createTestServer();
const data = await createSampleData(server);
const otherData = await createSampleData(server);
const rows = buildEndpointTable(data);
const otherRows = buildEndpointTable(otherData);
const { revertChanges } = await createDatabaseBaseline(server.projectId);

// Unlike server.call(), this adds no requestId.
function callEndpoint(name, input, user) {
  const caller = { uid: user?.uid ?? null, ip: LOOPBACK_HOST, authTime: server.clock.now() };
  return server.callEndpoint(name, input, caller);
}

async function assertVariantsRefused({ name, caller }, variants) {
  const failures = [];
  for (const { description, input } of variants) {
    try {
      await callEndpoint(name, input, caller);
      failures.push(`${description} was accepted`);
    } catch (error) {
      if (!(error instanceof ReasonError)) failures.push(`${description} threw ${error.stack.slice(0, 500)}`);
    }
  }
  assert.deepEqual(failures, []);
}

test('the table has a row for every endpoint', () => {
  const missingNames = Object.keys(ENDPOINTS).filter((name) => !rows.some((row) => row.name === name));
  assert.deepEqual(missingNames, []);
});

test('the table has a value for every input field', () => {
  const coveredFields = rows.flatMap(({ name, fullInput }) =>
    Object.keys(fullInput).map((field) => `${name}.${field}`),
  );
  const missingFields = Object.entries(ENDPOINTS)
    .flatMap(([name, { schema }]) => Object.keys(schema.shape).map((field) => `${name}.${field}`))
    .filter((field) => !coveredFields.includes(field));
  assert.deepEqual(missingFields, []);
});

test('text that ends in half an emoji is stored with a replacement character', async (t) => {
  t.after(revertChanges);
  const { customerId } = await data.call('createCustomer', { customer: { name: 'Ana 💪'.slice(0, -1) } });
  assert.equal((await server.read('customers', customerId)).name, 'Ana \uFFFD');
});

function testCallers({ name, caller, fullInput, isOpenToAnyUser }) {
  if (caller) {
    test('refuses a guest', async () => {
      await assert.rejects(callEndpoint(name, fullInput, null), { reason: 'sign_in_required' });
    });
  }

  test('refuses a deleted account', async (t) => {
    const user = caller ?? data.member;
    const tombstone = server.db.collection('deletedUsers').doc(user.uid);
    await tombstone.set({ isComplete: false });
    t.after(() => tombstone.delete());
    await assert.rejects(callEndpoint(name, fullInput, user), { reason: 'account_deleted' });
  });

  if (!isOpenToAnyUser) {
    test("refuses another gym's owner and another member", async () => {
      const otherMember = caller === data.member ? otherData.member : data.member;
      for (const user of [otherData.owner, otherMember]) {
        await assert.rejects(callEndpoint(name, fullInput, user), { reason: /^(not_gym_owner|not_found)$/ });
      }
    });
  }
}

function testInputs(row, otherRow) {
  const variantsByKind = {
    "another gym's ids": listForeignIdVariants(row.fullInput, otherRow.fullInput),
    'missing input': listMissingVariants(row.input),
    'mistyped input': listMistypedVariants(row.fullInput),
    'oversized input': listOversizedVariants(row.fullInput),
  };
  for (const [kind, variants] of Object.entries(variantsByKind)) {
    if (variants.length > 0) test(`refuses ${kind}`, () => assertVariantsRefused(row, variants));
  }
}

for (const [index, row] of rows.entries()) {
  describe(row.name, () => {
    testCallers(row);
    testInputs(row, otherRows[index]);

    test('has changed nothing after these refusals', async () => {
      assert.deepEqual(await revertChanges(), []);
    });

    for (const input of row.optionalInput ? [row.input, row.fullInput] : [row.input]) {
      test(`accepts ${input === row.input ? 'its required' : 'all of its'} fields`, async (t) => {
        t.after(revertChanges);
        await assert.doesNotReject(callEndpoint(row.name, input, row.caller));
      });
    }
  });
}
