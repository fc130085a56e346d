import { FieldPath } from 'firebase-admin/firestore';
import { readDocument, readDocuments, readGymDocument } from '../runtime/documents.js';
import { assertNoActiveImport, MAX_CHUNK_TERMS, updateImport } from './importDocuments.js';

// The most values that an `in` filter takes.
const UNDO_PAGE_SIZE = 30;
const DEPENDENT_COLLECTIONS = ['memberships', 'customerEvents', 'claimCodes', 'deliveries'];

export function startUndo(context, importId) {
  return context.db.runTransaction(async (transaction) => {
    const importRun = await readGymDocument(context, 'imports', importId, transaction);
    if (['undoing', 'undone'].includes(importRun.status)) return;
    await assertNoActiveImport(context, transaction);
    updateImport(context, transaction, importRun, { status: 'undoing' });
  });
}

// The caller has locked the customers, and every change to their documents needs that lock.
async function listDependentReferences({ db, gym }, customerIds) {
  if (customerIds.length === 0) return [];
  const queries = DEPENDENT_COLLECTIONS.map((name) =>
    db.collection(name).where('gymId', '==', gym.id).where('customerId', 'in', customerIds),
  );
  return (await Promise.all(queries.map(listReferences))).flat();
}

async function listReferences(query) {
  const { docs } = await query.select().get();
  return docs.map(({ ref }) => ref);
}

async function isPlanUnused({ db, gym }, transaction, planId) {
  const membershipQuery = db
    .collection('memberships')
    .where('gymId', '==', gym.id)
    .where('planId', '==', planId);
  const [plan, memberships] = await Promise.all([
    readDocument(db.collection('plans').doc(planId), transaction),
    readDocuments(membershipQuery.limit(1), transaction),
  ]);
  return plan?.status === 'archived' && plan.updatedAt === plan.createdAt && memberships.length === 0;
}

async function finishUndo(context, transaction, importRun) {
  const { createdPlanIds } = importRun;
  const unusedFlags = await Promise.all(createdPlanIds.map((id) => isPlanUnused(context, transaction, id)));
  for (const planId of createdPlanIds.filter((_id, index) => unusedFlags[index])) {
    transaction.delete(context.db.collection('plans').doc(planId));
  }
  return updateImport(context, transaction, importRun, { status: 'undone' });
}

/** A page holds no more memberships than a chunk, because deleting them has the same commit size limit. */
async function listNextPageReferences({ db }, { id: importId, undoCursor }) {
  const query = db
    .collection('customers')
    .where('importId', '==', importId)
    .orderBy(FieldPath.documentId())
    .select('membershipCount')
    .limit(UNDO_PAGE_SIZE);
  const { docs } = await (undoCursor ? query.startAfter(undoCursor) : query).get();
  const references = [];
  let termCount = 0;
  for (const snapshot of docs) {
    termCount += snapshot.get('membershipCount');
    if (termCount > MAX_CHUNK_TERMS && references.length > 0) break;
    references.push(snapshot.ref);
  }
  return references;
}

/** Removes the untouched customers among the import's next page, or finishes the undo after the last. */
export async function removeNextPage(context, transaction, importRun) {
  const references = await listNextPageReferences(context, importRun);
  if (references.length === 0) return finishUndo(context, transaction, importRun);

  const snapshots = await transaction.getAll(...references, { fieldMask: ['modifiedAt'] });
  const untouchedReferences = snapshots
    .filter((snapshot) => snapshot.get('modifiedAt') === null)
    .map(({ ref }) => ref);
  const dependentReferences = await listDependentReferences(
    context,
    untouchedReferences.map(({ id }) => id),
  );
  for (const reference of [...untouchedReferences, ...dependentReferences]) transaction.delete(reference);
  return updateImport(context, transaction, importRun, {
    removedCount: importRun.removedCount + untouchedReferences.length,
    keptCount: importRun.keptCount + references.length - untouchedReferences.length,
    undoCursor: references.at(-1).id,
  });
}
