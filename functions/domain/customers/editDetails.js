// The owner's changes to a customer's details, as rules over an account.
import { addEvent, updateCustomer } from '../memberships/account.js';
import { assertReason } from '../ReasonError.js';
import { parsePhoneFields } from './details.js';
import { changeTags, MAX_TAGS_PER_CUSTOMER } from './tags.js';

function pickFields(object, fields) {
  return Object.fromEntries(fields.map((field) => [field, object[field]]));
}

function listChangedFields(customer, values) {
  return Object.keys(values).filter((field) => values[field] !== customer[field]);
}

/** Returns the input of editDetails() that turns `customer` into the validated `formValues`. */
export function buildEdit(customer, formValues, countryCode) {
  const values = parsePhoneFields(formValues, countryCode);
  const fields = listChangedFields(customer, values);
  return { changes: pickFields(values, fields), previousValues: pickFields(customer, fields) };
}

export function assertBirthDate(birthDate, today) {
  assertReason(!birthDate || birthDate <= today, 'birth_date_in_future');
}

function changeConsent(account, marketingConsent, ruleContext) {
  if (marketingConsent === undefined || marketingConsent === account.customer.marketingConsent)
    return account;
  assertReason(!marketingConsent || !account.customer.optedOutAt, 'customer_opted_out');
  // A withdrawal is dated too, which tells it apart from never having been asked.
  const updated = updateCustomer(account, {
    marketingConsent,
    consentAt: ruleContext.now,
    consentSource: 'desk',
  });
  return addEvent(updated, { type: marketingConsent ? 'consent_given' : 'consent_withdrawn' }, ruleContext);
}

/**
 * Applies only the fields in `changes`. `previousValues` holds what the editor saw in those fields: if another
 * device has since stored something else, the edit is refused rather than overwriting it.
 */
export function editDetails(account, { changes, previousValues }, ruleContext) {
  const { customer } = account;
  const { marketingConsent, ...values } = parsePhoneFields(changes, ruleContext.gym.countryCode);
  assertBirthDate(values.birthDate, ruleContext.today);

  const fields = listChangedFields(customer, values);
  const conflictingFields = fields.filter((field) => previousValues[field] !== customer[field]);
  assertReason(conflictingFields.length === 0, 'customer_changed', {
    storedValues: pickFields(customer, conflictingFields),
  });

  const consented = changeConsent(account, marketingConsent, ruleContext);
  if (fields.length === 0) return consented;
  return addEvent(
    updateCustomer(consented, values),
    { type: 'details_changed', details: { fields } },
    ruleContext,
  );
}

/** Adds and removes tags rather than replacing the list, so simultaneous changes all take effect. */
export function editTags(account, tagChanges) {
  const tags = changeTags(account.customer.tags, tagChanges);
  const isGrowing = tags.length > account.customer.tags.length;
  assertReason(!isGrowing || tags.length <= MAX_TAGS_PER_CUSTOMER, 'too_many_customer_tags', {
    max: MAX_TAGS_PER_CUSTOMER,
  });
  return updateCustomer(account, { tags });
}

export function setArchived(account, isArchived, ruleContext) {
  if (Boolean(account.customer.archivedAt) === isArchived) return account;
  const updated = updateCustomer(account, { archivedAt: isArchived ? ruleContext.now : null });
  return addEvent(updated, { type: isArchived ? 'archived' : 'restored' }, ruleContext);
}
