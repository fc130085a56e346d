// Reads the membership columns of one row. An unreadable date or visit count rejects the row.
import { parseWholeNumber } from '../../../functions/domain/digits.js';
import { MAX_PLAN_NAME_LENGTH, MAX_VISIT_LIMIT } from '../../../functions/domain/listings/plans.js';
import { assertReason } from '../../../functions/domain/ReasonError.js';
import { normalizeSearchText } from '../../../functions/domain/searchText.js';
import { createWordSet } from './cells.js';
import { formatNoteLine } from './createRowReader.js';
import { parseDateReadings, resolveDate } from './dates.js';

const UNLIMITED_WORDS = createWordSet(`never, never expires, ongoing, unlimited, no expiry, no expiration,
  no end date, open ended, month to month, rolling, recurring, auto renew, auto renews, autopay,
  until cancelled, until canceled, lifetime, nunca, ilimitado, indefinido, nie, unbegrenzt, unbefristet,
  असीमित, غير محدود`);
// Databases store "no end" as the last day of 9999 or 2099, which a spreadsheet shortens to 99.
const MAX_DATABASE_DATE = /^((99|20)99\D12\D31|(12\D31|31\D12)\D(99|20)?99\b)/;
const NO_PLAN_WORDS = createWordSet('no membership, no plan, non member, ninguno, sin plan, kein, keine');
const INACTIVE_STATUSES = createWordSet(`cancelled, canceled, expired, ended, inactive, not active,
  terminated, former, former member, ex member, lapsed, left, deleted, refunded, voided, frozen, paused,
  on hold, hold, suspended, baja, cancelado, cancelada, vencido, vencida, inactivo, inactiva, congelado,
  congelada, suspendido, suspendida, gekündigt, abgelaufen, beendet, inaktiv, ausgetreten, ehemalig, pausiert,
  ruhend, रद्द, समाप्त, निष्क्रिय, फ़्रीज़, ملغى, منتهي, منتهٍ, غير نشط, مجمد, موقوف`);

function getLimitText(reader, field) {
  const text = reader.getText(field);
  const isUnlimited =
    text === '∞' || MAX_DATABASE_DATE.test(text) || UNLIMITED_WORDS.has(normalizeSearchText(text));
  return isUnlimited ? '' : text;
}

function readTermDate(reader, field, { dateOrder, uses1904Dates }) {
  const text = getLimitText(reader, field);
  if (text === '') return null;
  const readings = parseDateReadings(text, { uses1904Dates });
  assertReason(readings, 'invalid_date', { value: text });
  return resolveDate(readings, dateOrder);
}

function readVisitsLeft(reader) {
  const text = getLimitText(reader, 'visitsLeft');
  if (text === '') return null;
  const visitCount = parseWholeNumber(text.replace(/[.,]00?$| [\p{L}\p{M}]+( left| remaining)?$/u, ''));
  assertReason(visitCount !== null && visitCount <= MAX_VISIT_LIMIT, 'invalid_visit_count', {
    value: text,
    max: MAX_VISIT_LIMIT,
  });
  return visitCount;
}

function findInactiveStatus(reader) {
  return reader
    .listValues('membershipStatus')
    .find(({ text }) => INACTIVE_STATUSES.has(normalizeSearchText(text)));
}

/** Returns a list with the row's term, or an empty list if the row describes none. */
export function readTerms(reader, options) {
  const planText = reader.getText('plan');
  const planName = NO_PLAN_WORDS.has(normalizeSearchText(planText)) ? '' : planText;
  assertReason(planName.length <= MAX_PLAN_NAME_LENGTH, 'plan_name_too_long', { max: MAX_PLAN_NAME_LENGTH });
  const startDate = readTermDate(reader, 'startDate', options);
  const endDate = readTermDate(reader, 'endDate', options);
  assertReason(!startDate || !endDate || startDate <= endDate, 'end_before_start');
  const visitsLeft = readVisitsLeft(reader);
  if (!planName && !endDate && !visitsLeft) return [];

  const sourceValues = ['plan', 'startDate', 'endDate', 'visitsLeft'].flatMap(reader.listValues);
  const hasEndDateText = getLimitText(reader, 'endDate') !== '';
  const inactiveStatus = findInactiveStatus(reader);
  // Exports list former members with their last plan, who must not get the defaultEndDate of current ones.
  if (inactiveStatus && !hasEndDateText) {
    reader.flagValue('inactive_status', inactiveStatus);
    sourceValues.forEach(reader.addNote);
    return [];
  }
  // A cancelled or frozen member may have paid until endDate, so the term is kept for the owner to check.
  if (inactiveStatus && endDate && endDate >= options.today)
    reader.flagValue('conflicting_status', inactiveStatus);

  const sourceLines = sourceValues.map(formatNoteLine);
  const isAwaitingDateOrder = hasEndDateText && !endDate;
  return [{ planName, startDate, endDate, visitsLeft, sourceLines, isAwaitingDateOrder }];
}
