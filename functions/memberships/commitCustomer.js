// The one way in which a customer, their memberships, payments, visits and history and the gym's totals change.
// Every function here needs only `{ db, gym, now }` of the context, finishes its reads, then queues its writes:
// a caller's own reads go before it in the transaction, and its own writes after it.
import { createRuleContext, markModified } from '../domain/memberships/account.js';
import { deriveAccount } from '../domain/memberships/deriveAccount.js';
import { combineAccounts, mergeAccounts } from '../domain/memberships/merge.js';
import { assignReceiptNumbers, needsReceiptNumber } from '../domain/memberships/records.js';
import { assertReason } from '../domain/ReasonError.js';
import { readDocument, readDocuments } from '../runtime/documents.js';
import { readAccount, readCustomerDocuments } from './readAccount.js';
import { getReceiptCounterReference, writeAccountDocuments, writeTotals } from './writeAccount.js';

export function getRuleContext({ db, gym, now }) {
  return createRuleContext({ gym, now, createId: () => db.collection('customers').doc().id });
}

// The app draws pass tokens, so a caller could submit the token of another customer's pass.
async function assertTokensUnused({ db, gym }, before, after) {
  const knownTokens = new Set(before.memberships.map(({ qrToken }) => qrToken));
  const tokens = new Set(after.memberships.map(({ qrToken }) => qrToken));
  for (const qrToken of tokens) {
    if (knownTokens.has(qrToken)) continue;
    const query = db.collection('memberships').where('gymId', '==', gym.id).where('qrToken', '==', qrToken);
    const holders = await readDocuments(query.limit(1));
    assertReason(holders.length === 0, 'pass_token_in_use');
  }
}

/** Returns the visits that are not loaded but must follow a link or unlink. */
async function readVisitsToRelink(context, transaction, before, after) {
  if (!before.customer || before.customer.userId === after.customer.userId) return [];
  const loadedIds = new Set(before.visits.map(({ id }) => id));
  const visits = await readCustomerDocuments(context, transaction, 'visits', before.customer.id);
  return visits.filter(({ id }) => !loadedIds.has(id));
}

async function numberReceipts(context, transaction, unnumbered) {
  if (!unnumbered.transactions.some(needsReceiptNumber)) return unnumbered;
  const reference = getReceiptCounterReference(context);
  const counter = await readDocument(reference, transaction);
  const { account, lastNumber } = assignReceiptNumbers(unnumbered, counter?.lastNumber ?? 0);
  transaction.set(reference, { lastNumber });
  return account;
}

/**
 * Stores `after`, the result of applying rules to the stored account `before` (EMPTY_ACCOUNT for a new
 * customer), and returns it with its derived fields. Passing `before` twice only refreshes those fields.
 */
export async function commitAccount(context, transaction, before, after) {
  const [visits] = await Promise.all([
    readVisitsToRelink(context, transaction, before, after),
    assertTokensUnused(context, before, after),
  ]);
  const addVisits = (account) => ({ ...account, visits: [...account.visits, ...visits] });
  const modified = after === before ? after : markModified(after, context);
  const numbered = await numberReceipts(context, transaction, addVisits(modified));
  const account = deriveAccount(numbered, getRuleContext(context));
  writeAccountDocuments(context, transaction, addVisits(before), account);
  writeTotals(context, transaction, addVisits(before), account);
  return account;
}

/** Reads the customer's account, applies `applyRule(account, ruleContext)` and stores the result. */
export async function commitCustomer(context, transaction, customerId, applyRule) {
  const before = await readAccount(context, transaction, customerId);
  const after = await applyRule(before, getRuleContext(context));
  return commitAccount(context, transaction, before, after);
}

/**
 * Moves the loaded account `removed` into `kept` and deletes its customer. `details` are the merged detail
 * fields, and `applyRule(account, ruleContext)` may change the merged account before it is stored.
 */
export async function commitMerge(context, transaction, merge) {
  const { kept, removed: loadedAccount, details, applyRule = (account) => account } = merge;
  const ruleContext = getRuleContext(context);
  const removedId = loadedAccount.customer.id;
  const [visits, events] = await Promise.all([
    readCustomerDocuments(context, transaction, 'visits', removedId),
    readCustomerDocuments(context, transaction, 'customerEvents', removedId),
  ]);
  const removed = { ...loadedAccount, visits, events };
  const merged = applyRule(mergeAccounts(kept, { removed, details }, ruleContext), ruleContext);
  const account = await commitAccount(context, transaction, combineAccounts(kept, removed), merged);
  transaction.delete(context.db.collection('customers').doc(removedId));
  return account;
}
