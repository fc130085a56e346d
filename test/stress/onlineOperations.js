// Checkouts, provider events and online refunds. They take the same context as the desk operations.
import { TEST_CARDS } from '../../dev/payments/createFakeProvider.js';
import { ACCEPTED_CARD, createPaymentFixtures } from '../support/createPaymentFixtures.js';
import { refundPayment } from './deskOperations.js';

const CHECKOUT_REFUSALS = [
  'checkout_closed',
  'offer_changed',
  'provider_unavailable',
  'renewal_not_open',
  'start_date_unavailable',
];

/** Returns the input of createCheckout, or null if the member is covered for too long to renew. */
async function buildOrder({ gym, server, random }, memberId) {
  const offer = { gymId: gym.gymId, planId: random.selectItem(gym.planIds) };
  try {
    return await createPaymentFixtures(server).buildOrder(offer, memberId);
  } catch (error) {
    if (error.reason !== 'renewal_not_open') throw error;
    return null;
  }
}

/** Returns `{ buyerId, order }` for one of the gym's members or, if that member cannot renew, a new user. */
async function selectBuyer(context) {
  const memberId = context.random.selectItem(context.gym.memberIds);
  const order = await buildOrder(context, memberId);
  if (order) return { buyerId: memberId, order };
  const { uid } = await context.server.createUser();
  return { buyerId: uid, order: await buildOrder(context, uid) };
}

async function deliverOrQueueEvent({ gym, client }, event) {
  if (!(await client.deliverEvent(event))) gym.queuedEvents.push(event);
}

async function submitCard(context, transactionId) {
  const { gym, server, random } = context;
  const card = random.nextBoolean(0.5) ? ACCEPTED_CARD : random.selectItem(TEST_CARDS);
  const event = await createPaymentFixtures(server).submitCard({ transactionId }, card);
  if (!event) return;
  if (event.type === 'payment_succeeded') {
    // The provider sometimes charges a wrong amount, which the server must refund.
    if (random.nextBoolean(0.05)) event.amountMinor += 1;
    gym.charges.push(event);
  }
  if (random.nextBoolean(0.3)) gym.queuedEvents.push(event);
  else await deliverOrQueueEvent(context, event);
}

export async function buyOnline(context) {
  const { gym, client, server, random } = context;
  const { buyerId, order } = await selectBuyer(context);
  const { result } = await client.callEndpoint('createCheckout', order, buyerId, CHECKOUT_REFUSALS);
  if (!result) return;
  const { transactionId } = result;
  const { customerId } = await server.read('transactions', transactionId);
  gym.acknowledged.checkouts.push({ transactionId, customerId });

  // Some buyers close the payment sheet at the moment that they submit their card.
  const isCancelled = random.nextBoolean(0.15);
  await Promise.all([
    submitCard(context, transactionId),
    isCancelled &&
      client.callEndpoint('cancelCheckout', { transactionId }, buyerId, ['provider_unavailable']),
  ]);
}

/** Delivers the newest queued event or, without one, a stale event about an earlier charge. */
export async function deliverLateEvent(context) {
  const { gym, random } = context;
  if (gym.queuedEvents.length > 0) return deliverOrQueueEvent(context, gym.queuedEvents.pop());
  if (gym.charges.length === 0) return buyOnline(context);
  const type = random.selectItem(['payment_succeeded', 'payment_failed']);
  return deliverOrQueueEvent(context, {
    ...random.selectItem(gym.charges),
    eventId: random.createId(),
    type,
  });
}

export function refundOnlinePayment(context) {
  const { gym, random } = context;
  if (gym.charges.length === 0) return buyOnline(context);
  return refundPayment(context, 'refund', random.selectItem(gym.charges).reference);
}
