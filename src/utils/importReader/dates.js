// Dates as people and spreadsheets write them. A date order is 'dayFirst' or 'monthFirst'.
import { addDays, isValidDate } from '../../../functions/domain/calendar.js';
import { normalizeDigits } from '../../../functions/domain/digits.js';
import { normalizeSearchText } from '../../../functions/domain/searchText.js';
import { createWordSet } from './cells.js';

const MONTH_NAMES = [
  'january, jan, enero, ene, januar, jänner, जनवरी, जन, يناير',
  'february, feb, febrero, februar, फ़रवरी, फ़र, فبراير',
  'march, mar, marzo, märz, mrz, maerz, मार्च, مارس',
  'april, apr, abril, abr, अप्रैल, أبريل',
  'may, mayo, mai, मई, مايو',
  'june, jun, junio, juni, जून, يونيو',
  'july, jul, julio, juli, जुलाई, जुल, يوليو',
  'august, aug, agosto, ago, अगस्त, अग, أغسطس',
  'september, sep, sept, septiembre, setiembre, सितंबर, सितम्बर, सित, سبتمبر',
  'october, oct, octubre, oktober, okt, अक्टूबर, अक्तूबर, अक्टू, अक्तू, أكتوبر',
  'november, nov, noviembre, नवंबर, नवम्बर, नव, نوفمبر',
  'december, dec, diciembre, dic, dezember, dez, दिसंबर, दिसम्बर, दिस, ديسمبر',
].map(createWordSet);

const SERIAL_EPOCH_1900 = '1899-12-30';
const SERIAL_EPOCH_1904 = '1904-01-01';
const SERIAL_DATE = /^(\d{5})([.,]\d+)?$/;
const TIME_SUFFIX = /[T ]\d{1,2}:\d{2}.*$/;
const YEAR_FIRST_DATE = /^(\d{4}) (\d{1,2}) (\d{1,2})$/;
const COMPACT_DATE = /^(\d{4})(\d{2})(\d{2})$/;
const YEAR_LAST_DATE = /^(\d{1,2}) (\d{1,2}) (\d{4}|\d{2})$/;
const WEEKDAY_PREFIX = /^[\p{L}\p{M}]+ /u;
const MAX_DATE_TEXT_LENGTH = 80;
const DEFAULT_MAX_YEAR = 2079;

function expandYear(yearText, maxYear) {
  if (yearText.length !== 2) return Number(yearText);
  const year = 2000 + Number(yearText);
  return year > maxYear ? year - 100 : year;
}

function buildDate(year, month, day) {
  const date = `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
  return year >= 1900 && year <= 2199 && isValidDate(date) ? date : null;
}

function parseNamedMonthDate(normalizedText, maxYear) {
  const words = normalizedText.match(/[\p{L}\p{M}]+/gu) ?? [];
  const months = words.map((word) => MONTH_NAMES.findIndex((names) => names.has(word)) + 1).filter(Boolean);
  const numbers = normalizedText.match(/\d+/g) ?? [];
  if (months.length === 0 || numbers.length !== 2) return null;
  const [dayText, yearText] = numbers[0].length === 4 ? [numbers[1], numbers[0]] : numbers;
  // The last match is the month, because the Spanish weekday "mar" precedes it.
  return buildDate(expandYear(yearText, maxYear), months.at(-1), dayText);
}

function parseUnambiguousDate(normalizedText, maxYear) {
  const match = YEAR_FIRST_DATE.exec(normalizedText) ?? COMPACT_DATE.exec(normalizedText);
  return match
    ? buildDate(Number(match[1]), match[2], match[3])
    : parseNamedMonthDate(normalizedText, maxYear);
}

function createReadings(dayFirst, monthFirst = dayFirst) {
  return dayFirst || monthFirst ? { dayFirst, monthFirst } : null;
}

/**
 * Returns `{ dayFirst, monthFirst }`: the date that `text` means in each order, null where it is impossible.
 * Returns null when `text` is no date. A two-digit year resolves to the latest year up to `maxYear`.
 */
export function parseDateReadings(text, { maxYear = DEFAULT_MAX_YEAR, uses1904Dates = false } = {}) {
  if (text.length > MAX_DATE_TEXT_LENGTH) return null;
  const dateText = normalizeDigits(text).replace(TIME_SUFFIX, '');
  const serialMatch = SERIAL_DATE.exec(dateText);
  const serialEpoch = uses1904Dates ? SERIAL_EPOCH_1904 : SERIAL_EPOCH_1900;
  if (serialMatch) return createReadings(addDays(serialEpoch, Number(serialMatch[1])));

  const normalizedText = normalizeSearchText(dateText);
  const unambiguousDate = parseUnambiguousDate(normalizedText, maxYear);
  if (unambiguousDate) return createReadings(unambiguousDate);

  const match = YEAR_LAST_DATE.exec(normalizedText.replace(WEEKDAY_PREFIX, ''));
  if (!match) return null;
  const year = expandYear(match[3], maxYear);
  return createReadings(buildDate(year, match[2], match[1]), buildDate(year, match[1], match[2]));
}

export function isAmbiguous({ dayFirst, monthFirst }) {
  return Boolean(dayFirst && monthFirst) && dayFirst !== monthFirst;
}

/** Returns the only order in which `readings` is a date, or null when both work. */
export function getRequiredOrder({ dayFirst, monthFirst }) {
  if (!monthFirst) return 'dayFirst';
  return dayFirst ? null : 'monthFirst';
}

/** Returns the date of `readings`, or null when it is ambiguous and `dateOrder` is null. */
export function resolveDate(readings, dateOrder) {
  if (!isAmbiguous(readings)) return readings.dayFirst ?? readings.monthFirst;
  return dateOrder ? readings[dateOrder] : null;
}
