// The one sender. It may run twice at once or stop at any point: no delivery reaches a port a second time
// unless the port reported that the first attempt certainly failed.
import pMap from 'p-map';
import { canGymSend, routeDelivery } from '../domain/reminders/routing.js';
import { readDocumentsById } from './readDocumentsById.js';
import { listAvailableChannels, readRecipients } from './recipients.js';
import { sendBatch } from './sendBatch.js';
import { reserveSmsBudget } from './smsBudget.js';

const PAGE_SIZE = 150;
const BATCH_SIZE = 10;
// One batch sends while the others commit, which keeps the SMTP connections busy.
const CONCURRENT_BATCH_COUNT = 3;

/** The most deliveries that a sender leaves with an unknown outcome if it stops. */
export const MAX_CLAIMED_COUNT = BATCH_SIZE * CONCURRENT_BATCH_COUNT;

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

/** Sends, skips or fails each of the due delivery `snapshots`. Those not begun by `deadline` stay queued. */
export async function sendDeliveries(context, snapshots, deadline = Infinity) {
  const tasks = await routeDeliveries(context, snapshots);
  const smsTasks = tasks.filter(({ delivery, route }) => route.channel === 'sms' && !delivery.claimedAt);
  const smsBudget = await reserveSmsBudget(context, smsTasks.length);
  for (const task of smsTasks.slice(smsBudget.grantedCount)) task.route = { reason: 'sms_budget_spent' };

  const batches = Array.from({ length: Math.ceil(tasks.length / BATCH_SIZE) }, (_value, index) =>
    tasks.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
  const usedChannels = await pMap(
    batches,
    (batch) => (context.clock.now() < deadline ? sendBatch(context, batch) : []),
    {
      concurrency: CONCURRENT_BATCH_COUNT,
      stopOnError: false,
    },
  );
  const usedSmsCount = usedChannels.flat().filter((channel) => channel === 'sms').length;
  await smsBudget.release(smsBudget.grantedCount - usedSmsCount);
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
