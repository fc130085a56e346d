import { doc, orderBy, query, where } from 'firebase/firestore';
import { buildGymQuery } from './buildGymQuery.js';

const MEMBERSHIP_PAGE_SIZE = 12;
const ACCOUNT_PAGE_SIZE = 200;

function buildCustomerQuery(db, collectionName, { gymId, customerId }) {
  return buildGymQuery(db, collectionName, gymId, where('customerId', '==', customerId));
}

/** Latest end date first, so that the open memberships lead. */
export function getCustomerMembershipsQuery(gymId, customerId) {
  return {
    key: ['customerMemberships', customerId],
    build: (db) =>
      query(buildCustomerQuery(db, 'memberships', { gymId, customerId }), orderBy('endDate', 'desc')),
    pageSize: MEMBERSHIP_PAGE_SIZE,
  };
}

/** `collectionName` is 'memberships' or 'transactions'. */
export function getAccountDocumentsQuery(collectionName, gymId, customerId) {
  return {
    key: ['accountDocuments', collectionName, customerId],
    build: (db) => buildCustomerQuery(db, collectionName, { gymId, customerId }),
    pageSize: ACCOUNT_PAGE_SIZE,
  };
}

export function getReceiptQuery(transactionId) {
  return {
    key: ['receipt', transactionId],
    build: (db) => doc(db, 'transactions', transactionId),
    persist: true,
  };
}

/** Calls the endpoint until every page is done, passing each page's result to `onProgress`. */
export async function extendForClosure(backend, input, onProgress) {
  let progress;
  do {
    progress = await backend.callEndpoint('extendForClosure', input);
    onProgress(progress);
  } while (!progress.isDone);
  return progress;
}
