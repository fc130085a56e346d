import { useCallback } from 'react';
import { useServices } from '../services/ServicesContext';
import { usePush } from '../stores/push';
import { useCapabilities } from './useCapabilities';

/** Returns `{ permission, requestPermission }`. Permission is 'unavailable' if the server has no push port. */
export function usePushPermission() {
  const { push } = useServices();
  const capabilities = useCapabilities();
  const permission = usePush((state) => state.permission);

  const requestPermission = useCallback(async () => {
    // Fetching the token can fail after permission was granted; usePushRegistration fetches it again.
    await push.register().catch(console.error);
    usePush.setState({ permission: await push.getPermission() });
  }, [push]);

  return { permission: capabilities.push ? permission : 'unavailable', requestPermission };
}
