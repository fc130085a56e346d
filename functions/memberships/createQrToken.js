import { randomBytes } from 'node:crypto';

const QR_TOKEN_BYTES = 24;

/** Returns a pass token for a change that no app request supplies one for. */
export function createQrToken() {
  return randomBytes(QR_TOKEN_BYTES).toString('base64url');
}
