// Adapts endpoints, routes and jobs to the Cloud Functions triggers.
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

function getCaller({ auth, rawRequest }) {
  // A client can prepend entries to X-Forwarded-For; Google's front end appends the real address last.
  const forwardedIp = rawRequest.get('x-forwarded-for')?.split(',').at(-1).trim();
  return {
    uid: auth?.uid ?? null,
    authTime: auth ? auth.token.auth_time * 1000 : null,
    ip: forwardedIp ?? rawRequest.socket.remoteAddress ?? null,
  };
}

export function createCallable(options, callEndpoint) {
  return onCall(options, async (request) => {
    try {
      return await callEndpoint(request.data, getCaller(request));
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
