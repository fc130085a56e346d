import { buildAccount } from '../domain/memberships/account.js';
import { readDocuments, readGymDocument } from '../runtime/documents.js';

export function buildCustomerQuery({ db, gym }, collectionName, customerId) {
  return db.collection(collectionName).where('gymId', '==', gym.id).where('customerId', '==', customerId);
}

export function readCustomerDocuments(context, transaction, collectionName, customerId) {
  return readDocuments(buildCustomerQuery(context, collectionName, customerId), transaction);
}

/** Reads a customer of `context.gym` with all memberships and transactions, but no visits or events. */
export async function readAccount(context, transaction, customerId) {
  const customer = await readGymDocument(context, 'customers', customerId, transaction);
  const [memberships, transactions] = await Promise.all([
    readCustomerDocuments(context, transaction, 'memberships', customerId),
    readCustomerDocuments(context, transaction, 'transactions', customerId),
  ]);
  return buildAccount({ customer, memberships, transactions });
}
