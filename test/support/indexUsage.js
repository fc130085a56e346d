// Tracks the indexes that the suite's queries need. A missing one passes on the emulator and fails in production.
import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fetchIndexUsage } from '../../dev/stack/emulatorApi.js';
import { listFiles, readJsonFile } from '../../dev/stack/files.js';
import { resolveFromRoot } from '../../dev/stack/paths.js';

export const INDEX_USAGE_DIRECTORY = resolveFromRoot('.cache/index-usage');
export const INDEXES_PATH = resolveFromRoot('firestore.indexes.json');

export async function recordIndexUsage(projectId) {
  const usage = await fetchIndexUsage(projectId);
  mkdirSync(INDEX_USAGE_DIRECTORY, { recursive: true });
  writeFileSync(join(INDEX_USAGE_DIRECTORY, `${randomUUID()}.json`), JSON.stringify(usage));
}

export function describeIndex({ collectionGroup, queryScope, fields }) {
  const fieldTexts = fields.map(
    ({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`,
  );
  return `${collectionGroup} (${queryScope}): ${fieldTexts.join(', ')}`;
}

/** Returns `indexes` sorted and without duplicates. */
export function normalizeIndexes(indexes) {
  const indexesByDescription = new Map(indexes.map((index) => [describeIndex(index), index]));
  return [...indexesByDescription.keys()].sort().map((description) => indexesByDescription.get(description));
}

function convertReport({ index: { name, queryScope, fields } }) {
  // Every index ends in __name__, which is implied when it follows the direction of the field before it.
  const isNameImplied = fields.at(-1).order === (fields.at(-2)?.order ?? 'ASCENDING');
  return {
    collectionGroup: name.split('/').at(-3),
    queryScope,
    fields: isNameImplied ? fields.slice(0, -1) : fields,
  };
}

/** Returns the indexes recorded since the last full `npm test` began, in firestore.indexes.json's format. */
export function readUsedIndexes() {
  const reports = listFiles(INDEX_USAGE_DIRECTORY).flatMap((path) => readJsonFile(path).reports ?? []);
  return normalizeIndexes(reports.map(convertReport));
}
