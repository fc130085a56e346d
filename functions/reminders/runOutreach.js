// An outreach has a `dueAt` until it is finished or cancelled. Both steps here may be repeated without harm.
import { buildCustomerDelivery } from '../deliveries/deliveryRecords.js';
import { getLocalDate } from '../domain/calendar.js';
import { canGymSend } from '../domain/reminders/routing.js';
import { readDocument } from '../runtime/documents.js';
import { countDocuments, findAudience } from './audiences.js';

/** Applies `applyChanges(transaction, reference)` unless the outreach was cancelled or has left `status`. */
function updateOutreachInStatus({ db }, outreachId, status, applyChanges) {
  const reference = db.collection('outreaches').doc(outreachId);
  return db.runTransaction(async (transaction) => {
    const outreach = await readDocument(reference, transaction);
    if (outreach?.status === status && !outreach.cancelledAt) await applyChanges(transaction, reference);
  });
}

function failOutreach(context, outreachId, fields) {
  return updateOutreachInStatus(context, outreachId, 'scheduled', (transaction, reference) => {
    transaction.update(reference, { ...fields, status: 'failed', dueAt: null });
  });
}

/** Selects the audience as it is now, and queues all of its deliveries in one commit. */
export async function startOutreach(context, { id: outreachId, gymId, status, audience, channel, template }) {
  if (status !== 'scheduled') return;
  const { db, now } = context;
  const gym = await readDocument(db.collection('gyms').doc(gymId));
  if (!canGymSend(gym)) return failOutreach(context, outreachId, { failureReason: 'gym_unavailable' });

  const { count, isTooLarge, readCustomers } = await findAudience(
    { db, gym },
    audience,
    getLocalDate(now, gym.timeZone),
  );
  if (isTooLarge)
    return failOutreach(context, outreachId, { failureReason: 'too_many_recipients', recipientCount: count });

  const customers = await readCustomers();
  await updateOutreachInStatus(context, outreachId, 'scheduled', (transaction, reference) => {
    transaction.update(reference, { status: 'sending', recipientCount: customers.length });
    for (const customer of customers) {
      const delivery = buildCustomerDelivery(context, customer, {
        kind: 'outreach',
        outreachId,
        channel,
        template,
      });
      transaction.create(db.collection('deliveries').doc(`${outreachId}_${customer.id}`), delivery);
    }
  });
}

/** Recounts the deliveries, which spares 500 senders from competing for one counter, and ends a finished send. */
export function refreshOutreach(context, outreachId) {
  const deliveries = context.db.collection('deliveries').where('outreachId', '==', outreachId);
  const countStatus = (status) => countDocuments(deliveries.where('status', '==', status));
  return updateOutreachInStatus(context, outreachId, 'sending', async (transaction, reference) => {
    // Counted first: once nothing is queued, the other counts are final.
    const isFinished = (await countStatus('queued')) === 0;
    const [sentCount, skippedCount, failedCount] = await Promise.all(
      ['sent', 'skipped', 'failed'].map(countStatus),
    );
    const finalFields = { status: sentCount === 0 && failedCount > 0 ? 'failed' : 'sent', dueAt: null };
    transaction.update(reference, { sentCount, skippedCount, failedCount, ...(isFinished && finalFields) });
  });
}
