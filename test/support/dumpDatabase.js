/** Returns every document as `{ 'collection/id': fields }`. */
export async function dumpDatabase(db) {
  const collections = await db.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  return Object.fromEntries(
    snapshots.flatMap(({ docs }) => docs).map((document) => [document.ref.path, document.data()]),
  );
}
