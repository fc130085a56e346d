import { useContext, useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard, Platform, TextInput } from 'react-native';
import { SPACING } from '../constants/theme';
import { getTopOverlayPath, OverlayPathContext } from '../stores/overlays';

// Room for the hint or error below the input.
const BOTTOM_MARGIN = SPACING.xl;

/**
 * Returns the props that keep the focused input visible in a scroll view that shrinks above the keyboard.
 * Android and browsers do this themselves.
 */
export function useFocusedInputScroll(scrollRef) {
  const overlayPath = useContext(OverlayPathContext);
  const viewportRef = useRef({ offset: 0, height: Infinity });

  function scrollToFocusedInput() {
    const scrollView = scrollRef.current;
    const isCovered = overlayPath !== getTopOverlayPath();
    if (Platform.OS !== 'ios' || !scrollView || isCovered) return;
    const input = TextInput.State.currentlyFocusedInput();
    // measureLayout does not call back for an input outside this scroll view.
    input?.measureLayout(scrollView.getInnerViewRef(), (_left, top, _width, inputHeight) => {
      const { offset, height } = viewportRef.current;
      const minOffset = Math.min(top, top + inputHeight + BOTTOM_MARGIN - height);
      if (offset < minOffset) scrollView.scrollTo({ y: minOffset, animated: false });
    });
  }

  // iOS repeats this event when the focus moves to another input.
  const handleKeyboardShow = useEffectEvent(scrollToFocusedInput);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => handleKeyboardShow());
    return () => subscription.remove();
  }, []);

  return {
    scrollEventThrottle: 16,
    onScroll({ nativeEvent }) {
      viewportRef.current.offset = nativeEvent.contentOffset.y;
    },
    onLayout({ nativeEvent }) {
      viewportRef.current.height = nativeEvent.layout.height;
      scrollToFocusedInput();
    },
  };
}
