// Locates a table's header row. A layout is `{ headerIndex, columns }`; headerIndex is -1 without a header.
import { countDigits, getCellLine, isBlankRow } from './cells.js';
import { assignColumn, mapHeaders, matchHeader, NAME_FIELDS } from './columns.js';
import { MIN_PHONE_DIGITS } from './contacts.js';
import { parseDateReadings } from './dates.js';

export const HEADER_SEARCH_ROW_COUNT = 40;

function hasDataValue(row) {
  return row.map(getCellLine).some((text) => /\S@\S/.test(text) || countDigits(text) >= 6);
}

function countHeaderFields(row) {
  const fields = new Set(row.map((cell) => matchHeader(getCellLine(cell))?.field).filter(Boolean));
  // One matching word beside an email or a phone is a value, such as the status "Member".
  return fields.size === 1 && hasDataValue(row) ? 0 : fields.size;
}

/** Returns `{ index, fieldCount }` of the leading row that names the most fields. */
export function findHeaderRow(rows) {
  const fieldCounts = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(countHeaderFields);
  const fieldCount = Math.max(0, ...fieldCounts);
  return { index: fieldCount > 0 ? fieldCounts.indexOf(fieldCount) : -1, fieldCount };
}

function listLeadingRows(rows, headerIndex) {
  return rows.slice(headerIndex + 1, headerIndex + 1 + HEADER_SEARCH_ROW_COUNT);
}

/** Returns the first non-empty values of the column at `columnIndex`. */
export function listSampleValues(rows, headerIndex, columnIndex) {
  return listLeadingRows(rows, headerIndex)
    .map((row) => getCellLine(row[columnIndex]))
    .filter(Boolean);
}

const VALUE_TESTS = {
  email: (text) => /\S@\S/.test(text),
  phone: (text) => countDigits(text) >= MIN_PHONE_DIGITS && !/\p{L}/u.test(text) && !parseDateReadings(text),
  name: (text) => /^[\p{L}\p{M} .,'’-]+$/u.test(text),
};

function inferColumns(rows, headerIndex, unmappedColumns) {
  let columns = unmappedColumns;
  for (const [field, isFieldValue] of Object.entries(VALUE_TESTS)) {
    const column = columns.find(({ index, field: assignedField }) => {
      const values = listSampleValues(rows, headerIndex, index);
      return !assignedField && values.filter(isFieldValue).length > values.length / 2;
    });
    if (column) columns = assignColumn(columns, column.index, field);
  }
  return columns;
}

/** Builds the layout for `headerIndex`. Columns are inferred from their values when no header is recognised. */
export function createLayout(rows, headerIndex) {
  const headerRow = rows[headerIndex];
  const columnCount = headerRow?.length ?? rows.reduce((count, row) => Math.max(count, row.length), 0);
  const headers = Array.from({ length: columnCount }, (_value, index) => getCellLine(headerRow?.[index]));
  const columns = mapHeaders(headers);
  const isInferred = columns.every(({ field }) => !field);
  return {
    headerIndex,
    isInferred,
    columns: isInferred ? inferColumns(rows, headerIndex, columns) : columns,
  };
}

export function findFirstRowIndex(rows) {
  return rows.findIndex((row) => !isBlankRow(row));
}

// A full first row of plain words above emails, phones or dates is a header in another language.
function findUnrecognisedHeaderIndex(rows) {
  const index = findFirstRowIndex(rows);
  const isHeader =
    index >= 0 &&
    rows[index].every((cell) => getCellLine(cell) !== '') &&
    !hasDataValue(rows[index]) &&
    listLeadingRows(rows, index).some((row) => row.length === rows[index].length && hasDataValue(row));
  return isHeader ? index : -1;
}

export function detectLayout(rows) {
  const { index } = findHeaderRow(rows);
  return createLayout(rows, index >= 0 ? index : findUnrecognisedHeaderIndex(rows));
}

export function hasNameColumn({ columns }) {
  return columns.some(({ field }) => NAME_FIELDS.includes(field));
}

/** Returns the index of the sheet that looks most like a customer list. */
export function selectSheetIndex(sheets) {
  const scores = sheets.map(({ rows }) => {
    const { index, fieldCount } = findHeaderRow(rows);
    return index >= 0 && hasNameColumn(createLayout(rows, index)) ? fieldCount + 1 : fieldCount;
  });
  return scores.indexOf(Math.max(...scores));
}
