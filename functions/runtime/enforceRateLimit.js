import { FieldValue } from 'firebase-admin/firestore';
import { MINUTE_MS } from '../domain/calendar.js';
import { assertReason } from '../domain/ReasonError.js';
import { hashWithSecret } from './hashWithSecret.js';

/**
 * Counts one use of `key` in the current fixed window and refuses with `reason` past `maxCount`.
 * Incrementing before reading needs no transaction: parallel calls can be over-refused, never over-admitted.
 */
export async function enforceRateLimit(context, key, { maxCount, windowMinutes, reason = 'rate_limited' }) {
  const windowMs = windowMinutes * MINUTE_MS;
  const windowEnd = (Math.floor(context.now / windowMs) + 1) * windowMs;
  const reference = context.db.collection('rateLimits').doc(hashWithSecret(context, key, windowEnd));
  await reference.set({ count: FieldValue.increment(1), deleteAfter: new Date(windowEnd) }, { merge: true });
  const snapshot = await reference.get();
  const minutes = Math.ceil((windowEnd - context.now) / MINUTE_MS);
  assertReason(snapshot.get('count') <= maxCount, reason, { minutes });
}
