import { useNavigation } from '@react-navigation/native';

/** Returns a function that leaves the screen. After a deep link there is no history, so it opens the tabs. */
export function useGoBack() {
  const navigation = useNavigation();

  return function goBack() {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] });
  };
}
