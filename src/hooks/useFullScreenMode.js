import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Returns `[isFullScreen, setIsFullScreen]` for a tab. Full screen hides the tab bar; Android's back ends it. */
export function useFullScreenMode() {
  const navigation = useNavigation();
  const [isFullScreen, setIsFullScreen] = useState(false);

  useEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: isFullScreen ? 'none' : 'flex' } });
  }, [navigation, isFullScreen]);

  useFocusEffect(
    useCallback(() => {
      if (!isFullScreen || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setIsFullScreen(false);
        return true;
      });
      return () => subscription.remove();
    }, [isFullScreen]),
  );

  return [isFullScreen, setIsFullScreen];
}
