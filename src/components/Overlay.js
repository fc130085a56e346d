// A full-window modal layer that can open over another one and shows toasts and dialogs above itself.
import { useContext, useEffect, useId } from 'react';
import { Platform } from 'react-native';
import { useFeedback } from '../stores/feedback';
import { OverlayPathContext, registerOverlay, useTopOverlayPath } from '../stores/overlays';
import FeedbackHost from './FeedbackHost';
import ModalWindow from './ModalWindow';
import { ScreenFocusContext } from './ScreenFocusContext';

export default function Overlay({ label, onRequestClose, children }) {
  const path = `${useContext(OverlayPathContext)}${useId()}/`;
  const topPath = useTopOverlayPath();
  const isConfirming = useFeedback((state) => state.confirmation !== null);
  const isScreenFocused = useContext(ScreenFocusContext);
  useEffect(() => (isScreenFocused ? registerOverlay(path) : undefined), [isScreenFocused, path]);

  // A link or a notification can open another screen, which a modal of this one would cover.
  if (!isScreenFocused) return null;
  // An iOS view controller presents one modal at a time, so an overlay yields to a later sibling.
  if (Platform.OS === 'ios' && !topPath.startsWith(path)) return null;

  return (
    <ModalWindow label={label} isCovered={topPath !== path || isConfirming} onRequestClose={onRequestClose}>
      <OverlayPathContext value={path}>
        {children}
        <FeedbackHost overlayPath={path} />
      </OverlayPathContext>
    </ModalWindow>
  );
}
