import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getSavedGymsQuery } from '../../../src/services/backend/discover.js';
import { getThreadsQuery } from '../../../src/services/backend/messaging.js';
import { getMemberMembershipsQuery } from '../../../src/services/backend/passes.js';
import { MAX_STORED_CHARACTERS, serializeWithinBudget } from '../../../src/stores/serializeWithinBudget.js';

/** Returns the keys that are kept when only two queries fit. `queryKeys` is oldest first. */
function listKeptKeys(queryKeys) {
  const data = 'x'.repeat(MAX_STORED_CHARACTERS * 0.4);
  const queries = queryKeys.map((queryKey, index) => ({ queryKey, state: { data, dataUpdatedAt: index } }));
  const { clientState } = JSON.parse(serializeWithinBudget({ clientState: { queries } }));
  return clientState.queries.map(({ queryKey }) => queryKey);
}

test('the oldest query is dropped when the budget is exceeded', () => {
  assert.deepEqual(listKeptKeys([['first'], ['second'], ['third']]), [['third'], ['second']]);
});

for (const [listName, { key }] of [
  ['memberships', getMemberMembershipsQuery('member')],
  ['saved gyms', getSavedGymsQuery('member')],
  ['threads', getThreadsQuery('member', 'member')],
]) {
  test(`newer queries never evict the ${listName}`, () => {
    assert.deepEqual(listKeptKeys([key, ['second'], ['third']]), [key, ['third']]);
  });
}
