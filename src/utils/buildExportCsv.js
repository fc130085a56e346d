import Papa from 'papaparse';
import { EXPORT_COLUMNS } from '../../functions/domain/books/exports.js';
import { formatMoneyInput } from '../../functions/domain/money.js';

const BYTE_ORDER_MARK = '\ufeff';
// What a spreadsheet would evaluate, negative amounts aside. Leading apostrophes are escaped too, so that
// the import can remove exactly one.
const FORMULA_START = /^(?!-\d+([.,]\d+)?$)'*[=+\-@\t\r]/;

// Keyed by the column types of EXPORT_COLUMNS.
function createCellFormatters({ t, currency, decimalSeparator }) {
  return {
    text: (value) => value ?? '',
    amount: (amountMinor, row) =>
      amountMinor === null
        ? ''
        : formatMoneyInput(amountMinor, row.currency ?? currency, 'en').replace('.', decimalSeparator),
    customer: (name) => name ?? t('books.erasedCustomer'),
    yesNo: (isYes) => (isYes ? t('books.export.yes') : t('books.export.no')),
    method: (method) => t(`books.methods.${method}`),
    transactionState: (state) => t(`books.states.${state}`),
    status: (status) => t(`books.export.statuses.${status}`),
    source: (source) => t(`books.export.sources.${source}`),
    entryType: (entryType) => t(`books.export.entryTypes.${entryType}`),
  };
}

/** Returns CSV text with the translated names of `fields` above `data`, an array of cell arrays. */
export function buildCsv(fields, data, { t, decimalSeparator }) {
  const headers = fields.map((field) => t([`imports.fields.${field}`, `books.export.columns.${field}`]));
  // Excel expects semicolons wherever the decimal separator is a comma.
  const delimiter = decimalSeparator === ',' ? ';' : ',';
  return `${BYTE_ORDER_MARK}${Papa.unparse([headers, ...data], { delimiter, escapeFormulae: FORMULA_START })}\r\n`;
}

/** `options` is `{ t, currency, decimalSeparator }`; `rows` are those of the readExportPage endpoint. */
export function buildExportCsv(kind, rows, options) {
  const columnTypes = EXPORT_COLUMNS[kind];
  const fields = Object.keys(columnTypes);
  const formatters = createCellFormatters(options);
  const data = rows.map((row) => fields.map((field) => formatters[columnTypes[field]](row[field], row)));
  return buildCsv(fields, data, options);
}
