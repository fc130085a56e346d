import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { ACCESS_TABLE, ACTORS } from './accessTable.js';
import { createRulesServer, isAllowed } from './createRulesServer.js';

const server = await createRulesServer();

function listDocuments(db, path, filters) {
  const constraints = Object.entries(filters).map(([field, value]) => where(field, '==', value));
  return getDocs(query(collection(db, path.split('/')[0]), ...constraints));
}

const OPERATIONS = {
  get: (db, { path }) => getDoc(doc(db, path)),
  list: (db, { path, filters }) => listDocuments(db, path, filters),
  listUnfiltered: (db, { path }) => listDocuments(db, path, {}),
  update: (db, { path, data }) => updateDoc(doc(db, path), data),
  delete: (db, { path }) => deleteDoc(doc(db, path)),
  async create(db, { path, data }) {
    await server.db.doc(path).delete();
    await setDoc(doc(db, path), data);
  },
};

async function listAllowedActors(row, operation) {
  const allowedActors = [];
  for (const actor of ACTORS) {
    const db = server.getClientDb(actor === 'guest' ? null : actor);
    if (await isAllowed(OPERATIONS[operation](db, row))) allowedActors.push(actor);
    if (operation === 'create' || operation === 'delete') await server.db.doc(row.path).set(row.data);
  }
  return allowedActors;
}

for (const row of ACCESS_TABLE) {
  test(`access to ${row.path}, listed by ${Object.keys(row.filters).join(', ')}`, async () => {
    for (const operation of Object.keys(OPERATIONS)) {
      const allowedActors = await listAllowedActors(row, operation);
      assert.deepEqual({ [operation]: allowedActors }, { [operation]: row[operation] ?? [] });
    }
  });
}
