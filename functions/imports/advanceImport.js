// An import or undo advances in steps of one transaction. The app drives them, and a job takes over if it stops.
import { pruneTags } from '../customers/tagCatalog.js';
import { MINUTE_MS } from '../domain/calendar.js';
import { ACTIVE_IMPORT_STATUSES, isImportActive } from '../domain/imports/status.js';
import { forEachPage, readDocument, readGymDocument } from '../runtime/documents.js';
import { addNextChunk } from './addNextChunk.js';
import { removeNextPage } from './undoImport.js';

const STEPS_PER_CALL = 10;
const STEPS_PER_JOB_RUN = 100;
const STALL_TIMEOUT_MS = 2 * MINUTE_MS;

function runStep(context, importId) {
  return context.db.runTransaction(async (transaction) => {
    const importRun = await readGymDocument(context, 'imports', importId, transaction);
    if (importRun.status === 'running') return addNextChunk(context, transaction, importRun);
    if (importRun.status === 'undoing') return removeNextPage(context, transaction, importRun);
    return importRun;
  });
}

export async function advanceImport(context, importId, maxStepCount = STEPS_PER_CALL) {
  let importRun = await runStep(context, importId);
  for (let stepCount = 1; stepCount < maxStepCount && isImportActive(importRun); stepCount += 1) {
    importRun = await runStep(context, importId);
  }
  if (importRun.status === 'undone') await pruneTags(context, importRun.tags);
  return { status: importRun.status };
}

async function resumeImport(context, { id, gymId }) {
  try {
    const gym = await readDocument(context.db.collection('gyms').doc(gymId));
    if (gym) await advanceImport({ ...context, gym }, id, STEPS_PER_JOB_RUN);
  } catch (error) {
    context.logger.error(`Failed to resume importId=${id}`, error);
  }
}

export function resumeStalledImports(context) {
  const query = context.db.collection('imports').where('status', 'in', ACTIVE_IMPORT_STATUSES);
  return forEachPage(query, async (importRuns) => {
    const stalledRuns = importRuns.filter(({ updatedAt }) => context.now - updatedAt >= STALL_TIMEOUT_MS);
    for (const importRun of stalledRuns) await resumeImport(context, importRun);
  });
}
