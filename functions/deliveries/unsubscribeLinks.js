// The token carries all that an opt-out needs, so a link still works after its delivery or customer is gone.
import { timingSafeEqual } from 'node:crypto';
import { hashWithSecret } from '../runtime/hashWithSecret.js';

const TOKEN_PATTERN = /^(([\w-]+)\.([\w-]+)\.([a-f\d]{64})\.([a-z]{2}))\.([a-f\d]{64})$/;

function signPayload(context, payload) {
  return hashWithSecret(context, 'unsubscribe', payload);
}

export function createUnsubscribeUrl(context, { gymId, customerId, optOutId, language }) {
  const payload = [gymId, customerId, optOutId, language].join('.');
  return `${context.settings.apiUrl}/unsubscribe?token=${payload}.${signPayload(context, payload)}`;
}

/** Returns the values given to createUnsubscribeUrl(), or null unless `token` has a valid signature. */
export function parseUnsubscribeToken(context, token) {
  const match = typeof token === 'string' && TOKEN_PATTERN.exec(token);
  if (!match) return null;
  const [, payload, gymId, customerId, optOutId, language, signature] = match;
  const isValid = timingSafeEqual(Buffer.from(signature), Buffer.from(signPayload(context, payload)));
  return isValid ? { gymId, customerId, optOutId, language } : null;
}
