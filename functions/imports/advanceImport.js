// An import or undo advances in steps of one transaction. The app drives them, and a job takes over if it stops.
import { pruneTags } from '../customers/tagCatalog.js';
import { MINUTE_MS } from '../domain/calendar.js';
import { ACTIVE_IMPORT_STATUSES, isImportActive } from '../domain/imports/status.js';
import { createGymContext } from '../runtime/createGymContext.js';
import { readGymDocument } from '../runtime/documents.js';
import { runJobSteps } from '../runtime/jobSteps.js';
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

async function resumeImport(context, { id, gymId, updatedAt }) {
  if (context.now - updatedAt < STALL_TIMEOUT_MS) return;
  await advanceImport(await createGymContext(context, gymId), id, STEPS_PER_JOB_RUN);
}

export function resumeStalledImports(context) {
  const query = context.db.collection('imports').where('status', 'in', ACTIVE_IMPORT_STATUSES);
  return runJobSteps(context, query, (importRun) => resumeImport(context, importRun));
}
