// Run through `npm run test:e2e`, which exports the web app and starts the emulators.
import { defineConfig } from '@playwright/test';
import { CONTEXT_OPTIONS, getLaunchOptions } from './test/support/browser/chromium.js';
import { getCameraFilePath } from './test/support/browser/fakeCamera.js';

export default defineConfig({
  testDir: 'test/e2e',
  // The tests share one project and one clock.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  // Everything is plain ES modules, so nothing needs transpiling.
  build: { external: ['**/*'] },
  use: {
    contextOptions: CONTEXT_OPTIONS,
    launchOptions: getLaunchOptions(getCameraFilePath()),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
