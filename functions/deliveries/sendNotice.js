import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../domain/calendar.js';
import { routeDelivery } from '../domain/reminders/routing.js';
import { getTranslator } from '../runtime/getTranslator.js';
import { hashWithSecret } from '../runtime/hashWithSecret.js';
import { buildDelivery, queueDelivery } from './deliveryRecords.js';
import { listAvailableChannels, readRecipients } from './recipients.js';
import { sendDeliveries } from './sendDeliveries.js';

const RETENTION_MS = 30 * DAY_MS;

/**
 * Notifies a user in their language, by the first of push, email and SMS that they have and allow. Call it after
 * the transaction. A provider's failure does not throw: the delivery job retries it.
 *
 * - `topic` is 'messages' or 'sales', which the user can turn off; 'receipt', which always goes by email; or
 *   'alert', which always goes by email or, failing that, by another channel.
 * - `path` is the in-app link, such as '/receipts/abc'.
 * - `compose(t, language)` returns `{ title, body, html? }`; `html` replaces the standard email layout.
 * - One notice is sent per `dedupeKey`. For email and SMS, `fallbackDedupeKey` replaces it if given.
 */
export async function sendNotice(
  context,
  { userId, topic, path, compose, dedupeKey = randomUUID(), fallbackDedupeKey = dedupeKey },
) {
  const [recipient] = await readRecipients(context, [{ userId }]);
  const { channel } = routeDelivery({ kind: 'notice', topic }, recipient, listAvailableChannels(context));
  if (!channel) return;

  const { title, body, html = null } = compose(getTranslator(recipient.language), recipient.language);
  const id = hashWithSecret(
    context,
    `notice:${userId}:${topic}`,
    channel === 'push' ? dedupeKey : fallbackDedupeKey,
  );
  const delivery = buildDelivery(context, {
    kind: 'notice',
    userId,
    topic,
    channel,
    path,
    content: { title, body, html },
    deleteAfter: new Date(context.now + RETENTION_MS),
  });
  if (!(await queueDelivery(context, id, delivery))) return;

  const snapshot = await context.db.collection('deliveries').doc(id).get();
  // The delivery job may have claimed or settled it in between.
  if (snapshot.get('dueAt') === delivery.dueAt) await sendDeliveries(context, [snapshot]);
}
