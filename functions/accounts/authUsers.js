import { MINUTE_MS } from '../domain/calendar.js';
import { assertReason } from '../domain/ReasonError.js';

const RECENT_SIGN_IN_MS = 10 * MINUTE_MS;

export function assertRecentSignIn({ caller, now }) {
  assertReason(now - caller.authTime <= RECENT_SIGN_IN_MS, 'recent_sign_in_required');
}

/** Resolves to the result of the Auth `request`, or to null if it fails with `errorCode`. */
export async function catchAuthError(request, errorCode) {
  try {
    return await request;
  } catch (error) {
    if (error.code !== errorCode) throw error;
    return null;
  }
}

/** Returns the caller's `{ email, phone }` from Auth, where the user may be gone before any tombstone exists. */
export async function readAuthContact({ auth, caller }) {
  const user = await catchAuthError(auth.getUser(caller.uid), 'auth/user-not-found');
  assertReason(user, 'account_deleted');
  return { email: user.email ?? null, phone: user.phoneNumber ?? null };
}
