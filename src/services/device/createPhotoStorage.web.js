// Base64 photos in IndexedDB: a few would fill localStorage.
import { clear, createStore, del, get, keys, set } from 'idb-keyval';

export function createPhotoStorage(name) {
  const store = createStore(`gymnook-${name}`, 'photos');
  return {
    save: (key, photoText) => set(key, photoText, store),
    read: (key) => get(key, store),
    listKeys: () => keys(store),
    remove: (key) => del(key, store),
    clear: () => clear(store),
  };
}
