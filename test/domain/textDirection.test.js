import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatMoney } from '../../functions/domain/money.js';
import { isolateValue } from '../../functions/domain/textDirection.js';
import { getTranslator } from '../../functions/runtime/getTranslator.js';

for (const value of ['3 months', 'Lift!', 'zoe@example.com', '+12025550178', '2027-02-30']) {
  test(`"${value}" is isolated in Arabic`, () =>
    assert.equal(isolateValue(value, 'ar'), `\u2066${value}\u2069`));
}

for (const value of ['باقة Gold', '1,250', formatMoney(4900, 'EUR', 'ar')]) {
  test(`"${value}" needs no isolate in Arabic`, () => assert.equal(isolateValue(value, 'ar'), value));
}

test('a left-to-right language gets no isolates', () =>
  assert.equal(isolateValue('3 months', 'de'), '3 months'));

test('a Latin currency symbol stays in order in an Arabic price', () => {
  assert.match(formatMoney(4900, 'USD', 'ar'), /49\.00\sUS\$\u200e$/);
});

test('the server isolates a gym name in an Arabic message', () => {
  const subject = getTranslator('ar')('deliveries.outreachSubject', { gymName: '24 Fit & Co.' });
  assert.equal(subject, 'رسالة من \u206624 Fit & Co.\u2069');
});
