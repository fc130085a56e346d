// A selectable card: a full-width row, or a compact tile with `title` above `value`.
import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/theme';
import { playSelectionHaptic } from '../services/device/haptics';
import Card from './Card';
import Column from './Column';
import Icon from './Icon';
import IconTile from './IconTile';
import Text from './Text';

export default function OptionCard({
  title,
  hint,
  icon,
  value,
  layout = 'row',
  isSelected = false,
  onPress,
  style,
  ...cardProps
}) {
  const isTile = layout === 'tile';
  const align = isTile ? 'center' : 'start';

  function handlePress() {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Card
      variant={isSelected ? 'selected' : 'default'}
      role="radio"
      isChecked={isSelected}
      onPress={handlePress}
      gap={isTile ? 0 : 'gap'}
      style={[styles[layout], style]}
      {...cardProps}
    >
      {icon && <IconTile icon={icon} />}
      <Column gap={0} isFlexible={!isTile}>
        <Text
          variant={isTile ? 'caption' : 'bodyStrong'}
          tone={isTile ? 'secondary' : 'default'}
          align={align}
          isUserText
        >
          {title}
        </Text>
        {Boolean(hint) && (
          <Text variant={isTile ? 'small' : 'caption'} tone="secondary" align={align}>
            {hint}
          </Text>
        )}
      </Column>
      {Boolean(value) && (
        <Text variant="heading" weight="bold" align={align}>
          {value}
        </Text>
      )}
      {!isTile && (
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          tone={isSelected ? 'accent' : 'faint'}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.gap,
    paddingHorizontal: SPACING.sm,
  },
});
