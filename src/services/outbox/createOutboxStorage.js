// Stores each queued message under its own key, so two browser tabs cannot overwrite each other's queue.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAccountStorageKey } from '../device/accountStorage';
import { queuedPhotos } from '../device/chatPhotos';

export function createOutboxStorage(userId) {
  const keyPrefix = getAccountStorageKey(userId, 'outbox.');
  return {
    async list() {
      const keys = await AsyncStorage.getAllKeys();
      const pairs = await AsyncStorage.multiGet(keys.filter((key) => key.startsWith(keyPrefix)));
      return pairs.map(([, json]) => JSON.parse(json));
    },
    async save(entry, imageBase64) {
      if (entry.photo) await queuedPhotos.save(entry.id, imageBase64);
      await AsyncStorage.setItem(keyPrefix + entry.id, JSON.stringify(entry));
    },
    readPhoto: (entry) => queuedPhotos.read(entry.id),
    async remove(entry) {
      await AsyncStorage.removeItem(keyPrefix + entry.id);
      if (entry.photo) await queuedPhotos.remove(entry.id);
    },
  };
}
