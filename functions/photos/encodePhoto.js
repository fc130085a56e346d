// Re-encodes an upload, so that only upright pixels are stored and never the file's metadata.
import { rgbaToThumbHash } from 'thumbhash';
import { MAX_PHOTO_EDGE } from '../domain/photos/photoLimits.js';
import { assertReason, ReasonError } from '../domain/ReasonError.js';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];
const MAX_INPUT_PIXELS = 50_000_000;
const THUMBHASH_EDGE = 100;
const JPEG_QUALITIES = [80, 70, 60, 45, 30, 15];
// A Firestore document holds 1 MiB.
const FULL_SIZE = { maxEdge: MAX_PHOTO_EDGE, maxBytes: 700_000, qualities: JPEG_QUALITIES };
const CARD_SIZE = { maxEdge: 640, maxBytes: 100_000, qualities: JPEG_QUALITIES.slice(1) };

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

async function encodeJpeg(image, { maxEdge, maxBytes, qualities }) {
  for (const quality of qualities) {
    const bytes = await resizeToFit(image, maxEdge).jpeg({ quality, progressive: true }).toBuffer();
    if (bytes.length < maxBytes) return bytes;
  }
  throw new ReasonError('photo_too_large');
}

async function encodeThumbhash(image) {
  const thumbnail = resizeToFit(image, THUMBHASH_EDGE).ensureAlpha().raw();
  const { data, info } = await thumbnail.toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

/** Returns `{ width, height, thumbhash, files: { full, card } }`, where each file is a JPEG buffer. */
export async function encodePhoto(bytes) {
  const { image, width, height } = await decodeImage(bytes);
  const [full, card, thumbhash] = await Promise.all([
    encodeJpeg(image, FULL_SIZE),
    encodeJpeg(image, CARD_SIZE),
    encodeThumbhash(image),
  ]);
  return { width, height, thumbhash, files: { full, card } };
}
