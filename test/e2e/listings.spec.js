import { getButton, getField, getRow } from '../support/browser/locators.js';
import { choosePhotos, createPhotoFile } from '../support/browser/photoFiles.js';
import { DEFAULT_GYM } from '../support/createFixtures.js';
import { expect, test } from '../support/playwright.js';

const KM_PER_LATITUDE_DEGREE = 111.2;

async function continueToStep(page, position) {
  await getButton(page, 'Continue').click();
  await expect(page.getByText(`Step ${position} of 7`, { exact: true })).toBeVisible();
}

test('check 1: a gym created without photos cannot be published', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser({ role: 'owner' }), '/my-gym');
  await getButton(page, 'Create your gym').click();
  await getField(page, 'Gym name').fill('Kraftwerk Mitte');
  await continueToStep(page, 2);
  await page.getByRole('radio', { name: 'Strength gym' }).click();
  await continueToStep(page, 3);
  await getField(page, 'Address').fill('Torstraße 12, Berlin, Germany');
  await getRow(page, /Berlin.*Germany/)
    .first()
    .click();
  await expect(getRow(page, /Currency.*EUR/)).toBeVisible();
  await continueToStep(page, 4);

  await page.reload();
  await getButton(page, 'All days').click();
  await getButton(page, 'Done').click();
  await continueToStep(page, 5);
  await getButton(page, 'Sauna').click();
  await continueToStep(page, 6);
  await continueToStep(page, 7);
  await getRow(page, 'Unlimited visits for a month').click();
  await getField(page, 'Price').fill('29,90');
  await getButton(page, 'Save plan').click();
  await getButton(page, 'Finish').click();
  await getButton(page, 'Publish').click();

  await expect(page.getByText('Add at least one photo')).toBeVisible();
  expect(await server.list('gyms')).toMatchObject([
    {
      status: 'draft',
      gymType: 'strength',
      countryCode: 'DE',
      currency: 'EUR',
      timeZone: 'Europe/Berlin',
      amenities: ['sauna'],
      priceSummary: { monthlyMinor: 2990 },
    },
  ]);
});

test('text typed in an unsubmitted wizard step survives a restart', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser({ role: 'owner' }), '/my-gym/create');
  await getField(page, 'Gym name').fill('Kraftwerk Mitte');

  await page.reload();

  await expect(getField(page, 'Gym name')).toHaveValue('Kraftwerk Mitte');
});

test('check 2: a member 3 km away finds a published gym within 5 km, but not 2 km', async ({
  server,
  openApp,
}) => {
  const { owner } = await server.createGym({ hasPhoto: false, isPublished: false });
  const ownerPage = await openApp(owner, '/my-gym');
  await getButton(ownerPage, 'Publish').click();
  await getRow(ownerPage, 'Add at least one photo').click();
  await expect(getButton(ownerPage, 'Take photo')).toBeVisible();
  await choosePhotos(ownerPage, [await createPhotoFile('floor.jpg')]);
  await expect(getButton(ownerPage, 'Edit photo 1')).toBeVisible();
  await getButton(ownerPage, 'Back').click();
  await getButton(ownerPage, 'Publish').click();
  await expect(ownerPage.getByText('Published', { exact: true })).toBeVisible();

  const geolocation = { latitude: DEFAULT_GYM.lat + 3 / KM_PER_LATITUDE_DEGREE, longitude: DEFAULT_GYM.lng };
  const page = await openApp(await server.createUser(), '/discover', {
    geolocation,
    permissions: ['geolocation'],
  });
  async function selectRadius(name) {
    await getRow(page, /^Distance/).click();
    await page.getByRole('radio', { name, exact: true }).click();
  }
  await selectRadius('5 km');
  await expect(page.getByText("That's the only gym within 5 km.")).toBeVisible();
  await expect(page.getByText(DEFAULT_GYM.name)).toBeVisible();
  await selectRadius('2 km');
  await expect(page.getByText('No gyms in this area yet. Widen the radius.')).toBeVisible();
});

test('the hours editor saves split, overnight and special hours', async ({ server, openApp }) => {
  const { owner, gymId } = await server.createGym();
  const page = await openApp(owner, '/my-gym');
  const sheet = page.getByRole('dialog');
  await getRow(page, 'Opening hours').click();

  await getRow(page, 'Friday').click();
  await getButton(sheet, 'Add more hours').click();
  await sheet.getByLabel('Closes').first().fill('19:00');
  await sheet.getByLabel('Opens').nth(1).fill('18:00');
  await sheet.getByLabel('Closes').nth(1).fill('02:00');
  await getButton(sheet, 'Done').click();
  await expect(sheet.getByRole('alert')).toContainText('These times overlap');
  await sheet.getByLabel('Closes').first().fill('12:00');
  await getButton(sheet, 'Saturday').click();
  await getButton(sheet, 'Done').click();

  await getButton(page, 'Add special hours').click();
  await sheet.getByLabel('Date', { exact: true }).fill('2027-12-25');
  await getButton(sheet, 'Done').click();

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Unpublish')).toBeVisible();

  const { hours, specialHours } = await server.read('gyms', gymId);
  expect(hours.filter((row) => row.day === 6)).toMatchObject([
    { open: '05:00', close: '12:00' },
    { open: '18:00', close: '02:00' },
  ]);
  expect(specialHours).toMatchObject([{ date: '2027-12-25', closed: true }]);
});

test('an interrupted save keeps the edit and says that it is not live', async ({ server, openApp }) => {
  const { owner, gymId } = await server.createGym();
  const page = await openApp(owner, '/my-gym/edit/location');
  await page.getByRole('group', { name: 'Map' }).click({ position: { x: 60, y: 40 } });

  await page.route('**/applyListing', (route) => route.abort());
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText("You're offline");
  await page.unroute('**/applyListing');
  await page.goto('/my-gym');
  await getButton(page, 'Update my listing').click();

  await expect(page.getByText("An edit isn't on your listing yet")).toBeHidden();
  expect((await server.read('gyms', gymId)).lat).toBeGreaterThan(DEFAULT_GYM.lat);
});
