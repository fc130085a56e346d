// Reads a sheet's rows into one record per person.
import { createPersonIndex } from '../../../functions/domain/imports/identity.js';
import {
  assertTagCount,
  assertTermCount,
  listDistinctTags,
} from '../../../functions/domain/imports/limits.js';
import { joinRecords, SINGLE_VALUE_FIELDS } from '../../../functions/domain/imports/matching.js';
import { assertReason, ReasonError } from '../../../functions/domain/ReasonError.js';
import { getCellLine, isBlankRow } from './cells.js';
import { IMPORT_FIELDS, listFieldColumns } from './columns.js';
import { detectConventions } from './conventions.js';
import { createRowReader } from './createRowReader.js';
import { forEachInSlices } from './forEachInSlices.js';
import { hasNameColumn } from './layout.js';
import { readRow } from './readRow.js';
import { assertImportRowCount } from './readSheets.js';

const MAX_WARNINGS_PER_RECORD = 20;

async function createDataRowReaders(rows, { headerIndex, columns }) {
  const columnsByField = Object.fromEntries(
    IMPORT_FIELDS.map((field) => [field, listFieldColumns(columns, field)]),
  );
  // Paged reports repeat their header.
  const isHeader = (cells) => columns.every(({ index, header }) => getCellLine(cells[index]) === header);
  const filledIndexes = [...rows.keys()].filter((index) => index > headerIndex && !isBlankRow(rows[index]));
  const readers = [];
  await forEachInSlices(filledIndexes, (rowIndex) => {
    const cells = rows[rowIndex];
    if (isHeader(cells)) return;
    readers.push(createRowReader({ row: rowIndex + 1, cells }, columnsByField));
    assertImportRowCount(readers.length);
  });
  assertReason(readers.length > 0, 'import_no_rows');
  return readers;
}

/** Joins `repeat`, a later row of the same person, to `record`. Exports list one row per membership. */
function joinRepeatedRow(record, repeat, reader) {
  for (const field of SINGLE_VALUE_FIELDS) {
    if (record[field] && repeat[field] && record[field] !== repeat[field])
      reader.addNote(reader.getValue(field));
  }
  // A second balance may repeat the first or add to it, so it is left to the owner.
  if (record.owedMinor > 0 && repeat.owedMinor > 0)
    reader.flagValue('repeated_balance', reader.getValue('balance'));
  const repeatWarning = { row: repeat.row, reason: 'repeated_person', firstRow: record.row };
  const joined = joinRecords(record, { ...repeat, notes: reader.getNotes() });
  assertTermCount(joined);
  return {
    ...joined,
    warnings: [...record.warnings, repeatWarning, ...reader.warnings].slice(0, MAX_WARNINGS_PER_RECORD),
  };
}

/**
 * Returns `{ records, rejected, questions }` for a sheet under `layout`.
 * `options` is `{ countryCode, currency, language, today, answers?, signal?, onProgress? }`.
 */
export async function readRecords({ rows, uses1904Dates }, layout, options) {
  const readers = await createDataRowReaders(rows, layout);
  if (!hasNameColumn(layout)) return { records: [], rejected: [], questions: [{ type: 'nameColumn' }] };

  const { conventions, questions } = await detectConventions(readers, options);
  const rowOptions = { ...options, ...conventions, uses1904Dates };
  const personIndex = createPersonIndex();
  const records = [];
  const rejected = [];

  function addRecord(reader) {
    // An unquoted separator inside a value shifts the later cells into the wrong columns.
    assertReason(isBlankRow(rows[reader.row - 1].slice(layout.columns.length)), 'too_many_cells');
    const record = readRow(reader, rowOptions);
    const { samePerson } = personIndex.findPerson(record);
    if (samePerson) Object.assign(samePerson, joinRepeatedRow(samePerson, record, reader));
    else records.push(record);
    personIndex.addPerson(record, samePerson ?? record);
  }

  function handleRow(reader) {
    try {
      addRecord(reader);
    } catch (error) {
      if (!(error instanceof ReasonError)) throw error;
      rejected.push({ row: reader.row, reason: error.reason, ...error.details });
    }
  }

  await forEachInSlices(readers, handleRow, options);
  assertTagCount(listDistinctTags(records));
  return { records, rejected, questions };
}
