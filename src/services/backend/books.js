import { collection, doc, orderBy, query, where } from 'firebase/firestore';
import {
  listRangePeriods,
  STATES_BY_STATUS_FILTER,
  sumTotals,
} from '../../../functions/domain/books/reports.js';
import { getTotalsId } from '../../../functions/domain/memberships/totals.js';
import { buildGymQuery } from './buildGymQuery.js';

export function getTotalsQuery(gymId, period) {
  return {
    key: ['gymTotals', gymId, period],
    build: (db) => doc(db, 'gymTotals', getTotalsId(gymId, period)),
    // A missing document means zero takings, so a denied read must be an error instead.
    isReadableWhenMissing: true,
  };
}

/** `allTimeTotals` says which months have any takings, and makes the key change with every payment. */
export function getRangeTotalsQuery(gymId, range, allTimeTotals) {
  const periods = listRangePeriods(range, Object.keys(allTimeTotals?.byMonth ?? {}));
  return {
    key: ['rangeTotals', gymId, range, allTimeTotals],
    async fetch(backend) {
      const references = periods.map((period) => getTotalsQuery(gymId, period).build(backend.db));
      const documents = await Promise.all(references.map(backend.fetchDocument));
      return sumTotals(documents.filter(Boolean));
    },
  };
}

export function getTransactionListQuery(gymId, { range = null, method = null, status = null }) {
  const constraints = [
    where('gymId', '==', gymId),
    method && where('method', '==', method),
    status && where('state', 'in', STATES_BY_STATUS_FILTER[status]),
    range && where('date', '>=', range.startDate),
    range && where('date', '<=', range.endDate),
    orderBy('date', 'desc'),
    orderBy('createdAt', 'desc'),
  ];
  return {
    key: ['transactionList', gymId, range, method, status],
    build: (db) => query(collection(db, 'transactions'), ...constraints.filter(Boolean)),
  };
}

/** Returns every row of an export. `onProgress` receives the number of rows read so far. */
export async function fetchExportRows(backend, input, onProgress) {
  const rows = [];
  let cursor = null;
  do {
    const page = await backend.callEndpoint('readExportPage', { ...input, cursor });
    rows.push(...page.rows);
    onProgress?.(rows.length);
    cursor = page.nextCursor;
  } while (cursor);
  return rows;
}

/** Active and archived plans. A change in `expectedPlanIds` reads them again. */
export function getAllPlansQuery(gymId, expectedPlanIds = []) {
  return {
    key: ['allPlans', gymId, expectedPlanIds],
    fetch: (backend) => backend.fetchDocuments(buildGymQuery(backend.db, 'plans', gymId)),
  };
}
