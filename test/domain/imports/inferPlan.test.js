import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inferPlan } from '../../../functions/domain/imports/inferPlan.js';
import { readImport } from '../../support/importHelpers.js';

async function inferDuration(csv) {
  const { records } = await readImport(csv);
  const { durationCount, durationUnit } = inferPlan('Gold', records[0].terms);
  return [durationCount, durationUnit];
}

test('a plan takes the duration of its terms', async () => {
  const csv = 'Name,Plan,Start date,End date\nAna,Gold,2027-01-15,2027-04-14';
  assert.deepEqual(await inferDuration(csv), [3, 'month']);
});

test('an ended term without a start date does not make its plan a day pass', async () => {
  assert.deepEqual(await inferDuration('Name,Plan,End date\nAna,Gold,2027-02-14'), [1, 'month']);
});
