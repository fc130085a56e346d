// The Google map in a browser. MapView.js documents the props.
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { AdvancedMarker, APIProvider, Circle, Map as GoogleMap, useMap } from '@vis.gl/react-google-maps';
import { MAX_ZOOM, MIN_ZOOM } from '../../utils/mapProjection';
import { useServices } from '../ServicesContext';

function CameraController({ camera }) {
  const map = useMap();
  useEffect(() => {
    map?.moveCamera({ center: camera.centre, zoom: camera.zoom });
  }, [map, camera]);
  return null;
}

export default function MapView({
  size,
  camera,
  circle,
  markers,
  palette,
  labels,
  isStatic,
  onCameraChange,
  onPress,
}) {
  const { settings } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const wasDraggedRef = useRef(false);

  const handleIdle = ({ map }) => {
    const restingCamera = { centre: map.getCenter().toJSON(), zoom: map.getZoom() };
    onCameraChange(restingCamera, { isGesture: wasDraggedRef.current });
    wasDraggedRef.current = false;
  };

  if (hasFailed) {
    return (
      <View style={[size, styles.failure]}>
        <Text style={{ color: palette.label }}>{labels.unavailable}</Text>
      </View>
    );
  }

  return (
    <APIProvider apiKey={settings.mapsWebKey} onError={() => setHasFailed(true)}>
      <GoogleMap
        mapId={settings.mapsWebMapId}
        style={size}
        colorScheme={palette.isDark ? 'DARK' : 'LIGHT'}
        defaultCenter={camera.centre}
        defaultZoom={camera.zoom}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
        gestureHandling={isStatic ? 'none' : 'greedy'}
        keyboardShortcuts={!isStatic}
        clickableIcons={false}
        isFractionalZoomEnabled
        disableDefaultUI
        reuseMaps
        onDragstart={() => {
          wasDraggedRef.current = true;
        }}
        onIdle={handleIdle}
        onClick={({ detail }) => detail.latLng && onPress(detail.latLng)}
      >
        <CameraController camera={camera} />
        {circle && (
          <Circle
            center={circle.centre}
            radius={circle.radiusKm * 1000}
            strokeColor={palette.circle}
            strokeWeight={1.5}
            fillOpacity={0}
            clickable={false}
          />
        )}
        {markers.map((marker) => (
          <AdvancedMarker
            key={marker.key}
            position={marker.position}
            anchorLeft="-50%"
            anchorTop={`${-100 * marker.anchorY}%`}
            zIndex={marker.zIndex}
            title={marker.label}
            onClick={marker.onPress}
            onDragEnd={marker.onDragEnd && ((event) => marker.onDragEnd(event.latLng.toJSON()))}
          >
            {marker.content}
          </AdvancedMarker>
        ))}
      </GoogleMap>
    </APIProvider>
  );
}

const styles = StyleSheet.create({
  failure: { alignItems: 'center', justifyContent: 'center' },
});
