// A brief message that hides itself: above the tab bar or keyboard, or at the top edge while a sheet is open.
import { useEffect } from 'react';
import { AccessibilityInfo, Animated } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_WIDTHS, RADII, SPACING, TAB_BAR_HEIGHT, TONE_ICONS } from '../constants/theme';
import { useEntryAnimation } from '../hooks/useEntryAnimation';
import { useStyles } from '../hooks/useTheme';
import { hideToast } from '../stores/feedback';
import Icon from './Icon';
import { KeyboardStickyView } from './keyboardViews';
import Row from './Row';
import Text from './Text';
import TextLink from './TextLink';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

export default function Toast({ toast, edge }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const entryStyle = useEntryAnimation(SPACING.md);
  const { message, tone, action } = toast;
  const offset = insets[edge] + SPACING.md + (edge === 'bottom' ? TAB_BAR_HEIGHT : 0);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function handleAction() {
    hideToast();
    action.onPress();
  }

  return (
    <KeyboardStickyView enabled={edge === 'bottom'} style={[styles.anchor, { [edge]: offset }]}>
      <Animated.View style={[styles.toast, entryStyle, { pointerEvents: action ? 'auto' : 'none' }]}>
        <Row role="status" style={styles.message}>
          <Icon name={TONE_ICONS[tone]} tone={tone} />
          <Text variant="caption">{message}</Text>
        </Row>
        {action && <TextLink label={action.label} onPress={handleAction} />}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const createStyles = (palette) => ({
  anchor: {
    position: 'absolute',
    start: SPACING.md,
    end: SPACING.md,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.md,
    maxWidth: CONTENT_WIDTHS.narrow,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.lg,
    borderWidth: 1,
    borderColor: palette.lineStrong,
    backgroundColor: palette.surface,
    boxShadow: palette.shadow,
  },
  message: { flexShrink: 1, paddingVertical: 14 },
});
