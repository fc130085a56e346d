// Completes the records with what the file leaves out: each term's plan and its missing dates.
import { getEarliestDate } from '../../../functions/domain/calendar.js';
import { MAX_NOTES_LENGTH } from '../../../functions/domain/customers/details.js';
import { getPlanKey } from '../../../functions/domain/imports/identity.js';
import { MAX_IMPORT_PLANS } from '../../../functions/domain/imports/limits.js';
import { shortenNotes } from '../../../functions/domain/imports/matching.js';
import { assertReason } from '../../../functions/domain/ReasonError.js';
import { endDateFor } from '../../../functions/domain/terms.js';
import { forEachInSlices } from './forEachInSlices.js';

function findPlan(key, { plans = [], planChoices = {} }) {
  if (Object.hasOwn(planChoices, key)) return plans.find(({ id }) => id === planChoices[key]) ?? null;
  const namedPlans = plans.filter(({ name }) => getPlanKey(name) === key);
  return namedPlans.find(({ status }) => status === 'active') ?? namedPlans[0] ?? null;
}

/** Returns `{ endDate, isOpenEnded }`. A term is open-ended when the file does not say that it is over. */
function resolveEndDate(term, plan, { today, defaultEndDate = null }) {
  if (term.endDate) return { endDate: term.endDate, isOpenEnded: false };
  const planEndDate = term.startDate && plan ? endDateFor(term.startDate, plan) : null;
  if (planEndDate && planEndDate >= today) return { endDate: planEndDate, isOpenEnded: false };
  const isDefaultUsable = defaultEndDate && (!term.startDate || term.startDate <= defaultEndDate);
  return { endDate: isDefaultUsable ? defaultEndDate : null, isOpenEnded: true };
}

// Exports write 0 credits for unlimited plans too, so 0 means "used up" only where the plan is a pack.
function resolveVisitsLeft({ visitsLeft }, { plan, hasVisits }) {
  const isPack = plan ? plan.visitLimit !== null : hasVisits;
  return visitsLeft === 0 && !isPack ? null : visitsLeft;
}

function resolveRecord(record, getFilePlan, options) {
  const noteLines = [record.notes];
  const warnings = [...record.warnings];
  const terms = [];
  let hasOpenEndedTerm = false;

  for (const term of record.terms.filter(({ isAwaitingDateOrder }) => !isAwaitingDateOrder)) {
    const filePlan = getFilePlan(term);
    const { endDate, isOpenEnded } = resolveEndDate(term, filePlan.plan, options);
    hasOpenEndedTerm ||= isOpenEnded;
    if (endDate) {
      const startDate = term.startDate ?? getEarliestDate(options.today, endDate);
      terms.push({
        planIndex: filePlan.index,
        startDate,
        isStartAssumed: !term.startDate,
        endDate,
        visitsLeft: resolveVisitsLeft(term, filePlan),
      });
    } else {
      warnings.push({ row: record.row, reason: 'missing_end_date', value: filePlan.name });
      noteLines.unshift(...term.sourceLines);
    }
  }

  const notes = noteLines.join('\n').trim();
  if (notes.length > MAX_NOTES_LENGTH)
    warnings.push({ row: record.row, reason: 'notes_shortened', max: MAX_NOTES_LENGTH });
  return { ...record, notes: shortenNotes(notes), terms, warnings, hasOpenEndedTerm };
}

/**
 * Returns `{ records, filePlans }`. A file plan is `{ index, key, name, plan, termCount }`, where `plan` is the
 * gym's plan or null for one to create. `options.planChoices` maps a key to a plan id, or to null for a new plan.
 * `options.unnamedPlanName` names the plan of terms that have dates only.
 */
export async function resolveRecords(fileRecords, options) {
  const filePlansByKey = new Map();
  const filePlansByName = new Map();

  function countTerm(term) {
    const name = term.planName || options.unnamedPlanName;
    const key = getPlanKey(name);
    if (!filePlansByKey.has(key)) {
      const index = filePlansByKey.size;
      assertReason(index < MAX_IMPORT_PLANS, 'import_too_many_plans', { max: MAX_IMPORT_PLANS });
      filePlansByKey.set(key, {
        index,
        key,
        name,
        plan: findPlan(key, options),
        termCount: 0,
        hasVisits: false,
      });
    }
    const filePlan = filePlansByKey.get(key);
    filePlan.termCount += 1;
    filePlan.hasVisits ||= term.visitsLeft > 0;
    filePlansByName.set(term.planName, filePlan);
  }

  const records = [];
  const getFilePlan = (term) => filePlansByName.get(term.planName);
  const { signal } = options;
  await forEachInSlices(fileRecords, (record) => record.terms.forEach(countTerm), { signal });
  await forEachInSlices(fileRecords, (record) => records.push(resolveRecord(record, getFilePlan, options)), {
    signal,
  });
  return { records, filePlans: [...filePlansByKey.values()] };
}
