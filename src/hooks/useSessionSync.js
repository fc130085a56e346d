import { useEffect } from 'react';
import { getOwnerGymQuery, getProfileQuery } from '../services/backend/accounts';
import { clearAccountStorage } from '../services/device/accountStorage';
import { useServices } from '../services/ServicesContext';
import { usePreferences } from '../stores/preferences';
import { clearAccountQueries } from '../stores/queryCache';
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
        Promise.all([clearAccountQueries(previousUserId), clearAccountStorage(previousUserId)]).catch(
          console.error,
        );
      }),
    [backend, onSignedOut],
  );
}

/** Mirrors Firebase Auth, the profile and the owner's gym into the session store. Mount it once. */
export function useSessionSync(onSignedOut) {
  useAuthSync(onSignedOut);
  const userId = useSession((state) => state.userId);
  const gymId = useSession((state) => state.profile?.gymId);
  const language = useSession((state) => state.profile?.language);
  const profile = useLiveDocument(userId ? getProfileQuery(userId) : null);
  const gym = useLiveDocument(gymId ? getOwnerGymQuery(gymId) : null);

  useEffect(() => {
    if (profile.isLive) useSession.getState().setProfile(profile.data);
  }, [profile.isLive, profile.data]);

  useEffect(() => {
    if (gym.isLive || !gymId) useSession.getState().setGym(gym.data);
  }, [gym.isLive, gym.data, gymId]);

  useEffect(() => {
    if (language) usePreferences.getState().setLanguage(language);
  }, [language]);
}
