// Decides from a file's own values how it writes dates, amounts and names.
import { getAmountLanguage } from './amounts.js';
import { getRequiredOrder, isAmbiguous, parseDateReadings } from './dates.js';
import { forEachInSlices } from './forEachInSlices.js';
import { isSurnameFirst } from './names.js';
import { parseBalance } from './readRow.js';

const DATE_FIELDS = ['endDate', 'startDate', 'birthDate'];

async function collectEvidence(readers, options) {
  const evidence = {
    dateOrders: new Set(),
    amountLanguages: new Set(),
    ambiguousDate: null,
    negativeBalance: null,
    surnameFirstCount: 0,
  };

  function inspectDate(row, { text }) {
    const readings = parseDateReadings(text);
    if (!readings) return;
    evidence.dateOrders.add(getRequiredOrder(readings));
    if (isAmbiguous(readings)) evidence.ambiguousDate ??= { row, value: text, ...readings };
  }

  function inspectRow(reader) {
    for (const value of DATE_FIELDS.flatMap(reader.listValues)) inspectDate(reader.row, value);
    evidence.amountLanguages.add(getAmountLanguage(reader.getValue('balance')?.cell));
    if (!evidence.negativeBalance && parseBalance(reader, options) < 0) {
      evidence.negativeBalance = { row: reader.row, value: reader.getText('balance') };
    }
    if (isSurnameFirst(reader.getText('name'))) evidence.surnameFirstCount += 1;
  }

  await forEachInSlices(readers, inspectRow, { signal: options.signal });
  return evidence;
}

function getOnlyValue(values) {
  const knownValues = [...values].filter(Boolean);
  return knownValues.length === 1 ? knownValues[0] : null;
}

/**
 * Returns `{ conventions, questions }`. A question is `{ type, row, value }` and is asked where the values
 * cannot decide; `options.answers[type]` is the owner's answer, and without one the convention is null.
 */
export async function detectConventions(readers, options) {
  const evidence = await collectEvidence(readers, options);
  const { answers = {} } = options;
  const detectedOrder = getOnlyValue(evidence.dateOrders);
  const questions = [
    evidence.ambiguousDate && !detectedOrder && { type: 'dateOrder', ...evidence.ambiguousDate },
    evidence.negativeBalance && { type: 'debtSign', ...evidence.negativeBalance },
  ];
  const conventions = {
    dateOrder: detectedOrder ?? answers.dateOrder ?? null,
    debtSign: evidence.negativeBalance ? (answers.debtSign ?? null) : 'positive',
    language: getOnlyValue(evidence.amountLanguages) ?? options.language,
    isSurnameFirst: evidence.surnameFirstCount > Math.max(1, readers.length / 2),
  };
  return { conventions, questions: questions.filter(Boolean) };
}
