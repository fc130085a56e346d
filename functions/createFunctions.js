import { deleteUserData } from './accounts/deleteAccount.js';
import { createServer, ENDPOINTS, JOBS, ROUTES } from './createServer.js';
import {
  createCallable,
  createHttpFunction,
  createScheduledFunction,
  createUserDeletionTrigger,
} from './runtime/cloudFunctions.js';

/**
 * Returns every Cloud Function by name. `createServices` runs on the first invocation, because secrets are
 * not readable while the Firebase CLI loads this module to discover the functions.
 */
export function createFunctions(createServices, sharedOptions = {}) {
  let server;
  const getServer = () => (server ??= createServer(createServices()));
  const functions = {};

  for (const [name, { options }] of Object.entries(ENDPOINTS)) {
    functions[name] = createCallable({ ...sharedOptions, ...options }, name, getServer);
  }
  for (const [name, { options }] of Object.entries(ROUTES)) {
    functions[name] = createHttpFunction({ ...sharedOptions, ...options }, (request, response) =>
      getServer().handleRoute(name, request, response),
    );
  }
  for (const [name, { options, intervalMinutes }] of Object.entries(JOBS)) {
    functions[name] = createScheduledFunction({ ...sharedOptions, ...options }, intervalMinutes, () =>
      getServer().runJob(name),
    );
  }
  functions.cleanUpDeletedUser = createUserDeletionTrigger(sharedOptions, (userId) =>
    deleteUserData(getServer().createContext(), userId),
  );
  return functions;
}
