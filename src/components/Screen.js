// The frame of every page: safe area, header, offline strip, keyboard handling, entry motion and footer.
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useRef, useState } from 'react';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_WIDTHS, SPACING } from '../constants/theme';
import { useEntryAnimation } from '../hooks/useEntryAnimation';
import { useFocusedInputScroll } from '../hooks/useFocusedInputScroll';
import { useIsWide } from '../hooks/useIsWide';
import { useScrollOverflow } from '../hooks/useScrollOverflow';
import { useStyles } from '../hooks/useTheme';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from './keyboardViews';
import OfflineBanner from './OfflineBanner';
import ScreenHeader from './ScreenHeader';

/** `header` replaces the standard bar (null removes it); other props are ScreenHeader's. */
export default function Screen({
  header,
  footer,
  width = 'regular',
  isScrollable = true,
  isPadded = isScrollable,
  isEdgeToEdge = false,
  scrollRef,
  style,
  children,
  ...headerProps
}) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const entryStyle = useEntryAnimation(SPACING.gap);
  const isWide = useIsWide();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined && !isWide;
  const ownScrollRef = useRef(null);
  const inputScrollProps = useFocusedInputScroll(scrollRef ?? ownScrollRef);
  const overflow = useScrollOverflow(SPACING.lg);
  // A screen that does not scroll holds a list that does.
  const isFooterOverContent = !isScrollable || overflow.isOverflowing;

  // Never reset: a KeyboardAvoidingView that is disabled while the keyboard is open keeps its padding.
  const [shrinksForKeyboard, setShrinksForKeyboard] = useState(false);
  if (!shrinksForKeyboard && (footer || !isScrollable)) setShrinksForKeyboard(true);
  const insetStyle = {
    paddingTop: isEdgeToEdge ? 0 : insets.top,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };
  const columnStyle = [styles.column, { maxWidth: CONTENT_WIDTHS[width] }];
  const contentStyle = [columnStyle, isPadded && styles.padded, style];

  return (
    <View style={[styles.page, insetStyle]}>
      <KeyboardAvoidingView behavior="padding" enabled={shrinksForKeyboard} style={styles.fill}>
        <View style={columnStyle}>
          {header === undefined ? <ScreenHeader {...headerProps} /> : header}
          <OfflineBanner style={isEdgeToEdge && !header && { marginTop: insets.top + SPACING.xs }} />
        </View>
        <Animated.View onLayout={overflow.onLayout} style={[styles.fill, entryStyle]}>
          {isScrollable ? (
            <KeyboardAwareScrollView
              ref={scrollRef ?? ownScrollRef}
              enabled={!shrinksForKeyboard}
              bottomOffset={SPACING.xxl}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.grow}
              // A page of text alone has no other control from which the arrow keys could scroll it.
              tabIndex={overflow.isOverflowing ? 0 : undefined}
              onContentSizeChange={overflow.onContentSizeChange}
              {...(shrinksForKeyboard && inputScrollProps)}
            >
              <View style={[styles.grow, contentStyle]}>{children}</View>
            </KeyboardAwareScrollView>
          ) : (
            <View style={[styles.fill, contentStyle]}>{children}</View>
          )}
        </Animated.View>
        {footer && (
          <View style={[styles.footerEdge, isFooterOverContent && styles.visibleEdge]}>
            <View style={[columnStyle, styles.footer]}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const createStyles = (palette) => ({
  page: { flex: 1, overflow: 'hidden', backgroundColor: palette.page },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column: { width: '100%', alignSelf: 'center' },
  padded: {
    gap: SPACING.gap,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
    paddingHorizontal: SPACING.md,
  },
  footerEdge: { borderTopWidth: 1, borderColor: 'transparent' },
  visibleEdge: { borderColor: palette.divider },
  footer: { gap: SPACING.sm, paddingVertical: SPACING.gap, paddingHorizontal: SPACING.md },
});
