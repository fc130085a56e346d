// The camera's viewfinder, or the way to get it. `onScan(text)` fires once each time a code is presented.
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, IconButton, Notice } from '..';
import { RADII, SPACING } from '../../constants/theme';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useStyles } from '../../hooks/useTheme';
import { CameraView, useCameraPermissions } from '../../services/device/camera';
import { useServices } from '../../services/ServicesContext';
import { createScanFilter } from '../../utils/createScanFilter';
import CameraDeniedCard from './CameraDeniedCard';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

export default function QrScanner({ height, isPaused, onScan }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { clock } = useServices();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions({ request: true });
  const [facing, setFacing] = useState('back');
  const [hasFailed, setHasFailed] = useState(false);
  const [isNewScan] = useState(createScanFilter);

  // The user may have changed the permission in the system settings.
  useEffect(() => {
    if (isForeground) refreshPermission();
  }, [isForeground, refreshPermission]);

  // In a browser, expo-camera keeps calling the first handler that it was given.
  const handleCodeRef = useRef(null);
  useEffect(() => {
    handleCodeRef.current = (text) => {
      if (isNewScan(text, clock.now()) && !isPaused) onScan(text);
    };
  });

  if (permission && !permission.granted) {
    const canAsk = permission.status === 'undetermined';
    return <CameraDeniedCard onRequestPermission={canAsk ? requestPermission : undefined} />;
  }
  if (hasFailed) {
    return (
      <Card>
        <Notice isPlain message={t('desk.scanner.failed')} />
        <Button label={t('common.retry')} variant="grey" onPress={() => setHasFailed(false)} />
      </Card>
    );
  }

  return (
    <View style={[styles.viewfinder, { height }]}>
      {permission && isFocused && (
        <CameraView
          facing={facing}
          barcodeScannerSettings={SCANNER_SETTINGS}
          onBarcodeScanned={({ data }) => handleCodeRef.current(data)}
          onMountError={() => setHasFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View accessible role="img" aria-label={t('desk.scanner.viewfinder')} style={styles.frame} />
      <IconButton
        icon="camera-reverse-outline"
        label={t('desk.scanner.switchCamera')}
        variant="onMedia"
        onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
        style={styles.switchButton}
      />
    </View>
  );
}

const createStyles = (palette) => ({
  viewfinder: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: RADII.xl,
    backgroundColor: palette.mediaBackdrop,
  },
  frame: {
    height: '72%',
    aspectRatio: 1,
    borderWidth: 3,
    borderColor: palette.accentOnMedia,
    borderRadius: RADII.lg,
  },
  switchButton: { position: 'absolute', bottom: SPACING.sm, end: SPACING.sm },
});
