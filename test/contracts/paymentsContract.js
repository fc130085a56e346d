// What every adapter of functions/ports/payments.js must do. Run it against the provider's test mode.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { paymentEventSchema } from '../../functions/ports/payments.js';

const RETURN_URL = 'https://gymnook.example/return';
const PRICE = { amountMinor: 4900, currency: 'USD' };

/**
 * `payoutAccountId` is an active test account. `submitCard(session, { isAccepted })` and
 * `finishOnboarding({ payoutAccountId, url })` complete a hosted page and resolve to the webhook request
 * `{ rawBody, headers }` that the provider then sends.
 */
export function definePaymentsContract(adapterName, { port, payoutAccountId, submitCard, finishOnboarding }) {
  async function createSession(reference = randomUUID()) {
    const page = { description: 'Monthly', language: 'en', returnUrl: RETURN_URL, cancelUrl: RETURN_URL };
    const session = await port.createCheckout({ ...PRICE, ...page, reference, payoutAccountId });
    return { ...session, reference, payoutAccountId };
  }

  async function readEvent(request) {
    return paymentEventSchema.parse(await port.paymentEvent(request));
  }

  function createPayoutAccount(reference) {
    return port.createPayoutAccount({ reference, countryCode: 'US', currency: 'USD' });
  }

  describe(`payments contract: ${adapterName}`, () => {
    test('one reference gives one payout account', async () => {
      const reference = randomUUID();
      assert.deepEqual(await createPayoutAccount(reference), await createPayoutAccount(reference));
    });

    test('finished onboarding gives a payout_updated event for that account', async () => {
      const account = await createPayoutAccount(randomUUID());
      const link = await port.createOnboardingLink({ ...account, returnUrl: RETURN_URL });
      const event = await readEvent(await finishOnboarding({ ...account, ...link }));
      assert.deepEqual([event.type, event.payoutAccountId], ['payout_updated', account.payoutAccountId]);
    });

    test('one reference gives one hosted payment page', async () => {
      const session = await createSession();
      assert.match(session.url, /^https?:\/\//);
      assert.deepEqual(await createSession(session.reference), session);
    });

    test('an accepted card gives payment_succeeded with the reference and amount', async () => {
      const session = await createSession();
      const { type, reference, amountMinor, currency } = await readEvent(
        await submitCard(session, { isAccepted: true }),
      );
      assert.deepEqual(
        { type, reference, amountMinor, currency },
        { type: 'payment_succeeded', reference: session.reference, ...PRICE },
      );
    });

    test('a declined card gives payment_failed', async () => {
      const session = await createSession();
      const event = await readEvent(await submitCard(session, { isAccepted: false }));
      assert.deepEqual([event.type, event.reference], ['payment_failed', session.reference]);
    });

    test('an event whose body was altered is null', async () => {
      const { rawBody, headers } = await submitCard(await createSession(), { isAccepted: true });
      assert.equal(await port.paymentEvent({ rawBody: Buffer.from(`${rawBody} `), headers }), null);
    });

    test('an open session can be closed repeatedly', async () => {
      const session = await createSession();
      assert.deepEqual(await port.closeCheckout(session), { isClosed: true });
      assert.deepEqual(await port.closeCheckout(session), { isClosed: true });
    });

    test('a paid session cannot be closed', async () => {
      const session = await createSession();
      await submitCard(session, { isAccepted: true });
      assert.deepEqual(await port.closeCheckout(session), { isClosed: false });
    });

    test('repeating a full refund under one reference does not fail as a second refund would', async () => {
      const { paymentId } = await readEvent(await submitCard(await createSession(), { isAccepted: true }));
      const request = { ...PRICE, reference: randomUUID(), paymentId, payoutAccountId };
      await port.refund(request);
      assert.match((await port.refund(request)).status, /^(succeeded|pending)$/);
    });
  });
}
