import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createContactSchema, listingSchema } from '../../../functions/domain/listings/listingSchema.js';
import { listStrengthChecks } from '../../../functions/domain/listings/listingStrength.js';
import { buildPublicListing, hasUnappliedChanges } from '../../../functions/domain/listings/publicListing.js';
import { getNameKey, listNameKeys } from '../../../functions/domain/listings/nameKeys.js';

const DRAFT = listingSchema.parse({
  name: 'Foundry',
  countryCode: 'US',
  timeZone: 'America/Chicago',
  phone: '+15125550143',
});
const GYM = { ...buildPublicListing(DRAFT), photos: [] };

describe('hasUnappliedChanges', () => {
  test('does not count a hidden phone as a difference', () => {
    assert.equal(hasUnappliedChanges(GYM, DRAFT), false);
  });

  test('detects an edit of the working copy', () => {
    assert.equal(hasUnappliedChanges(GYM, { ...DRAFT, showPhone: true }), true);
  });
});

describe('listStrengthChecks', () => {
  test('meets only the checks that the listing has content for', () => {
    const gym = { ...GYM, hoursNote: 'By appointment', amenities: ['sauna', 'pool', 'wifi'] };
    const metChecks = listStrengthChecks(gym, []).filter((check) => check.isMet);
    assert.deepEqual(
      metChecks.map((check) => check.id),
      ['hours', 'amenities'],
    );
  });
});

describe('contact details', () => {
  const schema = createContactSchema('US');

  const WEBSITES = [
    [' foundry.example.com ', 'https://foundry.example.com'],
    ['Http://example.com/gym?a=1', 'http://example.com/gym?a=1'],
    ['example.com/@foundry', 'https://example.com/@foundry'],
    ['', null],
  ];
  for (const [website, expected] of WEBSITES) {
    test(`website "${website}" is stored as ${expected}`, () => {
      assert.equal(schema.parse({ website }).website, expected);
    });
  }

  for (const website of ['javascript:alert(1)', 'ftp://example.com', 'desk@example.com', 'my gym']) {
    test(`website "${website}" is refused`, () => {
      assert.equal(schema.safeParse({ website }).error.issues[0].message, 'invalid_website');
    });
  }

  test('a national phone number is stored as E.164', () => {
    assert.equal(schema.parse({ phone: '(512) 555-0143' }).phone, '+15125550143');
  });

  test('an incomplete phone number is refused', () => {
    assert.equal(schema.safeParse({ phone: '555' }).error.issues[0].message, 'invalid_phone');
  });
});

describe('name search keys', () => {
  const keys = listNameKeys('José’s Strength & Conditioning Club');

  for (const text of ['jose', 'STR', 'Joses strength', 'club', "José's Strength & Conditioning Club"]) {
    test(`match "${text}"`, () => assert.ok(keys.includes(getNameKey(text))));
  }

  test('do not match the middle of a word', () => assert.ok(!keys.includes(getNameKey('rength'))));
});
