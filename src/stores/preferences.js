// Choices that belong to the device, so a guest has them too.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { selectLanguage } from '../../functions/domain/languages';

export const usePreferences = create(
  persist(
    (set) => ({
      theme: 'dark',
      language: selectLanguage(getLocales().map((locale) => locale.languageTag)),
      setTheme: (theme) => set({ theme }),
      setLanguage: (language) => set({ language }),
    }),
    { name: 'gymnook.preferences', storage: createJSONStorage(() => AsyncStorage), skipHydration: true },
  ),
);
