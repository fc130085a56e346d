// Threads hold copies of both sides' names, because neither side can read the other's document.
import { deletePhoto } from '../photos/photoStore.js';
import { forEachPage } from '../runtime/documents.js';

function updateWhere({ db }, collectionName, [field, value], changes) {
  const collection = db.collection(collectionName);
  return forEachPage(collection.where(field, '==', value), (documents) => {
    const batch = db.batch();
    for (const { id } of documents) batch.update(collection.doc(id), changes);
    return batch.commit();
  });
}

export function getThreadGymFields(gym) {
  return { gymName: gym.name, gymPhotoUrl: gym.photos[0]?.cardUrl ?? null };
}

/** Copies the name and cover of `gym` to its threads. */
export function renameGymInThreads(context, gym) {
  return updateWhere(context, 'threads', ['gymId', gym.id], getThreadGymFields(gym));
}

export function renameMemberInThreads(context, memberId, memberName) {
  return updateWhere(context, 'threads', ['memberId', memberId], { memberName });
}

/** Empties the messages whose `field` is `userId`. */
function eraseMessages(context, field, userId) {
  const { db } = context;
  return forEachPage(db.collection('messages').where(field, '==', userId), (messages) => {
    const batch = db.batch();
    for (const { id, senderId, photo } of messages) {
      const changes = { senderId: senderId === userId ? null : senderId, text: '', photo: null };
      batch.update(db.collection('messages').doc(id), changes);
      if (photo) deletePhoto(context, photo.id, batch);
    }
    for (const threadId of new Set(messages.map((message) => message.threadId))) {
      batch.update(db.collection('threads').doc(threadId), {
        lastMessagePreview: '',
        lastMessageHasPhoto: false,
      });
    }
    return batch.commit();
  });
}

/**
 * Removes a deleted account's name, texts, photos and report notes. The app shows a message whose senderId is
 * null as "Deleted user". Running it again after an interruption completes the work.
 */
export async function anonymizeUserInThreads(context, userId) {
  const threadChanges = { memberName: null, isMemberDeleted: true, lastMessagePreview: '' };
  await updateWhere(context, 'threads', ['memberId', userId], threadChanges);
  // The gym's replies to a member are emptied too, because they may name that member.
  await eraseMessages(context, 'memberId', userId);
  await eraseMessages(context, 'senderId', userId);
  await updateWhere(context, 'reports', ['reportedUserId', userId], { reportedUserId: null, note: '' });
  await updateWhere(context, 'reports', ['reporterId', userId], { reporterId: null, note: '' });
  await context.db.collection('inboxes').doc(userId).delete();
}
