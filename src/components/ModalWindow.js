// A transparent native modal in the interface's direction. Android's back and Escape call `onRequestClose`.
import { useEffect, useState } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useIsInOverlay } from '../stores/overlays';
import { runAfterModalDismissal } from '../utils/runAfterModalDismissal';
import DirectionView from './DirectionView';
import GestureRoot from './GestureRoot';

export default function ModalWindow({ label, isCovered = false, onRequestClose, children }) {
  const isNested = useIsInOverlay();
  const [isPresented, setIsPresented] = useState(false);
  useEffect(() => runAfterModalDismissal(() => setIsPresented(true)), []);
  if (!isPresented) return null;

  // A modal is a separate native root, which inherits neither gesture handling nor direction.
  const content = (
    <GestureRoot style={styles.fill}>
      <DirectionView onAccessibilityEscape={onRequestClose} style={styles.fill}>
        {children}
      </DirectionView>
    </GestureRoot>
  );

  // When nested iOS modals close together, only the inner one is dismissed and the outer one blocks the app.
  if (Platform.OS === 'ios' && isNested) return <FullWindowOverlay>{content}</FullWindowOverlay>;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      // Native modals nest and the system hides covered ones; in a browser they are siblings.
      aria-hidden={Platform.OS === 'web' && isCovered}
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
