// A full-window modal layer that can open over another one and shows toasts and dialogs above itself.
import { createContext, useContext, useEffect, useId } from 'react';
import { Platform } from 'react-native';
import { useFeedback } from '../stores/feedback';
import { registerOverlay, ROOT_OVERLAY_PATH, useTopOverlayPath } from '../stores/overlays';
import FeedbackHost from './FeedbackHost';
import ModalWindow from './ModalWindow';

const OverlayPathContext = createContext(ROOT_OVERLAY_PATH);

export default function Overlay({ label, onRequestClose, children }) {
  const path = `${useContext(OverlayPathContext)}${useId()}/`;
  const topPath = useTopOverlayPath();
  const isConfirming = useFeedback((state) => state.confirmation !== null);
  useEffect(() => registerOverlay(path), [path]);

  // An iOS view controller presents one modal at a time, so an overlay yields to a later sibling.
  if (Platform.OS === 'ios' && !topPath.startsWith(path)) return null;

  return (
    <ModalWindow label={label} isCovered={topPath !== path || isConfirming} onRequestClose={onRequestClose}>
      <OverlayPathContext value={path}>{children}</OverlayPathContext>
      <FeedbackHost overlayPath={path} />
    </ModalWindow>
  );
}
