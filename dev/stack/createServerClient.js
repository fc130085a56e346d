// Drives the server's own code in this process. The seed, tests and benchmarks create their data through it.
import { randomUUID } from 'node:crypto';
import { createServer, ENDPOINTS } from '../../functions/createServer.js';
import { readDocument, readDocuments } from '../../functions/runtime/documents.js';
import { LOOPBACK_HOST } from './stackConfig.js';

export const TEST_PASSWORD = 'gymnook-demo';

// Input and results cross the wire as JSON in production.
function copyAsJson(value) {
  return JSON.parse(JSON.stringify(value));
}

export function createServerClient(services) {
  const { db, auth, clock } = services;
  const server = createServer(services);

  /** Calls endpoint `name` as `uid` (null for a guest). Like the app, it adds a `requestId`. */
  async function call(name, input, uid = null, callerOverrides) {
    if (!ENDPOINTS[name]) throw new Error(`Unknown endpoint name=${name}`);
    const caller = { uid, ip: LOOPBACK_HOST, authTime: uid ? clock.now() : null, ...callerOverrides };
    return copyAsJson(
      await server.callEndpoint(name, copyAsJson({ requestId: randomUUID(), ...input }), caller),
    );
  }

  /** Creates an Auth account with its profile. Returns `{ uid, email, password, displayName }`. */
  async function createUser({
    uid = randomUUID(),
    email = `${uid}@example.com`,
    displayName = 'Alex Rivera',
    language = 'en',
    role = 'member',
  } = {}) {
    await auth.createUser({ uid, email, password: TEST_PASSWORD });
    await call('createProfile', { displayName, language, role }, uid);
    return { uid, email, password: TEST_PASSWORD, displayName, role };
  }

  /** Reads the documents of `collectionName` whose fields equal those of `filter`. */
  async function list(collectionName, filter = {}) {
    // Filtering in memory keeps a test's own look-ups out of the recorded index usage.
    const documents = await readDocuments(db.collection(collectionName));
    return documents.filter((document) =>
      Object.entries(filter).every(([field, value]) => document[field] === value),
    );
  }

  return {
    ...services,
    ...server,
    call,
    createUser,
    list,
    read: (collectionName, id) => readDocument(db.collection(collectionName).doc(id)),
  };
}
