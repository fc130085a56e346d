// A row of a list or menu. `trailing` is static content; `control` is a button of its own beside the row.
import { View } from 'react-native';
import { SPACING } from '../constants/theme';
import { useStyles } from '../hooks/useTheme';
import Icon from './Icon';
import IconTile from './IconTile';
import Text from './Text';
import Touchable from './Touchable';

export default function ListRow({
  title,
  hint,
  icon,
  tone = 'accent',
  leading,
  value,
  trailing,
  control,
  onPress,
  hasChevron = Boolean(onPress) && !trailing && !control && !value,
  isSelected,
  isUserText = false,
  maxLines,
  style,
  ...touchableProps
}) {
  const styles = useStyles(createStyles);
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.texts}>
        <Text variant="bodyStrong" isUserText={isUserText} numberOfLines={maxLines}>
          {title}
        </Text>
        {Boolean(hint) && (
          <Text variant="caption" tone="secondary" numberOfLines={maxLines}>
            {hint}
          </Text>
        )}
      </View>
      {Boolean(value) && (
        <Text variant="bodyStrong" align="end" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} tone="faint" />}
    </>
  );

  return (
    <View style={[styles.row, isSelected && styles.selected, style]}>
      {isSelected && <View style={styles.selectionBar} />}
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

const createStyles = (palette) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  selected: { backgroundColor: palette.surface },
  selectionBar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: 0,
    width: 3,
    backgroundColor: palette.accent,
  },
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
  value: { maxWidth: '45%' },
  control: { paddingEnd: SPACING.md },
});
