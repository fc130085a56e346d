// Reads one row. A value that decides cover or money rejects the row when unreadable; others are flagged.
import { MAX_ALERT_LENGTH, MAX_NAME_LENGTH } from '../../../functions/domain/customers/details.js';
import {
  getTagKey,
  MAX_TAG_LENGTH,
  MAX_TAGS_PER_CUSTOMER,
  TAG_SEPARATOR,
} from '../../../functions/domain/customers/tags.js';
import { assertReason } from '../../../functions/domain/ReasonError.js';
import { normalizeSearchText } from '../../../functions/domain/searchText.js';
import { parseSignedAmount } from './amounts.js';
import { createWordSet, parseYesNo } from './cells.js';
import { extractEmail, extractPhone } from './contacts.js';
import { parseDateReadings, resolveDate } from './dates.js';
import { isSummaryRow } from './isSummaryRow.js';
import { composeName, moveSurnameLast } from './names.js';
import { readTerms } from './readTerms.js';

const SETTLED_WORDS = createWordSet('nil, paid, paid in full, cleared, no dues, pagado, bezahlt, مدفوع');
// What a wrong encoding leaves behind: replacement and control characters, and "Ã©" for "é".
const GARBLED_TEXT = /[\ufffd\p{Cc}]|Ã[\u00a1-\u00bf]/u;
const FORMULA_ERROR = /^#[A-Z/0]+[!?]$/;
// Google Contacts marks its built-in groups, such as "* myContacts".
const SYSTEM_TAG_PREFIX = '* ';

function readName(reader, { isSurnameFirst }) {
  const wholeName = reader.getText('name');
  const name = composeName({
    name: isSurnameFirst ? moveSurnameLast(wholeName) : wholeName,
    firstName: reader.getText('firstName'),
    middleName: reader.getText('middleName'),
    lastName: reader.getText('lastName'),
  });
  assertReason(name !== '', 'missing_name');
  const isReadable = /[\p{L}\p{N}]/u.test(name) && !GARBLED_TEXT.test(name) && !FORMULA_ERROR.test(name);
  assertReason(isReadable, 'unreadable_name', { value: name });
  assertReason(name.length <= MAX_NAME_LENGTH, 'name_too_long', { max: MAX_NAME_LENGTH });
  assertReason(!isSummaryRow(name, reader), 'summary_row', { value: name });
  return name;
}

/** Returns the first readable value of `field`. Every other value goes to the notes. */
function readContact(reader, field, extractContact, reason) {
  let contact = null;
  for (const value of reader.listValues(field)) {
    const extracted = extractContact(value.text);
    contact ??= extracted.value;
    if (!extracted.value) reader.flagValue(reason, value);
    else if (extracted.value !== contact || !extracted.isComplete) reader.addNote(value);
  }
  return contact;
}

function readPhone(reader, field, { countryCode }) {
  return readContact(reader, field, (text) => extractPhone(text, countryCode), 'unreadable_phone');
}

function readShortText(reader, field, maxLength) {
  const value = reader.getValue(field);
  if (!value) return null;
  if (value.text.length <= maxLength) return value.text;
  reader.flagValue('value_too_long', value);
  return null;
}

function readBirthDate(reader, { dateOrder, today, uses1904Dates }) {
  const value = reader.getValue('birthDate');
  if (!value) return null;
  const readings = parseDateReadings(value.text, { maxYear: Number(today.slice(0, 4)), uses1904Dates });
  const birthDate = readings && resolveDate(readings, dateOrder);
  if (readings && (birthDate === null || birthDate <= today)) return birthDate;
  reader.flagValue('unreadable_birth_date', value);
  return null;
}

function readTags(reader) {
  const tagsByKey = new Map();
  for (const { header, text } of reader.listValues('tags')) {
    for (const tag of text.split(TAG_SEPARATOR).map((part) => part.trim())) {
      const key = getTagKey(tag);
      if (key === '' || tag.startsWith(SYSTEM_TAG_PREFIX) || tagsByKey.has(key)) continue;
      if (tag.length <= MAX_TAG_LENGTH && tagsByKey.size < MAX_TAGS_PER_CUSTOMER) tagsByKey.set(key, tag);
      else reader.flagValue('value_too_long', { header, text: tag });
    }
  }
  return [...tagsByKey.values()];
}

// One consent covers every channel, so a refusal in any column withholds it.
function readConsent(reader) {
  const answers = reader.listValues('marketingConsent').map((value) => {
    const answer = parseYesNo(value.text);
    if (answer === null) reader.flagValue('unreadable_consent', value);
    return answer;
  });
  return answers.length > 0 && answers.every(Boolean);
}

/** Returns the signed minor units of the row's balance: 0 when it is empty, null when it is unreadable. */
export function parseBalance(reader, { currency, language }) {
  const value = reader.getValue('balance');
  if (!value || SETTLED_WORDS.has(normalizeSearchText(value.text))) return 0;
  return parseSignedAmount(typeof value.cell === 'number' ? value.cell : value.text, currency, language);
}

function readOwedAmount(reader, options) {
  const balanceMinor = parseBalance(reader, options);
  assertReason(balanceMinor !== null, 'invalid_amount', { value: reader.getText('balance') });
  if (balanceMinor === 0 || !options.debtSign) return 0;
  const owedMinor = options.debtSign === 'negative' ? -balanceMinor : balanceMinor;
  if (owedMinor < 0) reader.flagValue('credit_balance', reader.getValue('balance'));
  return Math.max(0, owedMinor);
}

/** Returns the row's record, or throws a ReasonError that says why the row is rejected. */
export function readRow(reader, options) {
  const record = {
    row: reader.row,
    name: readName(reader, options),
    phone: readPhone(reader, 'phone', options),
    email: readContact(reader, 'email', extractEmail, 'unreadable_email'),
    birthDate: readBirthDate(reader, options),
    tags: readTags(reader),
    marketingConsent: readConsent(reader),
    emergencyName: readShortText(reader, 'emergencyName', MAX_NAME_LENGTH),
    emergencyPhone: readPhone(reader, 'emergencyPhone', options),
    alert: readShortText(reader, 'alert', MAX_ALERT_LENGTH),
    owedMinor: readOwedAmount(reader, options),
    terms: readTerms(reader, options),
  };
  return { ...record, notes: reader.getNotes(), warnings: reader.warnings };
}
