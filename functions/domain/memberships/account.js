// An account is one customer's documents in memory: { customer, memberships, transactions, visits, events }.
// A rule is a pure function (account, input, ruleContext) => account; it never mutates its arguments.
import { getLocalDate } from '../calendar.js';
import { assertReason } from '../ReasonError.js';

/** `createId()` returns a new document id. */
export function createRuleContext({ gym, now, createId }) {
  return { gym, now, today: getLocalDate(now, gym.timeZone), createId };
}

export function buildAccount(documents) {
  return { memberships: [], transactions: [], visits: [], events: [], ...documents };
}

export function buildCustomer(id, details, { gym, now }) {
  return {
    id,
    gymId: gym.id,
    userId: null,
    createdAt: now,
    lastVisitAt: null,
    visitCount: 0,
    eventCount: 0,
    openingBalanceMinor: 0,
    openingWrittenOffMinor: 0,
    importId: null,
    importDate: null,
    modifiedAt: null,
    revision: 0,
    ...details,
  };
}

/** Starts the account of a new customer. `details` are the customer's detail fields, and may set `userId`. */
export function createAccount({ customerId, details }, ruleContext) {
  const customer = buildCustomer(customerId ?? ruleContext.createId(), details, ruleContext);
  return addEvent(buildAccount({ customer }), { type: 'created' }, ruleContext);
}

export function updateCustomer(account, changes) {
  return { ...account, customer: { ...account.customer, ...changes } };
}

/** The revision makes every commit write the customer, which serializes the commits of one customer. */
export function markModified(account, { now }) {
  return updateCustomer(account, { modifiedAt: now, revision: account.customer.revision + 1 });
}

function getDocument(documents, id) {
  const document = documents.find((candidate) => candidate.id === id);
  assertReason(document, 'not_found');
  return document;
}

function upsertDocument(documents, document) {
  return documents.some(({ id }) => id === document.id)
    ? documents.map((existing) => (existing.id === document.id ? document : existing))
    : [...documents, document];
}

export function getMembership(account, membershipId) {
  return getDocument(account.memberships, membershipId);
}

export function getTransaction(account, transactionId) {
  return getDocument(account.transactions, transactionId);
}

export function getVisit(account, visitId) {
  return getDocument(account.visits, visitId);
}

export function setMembership(account, membership) {
  return { ...account, memberships: upsertDocument(account.memberships, membership) };
}

export function setTransaction(account, transaction) {
  return { ...account, transactions: upsertDocument(account.transactions, transaction) };
}

export function updateMembership(account, membershipId, changes) {
  return setMembership(account, { ...getMembership(account, membershipId), ...changes });
}

export function updateTransaction(account, transactionId, changes) {
  return setTransaction(account, { ...getTransaction(account, transactionId), ...changes });
}

/** Appends a history entry. Only the owner can read it, so the owner's `note` is stored here and nowhere else. */
export function addEvent(account, event, { now }) {
  const { id: customerId, gymId, eventCount, erasedAt } = account.customer;
  const { type, membershipId = null, transactionId = null, details = {} } = event;
  // A note may name the person, so an erased customer's history stores none.
  const note = erasedAt ? null : (event.note ?? null);
  // Firestore breaks ties by document id, so a sequence number keeps simultaneous entries in order.
  const id = `${customerId}_${String(eventCount).padStart(6, '0')}`;
  const receiptNumber = transactionId && getTransaction(account, transactionId).receiptNumber;
  const references = { gymId, customerId, membershipId, transactionId, receiptNumber };
  const entry = { id, ...references, type, at: now, note, details };
  return { ...updateCustomer(account, { eventCount: eventCount + 1 }), events: [...account.events, entry] };
}
