// A QR code on white, as wide as its parent up to `maxSize`.
import { useState } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { RADII, SPACING } from '../../constants/theme';
import { usePalette, useStyles } from '../../hooks/useTheme';

const QUIET_ZONE = SPACING.lg;

export default function QrCode({ value, label, maxSize = 320 }) {
  const palette = usePalette();
  const styles = useStyles(createStyles);
  const [width, setWidth] = useState(0);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.background, { maxWidth: maxSize }]}
    >
      {width > 0 && (
        <QRCode
          value={value}
          size={width - 2 * QUIET_ZONE}
          color={palette.qrForeground}
          backgroundColor={palette.qrBackground}
        />
      )}
    </View>
  );
}

const createStyles = (palette) => ({
  background: {
    width: '100%',
    aspectRatio: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.xl,
    backgroundColor: palette.qrBackground,
  },
});
