// Listing photos over HTTP. A draft gym's photos are served too: only its owner knows their ids.
import { DAY_MS } from '../domain/calendar.js';
import { readDocument } from '../runtime/documents.js';
import { readAttachedPhoto, readPhotoFile } from './photoStore.js';

const PHOTO_PATH = /\/([0-9a-f]{32})\/(card|full)\.(?:jpg|webp)$/;
const CACHE_SECONDS = (7 * DAY_MS) / 1000;

export function buildPhotoUrls({ settings }, photoId) {
  const baseUrl = `${settings.photoUrl}/${photoId}`;
  return { url: `${baseUrl}/full.jpg`, cardUrl: `${baseUrl}/card.webp` };
}

async function readPublicPhotoFile(context, path) {
  const [, photoId, size] = path.match(PHOTO_PATH) ?? [];
  const photo = photoId ? await readAttachedPhoto(context, photoId) : null;
  if (!photo?.isPublic) return null;
  const [gym, file] = await Promise.all([
    readDocument(context.db.collection('gyms').doc(photo.gymId)),
    readPhotoFile(context, photoId, size),
  ]);
  return gym && gym.status !== 'suspended' ? file : null;
}

export async function servePublicPhoto(context, request, response) {
  if (!['GET', 'HEAD'].includes(request.method)) {
    response.set('Allow', 'GET, HEAD').sendStatus(405);
    return;
  }
  const file = await readPublicPhotoFile(context, request.path);
  if (!file) {
    response.set('Cache-Control', 'no-store').sendStatus(404);
    return;
  }
  response.set({
    'Content-Type': file.contentType,
    'Cache-Control': `public, max-age=${CACHE_SECONDS}, immutable`,
    'Access-Control-Allow-Origin': '*',
    'X-Content-Type-Options': 'nosniff',
  });
  response.send(file.bytes);
}
