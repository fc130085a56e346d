import { readLinkedCustomer } from '../accounts/readLinkedCustomer.js';
import {
  createPreview,
  findSendRefusal,
  getMessageId,
  getThreadId,
  messageInputSchema,
  OTHER_ROLE,
  UNREAD_FIELDS,
} from '../domain/messaging/threads.js';
import { assertReason } from '../domain/ReasonError.js';
import { attachPhoto, PHOTO_UPLOAD_OPTIONS, storePhoto } from '../photos/photoStore.js';
import { readDocument } from '../runtime/documents.js';
import { notifyRecipient } from './notifyRecipient.js';
import { getThreadGymFields } from './threadCopies.js';
import { authorizeParticipant, getThreadReference, incrementInboxCount } from './threadDocuments.js';

// Anyone may write to a published gym. Every other first message needs a linked customer record.
async function buildNewThread(context, gym, input, transaction) {
  const { gymId, memberId, role } = input;
  assertReason(memberId !== gym.ownerId, 'thread_own_gym');
  const isPublicEnquiry = role === 'member' && gym.status === 'published';
  if (!isPublicEnquiry) {
    assertReason(
      await readLinkedCustomer(context, { gymId, userId: memberId }, transaction),
      'thread_closed',
    );
  }
  const member = await readDocument(context.db.collection('users').doc(memberId), transaction);
  assertReason(member, 'thread_closed');
  return {
    gymId,
    memberId,
    memberName: member.displayName,
    isMemberDeleted: false,
    blockedByMember: false,
    blockedByOwner: false,
    unreadForMember: 0,
    unreadForOwner: 0,
    messageCount: 0,
    createdAt: context.now,
  };
}

function writeMessage(context, messageReference, thread, { role, text, photo }, transaction) {
  const recipientRole = OTHER_ROLE[role];
  const sequence = thread.messageCount + 1;
  // A retried transaction keeps its start time, which may precede that of the previous message.
  const sentAt = Math.max(context.now, thread.lastMessageAt ?? 0);
  transaction.create(messageReference, {
    threadId: getThreadId(thread),
    gymId: thread.gymId,
    memberId: thread.memberId,
    senderId: context.caller.uid,
    senderRole: role,
    sequence,
    text,
    photo,
    sentAt,
    status: 'sent',
  });
  transaction.set(getThreadReference(context, thread), {
    ...thread,
    messageCount: sequence,
    lastMessageAt: sentAt,
    lastMessagePreview: createPreview(text),
    lastMessageHasPhoto: photo !== null,
    lastSenderRole: role,
    [UNREAD_FIELDS[recipientRole]]: thread[UNREAD_FIELDS[recipientRole]] + 1,
  });
  incrementInboxCount(context, thread, recipientRole, 1, transaction);
  if (photo) attachPhoto(context, photo.id, transaction);
  return sequence;
}

export const sendMessage = {
  access: 'user',
  schema: messageInputSchema,
  rateLimit: { maxCount: 30, windowMinutes: 1 },
  options: PHOTO_UPLOAD_OPTIONS,
  async handle(context, input) {
    const { db, caller } = context;
    const { gymId, memberId, role, text, imageBase64 } = input;
    const gym = await authorizeParticipant(context, input);
    // The id is derived from requestId, so a repeat finds the first message however late it arrives.
    const messageId = getMessageId(caller.uid, input.requestId);
    const messageReference = db.collection('messages').doc(messageId);
    const photo = imageBase64
      ? await storePhoto(context, imageBase64, { gymId, readerIds: [memberId] })
      : null;

    const { sequence, updatedThread } = await db.runTransaction(async (transaction) => {
      const [messageSnapshot, threadSnapshot] = await transaction.getAll(
        messageReference,
        getThreadReference(context, input),
      );
      if (messageSnapshot.exists) return { sequence: messageSnapshot.get('sequence'), updatedThread: null };

      assertReason(gym?.ownerId && gym.status !== 'suspended', 'thread_closed');
      const threadFields = threadSnapshot.data() ?? (await buildNewThread(context, gym, input, transaction));
      const thread = { ...threadFields, ...getThreadGymFields(gym) };
      const refusal = findSendRefusal(thread, role);
      assertReason(!refusal, refusal);
      return {
        sequence: writeMessage(context, messageReference, thread, { role, text, photo }, transaction),
        updatedThread: thread,
      };
    });

    if (updatedThread) await notifyRecipient(context, gym, updatedThread, { messageId, role, text });
    return { messageId, sequence };
  },
};
