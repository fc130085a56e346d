// The `test` and `expect` of every Playwright spec. docs/testing.md describes the fixtures.
import { test as base, expect } from '@playwright/test';
import { clearProject } from '../../dev/stack/emulatorApi.js';
import { readLog } from '../../dev/stack/emulators.js';
import { getCurrentStack, PROJECT_ID } from '../../dev/stack/stackConfig.js';
import { applyClockOffset, closeApp, collectErrors, openApp } from './browser/openApp.js';
import { startAppServer } from './browser/startAppServer.js';
import { DEFAULT_TEST_INSTANT } from './testInstant.js';

function printServerErrors(log) {
  const errorLines = log.split('\n').filter((line) => /"severity":"ERROR"|Error:/.test(line));
  if (errorLines.length > 0) console.error(`Server errors:\n${errorLines.join('\n')}`);
}

export const test = base.extend({
  appServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern
    async ({}, provide) => {
      const server = await startAppServer();
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  async server({ appServer }, provide) {
    const stack = getCurrentStack();
    const logStartIndex = readLog(stack).length;
    await clearProject(PROJECT_ID);
    appServer.clock.set(DEFAULT_TEST_INSTANT);
    appServer.outbox.clear();
    await provide(appServer);
    printServerErrors(readLog(stack).slice(logStartIndex));
  },

  // eslint-disable-next-line no-empty-pattern -- as above
  async consoleErrors({}, provide) {
    const errors = [];
    await provide(errors);
    expect(errors, 'console errors').toEqual([]);
  },

  async openApp({ browser, server, consoleErrors }, provide) {
    const contexts = [];
    await provide(async (user, path = '/', contextOptions = {}) => {
      const context = await browser.newContext({ baseURL: server.devServerUrl, ...contextOptions });
      contexts.push(context);
      collectErrors(context, consoleErrors);
      const page = await context.newPage();
      await openApp(page, user, path);
      return page;
    });
    await Promise.all(contexts.map(closeApp));
  },

  async setClock({ browser, server }, provide) {
    await provide(async (instant) => {
      server.clock.set(instant);
      const pages = browser.contexts().flatMap((context) => context.pages());
      await Promise.all(pages.map((page) => applyClockOffset(page, server.clock.getOffset())));
    });
  },
});

export { expect };
