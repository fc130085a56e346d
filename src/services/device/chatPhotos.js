// The signed-in account's chat photos on this device. Signing out clears both.
import { createPhotoStorage } from './createPhotoStorage';

/** The base64 JPEGs of unsent messages, by message id. */
export const queuedPhotos = createPhotoStorage('queued-photos', { isPurgeable: false });

/** The card-sized data URIs of photos that were shown in a thread, by photo id. */
export const viewedPhotos = createPhotoStorage('viewed-photos', { isPurgeable: true });
