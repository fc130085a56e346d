import sharp from 'sharp';
import { getButton, getField } from '../support/browser/locators.js';
import { choosePhotos, createPhotoFile } from '../support/browser/photoFiles.js';
import { createImage, createImageBase64 } from '../support/createImage.js';
import { expect, test } from '../support/playwright.js';

// Longer than the hold that starts a drag.
const DRAG_HOLD_MS = 700;

test('photos upload upright and flattened, and a failed one does not affect the others', async ({
  server,
  openApp,
}) => {
  const { owner, gymId } = await server.createGym({ hasPhoto: false, isPublished: false });
  const page = await openApp(owner, '/my-gym/photos');
  await choosePhotos(page, [
    await createPhotoFile(
      'rotated.jpg',
      createImage({ width: 4000, height: 3000 }).withMetadata({ orientation: 6 }),
    ),
    { name: 'notes.pdf', mimeType: 'application/pdf', buffer: Buffer.from('not an image') },
    await createPhotoFile('logo.png', createImage({ channels: 4, background: 'transparent' })),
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
  await choosePhotos(page, [await createPhotoFile('pool.jpg')]);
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
