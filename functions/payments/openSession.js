// The provider's hosted payment page of a pending checkout.
import { z } from 'zod';
import { assertReason } from '../domain/ReasonError.js';
import { idSchema } from '../domain/schemas.js';
import { readDocument } from '../runtime/documents.js';
import { failPayment, readOwnPayment } from './closeCheckout.js';
import { getOnlinePaymentReference } from './commitPayment.js';
import { assertAppLink, callProvider, returnUrlSchema } from './provider.js';

function buildReturnUrl(appLink, transactionId, outcome) {
  const url = new URL(appLink);
  url.search = new URLSearchParams({ transactionId, outcome });
  return url.href;
}

/** Returns the page's URL, creating the session on first use. If the provider is down, the checkout fails. */
export async function openSession(context, transactionId, appLink) {
  const { db, caller } = context;
  const payment = await readOwnPayment(context, transactionId);
  const [{ status, amountMinor, currency, gymName, planName }, { language }] = await Promise.all([
    readDocument(db.collection('transactions').doc(transactionId)),
    readDocument(db.collection('users').doc(caller.uid)),
  ]);
  assertReason(status === 'pending', 'checkout_closed');
  if (payment.url) return payment.url;

  try {
    const { sessionId, url } = await callProvider(context, 'createCheckout', {
      reference: transactionId,
      payoutAccountId: payment.payoutAccountId,
      amountMinor,
      currency,
      description: `${gymName} · ${planName}`,
      language,
      returnUrl: buildReturnUrl(appLink, transactionId, 'submitted'),
      cancelUrl: buildReturnUrl(appLink, transactionId, 'closed'),
    });
    await getOnlinePaymentReference(context, transactionId).update({ sessionId, url });
    return url;
  } catch (error) {
    await failPayment(context, payment, 'provider_unavailable');
    throw error;
  }
}

export const resumeCheckout = {
  access: 'user',
  schema: z.object({ transactionId: idSchema, returnUrl: returnUrlSchema }),
  async handle(context, { transactionId, returnUrl }) {
    assertAppLink(context, returnUrl);
    return { transactionId, url: await openSession(context, transactionId, returnUrl) };
  },
};
