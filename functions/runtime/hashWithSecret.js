import { createHmac } from 'node:crypto';

/** Returns a keyed hash of `value`, valid as a document id. `purpose` keeps unrelated hashes apart. */
export function hashWithSecret({ settings }, purpose, value) {
  return createHmac('sha256', settings.hashSecret).update(`${purpose}:${value}`).digest('hex');
}
