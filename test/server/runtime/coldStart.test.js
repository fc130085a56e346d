import assert from 'node:assert/strict';
import { test } from 'node:test';
import { measureColdStart } from '../../support/measureColdStart.js';

test('a cold start loads neither sharp, nodemailer nor the place table', () => {
  assert.deepEqual(measureColdStart().heavyParts, []);
});

test('the cold start probe detects all three when they are loaded', () => {
  assert.deepEqual(measureColdStart({ isEager: true }).heavyParts, ['sharp', 'nodemailer', 'place table']);
});
