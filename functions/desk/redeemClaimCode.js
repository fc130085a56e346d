import { readLinkedCustomer } from '../accounts/readLinkedCustomer.js';
import { mergeCustomers } from '../customers/mergeCustomers.js';
import { claimFormSchema } from '../domain/desk/claimCode.js';
import { addEvent, updateCustomer } from '../domain/memberships/account.js';
import { assertReason } from '../domain/ReasonError.js';
import { idSchema } from '../domain/schemas.js';
import { commitCustomer } from '../memberships/commitCustomer.js';
import { readDocument } from '../runtime/documents.js';
import { enforceRateLimit } from '../runtime/enforceRateLimit.js';
import { runOnce } from '../runtime/runOnce.js';
import { getClaimReference } from './createClaimCode.js';

const ACCOUNT_ATTEMPT_LIMIT = { maxCount: 10, windowMinutes: 15 };
// High enough for a gym whose members all claim their records on its Wi-Fi in one evening.
const ADDRESS_ATTEMPT_LIMIT = { maxCount: 300, windowMinutes: 60 };

// Previews and redemptions share these counters, since either one tests a guess.
async function countAttempt(context) {
  await enforceRateLimit(context, `claimAccount:${context.caller.uid}`, ACCOUNT_ATTEMPT_LIMIT);
  await enforceRateLimit(context, `claimAddress:${context.caller.ip}`, ADDRESS_ATTEMPT_LIMIT);
}

async function readClaim(context, code, transaction) {
  const { db, now } = context;
  const claim = await readDocument(getClaimReference(context, code), transaction);
  assertReason(claim && claim.expiresAt > now, 'claim_code_invalid');
  const [gym, customer] = await Promise.all([
    readDocument(db.collection('gyms').doc(claim.gymId)),
    readDocument(db.collection('customers').doc(claim.customerId), transaction),
  ]);
  assertReason(gym && customer && !customer.erasedAt && !customer.userId, 'claim_code_invalid');
  return { gym, customer };
}

/** Names the record behind a code, so that the member can confirm it is theirs before linking. */
export const previewClaimCode = {
  access: 'user',
  schema: claimFormSchema,
  async handle(context, { code }) {
    await countAttempt(context);
    const { gym, customer } = await readClaim(context, code);
    return { gymName: gym.name, customerName: customer.name };
  },
};

async function linkCustomer(context, transaction, customerId) {
  const userId = context.caller.uid;
  const linkedCustomer = await readLinkedCustomer(context, { gymId: context.gym.id, userId }, transaction);
  if (linkedCustomer) {
    return mergeCustomers(context, transaction, { keptId: customerId, removedId: linkedCustomer.id, userId });
  }
  return commitCustomer(context, transaction, customerId, (account, ruleContext) =>
    addEvent(updateCustomer(account, { userId }), { type: 'account_linked' }, ruleContext),
  );
}

export const redeemClaimCode = {
  access: 'user',
  schema: claimFormSchema.extend({ requestId: idSchema }),
  async handle(context, { code, requestId }) {
    await countAttempt(context);
    return runOnce(context, requestId, async (transaction) => {
      const { gym, customer } = await readClaim(context, code, transaction);
      await linkCustomer({ ...context, gym }, transaction, customer.id);
      transaction.delete(getClaimReference(context, code));
      return { gymId: gym.id };
    });
  },
};
