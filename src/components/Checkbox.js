// A check box whose label is part of the touch target.
import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/theme';
import Column from './Column';
import Field from './Field';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

export default function Checkbox({
  label,
  accessibilityLabel,
  hint,
  error,
  value,
  onChange,
  isDisabled,
  style,
}) {
  return (
    <Field error={error} style={style}>
      <Touchable
        role="checkbox"
        label={accessibilityLabel}
        isChecked={Boolean(value)}
        isDisabled={isDisabled}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <Icon name={value ? 'checkbox' : 'square-outline'} size={24} tone={value ? 'accent' : 'secondary'} />
        <Column gap={0} isFlexible>
          <Text>{label}</Text>
          {Boolean(hint) && (
            <Text variant="caption" tone="secondary">
              {hint}
            </Text>
          )}
        </Column>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap } });
