import { convertSnapshot } from '../runtime/documents.js';

/** Reads the distinct, non-null `ids` in one request. Returns a Map that omits missing documents. */
export async function readDocumentsById(db, collectionName, ids) {
  const references = [...new Set(ids)].filter(Boolean).map((id) => db.collection(collectionName).doc(id));
  const snapshots = references.length > 0 ? await db.getAll(...references) : [];
  return new Map(
    snapshots.filter(({ exists }) => exists).map((snapshot) => [snapshot.id, convertSnapshot(snapshot)]),
  );
}
