// The provider's webhook. Events come late, twice and out of order, so every handler is idempotent.
import { GrpcStatus } from 'firebase-admin/firestore';
import { DAY_MS, MINUTE_MS } from '../domain/calendar.js';
import { paymentEventSchema } from '../ports/payments.js';
import { readDocument } from '../runtime/documents.js';
import { hashWithSecret } from '../runtime/hashWithSecret.js';
import { applyPaymentSuccess } from './applyPaymentSuccess.js';
import { failPayment } from './closeCheckout.js';
import { getOnlinePaymentReference } from './commitPayment.js';
import { applyPayoutUpdate } from './payouts.js';
import { finishRefund } from './providerRefunds.js';

const EVENT_LEASE_MS = MINUTE_MS;
const EVENT_RETENTION_MS = 400 * DAY_MS;

async function applyCheckoutEvent(context, event) {
  const payment = await readDocument(getOnlinePaymentReference(context, event.reference));
  if (!payment) context.logger.error(`No checkout matches the event with reference=${event.reference}`);
  else if (event.type === 'payment_succeeded') await applyPaymentSuccess(context, payment, event);
  else await failPayment(context, payment, 'declined');
}

const EVENT_HANDLERS = {
  payment_succeeded: applyCheckoutEvent,
  payment_failed: applyCheckoutEvent,
  refund_succeeded: (context, { reference }) => finishRefund(context, { reference, status: 'succeeded' }),
  refund_failed: (context, { reference }) => finishRefund(context, { reference, status: 'failed' }),
  payout_updated: applyPayoutUpdate,
};

async function createIfAbsent(reference, fields) {
  try {
    await reference.create(fields);
    return true;
  } catch (error) {
    if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
    return false;
  }
}

/** Returns false while another request is applying a copy of `event`, so that copies do not contend for locks. */
async function applyEvent(context, event) {
  const { db, now } = context;
  const reference = db
    .collection('paymentEvents')
    .doc(hashWithSecret(context, 'paymentEvent', event.eventId));
  const record = {
    ...event,
    receivedAt: now,
    isApplied: false,
    deleteAfter: new Date(now + EVENT_RETENTION_MS),
  };
  if (!(await createIfAbsent(reference, record))) {
    const { isApplied, receivedAt } = await readDocument(reference);
    if (isApplied || now < receivedAt + EVENT_LEASE_MS) return isApplied;
  }
  await EVENT_HANDLERS[event.type](context, event);
  await reference.update({ isApplied: true });
  return true;
}

/** The provider sends an event again until the answer has status 200. */
export const paymentEvent = {
  async handle(context, { method, rawBody, headers }, response) {
    if (!context.ports.payments) return response.sendStatus(404);
    if (method !== 'POST') return response.sendStatus(405);
    const event = rawBody && (await context.ports.payments.paymentEvent({ rawBody, headers }));
    if (!event) return response.sendStatus(400);
    if (event.type === 'ignored') return response.sendStatus(200);
    const { data: validEvent, error } = paymentEventSchema.safeParse(event);
    if (error) {
      context.logger.error(
        `payments.paymentEvent returned an invalid event with eventId=${event.eventId}`,
        error,
      );
      return response.sendStatus(400);
    }
    const isApplied = await applyEvent(context, validEvent);
    return response.sendStatus(isApplied ? 200 : 409);
  },
};
