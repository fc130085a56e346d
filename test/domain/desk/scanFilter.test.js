import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createScanFilter } from '../../../src/utils/createScanFilter.js';

test('a pass that stays in view is one scan', () => {
  const isNewScan = createScanFilter();
  assert.deepEqual(
    [0, 3000, 6000, 9000].map((now) => isNewScan('a', now)),
    [true, false, false, false],
  );
});

test('a pass that is shown again is a new scan', () => {
  const isNewScan = createScanFilter();
  assert.deepEqual(
    [0, 4000].map((now) => isNewScan('a', now)),
    [true, true],
  );
});

test('two passes in view together are one scan each', () => {
  const isNewScan = createScanFilter();
  assert.deepEqual(
    ['a', 'b', 'a', 'b'].map((code) => isNewScan(code, 0)),
    [true, true, false, false],
  );
});
