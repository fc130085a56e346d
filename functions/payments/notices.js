// The notices about an online payment, each sent once: the buyer's receipt, and the owner's sale or failed refund.
import { sendNotice } from '../deliveries/sendNotice.js';
import { formatDate } from '../domain/format.js';
import { formatMoney } from '../domain/money.js';
import { isolateValue } from '../domain/textDirection.js';
import { readDocument } from '../runtime/documents.js';

function composeReceipt(payment, t, language) {
  const { receiptNumber, gymName, gymAddress, planName, sale, currency } = payment;
  const formatLine = (label, amountMinor) => `${label}: ${formatMoney(amountMinor, currency, language)}`;
  const [date, startDate, endDate] = [payment.date, sale.startDate, sale.endDate].map((value) =>
    formatDate(value, language, 'long'),
  );
  const lines = [
    t('payments.receipt.heading', { receiptNumber, date }),
    isolateValue(gymName, language),
    isolateValue(gymAddress ?? '', language),
    '',
    formatLine(isolateValue(planName, language), sale.priceMinor),
    ...(sale.joiningFeeMinor > 0 ? [formatLine(t('payments.receipt.joiningFee'), sale.joiningFeeMinor)] : []),
    formatLine(t('payments.receipt.paid'), payment.amountMinor),
    '',
    t('payments.receipt.term', { startDate, endDate }),
  ];
  return { title: t('payments.receipt.title', { gymName }), body: lines.join('\n') };
}

function composeRefundFailure({ amountMinor, currency, isAutomatic }, t, language) {
  const amount = formatMoney(amountMinor, currency, language);
  const body = isAutomatic
    ? t('payments.refundFailure.automaticBody', { amount })
    : t('payments.refundFailure.body', { amount });
  return { title: t('payments.refundFailure.title'), body };
}

/** `payment` is the succeeded transaction, or null for a free plan, which has no receipt. */
export async function sendSaleNotices(context, { membershipId, payment }) {
  const { db } = context;
  const { gymId, customerId, customerName, plan } = await readDocument(
    db.collection('memberships').doc(membershipId),
  );
  const { ownerId } = await readDocument(db.collection('gyms').doc(gymId));
  if (ownerId) {
    await sendNotice(context, {
      userId: ownerId,
      topic: 'sales',
      dedupeKey: `sale:${membershipId}`,
      path: payment ? `/transactions/${payment.id}` : `/customers/${customerId}`,
      compose: (t) => ({
        title: t('payments.sale.title'),
        body: t('payments.sale.body', { customerName, planName: plan.name }),
      }),
    });
  }
  if (payment?.memberUserId) {
    await sendNotice(context, {
      userId: payment.memberUserId,
      topic: 'receipt',
      dedupeKey: `receipt:${payment.id}`,
      path: `/pass/${membershipId}`,
      compose: (t, language) => composeReceipt(payment, t, language),
    });
  }
}

/** `refund` is a providerRefunds document. */
export async function sendRefundFailureNotice(context, refund) {
  const { ownerId } = await readDocument(context.db.collection('gyms').doc(refund.gymId));
  if (!ownerId) return;
  await sendNotice(context, {
    userId: ownerId,
    topic: 'alert',
    dedupeKey: `refundFailure:${refund.id}`,
    path: `/transactions/${refund.transactionId}`,
    compose: (t, language) => composeRefundFailure(refund, t, language),
  });
}
