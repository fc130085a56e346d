import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { hashFiles } from './files.js';
import { resolveFromRoot } from './paths.js';
import { runPackageScript, SetupError } from './processes.js';

export const WEB_BUILD_DIRECTORY = resolveFromRoot('dev/dist');

const WEB_BUILD_SOURCES = [
  'App.js',
  'app.config.js',
  'assets',
  'babel.config.cjs',
  'dev/app',
  'dev/app.config.js',
  'dev/index.js',
  'dev/metro.config.cjs',
  'dev/standIns',
  'functions/domain',
  'package-lock.json',
  'src',
];

/** Runs the Expo CLI without contacting Expo's servers. Resolves to its exit code. */
export function runExpo(expoArguments, { env, ...options } = {}) {
  return runPackageScript('expo/bin/cli', expoArguments, {
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', ...env },
    ...options,
  });
}

/** Runs `expo export` on every core; Metro's default is a single worker on a two-core machine. */
export function runExpoExport(exportArguments, options) {
  const workerFlags = ['--max-workers', String(availableParallelism())];
  return runExpo(['export', ...workerFlags, ...exportArguments], {
    stdio: ['ignore', 'ignore', 'inherit'],
    ...options,
  });
}

/** Exports the dev entry to WEB_BUILD_DIRECTORY, unless no source changed since the last export. */
export async function buildWebApp() {
  const hashPath = join(WEB_BUILD_DIRECTORY, '.source-hash');
  const sourceHash = hashFiles(WEB_BUILD_SOURCES);
  if (existsSync(hashPath) && readFileSync(hashPath, 'utf8') === sourceHash) return;

  console.error('Exporting the web app');
  rmSync(hashPath, { force: true });
  const exitCode = await runExpoExport(['--platform', 'web'], { cwd: resolveFromRoot('dev') });
  if (exitCode !== 0) throw new SetupError(`expo export failed with exit code ${exitCode}.`);
  writeFileSync(hashPath, sourceHash);
}
