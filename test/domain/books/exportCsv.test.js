import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { LANGUAGE_CODES } from '../../../functions/domain/languages.js';
import { buildExportCsv } from '../../../src/utils/buildExportCsv.js';
import { createBooksTranslator, readImport } from '../../support/importHelpers.js';

const OPTIONS = { t: await createBooksTranslator(), currency: 'USD', decimalSeparator: '.' };
const DETAILS = {
  name: 'Zoë Lund',
  phone: '+12025550178',
  email: 'zoe@example.com',
  birthDate: '1990-07-23',
  marketingConsent: true,
  notes: 'Bad knee;\n"light" days',
  alert: 'Needs a new card',
  emergencyName: 'Bjørn Lund',
  emergencyPhone: '+12025550100',
};
const TERM = { startDate: '2027-02-01', endDate: '2027-04-03', visitsLeft: 4 };
const CUSTOMER_ROW = {
  ...DETAILS,
  ...TERM,
  plan: '10 visits',
  tags: 'Mornings; Student',
  balance: 120050,
  status: 'active',
  totalPaid: 0,
};
const localeEntries = await readdir(new URL('../../../src/i18n/locales', import.meta.url));

function buildVisitCsv(customer) {
  return buildExportCsv(
    'visits',
    [{ date: '2027-03-01', time: '12:00', customer, plan: 'Monthly' }],
    OPTIONS,
  );
}

test('a file has a byte-order mark, ISO dates and Windows line ends', () => {
  assert.equal(buildVisitCsv('Zoë'), '\ufeffDate,Time,Customer,Plan\r\n2027-03-01,12:00,Zoë,Monthly\r\n');
});

for (const name of ['=1+1', '+1+1', '-1+1', '@SUM(A1)', '=1\n+1']) {
  test(`the name ${JSON.stringify(name)} stays text`, () =>
    assert.ok(buildVisitCsv(name).includes(`,"'${name}",`)));
}

test('a refund stays a number, with the separators of a decimal-comma region', () => {
  const row = {
    entryType: 'refund',
    method: 'cash',
    status: 'succeeded',
    amount: -1250,
    net: -1250,
    currency: 'EUR',
  };
  assert.match(
    buildExportCsv('transactions', [row], { ...OPTIONS, decimalSeparator: ',' }),
    /;-12,50;-12,50;EUR;/,
  );
});

// Fails when a translated column name is missing from the import's COLUMN_NAMES.
for (const language of LANGUAGE_CODES.filter((code) => localeEntries.includes(code))) {
  test(`every field of a customer exported in "${language}" is imported again`, async () => {
    const options = { ...OPTIONS, t: await createBooksTranslator(language), decimalSeparator: ',' };
    const { records, filePlans } = await readImport(buildExportCsv('customers', [CUSTOMER_ROW], options));
    const { row, warnings, hasOpenEndedTerm, ...record } = records[0];
    assert.deepEqual(
      { ...record, planName: filePlans[0].name },
      {
        ...DETAILS,
        tags: ['Mornings', 'Student'],
        owedMinor: 120050,
        terms: [{ ...TERM, planIndex: 0, isStartAssumed: false }],
        planName: '10 visits',
      },
    );
  });
}

test('any name survives an export and an import', async () => {
  const nameArbitrary = fc.string({ unit: fc.constantFrom(...`=+-@'",;|1é`) }).map((prefix) => `${prefix}a`);
  await fc.assert(
    fc.asyncProperty(nameArbitrary, async (name) => {
      const { records } = await readImport(buildExportCsv('customers', [{ ...CUSTOMER_ROW, name }], OPTIONS));
      assert.equal(records[0].name, name);
    }),
    { seed: 5, numRuns: 200 },
  );
});
