// Carries a reserved refund through the provider. providerRefunds/{refundId} holds what the provider needs.
import { DAY_MS, MINUTE_MS } from '../domain/calendar.js';
import { releaseRefund, settleRefund } from '../domain/memberships/refunds.js';
import { createGymContext } from '../runtime/createGymContext.js';
import { forEachPage, readDocument, readDocuments } from '../runtime/documents.js';
import { commitPayment } from './commitPayment.js';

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

/** Records the provider's final `status` for the attempt `reference`. A repeat changes nothing. */
export function finishRefund(context, { reference, status }) {
  const { db, now, logger } = context;
  const query = db.collection('providerRefunds').where('reference', '==', reference).limit(1);
  return db.runTransaction(async (transaction) => {
    const [refund] = await readDocuments(query, transaction);
    if (refund?.status !== 'pending') return;
    const { id: refundId, gymId, transactionId } = refund;

    // No owner will repeat an automatic refund, so it is tried again under a new idempotency key.
    if (status === 'failed' && refund.isAutomatic) {
      logger.error(`The automatic refund with refundId=${refundId} failed and is retried in a day`);
      transaction.update(getRefundReference(context, refundId), {
        reference: `${refundId}_${now}`,
        retryAt: now + DAY_MS,
      });
      return;
    }

    const applyOutcome = status === 'succeeded' ? settleRefund : releaseRefund;
    await commitPayment(
      await createGymContext(context, gymId),
      transaction,
      transactionId,
      (account, ruleContext) => {
        const note = account.customer.erasedAt ? null : refund.note;
        return applyOutcome(account, { transactionId, refundId, note }, ruleContext);
      },
    );
    transaction.update(getRefundReference(context, refundId), { status, retryAt: null, note: null });
  });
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
    return forEachPage(query, async (refunds) => {
      for (const { id } of refunds) await submitRefund(context, id);
    });
  },
};
