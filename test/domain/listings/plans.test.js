import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createPlanFormSchema, getPlanFormValues } from '../../../functions/domain/listings/planForm.js';
import {
  canBuyOnline,
  findBestValuePlan,
  getMonthlyPriceMinor,
  planSchema,
  summarizePrices,
} from '../../../functions/domain/listings/plans.js';

const GYM = { status: 'published', payoutStatus: 'active' };
const MONTHLY = {
  ...planSchema.parse({ name: 'Monthly', durationUnit: 'month', durationCount: 1, priceMinor: 4900 }),
  status: 'active',
  onlineSellable: true,
};
const ANNUAL = { ...MONTHLY, durationUnit: 'year', priceMinor: 46_800 };
const DAY_PASS = { ...MONTHLY, durationUnit: 'day', priceMinor: 1200 };
const FREE_TRIAL = { ...MONTHLY, isTrial: true, priceMinor: 0 };

describe('canBuyOnline', () => {
  test('allows an online plan while payouts are active', () => {
    assert.equal(canBuyOnline(GYM, MONTHLY), true);
  });

  const gymChanges = [{ payoutStatus: 'none' }, { payoutStatus: 'restricted' }, { status: 'suspended' }];
  for (const changes of gymChanges) {
    test(`refuses a gym with ${JSON.stringify(changes)}`, () => {
      assert.equal(canBuyOnline({ ...GYM, ...changes }, MONTHLY), false);
    });
  }

  for (const changes of [{ onlineSellable: false }, { status: 'archived' }, { listed: false }]) {
    test(`refuses a plan with ${JSON.stringify(changes)}`, () => {
      assert.equal(canBuyOnline(GYM, { ...MONTHLY, ...changes }), false);
    });
  }
});

describe('getMonthlyPriceMinor', () => {
  test('divides a year by twelve', () => {
    assert.equal(getMonthlyPriceMinor(ANNUAL), 3900);
  });

  test('is null for passes, packs and trials', () => {
    const plans = [DAY_PASS, { ...MONTHLY, visitLimit: 10 }, FREE_TRIAL];
    assert.deepEqual(plans.map(getMonthlyPriceMinor), [null, null, null]);
  });
});

describe('findBestValuePlan', () => {
  test('picks the lowest monthly price', () => {
    assert.equal(findBestValuePlan([MONTHLY, DAY_PASS, ANNUAL]), ANNUAL);
  });

  test('picks none on a tie', () => {
    assert.equal(findBestValuePlan([MONTHLY, { ...ANNUAL, priceMinor: 12 * 4900 }]), null);
  });
});

describe('summarizePrices', () => {
  test('reports a free trial separately from the lowest price', () => {
    const summary = summarizePrices(GYM, [FREE_TRIAL, MONTHLY, DAY_PASS]);
    assert.equal(summary.hasFreeTrial, true);
    assert.equal(summary.lowest.priceMinor, 1200);
  });

  test('ignores desk-only plans', () => {
    const expected = { lowest: null, monthlyMinor: null, hasFreeTrial: false, hasOnlinePurchase: false };
    assert.deepEqual(summarizePrices(GYM, [{ ...MONTHLY, listed: false }]), expected);
  });
});

describe('the plan form', () => {
  const schema = createPlanFormSchema('KWD', 'de');
  const plan = planSchema.parse({ ...MONTHLY, joiningFeeMinor: 12_500, visitLimit: 10 });
  const values = getPlanFormValues(plan, 'KWD', 'de');

  test('saving without edits changes nothing', () => {
    assert.deepEqual(schema.parse(values), plan);
  });

  test('an unreadable visit limit is refused instead of meaning unlimited', () => {
    assert.equal(
      schema.safeParse({ ...values, visitLimit: 'ten' }).error.issues[0].message,
      'invalid_visit_limit',
    );
  });

  for (const durationCount of ['', '0', '1.5', '37']) {
    test(`a length of "${durationCount}" is refused`, () => {
      assert.equal(
        schema.safeParse({ ...values, durationCount }).error.issues[0].message,
        'invalid_duration',
      );
    });
  }
});
