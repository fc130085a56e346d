// Writes the difference between two states of an account. `writer` is a Transaction, WriteBatch or BulkWriter.
import { isDeepStrictEqual } from 'node:util';
import { FieldValue } from 'firebase-admin/firestore';
import { buildAccount } from '../domain/memberships/account.js';
import { diffTotals, getPeriodType, getTotalsId } from '../domain/memberships/totals.js';

/** The `before` state of a customer who is not stored yet. */
export const EMPTY_ACCOUNT = buildAccount({ customer: null });

function groupByCollection({ customer, memberships, transactions, visits, events }) {
  return { customers: customer ? [customer] : [], memberships, transactions, visits, customerEvents: events };
}

function writeCollectionChanges(collection, writer, oldDocuments, newDocuments) {
  const unmatchedDocuments = new Map(oldDocuments.map((document) => [document.id, document]));
  for (const document of newDocuments) {
    const { id, ...fields } = document;
    if (!isDeepStrictEqual(unmatchedDocuments.get(id), document)) writer.set(collection.doc(id), fields);
    unmatchedDocuments.delete(id);
  }
  for (const id of unmatchedDocuments.keys()) writer.delete(collection.doc(id));
}

/** Writes the documents that differ between `before` and the derived account `after`, without totals. */
export function writeAccountDocuments({ db }, writer, before, after) {
  const oldDocuments = groupByCollection(before);
  for (const [collectionName, newDocuments] of Object.entries(groupByCollection(after))) {
    writeCollectionChanges(db.collection(collectionName), writer, oldDocuments[collectionName], newDocuments);
  }
}

function convertToIncrements(deltas) {
  const entries = Object.entries(deltas).map(([field, delta]) => [
    field,
    typeof delta === 'number' ? FieldValue.increment(delta) : convertToIncrements(delta),
  ]);
  return Object.fromEntries(entries);
}

/** Increments the gym's totals without reading them, so that commits of different customers do not conflict. */
export function writeTotals({ db, gym }, writer, before, after) {
  for (const [period, deltas] of Object.entries(diffTotals(before, after))) {
    const reference = db.collection('gymTotals').doc(getTotalsId(gym.id, period));
    const fields = {
      gymId: gym.id,
      period,
      periodType: getPeriodType(period),
      ...convertToIncrements(deltas),
    };
    writer.set(reference, fields, { merge: true });
  }
}

export function getReceiptCounterReference({ db, gym }) {
  return db.collection('receiptCounters').doc(gym.id);
}
