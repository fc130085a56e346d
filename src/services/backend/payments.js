import { collection, query, where } from 'firebase/firestore';

export function getCheckoutOfferQuery(gymId, planId) {
  return {
    key: ['checkoutOffer', gymId, planId],
    fetch: (backend) => backend.callEndpoint('getCheckoutOffer', { gymId, planId }),
  };
}

export function getPendingPaymentsQuery(userId, gymId) {
  return {
    key: ['pendingPayments', gymId],
    pageSize: 1,
    build: (db) =>
      query(
        collection(db, 'transactions'),
        where('memberUserId', '==', userId),
        where('gymId', '==', gymId),
        where('status', '==', 'pending'),
      ),
  };
}
