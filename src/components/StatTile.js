// One figure with its label. Tiles share a row equally.
import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/theme';
import Card from './Card';
import Icon from './Icon';
import Text from './Text';

// A third of a 360-point screen fits about 6 characters at title size and 9 at heading size.
function getValueVariant(value) {
  const { length } = String(value);
  if (length <= 6) return 'title';
  return length <= 9 ? 'heading' : 'label';
}

export default function StatTile({
  icon,
  tone = 'accent',
  value,
  valueTone,
  label,
  isSelected,
  onPress,
  style,
}) {
  return (
    <Card
      variant={isSelected ? 'selected' : 'default'}
      gap={0}
      isSelected={isSelected}
      onPress={onPress}
      style={[styles.tile, style]}
    >
      {icon && <Icon name={icon} size={22} tone={tone} />}
      <Text
        variant={getValueVariant(value)}
        weight="bold"
        tone={valueTone}
        align="center"
        style={styles.value}
      >
        {value}
      </Text>
      <Text
        variant="caption"
        tone="secondary"
        align="center"
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', paddingVertical: SPACING.gap, paddingHorizontal: 2 },
  value: { lineHeight: 32 },
  label: { maxWidth: '100%' },
});
