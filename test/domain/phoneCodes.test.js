import assert from 'node:assert/strict';
import { test } from 'node:test';
import { extractCode } from '../../functions/domain/accounts/phoneCodes.js';
import { parsePhone } from '../../functions/domain/phone.js';

for (const text of ['042917', '042 917', '٠٤٢٩١٧', '०४२९१७', 'Valid for 5 minutes: 042917']) {
  test(`the code in "${text}" is 042917`, () => assert.equal(extractCode(text), '042917'));
}

const PHONE_CASES = [
  ['(202) 555-0143', 'US', '+12025550143'],
  ['1-202-555-0143', 'US', '+12025550143'],
  ['٢٠٢٥٥٥٠١٤٣', 'US', '+12025550143'],
  ['0151 / 234 567 89', 'DE', '+4915123456789'],
  ['0049 151 23456789', 'US', '+4915123456789'],
  ['+49 (0)151 23456789', 'US', '+4915123456789'],
  ['555', 'US', null],
  ['ask at the desk', 'US', null],
];

for (const [text, countryCode, expected] of PHONE_CASES) {
  test(`"${text}" in ${countryCode} parses to ${expected}`, () =>
    assert.equal(parsePhone(text, countryCode), expected));
}
