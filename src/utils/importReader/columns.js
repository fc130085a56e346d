// Maps a table's columns to customer fields.
import { normalizeSearchText } from '../../../functions/domain/searchText.js';
import { COLUMN_NAMES, COMMON_QUALIFIERS } from './columnNames.js';

export const IMPORT_FIELDS = Object.keys(COLUMN_NAMES);
export const NAME_FIELDS = ['name', 'firstName', 'lastName'];

const REPEATABLE_FIELDS = [
  'phone',
  'email',
  'lastName',
  'tags',
  'notes',
  'marketingConsent',
  'membershipStatus',
];
const MAX_HEADER_LENGTH = 80;

function splitWords(text) {
  return normalizeSearchText(text.replace(/([a-z])([A-Z\d])/g, '$1 $2')).split(' ');
}

function parseNameList(list) {
  return list.split(',').map((name) => splitWords(name).join(''));
}

const MATCHERS = Object.entries(COLUMN_NAMES).map(([field, { names, qualifiers = '' }]) => ({
  field,
  names: parseNameList(names),
  qualifiers: new Set(parseNameList(`${COMMON_QUALIFIERS},${qualifiers}`)),
}));

function findMatch(getKey) {
  const matches = MATCHERS.map((matcher) => ({
    field: matcher.field,
    rank: matcher.names.indexOf(getKey(matcher)),
  }));
  return matches.find(({ rank }) => rank >= 0) ?? null;
}

/** Returns `{ field, rank }` for a recognised `header`, or null. A lower rank is a better name. */
export function matchHeader(header) {
  if (header === '' || header.length > MAX_HEADER_LENGTH) return null;
  const words = splitWords(header);
  return (
    findMatch(() => words.join('')) ??
    findMatch(({ qualifiers }) => words.filter((word) => !qualifiers.has(word)).join(''))
  );
}

/** Returns one `{ index, header, field, rank }` per header. `field` is null for an ignored column. */
export function mapHeaders(headers) {
  const columns = headers.map((header, index) => ({
    index,
    header,
    field: null,
    rank: 0,
    ...matchHeader(header),
  }));
  const isSelected = (column) =>
    REPEATABLE_FIELDS.includes(column.field) || listFieldColumns(columns, column.field)[0] === column;
  return columns.map((column) => (isSelected(column) ? column : { ...column, field: null }));
}

/** Returns the columns mapped to `field`, best first. */
export function listFieldColumns(columns, field) {
  return columns
    .filter((column) => column.field === field)
    .sort((a, b) => a.rank - b.rank || a.index - b.index);
}

/** Maps the column at `columnIndex` to `field`, and unmaps any other column that a single-valued field had. */
export function assignColumn(columns, columnIndex, field) {
  return columns.map((column) => {
    if (column.index === columnIndex) return { ...column, field, rank: 0 };
    const isReplaced = column.field === field && !REPEATABLE_FIELDS.includes(field);
    return isReplaced ? { ...column, field: null } : column;
  });
}
