// A low-emphasis action shown as coloured text.
import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

export default function TextLink({
  label,
  accessibilityLabel,
  icon,
  tone = 'accent',
  style,
  ...touchableProps
}) {
  return (
    <Touchable label={accessibilityLabel} style={[styles.link, style]} {...touchableProps}>
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ link: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs } });
