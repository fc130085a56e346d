import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `onBack` is set and the screen is focused, Android's back calls it instead of leaving the screen. */
export function useAndroidBack(onBack) {
  const isActive = useIsFocused() && Boolean(onBack) && Platform.OS === 'android';
  const handleBack = useEffectEvent(() => onBack());

  useEffect(() => {
    if (!isActive) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
