import {
  getAudienceCriteria,
  MAX_RECIPIENT_COUNT,
  selectAudiencePlans,
} from '../domain/reminders/outreach.js';
import { readDocuments } from '../runtime/documents.js';

/** Selects the customers whose last term is on `plan` and whose last covered day is in the given range. */
export function buildPlanCustomersQuery(db, plan, { filter, fromDate, toDate }) {
  const query = db
    .collection('customers')
    .where('gymId', '==', plan.gymId)
    .where('lastPlanId', '==', plan.id)
    .where('filters', 'array-contains', filter)
    .where('lastCoveredDate', '>=', fromDate);
  return (toDate ? query.where('lastCoveredDate', '<=', toDate) : query).orderBy('lastCoveredDate');
}

export async function countDocuments(query) {
  return (await query.count().get()).data().count;
}

/**
 * Counts `audience` as of the gym's `date` without reading it. Returns `{ count, isTooLarge, readCustomers }`.
 */
export async function findAudience({ db, gym }, audience, date) {
  const plans = await readDocuments(
    db.collection('plans').where('gymId', '==', gym.id).where('reminderEligible', '==', true),
  );
  const criteria = getAudienceCriteria(audience, date);
  const queries = selectAudiencePlans(plans, audience).map((plan) =>
    buildPlanCustomersQuery(db, plan, criteria),
  );
  const counts = await Promise.all(queries.map(countDocuments));
  const count = counts.reduce((total, planCount) => total + planCount, 0);
  return {
    count,
    isTooLarge: count > MAX_RECIPIENT_COUNT,
    readCustomers: async () => (await Promise.all(queries.map((query) => readDocuments(query)))).flat(),
  };
}
