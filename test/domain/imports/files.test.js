import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { describe, test } from 'node:test';
import { promisify } from 'node:util';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '../../../functions/domain/imports/limits.js';
import { getImportFixturePath, readImport, readImportFixture } from '../../support/importHelpers.js';

const CONTACTS = [
  ['José Márquez', '+12025550143', 'jose@example.com'],
  ['Zoë Lund', '+12025550178', 'family@example.com'],
  ['Bjørn Lund', null, 'family@example.com'],
];
const MEMBERS = [
  [...CONTACTS[0], true, 'Monthly 2026-12-15 2027-01-14'],
  [...CONTACTS[1], false, 'Annual 2026-03-01 2027-02-28'],
  [...CONTACTS[2], false, 'Annual 2026-12-01 2027-11-30'],
];
const cleanText = await readFile(getImportFixturePath('clean.csv'), 'utf8');

function describeRecords({ records, filePlans }) {
  return records.map(({ name, phone, email, marketingConsent, terms }) => [
    name,
    phone,
    email,
    marketingConsent,
    ...terms.map(
      ({ planIndex, startDate, endDate }) => `${filePlans[planIndex].name} ${startDate} ${endDate}`,
    ),
  ]);
}

/** Returns the bytes of workbook.xlsx with `editXml` applied to each of its entries. */
async function editWorkbook(editXml) {
  const entries = Object.entries(unzipSync(await readFile(getImportFixturePath('workbook.xlsx'))));
  return zipSync(
    Object.fromEntries(entries.map(([name, bytes]) => [name, strToU8(editXml(strFromU8(bytes)))])),
  );
}

describe('sample files', () => {
  for (const fileName of ['clean.csv', 'report-with-title.csv', 'german-excel.csv', 'workbook.xlsx']) {
    test(`${fileName} gives the three members`, async () => {
      assert.deepEqual(describeRecords(await readImportFixture(fileName)), MEMBERS);
    });
  }

  for (const fileName of ['tabs-named-csv.csv', 'contacts.csv']) {
    test(`${fileName} gives contacts without plans or consent`, async () => {
      assert.deepEqual(
        describeRecords(await readImportFixture(fileName)),
        CONTACTS.map((contact) => [...contact, false]),
      );
    });
  }

  test('bad rows are rejected with their number and reason', async () => {
    const { rejected } = await readImportFixture('bad-rows.csv');
    assert.deepEqual(rejected, [
      { row: 3, reason: 'invalid_date', value: '02/31/2027' },
      { row: 4, reason: 'missing_name' },
    ]);
  });

  test("a workbook's numbers are exact amounts in any language", async () => {
    const { records } = await readImportFixture('workbook.xlsx', { language: 'de' });
    assert.deepEqual(
      records.map(({ owedMinor }) => owedMinor),
      [2990, 120000, 0],
    );
  });

  test("plain serial numbers follow the workbook's 1904 date system", async () => {
    const bytes = await editWorkbook((xml) =>
      xml.replace('<workbookPr', '$& date1904="1"').replace(/ s="\d+"/g, ''),
    );
    assert.equal((await readImport(bytes)).records[0].terms[0].startDate, '2030-12-16');
  });

  test('a summary sheet is not chosen over a list with an unknown name column', async () => {
    const bytes = await editWorkbook((xml) => xml.replace('>Name<', '>Who<'));
    assert.deepEqual((await readImport(bytes)).questions, [{ type: 'nameColumn' }]);
  });

  test('zero credits on an unlimited plan do not use it up', async () => {
    const { records } = await readImportFixture('studio-clients.csv');
    assert.deepEqual(
      records.map(({ terms }) => terms[0].visitsLeft),
      [null, 7],
    );
  });

  test('a report with one row per membership gives one record per person', async () => {
    assert.deepEqual(describeRecords(await readImportFixture('pricing-options.csv')), [
      [...CONTACTS[0], false, 'Monthly 2026-12-15 2027-01-14', '10 Class Pack 2026-11-02 2027-05-01'],
      MEMBERS[1],
    ]);
  });

  test("the membership's start wins over the join date", async () => {
    const { records } = await readImportFixture('dojo-members.csv');
    assert.equal(records[0].terms[0].startDate, '2026-12-15');
  });

  test('notes keep their line breaks and quotes', async () => {
    const { records } = await readImportFixture('dojo-members.csv');
    assert.equal(records[0].notes, 'Bad knee.\nPrefers "light" sparring');
  });

  test('the preview command prints the customers as JSON', async () => {
    const commandArguments = [
      'scripts/previewImport.js',
      getImportFixturePath('clean.csv'),
      '--country',
      'US',
    ];
    const { stdout } = await promisify(execFile)(process.execPath, commandArguments);
    assert.deepEqual(JSON.parse(stdout).customers[0], {
      name: 'José Márquez',
      phone: '+12025550143',
      email: 'jose@example.com',
      plan: 'Monthly',
      startDate: '2026-12-15',
      endDate: '2027-01-14',
      marketingConsent: true,
    });
  });
});

describe('ways of saving one table', () => {
  const variants = {
    'carriage returns': cleanText.replaceAll('\n', '\r'),
    'mixed line ends': cleanText.replace('\n', '\r\n'),
    'decomposed accents': cleanText.normalize('NFD'),
    'no-break spaces': cleanText.replaceAll(' ', '\u00a0'),
    'a code fence': `\`\`\`csv\n${cleanText}\`\`\``,
    'quoted cells after a space': cleanText.replace(/,([^,\n]*)/g, ', "$1"'),
    'a sep= line': `sep=;\n${cleanText.replaceAll(',', ';')}`,
    'a space after each comma': cleanText.replaceAll(',', ', '),
    'a row of group names': `Member,Contact,,Membership,,,\n${cleanText}`,
    'a repeated header': cleanText.replace('Bjørn', `${cleanText.split('\n')[0]}\nBjørn`),
    'a plan in another case': cleanText.replace('Annual,2026-12-01', 'ANNUAL.,2026-12-01'),
  };
  for (const [name, text] of Object.entries(variants)) {
    test(`${name} changes nothing`, async () => {
      assert.deepEqual(describeRecords(await readImport(text)), MEMBERS);
    });
  }
});

describe('refused files', () => {
  const cases = [
    ['Windows-1252 text', Buffer.from(cleanText, 'latin1'), 'import_unreadable_file'],
    ['UTF-16 text', Buffer.from(`\ufeff${cleanText}`, 'utf16le'), 'import_unreadable_file'],
    ['an archive that is no workbook', zipSync({ 'content.xml': strToU8('<a/>') }), 'import_unreadable_file'],
    ['an HTML table', Buffer.from('<html><table><tr><td>Name</td></tr>'), 'import_unreadable_file'],
    ['an empty file', new Uint8Array(), 'import_no_rows'],
    ['a header alone', 'Name,Phone\n', 'import_no_rows'],
    ['a file past the size limit', new Uint8Array(MAX_IMPORT_BYTES + 1), 'import_file_too_large'],
    [
      'a workbook that unpacks past the limit',
      zipSync({ 'sheet.xml': new Uint8Array(MAX_IMPORT_BYTES + 1) }),
      'import_workbook_too_large',
    ],
    ['too many rows', `Name\n${'Ana\n'.repeat(MAX_IMPORT_ROWS + 1)}`, 'import_too_many_rows'],
    [
      'too many tags',
      `Name,Tags\n${Array.from({ length: 101 }, (_value, index) => `Ana,t${index}\n`).join('')}`,
      'import_too_many_tags',
    ],
    ['too many columns', `Name${',x'.repeat(300)}\nAna`, 'import_too_many_columns'],
  ];
  for (const [name, content, reason] of cases) {
    test(`${name} is refused with ${reason}`, () => assert.rejects(readImport(content), { reason }));
  }

  test('an unclosed quote is refused with its row', () =>
    assert.rejects(readImport('Name,Notes\nAna,fine\nBo,"open\nCy,fine'), {
      reason: 'import_unbalanced_quote',
      details: { row: 3 },
    }));

  test("a value in a sheet's last cell is refused before the grid is built", async () => {
    const distantRow = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';
    const bytes = await editWorkbook((xml) => xml.replace('</sheetData>', `${distantRow}$&`));
    await assert.rejects(readImport(bytes), { reason: 'import_distant_cell' });
  });
});
