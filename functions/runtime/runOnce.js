import { DAY_MS } from '../domain/calendar.js';
import { readDocument } from './documents.js';

const RETENTION_MS = 30 * DAY_MS;

/**
 * Runs `applyChanges(transaction)` once per caller, endpoint and `requestId`. A repeat returns the first
 * result, which is stored for RETENTION_MS and therefore must hold no personal data.
 */
export function runOnce(context, requestId, applyChanges) {
  const { db, caller, endpointName, now } = context;
  const reference = db.collection('requests').doc(`${caller.uid}_${endpointName}_${requestId}`);
  return db.runTransaction(async (transaction) => {
    const earlierRequest = await readDocument(reference, transaction);
    if (earlierRequest) return earlierRequest.result;
    const result = (await applyChanges(transaction)) ?? null;
    transaction.create(reference, { result, deleteAfter: new Date(now + RETENTION_MS) });
    return result;
  });
}
