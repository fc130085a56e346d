// Reads and writes of the gym document that the listing endpoints share.
import { isDeepStrictEqual } from 'node:util';
import { summarizePrices } from '../domain/listings/plans.js';
import { assertReason } from '../domain/ReasonError.js';
import { getThreadGymFields, renameGymInThreads } from '../messaging/threadCopies.js';
import { canManageGym } from '../runtime/canManageGym.js';
import { readDocument, readDocuments } from '../runtime/documents.js';

/** Re-reads `context.gym` in `transaction`, which serializes concurrent changes to one gym. */
export async function lockGym({ db, gym, caller }, transaction) {
  const currentGym = await readDocument(db.collection('gyms').doc(gym.id), transaction);
  assertReason(canManageGym(currentGym, caller.uid), 'not_gym_owner');
  return currentGym;
}

/** Copies the gym's name and cover to its message threads if either differs from `previousGym`. */
export async function syncThreadCopies(context, previousGym) {
  const gym = await readDocument(context.db.collection('gyms').doc(previousGym.id));
  if (!gym || isDeepStrictEqual(getThreadGymFields(gym), getThreadGymFields(previousGym))) return;
  await renameGymInThreads(context, gym);
}

/** Runs `applyChanges(transaction, gym)` with the current state of `context.gym`. */
export async function runGymTransaction(context, applyChanges) {
  const result = await context.db.runTransaction(async (transaction) =>
    applyChanges(transaction, await lockGym(context, transaction)),
  );
  await syncThreadCopies(context, context.gym);
  return result;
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
