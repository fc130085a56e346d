// A job reads the documents of all gyms. One that fails stays due for the next run and must not block the rest.
import pMap from 'p-map';
import { forEachPage } from './documents.js';

/** Awaits `runStep()`, and logs its error instead of throwing it. */
export async function tryJobStep({ logger }, documentId, runStep) {
  try {
    await runStep();
  } catch (error) {
    logger.error(`The step for documentId=${documentId} failed and is left for the job's next run`, error);
  }
}

/** Runs `handleDocument(document)` as a job step for each document of `query`. */
export function runJobSteps(context, query, handleDocument, { concurrency = 1 } = {}) {
  const runStep = (document) => tryJobStep(context, document.id, () => handleDocument(document));
  return forEachPage(query, (documents) => pMap(documents, runStep, { concurrency }));
}
