// The membership job. `nextChangeAt` is midnight in the gym's own zone, so one query serves every zone and
// catches up after a missed run.
import { forEachPage, readDocument } from '../runtime/documents.js';
import { runJobSteps } from '../runtime/jobSteps.js';
import { commitCustomer } from './commitCustomer.js';

export const COMMIT_CONCURRENCY = 10;

function refreshCustomer(context, customerId) {
  return context.db.runTransaction((transaction) =>
    commitCustomer(context, transaction, customerId, (account) => account),
  );
}

/** Makes the job's next run recommit each customer of `context.gym` who has a running or upcoming term. */
export function scheduleCustomerRefresh({ db, gym, now }) {
  const collection = db.collection('customers');
  const query = collection
    .where('gymId', '==', gym.id)
    .where('nextChangeAt', '>', now)
    .select('nextChangeAt');
  return forEachPage(query, (customers) => {
    const batch = db.batch();
    for (const { id } of customers) batch.update(collection.doc(id), { nextChangeAt: now });
    return batch.commit();
  });
}

export async function updateMemberships(context) {
  const { db, now } = context;
  const gymReads = new Map();
  const readGym = (gymId) => {
    if (!gymReads.has(gymId)) gymReads.set(gymId, readDocument(db.collection('gyms').doc(gymId)));
    return gymReads.get(gymId);
  };
  const dueQuery = db.collection('customers').where('nextChangeAt', '<=', now).orderBy('nextChangeAt');
  const handleCustomer = async ({ id, gymId }) =>
    refreshCustomer({ ...context, gym: await readGym(gymId) }, id);
  await runJobSteps(context, dueQuery, handleCustomer, { concurrency: COMMIT_CONCURRENCY });
}
