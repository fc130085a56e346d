import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { listFiles } from '../../dev/stack/files.js';
import { ACCESS_TABLE } from './accessTable.js';

const COLLECTION_PATTERN = /\.collection(?:Group)?\(\s*'(\w+)'|\.doc\(\s*['`](\w+)\//g;

function listNamedCollections(path) {
  const matches = readFileSync(path, 'utf8').matchAll(COLLECTION_PATTERN);
  return [...matches].map(([, collectionName, pathPrefix]) => collectionName ?? pathPrefix);
}

test('the access table has a row for every collection that the server names', () => {
  const sourcePaths = listFiles('functions').filter((path) => path.endsWith('.js'));
  const namedCollections = new Set(sourcePaths.flatMap(listNamedCollections));
  const tableCollections = ACCESS_TABLE.map(({ path }) => path.split('/')[0]);

  // gymDrafts.test.js covers this collection, whose rules validate a whole document.
  assert.deepEqual(
    [...namedCollections].filter((name) => !tableCollections.includes(name)),
    ['gymDrafts'],
  );
});
