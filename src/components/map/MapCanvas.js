// Turns GymMap's props into markers, colours and a camera for the injected MapView service.
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useMapCamera } from '../../hooks/useMapCamera';
import { usePalette } from '../../hooks/useTheme';
import { useServices } from '../../services/ServicesContext';
import { clusterPins } from '../../utils/clusterPins';
import { clampZoom, getPixelsPerKm, MAX_ZOOM } from '../../utils/mapProjection';
import { Column, IconButton } from '..';
import MapPin from './MapPin';

const NO_PINS = [];
const CLUSTER_ZOOM_STEP = 1.5;

const getPosition = ({ lat, lng }) => ({ lat, lng });

function getRegion(camera, { width, height }) {
  return { centre: camera.centre, viewRadiusKm: Math.min(width, height) / 2 / getPixelsPerKm(camera) };
}

function getMapPalette(palette) {
  return {
    isDark: palette.isDark,
    land: palette.mapLand,
    street: palette.mapStreet,
    road: palette.mapRoad,
    water: palette.mapWater,
    park: palette.mapPark,
    label: palette.textSecondary,
    circle: palette.accent,
  };
}

export default function MapCanvas({
  size,
  centre,
  viewRadiusKm,
  circle,
  userPosition,
  marker,
  pins = NO_PINS,
  selectedPinId,
  isStatic = false,
  hasZoomButtons = false,
  onMarkerMove,
  onSelectPin,
  onRegionChange,
}) {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const palette = usePalette();
  const selectedPin = pins.find((pin) => pin.id === selectedPinId);
  const { camera, visibleCamera, isUserMoved, moveCamera, reportCamera } = useMapCamera({
    centre,
    viewRadiusKm,
    size,
    selectedPin,
  });
  const clusters = useMemo(() => clusterPins(pins, visibleCamera.zoom), [pins, visibleCamera.zoom]);

  const reportRegion = useEffectEvent((movedCamera) =>
    onRegionChange?.(movedCamera && getRegion(movedCamera, size)),
  );
  useEffect(() => {
    reportRegion(isUserMoved ? visibleCamera : null);
  }, [isUserMoved, visibleCamera]);

  function changeZoom(zoomDelta, zoomCentre = visibleCamera.centre) {
    moveCamera({ centre: zoomCentre, zoom: clampZoom(visibleCamera.zoom + zoomDelta) });
  }

  function handleClusterPress(cluster) {
    const isSeparable = clusterPins(cluster, MAX_ZOOM).length > 1;
    if (isSeparable) changeZoom(CLUSTER_ZOOM_STEP, getPosition(cluster[0]));
    // Gyms in one building overlap at every zoom, so each press selects the next.
    else onSelectPin(cluster[(cluster.indexOf(selectedPin) + 1) % cluster.length].id);
  }

  function createClusterMarker(cluster) {
    const isSelected = cluster.includes(selectedPin);
    const pin = isSelected ? selectedPin : cluster[0];
    const isSingle = cluster.length === 1;
    const groupText = isSelected ? `${pin.label} +${cluster.length - 1}` : String(cluster.length);
    const text = isSingle ? pin.label : groupText;
    return {
      key: `${pin.id}:${text}:${isSelected}:${palette.isDark}`,
      position: getPosition(pin),
      content: <MapPin kind={isSingle ? 'price' : 'cluster'} label={text} isSelected={isSelected} />,
      label: isSingle ? pin.accessibilityLabel : t('discover.map.cluster', { count: cluster.length }),
      anchorY: 0.5,
      zIndex: isSelected ? 3 : 2,
      onPress: () => handleClusterPress(cluster),
    };
  }

  const markers = [
    userPosition && {
      key: 'user',
      position: userPosition,
      content: <MapPin kind="user" />,
      label: t('discover.map.userPosition'),
      anchorY: 0.5,
      zIndex: 1,
    },
    ...clusters.map(createClusterMarker),
    marker && {
      key: `place:${palette.isDark}`,
      position: getPosition(marker),
      content: <MapPin kind="place" />,
      label: t('discover.map.gymPosition'),
      anchorY: 0.95,
      zIndex: 4,
      onDragEnd: onMarkerMove,
    },
  ].filter(Boolean);

  return (
    <>
      <MapView
        size={size}
        camera={camera}
        circle={circle}
        markers={markers}
        palette={getMapPalette(palette)}
        labels={{ unavailable: t('discover.map.unavailable') }}
        isStatic={isStatic}
        onCameraChange={reportCamera}
        onPress={(position) => onMarkerMove?.(position)}
      />
      {hasZoomButtons && (
        <Column gap="sm" style={styles.zoomButtons}>
          <IconButton icon="add" label={t('discover.map.zoomIn')} onPress={() => changeZoom(1)} />
          <IconButton icon="remove" label={t('discover.map.zoomOut')} onPress={() => changeZoom(-1)} />
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  zoomButtons: { position: 'absolute', top: SPACING.gap, end: SPACING.gap },
});
