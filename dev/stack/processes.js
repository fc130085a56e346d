// Child processes and cleanup for the command-line tools.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { constants } from 'node:os';
import which from 'which';
import { ROOT_DIRECTORY } from './paths.js';

const cleanupCallbacks = [];
let exitPromise;

/** A problem with the developer's machine or arguments, reported as one line without a stack trace. */
export class SetupError extends Error {}

/** Registers `callback` to run before the process exits. Callbacks run in reverse order. */
export function addCleanup(callback) {
  cleanupCallbacks.push(callback);
}

async function cleanUpAndExit(exitCode) {
  while (cleanupCallbacks.length > 0) {
    await Promise.resolve().then(cleanupCallbacks.pop()).catch(console.error);
  }
  process.stdout.write('', () => process.exit(exitCode));
}

function exitOnce(exitCode) {
  exitPromise ??= cleanUpAndExit(exitCode);
}

/** Reports `error` and exits after the cleanups. It has no effect once the process is exiting. */
export function exitWithError(error) {
  if (!exitPromise) console.error(error instanceof SetupError ? error.message : error);
  exitOnce(1);
}

export function isProcessRunning(pid) {
  try {
    return process.kill(pid, 0);
  } catch {
    return false;
  }
}

/** Runs `main`, which may return an exit code, then the cleanups. A signal or crash also runs them. */
export function runCommand(main) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => exitOnce(128 + constants.signals[signal]));
  }
  process.on('uncaughtException', exitWithError);
  main().then((exitCode) => exitOnce(exitCode ?? 0), exitWithError);
}

/** Spawns a child that is terminated at cleanup. Resolves to its exit code. */
export function runProcess(command, commandArguments, { env, ...options } = {}) {
  const child = spawn(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    env: { ...process.env, ...env },
    ...options,
  });
  const exitCodePromise = once(child, 'exit').then(([exitCode]) => exitCode ?? 1);
  addCleanup(() => {
    child.kill('SIGINT');
    return exitCodePromise;
  });
  return exitCodePromise;
}

/** Runs the script that `specifier` resolves to, such as 'expo/bin/cli', with the current Node. */
export function runPackageScript(specifier, commandArguments, options) {
  const scriptPath = createRequire(import.meta.url).resolve(specifier);
  return runProcess(process.execPath, [scriptPath, ...commandArguments], options);
}

/** Returns the path of the first of `names` on PATH, or throws a SetupError with `missingMessage`. */
export function findExecutable(names, missingMessage) {
  const path = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new SetupError(missingMessage);
  return path;
}
