import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import {
  encodeClaimCode,
  formatClaimCode,
  getClaimUrl,
  parseClaimCode,
} from '../../../functions/domain/desk/claimCode.js';

for (const text of [
  '7K01M-Q2X9D',
  ' 7k01m q2x9d\n',
  '7KOlM–Q2X9D',
  '７Ｋ０１Ｍ－Ｑ２Ｘ９Ｄ',
  '\u200f٧K٠١M-Q٢X٩D',
  'Open https://gymnook.example/claim/7K01MQ2X9D or enter the code 7K01M-Q2X9D.',
]) {
  test(`parses ${JSON.stringify(text)}`, () => assert.equal(parseClaimCode(text), '7K01MQ2X9D'));
}

for (const text of ['', '7K01M', '7K01M-Q2X9DD', '7K01M-Q2X9U', 'https://example.com/']) {
  test(`rejects ${JSON.stringify(text)}`, () => assert.equal(parseClaimCode(text), null));
}

test('every code survives its printed form and its link', () => {
  const property = fc.property(fc.uint8Array({ minLength: 32, maxLength: 32 }), (bytes) => {
    const code = encodeClaimCode(bytes);
    assert.equal(parseClaimCode(formatClaimCode(code)), code);
    assert.equal(parseClaimCode(getClaimUrl('https://gymnook.example', code)), code);
  });
  fc.assert(property, { seed: 1 });
});
