import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readJsonFile } from '../../dev/stack/files.js';
import { describeIndex, INDEXES_PATH, readUsedIndexes } from '../support/indexUsage.js';

test('firestore.indexes.json covers every query that the suite ran', () => {
  const usedIndexes = readUsedIndexes().map(describeIndex);
  assert.notEqual(usedIndexes.length, 0, 'No query was recorded. Run the server or e2e tests first.');
  const declaredIndexes = new Set(readJsonFile(INDEXES_PATH).indexes.map(describeIndex));
  const missingIndexes = usedIndexes.filter((index) => !declaredIndexes.has(index));
  assert.deepEqual(missingIndexes, [], `Add with "npm run indexes:update":\n${missingIndexes.join('\n')}`);
});
