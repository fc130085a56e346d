// Reads, access checks and counter updates that the messaging endpoints share.
import { FieldValue } from 'firebase-admin/firestore';
import { getInboxId, getThreadId } from '../domain/messaging/threads.js';
import { assertReason } from '../domain/ReasonError.js';
import { canManageGym } from '../runtime/canManageGym.js';
import { readDocument } from '../runtime/documents.js';

export function getThreadReference({ db }, threadKey) {
  return db.collection('threads').doc(getThreadId(threadKey));
}

/** Refuses unless the caller holds `role` in the thread, and returns the thread's gym (null if deleted). */
export async function authorizeParticipant({ db, caller }, { gymId, memberId, role }) {
  const gym = await readDocument(db.collection('gyms').doc(gymId));
  const hasRole = role === 'owner' ? canManageGym(gym, caller.uid) : memberId === caller.uid;
  assertReason(hasRole, 'not_found');
  return gym;
}

/** Call it in the `transaction` that changes the thread's own unread count by `difference`. */
export function incrementInboxCount({ db }, thread, role, difference, transaction) {
  const reference = db.collection('inboxes').doc(getInboxId(thread, role));
  transaction.set(reference, { unreadCount: FieldValue.increment(difference) }, { merge: true });
}
