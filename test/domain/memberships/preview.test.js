import assert from 'node:assert/strict';
import { test } from 'node:test';
import { giftDays, resumeMembership } from '../../../functions/domain/memberships/adjustments.js';
import { previewRule } from '../../../functions/domain/memberships/preview.js';
import { refundDeskPayment } from '../../../functions/domain/memberships/refunds.js';
import { createMarchLedger, createTestLedger, MONTHLY } from './createTestLedger.js';

function listChangeTypes({ account, ruleContext }, rule, input) {
  return previewRule(rule, account, input, ruleContext).changes.map(({ type }) => type);
}

test('the preview of an extension names the moved end and the moved renewal', () => {
  const { ledger, march } = createMarchLedger();
  ledger.sellPlan(MONTHLY);
  assert.deepEqual(listChangeTypes(ledger, giftDays, { ...march, dayCount: 3 }), [
    'endMoved',
    'followerMoved',
  ]);
});

test('the preview of a full refund names its side effects', () => {
  const ledger = createTestLedger();
  const sale = ledger.sellPlan(MONTHLY, { paidMinor: 1000 });
  const expected = ['endsNow', 'takingsReduced', 'writtenOff', 'owesNothing'];
  assert.deepEqual(listChangeTypes(ledger, refundDeskPayment, { ...sale, amountMinor: 1000 }), expected);
});

test('a preview returns a refusal as its error', () => {
  const { ledger, march } = createMarchLedger();
  assert.equal(
    previewRule(resumeMembership, ledger.account, march, ledger.ruleContext).error.reason,
    'not_frozen',
  );
});
