// A transparent native modal in the interface's direction. Android's back and Escape call `onRequestClose`.
import { useEffect, useState } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { runAfterModalDismissal } from '../utils/runAfterModalDismissal';
import DirectionView from './DirectionView';

export default function ModalWindow({ label, isCovered = false, onRequestClose, children }) {
  const [isPresented, setIsPresented] = useState(false);
  useEffect(() => runAfterModalDismissal(() => setIsPresented(true)), []);
  if (!isPresented) return null;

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
      {/* A modal is a separate native root, which inherits neither gesture handling nor direction. */}
      <GestureHandlerRootView style={styles.fill}>
        <DirectionView onAccessibilityEscape={onRequestClose} style={styles.fill}>
          {children}
        </DirectionView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
