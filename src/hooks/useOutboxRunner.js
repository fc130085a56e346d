import { useEffect } from 'react';
import { createOutbox } from '../services/outbox/createOutbox';
import { createOutboxStorage } from '../services/outbox/createOutboxStorage';
import { useServices } from '../services/ServicesContext';
import { useConnection } from '../stores/connection';
import { useOutbox } from '../stores/outbox';
import { useSession } from '../stores/session';
import { useIsForeground } from './useIsForeground';
import { useIsOnline } from './useIsOnline';

/** Runs the signed-in account's outbox. Mount it once. */
export function useOutboxRunner() {
  const { backend, clock } = useServices();
  const userId = useSession((state) => state.userId);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!userId) return undefined;
    const outbox = createOutbox({
      clock,
      storage: createOutboxStorage(userId),
      send: ({ gymId, memberId, senderRole, requestId, text }, imageBase64) =>
        backend.callEndpoint('sendMessage', {
          gymId,
          memberId,
          role: senderRole,
          requestId,
          text,
          imageBase64,
        }),
      isOnline: () => useConnection.getState().isOnline,
      onChange: (state) => useOutbox.setState(state),
    });
    useOutbox.setState({ outbox });
    outbox.restoreQueue().catch(console.error);
    return () => {
      outbox.stopSending();
      useOutbox.setState(useOutbox.getInitialState());
    };
  }, [backend, clock, userId]);

  useEffect(() => {
    if (isOnline) useOutbox.getState().outbox?.retryAll();
  }, [isOnline, isForeground]);
}
