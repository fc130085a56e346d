import sharp from 'sharp';
import { DEFAULT_GYM } from '../support/createFixtures.js';
import { createImage, createImageBase64 } from '../support/createImage.js';
import { expect, test } from '../support/playwright.js';

const KM_PER_LATITUDE_DEGREE = 111.2;
// Longer than the hold that starts a drag.
const DRAG_HOLD_MS = 700;

const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });
const getField = (scope, name) => scope.getByRole('textbox', { name, exact: true });
const getRow = (scope, title) => scope.getByRole('button', { name: title });

async function createFile(name, image = createImage()) {
  const format = name.endsWith('.png') ? 'png' : 'jpeg';
  return { name, mimeType: `image/${format}`, buffer: await image.toFormat(format).toBuffer() };
}

async function choosePhotos(page, files) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getRow(page, 'Add photos').click(),
  ]);
  await fileChooser.setFiles(files);
}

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
  await choosePhotos(ownerPage, [await createFile('floor.jpg')]);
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

test('photos upload upright and flattened, and a failed one does not affect the others', async ({
  server,
  openApp,
}) => {
  const { owner, gymId } = await server.createGym({ hasPhoto: false, isPublished: false });
  const page = await openApp(owner, '/my-gym/photos');
  await choosePhotos(page, [
    await createFile(
      'rotated.jpg',
      createImage({ width: 4000, height: 3000 }).withMetadata({ orientation: 6 }),
    ),
    { name: 'notes.pdf', mimeType: 'application/pdf', buffer: Buffer.from('not an image') },
    await createFile('logo.png', createImage({ channels: 4, background: 'transparent' })),
  ]);
  await expect(getButton(page, 'Edit photo 2')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText("That file isn't a photo we can read");

  const [rotated, logo] = (await server.read('gyms', gymId)).photos;
  const logoPixels = await sharp((await server.read('photoFiles', `${logo.id}_full`)).bytes)
    .raw()
    .toBuffer();
  expect(rotated).toMatchObject({ width: 1200, height: 1600 });
  expect(logoPixels[0]).toBe(255);

  await page.context().setOffline(true);
  await choosePhotos(page, [await createFile('pool.jpg')]);
  await expect(getButton(page, 'Try pool.jpg again')).toBeVisible();
  await page.context().setOffline(false);
  await getButton(page, 'Try pool.jpg again').click();
  await expect(getButton(page, 'Edit photo 3')).toBeVisible();
});

test('photos are reordered by buttons and by dragging', async ({ server, openApp }) => {
  const { owner, gymId, call } = await server.createGym();
  await call('uploadGymPhoto', { imageBase64: await createImageBase64() });
  const readCaptions = async () => (await server.read('gyms', gymId)).photos.map((photo) => photo.caption);
  const page = await openApp(owner, '/my-gym/photos');

  await getButton(page, 'Edit photo 2').click();
  await getButton(page, 'Make cover').click();
  await expect(getButton(page, 'Move later')).toBeEnabled();
  await getField(page, 'Caption').fill('Sauna');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await readCaptions()).toEqual(['Sauna', null]);

  const tile = page.getByRole('img', { name: 'Sauna' }).last();
  const { x, y, width, height } = await tile.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.waitForTimeout(DRAG_HOLD_MS);
  await page.mouse.move(x + width * 1.6, y + height / 2, { steps: 20 });
  await page.mouse.up();
  await expect.poll(readCaptions).toEqual([null, 'Sauna']);
});

test('the hours editor saves split, overnight and special hours', async ({ server, openApp }) => {
  const { owner, gymId } = await server.createGym();
  const page = await openApp(owner, '/my-gym');
  const sheet = page.getByRole('dialog');
  await getRow(page, 'Opening hours').click();

  await getRow(page, 'Friday').click();
  await getButton(sheet, 'Add more hours').click();
  await sheet.getByLabel('Closes').first().fill('19:00');
  await sheet.getByLabel('Opens').last().fill('18:00');
  await sheet.getByLabel('Closes').last().fill('02:00');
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

test('an owner adds, reorders, archives and restores plans', async ({ server, openApp }) => {
  const { owner } = await server.createGym();
  const page = await openApp(owner, '/plans');
  async function chooseAction(planName, action) {
    await getButton(page, `Options for ${planName}`).click();
    await getRow(page.getByRole('dialog'), action).click();
  }

  await chooseAction('Monthly', 'Archive');
  await expect(page.getByText('unpublish your gym first')).toBeVisible();

  await getButton(page, 'Add a plan: 10-visit pack').click();
  await expect(page.getByRole('switch', { name: 'Sell online' })).toBeDisabled();
  await getField(page, 'Price').fill('$1,200');
  await getButton(page, 'Save plan').click();
  await chooseAction('10-visit pack', 'Move up');
  await expect
    .poll(() => server.list('plans', { sortOrder: 0 }))
    .toMatchObject([{ priceMinor: 120_000, visitLimit: 10 }]);

  await chooseAction('Monthly', 'Archive');
  await getButton(page, 'Archived plans').click();
  await getButton(page, 'Restore Monthly').click();
  await expect(page.getByText('Monthly restored')).toBeVisible();
});

test('changing the currency asks for new prices', async ({ server, openApp }) => {
  const { owner, planId } = await server.createGym();
  const page = await openApp(owner, '/my-gym/currency');
  await getRow(page, 'Your prices are in').click();
  await page.getByLabel('Search', { exact: true }).fill('yen');
  await page.getByRole('radio', { name: 'JPY' }).click();
  await getField(page, 'Monthly').fill('7,000');
  await getButton(page, 'Change currency').click();

  await expect(page.getByText('Your prices are now in JPY')).toBeVisible();
  expect(await server.read('plans', planId)).toMatchObject({ currency: 'JPY', priceMinor: 7000 });
});
