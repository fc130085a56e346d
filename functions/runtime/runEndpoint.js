// The checks that every callable passes before its handler runs.
import { assertReason, ReasonError } from '../domain/ReasonError.js';
import { describeIssue } from '../domain/schemas.js';
import { canManageGym } from './canManageGym.js';
import { readDocument } from './documents.js';
import { enforceRateLimit } from './enforceRateLimit.js';
import { isDeletedUser } from './isDeletedUser.js';

const DEFAULT_RATE_LIMIT = { maxCount: 300, windowMinutes: 1 };

/** A length limit can cut an emoji in half, and Firestore rejects the lone surrogate as invalid UTF-8. */
function replaceLoneSurrogates(value) {
  if (typeof value === 'string') return value.toWellFormed();
  if (Array.isArray(value)) return value.map(replaceLoneSurrogates);
  if (value === null || typeof value !== 'object') return value;
  return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, replaceLoneSurrogates(item)]));
}

function parseInput(schema, data) {
  const result = schema.safeParse(data ?? {});
  if (result.success) return replaceLoneSurrogates(result.data);
  const { reason, details } = describeIssue(result.error.issues[0]);
  throw new ReasonError(reason, details);
}

// Callables do not check whether a token was revoked.
async function assertNotDeleted(context) {
  const { uid } = context.caller;
  assertReason(!uid || !(await isDeletedUser(context, uid)), 'account_deleted');
}

async function readManagedGym({ db, caller }, gymId) {
  const gym = await readDocument(db.collection('gyms').doc(gymId));
  assertReason(canManageGym(gym, caller.uid), 'not_gym_owner');
  return gym;
}

/**
 * Runs `endpoint`, which is `{ access, schema, rateLimit?, options?, handle(context, input) }`.
 * `access` is 'public', 'user' or 'owner'; for 'owner', `input.gymId` is checked and set as `context.gym`.
 */
export async function runEndpoint(endpoint, context, data) {
  const { caller, endpointName } = context;
  assertReason(endpoint.access === 'public' || caller.uid, 'sign_in_required');
  const input = parseInput(endpoint.schema, data);
  const rateLimitKey = `${endpointName}:${caller.uid ?? caller.ip}`;
  await Promise.all([
    assertNotDeleted(context),
    enforceRateLimit(context, rateLimitKey, endpoint.rateLimit ?? DEFAULT_RATE_LIMIT),
  ]);
  const gym = endpoint.access === 'owner' ? await readManagedGym(context, input.gymId) : null;
  return (await endpoint.handle({ ...context, gym }, input)) ?? null;
}
