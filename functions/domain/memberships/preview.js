// What an operation would change, as facts that the app puts into words.
import { ReasonError } from '../ReasonError.js';
import { createRuleContext, getMembership } from './account.js';
import { sumField } from './balance.js';
import { deriveAccount } from './deriveAccount.js';
import { isOpen } from './membershipState.js';
import { sortByField } from './schedule.js';

function getMembershipChangeType(before, after, isTarget, today) {
  if (after.voidedAt && !before.voidedAt) return 'removed';
  if (after.cutoffDate !== before.cutoffDate && isOpen(before, today) && !isOpen(after, today)) {
    return before.startDate > today ? 'neverStarts' : 'endsNow';
  }
  if (before.replacedByMembershipId && !after.replacedByMembershipId) return 'restored';
  if (after.startDate !== before.startDate) return isTarget ? 'datesMoved' : 'followerMoved';
  return after.endDate === before.endDate ? null : 'endMoved';
}

function listMembershipChanges(before, after, membershipId, today) {
  return sortByField(before.memberships, 'startDate').flatMap((oldMembership) => {
    const membership = getMembership(after, oldMembership.id);
    const type = getMembershipChangeType(oldMembership, membership, membership.id === membershipId, today);
    return type ? [{ type, membership, oldMembership }] : [];
  });
}

function sumWriteOffs({ customer, memberships }) {
  return customer.openingWrittenOffMinor + sumField(memberships, 'writtenOffMinor');
}

function listMoneyChanges(before, after) {
  const { owedMinor, paidMinor } = after.customer;
  const writtenOffMinor = sumWriteOffs(after) - sumWriteOffs(before);
  const returnedMinor = before.customer.paidMinor - paidMinor;
  const owedType = owedMinor === 0 ? 'owesNothing' : 'owes';
  return [
    returnedMinor > 0 && { type: 'takingsReduced', amountMinor: returnedMinor },
    writtenOffMinor > 0 && { type: 'writtenOff', amountMinor: writtenOffMinor },
    owedMinor !== before.customer.owedMinor && { type: owedType, amountMinor: owedMinor },
  ].filter(Boolean);
}

/**
 * Applies `rule` in memory. Returns `{ changes, error }`: each change is `{ type, membership, oldMembership }`
 * or `{ type, amountMinor }`, and `error` is the rule's refusal or null.
 */
export function previewRule(rule, account, input, { gym, now }) {
  let idCount = 0;
  const createId = () => `preview-${(idCount += 1)}`;
  const ruleContext = createRuleContext({ gym, now, createId });
  try {
    const before = deriveAccount(account, ruleContext);
    const after = deriveAccount(rule(before, input, ruleContext), ruleContext);
    const membershipChanges = listMembershipChanges(before, after, input.membershipId, ruleContext.today);
    return { changes: [...membershipChanges, ...listMoneyChanges(before, after)], error: null };
  } catch (error) {
    if (!(error instanceof ReasonError)) throw error;
    return { changes: [], error };
  }
}
