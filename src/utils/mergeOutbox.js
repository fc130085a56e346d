// Combines what the server has with what is still in the outbox. Every list here is newest first.
import { createPreview } from '../../functions/domain/messaging/threads.js';

function getQueueStatus(failures, threadId) {
  return failures[threadId] ? 'failed' : 'sending';
}

export function mergeOutboxMessages(threadId, serverMessages, { queued, delivered, failures }) {
  const serverIds = new Set(serverMessages.map(({ id }) => id));
  const lastSequence = serverMessages[0]?.sequence ?? 0;
  const localMessages = [
    ...delivered
      .filter(({ sequence }) => sequence > lastSequence)
      .map((entry) => ({ ...entry, status: 'sent' })),
    ...queued.map((entry) => ({ ...entry, status: getQueueStatus(failures, threadId) })),
  ].filter((message) => message.threadId === threadId && !serverIds.has(message.id));
  return [...localMessages.reverse(), ...serverMessages];
}

/** A thread with queued messages previews the last of them, and is listed even before the server has it. */
export function mergeOutboxThreads(role, serverThreads, { queued, failures }) {
  const threadsById = new Map(serverThreads.map((thread) => [thread.id, thread]));
  for (const entry of queued.filter(({ senderRole }) => senderRole === role)) {
    threadsById.set(entry.threadId, {
      id: entry.threadId,
      gymId: entry.gymId,
      memberId: entry.memberId,
      [role === 'owner' ? 'memberName' : 'gymName']: entry.recipientName,
      ...threadsById.get(entry.threadId),
      lastMessageAt: entry.sentAt,
      lastMessagePreview: createPreview(entry.text),
      lastMessageHasPhoto: entry.photo !== null,
      lastSenderRole: role,
      queueStatus: getQueueStatus(failures, entry.threadId),
    });
  }
  return [...threadsById.values()].sort((first, second) => second.lastMessageAt - first.lastMessageAt);
}
