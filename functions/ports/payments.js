// The payments port. docs/adapters.md describes it; test/contracts/paymentsContract.js checks an adapter.
//
// Every `reference` is an idempotency key: a repeated call returns the same object and moves no more money.
//
//   createPayoutAccount({ reference, countryCode, currency }) -> { payoutAccountId }
//   createOnboardingLink({ payoutAccountId, returnUrl })      -> { url }
//   createCheckout({ reference, payoutAccountId, amountMinor, currency, description, language, returnUrl,
//                    cancelUrl })                             -> { sessionId, url }
//   closeCheckout({ sessionId, payoutAccountId })             -> { isClosed }, false once a card was submitted
//   refund({ reference, paymentId, payoutAccountId, amountMinor, currency })
//                                                             -> { status: 'succeeded' | 'pending' | 'failed' }
//   paymentEvent({ rawBody, headers })                        -> an event, or null if the signature is wrong
//
// A method that throws has an unknown outcome, and may be called again with the same arguments.
import { z } from 'zod';
import { idSchema } from '../domain/schemas.js';

const baseEventSchema = z.object({ eventId: z.string().min(1) });

export const paymentEventSchema = z.discriminatedUnion('type', [
  baseEventSchema.extend({
    type: z.literal('payment_succeeded'),
    reference: idSchema,
    paymentId: z.string().min(1),
    amountMinor: z.int().positive(),
    currency: z.string().length(3).toUpperCase(),
  }),
  baseEventSchema.extend({
    type: z.enum(['payment_failed', 'refund_succeeded', 'refund_failed']),
    reference: idSchema,
  }),
  baseEventSchema.extend({
    type: z.literal('payout_updated'),
    payoutAccountId: z.string().min(1),
    status: z.enum(['pending', 'active', 'restricted']),
    occurredAt: z.number(),
  }),
  baseEventSchema.extend({ type: z.literal('ignored') }),
]);
