import { PROJECT_ID } from '../../dev/stack/stackConfig.js';
import { restartOffline } from '../support/browser/restartOffline.js';
import { expect, test } from '../support/playwright.js';
import { listDumpedVersions, loadReleaseDump } from '../support/releases/releaseDumps.js';

/** Replaces the device's storage from a page of the same origin on which the app is not running. */
async function replaceDeviceStorage(page, deviceStorage) {
  await page.goto('/dev/config');
  await page.evaluate((values) => {
    localStorage.clear();
    Object.assign(localStorage, values);
  }, deviceStorage);
}

for (const version of listDumpedVersions()) {
  test(`the app starts from the device storage of release ${version}`, async ({ server, openApp }) => {
    const { gym, queuedText, deviceStorage } = await loadReleaseDump(
      { ...server, projectId: PROJECT_ID },
      version,
    );
    const page = await openApp(null);
    await replaceDeviceStorage(page, deviceStorage);

    await test.step('the stored session and pass open offline', async () => {
      await restartOffline(page, '/memberships');
      await page.getByRole('button', { name: 'Foundry Strength' }).click();
      await expect(page.getByRole('img', { name: 'Pass QR code' }).locator('svg')).toBeVisible();
    });

    await test.step('the queued message is sent on reconnecting, without a new sign-in', async () => {
      await page.context().unrouteAll({ behavior: 'ignoreErrors' });
      await page.context().setOffline(false);
      const listSentCopies = () => server.list('messages', { text: queuedText, senderId: gym.member.uid });
      await expect.poll(listSentCopies).toHaveLength(1);
    });
  });
}
