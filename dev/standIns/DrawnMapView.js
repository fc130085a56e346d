// A map that needs no key or network. src/services/device/MapView.js documents the props.
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Path } from 'react-native-svg';
import {
  clampZoom,
  getPixelOffset,
  getPixelsPerKm,
  getPositionAtOffset,
} from '../../src/utils/mapProjection';
import { drawScenery } from './drawScenery';

const WHEEL_PIXELS_PER_ZOOM_LEVEL = 300;
const NO_DRAG = { translationX: 0, translationY: 0 };

function getScreenPoint(position, camera, size) {
  const { x, y } = getPixelOffset(position, camera);
  return { x: x + size.width / 2, y: y + size.height / 2 };
}

function Scenery({ camera, size, circle, palette }) {
  const scenery = useMemo(() => drawScenery(camera, size), [camera, size]);
  const circleCentre = circle && getScreenPoint(circle.centre, camera, size);
  return (
    <Svg width={size.width} height={size.height} aria-hidden>
      <Path d={scenery.streets} stroke={palette.street} strokeWidth={1.5} fill="none" />
      <Path d={scenery.parks} fill={palette.park} />
      <Path d={scenery.roads} stroke={palette.road} strokeWidth={2.5} strokeLinecap="round" fill="none" />
      <Path
        d={scenery.rivers}
        stroke={palette.water}
        strokeWidth={scenery.riverWidth + 3}
        strokeLinejoin="round"
        fill="none"
      />
      <Path d={scenery.highways} stroke={palette.road} strokeWidth={5} fill="none" />
      {circle && (
        <Circle
          cx={circleCentre.x}
          cy={circleCentre.y}
          r={circle.radiusKm * getPixelsPerKm(camera)}
          stroke={palette.circle}
          strokeWidth={1.5}
          fill="none"
        />
      )}
    </Svg>
  );
}

function DrawnMarker({ marker, camera, size, mapPan }) {
  const [drag, setDrag] = useState(NO_DRAG);
  const { x, y } = getScreenPoint(marker.position, camera, size);
  if (x < 0 || x > size.width || y < 0 || y > size.height) return null;

  const style = {
    position: 'absolute',
    left: x + drag.translationX,
    top: y + drag.translationY,
    zIndex: marker.zIndex,
    transform: [{ translateX: '-50%' }, { translateY: `${-100 * marker.anchorY}%` }],
  };

  if (marker.onPress) {
    return (
      <Pressable role="button" aria-label={marker.label} onPress={marker.onPress} style={style}>
        {marker.content}
      </Pressable>
    );
  }

  const markerPan = Gesture.Pan()
    .runOnJS(true)
    .enabled(Boolean(marker.onDragEnd))
    .minDistance(0)
    .blocksExternalGesture(mapPan)
    .onUpdate(setDrag)
    .onEnd(({ translationX, translationY }) => {
      const markerCamera = { centre: marker.position, zoom: camera.zoom };
      marker.onDragEnd(getPositionAtOffset({ x: translationX, y: translationY }, markerCamera));
    })
    .onFinalize(() => setDrag(NO_DRAG));

  return (
    <GestureDetector gesture={markerPan}>
      <View role="img" aria-label={marker.label} style={[style, !marker.onDragEnd && styles.inert]}>
        {marker.content}
      </View>
    </GestureDetector>
  );
}

function useWheel(viewRef, isEnabled, onWheel) {
  const handleWheel = useEffectEvent(onWheel);
  useEffect(() => {
    if (Platform.OS !== 'web' || !isEnabled) return undefined;
    const element = viewRef.current;
    const handleWheelEvent = (event) => {
      event.preventDefault();
      handleWheel(event);
    };
    element.addEventListener('wheel', handleWheelEvent, { passive: false });
    return () => element.removeEventListener('wheel', handleWheelEvent);
  }, [viewRef, isEnabled]);
}

export default function DrawnMapView({
  size,
  camera,
  circle,
  markers,
  palette,
  isStatic,
  onCameraChange,
  onPress,
}) {
  const viewRef = useRef(null);
  // The user's last move applies until the `camera` prop that it started from is replaced.
  const [lastMove, setLastMove] = useState(null);
  const [gestureCamera, setGestureCamera] = useState(null);
  const restingCamera = lastMove?.from === camera ? lastMove.to : camera;
  const visibleCamera = gestureCamera ?? restingCamera;

  const finishMove = (movedCamera) => {
    setLastMove({ from: camera, to: movedCamera });
    setGestureCamera(null);
    onCameraChange(movedCamera, { isGesture: true });
  };
  const getPannedCamera = ({ translationX, translationY }) => ({
    centre: getPositionAtOffset({ x: -translationX, y: -translationY }, restingCamera),
    zoom: restingCamera.zoom,
  });
  const getZoomedCamera = (zoomDelta) => ({
    ...restingCamera,
    zoom: clampZoom(restingCamera.zoom + zoomDelta),
  });

  useWheel(viewRef, !isStatic, ({ deltaY }) =>
    finishMove(getZoomedCamera(-deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL)),
  );

  const pan = Gesture.Pan()
    .runOnJS(true)
    .enabled(!isStatic)
    .maxPointers(1)
    .onUpdate((event) => setGestureCamera(getPannedCamera(event)))
    .onEnd((event) => finishMove(getPannedCamera(event)));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .enabled(!isStatic)
    .onUpdate(({ scale }) => setGestureCamera(getZoomedCamera(Math.log2(scale))))
    .onEnd(({ scale }) => finishMove(getZoomedCamera(Math.log2(scale))));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(!isStatic)
    .maxDistance(8)
    .onStart(({ x, y }) =>
      onPress(getPositionAtOffset({ x: x - size.width / 2, y: y - size.height / 2 }, restingCamera)),
    );

  return (
    <View ref={viewRef}>
      <GestureDetector gesture={Gesture.Race(pinch, pan)}>
        <View style={[size, styles.map]}>
          <GestureDetector gesture={tap}>
            <View collapsable={false}>
              <Scenery camera={visibleCamera} size={size} circle={circle} palette={palette} />
            </View>
          </GestureDetector>
          {markers.map((marker) => (
            <DrawnMarker key={marker.key} marker={marker} camera={visibleCamera} size={size} mapPan={pan} />
          ))}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
});
