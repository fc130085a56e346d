// Firestore listeners. An observer is { onData, onUnreachable, onError }.
import { endAt, limit, onSnapshot, query, startAfter } from 'firebase/firestore';
import { convertError } from './convertError.js';

export function convertSnapshot(snapshot) {
  return snapshot.exists() ? { ...snapshot.data(), id: snapshot.id } : null;
}

// Offline, the SDK reports an empty result without an error, so only server-confirmed snapshots are data.
function listenToServer(source, onServerSnapshot, { onUnreachable, onError }) {
  return onSnapshot(
    source,
    { includeMetadataChanges: true },
    (snapshot) => {
      const isEmpty = source.type === 'document' ? !snapshot.exists() : snapshot.empty;
      if (!snapshot.metadata.fromCache) onServerSnapshot(snapshot);
      else if (isEmpty) onUnreachable();
    },
    (error) => onError(convertError(error)),
  );
}

export function subscribeToDocument(reference, observer) {
  const handleSnapshot = (snapshot) => observer.onData(convertSnapshot(snapshot));
  return { unsubscribe: listenToServer(reference, handleSnapshot, observer) };
}

/**
 * Listens to `baseQuery` in pages and reports `{ items, hasMore }`. Every page but the last is bounded by
 * cursors instead of a limit, so an insertion or removal can neither hide nor repeat a document.
 */
export function subscribeToList(baseQuery, observer, pageSize) {
  const pages = [];

  function reportPages() {
    if (pages.some((page) => !page.snapshots)) return;
    // A document that moves between pages is in both until each page's listener has fired.
    const snapshotsById = new Map(pages.flatMap((page) => page.snapshots).map((item) => [item.id, item]));
    const hasMore = pages.at(-1).snapshots.length === pageSize;
    observer.onData({ items: [...snapshotsById.values()].map(convertSnapshot), hasMore });
  }

  function addPage(startCursor, endConstraint) {
    const page = { startCursor, snapshots: null };
    const constraints = startCursor ? [startAfter(startCursor), endConstraint] : [endConstraint];
    const handleSnapshot = (snapshot) => {
      page.snapshots = snapshot.docs;
      reportPages();
    };
    page.unsubscribe = listenToServer(query(baseQuery, ...constraints), handleSnapshot, observer);
    pages.push(page);
  }

  function loadMore() {
    if (pages.at(-1).snapshots?.length !== pageSize) return;
    const lastPage = pages.pop();
    const boundary = lastPage.snapshots.at(-1);
    addPage(lastPage.startCursor, endAt(boundary));
    addPage(boundary, limit(pageSize));
    lastPage.unsubscribe();
  }

  addPage(null, limit(pageSize));
  return { loadMore, unsubscribe: () => pages.forEach((page) => page.unsubscribe()) };
}
