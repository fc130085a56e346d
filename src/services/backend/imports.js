import { doc, orderBy } from 'firebase/firestore';
import { isImportActive } from '../../../functions/domain/imports/status.js';
import { buildGymQuery } from './buildGymQuery.js';

export function getImportListQuery(gymId) {
  return {
    key: ['imports', gymId],
    pageSize: 10,
    build: (db) => buildGymQuery(db, 'imports', gymId, orderBy('createdAt', 'desc')),
  };
}

export function getLatestImportQuery(gymId) {
  return { ...getImportListQuery(gymId), key: ['latestImport', gymId], pageSize: 1 };
}

export function getImportQuery(importId) {
  return { key: ['import', importId], build: (db) => doc(db, 'imports', importId) };
}

/** Advances an import or its undo until it has finished. */
export async function finishImport(backend, { gymId, importId }) {
  let progress;
  do {
    progress = await backend.callEndpoint('continueImport', { gymId, importId });
  } while (isImportActive(progress));
}
