// An inline error, warning or note. It renders nothing without a `message`; `isPlain` omits the box.
import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { RADII, SPACING, TONE_ICONS } from '../constants/theme';
import { usePalette } from '../hooks/useTheme';
import Column from './Column';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';
import TextLink from './TextLink';

export default function Notice({ message, title, tone = 'danger', icon, action, isPlain = false, style }) {
  const palette = usePalette();

  // VoiceOver ignores aria-live.
  useEffect(() => {
    if (Platform.OS === 'ios' && message && tone === 'danger')
      AccessibilityInfo.announceForAccessibility(message);
  }, [message, tone]);

  if (!message) return null;

  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      align="flex-start"
      style={[!isPlain && [styles.box, { backgroundColor: palette.tints[tone] }], style]}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} size={18} tone={tone} />
      <Column gap={2} align="flex-start" isFlexible>
        {Boolean(title) && (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        )}
        <Text variant="caption" tone={isPlain ? tone : 'default'} style={styles.message}>
          {message}
        </Text>
        {action && <TextLink {...action} tone={tone === 'neutral' ? 'accent' : tone} style={styles.link} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { padding: SPACING.gap, borderRadius: RADII.md },
  message: { alignSelf: 'stretch' },
  link: { marginTop: -SPACING.xs, marginBottom: -SPACING.gap },
});
