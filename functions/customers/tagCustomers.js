import { editTags } from '../domain/customers/editDetails.js';
import { commitAccount } from '../memberships/commitCustomer.js';
import { readAccount } from '../memberships/readAccount.js';
import { pruneTags, registerTags, resolveTags } from './tagCatalog.js';

/** Adds and removes tags on all of `customerIds`, or on none if one of them is refused. */
export async function tagCustomers(context, { customerIds, removedTags, ...input }) {
  const addedTags = await resolveTags(context, input.addedTags);
  await context.db.runTransaction(async (transaction) => {
    const accounts = await Promise.all(
      [...new Set(customerIds)].map((customerId) => readAccount(context, transaction, customerId)),
    );
    for (const account of accounts.filter(({ customer }) => !customer.erasedAt)) {
      await commitAccount(context, transaction, account, editTags(account, { addedTags, removedTags }));
    }
    registerTags(context, transaction, addedTags);
  });
  await pruneTags(context, removedTags);
}
