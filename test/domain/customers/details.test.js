import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  createDetailsFormSchema,
  EMPTY_CUSTOMER_DETAILS,
  getDetailsFormValues,
} from '../../../functions/domain/customers/details.js';
import { buildEdit } from '../../../functions/domain/customers/editDetails.js';
import { listReplacedFields, mergeDetails } from '../../../functions/domain/customers/mergeDetails.js';

const buildCustomer = (details) => ({ ...EMPTY_CUSTOMER_DETAILS, name: 'Amara Okafor', ...details });

describe('buildEdit', () => {
  const customer = buildCustomer({ phone: '+12025550143', emergencyPhone: '+4915123456789' });

  function submitForm(typedValues) {
    const values = { customer: { ...getDetailsFormValues(customer, 'US'), ...typedValues } };
    return buildEdit(customer, createDetailsFormSchema('US').parse(values).customer, 'US');
  }

  it('is empty for an untouched form', () => {
    assert.deepEqual(submitForm({}), { changes: {}, previousValues: {} });
  });

  it('ignores another spelling of the same phone number', () => {
    assert.deepEqual(submitForm({ phone: '202.555.0143' }).changes, {});
  });

  it('removes the direction marks around a pasted email address', () => {
    assert.equal(submitForm({ email: '\u202aamara@example.com\u202c' }).changes.email, 'amara@example.com');
  });

  it('holds the new and previous value of each changed field', () => {
    assert.deepEqual(submitForm({ phone: ' ', email: ' Amara@Example.com ' }), {
      changes: { phone: null, email: 'amara@example.com' },
      previousValues: { phone: '+12025550143', email: null },
    });
  });
});

describe('mergeDetails', () => {
  it('prefers the kept record and fills its blanks from the other', () => {
    const removed = buildCustomer({ name: 'A. Okafor', phone: '+12025550199', email: 'amara@example.com' });
    const { name, phone, email } = mergeDetails(buildCustomer({ phone: '+12025550143' }), removed);
    assert.deepEqual([name, phone, email], ['Amara Okafor', '+12025550143', 'amara@example.com']);
  });

  it("never pairs one emergency contact's name with another's number", () => {
    const removed = buildCustomer({ emergencyName: 'Ngozi', emergencyPhone: '+12025550199' });
    assert.equal(mergeDetails(buildCustomer({ emergencyName: 'Chidi' }), removed).emergencyPhone, null);
  });

  it("lets the removed record's opt-out override the kept record's consent", () => {
    const details = mergeDetails(buildCustomer({ marketingConsent: true }), buildCustomer({ optedOutAt: 5 }));
    assert.deepEqual([details.marketingConsent, details.optedOutAt], [false, 5]);
  });

  it("lets a withdrawal at the desk override the kept record's consent", () => {
    const kept = buildCustomer({ marketingConsent: true, consentAt: 1 });
    assert.equal(mergeDetails(kept, buildCustomer({ consentAt: 5 })).marketingConsent, false);
  });

  it('joins tags without regard to case', () => {
    const { tags } = mergeDetails(
      buildCustomer({ tags: ['Student'] }),
      buildCustomer({ tags: ['student', 'Mornings'] }),
    );
    assert.deepEqual(tags, ['Student', 'Mornings']);
  });

  it('joins notes', () => {
    assert.equal(
      mergeDetails(buildCustomer({ notes: 'Knee' }), buildCustomer({ notes: 'Locker 4' })).notes,
      'Knee\n\nLocker 4',
    );
  });

  it('reports notes that are too long to join as replaced', () => {
    const [kept, removed] = ['a', 'b'].map((letter) => buildCustomer({ notes: letter.repeat(1500) }));
    assert.deepEqual(listReplacedFields(kept, removed), ['notes']);
  });

  it('stays archived only if both records were', () => {
    assert.equal(mergeDetails(buildCustomer({ archivedAt: 1 }), buildCustomer()).archivedAt, null);
  });
});
