import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatMoney } from '../../functions/domain/money.js';
import { composeSmsText } from '../../functions/domain/reminders/smsText.js';
import { renderTemplate } from '../../functions/domain/reminders/template.js';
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

test('an Arabic SMS from a gym with a Latin name starts with a right-to-left mark', () => {
  assert.equal(composeSmsText({ senderName: 'Foundry', text: 'مرحبًا Zoë' }), '\u200fFoundry: مرحبًا Zoë');
});

test('an English SMS to an Arabic name has no direction mark', () => {
  assert.equal(composeSmsText({ senderName: 'Foundry', text: 'Hi ليلى' }), 'Foundry: Hi ليلى');
});

test('an Arabic template isolates a Latin plan name', () => {
  assert.equal(renderTemplate('{plan} ينتهي', { plan: '3 months' }), '\u20663 months\u2069 ينتهي');
});
