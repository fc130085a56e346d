// Zooms a photo of `aspectRatio` by pinch or double tap, and pans it while `scale` is above 1.
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MAX_SCALE, STEP_SCALE } from '../../constants/zoom';

/** Limits `offset` so that the edge of a photo `photoLength` long never moves inside the frame. */
function clampOffset(offset, photoLength, frameLength) {
  'worklet';
  const limit = Math.max(photoLength - frameLength, 0) / 2;
  return clamp(offset, -limit, limit);
}

export default function ZoomableView({ size, aspectRatio, scale, onScaleChange, children }) {
  const { width, height } = size;
  const photoWidth = Math.min(width, height * aspectRatio);
  const photoHeight = photoWidth / aspectRatio;
  const isZoomed = scale > 1;
  const liveScale = useSharedValue(scale);
  const offset = useSharedValue({ x: 0, y: 0 });

  useEffect(() => {
    liveScale.set(withTiming(scale));
    if (scale === 1) offset.set(withTiming({ x: 0, y: 0 }));
  }, [scale, liveScale, offset]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const newScale = clamp(liveScale.get() * scaleChange, 1, MAX_SCALE);
      const ratio = newScale / liveScale.get();
      // The point between the fingers stays where it is.
      const { x, y } = offset.get();
      offset.set({
        x: x * ratio + (focalX - width / 2) * (1 - ratio),
        y: y * ratio + (focalY - height / 2) * (1 - ratio),
      });
      liveScale.set(newScale);
    })
    .onEnd(() => scheduleOnRN(onScaleChange, liveScale.get()));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      offset.set({
        x: clampOffset(offset.get().x + changeX, photoWidth * liveScale.get(), width),
        y: clampOffset(offset.get().y + changeY, photoHeight * liveScale.get(), height),
      });
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart(({ x, y }) => {
      if (!isZoomed)
        offset.set(
          withTiming({ x: (width / 2 - x) * (STEP_SCALE - 1), y: (height / 2 - y) * (STEP_SCALE - 1) }),
        );
      scheduleOnRN(onScaleChange, isZoomed ? 1 : STEP_SCALE);
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offset.get().x, photoWidth * liveScale.get(), width) },
      { translateY: clampOffset(offset.get().y, photoHeight * liveScale.get(), height) },
      { scale: liveScale.get() },
    ],
  }));

  return (
    // `touchAction` lets a browser swipe to the next photo until this one is zoomed.
    <GestureDetector
      gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}
      touchAction={isZoomed ? 'none' : 'pan-x'}
    >
      <View collapsable={false} style={[size, styles.frame]}>
        <Animated.View style={[size, styles.content, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' }, content: { pointerEvents: 'none' } });
