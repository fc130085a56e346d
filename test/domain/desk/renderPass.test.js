import assert from 'node:assert/strict';
import { test } from 'node:test';
import { renderPassHtml } from '../../../src/utils/renderPass.js';

test('names stay text on a printed pass', async () => {
  const pass = { gymName: 'Iron & <i>Oak</i>', customerName: '<b>Al</b>', qrToken: 'token', hint: '' };
  const html = await renderPassHtml(pass, { language: 'en', direction: 'ltr' });
  assert.match(html, /Iron &amp; &lt;i&gt;Oak/);
  assert.doesNotMatch(html, /<[bi]>/);
});
