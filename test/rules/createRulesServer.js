import { createTestServer } from '../support/createTestServer.js';
import { ACCESS_TABLE } from './accessTable.js';

/** Returns a test server that holds every document of the access table. */
export async function createRulesServer() {
  const server = await createTestServer();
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
