// Carries a reserved refund through the provider. providerRefunds/{refundId} holds what the provider needs.
import { DAY_MS, MINUTE_MS } from '../domain/calendar.js';
import { failRefund, reopenRefund, settleRefund } from '../domain/memberships/refunds.js';
import { createGymContext } from '../runtime/createGymContext.js';
import { readDocument, readDocuments } from '../runtime/documents.js';
import { runJobSteps } from '../runtime/jobSteps.js';
import { commitPayment } from './commitPayment.js';
import { sendRefundFailureNotice } from './notices.js';

const RECONCILE_DELAY_MS = 5 * MINUTE_MS;

export function getRefundReference({ db }, refundId) {
  return db.collection('providerRefunds').doc(refundId);
}

/**
 * `refund` is `{ id, gymId, transactionId, paymentId, payoutAccountId, amountMinor, currency, isAutomatic,
 * note? }`. An automatic refund returns money that bought nothing. `note` is kept until the refund has finished.
 */
export function queueRefund(context, transaction, { id, note = null, ...refund }) {
  const state = { reference: id, status: 'pending', retryAt: context.now + RECONCILE_DELAY_MS };
  transaction.create(getRefundReference(context, id), { ...refund, ...state, note });
}

/** Returns the `rule` for the customer's account and the `changes` to `refund` that follow from `status`. */
function getRefundTransition({ now }, refund, status) {
  const finalChanges = { status, retryAt: null, note: null };
  if (status === 'succeeded') return { rule: settleRefund, changes: finalChanges };
  if (!refund.isAutomatic) return { rule: failRefund, changes: finalChanges };
  // No owner will repeat an automatic refund, so it is tried again under a new idempotency key.
  const retryChanges = { status: 'pending', reference: `${refund.id}_${now}`, retryAt: now + DAY_MS };
  return { rule: reopenRefund, changes: retryChanges };
}

async function commitRefundStatus(context, transaction, refund, status) {
  const { id: refundId, gymId, transactionId, note } = refund;
  const { rule, changes } = getRefundTransition(context, refund, status);
  const gymContext = await createGymContext(context, gymId);
  await commitPayment(gymContext, transaction, transactionId, (account, ruleContext) =>
    rule(account, { transactionId, refundId, note }, ruleContext),
  );
  transaction.update(getRefundReference(context, refundId), changes);
}

/**
 * Records the provider's `status` for the attempt `reference`. A bank can return a refund days after it
 * succeeded, so 'failed' overrides 'succeeded' in whichever order they arrive. A repeat changes nothing.
 */
export async function finishRefund(context, { reference, status }) {
  const { db, logger } = context;
  const query = db.collection('providerRefunds').where('reference', '==', reference).limit(1);
  const refund = await db.runTransaction(async (transaction) => {
    const [storedRefund] = await readDocuments(query, transaction);
    const isChange = storedRefund && storedRefund.status !== status && storedRefund.status !== 'failed';
    if (isChange) await commitRefundStatus(context, transaction, storedRefund, status);
    return storedRefund;
  });
  if (!refund || status !== 'failed') return;
  logger.error(`The refund with refundId=${refund.id} isAutomatic=${refund.isAutomatic} failed`);
  await sendRefundFailureNotice(context, refund);
}

/** Sends a queued refund and returns its status. An unknown outcome stays pending for reconcileRefunds. */
export async function submitRefund(context, refundId) {
  const refund = await readDocument(getRefundReference(context, refundId));
  if (refund.status !== 'pending') return refund.status;
  const { reference, paymentId, payoutAccountId, amountMinor, currency } = refund;
  try {
    const { status } = await context.ports.payments.refund({
      reference,
      paymentId,
      payoutAccountId,
      amountMinor,
      currency,
    });
    if (status !== 'pending') await finishRefund(context, { reference, status });
    return status;
  } catch (error) {
    context.logger.error(`The refund with refundId=${refundId} has an unknown outcome`, error);
    return 'pending';
  }
}

export const reconcileRefunds = {
  intervalMinutes: 15,
  run(context) {
    const query = context.db.collection('providerRefunds').where('retryAt', '<=', context.now);
    return runJobSteps(context, query, ({ id }) => submitRefund(context, id));
  },
};
