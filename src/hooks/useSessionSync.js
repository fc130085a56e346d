import { useEffect } from 'react';
import { getOwnerGymQuery, getProfileQuery, updateProfile } from '../services/backend/accounts';
import { clearAccountStorage } from '../services/device/accountStorage';
import { clearCachedFiles } from '../services/device/files';
import { useServices } from '../services/ServicesContext';
import { clearSearchState } from '../stores/discover';
import { usePreferences } from '../stores/preferences';
import { clearAccountQueries, clearGymQueries } from '../stores/queryCache';
import { useSession } from '../stores/session';
import { useLiveDocument } from './useLiveQuery';

function useAuthSync(onSignedOut) {
  const { backend } = useServices();
  useEffect(
    () =>
      backend.auth.subscribeToUser((userId) => {
        const previousUserId = useSession.getState().userId;
        if (userId === previousUserId) return;
        useSession.getState().setUser(userId);
        if (!previousUserId) return;
        onSignedOut();
        clearSearchState();
        Promise.all([
          clearAccountQueries(previousUserId),
          clearAccountStorage(previousUserId),
          clearCachedFiles(),
        ]).catch(console.error);
      }),
    [backend, onSignedOut],
  );
}

// The SDK queues an offline write in memory only, so the session stores the choice until the server has it.
function useLanguageSync(userId, isProfileLive) {
  const { backend } = useServices();
  const unsavedLanguage = useSession((state) => state.unsavedLanguage);
  const language = useSession((state) => state.unsavedLanguage ?? state.profile?.language);

  useEffect(() => {
    if (language) usePreferences.getState().setLanguage(language);
  }, [language]);

  useEffect(() => {
    if (!unsavedLanguage || !isProfileLive) return;
    updateProfile(backend, { userId, changes: { language: unsavedLanguage } }).then(
      () => useSession.getState().markLanguageSaved(unsavedLanguage),
      console.error,
    );
  }, [backend, userId, unsavedLanguage, isProfileLive]);
}

/**
 * Mirrors Firebase Auth, the profile and the owner's gym into the session store, and returns the live
 * queries `{ profile, gym }`. Mount it once.
 */
export function useSessionSync(onSignedOut) {
  useAuthSync(onSignedOut);
  const { backend } = useServices();
  const userId = useSession((state) => state.userId);
  const gymId = useSession((state) => state.profile?.gymId);
  const profile = useLiveDocument(userId ? getProfileQuery(userId) : null);
  const gym = useLiveDocument(gymId ? getOwnerGymQuery(gymId) : null);

  useEffect(() => {
    if (!profile.isLive) return;
    const wasDeleted = useSession.getState().profile !== null && profile.data === null;
    if (wasDeleted) backend.auth.signOut();
    else useSession.getState().setProfile(profile.data);
  }, [backend, profile.isLive, profile.data]);

  useEffect(() => {
    const previousGymId = useSession.getState().gym?.id;
    if (previousGymId && previousGymId !== gymId) clearGymQueries(previousGymId);
    if (gym.isLive || !gymId) useSession.getState().setGym(gym.data);
  }, [gym.isLive, gym.data, gymId]);

  useLanguageSync(userId, profile.isLive);

  return { profile, gym };
}
