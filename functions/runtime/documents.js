// Firestore reads as plain `{ id, ...fields }` objects.
import { assertReason } from '../domain/ReasonError.js';

const DEFAULT_PAGE_SIZE = 200;

export function convertSnapshot(snapshot) {
  return snapshot.exists ? { ...snapshot.data(), id: snapshot.id } : null;
}

/** Returns the document at `reference`, or null. */
export async function readDocument(reference, transaction) {
  return convertSnapshot(await (transaction ? transaction.get(reference) : reference.get()));
}

export async function readDocuments(query, transaction) {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map(convertSnapshot);
}

/** Reads a document of `context.gym`. Another gym's id is indistinguishable from a missing one. */
export async function readGymDocument(context, collectionName, id, transaction) {
  const document = await readDocument(context.db.collection(collectionName).doc(id), transaction);
  assertReason(document?.gymId === context.gym.id, 'not_found');
  return document;
}

/** Awaits `handlePage(documents)` for each page of `query`. The handler may change or delete them. */
export async function forEachPage(query, handlePage, pageSize = DEFAULT_PAGE_SIZE) {
  let snapshot = await query.limit(pageSize).get();
  while (!snapshot.empty) {
    await handlePage(snapshot.docs.map(convertSnapshot));
    if (snapshot.size < pageSize) return;
    snapshot = await query.startAfter(snapshot.docs.at(-1)).limit(pageSize).get();
  }
}

/** Deletes the documents of `collectionName` whose `field` equals `value`. */
export function deleteDocumentsWhere({ db }, collectionName, field, value) {
  const collection = db.collection(collectionName);
  return forEachPage(collection.where(field, '==', value), (documents) => {
    const batch = db.batch();
    for (const { id } of documents) batch.delete(collection.doc(id));
    return batch.commit();
  });
}
