import assert from 'node:assert/strict';
import { afterEach, beforeEach, mock, test } from 'node:test';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { MINUTE_MS } from '../../../functions/domain/calendar.js';
import { ReasonError } from '../../../functions/domain/ReasonError.js';
import { createOutbox, RETRY_DELAYS_MS } from '../../../src/services/outbox/createOutbox.js';

beforeEach(() => mock.timers.enable({ apis: ['setTimeout'] }));
afterEach(() => mock.timers.reset());

/** `errorReasons` maps a message id to the reason with which sending it fails. */
function createFixture({ isOnline = true, errorReasons = {}, storedEntries = new Map() } = {}) {
  const fixture = { isOnline, errorReasons, storedEntries, sentIds: [], state: null };
  fixture.storage = {
    list: async () => [...storedEntries.values()].reverse(),
    save: async (entry) => storedEntries.set(entry.id, entry),
    remove: async (entry) => storedEntries.delete(entry.id),
  };
  fixture.outbox = createOutbox({
    storage: fixture.storage,
    async send({ id }) {
      if (fixture.errorReasons[id]) throw new ReasonError(fixture.errorReasons[id]);
      return { sequence: fixture.sentIds.push(id) };
    },
    clock: { now: () => 1000 },
    isOnline: () => fixture.isOnline,
    onChange: (state) => Object.assign(fixture, { state }),
  });
  return fixture;
}

async function enqueueMessages({ outbox }, threadId, ids) {
  for (const id of ids) await outbox.enqueueMessage({ id, threadId, photo: null });
  await flushPromises();
}

async function advanceTimers(delaysMs) {
  for (const delayMs of delaysMs) {
    mock.timers.tick(delayMs);
    await flushPromises();
  }
}

test('an offline message waits without failing and is sent on reconnect', async () => {
  const fixture = createFixture({ isOnline: false });
  await enqueueMessages(fixture, 'thread', ['first']);
  await advanceTimers(RETRY_DELAYS_MS);
  assert.deepEqual([fixture.sentIds, fixture.state.failures], [[], {}]);

  fixture.isOnline = true;
  fixture.outbox.retryAll();
  fixture.outbox.retryAll();
  await flushPromises();
  assert.deepEqual(fixture.sentIds, ['first']);
});

test('the queue survives a restart in order, even if the clock stood still', async () => {
  const firstRun = createFixture({ isOnline: false });
  await enqueueMessages(firstRun, 'thread', ['first', 'second', 'third']);

  const secondRun = createFixture({ storedEntries: firstRun.storedEntries });
  await secondRun.outbox.restoreQueue();
  await flushPromises();
  assert.deepEqual(secondRun.sentIds, ['first', 'second', 'third']);
  assert.equal(secondRun.storedEntries.size, 0);
});

test('a thread fails only after every retry', async () => {
  const fixture = createFixture({ errorReasons: { first: 'unexpected' } });
  await enqueueMessages(fixture, 'thread', ['first']);
  await advanceTimers(RETRY_DELAYS_MS.slice(0, -1));
  assert.equal(fixture.state.failures.thread, undefined);

  await advanceTimers(RETRY_DELAYS_MS.slice(-1));
  assert.equal(fixture.state.failures.thread.reason, 'unexpected');
});

test('a failing message holds back its own thread only', async () => {
  const fixture = createFixture({ errorReasons: { first: 'thread_closed' } });
  await enqueueMessages(fixture, 'thread', ['first', 'second']);
  await enqueueMessages(fixture, 'otherThread', ['other']);

  assert.deepEqual(fixture.sentIds, ['other']);
});

test('retrying a failed thread sends its messages in order', async () => {
  const fixture = createFixture({ errorReasons: { first: 'unexpected' } });
  await enqueueMessages(fixture, 'thread', ['first', 'second']);
  await advanceTimers(RETRY_DELAYS_MS);

  fixture.errorReasons = {};
  fixture.outbox.retryThread('thread');
  await flushPromises();
  assert.deepEqual([fixture.sentIds, fixture.state.failures.thread], [['first', 'second'], null]);
});

test('discarding a failed message releases the next one', async () => {
  const fixture = createFixture({ errorReasons: { first: 'not_an_image' } });
  await enqueueMessages(fixture, 'thread', ['first', 'second']);
  await advanceTimers(RETRY_DELAYS_MS);

  await fixture.outbox.discardMessage(fixture.state.queued[0]);
  await flushPromises();
  assert.deepEqual(fixture.sentIds, ['second']);
});

test('the rate limit delays a message without failing it', async () => {
  const fixture = createFixture({ errorReasons: { first: 'rate_limited' } });
  await enqueueMessages(fixture, 'thread', ['first']);
  await advanceTimers(Array(5).fill(MINUTE_MS));

  fixture.errorReasons = {};
  await advanceTimers([MINUTE_MS]);
  assert.deepEqual(fixture.sentIds, ['first']);
});

test('a stopped outbox sends nothing more', async () => {
  const fixture = createFixture({ errorReasons: { first: 'offline' } });
  await enqueueMessages(fixture, 'thread', ['first']);

  fixture.outbox.stopSending();
  fixture.errorReasons = {};
  await advanceTimers(RETRY_DELAYS_MS);
  assert.deepEqual(fixture.sentIds, []);
});

test('a message that cannot be stored is rejected and not sent', async () => {
  const fixture = createFixture();
  fixture.storage.save = () => Promise.reject(new Error('Quota exceeded'));

  await assert.rejects(enqueueMessages(fixture, 'thread', ['first']), /Quota exceeded/);
  assert.deepEqual(fixture.sentIds, []);
});
