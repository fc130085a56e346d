// Money has arrived: the buyer gets either the membership or the money back.
import { getTransaction } from '../domain/memberships/account.js';
import { rejectPayment, settleCheckout } from '../domain/memberships/checkout.js';
import { findPaymentRefusal } from '../domain/payments/findPaymentRefusal.js';
import { createGymContext } from '../runtime/createGymContext.js';
import { readDocument } from '../runtime/documents.js';
import { hashWithSecret } from '../runtime/hashWithSecret.js';
import { isDeletedUser } from '../runtime/isDeletedUser.js';
import { commitPayment, getOnlinePaymentReference } from './commitPayment.js';
import { sendSaleNotices } from './notices.js';
import { getRefundReference, queueRefund, submitRefund } from './providerRefunds.js';

function isPaidBy(payment, providerPaymentId) {
  return payment.paidAt !== null && payment.providerPaymentId === providerPaymentId;
}

function applyCharge(account, charge, ruleContext) {
  if (isPaidBy(getTransaction(account, charge.transactionId), charge.providerPaymentId)) return account;
  const reason = findPaymentRefusal(account, charge, ruleContext);
  if (reason) return rejectPayment(account, { ...charge, reason }, ruleContext);
  return settleCheckout(account, charge, ruleContext);
}

export async function applyPaymentSuccess(eventContext, onlinePayment, { paymentId, amountMinor, currency }) {
  const { id: transactionId, gymId, userId, payoutAccountId } = onlinePayment;
  const context = await createGymContext(eventContext, gymId);
  // Derived from paymentId, so that copies of the event share one refund.
  const refundId = hashWithSecret(context, 'automaticRefund', paymentId);

  const payment = await context.db.runTransaction(async (transaction) => {
    if (await readDocument(getRefundReference(context, refundId), transaction)) return null;
    const isBuyerDeleted = await isDeletedUser(context, userId, transaction);
    const charge = {
      transactionId,
      providerPaymentId: paymentId,
      amountMinor,
      currency,
      refundId,
      buyerId: userId,
      isBuyerDeleted,
    };
    const updatedPayment = await commitPayment(context, transaction, transactionId, (account, ruleContext) =>
      applyCharge(account, charge, ruleContext),
    );
    transaction.update(getOnlinePaymentReference(context, transactionId), { expiresAt: null });
    if (isPaidBy(updatedPayment, paymentId)) return updatedPayment;
    const request = { gymId, transactionId, paymentId, payoutAccountId, amountMinor, currency };
    queueRefund(context, transaction, { ...request, id: refundId, isAutomatic: true });
    return null;
  });

  if (payment) await sendSaleNotices(context, { membershipId: payment.membershipId, payment });
  else await submitRefund(context, refundId);
}
