import { useWindowDimensions } from 'react-native';
import { WIDE_BREAKPOINT } from '../constants/theme';
import { useValueHeldBehindOverlay } from '../stores/overlays';

/** Returns whether the window fits the side rail, a list and its detail side by side. */
export function useIsWide() {
  return useValueHeldBehindOverlay(useWindowDimensions().width >= WIDE_BREAKPOINT);
}
