// An import is 'running', 'completed', 'undoing' or 'undone'.
export const ACTIVE_IMPORT_STATUSES = ['running', 'undoing'];

export function isImportActive({ status }) {
  return ACTIVE_IMPORT_STATUSES.includes(status);
}

export function countProcessedRecords({ status, addedCount, removedCount, keptCount }) {
  return status === 'running' ? addedCount : removedCount + keptCount;
}
