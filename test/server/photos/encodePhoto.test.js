import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { encodePhoto } from '../../../functions/photos/encodePhoto.js';
import { createImage } from '../../support/createImage.js';

async function encodeFullSize(image) {
  const { files } = await encodePhoto(await image.toBuffer());
  return sharp(files.full);
}

test('a 4000×3000 JPEG with EXIF orientation 6 becomes an upright 1200×1600', async () => {
  const upload = createImage({ width: 4000, height: 3000 }).withMetadata({ orientation: 6 }).jpeg();
  const { width, height, orientation } = await (await encodeFullSize(upload)).metadata();
  assert.deepEqual([width, height, orientation], [1200, 1600, undefined]);
});

test('800×600 is not enlarged', async () => {
  const photo = await encodeFullSize(createImage({ width: 800, height: 600 }).jpeg());
  const { width, height } = await photo.metadata();
  assert.deepEqual([width, height], [800, 600]);
});

test('GPS data is removed', async () => {
  const upload = createImage()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '30/1 16/1 2/1' } })
    .jpeg();
  assert.ok((await sharp(await upload.toBuffer()).metadata()).exif);
  assert.equal((await (await encodeFullSize(upload)).metadata()).exif, undefined);
});

test('transparent pixels become white', async () => {
  const photo = await encodeFullSize(createImage({ channels: 4, background: 'transparent' }).png());
  const [red, green, blue] = await photo.raw().toBuffer();
  assert.deepEqual([red, green, blue], [255, 255, 255]);
});

test('an image of noise still fits 700 KB', async () => {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 };
  const upload = sharp({ create: { width: 1600, height: 1200, channels: 3, noise } }).jpeg();
  assert.ok((await (await encodeFullSize(upload)).metadata()).size < 700_000);
});

const NON_IMAGES = {
  'a text file': Buffer.from('name,phone'),
  'an empty file': Buffer.alloc(0),
  'an SVG document': Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="10" height="10"/>'),
  'a truncated JPEG': (await createImage({ width: 800, height: 600 }).jpeg().toBuffer()).subarray(0, 1000),
};
for (const [description, bytes] of Object.entries(NON_IMAGES)) {
  test(`${description} is refused`, () => assert.rejects(encodePhoto(bytes), { reason: 'not_an_image' }));
}
