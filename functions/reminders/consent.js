// The person's own decisions about a gym's marketing, which no owner can undo.
//
// An owner can put any address on a record and link it to an account of their own, so the record proves nothing.
// Each opt-out therefore lists in `holderIds` the hashes of whoever may withdraw it: the address whose link made
// it, and the account that was linked at the time.
import { z } from 'zod';
import { readLinkedCustomer } from '../accounts/readLinkedCustomer.js';
import { getMarketingOptOutId, getOptOutReference, listMarketingOptOutIds } from '../deliveries/optOuts.js';
import { readRecipients } from '../deliveries/recipients.js';
import { getConsentFields } from '../domain/customers/details.js';
import { addEvent, updateCustomer } from '../domain/memberships/account.js';
import { assertReason } from '../domain/ReasonError.js';
import { gymInputSchema } from '../domain/schemas.js';
import { commitCustomer } from '../memberships/commitCustomer.js';
import { createGymContext } from '../runtime/createGymContext.js';
import { readDocument } from '../runtime/documents.js';

function commitDecision(context, transaction, customerId, marketingConsent) {
  const { now } = context;
  return commitCustomer(context, transaction, customerId, (account, ruleContext) => {
    const isRecorded = marketingConsent ? account.customer.marketingConsent : account.customer.optedOutAt;
    if (isRecorded) return account;
    const updated = updateCustomer(account, {
      ...getConsentFields(marketingConsent, { now, consentSource: 'member' }),
      optedOutAt: marketingConsent ? null : now,
    });
    return addEvent(updated, { type: marketingConsent ? 'opted_in' : 'opted_out' }, ruleContext);
  });
}

/** Returns the snapshots of the opt-outs that would apply to `customer`, whether they exist or not. */
async function readOptOuts(context, transaction, customer) {
  const user = customer.userId && (await readDocument(context.db.collection('users').doc(customer.userId)));
  const references = listMarketingOptOutIds(context, customer, user).map((id) =>
    getOptOutReference(context, id),
  );
  return references.length > 0 ? transaction.getAll(...references) : [];
}

async function commitOptOut(context, transaction, { customer, optOuts, holderId }) {
  await commitDecision(context, transaction, customer.id, false);
  const accountId = customer.userId && getMarketingOptOutId(context, customer.gymId, customer.userId);
  const optOut = { createdAt: context.now, holderIds: [...new Set([holderId, accountId])].filter(Boolean) };
  for (const { ref } of optOuts.filter(({ exists }) => !exists)) transaction.create(ref, optOut);
}

/** Withdraws the opt-outs that `holderId` holds. Returns false if another holder's opt-out still applies. */
async function commitOptIn(context, transaction, { customer, optOuts, holderId }) {
  const storedOptOuts = optOuts.filter(({ exists }) => exists);
  const ownOptOuts = storedOptOuts.filter((optOut) =>
    [optOut.id, ...optOut.get('holderIds')].includes(holderId),
  );
  const isComplete = ownOptOuts.length === storedOptOuts.length;
  if (isComplete) await commitDecision(context, transaction, customer.id, true);
  for (const { ref } of ownOptOuts) transaction.delete(ref);
  return isComplete;
}

/**
 * Applies a decision made through an unsubscribe link to the address that it was sent to, and to its customer
 * if they still have that address. `context.gym` is null for a gym that no longer exists.
 */
export function setAddressConsent(context, { customerId, optOutId }, marketingConsent) {
  const { db, gym, now } = context;
  return db.runTransaction(async (transaction) => {
    const customer = await readDocument(db.collection('customers').doc(customerId), transaction);
    const optOuts = gym && customer ? await readOptOuts(context, transaction, customer) : [];
    const reference = getOptOutReference(context, optOutId);
    if (optOuts.some(({ id }) => id === optOutId)) {
      await (marketingConsent ? commitOptIn : commitOptOut)(context, transaction, {
        customer,
        optOuts,
        holderId: optOutId,
      });
    } else if (marketingConsent) {
      transaction.delete(reference);
    } else {
      transaction.set(reference, { createdAt: now, holderIds: [optOutId] });
    }
  });
}

export const getGymConsent = {
  access: 'user',
  schema: gymInputSchema,
  async handle(context, { gymId }) {
    const customer = await readLinkedCustomer(context, { gymId, userId: context.caller.uid });
    const gym = customer && (await readDocument(context.db.collection('gyms').doc(gymId)));
    if (!gym) return null;
    const [{ hasOptedOut, hasStoppedSms }] = await readRecipients(context, [{ customer }]);
    return { gymName: gym.name, marketingConsent: customer.marketingConsent && !hasOptedOut, hasStoppedSms };
  },
};

/** Records the caller's decision for `gymId`. Returns false if another holder's opt-out prevents consent. */
export async function setMemberConsent(callerContext, gymId, marketingConsent) {
  const { db, caller } = callerContext;
  const context = await createGymContext(callerContext, gymId);
  const holderId = getMarketingOptOutId(context, gymId, caller.uid);
  return db.runTransaction(async (transaction) => {
    const customer = await readLinkedCustomer(context, { gymId, userId: caller.uid }, transaction);
    assertReason(context.gym && customer, 'not_found');
    const decision = { customer, holderId, optOuts: await readOptOuts(context, transaction, customer) };
    if (marketingConsent) return commitOptIn(context, transaction, decision);
    await commitOptOut(context, transaction, decision);
    return true;
  });
}

export const setGymConsent = {
  access: 'user',
  schema: gymInputSchema.extend({ marketingConsent: z.boolean() }),
  rateLimit: { maxCount: 30, windowMinutes: 60 },
  async handle(context, { gymId, marketingConsent }) {
    assertReason(await setMemberConsent(context, gymId, marketingConsent), 'opt_out_not_own');
  },
};
