// Who is signed in. It is stored, so the first screen renders without waiting for Firebase Auth.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const SIGNED_OUT_STATE = { userId: null, profile: null, gym: null, role: 'member', unsavedLanguage: null };

function selectRole(state, profile) {
  if (!profile?.roles.includes('owner')) return 'member';
  if (state.profile) return state.role;
  // The first of `roles` is the one chosen at sign-up.
  return profile.gymId ? 'owner' : profile.roles[0];
}

export const useSession = create(
  persist(
    (set) => ({
      ...SIGNED_OUT_STATE,
      isBrowsingAsGuest: false,
      setUser: (userId) => set({ ...SIGNED_OUT_STATE, userId }),
      setProfile: (profile) => set((state) => ({ profile, role: selectRole(state, profile) })),
      setGym: (gym) => set({ gym }),
      setRole: (role) => set({ role }),
      setUnsavedLanguage: (unsavedLanguage) => set({ unsavedLanguage }),
      markLanguageSaved: (language) =>
        set((state) =>
          state.unsavedLanguage === language
            ? { unsavedLanguage: null, profile: { ...state.profile, language } }
            : state,
        ),
      startGuestBrowsing: () => set({ isBrowsingAsGuest: true }),
    }),
    { name: 'gymnook.session', storage: createJSONStorage(() => AsyncStorage), skipHydration: true },
  ),
);
