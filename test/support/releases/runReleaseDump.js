// `npm run release:dump`: uses the app and the server, then saves what they stored as this version's fixture.
import { expect } from '@playwright/test';
import { acquireStack } from '../../../dev/stack/acquireStack.js';
import { clearProject } from '../../../dev/stack/emulatorApi.js';
import { readJsonFile } from '../../../dev/stack/files.js';
import { resolveFromRoot } from '../../../dev/stack/paths.js';
import { runCommand } from '../../../dev/stack/processes.js';
import { PROJECT_ID } from '../../../dev/stack/stackConfig.js';
import { CONTEXT_OPTIONS } from '../browser/chromium.js';
import { launchApp } from '../browser/launchApp.js';
import { applyPreferences, openApp } from '../browser/openApp.js';
import { createPopulatedGym } from '../createPopulatedGym.js';
import { DEFAULT_TEST_INSTANT } from '../testInstant.js';
import { saveReleaseDump } from './releaseDumps.js';

const QUEUED_TEXT = 'Are you open on Sunday?';
const DEV_KEY_PATTERN = /^(automation|gymnook\.dev)\./;

async function readDeviceStorage(page) {
  const entries = await page.evaluate(() => Object.entries(localStorage));
  return Object.fromEntries(entries.filter(([key]) => !DEV_KEY_PATTERN.test(key)));
}

function waitUntilStored(page, text) {
  const readStoredText = async () => JSON.stringify(await readDeviceStorage(page));
  return expect.poll(readStoredText, { timeout: 60_000 }).toContain(text);
}

/** A later release finds the ID token expired, and must sign in with the refresh token. */
function expireIdToken(deviceStorage) {
  const key = Object.keys(deviceStorage).find((candidate) => candidate.startsWith('firebase:authUser:'));
  const user = JSON.parse(deviceStorage[key]);
  Object.assign(user.stsTokenManager, { accessToken: null, expirationTime: 0 });
  return { ...deviceStorage, [key]: JSON.stringify(user) };
}

/** Returns the storage of a device on which the member opened their pass, then wrote a message offline. */
async function createDeviceStorage(browser, server, { gymId, member }) {
  const context = await browser.newContext({ ...CONTEXT_OPTIONS, baseURL: server.devServerUrl });
  const page = await context.newPage();
  await openApp(page, member, '/memberships');
  await waitUntilStored(page, member.qrToken);
  await applyPreferences(page, { theme: 'light' });
  await page.goto(`/threads/${gymId}`);
  await waitUntilStored(page, member.messageId);
  await page.getByRole('textbox', { name: 'Message' }).fill(QUEUED_TEXT);
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await page.getByText('sending', { exact: true }).waitFor();
  return expireIdToken(await readDeviceStorage(page));
}

runCommand(async () => {
  const { version } = readJsonFile(resolveFromRoot('package.json'));
  await acquireStack({ withFunctions: true });
  const { browser, server } = await launchApp();
  await clearProject(PROJECT_ID);
  server.clock.set(DEFAULT_TEST_INSTANT);

  const gym = await createPopulatedGym(server);
  const deviceStorage = await createDeviceStorage(browser, server, gym);
  await server.db.recursiveDelete(server.db.collection('rateLimits'));
  const users = (await server.auth.listUsers()).users.map(({ uid, email }) => ({ uid, email }));
  const manifest = { savedAt: server.clock.now(), queuedText: QUEUED_TEXT, users, gym };
  await saveReleaseDump({ ...server, projectId: PROJECT_ID }, version, { manifest, deviceStorage });
  console.log(`Saved test/fixtures/releases/${version}`);
});
