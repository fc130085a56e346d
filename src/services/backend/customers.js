import { doc, limit, orderBy, query, where } from 'firebase/firestore';
import { CUSTOMER_FILTERS, CUSTOMER_SORTS } from '../../../functions/domain/customers/listOptions.js';
import { getTagKey } from '../../../functions/domain/customers/tags.js';
import { buildGymQuery } from './buildGymQuery.js';

export const CUSTOMER_PAGE_SIZE = 30;

const MAX_DUPLICATES = 5;

function buildHistoryQuery(db, collectionName, { id, gymId }) {
  return buildGymQuery(db, collectionName, gymId, where('customerId', '==', id), orderBy('at', 'desc'));
}

export function getCustomerQuery(customerId) {
  return { key: ['customer', customerId], build: (db) => doc(db, 'customers', customerId) };
}

/** `filter` is one of CUSTOMER_FILTERS and `sort` a key of CUSTOMER_SORTS. A `tag` replaces the filter. */
export function getCustomerListQuery(gymId, { filter = 'all', tag = null, sort = 'name' } = {}) {
  const { field, direction } = CUSTOMER_SORTS[sort];
  const condition = tag
    ? where('tagKeys', 'array-contains', getTagKey(tag))
    : where('filters', 'array-contains', filter);
  return {
    key: ['customers', gymId, filter, tag, sort],
    build: (db) => buildGymQuery(db, 'customers', gymId, condition, orderBy(field, direction)),
    pageSize: CUSTOMER_PAGE_SIZE,
  };
}

export function getLastModifiedCustomerQuery(gymId) {
  return {
    key: ['lastModifiedCustomer', gymId],
    build: (db) => buildGymQuery(db, 'customers', gymId, orderBy('modifiedAt', 'desc')),
    pageSize: 1,
  };
}

/** Takes a result of getSearchKey(). */
export function getCustomerSearchQuery(gymId, { kind, key }) {
  return {
    key: ['customerSearch', gymId, kind, key],
    build: (db) =>
      buildGymQuery(
        db,
        'customers',
        gymId,
        where(`searchKeys.${kind}`, 'array-contains', key),
        orderBy('sortName'),
      ),
    pageSize: CUSTOMER_PAGE_SIZE,
  };
}

/** `duplicateKeys` holds the values of getDuplicateKeys(). */
export function getDuplicatesQuery(gymId, duplicateKeys) {
  const constraints = [
    where('searchKeys.exact', 'array-contains-any', duplicateKeys),
    orderBy('sortName'),
    limit(MAX_DUPLICATES),
  ];
  return {
    key: ['customerDuplicates', gymId, duplicateKeys],
    fetch: (backend) => backend.fetchDocuments(buildGymQuery(backend.db, 'customers', gymId, ...constraints)),
    keepPrevious: true,
  };
}

/** Resolves to the number of customers by filter. */
export function getFilterCountsQuery(gymId) {
  async function fetchCounts(backend) {
    const counts = await Promise.all(
      CUSTOMER_FILTERS.map((filter) =>
        backend.fetchCount(getCustomerListQuery(gymId, { filter }).build(backend.db)),
      ),
    );
    return Object.fromEntries(CUSTOMER_FILTERS.map((filter, index) => [filter, counts[index]]));
  }
  return { key: ['customerFilterCounts', gymId], fetch: fetchCounts };
}

/** Resolves to `[{ tag, count }]`. */
export function getTagCountsQuery(gymId) {
  return {
    key: ['customerTagCounts', gymId],
    fetch: (backend) => backend.callEndpoint('listCustomerTags', { gymId }),
  };
}

export function getCustomerEventsQuery(customer, { hidesCheckIns = false } = {}) {
  const constraints = hidesCheckIns ? [where('type', '!=', 'checked_in')] : [];
  return {
    key: ['customerEvents', customer.id, hidesCheckIns],
    build: (db) => query(buildHistoryQuery(db, 'customerEvents', customer), ...constraints),
  };
}

export function getRecentVisitCountQuery(customer, startInstant) {
  return {
    key: ['recentVisitCount', customer.id, customer.visitCount, startInstant],
    fetch: (backend) =>
      backend.fetchCount(
        query(buildHistoryQuery(backend.db, 'visits', customer), where('at', '>=', startInstant)),
      ),
    keepPrevious: true,
  };
}
