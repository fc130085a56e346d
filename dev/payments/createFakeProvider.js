// A payment provider for development and tests. Like a real one, it reaches the server only by signed events.
// Several processes build it, so its state is in the emulator's fakeProvider collection.
import { createHmac, randomUUID } from 'node:crypto';
import { readDocument } from '../../functions/runtime/documents.js';

const SIGNING_KEY = 'a-public-key-for-the-fake-provider-only';
const SIGNATURE_HEADER = 'x-fake-signature';

export const TEST_CARDS = [
  { number: '4242 4242 4242 4242', label: 'Succeeds', isAccepted: true, refundStatus: 'succeeded' },
  { number: '4000 0000 0000 0002', label: 'Is declined', isAccepted: false },
  {
    number: '4000 0000 0000 0077',
    label: 'Answers late',
    isAccepted: true,
    isLate: true,
    refundStatus: 'pending',
  },
  { number: '4000 0000 0000 5126', label: 'Cannot be refunded', isAccepted: true, refundStatus: 'failed' },
];

function signBody(body) {
  return createHmac('sha256', SIGNING_KEY).update(body).digest('hex');
}

export function createFakeProvider({ db, clock, settings, devServerUrl }) {
  const getReference = (id) => db.collection('fakeProvider').doc(id);
  const readObject = (id) => readDocument(getReference(id));

  async function createOnce(id, fields) {
    const existingObject = await readObject(id);
    if (!existingObject) await getReference(id).set(fields);
    return existingObject ?? fields;
  }

  /** Moves an open session to `changes.status`. Returns the session as it was before. */
  function endSession(sessionId, changes) {
    return db.runTransaction(async (transaction) => {
      const session = await readDocument(getReference(sessionId), transaction);
      if (session.status === 'open') transaction.update(getReference(sessionId), changes);
      return session;
    });
  }

  const port = {
    async createPayoutAccount({ reference, countryCode, currency }) {
      const payoutAccountId = `account_${reference}`;
      await createOnce(payoutAccountId, { countryCode, currency, changedAt: 0 });
      return { payoutAccountId };
    },
    async createOnboardingLink({ payoutAccountId, returnUrl }) {
      await getReference(payoutAccountId).update({ returnUrl });
      return { url: `${devServerUrl}/dev/onboarding/${payoutAccountId}` };
    },
    async createCheckout(checkout) {
      const sessionId = `session_${checkout.reference}`;
      await createOnce(sessionId, { ...checkout, status: 'open' });
      return { sessionId, url: `${devServerUrl}/dev/pay/${sessionId}` };
    },
    async closeCheckout({ sessionId }) {
      const { status } = await endSession(sessionId, { status: 'closed' });
      return { isClosed: status !== 'submitted' };
    },
    async refund({ reference, paymentId, payoutAccountId, amountMinor, currency }) {
      const refundId = `refund_${reference}`;
      // A pending refund has succeeded by the time that it is asked about again.
      if ((await readObject(refundId))?.status === 'pending')
        await getReference(refundId).update({ status: 'succeeded' });
      const { refundStatus } = await readObject(paymentId);
      const { status } = await createOnce(refundId, {
        paymentId,
        payoutAccountId,
        amountMinor,
        currency,
        status: refundStatus,
      });
      return { status };
    },
    async paymentEvent({ rawBody, headers }) {
      return headers[SIGNATURE_HEADER] === signBody(rawBody) ? JSON.parse(rawBody) : null;
    },
  };

  /** Submits `card` on the payment page. Returns the event to deliver, or null if the session has ended. */
  async function submitCard(sessionId, card) {
    const { status, reference, amountMinor, currency } = await endSession(sessionId, { status: 'submitted' });
    if (status !== 'open') return null;
    if (!card.isAccepted) return { eventId: randomUUID(), type: 'payment_failed', reference };
    const paymentId = `payment_${reference}`;
    await createOnce(paymentId, { refundStatus: card.refundStatus });
    return { eventId: randomUUID(), type: 'payment_succeeded', reference, paymentId, amountMinor, currency };
  }

  /** Changes a payout account's status and returns the event to deliver. */
  async function setPayoutStatus(payoutAccountId, status) {
    // The dev clock can move backwards; a provider's own clock does not.
    const occurredAt = Math.max(clock.now(), (await readObject(payoutAccountId)).changedAt + 1);
    await getReference(payoutAccountId).update({ changedAt: occurredAt });
    return { eventId: randomUUID(), type: 'payout_updated', payoutAccountId, status, occurredAt };
  }

  function signEvent(event) {
    const rawBody = Buffer.from(JSON.stringify(event));
    return {
      rawBody,
      headers: { 'content-type': 'application/json', [SIGNATURE_HEADER]: signBody(rawBody) },
    };
  }

  /** Posts `event` to the webhook and returns the response status. */
  async function deliverEvent(event) {
    const { rawBody, headers } = signEvent(event);
    const response = await fetch(`${settings.apiUrl}/paymentEvent`, {
      method: 'POST',
      headers,
      body: rawBody,
    });
    return response.status;
  }

  return { port, readObject, submitCard, setPayoutStatus, signEvent, deliverEvent };
}
