// A row of a list or menu. `value` and `badge` share the title's line and leave the hint its full width;
// `trailing` is static content beside both lines; `control` is a button of its own beside the row.
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import Icon from './Icon';
import IconTile from './IconTile';
import Row from './Row';
import SelectionMark from './SelectionMark';
import Text from './Text';
import Touchable from './Touchable';

export default function ListRow({
  title,
  hint,
  icon,
  tone = 'accent',
  leading,
  value,
  badge,
  trailing,
  control,
  onPress,
  hasChevron = Boolean(onPress) && !trailing && !control && !value && !badge,
  isSelected,
  isUserText = false,
  maxLines,
  style,
  ...touchableProps
}) {
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.texts}>
        <Row justify="space-between" align="flex-start">
          <Text variant="bodyStrong" isUserText={isUserText} numberOfLines={maxLines}>
            {title}
          </Text>
          {Boolean(value) && (
            <Text variant="bodyStrong" align="end" style={styles.titleEnd}>
              {value}
            </Text>
          )}
          {badge && <View style={styles.titleEnd}>{badge}</View>}
        </Row>
        {Boolean(hint) && (
          <Text variant="caption" tone="secondary" numberOfLines={maxLines}>
            {hint}
          </Text>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} tone="faint" />}
    </>
  );

  return (
    <View style={[styles.row, style]}>
      {isSelected && <SelectionMark />}
      {onPress ? (
        <Touchable onPress={onPress} isSelected={isSelected} style={styles.content} {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {control && <View style={styles.control}>{control}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: 56,
    paddingVertical: SPACING.gap,
    paddingHorizontal: SPACING.md,
  },
  texts: { flex: 1 },
  titleEnd: { flexShrink: 0, maxWidth: '55%' },
  control: { paddingEnd: SPACING.md },
});
