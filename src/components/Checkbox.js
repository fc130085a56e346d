// A check box whose label is part of the touch target.
import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

export default function Checkbox({ label, accessibilityLabel, value, onChange }) {
  return (
    <Touchable
      role="checkbox"
      label={accessibilityLabel}
      isChecked={Boolean(value)}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Icon name={value ? 'checkbox' : 'square-outline'} size={24} tone={value ? 'accent' : 'secondary'} />
      <Text>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap } });
