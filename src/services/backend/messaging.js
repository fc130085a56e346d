// A thread key is { gymId, memberId }.
import { collection, doc, endBefore, orderBy, query, where } from 'firebase/firestore';
import { getThreadId } from '../../../functions/domain/messaging/threads.js';
import { buildGymQuery } from './buildGymQuery.js';

// An Inbox row also reads the person's customer record, so a page costs twice this many reads.
const THREAD_PAGE_SIZE = 18;
const MESSAGE_PAGE_SIZE = 30;
export const RECENT_MESSAGE_COUNT = 15;
const INBOX_ID_FIELDS = { member: 'memberId', owner: 'gymId' };

/** `inboxId` is the member's or the gym's id. */
export function getInboxQuery(inboxId) {
  return { key: ['inbox', inboxId], build: (db) => doc(db, 'inboxes', inboxId), persist: true };
}

export function getThreadsQuery(role, inboxId) {
  return {
    key: ['threads', inboxId],
    build: (db) =>
      query(
        collection(db, 'threads'),
        where(INBOX_ID_FIELDS[role], '==', inboxId),
        orderBy('lastMessageAt', 'desc'),
      ),
    pageSize: THREAD_PAGE_SIZE,
    persist: true,
  };
}

export function getThreadQuery(threadKey) {
  const threadId = getThreadId(threadKey);
  return { key: ['thread', threadId], build: (db) => doc(db, 'threads', threadId), persist: true };
}

export function getMessagesQuery({ gymId, memberId }) {
  return {
    key: ['messages', gymId, memberId],
    build: (db) =>
      buildGymQuery(db, 'messages', gymId, where('memberId', '==', memberId), orderBy('sequence', 'desc')),
    pageSize: MESSAGE_PAGE_SIZE,
    persist: true,
  };
}

/**
 * Reads up to RECENT_MESSAGE_COUNT messages that are newer than `storedMessages`, and returns the thread's
 * newest messages as `{ items, hasMore }`.
 */
export async function fetchRecentMessages(backend, threadKey, storedMessages) {
  const storedSequence = storedMessages[0]?.sequence ?? 0;
  const newerMessagesQuery = query(getMessagesQuery(threadKey).build(backend.db), endBefore(storedSequence));
  const page = await backend.fetchFirstPage(newerMessagesQuery, RECENT_MESSAGE_COUNT);
  // After a full page, other messages may lie between it and storedMessages.
  const items = page.hasMore ? page.items : [...page.items, ...storedMessages].slice(0, MESSAGE_PAGE_SIZE);
  return { items, hasMore: items.at(-1).sequence > 1 };
}

/** Lists the one customer record that is linked to the thread's member, if any. */
export function getThreadCustomerQuery({ gymId, memberId }) {
  return {
    key: ['threadCustomer', gymId, memberId],
    build: (db) => buildGymQuery(db, 'customers', gymId, where('userId', '==', memberId)),
    pageSize: 1,
  };
}
