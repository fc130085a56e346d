// Services for the stack's own project. Every process that builds them shares one clock and one outbox.
import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createSmtpSender } from '../../functions/ports/createSmtpSender.js';
import { createEmulatorServices } from './createEmulatorServices.js';
import { requestJson } from './emulatorApi.js';
import { LOOPBACK_HOST, PROJECT_ID } from './stackConfig.js';

/** A running clock whose offset from real time is in a file, because `now()` must be synchronous. */
function createSharedClock(stack) {
  const offsetPath = join(stack.directory, 'clock-offset');
  const getOffset = () => (existsSync(offsetPath) ? Number(readFileSync(offsetPath, 'utf8')) : 0);

  function setOffset(offsetMs) {
    // The rename is atomic, so another process never reads a partly written file.
    writeFileSync(`${offsetPath}.next`, String(offsetMs));
    renameSync(`${offsetPath}.next`, offsetPath);
  }

  return {
    now: () => Date.now() + getOffset(),
    set: (instant) => setOffset(new Date(instant).getTime() - Date.now()),
    advance: (durationMs) => setOffset(getOffset() + durationMs),
    reset: () => setOffset(0),
    getOffset,
  };
}

export function createStackServices(stack, overrides) {
  const email = createSmtpSender({
    url: `smtp://${LOOPBACK_HOST}:${stack.ports.smtp}`,
    from: 'hello@gymnook.example',
  });
  return createEmulatorServices({
    projectId: PROJECT_ID,
    environment: { APP_URL: stack.appUrl, API_URL: stack.apiUrl },
    clock: createSharedClock(stack),
    outbox: { record: (message) => requestJson('devServer', 'POST', '/dev/outbox', message) },
    devServerUrl: stack.devServerUrl,
    ports: { email },
    logger: console,
    ...overrides,
  });
}
