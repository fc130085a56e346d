import { getInstant } from '../../../functions/domain/calendar.js';
import { EMPTY_CUSTOMER_DETAILS } from '../../../functions/domain/customers/details.js';
import {
  buildAccount,
  createAccount,
  createRuleContext,
} from '../../../functions/domain/memberships/account.js';
import { checkIn, decideAdmission } from '../../../functions/domain/memberships/admission.js';
import { deriveAccount } from '../../../functions/domain/memberships/deriveAccount.js';
import { sellMembership } from '../../../functions/domain/memberships/sale.js';
import { diffTotals } from '../../../functions/domain/memberships/totals.js';

export const MONTHLY = {
  id: 'monthly',
  name: 'Monthly',
  durationUnit: 'month',
  durationCount: 1,
  priceMinor: 6000,
  joiningFeeMinor: 0,
  visitLimit: null,
  isTrial: false,
  status: 'active',
};
export const ANNUAL = { ...MONTHLY, id: 'annual', name: 'Annual', durationUnit: 'year', priceMinor: 50000 };
export const PACK = { ...MONTHLY, id: 'pack', name: '5 visits', visitLimit: 5, priceMinor: 5000 };
export const DAY_PASS = { ...MONTHLY, id: 'day', name: 'Day pass', durationUnit: 'day', priceMinor: 1200 };
export const TRIAL = {
  ...MONTHLY,
  id: 'trial',
  name: 'Trial',
  durationUnit: 'week',
  priceMinor: 0,
  isTrial: true,
};

let idCount = 0;

function createId() {
  idCount += 1;
  return `id${idCount}`;
}

/** One customer's account in memory, with a clock that starts at noon on 1 March 2027. */
export function createTestLedger({
  timeZone = 'America/Chicago',
  details,
  createFirstState = createAccount,
} = {}) {
  const gym = { id: 'gym', name: 'Foundry', address: '410 Foundry Lane', currency: 'USD', timeZone };
  const ledger = {
    setInstant(now) {
      ledger.ruleContext = createRuleContext({ gym, now, createId });
      ledger.account &&= deriveAccount(ledger.account, ledger.ruleContext);
      return ledger;
    },
    setDate: (date, time = '12:00') => ledger.setInstant(getInstant(date, time, timeZone)),
    /** Returns the `{ membershipId, transactionId }` of the latest history entry. */
    applyRule(rule, input = {}) {
      ledger.account = deriveAccount(rule(ledger.account, input, ledger.ruleContext), ledger.ruleContext);
      const { membershipId, transactionId } = ledger.account.events.at(-1);
      return { membershipId, transactionId };
    },
    sellPlan: (plan, sale) =>
      ledger.applyRule(sellMembership, { plan, method: 'cash', qrToken: createId(), ...sale }),
    scanPass() {
      const admission = decideAdmission(ledger.account.customer, ledger.ruleContext);
      if (!admission.reason) ledger.applyRule(checkIn);
      return admission;
    },
    getCustomer: () => ledger.account.customer,
    getMembership: ({ membershipId }) => ledger.account.memberships.find(({ id }) => id === membershipId),
    getTransaction: ({ transactionId }) => ledger.account.transactions.find(({ id }) => id === transactionId),
    getDates: (sale) => [ledger.getMembership(sale).startDate, ledger.getMembership(sale).endDate],
    getTotals: () => diffTotals(buildAccount(), ledger.account),
  };
  const { ruleContext } = ledger.setDate('2027-03-01');
  const input = { details: { ...EMPTY_CUSTOMER_DETAILS, name: 'Amara Okafor', ...details } };
  ledger.account = deriveAccount(createFirstState(input, ruleContext), ruleContext);
  return ledger;
}

/** A ledger that holds a paid monthly membership for 1–31 March. */
export function createMarchLedger(options) {
  const ledger = createTestLedger(options);
  return { ledger, march: ledger.sellPlan(MONTHLY) };
}
