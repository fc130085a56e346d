// Runs the outbox and push handling. Mount it once inside the navigation container, after the navigator.
import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useOutboxRunner } from '../../hooks/useOutboxRunner';
import { usePushRegistration } from '../../hooks/usePushRegistration';
import { queuedPhotos, viewedPhotos } from '../../services/device/chatPhotos';
import { useServices } from '../../services/ServicesContext';
import { usePush } from '../../stores/push';
import { useSession } from '../../stores/session';
import PushNoticeCard from './PushNoticeCard';

const NOTICE_DURATION_MS = 6000;

// Following the session also covers a sign-out that the user did not start, such as a revoked account.
function useSignOutCleanup() {
  const { push } = useServices();
  useEffect(
    () =>
      useSession.subscribe((state, previousState) => {
        if (!previousState.userId || state.userId === previousState.userId) return;
        Promise.all([queuedPhotos.clear(), viewedPhotos.clear(), push.dismissAll()]).catch(console.error);
      }),
    [push],
  );
}

export default function MessagingRuntime() {
  const { push } = useServices();
  const linkTo = useLinkTo();
  const [notice, setNotice] = useState(null);
  const isSignedIn = useSession((state) => state.userId !== null);
  if (notice && !isSignedIn) setNotice(null);
  useOutboxRunner();
  usePushRegistration();
  useSignOutCleanup();

  function openNotice(payload) {
    // A reminder or outreach opens the pass, which does not show its text, so the notice stays in full.
    setNotice(payload.path?.startsWith('/pass/') ? { ...payload, isExpanded: true } : null);
    if (payload.path) linkTo(payload.path);
  }

  const handleOpen = useEffectEvent(openNotice);
  useEffect(() => push.onOpen((payload) => handleOpen(payload)), [push]);

  useEffect(
    () =>
      push.onReceive((payload) => {
        if (useSession.getState().userId && payload.path !== usePush.getState().openPath) setNotice(payload);
      }),
    [push],
  );

  useEffect(() => {
    if (!notice || notice.isExpanded) return undefined;
    const timer = setTimeout(() => setNotice(null), NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  if (!notice) return null;
  return (
    <PushNoticeCard notice={notice} onOpen={() => openNotice(notice)} onDismiss={() => setNotice(null)} />
  );
}
