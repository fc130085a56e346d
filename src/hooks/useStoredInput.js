import AsyncStorage from '@react-native-async-storage/async-storage';
import { hashKey } from '@tanstack/react-query';
import { useCallback } from 'react';
import { getAccountStorageKey } from '../services/device/accountStorage';
import { useSession } from '../stores/session';
import { useAsyncResult } from './useAsyncResult';

/**
 * Keeps a form's unsubmitted values on the device under `name`, so that they survive a restart.
 * `values` is null if none are stored, or if `savedValues` changed after they were typed.
 */
export function useStoredInput(name, savedValues) {
  const storageKey = useSession(({ userId }) => getAccountStorageKey(userId, `input.${name}`));
  const readEntry = useCallback(async () => JSON.parse(await AsyncStorage.getItem(storageKey)), [storageKey]);
  const { data: entry, isLoading } = useAsyncResult(readEntry);
  const savedValuesHash = hashKey([savedValues]);

  return {
    isLoading,
    values: entry?.savedValuesHash === savedValuesHash ? entry.values : null,
    storeValues(values) {
      AsyncStorage.setItem(storageKey, JSON.stringify({ savedValuesHash, values })).catch(console.error);
    },
    clearValues() {
      AsyncStorage.removeItem(storageKey).catch(console.error);
    },
  };
}
