import { sendNotice } from '../deliveries/sendNotice.js';
import { MINUTE_MS } from '../domain/calendar.js';
import { createPreview, getThreadId, getThreadPath, OTHER_ROLE } from '../domain/messaging/threads.js';

// Push announces every message; email and SMS announce at most one per thread in this window.
const FALLBACK_WINDOW_MS = 30 * MINUTE_MS;

/** Announces a message that `role` sent to the thread's other side. */
export function notifyRecipient(context, gym, thread, { messageId, role, text }) {
  const isFromMember = role === 'member';
  const windowIndex = Math.floor(context.now / FALLBACK_WINDOW_MS);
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
