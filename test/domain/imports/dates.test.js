import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { addDays } from '../../../functions/domain/calendar.js';
import { formatDate } from '../../../functions/domain/format.js';
import { LANGUAGE_CODES } from '../../../functions/domain/languages.js';
import { parseDateReadings, resolveDate } from '../../../src/utils/importReader/dates.js';
import { readImport, readImportFixture } from '../../support/importHelpers.js';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 500 };
const MONTHLY_PLAN = {
  id: 'monthly',
  name: 'Monthly',
  status: 'active',
  durationUnit: 'month',
  durationCount: 1,
  visitLimit: null,
};
const dateArbitrary = fc.integer({ min: 0, max: 40_000 }).map((dayCount) => addDays('1930-01-01', dayCount));

function listTermDates({ records }) {
  return records.flatMap(({ terms }) => terms.map(({ startDate, endDate }) => [startDate, endDate]));
}

for (const text of [
  '2027-01-14',
  '2027/1/14',
  '20270114',
  '2027-01-14T23:59:59Z',
  '46401',
  '46401.75',
  '14.01.27',
  '1/14/2027 12:00:00 AM',
  '14-Jan-27',
  'Thursday, January 14th, 2027',
  'Thu 14/01/2027',
  '14 de enero de 2027',
  '१४ जनवरी २०२७',
  '١٤/٠١/٢٠٢٧',
]) {
  test(`"${text}" is 14 January 2027`, () =>
    assert.equal(resolveDate(parseDateReadings(text), null), '2027-01-14'));
}

for (const text of [
  '02/31/2027',
  '2027-02-29',
  '13/13/2027',
  'Jan 2027',
  '14 Jan',
  '2027',
  '1/14/227',
  'soon',
]) {
  test(`"${text}" is no date`, () => assert.equal(parseDateReadings(text), null));
}

test('a date with its month spelled in any supported language is read back', () => {
  const styleArbitrary = fc.constantFrom('medium', 'long');
  fc.assert(
    fc.property(
      dateArbitrary,
      fc.constantFrom(...LANGUAGE_CODES),
      styleArbitrary,
      (date, language, style) => {
        assert.equal(resolveDate(parseDateReadings(formatDate(date, language, style)), null), date);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('numeric dates are read correctly or asked about, never misread', async () => {
  const datesArbitrary = fc.array(dateArbitrary, { minLength: 1, maxLength: 3 });
  await fc.assert(
    fc.asyncProperty(datesArbitrary, fc.boolean(), async (dates, isDayFirst) => {
      const rows = dates.map((date) =>
        date.replace(/(.+)-(.+)-(.+)/, isDayFirst ? 'Ana,$3/$2/$1' : 'Ana,$2/$3/$1'),
      );
      const { records, questions } = await readImport(['Name,End date', ...rows].join('\n'));
      records.forEach(({ terms: [term] }, index) => {
        if (term) assert.equal(term.endDate, dates[index]);
        else assert.equal(questions[0].type, 'dateOrder');
      });
    }),
    PROPERTY_OPTIONS,
  );
});

test('no ambiguous date is guessed', async () => {
  assert.deepEqual(listTermDates(await readImportFixture('ambiguous-dates.csv')), []);
});

test("the owner's answer decides ambiguous dates", async () => {
  const reading = await readImportFixture('ambiguous-dates.csv', { answers: { dateOrder: 'dayFirst' } });
  assert.deepEqual(
    listTermDates(reading).map(([, endDate]) => endDate),
    ['2027-03-02', '2027-06-05'],
  );
});

test('a file that shows both orders asks about its ambiguous dates', async () => {
  const { questions } = await readImport('Name,End date\nAna,13/04/2027\nBo,04/13/2027\nCy,05/06/2027');
  assert.equal(questions[0].row, 4);
});

test('a two-digit birth year is in the past', async () => {
  assert.equal((await readImport('Name,DOB\nAna,23/07/45')).records[0].birthDate, '1945-07-23');
});

for (const [description, row, options, expectedDates] of [
  ['an end date alone starts on the import day', ',2027-03-31', {}, [['2027-03-01', '2027-03-31']]],
  ['a past end date alone starts on that date', ',2027-01-31', {}, [['2027-01-31', '2027-01-31']]],
  [
    "a recent start alone ends with its plan's term",
    '2027-02-20,',
    { plans: [MONTHLY_PLAN] },
    [['2027-02-20', '2027-03-19']],
  ],
  ['an old start alone is not taken for an expired term', '2024-02-20,', { plans: [MONTHLY_PLAN] }, []],
  [
    "an ongoing term ends on the owner's date",
    '2024-02-20,Ongoing',
    { defaultEndDate: '2027-03-31' },
    [['2024-02-20', '2027-03-31']],
  ],
]) {
  test(description, async () => {
    assert.deepEqual(
      listTermDates(await readImport(`Name,Plan,Start,End\nAna,Monthly,${row}`, options)),
      expectedDates,
    );
  });
}

test('a plan without an end date is kept in the notes', async () => {
  assert.equal((await readImport('Name,Plan\nAna,Gold')).records[0].notes, 'Plan: Gold');
});
