import { getEarliestDate } from '../calendar.js';
import { addEvent, buildAccount, buildCustomer } from './account.js';
import { buildMembership } from './records.js';

const NO_CHARGE = { priceMinor: 0, discountMinor: 0, joiningFeeMinor: 0, creditMinor: 0, totalMinor: 0 };

function buildImportedMembership({ plan, startDate, endDate, visitsLeft = null, ...fields }, ruleContext) {
  // The file may know of more visits than the plan sells, or of visits on a plan that has no limit.
  const visitLimit = visitsLeft === null ? plan.visitLimit : Math.max(plan.visitLimit ?? 1, visitsLeft);
  const quote = { ...NO_CHARGE, previousMembershipId: null, startDate, endDate };
  return {
    ...buildMembership({ ...fields, plan: { ...plan, visitLimit }, quote }, ruleContext),
    imported: true,
    visitsUsed: visitsLeft === null ? 0 : visitLimit - visitsLeft,
    usedUpDate: visitsLeft === 0 ? getEarliestDate(ruleContext.today, endDate) : null,
  };
}

/**
 * Builds an imported customer. Each of `memberships` is `{ plan, startDate, endDate, qrToken, visitsLeft?,
 * membershipId? }` and charges nothing; `balanceMinor` is the only charge.
 */
export function createImportedAccount(input, ruleContext) {
  const {
    customerId = ruleContext.createId(),
    importId,
    details,
    memberships = [],
    balanceMinor = 0,
  } = input;
  const importFields = { importId, importDate: ruleContext.today, openingBalanceMinor: balanceMinor };
  const account = buildAccount({
    customer: buildCustomer(customerId, { ...details, ...importFields }, ruleContext),
    memberships: memberships.map((membership) => buildImportedMembership(membership, ruleContext)),
  });
  return addEvent(account, { type: 'imported', details: { balanceMinor } }, ruleContext);
}
