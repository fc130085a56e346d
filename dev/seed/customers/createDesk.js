import { addDays } from '../../../functions/domain/calendar.js';
import { createCustomerDetails } from '../../../functions/domain/customers/details.js';
import { createAccount, createRuleContext } from '../../../functions/domain/memberships/account.js';
import { freezeMembership } from '../../../functions/domain/memberships/adjustments.js';
import { checkIn, decideAdmission } from '../../../functions/domain/memberships/admission.js';
import { deriveAccount, deriveAfterCheckIn } from '../../../functions/domain/memberships/deriveAccount.js';
import { changePlan } from '../../../functions/domain/memberships/planChange.js';
import { sellMembership } from '../../../functions/domain/memberships/sale.js';
import { DESK_METHODS } from '../../../functions/domain/memberships/schemas.js';

/** Applies the membership rules to one customer's account in memory, at the instant last set. */
export function createDesk({ gym, plans, random }) {
  let account;
  let ruleContext;

  function applyRule(rule, input) {
    account = deriveAccount(rule(account, input, ruleContext), ruleContext);
  }

  /** The input defaults to the latest membership, and to the whole of the latest payment. */
  function applyToLastSale(rule, input) {
    const { id: transactionId, amountMinor } = account.transactions.at(-1) ?? {};
    applyRule(rule, { membershipId: account.memberships.at(-1).id, transactionId, amountMinor, ...input });
  }

  function buildSale(planKey) {
    return { plan: plans[planKey], method: random.selectItem(DESK_METHODS), qrToken: random.createId() };
  }

  const getDateAfter = (dayCount) => addDays(ruleContext.today, dayCount);

  return {
    applyRule,
    applyToLastSale,
    getDateAfter,
    getAccount: () => account,
    setInstant(now) {
      ruleContext = createRuleContext({ gym, now, createId: random.createId });
    },
    addCustomer({ details: input, userId = null }) {
      const details = createCustomerDetails(input, { countryCode: gym.countryCode, now: ruleContext.now });
      account = deriveAccount(createAccount({ details: { ...details, userId } }, ruleContext), ruleContext);
    },
    sellPlan: (planKey, fields) => applyRule(sellMembership, { ...buildSale(planKey), ...fields }),
    changePlan: (planKey) => applyToLastSale(changePlan, buildSale(planKey)),
    freezeDays(dayCount, note) {
      applyToLastSale(freezeMembership, {
        startDate: ruleContext.today,
        endDate: getDateAfter(dayCount - 1),
        note,
      });
    },
    checkInIfAdmitted() {
      if (decideAdmission(account.customer, ruleContext).reason) return;
      account = deriveAfterCheckIn(checkIn(account, {}, ruleContext), ruleContext);
    },
  };
}
