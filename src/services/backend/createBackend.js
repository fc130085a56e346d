import { getCountFromServer, getDocFromServer, getDocsFromServer, limit, query } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import { throwConvertedError } from './convertError.js';
import { createAuthService } from './createAuthService.js';
import { convertSnapshot, subscribeToDocument, subscribeToList } from './subscriptions.js';

async function fetchDocuments(source) {
  const snapshot = await getDocsFromServer(source).catch(throwConvertedError);
  return snapshot.docs.map(convertSnapshot);
}

/** The app's access to Firebase. Calls and reads reject with a ReasonError. */
export function createBackend({ auth, db, functions }) {
  return {
    db,
    auth: createAuthService(auth),
    subscribeToDocument,
    subscribeToList,
    async callEndpoint(name, input = {}) {
      // The SDK would send undefined as null, which an optional field's schema refuses.
      const data = JSON.parse(JSON.stringify(input));
      const response = await httpsCallable(functions, name)(data).catch(throwConvertedError);
      return response.data;
    },
    async fetchDocument(reference) {
      return convertSnapshot(await getDocFromServer(reference).catch(throwConvertedError));
    },
    fetchDocuments,
    /** Returns `{ items, hasMore }`, as subscribeToList() first reports it. */
    async fetchFirstPage(source, pageSize) {
      const items = await fetchDocuments(query(source, limit(pageSize)));
      return { items, hasMore: items.length === pageSize };
    },
    async fetchCount(source) {
      const snapshot = await getCountFromServer(source).catch(throwConvertedError);
      return snapshot.data().count;
    },
  };
}
