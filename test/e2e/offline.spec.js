import { randomUUID } from 'node:crypto';
import { createThreadFixture } from '../support/createThreadFixture.js';
import { restartOffline } from '../support/browser/restartOffline.js';
import { DEFAULT_GYM } from '../support/createFixtures.js';
import { createImageBase64 } from '../support/createImage.js';
import { expect, test } from '../support/playwright.js';

const AT_THE_GYM = {
  permissions: ['geolocation'],
  geolocation: { latitude: DEFAULT_GYM.lat, longitude: DEFAULT_GYM.lng },
};

const openTab = (page, name) => page.getByRole('tab', { name }).click();
const getVisibleText = (page, text) => page.getByText(text).filter({ visible: true }).first();
const readStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));
const getChatPhoto = (page) => page.locator('img[src^="data:image/webp"]');

async function countViewedPhotos(page) {
  const { origins } = await page.context().storageState({ indexedDB: true });
  const database = origins
    .flatMap((origin) => origin.indexedDB)
    .find(({ name }) => name === 'gymnook-viewed-photos');
  return database.stores[0].records.length;
}

async function createMember(server) {
  const gym = await server.createGym();
  const thread = await createThreadFixture(server, gym);
  await thread.sendAs('member', 'Do you have lockers?', { imageBase64: await createImageBase64() });
  await thread.sendAs('owner', 'Yes, bring a padlock.');
  const { customerId } = await thread.callAs('owner', 'addThreadCustomer');
  const sale = { customerId, planId: gym.planId, qrToken: randomUUID(), method: 'cash' };
  const { membershipId } = await gym.call('sellMembership', sale);
  return { member: thread.member, gymId: gym.gymId, membershipId };
}

async function expectTabsReadable(page) {
  for (const [tabName, text] of [
    ['Discover', 'Foundry Strength'],
    ['Saved', 'Foundry Strength'],
    ['Memberships', 'Monthly'],
    ['Messages', 'Yes, bring a padlock.'],
  ]) {
    await openTab(page, tabName);
    await expect(
      page
        .getByRole('button', { name: text })
        .or(page.getByRole('link', { name: text }))
        .first(),
    ).toBeVisible();
  }
  await getVisibleText(page, 'Yes, bring a padlock.').click();
  await expect(page.getByText('Do you have lockers?')).toBeVisible();
}

test('gyms, saved gyms, threads, memberships and the pass are readable after an offline cold start', async ({
  server,
  openApp,
}) => {
  const { member, gymId, membershipId } = await createMember(server);
  const page = await openApp(member, '/discover', AT_THE_GYM);
  // No other tab is opened while online.
  await page.getByRole('button', { name: 'Save Foundry Strength' }).click();
  for (const storedText of [
    'lastNearbyGyms',
    'savedAt',
    'publicPlans',
    membershipId,
    'receiptNumber',
    'Do you have lockers?',
  ]) {
    await expect.poll(() => readStorage(page)).toContain(storedText);
  }

  await restartOffline(page, '/discover');
  await expect(getVisibleText(page, "You're offline")).toBeVisible();
  await expectTabsReadable(page);

  await restartOffline(page, `/pass/${membershipId}`);
  await expect(page.getByRole('img', { name: /QR/ })).toBeVisible();
  await page.getByRole('button', { name: 'Receipts' }).click();
  await expect(page.getByText('This payment')).toBeVisible();
  await restartOffline(page, `/gyms/${gymId}`);
  await expect(page.getByText(DEFAULT_GYM.description)).toBeVisible();

  await test.step('a chat photo that was shown once is stored too', async () => {
    await page.context().unrouteAll({ behavior: 'wait' });
    await page.context().setOffline(false);
    await page.goto(`/threads/${gymId}`);
    await expect(getChatPhoto(page)).toBeVisible();
    await expect.poll(() => countViewedPhotos(page)).toBe(1);
    await restartOffline(page);
    await expect(getChatPhoto(page)).toBeVisible();
  });
});

test('signing out offline warns of unsent messages, clears the device and later detaches the token', async ({
  server,
  openApp,
}) => {
  const { member } = await createMember(server);
  const readToken = async () => (await server.read('users', member.uid)).pushToken;
  const page = await openApp(member, '/discover', AT_THE_GYM);
  await expect.poll(() => readStorage(page)).toContain('lastNearbyGyms');
  await openTab(page, 'Profile');
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  await openTab(page, 'Messages');
  await page.getByRole('button', { name: 'Turn on' }).click();
  await expect.poll(readToken).toMatch(/^local:/);
  await page.getByText('Yes, bring a padlock.').click();
  await expect(getChatPhoto(page)).toBeVisible();
  await page.getByRole('textbox', { name: 'Message' }).fill('Unsent text');
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText(/1 message/)).toBeVisible();
  await page.getByRole('button', { name: 'Sign out' }).last().click();
  await expect
    .poll(() => readStorage(page))
    .not.toMatch(new RegExp(`${member.uid}|Camila|padlock|Unsent text|${DEFAULT_GYM.lat}`));
  await expect.poll(() => countViewedPhotos(page)).toBe(0);

  await page.context().setOffline(false);
  await expect.poll(readToken).toBeNull();
});
