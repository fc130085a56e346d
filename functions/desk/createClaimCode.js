import { z } from 'zod';
import { DAY_MS } from '../domain/calendar.js';
import { encodeClaimCode } from '../domain/desk/claimCode.js';
import { customerRequestSchema } from '../domain/memberships/schemas.js';
import { assertReason } from '../domain/ReasonError.js';
import { readCustomerDocuments } from '../memberships/readAccount.js';
import { readGymDocument } from '../runtime/documents.js';
import { hashWithSecret } from '../runtime/hashWithSecret.js';

const LIFETIME_MS = 7 * DAY_MS;

/** A code is stored under its keyed hash, so a copy of the database reveals none. */
export function getClaimReference(context, code) {
  return context.db.collection('claimCodes').doc(hashWithSecret(context, 'claimCodeId', code));
}

function deriveCode(context, { customerId, requestId, expiresAt }) {
  const digest = hashWithSecret(context, 'claimCode', `${customerId}:${requestId}:${expiresAt}`);
  return encodeClaimCode(Buffer.from(digest, 'hex'));
}

/** Returns the customer's valid `{ code, expiresAt }`. With `replace`, it ends that code and makes another. */
export const createClaimCode = {
  access: 'owner',
  schema: customerRequestSchema.extend({ replace: z.boolean().default(false) }),
  handle: (context, { gymId, customerId, requestId, replace }) =>
    context.db.runTransaction(async (transaction) => {
      const customer = await readGymDocument(context, 'customers', customerId, transaction);
      assertReason(!customer.erasedAt, 'not_found');
      assertReason(!customer.userId, 'customer_already_linked');

      const claims = await readCustomerDocuments(context, transaction, 'claimCodes', customerId);
      const validClaim = claims.find(({ expiresAt }) => expiresAt > context.now);
      if (validClaim && (!replace || validClaim.requestId === requestId)) {
        return { code: deriveCode(context, validClaim), expiresAt: validClaim.expiresAt };
      }

      const expiresAt = context.now + LIFETIME_MS;
      const claim = { gymId, customerId, requestId, expiresAt, deleteAfter: new Date(expiresAt) };
      const code = deriveCode(context, claim);
      for (const { id } of claims) transaction.delete(context.db.collection('claimCodes').doc(id));
      transaction.create(getClaimReference(context, code), claim);
      return { code, expiresAt };
    }),
};
