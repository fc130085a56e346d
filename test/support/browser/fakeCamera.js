import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { getCurrentStack } from '../../../dev/stack/stackConfig.js';

const WIDTH = 640;
const HEIGHT = 480;
const NEUTRAL_CHROMA = 128;

export function getCameraFilePath() {
  return join(getCurrentStack().directory, 'camera.y4m');
}

/** Makes Chromium's fake camera show `image` (PNG bytes) from the next time that the camera opens. */
export async function setCameraImage(image) {
  const luma = await sharp(image)
    .resize(WIDTH, HEIGHT, { fit: 'contain', background: 'white' })
    .removeAlpha()
    .greyscale()
    .raw()
    .toBuffer();
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  writeFileSync(
    getCameraFilePath(),
    Buffer.concat([header, luma, Buffer.alloc(luma.length / 2, NEUTRAL_CHROMA)]),
  );
}
