// Prints what the app's import reader finds in a customer file.
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { countries } from 'countries-list';
import { createInstance } from 'i18next';
import { getLocalDate } from '../functions/domain/calendar.js';
import { ReasonError } from '../functions/domain/ReasonError.js';
import { detectLayout, selectSheetIndex } from '../src/utils/importReader/layout.js';
import { readRecords } from '../src/utils/importReader/readRecords.js';
import { readFileSheets } from '../src/utils/importReader/readSheets.js';
import { resolveRecords } from '../src/utils/importReader/resolveRecords.js';

const USAGE =
  'Usage: npm run -s import:preview -- FILE --country US [--currency USD] [--language en] ' +
  '[--date-order dayFirst|monthFirst] [--debt-sign positive|negative]';

const strings = JSON.parse(await readFile(new URL('../src/i18n/locales/en/imports.json', import.meta.url)));
const t = await createInstance().init({
  lng: 'en',
  resources: { en: { translation: strings } },
  interpolation: { escapeValue: false },
});

function parseCommandLine() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      country: { type: 'string', default: '' },
      currency: { type: 'string' },
      language: { type: 'string', default: 'en' },
      'date-order': { type: 'string' },
      'debt-sign': { type: 'string' },
    },
  });
  const countryCode = values.country.toUpperCase();
  const answers = { dateOrder: values['date-order'], debtSign: values['debt-sign'] };
  const isValid =
    positionals.length === 1 &&
    Object.hasOwn(countries, countryCode) &&
    [undefined, 'dayFirst', 'monthFirst'].includes(answers.dateOrder) &&
    [undefined, 'positive', 'negative'].includes(answers.debtSign);
  if (!isValid) throw new Error(USAGE);
  const options = {
    countryCode,
    answers,
    currency: values.currency ?? countries[countryCode].currency[0],
    language: values.language,
    today: getLocalDate(Date.now()),
    unnamedPlanName: t('unnamedPlan'),
  };
  // npm runs scripts in the package root and passes the caller's directory as INIT_CWD.
  return { filePath: resolve(process.env.INIT_CWD ?? '.', positionals[0]), options };
}

function describeCustomer({ name, phone, email, marketingConsent, terms }, fileRecord, filePlans) {
  const [term] = terms.toSorted((first, second) => second.endDate.localeCompare(first.endDate));
  return {
    name,
    phone,
    email,
    plan: term ? filePlans[term.planIndex].name : fileRecord.terms[0]?.planName || null,
    startDate: term?.startDate ?? null,
    endDate: term?.endDate ?? null,
    marketingConsent,
  };
}

async function printPreview() {
  const { filePath, options } = parseCommandLine();
  const sheets = await readFileSheets(await readFile(filePath));
  const sheet = sheets[selectSheetIndex(sheets)];
  const layout = detectLayout(sheet.rows);
  if (layout.isInferred) console.error(t('review.columnsInferred'));
  const { records: fileRecords, rejected, questions } = await readRecords(sheet, layout, options);
  const { records, filePlans } = await resolveRecords(fileRecords, options);
  const preview = {
    customers: records.map((record, index) => describeCustomer(record, fileRecords[index], filePlans)),
    rejected: rejected.map((rejection) => ({
      row: rejection.row,
      reason: t(`rejections.${rejection.reason}`, rejection),
    })),
    questions: questions
      .filter(({ type }) => !options.answers[type])
      .map(
        (question) =>
          `${t(`questions.${question.type}.title`)} ${t(`questions.${question.type}.hint`, question)}`,
      ),
  };
  console.log(JSON.stringify(preview, null, 2));
  for (const warning of records.flatMap((record) => record.warnings)) {
    console.error(`${t('row', warning)}: ${t(`warnings.${warning.reason}`, warning)}`);
  }
}

try {
  await printPreview();
} catch (error) {
  console.error(error instanceof ReasonError ? t(`errors.${error.reason}`, error.details) : error.message);
  process.exitCode = 1;
}
