import { readRawDocuments, readUpdateTimes, writeRawDocuments } from '../../support/rawDocuments.js';

/** Records the current documents of `projectId`. */
export async function createDatabaseBaseline(projectId) {
  const documents = await readRawDocuments(projectId);
  let updateTimes = await readUpdateTimes(projectId);

  /** Undoes every write since the baseline. Returns the paths that were written, without rate-limit counters. */
  async function revertChanges() {
    const currentTimes = await readUpdateTimes(projectId);
    const changedPaths = Object.keys({ ...updateTimes, ...currentTimes }).filter(
      (path) => updateTimes[path] !== currentTimes[path],
    );
    await writeRawDocuments(
      projectId,
      Object.fromEntries(changedPaths.map((path) => [path, documents[path]])),
    );
    updateTimes = await readUpdateTimes(projectId);
    return changedPaths.filter((path) => !path.startsWith('rateLimits/'));
  }

  return { revertChanges };
}
