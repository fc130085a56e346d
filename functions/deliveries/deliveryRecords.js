// A queued delivery has a `dueAt`. A sender claims it before calling the port and settles it afterwards, so a
// claim that expires marks a send whose outcome is unknown.
import { GrpcStatus } from 'firebase-admin/firestore';
import { MINUTE_MS } from '../domain/calendar.js';

const CLAIM_TIMEOUT_MS = 5 * MINUTE_MS;

const EMPTY_DELIVERY = {
  gymId: null,
  ruleId: null,
  outreachId: null,
  customerId: null,
  customerName: null,
  membershipId: null,
  userId: null,
  template: null,
  content: null,
  text: null,
  status: 'queued',
  reason: null,
  attemptCount: 0,
  claimedAt: null,
  settledAt: null,
};

/** `fields.kind` is 'reminder', 'outreach' or 'notice'. */
export function buildDelivery({ now }, fields) {
  return { ...EMPTY_DELIVERY, createdAt: now, dueAt: now, ...fields };
}

export function buildCustomerDelivery(context, customer, fields) {
  const { id: customerId, gymId, name: customerName, lastMembershipId: membershipId } = customer;
  return buildDelivery(context, { gymId, customerId, customerName, membershipId, ...fields });
}

/** Resolves to false if `write` fails because another sender has created, changed or deleted the document. */
export async function tryConditionalWrite(write) {
  try {
    await write;
    return true;
  } catch (error) {
    const conflictCodes = [GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND];
    if (conflictCodes.includes(error.code)) return false;
    throw error;
  }
}

/** Resolves to false if a delivery with this `id` exists already. */
export function queueDelivery({ db }, id, delivery) {
  return tryConditionalWrite(db.collection('deliveries').doc(id).create(delivery));
}

/** The precondition that lets exactly one of the senders holding `snapshot` write it. */
export function requireUnchanged(snapshot) {
  return { lastUpdateTime: snapshot.updateTime };
}

export function claimDelivery({ clock }, batch, snapshot, fields) {
  const now = clock.now();
  const claim = {
    attemptCount: snapshot.get('attemptCount') + 1,
    claimedAt: now,
    dueAt: now + CLAIM_TIMEOUT_MS,
  };
  batch.update(snapshot.ref, { ...fields, ...claim }, requireUnchanged(snapshot));
}

/** Returns a claimed delivery to the queue. */
export function requeueDelivery({ clock }, batch, snapshot, { reason, retryDelayMs }) {
  batch.update(snapshot.ref, { reason, claimedAt: null, dueAt: clock.now() + retryDelayMs });
}

/** Stores the final `{ status, reason, channel? }` and adds it to the customer's history. */
export function settleDelivery({ db, clock }, batch, snapshot, outcome, precondition = { exists: true }) {
  const now = clock.now();
  const { gymId, customerId, kind, channel, status, reason } = { ...snapshot.data(), ...outcome };
  // A notice's content may quote another person, so it is kept no longer than needed.
  batch.update(
    snapshot.ref,
    { status, reason, settledAt: now, dueAt: null, template: null, content: null },
    precondition,
  );
  if (!customerId) return;
  batch.set(db.collection('customerEvents').doc(`delivery_${snapshot.id}`), {
    gymId,
    customerId,
    membershipId: null,
    transactionId: null,
    receiptNumber: null,
    type: 'delivery',
    at: now,
    note: null,
    details: { kind, channel, status, reason },
  });
}
