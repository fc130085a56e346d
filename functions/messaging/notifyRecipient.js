import { sendNotice } from '../deliveries/sendNotice.js';
import { MINUTE_MS } from '../domain/calendar.js';
import { createPreview, getThreadId, getThreadPath, OTHER_ROLE } from '../domain/messaging/threads.js';

// Push announces every message; email and SMS announce at most one per thread in this window.
const FALLBACK_WINDOW_MS = 30 * MINUTE_MS;

/** Announces `message` to the thread's other side. A repeated call sends nothing more. */
export function notifyRecipient(context, gym, thread, message) {
  const { id: messageId, senderRole: role, text, sentAt } = message;
  const isFromMember = role === 'member';
  const windowIndex = Math.floor(sentAt / FALLBACK_WINDOW_MS);
  return sendNotice(context, {
    userId: isFromMember ? gym.ownerId : thread.memberId,
    topic: 'messages',
    path: getThreadPath(thread, OTHER_ROLE[role]),
    dedupeKey: `message_${messageId}`,
    fallbackDedupeKey: `thread_${getThreadId(thread)}_${role}_${windowIndex}`,
    compose: (t) => ({
      title: t('messaging.noticeTitle', { name: isFromMember ? thread.memberName : thread.gymName }),
      body: createPreview(text) || t('messaging.photoNoticeBody'),
    }),
  });
}
