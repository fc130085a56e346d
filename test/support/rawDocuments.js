// Reads and writes a whole project in one request, in the typed JSON of Firestore's REST API.
import { getDatabaseName, requestJson } from '../../dev/stack/emulatorApi.js';

function getRootName(projectId) {
  return `${getDatabaseName(projectId)}/documents`;
}

/** Returns `{ 'collection/id': document[propertyName] }` for every document. */
async function queryAllDocuments(projectId, propertyName, select) {
  const rootName = getRootName(projectId);
  const structuredQuery = { from: [{ allDescendants: true }], select };
  const results = await requestJson('firestore', 'POST', `/v1/${rootName}:runQuery`, { structuredQuery });
  const documents = results.flatMap(({ document }) => document ?? []);
  return Object.fromEntries(
    documents.map((document) => [document.name.slice(rootName.length + 1), document[propertyName]]),
  );
}

export function readRawDocuments(projectId) {
  return queryAllDocuments(projectId, 'fields');
}

export function readUpdateTimes(projectId) {
  return queryAllDocuments(projectId, 'updateTime', { fields: [{ fieldPath: '__name__' }] });
}

/** `documents` has the form of readRawDocuments()'s result. An undefined value deletes its document. */
export async function writeRawDocuments(projectId, documents) {
  const rootName = getRootName(projectId);
  const writes = Object.entries(documents).map(([path, fields]) => {
    const name = `${rootName}/${path}`;
    return fields ? { update: { name, fields } } : { delete: name };
  });
  await requestJson('firestore', 'POST', `/v1/${rootName}:commit`, { writes });
}
