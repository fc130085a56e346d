import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import * as fc from 'fast-check';
import Papa from 'papaparse';
import { matchPeople, selectNewRecords } from '../../../functions/domain/imports/matching.js';
import { startImportSchema } from '../../../functions/domain/imports/schemas.js';
import { createImportInput, readImport, readImportFixture } from '../../support/importHelpers.js';

async function readCell(header, text, options) {
  const { records } = await readImport(
    Papa.unparse([
      ['Name', header],
      ['Ana', text],
    ]),
    options,
  );
  return records[0];
}

describe('phones and emails', () => {
  for (const [text, countryCode, expectedPhone] of [
    ['="2025550143"', 'US', '+12025550143'],
    ['2025550143.0', 'US', '+12025550143'],
    ['\u202a+1 (202) 555‑0143\u202c', 'US', '+12025550143'],
    ['202-555-0143 / 202-555-0100', 'US', '+12025550143'],
    ['4915112345678', 'US', '+4915112345678'],
    ['4915112345678', 'DE', '+4915112345678'],
    ['49 171 1234567', 'DE', '+491711234567'],
    ['030/1234567', 'DE', '+49301234567'],
    ['06221/123456', 'DE', '+496221123456'],
    ['0151 12345678 / 030 1234567', 'DE', '+4915112345678'],
    ['919876543210', 'IN', '+919876543210'],
    ['٠٥٠١٢٣٤٥٦٧', 'SA', '+966501234567'],
  ]) {
    test(`"${text}" in ${countryCode} is ${expectedPhone}`, async () => {
      assert.equal((await readCell('Phone', text, { countryCode })).phone, expectedPhone);
    });
  }

  for (const text of [' ANA@Example.com ', 'Ana <ana@example.com>', 'mailto:ana@example.com']) {
    test(`"${text}" is an email`, async () =>
      assert.equal((await readCell('Email', text)).email, 'ana@example.com'));
  }

  for (const [header, text, reason] of [
    ['Phone', '1.20256E+10', 'unreadable_phone'],
    ['Phone', '000-000-0000', 'unreadable_phone'],
    ['Phone', 'ask her mum', 'unreadable_phone'],
    ['Email', 'ana@example', 'unreadable_email'],
    ['Email', 'ana lund@example.com', 'unreadable_email'],
    ['Birthday', '2040-01-01', 'unreadable_birth_date'],
    ['Consent', 'maybe', 'unreadable_consent'],
  ]) {
    test(`${header} "${text}" is flagged and kept in the notes`, async () => {
      const { notes, warnings } = await readCell(header, text);
      assert.deepEqual(
        { notes, warnings },
        { notes: `${header}: ${text}`, warnings: [{ row: 2, reason, value: text }] },
      );
    });
  }

  test('a second phone is kept in the notes', async () => {
    const { records } = await readImport('Name,Home phone,Mobile\nAna,202 555 0100,202 555 0143');
    assert.deepEqual([records[0].phone, records[0].notes], ['+12025550143', 'Home phone: 202 555 0100']);
  });
});

describe('consent', () => {
  for (const text of ['Yes', 'TRUE', '1', 'x', '✓', 'Sí', 'ja', 'हाँ', 'نعم']) {
    test(`"${text}" grants it`, async () =>
      assert.equal((await readCell('Consent', text)).marketingConsent, true));
  }
  for (const text of ['', 'no', '0', 'unsubscribed', 'maybe', 'لا']) {
    test(`"${text}" does not grant it`, async () =>
      assert.equal((await readCell('Consent', text)).marketingConsent, false));
  }

  test('a refusal of one channel withholds it', async () => {
    const { records } = await readImportFixture('studio-clients.csv');
    assert.deepEqual(
      records.map(({ marketingConsent }) => marketingConsent),
      [true, false],
    );
  });
});

describe('balances', () => {
  for (const [text, currency, expectedMinor] of [
    ['$1,200.50', 'USD', 120050],
    ['1.200,50 €', 'EUR', 120050],
    ['29,-', 'EUR', 2900],
    ['45.0000', 'USD', 4500],
    ['₹1,50,000/-', 'INR', 15000000],
    ['12.500', 'KWD', 12500],
    [' $-   ', 'USD', 0],
    ['Nil', 'INR', 0],
    ['PAID', 'USD', 0],
  ]) {
    test(`"${text}" in ${currency} is ${expectedMinor}`, async () => {
      assert.equal((await readCell('Balance', text, { currency })).owedMinor, expectedMinor);
    });
  }

  test('a negative balance is put to the owner', async () => {
    const { questions } = await readImportFixture('pricing-options.csv');
    assert.deepEqual(questions, [{ type: 'debtSign', row: 5, value: '($25.00)' }]);
  });

  for (const [debtSign, expectedAmounts] of [
    ['negative', [2500, 0]],
    ['positive', [0, 1000]],
  ]) {
    test(`only ${debtSign} balances are charged when the owner says so`, async () => {
      const { records } = await readImportFixture('pricing-options.csv', { answers: { debtSign } });
      assert.deepEqual(
        records.map(({ owedMinor }) => owedMinor),
        expectedAmounts,
      );
    });
  }
});

describe('rejected rows', () => {
  for (const [row, reason] of [
    ['Jos\ufffd,,,,', 'unreadable_name'],
    ['????? ???,,,,', 'unreadable_name'],
    ['JosÃ©,,,,', 'unreadable_name'],
    ['#REF!,,,,', 'unreadable_name'],
    ['Total: 214,,,,', 'summary_row'],
    ['Total due,,,450.00,', 'summary_row'],
    ['Gesamtergebnis,,,450.00,', 'summary_row'],
    ['214,,,450.00,', 'summary_row'],
    ['214 members,,,,', 'summary_row'],
    ['Page 1 of 4,,,,', 'summary_row'],
    ['Generated on 1/8/2027 by Admin,,,,', 'summary_row'],
    ['Ana,2027-03-01,2027-02-01,,', 'end_before_start'],
    ['Ana,,,1.200,', 'invalid_amount'],
    ['Ana,,,20 €,', 'invalid_amount'],
    ['Ana,,,,3 of 10', 'invalid_visit_count'],
    ['Lund, Ana,,,,4', 'too_many_cells'],
  ]) {
    test(`"${row}" is rejected with ${reason}`, async () => {
      const { rejected } = await readImport(`Name,Start,End,Balance,Visits left\n${row}`);
      assert.equal(rejected[0]?.reason, reason);
    });
  }
});

test('a customer whose name contains "Total" is not a summary row', async () => {
  const { records } = await readImport('Name,Plan\nTotal Dental,Corporate');
  assert.equal(records[0].name, 'Total Dental');
});

test('a visit count may be followed by its unit', async () => {
  const { records } = await readImport('Name,End date,Visits left\nAna,2027-03-31,4 visits left');
  assert.equal(records[0].terms[0].visitsLeft, 4);
});

describe('membership status', () => {
  const defaultEndDate = '2027-03-31';
  for (const [status, endDateText, endDates, reasons] of [
    ['Active', '', [defaultEndDate], []],
    ['Active', 'Month-to-month', [defaultEndDate], []],
    ['Active', '12/31/9999', [defaultEndDate], []],
    ['Active', '31.12.2099', [defaultEndDate], []],
    ['Active', '12/31/99', [defaultEndDate], []],
    ['Canceled', '', [], ['inactive_status']],
    ['Expired', '2027-01-31', ['2027-01-31'], []],
    ['Frozen', '2027-06-30', ['2027-06-30'], ['conflicting_status']],
  ]) {
    test(`"${status}" with the end date "${endDateText}" ends on [${endDates}]`, async () => {
      const text = `Name,Plan,Status,End date\nAna,Monthly,${status},${endDateText}`;
      const [{ terms, warnings }] = (await readImport(text, { defaultEndDate })).records;
      assert.deepEqual(
        { endDates: terms.map(({ endDate }) => endDate), reasons: warnings.map(({ reason }) => reason) },
        { endDates, reasons },
      );
    });
  }

  test("a former member's status and plan are kept in the notes", async () => {
    const { records } = await readImport('Name,Plan,Status\nAna,Monthly,Canceled');
    assert.equal(records[0].notes, 'Status: Canceled\nPlan: Monthly');
  });
});

describe('matching people', () => {
  const customer = { name: 'Zoë Lund', phone: '+12025550178', email: 'family@example.com' };
  for (const [description, person, expectedType] of [
    ['the same name and phone is the same person', { name: 'LUND Zoe', phone: customer.phone }, 'existing'],
    [
      'the same name and email is the same person',
      { name: customer.name, email: customer.email },
      'existing',
    ],
    ['a relative with the same phone and email is new', { ...customer, name: 'Bjørn Lund' }, undefined],
    ['the same name alone is put to the owner', { name: customer.name }, 'namesake'],
  ]) {
    test(description, () => assert.equal(matchPeople([person], [customer])[0]?.type, expectedType));
  }

  test('two rows that the owner calls one person keep both memberships', async () => {
    const { records } = await createImportInput('Name,End date\nAna,2027-03-31\nAna,2027-04-30');
    const newRecords = selectNewRecords(records, matchPeople(records, []));
    assert.deepEqual(
      newRecords.map(({ terms }) => terms.length),
      [2],
    );
  });
});

test('the server accepts whatever the reader accepts', async () => {
  const headers = [
    'Name',
    'Phone',
    'Email',
    'Birthday',
    'Tags',
    'Notes',
    'Plan',
    'Alert',
    'Emergency contact',
    'End date',
  ];
  const cellArbitrary = fc.oneof(
    fc.string({ maxLength: 90, size: 'max' }),
    fc.string({ unit: 'binary' }),
    fc.emailAddress(),
    fc.nat().map(String),
  );
  const rowArbitrary = fc.array(cellArbitrary, { minLength: 9, maxLength: 9 });
  await fc.assert(
    fc.asyncProperty(rowArbitrary, async (cells) => {
      const input = await createImportInput(Papa.unparse([headers, ['Ana'], [...cells, '2027-03-31']]));
      assert.ifError(startImportSchema.safeParse({ gymId: 'gym', requestId: 'request', ...input }).error);
    }),
    { seed: 5, numRuns: 300 },
  );
});
