import { ReasonError } from '../../../functions/domain/ReasonError.js';

const REASON_BY_CODE = {
  'auth/email-already-in-use': 'email_in_use',
  'auth/invalid-credential': 'wrong_credentials',
  'auth/invalid-email': 'invalid_email',
  'auth/network-request-failed': 'offline',
  'auth/password-does-not-meet-requirements': 'weak_password',
  'auth/requires-recent-login': 'recent_sign_in_required',
  'auth/too-many-requests': 'rate_limited',
  'auth/user-disabled': 'account_disabled',
  'auth/user-not-found': 'wrong_credentials',
  'auth/weak-password': 'weak_password',
  'auth/wrong-password': 'wrong_credentials',
  'functions/deadline-exceeded': 'offline',
  'functions/unauthenticated': 'sign_in_required',
  'functions/unavailable': 'offline',
  'permission-denied': 'permission_denied',
  unavailable: 'offline',
};

// The SDK reports a request without a response as lower-case "internal"; a server fault is "INTERNAL".
function isUnansweredCall(error) {
  return error.code === 'functions/internal' && error.message.startsWith('internal');
}

/** Converts any error of the Firebase SDK to a ReasonError. */
export function convertError(error) {
  if (error instanceof ReasonError) return error;
  if (error.details?.reason) return new ReasonError(error.details.reason, error.details.details);
  if (isUnansweredCall(error)) return new ReasonError('offline');
  if (REASON_BY_CODE[error.code]) return new ReasonError(REASON_BY_CODE[error.code]);
  console.error(error);
  return new ReasonError('unexpected');
}

export function throwConvertedError(error) {
  throw convertError(error);
}
