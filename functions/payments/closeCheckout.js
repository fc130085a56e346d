// Ends a pending checkout without a payment: cancelled by the buyer, or expired.
import { z } from 'zod';
import { failCheckout } from '../domain/memberships/checkout.js';
import { assertReason } from '../domain/ReasonError.js';
import { idSchema } from '../domain/schemas.js';
import { createGymContext } from '../runtime/createGymContext.js';
import { readDocument } from '../runtime/documents.js';
import { runJobSteps } from '../runtime/jobSteps.js';
import { commitPayment, getOnlinePaymentReference } from './commitPayment.js';
import { callProvider } from './provider.js';

/** Fails the payment and cancels its membership, unless it has an outcome already. */
export async function failPayment(context, { id: transactionId, gymId }, reason) {
  const gymContext = await createGymContext(context, gymId);
  await context.db.runTransaction((transaction) =>
    commitPayment(gymContext, transaction, transactionId, (account, ruleContext) =>
      failCheckout(account, { transactionId, reason }, ruleContext),
    ),
  );
}

/** Returns false if a card was submitted, in which case an event will follow. */
async function closeSession(context, { sessionId, payoutAccountId }) {
  if (!sessionId) return true;
  const { isClosed } = await callProvider(context, 'closeCheckout', { sessionId, payoutAccountId });
  return isClosed;
}

export async function readOwnPayment(context, transactionId) {
  const payment = await readDocument(getOnlinePaymentReference(context, transactionId));
  assertReason(payment?.userId === context.caller.uid, 'not_found');
  return payment;
}

export const cancelCheckout = {
  access: 'user',
  schema: z.object({ transactionId: idSchema }),
  async handle(context, { transactionId }) {
    const payment = await readOwnPayment(context, transactionId);
    const isClosed = await closeSession(context, payment);
    if (isClosed) await failPayment(context, payment, 'cancelled');
    return { isClosed };
  },
};

// `expiresAt` stays set until the provider has answered, so a later run closes a session that this one could not.
async function expirePayment(context, payment) {
  await failPayment(context, payment, 'timed_out');
  await closeSession(context, payment);
  await getOnlinePaymentReference(context, payment.id).update({ expiresAt: null });
}

export const expireCheckouts = {
  intervalMinutes: 5,
  run(context) {
    const query = context.db.collection('onlinePayments').where('expiresAt', '<=', context.now);
    return runJobSteps(context, query, (payment) => expirePayment(context, payment));
  },
};
