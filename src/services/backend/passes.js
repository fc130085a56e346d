import { collection, doc, orderBy, query, where } from 'firebase/firestore';

const MEMBERSHIPS_PAGE_SIZE = 50;

/** Latest end date first, so that the first page holds every pass that still works. */
export function getMemberMembershipsQuery(userId) {
  return {
    key: ['memberMemberships', userId],
    build: (db) =>
      query(collection(db, 'memberships'), where('memberUserId', '==', userId), orderBy('endDate', 'desc')),
    pageSize: MEMBERSHIPS_PAGE_SIZE,
    persist: true,
  };
}

export function getMembershipQuery(membershipId) {
  return { key: ['membership', membershipId], build: (db) => doc(db, 'memberships', membershipId) };
}

export function getMembershipReceiptsQuery(userId, membershipId) {
  return {
    key: ['membershipReceipts', membershipId],
    build: (db) =>
      query(
        collection(db, 'transactions'),
        where('memberUserId', '==', userId),
        where('membershipId', '==', membershipId),
        where('receiptNumber', '>', 0),
        orderBy('receiptNumber', 'desc'),
      ),
    persist: true,
  };
}
