import { chromium } from '@playwright/test';
import { buildWebApp } from '../../../dev/stack/expo.js';
import { addCleanup } from '../../../dev/stack/processes.js';
import { getLaunchOptions } from './chromium.js';
import { startAppServer } from './startAppServer.js';

/** For scripts outside Playwright's runner: returns `{ browser, server }`, both closed at cleanup. */
export async function launchApp() {
  const launchOptions = getLaunchOptions();
  await buildWebApp();
  const server = await startAppServer();
  addCleanup(server.close);
  // Playwright's own handler would exit the process before the other cleanups ran.
  const browser = await chromium.launch({ ...launchOptions, handleSIGINT: false });
  addCleanup(() => browser.close());
  return { browser, server };
}
