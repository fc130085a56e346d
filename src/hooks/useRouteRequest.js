import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/**
 * Calls `onRequest()` when the screen is opened with the route param `{ open: name }`. The param is then
 * cleared, so that the same request works again on a tab that stays mounted.
 */
export function useRouteRequest(name, onRequest) {
  const navigation = useNavigation();
  const isRequested = useRoute().params?.open === name;
  const handleRequest = useEffectEvent(onRequest);

  useEffect(() => {
    if (!isRequested) return;
    handleRequest();
    navigation.setParams({ open: undefined });
  }, [isRequested, navigation]);
}
