import { strFromU8, unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { MAX_IMPORT_BYTES, MAX_IMPORT_MEGABYTES } from '../../../functions/domain/imports/limits.js';
import { assertReason, ReasonError } from '../../../functions/domain/ReasonError.js';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const XML_ENTRY_NAME = /\.xml(\.rels)?$/;
// A value past column ZZ or row 99,999. The parser fills the whole grid up to it, which exhausts memory.
const DISTANT_CELL = /<c r="([A-Z]{3}\d+|[A-Z]+\d{6,})"[^>/]*>/;
// The parser applies this setting to date cells, but a date formatted as a plain number needs it too.
const DATE_SYSTEM_1904 = /date1904="(1|true)"/;

export function isZipArchive(bytes) {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

// fflate allocates each entry at its declared size, so the declared sizes bound the memory used.
function unpackXmlEntries(bytes) {
  let unpackedByteCount = 0;
  return unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      if (!XML_ENTRY_NAME.test(name)) return false;
      unpackedByteCount += originalSize;
      assertReason(unpackedByteCount <= MAX_IMPORT_BYTES, 'import_workbook_too_large', {
        max: MAX_IMPORT_MEGABYTES,
      });
      return true;
    },
  });
}

function convertCell(value) {
  if (typeof value === 'number') return value;
  // The parser builds dates in UTC. toJSON() is null for a number too large to be a date.
  if (value instanceof Date) return value.toJSON()?.split('T')[0] ?? '#####';
  return String(value ?? '');
}

/** Returns every sheet of the xlsx file in `bytes`. */
export async function readWorkbook(bytes) {
  try {
    const entries = unpackXmlEntries(bytes);
    const hasDistantCell = Object.values(entries).some((entry) => DISTANT_CELL.test(strFromU8(entry)));
    assertReason(!hasDistantCell, 'import_distant_cell');
    // The parser inflates large entries in a Worker, which Hermes lacks; stored entries need none.
    const sheets = await readXlsxFile(zipSync(entries, { level: 0 }));
    const uses1904Dates = DATE_SYSTEM_1904.test(strFromU8(entries['xl/workbook.xml']));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      uses1904Dates,
      rows: data.map((row) => row.map(convertCell)),
    }));
  } catch (error) {
    throw error instanceof ReasonError ? error : new ReasonError('import_unreadable_file');
  }
}
