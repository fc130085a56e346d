// Device storage that belongs to one account and is removed when that account signs out.
import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'gymnook.account.';

export function getAccountStorageKey(userId, name) {
  return `${KEY_PREFIX}${userId}.${name}`;
}

export async function clearAccountStorage(userId) {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(getAccountStorageKey(userId, ''))));
}
