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
  // Every change to these documents also writes the customer, so its lock guards them. Querying inside the
  // transaction would add range locks, on which the commits of different customers would wait.
  const [memberships, transactions] = await Promise.all([
    readDocuments(buildCustomerQuery(context, 'memberships', customerId)),
    readDocuments(buildCustomerQuery(context, 'transactions', customerId)),
  ]);
  return buildAccount({ customer, memberships, transactions });
}
