// The fields that describe a customer as a person. The membership rules derive all other fields.
import { z } from 'zod';
import { createOptionalTextSchema } from '../listings/optionalText.js';
import { formatPhone, parsePhone } from '../phone.js';
import { assertReason } from '../ReasonError.js';
import { dateSchema, emailSchema } from '../schemas.js';
import { changeTags } from './tags.js';

export const MAX_NAME_LENGTH = 80;
export const MAX_NOTES_LENGTH = 2000;
export const MAX_ALERT_LENGTH = 200;

const MAX_PHONE_TEXT_LENGTH = 40;
const PHONE_FIELDS = ['phone', 'emergencyPhone'];

export const EMPTY_CUSTOMER_DETAILS = {
  name: '',
  phone: null,
  email: null,
  birthDate: null,
  emergencyName: null,
  emergencyPhone: null,
  tags: [],
  notes: '',
  alert: null,
  marketingConsent: false,
  consentAt: null,
  consentSource: null,
  // Set when the person opts out. Only the person can clear it.
  optedOutAt: null,
  photoId: null,
  archivedAt: null,
  erasedAt: null,
};

/** Phone numbers stay as typed here; parsePhoneFields() converts them with the gym's country. */
export const newCustomerSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1)
    .max(MAX_NAME_LENGTH)
    .regex(/[\p{L}\p{N}]/u, 'name_needs_letters')
    .transform((name) => name.replace(/\s+/g, ' ')),
  phone: createOptionalTextSchema(MAX_PHONE_TEXT_LENGTH),
  email: createOptionalTextSchema(254).pipe(emailSchema.nullable()),
});

export const editableDetailsSchema = newCustomerSchema.extend({
  birthDate: dateSchema.nullable(),
  emergencyName: createOptionalTextSchema(MAX_NAME_LENGTH),
  emergencyPhone: createOptionalTextSchema(MAX_PHONE_TEXT_LENGTH),
  notes: z.string().trim().max(MAX_NOTES_LENGTH),
  alert: createOptionalTextSchema(MAX_ALERT_LENGTH),
  marketingConsent: z.boolean(),
});

/** A dated note in the customer's history. */
export const noteSchema = z.object({ note: z.string().trim().min(1).max(MAX_NOTES_LENGTH) });

function addPhoneChecks(schema, countryCode) {
  const phoneSchema = schema.shape.phone.refine(
    (text) => !text || parsePhone(text, countryCode),
    'invalid_phone',
  );
  const fields = PHONE_FIELDS.filter((field) => field in schema.shape);
  return schema.extend(Object.fromEntries(fields.map((field) => [field, phoneSchema])));
}

export function createNewCustomerFormSchema(countryCode) {
  return addPhoneChecks(newCustomerSchema, countryCode);
}

export function createDetailsFormSchema(countryCode) {
  return z.object({ customer: addPhoneChecks(editableDetailsSchema, countryCode) });
}

/** Returns the editable fields of `customer` as a form shows them. */
export function getDetailsFormValues(customer, countryCode) {
  const entries = Object.keys(editableDetailsSchema.shape).map((field) => {
    const value = customer[field] ?? '';
    return [field, value && PHONE_FIELDS.includes(field) ? formatPhone(value, countryCode) : value];
  });
  return { ...Object.fromEntries(entries), birthDate: customer.birthDate };
}

/** Returns the defined fields of `input`, with its phone numbers in E.164. */
export function parsePhoneFields(input, countryCode) {
  const fields = Object.fromEntries(Object.entries(input).filter(([, value]) => value !== undefined));
  for (const field of PHONE_FIELDS.filter((name) => fields[name])) {
    fields[field] = parsePhone(fields[field], countryCode);
    assertReason(fields[field], 'invalid_phone', { field });
  }
  return fields;
}

/** `consentSource` is 'desk', 'import' or 'member'. */
export function getConsentFields(marketingConsent, { now, consentSource = 'desk' }) {
  return marketingConsent
    ? { marketingConsent: true, consentAt: now, consentSource }
    : { marketingConsent: false, consentAt: null, consentSource: null };
}

/** Returns every detail field of a new customer. `input` holds `name` and any of the others. */
export function createCustomerDetails(input, { countryCode, now, consentSource }) {
  const details = { ...EMPTY_CUSTOMER_DETAILS, ...parsePhoneFields(input, countryCode) };
  return {
    ...details,
    ...getConsentFields(details.marketingConsent, { now, consentSource }),
    tags: changeTags([], { addedTags: details.tags }),
  };
}
