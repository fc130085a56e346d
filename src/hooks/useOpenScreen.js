import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { isTab } from '../constants/tabs';

/** Returns `openScreen(name, params)`, which reaches tabs and stack screens alike. */
export function useOpenScreen() {
  const navigation = useNavigation();
  return useCallback(
    (name, params) => {
      if (isTab(name)) navigation.navigate('Tabs', { screen: name, params }, { pop: true });
      else navigation.navigate(name, params);
    },
    [navigation],
  );
}
