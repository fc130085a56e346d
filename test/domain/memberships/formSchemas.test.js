import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dayCountTextSchema, percentTextSchema } from '../../../functions/domain/memberships/formSchemas.js';

test('a percentage is read as people type it', () => {
  for (const text of ['12.5', '12,5', ' 12.50 % ', '١٢٫٥٪', '१२.५'])
    assert.equal(percentTextSchema.parse(text), 12.5, text);
});

test('text that is not a percentage from 0 to 100 is refused', () => {
  for (const text of ['101', '-5', '1e1', '.', '1,000', 'ten'])
    assert.equal(percentTextSchema.safeParse(text).success, false, text);
});

test('a day count must be a whole number from 1 to 366', () => {
  const results = ['0', '1', '٣٦٦', '367', '1.5'].map((text) => dayCountTextSchema.safeParse(text).data);
  assert.deepEqual(results, [undefined, 1, 366, undefined, undefined]);
});
