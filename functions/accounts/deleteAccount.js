// Account deletion. Every step may be repeated, so an interrupted clean-up is simply run again.
import { z } from 'zod';
import { eraseCustomer } from '../customers/eraseCustomer.js';
import { removeAccountLink } from '../desk/passes.js';
import { getLocalDate, MINUTE_MS } from '../domain/calendar.js';
import { assertReason } from '../domain/ReasonError.js';
import { commitCustomer } from '../memberships/commitCustomer.js';
import { createQrToken } from '../memberships/createQrToken.js';
import { anonymizeUserInThreads } from '../messaging/threadCopies.js';
import { deletePhotosWhere } from '../photos/photoStore.js';
import { createGymContext } from '../runtime/createGymContext.js';
import { deleteDocumentsWhere, readDocument, readDocuments } from '../runtime/documents.js';
import { runJobSteps, tryJobStep } from '../runtime/jobSteps.js';
import { assertRecentSignIn, catchAuthError } from './authUsers.js';
import { closeGym, eraseUnlinkedCustomers } from './closeGym.js';
import { getProfileReference } from './profiles.js';
import { readLinkedCustomers } from './readLinkedCustomer.js';

// Erasing the customers of a large closed gym exceeds a function's timeout, so each run has a time limit.
const FIRST_RUN_TIME_LIMIT_MS = 10_000;
const JOB_TIME_LIMIT_MS = 4 * MINUTE_MS;

async function readOwnedGym({ db }, userId) {
  const [gym = null] = await readDocuments(db.collection('gyms').where('ownerId', '==', userId).limit(1));
  return gym;
}

/** A gym whose owner has left cannot collect a debt. */
function getCollectableMinor(gym, customer) {
  return gym.ownerId ? customer.owedMinor : 0;
}

/** A gym keeps the details of someone who owes it money; the record only loses its link and its old passes. */
async function releaseCustomer(userContext, customer) {
  const context = await createGymContext(userContext, customer.gymId);
  if (getCollectableMinor(context.gym, customer) === 0) return eraseCustomer(context, customer.id);
  // The Auth trigger runs the same clean-up concurrently, and may have unlinked the record already.
  const unlinkOnce = (account, ruleContext) =>
    account.customer.userId === customer.userId
      ? removeAccountLink(account, { qrToken: createQrToken() }, ruleContext)
      : account;
  return context.db.runTransaction((transaction) =>
    commitCustomer(context, transaction, customer.id, unlinkOnce),
  );
}

function getTombstoneReference({ db }, userId) {
  return db.collection('deletedUsers').doc(userId);
}

async function closeOwnedGym(context, userId) {
  const gym = await readOwnedGym(context, userId);
  if (!gym) return;
  // A closed gym has no ownerId, so later runs find its customers through the tombstone.
  await getTombstoneReference(context, userId).update({ closedGymId: gym.id });
  await closeGym(context, gym);
}

async function removeUserRecords(context, userId) {
  await catchAuthError(context.auth.deleteUser(userId), 'auth/user-not-found');
  // Before its copies: without a profile, no notice reaches the user and no new thread copies their name.
  await getProfileReference(context, userId).delete();
  await closeOwnedGym(context, userId);
  for (const customer of await readLinkedCustomers(context, userId)) await releaseCustomer(context, customer);
  await anonymizeUserInThreads(context, userId);
  await deletePhotosWhere(context, 'readerIds', 'array-contains', userId);
  await deleteDocumentsWhere(context, 'savedGyms', 'userId', userId);
  await deleteDocumentsWhere(context, 'deliveries', 'userId', userId);
}

/** After an error or `timeLimitMs`, the tombstone stays incomplete and finishAccountDeletions continues. */
async function cleanUpUser(context, userId, timeLimitMs) {
  await removeUserRecords(context, userId);
  const { closedGymId } = await readDocument(getTombstoneReference(context, userId));
  const isComplete =
    !closedGymId || (await eraseUnlinkedCustomers(await createGymContext(context, closedGymId), timeLimitMs));
  if (isComplete) await getTombstoneReference(context, userId).update({ isComplete });
}

export async function deleteUserData(context, userId) {
  // The rules and the endpoint wrapper refuse the user from this write on.
  const tombstone = { deletionRequestedAt: context.now, isComplete: false };
  await getTombstoneReference(context, userId).set(tombstone, { merge: true });
  await tryJobStep(context, userId, () => cleanUpUser(context, userId, FIRST_RUN_TIME_LIMIT_MS));
}

/** What the user is warned of before deleting: running memberships and debts. */
export const previewAccountDeletion = {
  access: 'user',
  schema: z.object({}),
  async handle(context) {
    const customers = await readLinkedCustomers(context, context.caller.uid);
    const records = customers.map(async (customer) => {
      const { gymId, lastCoveredDate } = customer;
      const { gym } = await createGymContext(context, gymId);
      const isCovered =
        lastCoveredDate !== null && lastCoveredDate >= getLocalDate(context.now, gym.timeZone);
      return {
        gymId,
        gymName: gym.name,
        currency: gym.currency,
        owedMinor: getCollectableMinor(gym, customer),
        coveredUntil: isCovered ? lastCoveredDate : null,
      };
    });
    return { records: await Promise.all(records) };
  },
};

export const deleteAccount = {
  access: 'user',
  schema: z.object({}),
  async handle(context) {
    assertRecentSignIn(context);
    const gym = await readOwnedGym(context, context.caller.uid);
    assertReason(gym?.status !== 'published', 'gym_still_published');
    await deleteUserData(context, context.caller.uid);
  },
};

export const finishAccountDeletions = {
  intervalMinutes: 15,
  run(context) {
    const query = context.db.collection('deletedUsers').where('isComplete', '==', false);
    return runJobSteps(context, query, ({ id }) => cleanUpUser(context, id, JOB_TIME_LIMIT_MS));
  },
};
