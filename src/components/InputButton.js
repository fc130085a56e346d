// The content of an input that opens a picker: the chosen value, or a placeholder, and an icon.
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { RADII, SPACING } from '../constants/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

export default function InputButton({ label, valueText, icon, onPress, isDisabled }) {
  const { t } = useTranslation();
  const text = valueText ?? t('kit.choose');

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable
      label={t('kit.fieldValue', { label, value: text })}
      isDisabled={isDisabled}
      onPress={handlePress}
      style={styles.button}
    >
      <Text tone={valueText ? 'default' : 'faint'} isUserText style={styles.text}>
        {text}
      </Text>
      <Icon name={icon} size={18} tone="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.md,
  },
  text: { flex: 1 },
});
