import { getLatestDate } from '../calendar.js';
import { assertReason } from '../ReasonError.js';
import { addEvent, updateCustomer } from './account.js';

/** Returns `kept`'s customer with the documents of both accounts, unchanged. */
export function combineAccounts(kept, removed) {
  return {
    customer: kept.customer,
    memberships: [...kept.memberships, ...removed.memberships],
    transactions: [...kept.transactions, ...removed.transactions],
    visits: [...kept.visits, ...removed.visits],
    events: [...kept.events, ...removed.events],
  };
}

/** Moves all of `removed` to `account`. `details` are the merged detail fields. No membership's dates change. */
export function mergeAccounts(account, { removed, details }, ruleContext) {
  const [first, second] = [account.customer, removed.customer];
  assertReason(first.id !== second.id, 'merge_same_customer');
  assertReason(!first.erasedAt && !second.erasedAt, 'not_found');
  assertReason(!first.userId || !second.userId || first.userId === second.userId, 'merge_different_accounts');
  const merged = updateCustomer(combineAccounts(account, removed), {
    userId: first.userId ?? second.userId,
    createdAt: Math.min(first.createdAt, second.createdAt),
    lastVisitAt: Math.max(first.lastVisitAt ?? 0, second.lastVisitAt ?? 0) || null,
    importDate: getLatestDate(first.importDate ?? '', second.importDate ?? '') || null,
    visitCount: first.visitCount + second.visitCount,
    openingBalanceMinor: first.openingBalanceMinor + second.openingBalanceMinor,
    openingWrittenOffMinor: first.openingWrittenOffMinor + second.openingWrittenOffMinor,
    ...details,
  });
  return addEvent(merged, { type: 'merged' }, ruleContext);
}
