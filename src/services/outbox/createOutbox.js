// One account's queue of unsent messages. Threads are sent independently, each in order.
import { MINUTE_MS } from '../../../functions/domain/calendar.js';

export const RETRY_DELAYS_MS = [1000, 2000, 4000];
const MAX_DELIVERED_COUNT = 20;

/**
 * `queued` is oldest first. `delivered` keeps accepted messages on screen until the listener reports them.
 * `failures` maps the id of a thread that has stopped retrying to its last error.
 */
export const EMPTY_OUTBOX_STATE = { queued: [], delivered: [], failures: {} };

/**
 * `storage` is `{ list(), save(entry, imageBase64), readPhoto(entry), remove(entry) }`.
 * `send(entry, imageBase64)` must be idempotent, because a lost reply leads to a repeat.
 */
export function createOutbox({ storage, send, clock, isOnline, onChange }) {
  let state = EMPTY_OUTBOX_STATE;
  let isStopped = false;
  const sendingThreadIds = new Set();
  const retryTimers = new Map();

  function setState(changes) {
    state = { ...state, ...changes };
    if (!isStopped) onChange(state);
  }

  function setFailure(threadId, error) {
    setState({ failures: { ...state.failures, [threadId]: error } });
  }

  function removeEntry(entry, otherChanges) {
    setState({ queued: state.queued.filter(({ id }) => id !== entry.id), ...otherChanges });
    return storage.remove(entry);
  }

  function scheduleRetry(threadId, errorCount, delayMs) {
    retryTimers.set(
      threadId,
      setTimeout(() => sendNext(threadId, errorCount), delayMs),
    );
  }

  function handleError(threadId, error, errorCount) {
    if (!isOnline()) return;
    if (error.reason === 'rate_limited') scheduleRetry(threadId, errorCount, MINUTE_MS);
    else if (errorCount < RETRY_DELAYS_MS.length)
      scheduleRetry(threadId, errorCount + 1, RETRY_DELAYS_MS[errorCount]);
    else setFailure(threadId, error);
  }

  async function deliverEntry(entry) {
    const imageBase64 = entry.photo ? await storage.readPhoto(entry) : null;
    const { sequence } = await send(entry, imageBase64);
    const delivered = [...state.delivered, { ...entry, sequence }].slice(-MAX_DELIVERED_COUNT);
    await removeEntry(entry, { delivered });
  }

  async function sendNext(threadId, errorCount = 0) {
    const entry = state.queued.find((candidate) => candidate.threadId === threadId);
    if (!entry || isStopped || !isOnline() || sendingThreadIds.has(threadId)) return;
    sendingThreadIds.add(threadId);
    try {
      await deliverEntry(entry);
    } catch (error) {
      handleError(threadId, error, errorCount);
      return;
    } finally {
      sendingThreadIds.delete(threadId);
    }
    sendNext(threadId);
  }

  function retryThread(threadId) {
    clearTimeout(retryTimers.get(threadId));
    if (state.failures[threadId]) setFailure(threadId, null);
    sendNext(threadId);
  }

  function retryAll() {
    for (const threadId of new Set(state.queued.map((entry) => entry.threadId))) retryThread(threadId);
  }

  async function restoreQueue() {
    const storedEntries = await storage.list();
    const entriesById = new Map([...storedEntries, ...state.queued].map((entry) => [entry.id, entry]));
    setState({ queued: [...entriesById.values()].sort((first, second) => first.sentAt - second.sentAt) });
    retryAll();
  }

  /** Rejects, and queues nothing, if the message cannot be stored. */
  async function enqueueMessage(message, imageBase64) {
    // sentAt orders the queue after a restart, so it must increase even if the clock does not.
    const sentAt = Math.max(clock.now(), (state.queued.at(-1)?.sentAt ?? 0) + 1);
    const entry = { ...message, sentAt };
    await storage.save(entry, imageBase64);
    setState({ queued: [...state.queued, entry] });
    retryThread(entry.threadId);
  }

  async function discardMessage(entry) {
    await removeEntry(entry);
    retryThread(entry.threadId);
  }

  function stopSending() {
    isStopped = true;
    for (const timer of retryTimers.values()) clearTimeout(timer);
  }

  return { restoreQueue, enqueueMessage, discardMessage, retryThread, retryAll, stopSending };
}
