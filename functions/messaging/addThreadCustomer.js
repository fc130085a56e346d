import { readLinkedCustomer } from '../accounts/readLinkedCustomer.js';
import { EMPTY_CUSTOMER_DETAILS } from '../domain/customers/details.js';
import { createAccount } from '../domain/memberships/account.js';
import { assertReason } from '../domain/ReasonError.js';
import { gymInputSchema, idSchema } from '../domain/schemas.js';
import { commitAccount, getRuleContext } from '../memberships/commitCustomer.js';
import { EMPTY_ACCOUNT } from '../memberships/writeAccount.js';
import { readDocument } from '../runtime/documents.js';
import { getThreadReference } from './threadDocuments.js';

/** Creates a customer linked to the thread's member. It gets only the name, which the owner already sees. */
export const addThreadCustomer = {
  access: 'owner',
  schema: gymInputSchema.extend({ memberId: idSchema }),
  handle: (context, { gymId, memberId }) =>
    context.db.runTransaction(async (transaction) => {
      const thread = await readDocument(getThreadReference(context, { gymId, memberId }), transaction);
      assertReason(thread, 'not_found');
      assertReason(!thread.isMemberDeleted, 'thread_member_deleted');
      const linkedCustomer = await readLinkedCustomer(context, { gymId, userId: memberId }, transaction);
      if (linkedCustomer) return { customerId: linkedCustomer.id };

      const details = { ...EMPTY_CUSTOMER_DETAILS, name: thread.memberName, userId: memberId };
      const account = createAccount({ details }, getRuleContext(context));
      await commitAccount(context, transaction, EMPTY_ACCOUNT, account);
      return { customerId: account.customer.id };
    }),
};
