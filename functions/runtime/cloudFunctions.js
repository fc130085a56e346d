// Adapts endpoints, routes and jobs to the Cloud Functions triggers.
import { runWith } from 'firebase-functions/v1';
import { HttpsError, onCall, onRequest } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { ReasonError } from '../domain/ReasonError.js';

const JOB_TIMEOUT_SECONDS = 540;

const STATUS_BY_REASON = {
  sign_in_required: 'unauthenticated',
  account_deleted: 'unauthenticated',
  not_gym_owner: 'permission-denied',
  not_found: 'not-found',
  rate_limited: 'resource-exhausted',
};

/** Firebase Auth stamps tokens with the system's time; this converts `auth_time` to the time of `clock`. */
function getAuthTime({ token }, clock) {
  // eslint-disable-next-line no-restricted-syntax -- the offset between the two clocks is needed here
  return token.auth_time * 1000 + clock.now() - Date.now();
}

function getCaller({ auth, rawRequest }, clock) {
  // A client can prepend entries to X-Forwarded-For; Google's front end appends the real address last.
  const forwardedIp = rawRequest.get('x-forwarded-for')?.split(',').at(-1).trim();
  return {
    uid: auth?.uid ?? null,
    authTime: auth ? getAuthTime(auth, clock) : null,
    ip: forwardedIp ?? rawRequest.socket.remoteAddress ?? null,
  };
}

export function createCallable(options, name, getServer) {
  return onCall(options, async (request) => {
    try {
      const server = getServer();
      return await server.callEndpoint(name, request.data, getCaller(request, server.clock));
    } catch (error) {
      if (!(error instanceof ReasonError)) throw error;
      const { reason, details } = error;
      throw new HttpsError(STATUS_BY_REASON[reason] ?? 'failed-precondition', reason, { reason, details });
    }
  });
}

export function createHttpFunction(options, handleRoute) {
  return onRequest({ invoker: 'public', ...options }, handleRoute);
}

export function createScheduledFunction(options, intervalMinutes, runJob) {
  const schedule = `every ${intervalMinutes} minutes`;
  return onSchedule({ timeoutSeconds: JOB_TIMEOUT_SECONDS, ...options, schedule }, runJob);
}

// Only the first generation of Cloud Functions has this trigger.
export function createUserDeletionTrigger(options, handleDeletion) {
  return runWith({ ...options, timeoutSeconds: JOB_TIMEOUT_SECONDS })
    .auth.user()
    .onDelete(({ uid }) => handleDeletion(uid));
}
