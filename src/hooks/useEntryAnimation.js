import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';
import { MOTION_DURATION_MS } from '../constants/theme';
import { useReducedMotion } from './useReducedMotion';

/** Returns an Animated style that fades in and rises by `distance` on mount, unless motion is reduced. */
export function useEntryAnimation(distance) {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: MOTION_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, progress]);

  if (isMotionReduced) return null;
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [distance, 0] });
  return { opacity: progress, transform: [{ translateY }] };
}
