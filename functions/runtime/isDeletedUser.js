import { readDocument } from './documents.js';

/** An ID token outlives its account by up to an hour, so deletion leaves a tombstone. */
export async function isDeletedUser({ db }, userId, transaction) {
  return (await readDocument(db.collection('deletedUsers').doc(userId), transaction)) !== null;
}
