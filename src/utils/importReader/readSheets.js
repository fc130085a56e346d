// Turns a file or pasted text into sheets: `{ name, rows, uses1904Dates? }`, where rows[0] is row 1.
import Papa from 'papaparse';
import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_COLUMNS,
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_ROWS,
} from '../../../functions/domain/imports/limits.js';
import { assertReason, ReasonError } from '../../../functions/domain/ReasonError.js';
import { isBlankRow } from './cells.js';
import { findHeaderRow, HEADER_SEARCH_ROW_COUNT } from './layout.js';
import { isZipArchive, readWorkbook } from './readWorkbook.js';

const DELIMITERS = ['\t', ';', ',', '|'];
const DELIMITER_SAMPLE_LENGTH = 50_000;
// Papa keeps the quotes of a cell that follows a separator and a space.
const PADDED_QUOTED_CELL = /^ +"([^"]*)"$/;
// Some software exports an HTML or XML table under the extension .xls.
const MARKUP_START = /^\s*<(\?xml|!doctype|html|meta|table)\b/i;

export function assertImportSize(byteCount) {
  assertReason(byteCount <= MAX_IMPORT_BYTES, 'import_file_too_large', { max: MAX_IMPORT_MEGABYTES });
}

export function assertImportRowCount(rowCount) {
  assertReason(rowCount <= MAX_IMPORT_ROWS, 'import_too_many_rows', { max: MAX_IMPORT_ROWS });
}

// Papa's own guess compares row widths, which a title above the table or decimal commas defeat.
function selectDelimiter(text) {
  const candidates = DELIMITERS.map((delimiter) => {
    const rows = Papa.parse(text, { delimiter, newline: '\n', preview: HEADER_SEARCH_ROW_COUNT }).data;
    const splitRowCount = rows.filter((row) => row.length > 1).length;
    return { delimiter, fieldCount: findHeaderRow(rows).fieldCount, splitRowCount };
  });
  const measure = candidates.some(({ fieldCount }) => fieldCount > 0) ? 'fieldCount' : 'splitRowCount';
  return candidates.reduce((best, candidate) => (candidate[measure] > best[measure] ? candidate : best))
    .delimiter;
}

function parseDelimitedText(rawText) {
  const text = rawText.replace(/\r\n?/g, '\n');
  const { data, errors } = Papa.parse(text, {
    delimiter: selectDelimiter(text.slice(0, DELIMITER_SAMPLE_LENGTH)),
    newline: '\n',
    transform: (cell) => cell.replace(PADDED_QUOTED_CELL, '$1'),
  });
  // An unbalanced quote merges the following rows into one cell.
  if (errors.length > 0) throw new ReasonError('import_unbalanced_quote', { row: errors[0].row + 1 });
  return data;
}

function selectFilledSheets(sheets) {
  const filledSheets = sheets.filter(({ rows }) => !rows.every(isBlankRow));
  assertReason(filledSheets.length > 0, 'import_no_rows');
  const isNarrow = filledSheets.every(({ rows }) => rows.every((row) => row.length <= MAX_IMPORT_COLUMNS));
  assertReason(isNarrow, 'import_too_many_columns', { max: MAX_IMPORT_COLUMNS });
  return filledSheets;
}

function decodeText(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ReasonError('import_unreadable_file');
  }
}

export function readTextSheets(text) {
  assertImportSize(text.length);
  assertReason(!MARKUP_START.test(text), 'import_unreadable_file');
  return selectFilledSheets([{ name: '', rows: parseDelimitedText(text) }]);
}

/** Reads the CSV, TSV or xlsx file in `bytes` (a Uint8Array). The content decides the format, not the name. */
export async function readFileSheets(bytes) {
  assertImportSize(bytes.length);
  return isZipArchive(bytes)
    ? selectFilledSheets(await readWorkbook(bytes))
    : readTextSheets(decodeText(bytes));
}
