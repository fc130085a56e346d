// Removes a person's details from a gym's records and keeps the books. It may be repeated without harm.
import { EMPTY_CUSTOMER_DETAILS } from '../domain/customers/details.js';
import { addEvent, updateCustomer } from '../domain/memberships/account.js';
import { writeOffBalance } from '../domain/memberships/payments.js';
import { commitAccount, getRuleContext } from '../memberships/commitCustomer.js';
import { buildCustomerQuery, readAccount } from '../memberships/readAccount.js';
import { deletePhoto } from '../photos/photoStore.js';
import { forEachPage } from '../runtime/documents.js';
import { runJobSteps } from '../runtime/jobSteps.js';
import { pruneTags } from './tagCatalog.js';

// The collections outside the customer commit that hold a copy of something personal.
const COPY_ERASERS = {
  customerEvents: (batch, reference, event) => event.note && batch.update(reference, { note: null }),
  deliveries: (batch, reference) => batch.update(reference, { customerName: null, text: null }),
  claimCodes: (batch, reference) => batch.delete(reference),
};

function eraseDetails(account, ruleContext) {
  // A debt without a name cannot be collected.
  const settled = account.customer.owedMinor > 0 ? writeOffBalance(account, {}, ruleContext) : account;
  const erased = updateCustomer(settled, {
    ...EMPTY_CUSTOMER_DETAILS,
    userId: null,
    erasedAt: ruleContext.now,
  });
  return addEvent(erased, { type: 'erased' }, ruleContext);
}

async function eraseCopies(context, customerId) {
  const { db } = context;
  for (const [collectionName, eraseCopy] of Object.entries(COPY_ERASERS)) {
    await forEachPage(buildCustomerQuery(context, collectionName, customerId), (documents) => {
      const batch = db.batch();
      for (const document of documents)
        eraseCopy(batch, db.collection(collectionName).doc(document.id), document);
      return batch.commit();
    });
  }
  await db.collection('pendingErasures').doc(customerId).delete();
}

/** Erases customer `customerId` of `context.gym`, ends their passes and writes off what they owe. */
export async function eraseCustomer(context, customerId) {
  const { db, gym } = context;
  const tags = await db.runTransaction(async (transaction) => {
    const account = await readAccount(context, transaction, customerId);
    const { customer } = account;
    if (!customer.erasedAt)
      await commitAccount(context, transaction, account, eraseDetails(account, getRuleContext(context)));
    if (customer.photoId) deletePhoto(context, customer.photoId, transaction);
    transaction.set(db.collection('pendingErasures').doc(customerId), { gymId: gym.id });
    return customer.tags;
  });
  await pruneTags(context, tags);
  await eraseCopies(context, customerId);
}

/** Completes the erasures that were interrupted after their transaction. */
export function finishErasures(context) {
  return runJobSteps(context, context.db.collection('pendingErasures'), ({ id, gymId }) =>
    eraseCopies({ ...context, gym: { id: gymId } }, id),
  );
}
