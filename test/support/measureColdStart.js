import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const PROBE_PATH = fileURLToPath(new URL('./coldStartProbe.js', import.meta.url));

/**
 * Loads the production functions in a new process. Returns `{ ms, heavyParts }`, where `heavyParts` lists which
 * of sharp, nodemailer and the place table were loaded. `isEager` loads those three on purpose.
 */
export function measureColdStart({ isEager = false } = {}) {
  return JSON.parse(execFileSync(process.execPath, [PROBE_PATH, ...(isEager ? ['--eager'] : [])]));
}
