// The rules of a thread. A role is 'member' or 'owner'.
import { z } from 'zod';
import { imageBase64Schema } from '../photos/photoLimits.js';
import { idSchema } from '../schemas.js';

export const MAX_MESSAGE_LENGTH = 2000;
const MAX_PREVIEW_LENGTH = 120;

export const OTHER_ROLE = { member: 'owner', owner: 'member' };
export const UNREAD_FIELDS = { member: 'unreadForMember', owner: 'unreadForOwner' };
export const BLOCKED_BY_FIELDS = { member: 'blockedByMember', owner: 'blockedByOwner' };

export const threadInputSchema = z.object({
  gymId: idSchema,
  memberId: idSchema,
  role: z.enum(['member', 'owner']),
});

export const messageInputSchema = threadInputSchema
  .extend({
    requestId: idSchema,
    text: z.string().trim().max(MAX_MESSAGE_LENGTH).default(''),
    imageBase64: imageBase64Schema.nullish(),
  })
  .refine(({ text, imageBase64 }) => text || imageBase64, 'message_empty');

export function getThreadId({ gymId, memberId }) {
  return `${gymId}_${memberId}`;
}

export function getMessageId(senderId, requestId) {
  return `${senderId}_${requestId}`;
}

/** Returns the id of the `inboxes` document that totals the unread messages of `role`. */
export function getInboxId({ gymId, memberId }, role) {
  return role === 'owner' ? gymId : memberId;
}

/** Returns the in-app link that opens the thread for `role`. */
export function getThreadPath({ gymId, memberId }, role) {
  return role === 'owner' ? `/threads/${gymId}/${memberId}` : `/threads/${gymId}`;
}

/** Returns `text` as one line of at most MAX_PREVIEW_LENGTH code points. */
export function createPreview(text) {
  const characters = [...text.trim().replace(/\s+/g, ' ')];
  if (characters.length <= MAX_PREVIEW_LENGTH) return characters.join('');
  return `${characters.slice(0, MAX_PREVIEW_LENGTH - 1).join('')}…`;
}

/** Returns the reason why `role` cannot send in `thread`, or null. */
export function findSendRefusal(thread, role) {
  if (thread.isMemberDeleted) return 'thread_member_deleted';
  if (thread[BLOCKED_BY_FIELDS[role]]) return 'thread_blocked_by_you';
  if (thread[BLOCKED_BY_FIELDS[OTHER_ROLE[role]]]) return 'thread_closed';
  return null;
}
