// `npm test` and `npm run test:<layer>`: starts what the layers need, then runs them in order.
import { existsSync, rmSync } from 'node:fs';
import { acquireStack } from '../../dev/stack/acquireStack.js';
import { buildWebApp } from '../../dev/stack/expo.js';
import { listFiles } from '../../dev/stack/files.js';
import { runCommand, runPackageScript, runProcess, SetupError } from '../../dev/stack/processes.js';
import { findChromium } from './browser/chromium.js';
import { INDEX_USAGE_DIRECTORY } from './indexUsage.js';
import { runScreenTests } from './runScreenTests.js';

const FILE_TIMEOUT_MS = 300_000;

/** `runnerArguments` are files or directories to run instead of `defaultDirectory`, and node:test flags. */
function runNodeTests(defaultDirectory, runnerArguments) {
  const flags = runnerArguments.filter((argument) => argument.startsWith('-'));
  const paths = runnerArguments.filter((argument) => !argument.startsWith('-'));
  const missingPath = paths.find((path) => !existsSync(path));
  if (missingPath) throw new SetupError(`No such file or directory: ${missingPath}`);
  const files = (paths.length > 0 ? paths : [defaultDirectory])
    .flatMap(listFiles)
    .filter((path) => path.endsWith('.test.js'));
  if (files.length === 0) throw new SetupError('No *.test.js files were found.');
  const defaultFlags = [
    '--test',
    '--test-reporter=spec',
    '--test-concurrency=3',
    `--test-timeout=${FILE_TIMEOUT_MS}`,
  ];
  return runProcess(process.execPath, [...defaultFlags, ...flags, ...files]);
}

async function runPlaywright(runnerArguments) {
  findChromium();
  await buildWebApp();
  return runPackageScript('@playwright/test/cli', ['test', ...runnerArguments]);
}

/** Runs the browser tests as their own command, because used emulators make them up to twice as slow. */
function runPlaywrightOnNewStack() {
  return runProcess(process.execPath, [import.meta.filename, 'e2e']);
}

const LAYERS = {
  domain: { run: (runnerArguments) => runNodeTests('test/domain', runnerArguments) },
  rules: { needsEmulators: true, run: (runnerArguments) => runNodeTests('test/rules', runnerArguments) },
  server: { needsEmulators: true, run: (runnerArguments) => runNodeTests('test/server', runnerArguments) },
  screens: { needsEmulators: true, needsFunctions: true, run: runScreenTests },
  e2e: { needsEmulators: true, needsFunctions: true, run: runPlaywright },
  // Last, because it checks the queries that the other layers recorded.
  indexes: { run: (runnerArguments) => runNodeTests('test/indexes', runnerArguments) },
};

runCommand(async () => {
  const [layerName, ...runnerArguments] = process.argv.slice(2);
  if (layerName && !LAYERS[layerName]) {
    throw new SetupError(`Unknown test layer "${layerName}". Use one of: ${Object.keys(LAYERS).join(', ')}`);
  }
  const layerNames = layerName ? [layerName] : Object.keys(LAYERS);
  const layers = layerNames.map((name) => LAYERS[name]);
  if (!layerName) rmSync(INDEX_USAGE_DIRECTORY, { recursive: true, force: true });
  if (layers.some((layer) => layer.needsEmulators)) {
    await acquireStack({ withFunctions: layers.some((layer) => layer.needsFunctions) });
  }

  const failedNames = [];
  for (const name of layerNames) {
    console.log(`\nRunning the ${name} tests`);
    const runLayer = name === 'e2e' && !layerName ? runPlaywrightOnNewStack : LAYERS[name].run;
    if ((await runLayer(runnerArguments)) !== 0) failedNames.push(name);
  }
  if (failedNames.length > 0) throw new SetupError(`\nFailed test layers: ${failedNames.join(', ')}`);
});
