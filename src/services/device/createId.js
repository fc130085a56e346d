import { getRandomBytes } from 'expo-crypto';

/** Returns 128 random bits as 32 hexadecimal characters. */
export function createId() {
  return Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
