import { createImage } from '../createImage.js';
import { getRow } from './locators.js';

export async function createPhotoFile(name, image = createImage()) {
  const format = name.endsWith('.png') ? 'png' : 'jpeg';
  return { name, mimeType: `image/${format}`, buffer: await image.toFormat(format).toBuffer() };
}

export async function choosePhotos(page, files) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getRow(page, 'Add photos').click(),
  ]);
  await fileChooser.setFiles(files);
}
