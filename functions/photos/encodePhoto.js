// Re-encodes an upload, so that only upright pixels are stored and never the file's metadata.
import { rgbaToThumbHash } from 'thumbhash';
import { MAX_PHOTO_EDGE } from '../domain/photos/photoLimits.js';
import { assertReason, ReasonError } from '../domain/ReasonError.js';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];
const MAX_INPUT_PIXELS = 50_000_000;
const THUMBHASH_EDGE = 100;
// A Firestore document holds 1 MiB.
const MAX_FILE_BYTES = 700_000;

// `qualities` are tried in order until the file fits.
export const PHOTO_SIZES = {
  full: { format: 'jpeg', maxEdge: MAX_PHOTO_EDGE, qualities: [82, 70, 60, 45, 30, 15] },
  card: { format: 'webp', maxEdge: 640, qualities: [60] },
};

function rejectAsNonImage() {
  throw new ReasonError('not_an_image');
}

function resizeToFit(image, maxEdge) {
  return image.clone().resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true });
}

async function decodeImage(bytes) {
  // Loaded on demand: sharp would slow the cold start of every function.
  const { default: sharp } = await import('sharp');
  assertReason(bytes.length > 0, 'not_an_image');
  const upload = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const metadata = await upload.metadata().catch(rejectAsNonImage);
  assertReason(ACCEPTED_FORMATS.includes(metadata.format), 'not_an_image');
  assertReason(metadata.width * metadata.height <= MAX_INPUT_PIXELS, 'photo_too_large');
  const { data, info } = await resizeToFit(upload, MAX_PHOTO_EDGE)
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(rejectAsNonImage);
  const { width, height, channels } = info;
  return { image: sharp(data, { raw: { width, height, channels } }), width, height };
}

async function encodeFile(image, { format, maxEdge, qualities }) {
  for (const quality of qualities) {
    const bytes = await resizeToFit(image, maxEdge)
      .toFormat(format, { quality, progressive: true })
      .toBuffer();
    if (bytes.length < MAX_FILE_BYTES) return bytes;
  }
  throw new ReasonError('photo_too_large');
}

async function encodeThumbhash(image) {
  const thumbnail = resizeToFit(image, THUMBHASH_EDGE).ensureAlpha().raw();
  const { data, info } = await thumbnail.toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

/** Returns `{ width, height, thumbhash, files: { full, card } }`, where each file is a buffer. */
export async function encodePhoto(bytes) {
  const { image, width, height } = await decodeImage(bytes);
  const [full, card, thumbhash] = await Promise.all([
    encodeFile(image, PHOTO_SIZES.full),
    encodeFile(image, PHOTO_SIZES.card),
    encodeThumbhash(image),
  ]);
  return { width, height, thumbhash, files: { full, card } };
}
