import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { addDays, DAY_MS, HOUR_MS } from '../../../functions/domain/calendar.js';
import { applyClosure } from '../../../functions/domain/memberships/adjustments.js';
import { checkIn, undoCheckIn } from '../../../functions/domain/memberships/admission.js';
import {
  failCheckout,
  settleCheckout,
  startCheckout,
} from '../../../functions/domain/memberships/checkout.js';
import { deriveAccount, deriveAfterCheckIn } from '../../../functions/domain/memberships/deriveAccount.js';
import { mergeAccounts } from '../../../functions/domain/memberships/merge.js';
import { ACCOUNT_OPERATIONS } from '../../../functions/domain/memberships/operations.js';
import { changePlan } from '../../../functions/domain/memberships/planChange.js';
import { failRefund, reserveRefund, settleRefund } from '../../../functions/domain/memberships/refunds.js';
import { sellMembership } from '../../../functions/domain/memberships/sale.js';
import { ReasonError } from '../../../functions/domain/ReasonError.js';
import { assertAccountInvariants, assertTotals, listUsableDates } from '../../support/accountInvariants.js';
import { createTestLedger, DAY_PASS, MONTHLY, PACK, TRIAL } from './createTestLedger.js';

const QUARTERLY = { ...MONTHLY, id: 'quarterly', durationCount: 3, priceMinor: 13501, joiningFeeMinor: 2500 };
const PLANS = [MONTHLY, MONTHLY, QUARTERLY, { ...PACK, visitLimit: 2 }, DAY_PASS, TRIAL];
const RULES = {
  ...Object.fromEntries(Object.entries(ACCOUNT_OPERATIONS).map(([name, { rule }]) => [name, rule])),
  sellMembership: (account, { sale, startDate }, context) =>
    sellMembership(account, { ...sale, startDate }, context),
  renewMembership: (account, { sale }, context) => sellMembership(account, sale, context),
  changePlan: (account, { sale, membershipId }, context) =>
    changePlan(account, { ...sale, membershipId }, context),
  startCheckout: (account, { sale }, context) => startCheckout(account, sale, context),
  ...{ settleCheckout, failCheckout, reserveRefund, settleRefund, failRefund },
  ...{ applyClosure, checkIn, undoCheckIn, mergeAccounts },
};

const stepArbitrary = fc.record({
  ruleName: fc.constantFrom(...Object.keys(RULES), 'renewMembership', 'freezeMembership', 'checkIn'),
  elapsedMs: fc.constantFrom(0, 0, 2 * HOUR_MS, DAY_MS, 3 * DAY_MS, 11 * DAY_MS),
  index: fc.nat(3),
  plan: fc.constantFrom(...PLANS),
  startOffset: fc.integer({ min: -10, max: 20 }),
  dayCount: fc.integer({ min: 1, max: 40 }),
  amountMinor: fc.constantFrom(1, 700, 1000, 5000, 6000),
  paidMinor: fc.constantFrom(null, null, 0, 1000),
  percent: fc.constantFrom(0, 0, 15),
  flag: fc.boolean(),
});

function createDuplicate({ now }, { plan, paidMinor }) {
  const duplicate = createTestLedger().setInstant(now);
  duplicate.sellPlan(plan, { paidMinor });
  duplicate.scanPass();
  return duplicate.account;
}

/** Returns one object that holds the input fields of every rule. */
function buildInput({ account, ruleContext }, step) {
  const selectId = (documents) => documents.at(-1 - (step.index % documents.length))?.id;
  const isCandidate = ({ freezes }) => step.ruleName !== 'resumeMembership' || freezes.length > 0;
  const startDate = addDays(ruleContext.today, step.startOffset);
  const discount = { type: 'percent', value: step.percent };
  return {
    ...step,
    sale: { plan: step.plan, method: 'cash', qrToken: 'token', paidMinor: step.paidMinor, discount },
    removed: step.ruleName === 'mergeAccounts' && createDuplicate(ruleContext, step),
    membershipId: selectId(account.memberships.filter(isCandidate)),
    transactionId: selectId(account.transactions),
    visitId: selectId(account.visits),
    refundId: `refund-${step.flag}`,
    method: 'other',
    startDate,
    endDate: addDays(startDate, step.dayCount - 1),
    lastDate: step.flag ? startDate : null,
    writeOff: step.index % 2 === 0,
  };
}

/** Runs seeded random sequences, calls `checkStep` after each accepted step, and returns the rules that ran. */
function runSequences(checkStep) {
  const appliedRuleNames = new Set();
  const runSequence = (steps) => {
    const ledger = createTestLedger();
    for (const step of steps) {
      const { account: before } = ledger.setInstant(ledger.ruleContext.now + step.elapsedMs);
      let input;
      try {
        input = buildInput(ledger, step);
        ledger.applyRule(RULES[step.ruleName], step.ruleName === 'checkIn' ? {} : input);
      } catch (error) {
        if (error instanceof ReasonError) continue;
        throw error;
      }
      appliedRuleNames.add(step.ruleName);
      checkStep({ ledger, before, input, ruleName: step.ruleName });
    }
  };
  const sequenceArbitrary = fc.noBias(fc.array(stepArbitrary, { minLength: 1, maxLength: 60, size: 'max' }));
  fc.assert(fc.property(sequenceArbitrary, runSequence), { seed: 2027, numRuns: 80, endOnFailure: true });
  return appliedRuleNames;
}

function listCoveredDates({ memberships }) {
  const isTimeBased = ({ plan }) => plan.visitLimit === null && plan.durationUnit !== 'day';
  return memberships.filter(isTimeBased).flatMap(listUsableDates);
}

function hasOverlappingTerms({ memberships }) {
  const unpausedMemberships = memberships.map((membership) => ({ ...membership, freezes: [], closures: [] }));
  const dates = listCoveredDates({ memberships: unpausedMemberships });
  return new Set(dates).size < dates.length;
}

function selectCalendarFields({ customer, memberships }) {
  const { standing, filters, planName, frozenUntil, nextStartDate } = customer;
  return [standing, filters, planName, frozenUntil, nextStartDate, memberships.map(({ status }) => status)];
}

test('the money equation and the derived fields hold after every operation', () => {
  const appliedRuleNames = runSequences(({ ledger }) =>
    assertAccountInvariants(ledger.account, ledger.ruleContext.today),
  );
  assert.deepEqual([...appliedRuleNames].sort(), Object.keys(RULES).sort());
});

test('the totals equal payments less refunds after every operation', () => {
  runSequences(({ ledger }) => assertTotals(ledger.getTotals(), ledger.account));
});

test('no renewal, freeze or merge loses a paid day', () => {
  runSequences(({ ledger, before, input, ruleName }) => {
    const [oldDates, newDates] = [before, ledger.account].map(listCoveredDates);
    const [oldCount, newCount] = [oldDates, newDates].map((dates) => new Set(dates).size);
    if (ruleName === 'renewMembership') assert.equal(newCount - oldCount, newDates.length - oldDates.length);
    if (ruleName === 'mergeAccounts')
      assert.deepEqual(newDates, [...oldDates, ...listCoveredDates(input.removed)]);
    // Terms that the owner made overlap have no exact number of distinct days to preserve.
    const hadOverlap = hasOverlappingTerms(before);
    if (['freezeMembership', 'resumeMembership', 'applyClosure'].includes(ruleName) && !hadOverlap) {
      assert.ok(newCount >= oldCount, `${ruleName} reduced the covered days from ${oldCount} to ${newCount}`);
    }
  });
});

test('no status or standing changes before nextChangeAt', () => {
  runSequences(({ ledger }) => {
    const { account, ruleContext } = ledger;
    ledger.setInstant((account.customer.nextChangeAt ?? ruleContext.now + 400 * DAY_MS) - 1);
    assert.deepEqual(selectCalendarFields(ledger.account), selectCalendarFields(account));
    ledger.setInstant(ruleContext.now);
  });
});

test('a check-in that loads one membership derives the same customer as a full recomputation', () => {
  runSequences(({ ledger: { account, ruleContext }, before, ruleName }) => {
    if (ruleName !== 'checkIn') return;
    const memberships = before.memberships.filter(({ id }) => id === account.visits.at(-1).membershipId);
    const partial = deriveAfterCheckIn(checkIn({ ...before, memberships }, {}, ruleContext), ruleContext);
    assert.deepEqual(partial.customer, deriveAccount(account, ruleContext).customer);
  });
});
