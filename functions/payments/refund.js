// Refunds an online payment: reserve the amount, call the provider outside the transaction, then settle.
import { isDeskPayment, reserveRefund } from '../domain/memberships/refunds.js';
import { noteSchema, positiveAmountSchema } from '../domain/memberships/schemas.js';
import { assertReason } from '../domain/ReasonError.js';
import { gymRequestSchema, idSchema } from '../domain/schemas.js';
import { getRuleContext } from '../memberships/commitCustomer.js';
import { readDocument, readGymDocument } from '../runtime/documents.js';
import { runOnce } from '../runtime/runOnce.js';
import { commitPayment, getOnlinePaymentReference } from './commitPayment.js';
import { assertPaymentsEnabled } from './provider.js';
import { queueRefund, submitRefund } from './providerRefunds.js';

async function reserveOnlineRefund(context, transaction, { transactionId, amountMinor, note }) {
  const payment = await readGymDocument(context, 'transactions', transactionId, transaction);
  assertReason(!isDeskPayment(payment), 'not_online_payment');
  // The payment's own account, which after a transfer is no longer the gym's.
  const { payoutAccountId } = await readDocument(getOnlinePaymentReference(context, transactionId));
  const refundId = getRuleContext(context).createId();
  await commitPayment(context, transaction, transactionId, (account, ruleContext) =>
    reserveRefund(account, { transactionId, refundId, amountMinor }, ruleContext),
  );
  const { gymId, providerPaymentId: paymentId, currency } = payment;
  const request = { gymId, transactionId, paymentId, payoutAccountId, amountMinor, currency };
  queueRefund(context, transaction, { ...request, id: refundId, isAutomatic: false, note });
  return refundId;
}

/** Returns `{ status: 'succeeded' | 'pending' }`. */
export const refund = {
  access: 'owner',
  schema: gymRequestSchema.extend({
    transactionId: idSchema,
    amountMinor: positiveAmountSchema,
    note: noteSchema,
  }),
  async handle(context, input) {
    assertPaymentsEnabled(context);
    const refundId = await runOnce(context, input.requestId, (transaction) =>
      reserveOnlineRefund(context, transaction, input),
    );
    const status = await submitRefund(context, refundId);
    assertReason(status !== 'failed', 'refund_failed');
    return { status };
  },
};
