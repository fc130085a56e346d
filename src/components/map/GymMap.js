/**
 * The app's map. `style` must give it a size.
 * - `centre`, `viewRadiusKm`: what the map fits. Changing either moves the camera.
 * - `pins`: `[{ id, lat, lng, label, accessibilityLabel }]`, with `selectedPinId` and `onSelectPin(id)`.
 * - `marker`: one gym's position. With `onMarkerMove(position)`, a drag or a tap on the map moves it.
 * - `circle` (`{ centre, radiusKm }`), `userPosition`, `isStatic`, `hasZoomButtons`.
 * - `onRegionChange(region)`: the visible `{ centre, viewRadiusKm }` once the user has moved the map, else null.
 * - `children`: controls drawn over the map.
 */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII } from '../../constants/theme';
import { useStyles } from '../../hooks/useTheme';
import { DirectionView } from '..';
import MapCanvas from './MapCanvas';

export default function GymMap({ style, children, ...canvasProps }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [size, setSize] = useState(null);

  function handleLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    // A hidden screen measures 0, and the map must keep its camera until the screen returns.
    if (width > 0 && height > 0 && (width !== size?.width || height !== size?.height))
      setSize({ width, height });
  }

  return (
    <View
      role="group"
      testID="map"
      aria-label={t('discover.map.title')}
      onLayout={handleLayout}
      style={[styles.frame, style]}
    >
      <DirectionView direction="ltr" style={[styles.canvas, canvasProps.isStatic && styles.inert]}>
        {size && <MapCanvas size={size} {...canvasProps} />}
      </DirectionView>
      {children}
    </View>
  );
}

const createStyles = (palette) => ({
  frame: { overflow: 'hidden', borderRadius: RADII.lg, backgroundColor: palette.mapLand },
  canvas: { position: 'absolute', width: '100%', height: '100%' },
  inert: { pointerEvents: 'none' },
});
