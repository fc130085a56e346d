// Reads and writes of the gym document that the listing endpoints share.
import { summarizePrices } from '../domain/listings/plans.js';
import { assertReason } from '../domain/ReasonError.js';
import { canManageGym } from '../runtime/canManageGym.js';
import { readDocument, readDocuments } from '../runtime/documents.js';

/** Re-reads `context.gym` in `transaction`, which serializes concurrent changes to one gym. */
export async function lockGym({ db, gym, caller }, transaction) {
  const currentGym = await readDocument(db.collection('gyms').doc(gym.id), transaction);
  assertReason(canManageGym(currentGym, caller.uid), 'not_gym_owner');
  return currentGym;
}

/** Runs `applyChanges(transaction, gym)` with the current state of `context.gym`. */
export function runGymTransaction(context, applyChanges) {
  return context.db.runTransaction(async (transaction) =>
    applyChanges(transaction, await lockGym(context, transaction)),
  );
}

export function updateGym({ db, now }, gymId, changes, transaction) {
  transaction.update(db.collection('gyms').doc(gymId), { ...changes, updatedAt: now });
}

export function readActivePlans({ db }, gymId, transaction) {
  const query = db.collection('plans').where('gymId', '==', gymId).where('status', '==', 'active');
  return readDocuments(query.orderBy('sortOrder'), transaction);
}

/**
 * Writes `changes` (such as a new payoutStatus) to `gym` together with the price summary that follows from
 * them. It reads the plans, so call it before the first write of `transaction`.
 */
export async function updateGymWithSummary(context, gym, changes, transaction) {
  const plans = await readActivePlans(context, gym.id, transaction);
  const priceSummary = summarizePrices({ ...gym, ...changes }, plans);
  updateGym(context, gym.id, { ...changes, priceSummary }, transaction);
}
