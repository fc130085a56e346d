import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import sharp from 'sharp';
import { HOUR_MS } from '../../../functions/domain/calendar.js';
import { MAX_GYM_PHOTOS, MAX_UPLOAD_MEGABYTES } from '../../../functions/domain/photos/photoLimits.js';
import { refreshPhotoUrls } from '../../../functions/listings/photoFields.js';
import { attachPhoto, storePhoto } from '../../../functions/photos/photoStore.js';
import { createImageBase64 } from '../../support/createImage.js';
import { createTestServer } from '../../support/createTestServer.js';

const server = await createTestServer();
const imageBase64 = await createImageBase64();

const readPhotos = async ({ gymId }) => (await server.read('gyms', gymId)).photos;
const uploadPhoto = (gym, input) => gym.call('uploadGymPhoto', { imageBase64, ...input });

describe('listing photos', () => {
  test('are served as JPEG, cacheable for a week', async () => {
    const [photo] = await readPhotos(await server.createGym());
    const { headers } = await fetch(photo.url);
    assert.equal(headers.get('content-type'), 'image/jpeg');
    assert.match(headers.get('cache-control'), /public, max-age=604800/);
  });

  test('have a card-sized copy', async () => {
    const gym = await server.createGym();
    await uploadPhoto(gym, { imageBase64: await createImageBase64({ width: 1600, height: 1200 }) });
    const response = await fetch((await readPhotos(gym)).at(-1).cardUrl);
    const { format, width } = await sharp(await response.arrayBuffer()).metadata();
    assert.deepEqual([response.headers.get('content-type'), format, width], ['image/webp', 'webp', 640]);
  });

  test('are not served while the gym is suspended', async () => {
    const gym = await server.createGym();
    await server.db.doc(`gyms/${gym.gymId}`).update({ status: 'suspended' });
    const [photo] = await readPhotos(gym);
    assert.equal((await fetch(photo.url)).status, 404);
  });

  test('a repeated upload adds one photo', async () => {
    const gym = await server.createGym();
    await uploadPhoto(gym, { requestId: 'request1' });
    await uploadPhoto(gym, { requestId: 'request1' });
    assert.equal((await readPhotos(gym)).length, 2);
  });

  test('an eleventh photo is refused and the others stay', async () => {
    const gym = await server.createGym();
    for (let count = 1; count < MAX_GYM_PHOTOS; count += 1) await uploadPhoto(gym);
    await assert.rejects(uploadPhoto(gym), { reason: 'too_many_photos' });
    assert.equal((await readPhotos(gym)).length, MAX_GYM_PHOTOS);
  });

  test('an oversized upload is refused', async () => {
    const oversized = Buffer.alloc(MAX_UPLOAD_MEGABYTES * 1024 * 1024 + 1).toString('base64');
    const gym = await server.createGym();
    await assert.rejects(uploadPhoto(gym, { imageBase64: oversized }), { reason: 'photo_too_large' });
  });

  test('a photo keeps its caption when it becomes the cover', async () => {
    const gym = await server.createGym();
    const { photoId } = await uploadPhoto(gym);
    await gym.call('captionGymPhoto', { photoId, caption: ' Sauna ' });
    await gym.call('reorderGymPhotos', { photoIds: [photoId] });
    const { photos, photoUrls } = await server.read('gyms', gym.gymId);
    assert.deepEqual(
      photos.map((photo) => photo.caption),
      ['Sauna', null],
    );
    assert.ok(photoUrls[0].includes(photoId));
  });

  test('a published gym cannot lose its last photo', async () => {
    const gym = await server.createGym();
    const [photo] = await readPhotos(gym);
    await assert.rejects(gym.call('removeGymPhoto', { photoId: photo.id }), { reason: 'last_photo' });
  });

  test('a removed photo is no longer served', async () => {
    const gym = await server.createGym({ isPublished: false });
    const [photo] = await readPhotos(gym);
    await gym.call('removeGymPhoto', { photoId: photo.id });
    assert.equal((await fetch(photo.url)).status, 404);
  });

  test("an owner cannot remove another gym's photo", async () => {
    const [photo] = await readPhotos(await server.createGym());
    const otherGym = await server.createGym();
    await assert.rejects(otherGym.call('removeGymPhoto', { photoId: photo.id }), { reason: 'not_found' });
    assert.equal((await fetch(photo.url)).status, 200);
  });

  test('stored URLs follow a changed PHOTO_URL', async () => {
    const gym = await server.createGym();
    await refreshPhotoUrls(server.createContext({ settings: { photoUrl: 'https://cache.example' } }));
    const [photo] = await readPhotos(gym);
    assert.equal(photo.cardUrl, `https://cache.example/${photo.id}/card.webp`);
  });
});

describe('private photos', async () => {
  const gym = await server.createGym();
  const member = await server.createUser();
  const getPhoto = (photoId, { uid }) => server.call('getPrivatePhoto', { photoId, size: 'full' }, uid);

  async function storeChatPhoto({ isAttached }) {
    const context = server.createContext({ caller: member });
    const { id } = await storePhoto(context, imageBase64, { readerIds: [member.uid], gymId: gym.gymId });
    if (isAttached)
      await server.db.runTransaction(async (transaction) => attachPhoto(context, id, transaction));
    return id;
  }

  test("are returned to a listed reader and to the gym's manager", async () => {
    const photoId = await storeChatPhoto({ isAttached: true });
    const jpegSignature = /^\/9j\//;
    assert.match((await getPhoto(photoId, member)).imageBase64, jpegSignature);
    assert.match((await getPhoto(photoId, gym.owner)).imageBase64, jpegSignature);
  });

  test('are not returned to another owner', async () => {
    const photoId = await storeChatPhoto({ isAttached: true });
    const { owner } = await server.createGym();
    await assert.rejects(getPhoto(photoId, owner), { reason: 'not_found' });
  });

  test('are not served by the public route', async () => {
    const photoId = await storeChatPhoto({ isAttached: true });
    assert.equal((await fetch(`${server.settings.photoUrl}/${photoId}/full.jpg`)).status, 404);
  });

  test('the sweep deletes only photos that have been unattached for an hour', async () => {
    const attachedId = await storeChatPhoto({ isAttached: true });
    const abandonedId = await storeChatPhoto({ isAttached: false });
    server.clock.advance(HOUR_MS);
    const recentId = await storeChatPhoto({ isAttached: false });
    await server.runJob('sweepPhotos');
    const files = [attachedId, abandonedId, recentId].map((id) => server.read('photoFiles', `${id}_full`));
    assert.deepEqual((await Promise.all(files)).map(Boolean), [true, false, true]);
  });
});
