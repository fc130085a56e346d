// The membership job. `nextChangeAt` is midnight in the gym's own zone, so one query serves every zone and
// catches up after a missed run.
import pMap from 'p-map';
import { forEachPage, readDocument } from '../runtime/documents.js';
import { commitCustomer } from './commitCustomer.js';

export const COMMIT_CONCURRENCY = 10;

async function refreshCustomer(context, customerId) {
  try {
    await context.db.runTransaction((transaction) =>
      commitCustomer(context, transaction, customerId, (account) => account),
    );
  } catch (error) {
    // The customer stays due, so the next run retries; the others must not wait for it.
    context.logger.error(`Failed to refresh customerId=${customerId}`, error);
  }
}

export async function updateMemberships(context) {
  const { db, now } = context;
  const gymReads = new Map();
  const readGym = (gymId) => {
    if (!gymReads.has(gymId)) gymReads.set(gymId, readDocument(db.collection('gyms').doc(gymId)));
    return gymReads.get(gymId);
  };
  const dueQuery = db.collection('customers').where('nextChangeAt', '<=', now).orderBy('nextChangeAt');
  await forEachPage(dueQuery, (customers) =>
    pMap(customers, async ({ id, gymId }) => refreshCustomer({ ...context, gym: await readGym(gymId) }, id), {
      concurrency: COMMIT_CONCURRENCY,
    }),
  );
}
