import sharp from 'sharp';

/** Returns a sharp pipeline for a single-colour image. */
export function createImage({ width = 64, height = 48, background = '#5b21b6', channels = 3 } = {}) {
  return sharp({ create: { width, height, channels, background } });
}

export async function createImageBase64(options) {
  const bytes = await createImage(options).jpeg().toBuffer();
  return bytes.toString('base64');
}
