// A notification at the top edge: its first lines on arrival, or all of it with `notice.isExpanded`.
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, IconButton, Text, Touchable } from '..';
import { CONTENT_WIDTHS, RADII, SPACING } from '../../constants/theme';
import { useEntryAnimation } from '../../hooks/useEntryAnimation';
import { useStyles } from '../../hooks/useTheme';
import Logo from '../Logo';

export default function PushNoticeCard({ notice, onOpen, onDismiss }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const entryStyle = useEntryAnimation(-SPACING.md);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(notice.title);
  }, [notice]);

  return (
    <View style={[styles.anchor, { top: insets.top + SPACING.sm }]}>
      <Animated.View role="status" style={[styles.card, entryStyle]}>
        <Touchable onPress={notice.isExpanded ? onDismiss : onOpen} style={styles.content}>
          <Logo size={40} />
          <Column gap={0} isFlexible>
            <Text variant="label" isUserText numberOfLines={1}>
              {notice.title}
            </Text>
            <Text
              variant="caption"
              tone="secondary"
              isUserText
              numberOfLines={notice.isExpanded ? undefined : 2}
            >
              {notice.body}
            </Text>
          </Column>
        </Touchable>
        <IconButton variant="plain" icon="close" label={t('messaging.push.dismiss')} onPress={onDismiss} />
      </Animated.View>
    </View>
  );
}

const createStyles = (palette) => ({
  anchor: {
    position: 'absolute',
    start: SPACING.sm,
    end: SPACING.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: CONTENT_WIDTHS.narrow,
    borderRadius: RADII.xl,
    borderWidth: 1,
    borderColor: palette.lineStrong,
    backgroundColor: palette.card,
    boxShadow: palette.shadow,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    padding: SPACING.gap,
    paddingEnd: 0,
  },
});
