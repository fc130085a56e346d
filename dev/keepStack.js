// `npm run stack`: keeps emulators running for the tests, benchmark and tour to reuse. `--stop` ends them.
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { findSharedStack, SERVER_SOURCES, SHARED_STACK_PATH, shareStack } from './stack/acquireStack.js';
import { getLogPath, startEmulators } from './stack/emulators.js';
import { hashFiles } from './stack/files.js';
import { addCleanup, runCommand, SetupError } from './stack/processes.js';
import { createStackConfig, setCurrentStack } from './stack/stackConfig.js';

runCommand(async () => {
  const { values } = parseArgs({ options: { stop: { type: 'boolean' } } });
  const shared = findSharedStack();
  if (values.stop) {
    if (shared) process.kill(shared.pid, 'SIGTERM');
    return 0;
  }
  if (shared) throw new SetupError(`A test stack is already running as process ${shared.pid}.`);

  const stack = await createStackConfig();
  const sourceHash = hashFiles(SERVER_SOURCES);
  setCurrentStack(stack);
  await startEmulators(stack, { withFunctions: true });
  shareStack(stack, process.pid, sourceHash);
  addCleanup(() => rmSync(SHARED_STACK_PATH, { force: true }));
  console.log(`The test stack is ready. Its log is ${getLogPath(stack)}`);
  await once(process, 'SIGTERM');
});
