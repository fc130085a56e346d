import { qrTokenSchema } from '../domain/memberships/schemas.js';
import { assertReason } from '../domain/ReasonError.js';
import { gymRequestSchema, idSchema } from '../domain/schemas.js';
import { commitCheckIn, commitUndoCheckIn } from '../memberships/commitVisit.js';
import { buildCustomerQuery } from '../memberships/readAccount.js';
import { readDocument, readDocuments, readGymDocument } from '../runtime/documents.js';
import { hashWithSecret } from '../runtime/hashWithSecret.js';
import { runOnce } from '../runtime/runOnce.js';

const VISIT_ID_LENGTH = 32;

// Another gym's pass, a reissued pass and an unknown code are indistinguishable.
async function readPassHolderId({ db, gym }, qrToken) {
  const query = db.collection('memberships').where('gymId', '==', gym.id).where('qrToken', '==', qrToken);
  const [membership] = await readDocuments(query.select('customerId').limit(1));
  assertReason(membership, 'pass_not_recognised');
  return membership.customerId;
}

async function readLatestVisit(context, customerId) {
  const [visit] = await readDocuments(
    buildCustomerQuery(context, 'visits', customerId).orderBy('at', 'desc').limit(1),
  );
  return visit;
}

async function describeEarlierVisit(context, visit) {
  const customer = await readGymDocument(context, 'customers', visit.customerId);
  const term = customer.terms.find(({ membershipId }) => membershipId === visit.membershipId) ?? null;
  return { reason: null, cause: null, date: null, term, customer, visitId: visit.id };
}

/** Returns decideAdmission()'s fields with `customer` and, if they are inside, the `visitId` to undo. */
export const checkIn = {
  access: 'owner',
  schema: gymRequestSchema
    .extend({ qrToken: qrTokenSchema.optional(), customerId: idSchema.optional() })
    .refine(({ qrToken, customerId }) => Boolean(qrToken) !== Boolean(customerId)),
  async handle(context, input) {
    const customerId = input.customerId ?? (await readPassHolderId(context, input.qrToken));
    // Derived from `requestId`, so that a retry recognises its own visit and is not refused as a second one.
    const visitId = hashWithSecret(context, 'visit', `${customerId}:${input.requestId}`).slice(
      0,
      VISIT_ID_LENGTH,
    );
    const visitReference = context.db.collection('visits').doc(visitId);
    return context.db.runTransaction(async (transaction) => {
      const earlierVisit = await readDocument(visitReference, transaction);
      if (earlierVisit) return describeEarlierVisit(context, earlierVisit);
      const { customer, admission, visit } = await commitCheckIn(context, transaction, {
        customerId,
        visitId,
      });
      const isRepeat = admission.reason === 'already_checked_in';
      const latestVisit = isRepeat ? await readLatestVisit(context, customerId) : visit;
      return { ...admission, customer, visitId: latestVisit?.id ?? null };
    });
  },
};

export const undoCheckIn = {
  access: 'owner',
  schema: gymRequestSchema.extend({ visitId: idSchema }),
  handle: (context, { requestId, visitId }) =>
    runOnce(context, requestId, async (transaction) => {
      await commitUndoCheckIn(context, transaction, visitId);
    }),
};
