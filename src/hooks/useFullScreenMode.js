import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAndroidBack } from './useAndroidBack';

/** Returns `[isFullScreen, setIsFullScreen]` for a tab. Full screen hides the tab bar; Android's back ends it. */
export function useFullScreenMode() {
  const navigation = useNavigation();
  const [isFullScreen, setIsFullScreen] = useState(false);

  useEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: isFullScreen ? 'none' : 'flex' } });
  }, [navigation, isFullScreen]);

  useAndroidBack(isFullScreen ? () => setIsFullScreen(false) : null);

  return [isFullScreen, setIsFullScreen];
}
