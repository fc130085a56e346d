import { getButton } from '../support/browser/locators.js';
import { copyGym, offsetPosition } from '../support/copyGym.js';
import { createImageBase64 } from '../support/createImage.js';
import { expect, test } from '../support/playwright.js';

const AUSTIN = { lat: 30.2672, lng: -97.7431 };
const IN_AUSTIN = {
  permissions: ['geolocation'],
  geolocation: { latitude: AUSTIN.lat, longitude: AUSTIN.lng },
};
// After a failed request, the SDK tests connectivity by loading cleardot.gif.
const FIRESTORE_URL = /google\.firestore|cleardot\.gif/;

const getCard = (page, name) => page.getByTestId('gym-name').filter({ hasText: name, visible: true });

/** The list recycles its rows, so their order on screen is not their order in the document. */
function expectCards(page, expectedNames) {
  const listNames = (elements) =>
    elements
      .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
      .map((element) => element.textContent);
  return expect.poll(() => page.getByTestId('gym-name').evaluateAll(listNames)).toEqual(expectedNames);
}

async function createThreeGyms(server) {
  const foundry = await server.createGym({ gym: offsetPosition(AUSTIN, { eastKm: -3 }) });
  await copyGym(server, foundry.gymId, [
    { name: 'Juniper Yoga', gymType: 'yoga', amenities: ['sauna'], ...offsetPosition(AUSTIN, { eastKm: 7 }) },
    { name: 'Hill Country Boxing', gymType: 'boxing', ...offsetPosition(AUSTIN, { eastKm: 18 }) },
  ]);
  return foundry;
}

test('check 3: with location denied, a postcode lists the gyms near it', async ({ server, openApp }) => {
  await createThreeGyms(server);
  const page = await openApp(null, '/discover', { permissions: [] });

  await expect(page.getByText('Location is off, so enter a city or postcode instead.')).toBeVisible();
  await page.getByLabel('City or postcode').fill('78701');
  await page.getByRole('button', { name: /^Austin 78701/ }).click();
  await expectCards(page, ['Foundry Strength', 'Juniper Yoga']);

  await test.step('the place is remembered', async () => {
    await page.reload();
    await expect(getButton(page, 'Gyms near Austin 78701. Change place')).toBeVisible();
  });

  await test.step('the search key selects the best match', async () => {
    await getButton(page, 'Gyms near Austin 78701. Change place').click();
    await page.getByLabel('City or postcode').fill('78704');
    await page.getByLabel('City or postcode').press('Enter');
    await expect(getButton(page, 'Gyms near Austin 78704. Change place')).toBeVisible();
  });
});

test('check 4: without payouts, a plan shows "Buy at the gym" and no Buy button', async ({
  server,
  openApp,
}) => {
  const { gymId, planId } = await server.createGym();
  await server.db.doc(`plans/${planId}`).update({ onlineSellable: true });
  const page = await openApp(null, `/gyms/${gymId}`);

  await expect(page.getByText('Buy at the gym')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Buy/ })).toHaveCount(0);

  await test.step('active payouts show Buy', async () => {
    await server.db.doc(`gyms/${gymId}`).update({ payoutStatus: 'active' });
    await expect(getButton(page, 'Buy Monthly')).toBeVisible();
    await expect(page.getByText('Buy at the gym')).toHaveCount(0);
  });
});

test('a guest narrows the search by radius, filters, map and name', async ({ server, openApp }) => {
  await createThreeGyms(server);
  const page = await openApp(null, '/discover', IN_AUSTIN);
  await expectCards(page, ['Foundry Strength', 'Juniper Yoga']);

  await test.step('an empty result names the filter that causes it', async () => {
    await getButton(page, 'Filters').click();
    await getButton(page, 'Sauna').click();
    await expect(getButton(page, 'Show 1 gym')).toBeVisible();
    await page.getByLabel('Maximum price').fill('20');
    await getButton(page, 'No gyms match').click();
    await expect(page.getByText('No gyms within 10 km match “Up to $20”.')).toBeVisible();
    await getButton(page, 'Remove this filter').click();
    await expectCards(page, ['Juniper Yoga']);
  });

  await test.step('an empty area offers a wider radius', async () => {
    await getButton(page, 'Filters, 1 on').click();
    await getButton(page, 'Reset').click();
    await page.getByRole('radio', { name: '2 km' }).click();
    await getButton(page, 'Close').click();
    await expect(page.getByText('No gyms in this area yet. Widen the radius.')).toBeVisible();
    await getButton(page, 'Widen to 5 km').click();
    await expectCards(page, ['Foundry Strength']);
  });

  await test.step('a moved map searches its area, and a pin shows its card', async () => {
    await getButton(page, 'Open the full map').click();
    await getButton(page, 'Zoom out').click();
    await page.mouse.move(370, 260);
    await page.mouse.down();
    await page.mouse.move(10, 260, { steps: 20 });
    await page.mouse.up();
    await getButton(page, 'Search this area').click();
    await getButton(page, 'Hill Country Boxing, $49').click();
    await expectCards(page, ['Hill Country Boxing']);
  });

  await test.step('a name search opens the gym', async () => {
    await getButton(page, 'Search by name').click();
    await page.getByLabel('Gym name').fill('stren');
    await page.getByRole('dialog').getByText('Foundry Strength').click();
    await expect(page.getByRole('heading', { name: 'Foundry Strength' })).toBeVisible();
  });
});

test('the gallery pages through the photos with their captions', async ({ server, openApp }) => {
  const gym = await server.createGym();
  await gym.call('uploadGymPhoto', { imageBase64: await createImageBase64(), caption: 'The sauna' });
  const page = await openApp(null, `/gyms/${gym.gymId}`);

  await getButton(page, 'Open photo 1 of 2').click();
  const gallery = page.getByRole('dialog', { name: 'Photos' });
  await expect(gallery.getByText('1 / 2')).toBeVisible();
  await page.keyboard.press('ArrowRight');
  await expect(gallery.getByText('The sauna')).toBeVisible();
  await expect(gallery.locator('img[alt="The sauna"][src$="full.jpg"]')).toBeInViewport({ ratio: 0.9 });
});

test('a guest signs in to save, compares, and sees when a saved gym is unpublished', async ({
  server,
  openApp,
}) => {
  const foundry = await createThreeGyms(server);
  const member = await server.createUser();
  const page = await openApp(null, '/discover', IN_AUSTIN);

  await getButton(page, 'Save Foundry Strength').click();
  await page.getByLabel('Email', { exact: true }).fill(member.email);
  await page.getByLabel('Password', { exact: true }).fill(member.password);
  await getButton(page, 'Sign in').click();
  await expect(getButton(page, 'Remove Foundry Strength from Saved')).toBeVisible();
  await getButton(page, 'Save Juniper Yoga').click();
  await expect.poll(() => server.list('savedGyms', { userId: member.uid })).toHaveLength(2);

  await page.getByRole('tab', { name: 'Saved' }).click();
  await expect(getButton(page, 'Compare all')).toBeEnabled();
  await page.getByRole('checkbox', { name: 'Compare Foundry Strength' }).click();
  await page.getByRole('checkbox', { name: 'Compare Juniper Yoga' }).click();
  await getButton(page, 'Compare 2 gyms').click();
  const getCells = (name) => page.getByRole('group', { name, exact: true }).getByRole('group');
  await expect(getCells('Distance')).toHaveText(['3 kmNearest', '7 km']);
  await expect(getCells('Sauna')).toContainText(['No', 'Yes']);

  await getButton(page, 'Back').click();
  await foundry.call('unpublishGym');
  await expect(page.getByText('This gym is no longer listed')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Compare Juniper Yoga' })).toBeVisible();
});

test('results, an opened gym and saved gyms are readable after a restart without the database', async ({
  server,
  openApp,
}) => {
  const { planId } = await createThreeGyms(server);
  const page = await openApp(await server.createUser(), '/discover', IN_AUSTIN);
  await getButton(page, 'Save Juniper Yoga').click();
  await getCard(page, 'Foundry Strength').click();
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('gymnook.queries')))
    .toContain(`"id":"${planId}"`);

  await page.context().route(FIRESTORE_URL, (route) => route.abort());
  await page.goto('/discover');
  await expectCards(page, ['Foundry Strength', 'Juniper Yoga']);
  await getCard(page, 'Foundry Strength').click();
  await expect(page.getByRole('group', { name: 'Monthly' })).toContainText('$49');

  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Saved' }).click();
  await page.getByRole('button', { name: /^Juniper Yoga \$\d+ 7 km/ }).click();
  await expect(page.getByRole('heading', { name: 'Opening hours' })).toBeVisible();
});
