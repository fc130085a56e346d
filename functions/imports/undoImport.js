import { FieldPath } from 'firebase-admin/firestore';
import { readDocument, readDocuments, readGymDocument } from '../runtime/documents.js';
import { assertNoActiveImport, updateImport } from './importDocuments.js';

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

async function listDependentReferences({ db, gym }, transaction, customerIds) {
  if (customerIds.length === 0) return [];
  const snapshots = await Promise.all(
    DEPENDENT_COLLECTIONS.map((name) =>
      transaction.get(
        db.collection(name).where('gymId', '==', gym.id).where('customerId', 'in', customerIds).select(),
      ),
    ),
  );
  return snapshots.flatMap(({ docs }) => docs.map(({ ref }) => ref));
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

/** Removes the untouched customers among the import's next page, or finishes the undo after the last. */
export async function removeNextPage(context, transaction, importRun) {
  const collection = context.db.collection('customers');
  const query = collection
    .where('importId', '==', importRun.id)
    .orderBy(FieldPath.documentId())
    .select('modifiedAt')
    .limit(UNDO_PAGE_SIZE);
  const customers = await readDocuments(
    importRun.undoCursor ? query.startAfter(importRun.undoCursor) : query,
    transaction,
  );
  if (customers.length === 0) return finishUndo(context, transaction, importRun);

  const untouchedIds = customers.filter(({ modifiedAt }) => modifiedAt === null).map(({ id }) => id);
  const dependentReferences = await listDependentReferences(context, transaction, untouchedIds);
  for (const reference of dependentReferences) transaction.delete(reference);
  for (const customerId of untouchedIds) transaction.delete(collection.doc(customerId));
  return updateImport(context, transaction, importRun, {
    removedCount: importRun.removedCount + untouchedIds.length,
    keptCount: importRun.keptCount + customers.length - untouchedIds.length,
    undoCursor: customers.at(-1).id,
  });
}
