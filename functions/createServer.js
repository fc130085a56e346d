// The table of endpoints, HTTP routes and jobs, bound to the services that the entry point passes in.
import * as accounts from './accounts/index.js';
import * as books from './books/index.js';
import * as customers from './customers/index.js';
import * as desk from './desk/index.js';
import * as imports from './imports/index.js';
import * as listings from './listings/index.js';
import * as memberships from './memberships/index.js';
import * as messaging from './messaging/index.js';
import * as payments from './payments/index.js';
import * as photos from './photos/index.js';
import * as places from './places/index.js';
import * as reminders from './reminders/index.js';
import { runEndpoint } from './runtime/runEndpoint.js';

const AREAS = [
  accounts,
  books,
  customers,
  desk,
  imports,
  listings,
  memberships,
  messaging,
  payments,
  photos,
  places,
  reminders,
];

function mergeAreaExports(exportName) {
  return Object.assign({}, ...AREAS.map((area) => area[exportName]));
}

export const ENDPOINTS = mergeAreaExports('endpoints');
export const ROUTES = mergeAreaExports('routes');
export const JOBS = mergeAreaExports('jobs');

/** `services` is `{ db, auth, clock, settings, logger, ports: { payments?, sms?, push?, email? } }`. */
export function createServer(services) {
  const createContext = (fields) => ({ ...services, now: services.clock.now(), ...fields });
  return {
    clock: services.clock,
    createContext,
    /** `caller` is `{ uid, authTime, ip }`; `uid` is null for a guest. */
    callEndpoint: (endpointName, data, caller) =>
      runEndpoint(ENDPOINTS[endpointName], createContext({ endpointName, caller }), data),
    handleRoute: (name, request, response) => ROUTES[name].handle(createContext(), request, response),
    runJob: (name) => JOBS[name].run(createContext()),
  };
}
