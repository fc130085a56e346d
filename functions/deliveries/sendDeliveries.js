// The one sender. It may run twice at once or stop at any point: no delivery reaches a port a second time
// unless the port reported that the first attempt certainly failed.
import pMap from 'p-map';
import { MINUTE_MS } from '../domain/calendar.js';
import { canGymSend, routeDelivery } from '../domain/reminders/routing.js';
import { getNextSendInstant } from '../domain/reminders/rules.js';
import { SendError } from '../ports/SendError.js';
import { readDocument } from '../runtime/documents.js';
import { composeMessage } from './composeMessage.js';
import { claimDelivery, requeueDelivery, settleDelivery, updateIfUnchanged } from './deliveryRecords.js';
import { readDocumentsById } from './readDocumentsById.js';
import { listAvailableChannels, readRecipients } from './recipients.js';
import { sendThroughPort } from './sendThroughPort.js';
import { reserveSmsBudget } from './smsBudget.js';

export const SEND_CONCURRENCY = 20;

const PAGE_SIZE = 100;
const RETRY_DELAYS_MS = [1, 5, 15].map((minutes) => minutes * MINUTE_MS);
const UNKNOWN_OUTCOME = { status: 'failed', reason: 'outcome_unknown' };

function findSenderRefusal({ gymId, ruleId }, gym, rule) {
  if (gymId && !canGymSend(gym)) return { reason: 'gym_unavailable' };
  return ruleId && !rule?.enabled ? { reason: 'rule_off' } : null;
}

/** Reads the current consent, addresses and toggles. Returns `[{ snapshot, delivery, recipient, route }]`. */
async function routeDeliveries(context, snapshots) {
  const deliveries = snapshots.map((snapshot) => snapshot.data());
  const readReferenced = (collectionName, field) =>
    readDocumentsById(
      context.db,
      collectionName,
      deliveries.map((delivery) => delivery[field]),
    );
  const [customers, gyms, rules] = await Promise.all([
    readReferenced('customers', 'customerId'),
    readReferenced('gyms', 'gymId'),
    readReferenced('reminderRules', 'ruleId'),
  ]);
  const recipients = await readRecipients(
    context,
    deliveries.map(({ customerId, gymId, userId }) => ({
      customer: customers.get(customerId),
      gym: gyms.get(gymId),
      userId,
    })),
  );
  return deliveries.map((delivery, index) => {
    const recipient = recipients[index];
    const route =
      findSenderRefusal(delivery, recipient.gym, rules.get(delivery.ruleId)) ??
      routeDelivery(delivery, recipient, listAvailableChannels(context));
    return { snapshot: snapshots[index], delivery, recipient, route };
  });
}

function detachPushToken({ db }, userId, token) {
  const reference = db.collection('users').doc(userId);
  return db.runTransaction(async (transaction) => {
    const user = await readDocument(reference, transaction);
    if (user?.pushToken === token) transaction.update(reference, { pushToken: null });
  });
}

/** Calls the port. Returns `{ status, reason }`, with `retryDelayMs` if another attempt should follow. */
async function attemptSend(context, { snapshot, delivery, recipient, route }, message) {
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

/** Returns the channel on which the delivery may have gone out, or null. */
async function processDelivery(context, task, deadline) {
  const now = context.clock.now();
  if (now >= deadline) return null;

  const { snapshot, delivery, recipient, route } = task;
  if (delivery.claimedAt || route.reason) {
    const outcome = delivery.claimedAt ? UNKNOWN_OUTCOME : { status: 'skipped', reason: route.reason };
    await settleDelivery(context, snapshot, outcome);
    return null;
  }

  const sendAt = delivery.kind === 'reminder' ? getNextSendInstant(now, recipient.gym.timeZone) : now;
  if (sendAt > now) {
    await updateIfUnchanged(snapshot, { dueAt: sendAt });
    return null;
  }

  const { channel } = route;
  const message = composeMessage(context, delivery, recipient, route);
  const hasClaim = await claimDelivery(context, snapshot, {
    channel,
    text: delivery.customerId ? message.body : null,
  });
  if (!hasClaim) return null;

  const outcome = await attemptSend(context, task, message);
  if (outcome.retryDelayMs) await requeueDelivery(context, snapshot, outcome);
  else await settleDelivery(context, snapshot, { ...outcome, channel }, { hasClaim });
  return outcome.status === 'sent' || outcome === UNKNOWN_OUTCOME ? channel : null;
}

/** Sends, skips or fails each of the due delivery `snapshots`. Those not begun by `deadline` stay queued. */
export async function sendDeliveries(context, snapshots, deadline = Infinity) {
  const tasks = await routeDeliveries(context, snapshots);
  const smsTasks = tasks.filter(({ delivery, route }) => route.channel === 'sms' && !delivery.claimedAt);
  const smsBudget = await reserveSmsBudget(context, smsTasks.length);
  for (const task of smsTasks.slice(smsBudget.grantedCount)) task.route = { reason: 'sms_budget_spent' };

  const usedChannels = await pMap(tasks, (task) => processDelivery(context, task, deadline), {
    concurrency: SEND_CONCURRENCY,
    stopOnError: false,
  });
  await smsBudget.release(
    smsBudget.grantedCount - usedChannels.filter((channel) => channel === 'sms').length,
  );
}

/** Sends the due deliveries, or those of `outreachId`. It starts none after `timeLimitMs`. */
export async function sendDueDeliveries(context, { outreachId, timeLimitMs }) {
  const { db, clock } = context;
  const deadline = clock.now() + timeLimitMs;
  const collection = db.collection('deliveries');
  const scope = outreachId ? collection.where('outreachId', '==', outreachId) : collection;
  while (clock.now() < deadline) {
    const page = await scope.where('dueAt', '<=', clock.now()).orderBy('dueAt').limit(PAGE_SIZE).get();
    if (page.empty) return;
    await sendDeliveries(context, page.docs, deadline);
  }
}
