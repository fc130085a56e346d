import { detachPushToken } from '../services/device/pushToken';
import { useServices } from '../services/ServicesContext';
import { useOutbox } from '../stores/outbox';
import { logUnlessOffline } from '../utils/logUnlessOffline';

/**
 * `unsentCount` is how many messages signing out would discard. `prepareSignOut()` starts detaching the push
 * token without waiting for the network. MessagingRuntime repeats that if it fails, and removes queued photos.
 */
export function useMessagingSignOut() {
  const { backend } = useServices();
  const unsentCount = useOutbox((state) => state.queued.length);

  function prepareSignOut() {
    detachPushToken({ backend }).catch(logUnlessOffline);
  }

  return { unsentCount, prepareSignOut };
}
