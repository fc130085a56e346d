import { z } from 'zod';
import { createCustomerDetails } from '../domain/customers/details.js';
import { createAccount } from '../domain/memberships/account.js';
import { startCheckout } from '../domain/memberships/checkout.js';
import { sellMembership } from '../domain/memberships/sale.js';
import { qrTokenSchema } from '../domain/memberships/schemas.js';
import { amountMinorSchema, currencySchema } from '../domain/money.js';
import { CHECKOUT_TIMEOUT_MS } from '../domain/payments/checkoutWindow.js';
import { assertReason } from '../domain/ReasonError.js';
import { dateSchema, idSchema } from '../domain/schemas.js';
import { endDateFor } from '../domain/terms.js';
import { commitAccount, getRuleContext } from '../memberships/commitCustomer.js';
import { readAccount } from '../memberships/readAccount.js';
import { EMPTY_ACCOUNT } from '../memberships/writeAccount.js';
import { setMemberConsent } from '../reminders/consent.js';
import { readDocument } from '../runtime/documents.js';
import { runOnce } from '../runtime/runOnce.js';
import { offerSchema, readOffer } from './checkoutOffer.js';
import { getOnlinePaymentReference } from './commitPayment.js';
import { sendSaleNotices } from './notices.js';
import { openSession } from './openSession.js';
import { getPayoutAccountReference } from './payouts.js';
import { assertAppLink, returnUrlSchema } from './provider.js';

const checkoutSchema = offerSchema.extend({
  requestId: idSchema,
  qrToken: qrTokenSchema,
  startDate: dateSchema,
  // What the buyer saw. The server prices the purchase itself and refuses if the two differ.
  expected: z.object({ totalMinor: amountMinorSchema, currency: currencySchema, endDate: dateSchema }),
  marketingConsent: z.boolean().default(false),
  returnUrl: returnUrlSchema,
});

function assertOfferMatches({ gym, plan, totalMinor, minStartDate, maxStartDate }, { startDate, expected }) {
  assertReason(minStartDate <= startDate && startDate <= maxStartDate, 'start_date_unavailable');
  const isSamePrice = expected.totalMinor === totalMinor && expected.currency === gym.currency;
  assertReason(isSamePrice && expected.endDate === endDateFor(startDate, plan), 'offer_changed');
}

async function createBuyerAccount(context, transaction) {
  const { db, gym, caller, now } = context;
  const user = await readDocument(db.collection('users').doc(caller.uid), transaction);
  assertReason(user, 'sign_in_required');
  const contact = { name: user.displayName, email: user.email, phone: user.phone };
  const details = createCustomerDetails(contact, { countryCode: gym.countryCode, now });
  return createAccount({ details: { ...details, userId: user.id } }, getRuleContext(context));
}

/** Stores the membership and, unless it is free, its pending payment. Returns their ids. */
async function recordPurchase(callerContext, transaction, input) {
  const offer = await readOffer(callerContext, input, transaction);
  assertOfferMatches(offer, input);
  const { gym, plan, customer } = offer;
  const context = { ...callerContext, gym };
  const ruleContext = getRuleContext(context);
  const { payoutAccountId } = await readDocument(getPayoutAccountReference(context, gym.id), transaction);
  const before = customer ? await readAccount(context, transaction, customer.id) : EMPTY_ACCOUNT;
  const account = customer ? before : await createBuyerAccount(context, transaction);

  const membershipId = ruleContext.createId();
  const sale = { plan, membershipId, qrToken: input.qrToken, startDate: input.startDate, source: 'online' };
  if (offer.totalMinor === 0) {
    await commitAccount(context, transaction, before, sellMembership(account, sale, ruleContext));
    return { membershipId, transactionId: null };
  }

  const transactionId = ruleContext.createId();
  await commitAccount(
    context,
    transaction,
    before,
    startCheckout(account, { ...sale, transactionId }, ruleContext),
  );
  transaction.create(getOnlinePaymentReference(context, transactionId), {
    gymId: gym.id,
    userId: context.caller.uid,
    payoutAccountId,
    sessionId: null,
    url: null,
    expiresAt: context.now + CHECKOUT_TIMEOUT_MS,
  });
  return { membershipId, transactionId };
}

/** Returns `{ membershipId, transactionId, url }`. The last two are null for a free plan. */
export const createCheckout = {
  access: 'user',
  schema: checkoutSchema,
  rateLimit: { maxCount: 20, windowMinutes: 60 },
  async handle(context, input) {
    assertAppLink(context, input.returnUrl);
    const ids = await runOnce(context, input.requestId, (transaction) =>
      recordPurchase(context, transaction, input),
    );
    if (input.marketingConsent) await setMemberConsent(context, input.gymId, true);
    if (ids.transactionId)
      return { ...ids, url: await openSession(context, ids.transactionId, input.returnUrl) };
    await sendSaleNotices(context, { membershipId: ids.membershipId, payment: null });
    return { ...ids, url: null };
  },
};
