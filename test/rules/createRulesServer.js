import { createTestServer } from '../support/createTestServer.js';
import { ACCESS_TABLE } from './accessTable.js';

/** Returns a test server that holds every document of the access table. */
export async function createRulesServer() {
  // These queries only probe the rules, so they need no production index.
  const server = await createTestServer({ recordsIndexUsage: false });
  await Promise.all(ACCESS_TABLE.map(({ path, data }) => server.db.doc(path).set(data)));
  return server;
}

export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}
