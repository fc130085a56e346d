// The membership job. `nextChangeAt` is midnight in the gym's own zone, so one query serves every zone and
// catches up after a missed run.
import { readDocument } from '../runtime/documents.js';
import { runJobSteps } from '../runtime/jobSteps.js';
import { commitCustomer } from './commitCustomer.js';

export const COMMIT_CONCURRENCY = 10;

function refreshCustomer(context, customerId) {
  return context.db.runTransaction((transaction) =>
    commitCustomer(context, transaction, customerId, (account) => account),
  );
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
