import { readDocuments } from '../runtime/documents.js';

/** Returns the customer of `gymId` that is linked to the account `userId`, or null. */
export async function readLinkedCustomer({ db }, { gymId, userId }, transaction) {
  const query = db.collection('customers').where('gymId', '==', gymId).where('userId', '==', userId);
  const [customer = null] = await readDocuments(query.limit(1), transaction);
  return customer;
}

/** Returns the customer records of `userId` at every gym. */
export function readLinkedCustomers({ db }, userId) {
  return readDocuments(db.collection('customers').where('userId', '==', userId));
}
