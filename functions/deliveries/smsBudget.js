// The operator's cap on reminder, outreach and notice SMS per UTC day, across all gyms.
import { FieldValue } from 'firebase-admin/firestore';
import { DAY_MS, getLocalDate } from '../domain/calendar.js';
import { readDocument } from '../runtime/documents.js';

/** Reserves up to `requestedCount` messages. Returns `{ grantedCount, release(unusedCount) }`. */
export async function reserveSmsBudget({ db, clock, settings }, requestedCount) {
  const now = clock.now();
  const reference = db.collection('smsBudgets').doc(getLocalDate(now, 'UTC'));

  async function reserveMessages(transaction) {
    const usedCount = (await readDocument(reference, transaction))?.usedCount ?? 0;
    const count = Math.max(Math.min(requestedCount, settings.smsDailyBudget - usedCount), 0);
    transaction.set(reference, { usedCount: usedCount + count, deleteAfter: new Date(now + 2 * DAY_MS) });
    return count;
  }

  return {
    grantedCount: requestedCount > 0 ? await db.runTransaction(reserveMessages) : 0,
    async release(unusedCount) {
      if (unusedCount > 0) await reference.update({ usedCount: FieldValue.increment(-unusedCount) });
    },
  };
}
