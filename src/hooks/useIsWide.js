import { useWindowDimensions } from 'react-native';
import { WIDE_BREAKPOINT } from '../constants/theme';

/** Returns whether the window fits the side rail, a list and its detail side by side. */
export function useIsWide() {
  return useWindowDimensions().width >= WIDE_BREAKPOINT;
}
