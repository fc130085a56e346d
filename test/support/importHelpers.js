import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { createInstance } from 'i18next';
import { finishImport } from '../../src/services/backend/imports.js';
import { buildImportRequest } from '../../src/utils/importReader/importRequest.js';
import { detectLayout, selectSheetIndex } from '../../src/utils/importReader/layout.js';
import { readRecords } from '../../src/utils/importReader/readRecords.js';
import { readFileSheets, readTextSheets } from '../../src/utils/importReader/readSheets.js';
import { resolveRecords } from '../../src/utils/importReader/resolveRecords.js';

const DEFAULT_OPTIONS = {
  countryCode: 'US',
  currency: 'USD',
  language: 'en',
  today: '2027-03-01',
  unnamedPlanName: 'Imported membership',
};

export function getImportFixturePath(fileName) {
  return fileURLToPath(new URL(`../fixtures/imports/${fileName}`, import.meta.url));
}

/** Runs the whole reader on `content`, which is text or a file's bytes. */
export async function readImport(content, overrides) {
  const options = { ...DEFAULT_OPTIONS, ...overrides };
  const sheets = typeof content === 'string' ? readTextSheets(content) : await readFileSheets(content);
  const sheet = sheets[selectSheetIndex(sheets)];
  const reading = await readRecords(sheet, detectLayout(sheet.rows), options);
  return { ...reading, ...(await resolveRecords(reading.records, options)) };
}

export async function readImportFixture(fileName, options) {
  return readImport(await readFile(getImportFixturePath(fileName)), options);
}

/** Returns the startImport input for the CSV `text`. */
export async function createImportInput(text, { decisions, ...options } = {}) {
  return { fileName: 'members.csv', ...buildImportRequest(await readImport(text, options), decisions) };
}

/** Imports the CSV `text` into a fixture `gym` as the app does, and returns the import's id or null. */
export async function importCsv(gym, text, options) {
  const { importId } = await gym.call('startImport', await createImportInput(text, options));
  if (importId) await finishImport({ callEndpoint: gym.call }, { gymId: gym.gymId, importId });
  return importId;
}

/** Returns a CSV of `rowCount` distinct members with a plan each. */
export function createMemberCsv(rowCount) {
  const rows = Array.from(
    { length: rowCount },
    (_value, index) =>
      `Member ${index},${2022000000 + index},member${index}@example.com,Monthly,02/15/2027,03/14/2027`,
  );
  return ['Name,Phone,Email,Plan,Start date,End date', ...rows].join('\n');
}

/** Returns i18next's `t` for the import and export strings of `language`. */
export async function createBooksTranslator(language = 'en') {
  const readStrings = async (area) =>
    JSON.parse(await readFile(new URL(`../../src/i18n/locales/${language}/${area}.json`, import.meta.url)));
  const translation = { books: await readStrings('books'), imports: await readStrings('imports') };
  return createInstance().init({ lng: language, resources: { [language]: { translation } } });
}

/** Picks `file` on the import screen of a Playwright `page`. `file` is a fixture's name or a file payload. */
export async function chooseImportFile(page, file) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Choose a file' }).click(),
  ]);
  await fileChooser.setFiles(typeof file === 'string' ? getImportFixturePath(file) : file);
}

export async function pasteImportCells(page, text) {
  await page.getByRole('button', { name: 'Paste cells' }).click();
  await page.getByRole('textbox', { name: 'Cells' }).fill(text);
  await page.getByRole('dialog').getByRole('button', { name: 'Continue' }).click();
}
