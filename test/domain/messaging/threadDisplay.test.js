import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { createPreview } from '../../../functions/domain/messaging/threads.js';
import { EMPTY_OUTBOX_STATE } from '../../../src/services/outbox/createOutbox.js';
import { groupMessages } from '../../../src/utils/groupMessages.js';
import { mergeOutboxMessages, mergeOutboxThreads } from '../../../src/utils/mergeOutbox.js';

function createMessage(id, fields) {
  return { id, threadId: 'thread', senderRole: 'member', text: id, photo: null, sentAt: 1000, ...fields };
}

function listMergedIds(serverMessages, outboxFields) {
  return mergeOutboxMessages('thread', serverMessages, { ...EMPTY_OUTBOX_STATE, ...outboxFields }).map(
    ({ id }) => id,
  );
}

test('a preview is one short, well-formed line', () => {
  const property = fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (text) => {
    const preview = createPreview(text);
    return preview.isWellFormed() && [...preview].length <= 120 && !preview.includes('\n');
  });
  fc.assert(property, { seed: 1 });
});

test('a queued message that the server already has appears once', () => {
  const serverMessages = [createMessage('first', { sequence: 1 })];
  const queued = [
    createMessage('first'),
    createMessage('second'),
    createMessage('other', { threadId: 'otherThread' }),
  ];

  assert.deepEqual(listMergedIds(serverMessages, { queued }), ['second', 'first']);
});

test('a delivered message appears only until the listener has passed it', () => {
  const delivered = [createMessage('old', { sequence: 1 }), createMessage('new', { sequence: 41 })];

  assert.deepEqual(listMergedIds([createMessage('loaded', { sequence: 40 })], { delivered }), [
    'new',
    'loaded',
  ]);
});

test('a thread that exists only in the outbox is listed for its role', () => {
  const outboxState = {
    ...EMPTY_OUTBOX_STATE,
    queued: [createMessage('Hello', { recipientName: 'Foundry' })],
  };
  const [thread] = mergeOutboxThreads('member', [{ id: 'older', lastMessageAt: 500 }], outboxState);

  assert.deepEqual(
    [thread.gymName, thread.lastMessagePreview, thread.queueStatus],
    ['Foundry', 'Hello', 'sending'],
  );
  assert.deepEqual(mergeOutboxThreads('owner', [], outboxState), []);
});

test('local midnight starts a new day and ends a group', () => {
  const messages = ['06:01', '05:59', '05:58'].map((time) =>
    createMessage(time, { sentAt: Date.parse(`2027-03-01T${time}:00Z`) }),
  );
  const rows = groupMessages(messages, 'America/Chicago');

  assert.deepEqual(
    rows.map(({ date, startsDay, endsGroup }) => [date, startsDay, endsGroup]),
    [
      ['2027-03-01', true, true],
      ['2027-02-28', false, true],
      ['2027-02-28', true, false],
    ],
  );
});
