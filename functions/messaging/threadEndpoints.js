import { z } from 'zod';
import { BLOCKED_BY_FIELDS, threadInputSchema, UNREAD_FIELDS } from '../domain/messaging/threads.js';
import { assertReason } from '../domain/ReasonError.js';
import { readDocument } from '../runtime/documents.js';
import { authorizeParticipant, getThreadReference, incrementInboxCount } from './threadDocuments.js';

export const markThreadRead = {
  access: 'user',
  schema: threadInputSchema.extend({ sequence: z.int().min(1) }),
  async handle(context, input) {
    await authorizeParticipant(context, input);
    const reference = getThreadReference(context, input);
    const unreadField = UNREAD_FIELDS[input.role];
    await context.db.runTransaction(async (transaction) => {
      const thread = await readDocument(reference, transaction);
      assertReason(thread, 'not_found');
      // Messages after `sequence` have not reached the caller's screen and stay unread.
      const unreadCount = Math.max(0, thread.messageCount - input.sequence);
      if (unreadCount >= thread[unreadField]) return;
      transaction.update(reference, { [unreadField]: unreadCount });
      incrementInboxCount(context, thread, input.role, unreadCount - thread[unreadField], transaction);
    });
  },
};

export const setThreadBlocked = {
  access: 'user',
  schema: threadInputSchema.extend({ isBlocked: z.boolean() }),
  async handle(context, input) {
    await authorizeParticipant(context, input);
    const reference = getThreadReference(context, input);
    assertReason(await readDocument(reference), 'not_found');
    await reference.update({ [BLOCKED_BY_FIELDS[input.role]]: input.isBlocked });
  },
};
