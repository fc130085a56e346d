import { useEffect } from 'react';
import { attachPushToken, detachPushToken } from '../services/device/pushToken';
import { useServices } from '../services/ServicesContext';
import { usePush } from '../stores/push';
import { useSession } from '../stores/session';
import { logUnlessOffline } from '../utils/logUnlessOffline';
import { useIsForeground } from './useIsForeground';
import { useIsOnline } from './useIsOnline';

/** Keeps the device token attached exactly while a user is signed in and permits notifications. Mount it once. */
export function usePushRegistration() {
  const { backend, push } = useServices();
  const profileId = useSession((state) => state.profile?.id);
  const permission = usePush((state) => state.permission);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  // The user can change the permission in the system settings while the app is in the background.
  useEffect(() => {
    push.getPermission().then((value) => usePush.setState({ permission: value }), console.error);
  }, [push, isForeground]);

  useEffect(() => {
    if (!isOnline || !permission) return;
    const updateToken = profileId && permission === 'granted' ? attachPushToken : detachPushToken;
    updateToken({ backend, push }).catch(logUnlessOffline);
  }, [backend, push, profileId, permission, isOnline]);
}
