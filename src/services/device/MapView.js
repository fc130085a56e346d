/**
 * The Google map on phones. Every MapView implementation takes these props:
 * - `size`: `{ width, height }` in points.
 * - `camera`: `{ centre, zoom }`. The map moves there whenever this object changes.
 * - `circle`: optional `{ centre, radiusKm }`.
 * - `markers`: `[{ key, position, content, label, zIndex, anchorY, onPress?, onDragEnd? }]`. `key` changes
 *   whenever `content` looks different. `anchorY` is the fraction of the content's height above `position`.
 * - `palette`, `labels`: colours and translated text.
 * - `isStatic`: turns gestures off.
 * - `onCameraChange(camera, { isGesture })`, when the map comes to rest, and `onPress(position)`.
 */
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import GoogleMap, { Circle, Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { getZoomForSpan } from '../../utils/mapProjection';

const CAMERA_ANIMATION_MS = 300;
const MARKER_RENDER_MS = 500;

const convertToCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
const convertToPosition = ({ latitude, longitude }) => ({ lat: latitude, lng: longitude });

function convertCamera({ centre, zoom }) {
  return { center: convertToCoordinate(centre), zoom, heading: 0, pitch: 0 };
}

function createMapStyle(palette) {
  return [
    { elementType: 'geometry', stylers: [{ color: palette.land }] },
    { elementType: 'labels.text.fill', stylers: [{ color: palette.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: palette.land }] },
    { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: palette.park }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: palette.street }] },
    { featureType: 'road.highway', elementType: 'geometry', stylers: [{ color: palette.road }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: palette.water }] },
  ];
}

function ContentMarker({ marker }) {
  // Google draws a marker as a bitmap, and redraws it on every frame for as long as it tracks changes.
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), MARKER_RENDER_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={convertToCoordinate(marker.position)}
      anchor={{ x: 0.5, y: marker.anchorY }}
      zIndex={marker.zIndex}
      accessibilityLabel={marker.label}
      tracksViewChanges={isTracking}
      draggable={Boolean(marker.onDragEnd)}
      onDragEnd={(event) => marker.onDragEnd(convertToPosition(event.nativeEvent.coordinate))}
      onPress={marker.onPress}
      stopPropagation
    >
      {/* The bitmap takes the size of the first native child, so that view must not be flattened. */}
      <View collapsable={false}>{marker.content}</View>
    </Marker>
  );
}

export default function MapView({
  size,
  camera,
  circle,
  markers,
  palette,
  isStatic,
  onCameraChange,
  onPress,
}) {
  const mapRef = useRef(null);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady) mapRef.current.animateCamera(convertCamera(camera), { duration: CAMERA_ANIMATION_MS });
  }, [camera, isReady]);

  const handleRegionChange = (region, { isGesture }) => {
    const zoom = getZoomForSpan(region.longitudeDelta, size.width);
    if (Number.isFinite(zoom)) onCameraChange({ centre: convertToPosition(region), zoom }, { isGesture });
  };

  const handlePress = ({ nativeEvent }) => {
    // Android also reports a press on a marker to the map.
    if (nativeEvent.action !== 'marker-press') onPress(convertToPosition(nativeEvent.coordinate));
  };

  return (
    <GoogleMap
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={size}
      customMapStyle={createMapStyle(palette)}
      initialCamera={convertCamera(camera)}
      scrollEnabled={!isStatic}
      zoomEnabled={!isStatic}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={handleRegionChange}
      onPress={handlePress}
    >
      {circle && (
        <Circle
          center={convertToCoordinate(circle.centre)}
          radius={circle.radiusKm * 1000}
          strokeColor={palette.circle}
          strokeWidth={1.5}
        />
      )}
      {markers.map((marker) => (
        <ContentMarker key={marker.key} marker={marker} />
      ))}
    </GoogleMap>
  );
}
