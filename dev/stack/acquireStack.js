import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { reloadFunctions, startEmulators } from './emulators.js';
import { hashFiles, readJsonFile } from './files.js';
import { resolveFromRoot } from './paths.js';
import { isProcessRunning } from './processes.js';
import { createStackConfig, setCurrentStack } from './stackConfig.js';

export const SHARED_STACK_PATH = resolveFromRoot('.cache/stack.json');
export const SERVER_SOURCES = ['functions', 'dev/payments', 'dev/ports', 'dev/stack'];

/** Records `stack` for acquireStack() to reuse while the process `pid` is running. */
export function shareStack(stack, pid, sourceHash) {
  mkdirSync(dirname(SHARED_STACK_PATH), { recursive: true });
  writeFileSync(SHARED_STACK_PATH, JSON.stringify({ stack, pid, sourceHash }));
}

export function findSharedStack() {
  if (!existsSync(SHARED_STACK_PATH)) return null;
  const shared = readJsonFile(SHARED_STACK_PATH);
  return isProcessRunning(shared.pid) && existsSync(shared.stack.directory) ? shared : null;
}

/** Makes a test stack current: the one that `npm run stack` keeps running, or else a new one. */
export async function acquireStack({ withFunctions }) {
  const shared = findSharedStack();
  const stack = shared?.stack ?? (await createStackConfig());
  setCurrentStack(stack);
  if (!shared) {
    await startEmulators(stack, { withFunctions });
  } else if (withFunctions) {
    const sourceHash = hashFiles(SERVER_SOURCES);
    if (sourceHash !== shared.sourceHash) await reloadFunctions(stack);
    shareStack(stack, shared.pid, sourceHash);
  }
  return stack;
}
