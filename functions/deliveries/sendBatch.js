// A task is `{ snapshot, delivery, recipient, route }`: a due delivery and the decision about it.
import { MINUTE_MS } from '../domain/calendar.js';
import { getNextSendInstant } from '../domain/reminders/rules.js';
import { SendError } from '../ports/SendError.js';
import { readDocument } from '../runtime/documents.js';
import { composeMessage } from './composeMessage.js';
import {
  claimDelivery,
  requeueDelivery,
  requireUnchanged,
  settleDelivery,
  tryConditionalWrite,
} from './deliveryRecords.js';
import { sendThroughPort } from './sendThroughPort.js';

const RETRY_DELAYS_MS = [1, 5, 15].map((minutes) => minutes * MINUTE_MS);
const UNKNOWN_OUTCOME = { status: 'failed', reason: 'outcome_unknown' };

function detachPushToken({ db }, userId, token) {
  const reference = db.collection('users').doc(userId);
  return db.runTransaction(async (transaction) => {
    const user = await readDocument(reference, transaction);
    if (user?.pushToken === token) transaction.update(reference, { pushToken: null });
  });
}

/** Calls the port. Returns `{ status, reason }`, with `retryDelayMs` if another attempt should follow. */
async function attemptSend(context, { snapshot, delivery, recipient, route, message }) {
  try {
    await sendThroughPort(context, route, recipient, message);
    return { status: 'sent', reason: null };
  } catch (error) {
    // A provider's error text may quote the address, so only its name and codes are logged.
    const { name, code, responseCode } = error.cause ?? error;
    context.logger.warn('Send failed', {
      deliveryId: snapshot.id,
      channel: route.channel,
      name,
      code,
      responseCode,
    });
    if (!(error instanceof SendError)) return UNKNOWN_OUTCOME;
    const retryDelayMs = RETRY_DELAYS_MS[delivery.attemptCount];
    if (error.kind === 'unavailable')
      return { status: 'failed', reason: 'provider_unavailable', retryDelayMs };
    if (route.channel !== 'push') return { status: 'failed', reason: 'address_rejected' };
    // Without the dead token, the next attempt uses the member's other channels.
    await detachPushToken(context, recipient.user.id, route.address);
    return { status: 'failed', reason: 'address_rejected', retryDelayMs };
  }
}

/** Settles, postpones or claims the delivery. Returns the message to send if it was claimed, otherwise null. */
function prepareTask(context, batch, { snapshot, delivery, recipient, route }) {
  if (delivery.claimedAt || route.reason) {
    const outcome = delivery.claimedAt ? UNKNOWN_OUTCOME : { status: 'skipped', reason: route.reason };
    settleDelivery(context, batch, snapshot, outcome, requireUnchanged(snapshot));
    return null;
  }

  const now = context.clock.now();
  const sendAt = delivery.kind === 'reminder' ? getNextSendInstant(now, recipient.gym.timeZone) : now;
  if (sendAt > now) {
    batch.update(snapshot.ref, { dueAt: sendAt }, requireUnchanged(snapshot));
    return null;
  }

  const message = composeMessage(context, delivery, recipient, route);
  claimDelivery(context, batch, snapshot, {
    channel: route.channel,
    text: delivery.customerId ? message.body : null,
  });
  return message;
}

function commitOutcomes(context, results) {
  const batch = context.db.batch();
  for (const { snapshot, ...outcome } of results) {
    if (outcome.retryDelayMs) requeueDelivery(context, batch, snapshot, outcome);
    else settleDelivery(context, batch, snapshot, outcome);
  }
  return tryConditionalWrite(batch.commit());
}

/**
 * Claims `tasks` in one commit, sends them concurrently and records the outcomes in a second commit. It does
 * nothing if any of them has changed since it was read. Returns the channel of each message that may have gone out.
 */
export async function sendBatch(context, tasks) {
  const claimBatch = context.db.batch();
  const claimedTasks = tasks
    .map((task) => ({ ...task, message: prepareTask(context, claimBatch, task) }))
    .filter((task) => task.message);
  if (!(await tryConditionalWrite(claimBatch.commit())) || claimedTasks.length === 0) return [];

  const results = await Promise.all(
    claimedTasks.map(async (task) => ({
      snapshot: task.snapshot,
      channel: task.route.channel,
      ...(await attemptSend(context, task)),
    })),
  );
  // Deleting an account or undoing an import deletes deliveries, and one missing document fails the whole commit.
  if (!(await commitOutcomes(context, results))) {
    await Promise.all(results.map((result) => commitOutcomes(context, [result])));
  }
  return results
    .filter(({ status, reason }) => status === 'sent' || reason === UNKNOWN_OUTCOME.reason)
    .map(({ channel }) => channel);
}
