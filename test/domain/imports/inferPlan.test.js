import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inferPlan } from '../../../functions/domain/imports/inferPlan.js';
import { readImport } from '../../support/importHelpers.js';

async function inferDuration(csv, planName = 'Gold') {
  const { records } = await readImport(csv);
  const { durationCount, durationUnit } = inferPlan(planName, records[0].terms);
  return [durationCount, durationUnit];
}

test('a plan takes the duration of its terms', async () => {
  const csv = 'Name,Plan,Start date,End date\nAna,Gold,2027-01-15,2027-04-14';
  assert.deepEqual(await inferDuration(csv), [3, 'month']);
});

test('an ended term without a start date does not make its plan a day pass', async () => {
  assert.deepEqual(await inferDuration('Name,Plan,End date\nAna,Gold,2027-02-14'), [1, 'month']);
});

test("the duration that most terms have wins over the plan's name", async () => {
  const csv = 'Name,Start date,End date\nAna,2027-01-15,2027-02-14';
  assert.deepEqual(await inferDuration(csv, '12-month contract'), [1, 'month']);
});

for (const [planName, expected] of [
  ['Annual', [1, 'year']],
  ['Jahreskarte', [1, 'year']],
  ['Semi-annual', [6, 'month']],
  ['Plan trimestral', [3, 'month']],
  ['Gold 6 Months', [6, 'month']],
  ['اشتراك ٣ أشهر', [3, 'month']],
  ['Classes 8/month', [1, 'month']],
  ['Kids 7-11 years', [1, 'month']],
  ['99 months', [1, 'month']],
]) {
  test(`without fitting terms, "${planName}" lasts ${expected.join(' ')}`, async () => {
    const csv = 'Name,Join date,End date\nAna,2024-06-15,2027-03-31';
    assert.deepEqual(await inferDuration(csv, planName), expected);
  });
}

for (const [planName, expected] of [
  ['10 Class Pack', 10],
  ['10er-Karte', 10],
  ['Punch card', 4],
]) {
  test(`with 4 visits left, "${planName}" sells ${expected}`, async () => {
    const { records } = await readImport('Name,End date,Visits left\nAna,2027-03-31,4');
    assert.equal(inferPlan(planName, records[0].terms).visitLimit, expected);
  });
}
