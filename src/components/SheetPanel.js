// The visible part of a Sheet: scrim, title bar, body and pinned footer, kept above the keyboard.
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '../constants/theme';
import { useEntryAnimation } from '../hooks/useEntryAnimation';
import { useFocusedInputScroll } from '../hooks/useFocusedInputScroll';
import { useIsWide } from '../hooks/useIsWide';
import { useScrollOverflow } from '../hooks/useScrollOverflow';
import { useStyles } from '../hooks/useTheme';
import Column from './Column';
import DoubleTapGuard from './DoubleTapGuard';
import IconButton from './IconButton';
import { KeyboardAvoidingView } from './keyboardViews';
import Row from './Row';
import Text from './Text';
import TextLink from './TextLink';

/** `isTall` fixes the height, for content that changes size or is a virtualised list. */
export default function SheetPanel({
  title,
  subtitle,
  action,
  footer,
  isScrollable = true,
  isTall = false,
  onClose,
  style,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const entryStyle = useEntryAnimation(SPACING.xxl);
  const overflow = useScrollOverflow(SPACING.md);
  const shapeStyle = isWide ? styles.dialog : { paddingBottom: insets.bottom };
  const scrollRef = useRef(null);
  const inputScrollProps = useFocusedInputScroll(scrollRef);
  // The keyboard may cover the padding that clears the home indicator.
  const keyboardOffset = isWide ? 0 : -insets.bottom;

  function handleViewportLayout(event) {
    overflow.onLayout(event);
    inputScrollProps.onLayout(event);
  }

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={keyboardOffset} style={styles.scrim}>
      <View style={[styles.frame, isWide && styles.centered, { paddingTop: insets.top + SPACING.lg }]}>
        <Animated.View style={[styles.panel, shapeStyle, isTall && styles.tall, entryStyle]}>
          <Row gap="gap" style={styles.header}>
            <Column gap={0} isFlexible>
              <Text variant="title" isHeading numberOfLines={3} style={styles.title}>
                {title}
              </Text>
              {Boolean(subtitle) && (
                <Text variant="caption" tone="secondary">
                  {subtitle}
                </Text>
              )}
            </Column>
            {action && <TextLink {...action} />}
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          {isScrollable ? (
            <ScrollView
              ref={scrollRef}
              {...inputScrollProps}
              alwaysBounceVertical={false}
              onLayout={handleViewportLayout}
              onContentSizeChange={overflow.onContentSizeChange}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, style]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.fixedContent, style]}>{children}</View>
          )}
          {footer && (
            <View style={[styles.footer, overflow.isOverflowing && styles.footerOverContent]}>{footer}</View>
          )}
        </Animated.View>
        {/* After the panel in focus order and behind it on screen. The close button is its accessible twin. */}
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <DoubleTapGuard />
      </View>
    </KeyboardAvoidingView>
  );
}

const createStyles = (palette) => ({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', overflow: 'hidden' },
  centered: { justifyContent: 'center', paddingBottom: SPACING.lg },
  panel: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    borderTopStartRadius: RADII.xl,
    borderTopEndRadius: RADII.xl,
    backgroundColor: palette.sheet,
  },
  dialog: { padding: SPACING.sm, borderRadius: RADII.xl, borderWidth: 1, borderColor: palette.lineStrong },
  tall: { height: 720 },
  header: { padding: SPACING.md, paddingBottom: SPACING.gap },
  title: { fontSize: 22 },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  fixedContent: { flexGrow: 1, flexShrink: 1, gap: SPACING.sm },
  footer: {
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingTop: SPACING.gap,
    borderTopWidth: 1,
    borderColor: 'transparent',
  },
  footerOverContent: { borderColor: palette.divider },
});
