// `imports` holds an import's progress. `importChunks` holds its records until they are written as customers.
import { DAY_MS } from '../domain/calendar.js';
import { ACTIVE_IMPORT_STATUSES } from '../domain/imports/status.js';
import { assertReason } from '../domain/ReasonError.js';
import { readDocuments } from '../runtime/documents.js';

// Both limits keep a chunk under 1 MiB, and its commit, with index entries, under 10 MiB.
const MAX_CHUNK_RECORDS = 100;
export const MAX_CHUNK_TERMS = 150;
const CHUNK_RETENTION_MS = 30 * DAY_MS;

export function queryGymImports({ db, gym }) {
  return db.collection('imports').where('gymId', '==', gym.id);
}

export async function assertNoActiveImport(context, transaction) {
  const query = queryGymImports(context).where('status', 'in', ACTIVE_IMPORT_STATUSES).limit(1);
  const activeImports = await readDocuments(query, transaction);
  assertReason(activeImports.length === 0, 'import_in_progress');
}

/** Queues `changes` to `importRun` and returns its new state. */
export function updateImport({ db, now }, transaction, importRun, changes) {
  transaction.update(db.collection('imports').doc(importRun.id), { ...changes, updatedAt: now });
  return { ...importRun, ...changes };
}

export function getChunkReference({ db }, importId, chunkIndex) {
  return db.collection('importChunks').doc(`${importId}_${chunkIndex}`);
}

function splitRecords(records) {
  const chunks = [];
  let termCount = 0;
  for (const record of records) {
    const hasRoom =
      chunks.at(-1)?.length < MAX_CHUNK_RECORDS && termCount + record.terms.length <= MAX_CHUNK_TERMS;
    if (!hasRoom) {
      chunks.push([]);
      termCount = 0;
    }
    chunks.at(-1).push(record);
    termCount += record.terms.length;
  }
  return chunks;
}

/** Stores `records` and returns the references of their chunks. */
export async function writeChunks(context, importId, records) {
  const fields = { gymId: context.gym.id, deleteAfter: new Date(context.now + CHUNK_RETENTION_MS) };
  const chunks = splitRecords(records);
  const references = chunks.map((_chunk, index) => getChunkReference(context, importId, index));
  await Promise.all(
    references.map((reference, index) => reference.set({ ...fields, records: chunks[index] })),
  );
  return references;
}
