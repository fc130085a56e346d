// Converts the reader's output to the inputs of the import endpoints.
import { selectNewRecords } from '../../../functions/domain/imports/matching.js';

export function listPeople(records) {
  return records.map(({ row, name, phone, email }) => ({ row, name, phone, email }));
}

/** `decisions` maps a namesake's row to 'same' or 'distinct'. */
export function buildImportRequest({ records, filePlans }, decisions = {}) {
  return {
    plans: filePlans.map(({ name, plan }) => ({ name, planId: plan?.id ?? null })),
    records: records.map(({ warnings, hasOpenEndedTerm, ...record }) => ({
      ...record,
      isDistinct: decisions[record.row] === 'distinct',
    })),
  };
}

/** Counts what `request` will write, given the server's `matches` for its records. */
export function summarizeImport(request, matches) {
  const records = selectNewRecords(request.records, matches);
  const terms = records.flatMap((record) => record.terms);
  const usedPlans = new Set(terms.map(({ planIndex }) => request.plans[planIndex]));
  return {
    customerCount: records.length,
    membershipCount: terms.length,
    newPlanCount: [...usedPlans].filter(({ planId }) => !planId).length,
    consentCount: records.filter(({ marketingConsent }) => marketingConsent).length,
    owedMinor: records.reduce((sum, { owedMinor }) => sum + owedMinor, 0),
  };
}
