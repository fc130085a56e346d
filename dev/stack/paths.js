import { join } from 'node:path';

export const ROOT_DIRECTORY = join(import.meta.dirname, '..', '..');

export function resolveFromRoot(...segments) {
  return join(ROOT_DIRECTORY, ...segments);
}
