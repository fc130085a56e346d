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

/** Returns the fields of the stored or new thread, or refuses if `input.role` cannot send in it. */
async function resolveOpenThread(context, gym, input, threadSnapshot, transaction) {
  assertReason(gym?.ownerId && gym.status !== 'suspended', 'thread_closed');
  const thread = threadSnapshot.data() ?? (await buildNewThread(context, gym, input, transaction));
  const refusal = findSendRefusal(thread, input.role);
  assertReason(!refusal, refusal);
  return { ...thread, ...getThreadGymFields(gym) };
}

function writeMessage(context, messageReference, thread, { role, text, photo }, transaction) {
  const recipientRole = OTHER_ROLE[role];
  const sequence = thread.messageCount + 1;
  // A retried transaction keeps its start time, which may precede that of the previous message.
  const sentAt = Math.max(context.now, thread.lastMessageAt ?? 0);
  const message = {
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
  };
  transaction.create(messageReference, message);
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
  return message;
}

/** Returns the stored photo of a new message, or null. A refused or repeated request stores none. */
async function storeMessagePhoto(context, gym, input, messageReference) {
  const { gymId, memberId, imageBase64 } = input;
  if (!imageBase64 || (await readDocument(messageReference))) return null;
  await resolveOpenThread(context, gym, input, await getThreadReference(context, input).get());
  return storePhoto(context, imageBase64, { gymId, readerIds: [memberId] });
}

export const sendMessage = {
  access: 'user',
  schema: messageInputSchema,
  rateLimit: { maxCount: 30, windowMinutes: 1 },
  options: PHOTO_UPLOAD_OPTIONS,
  async handle(context, input) {
    const { db, caller } = context;
    const { role, text } = input;
    const gym = await authorizeParticipant(context, input);
    // The id is derived from requestId, so a repeat finds the first message however late it arrives.
    const messageId = getMessageId(caller.uid, input.requestId);
    const messageReference = db.collection('messages').doc(messageId);
    const photo = await storeMessagePhoto(context, gym, input, messageReference);

    const { message, thread } = await db.runTransaction(async (transaction) => {
      const [messageSnapshot, threadSnapshot] = await transaction.getAll(
        messageReference,
        getThreadReference(context, input),
      );
      if (messageSnapshot.exists) {
        assertReason(messageSnapshot.get('threadId') === threadSnapshot.id, 'invalid_input', {
          field: 'requestId',
        });
        return { message: messageSnapshot.data(), thread: threadSnapshot.data() };
      }
      const openThread = await resolveOpenThread(context, gym, input, threadSnapshot, transaction);
      return {
        message: writeMessage(context, messageReference, openThread, { role, text, photo }, transaction),
        thread: openThread,
      };
    });

    // A repeat notifies too, because the first attempt may have ended right after its commit.
    if (gym.ownerId && !findSendRefusal(thread, role))
      await notifyRecipient(context, gym, thread, { ...message, id: messageId });
    return { messageId, sequence: message.sequence };
  },
};
