// The base64 photos of unsent messages, in IndexedDB: a few would fill localStorage.
import { clear, createStore, del, get, set } from 'idb-keyval';

const store = createStore('gymnook-queued-photos', 'photos');

export function saveQueuedPhoto(messageId, imageBase64) {
  return set(messageId, imageBase64, store);
}

export function readQueuedPhoto(messageId) {
  return get(messageId, store);
}

export function deleteQueuedPhoto(messageId) {
  return del(messageId, store);
}

export function clearQueuedPhotos() {
  return clear(store);
}
