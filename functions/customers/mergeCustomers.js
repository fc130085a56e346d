import { listReplacedFields, mergeDetails } from '../domain/customers/mergeDetails.js';
import { addEvent } from '../domain/memberships/account.js';
import { commitMerge } from '../memberships/commitCustomer.js';
import { readAccount, readCustomerDocuments } from '../memberships/readAccount.js';
import { deletePhoto } from '../photos/photoStore.js';

/** Keeps the details that the merge replaces in a history entry, so that no typed value is lost. */
function recordReplacedDetails(account, { kept, removed }, ruleContext) {
  const fields = listReplacedFields(kept, removed);
  if (fields.length === 0) return account;
  const note = fields.map((field) => removed[field]).join('\n');
  return addEvent(account, { type: 'details_replaced', note }, ruleContext);
}

/**
 * Moves customer `removedId` of `context.gym` into `keptId` and returns the merged account. `userId`, if given,
 * links the result to that account. Like the customer commit, it finishes its reads before its writes.
 */
export async function mergeCustomers(context, transaction, { keptId, removedId, userId }) {
  const { db } = context;
  const [kept, removed, deliveries, claimCodes] = await Promise.all([
    readAccount(context, transaction, keptId),
    readAccount(context, transaction, removedId),
    readCustomerDocuments(context, transaction, 'deliveries', removedId),
    readCustomerDocuments(context, transaction, 'claimCodes', removedId),
  ]);
  const details = { ...mergeDetails(kept.customer, removed.customer), ...(userId && { userId }) };
  const applyRule = (merged, ruleContext) =>
    recordReplacedDetails(merged, { kept: kept.customer, removed: removed.customer }, ruleContext);
  const account = await commitMerge(context, transaction, { kept, removed, details, applyRule });

  for (const { id } of deliveries)
    transaction.update(db.collection('deliveries').doc(id), { customerId: keptId });
  for (const { id } of claimCodes) transaction.delete(db.collection('claimCodes').doc(id));
  const { photoId } = removed.customer;
  if (photoId && photoId !== details.photoId) deletePhoto(context, photoId, transaction);
  return account;
}
