// The base of everything that can be pressed: role, label, state, minimum target and pressed feedback.
import { Platform, Pressable, StyleSheet } from 'react-native';
import { MIN_TARGET } from '../constants/theme';

const CHECKABLE_ROLES = ['checkbox', 'radio', 'switch'];

function getBrowserProps({ role, isSelected, isDisabled, onPress }) {
  // ARIA allows aria-selected on tabs only; a selected button is "pressed".
  const stateProps = role === 'button' ? { 'aria-pressed': isSelected } : {};
  if (role === 'tab') stateProps['aria-selected'] = isSelected;
  if (!CHECKABLE_ROLES.includes(role) || isDisabled) return stateProps;

  // react-native-web handles the space bar for buttons only.
  function handleKeyDown(event) {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress(event);
  }
  return { onKeyDown: handleKeyDown };
}

export default function Touchable({
  role = 'button',
  label,
  isDisabled = false,
  isSelected,
  isChecked,
  onPress,
  style,
  ...pressableProps
}) {
  const platformProps =
    Platform.OS === 'web'
      ? getBrowserProps({ role, isSelected, isDisabled, onPress })
      : { 'aria-selected': isSelected };

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.target,
        isDisabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
      {...platformProps}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  // The focus ring is drawn inside the bounds, where a scrolling parent cannot clip it.
  target: { minWidth: MIN_TARGET, minHeight: MIN_TARGET, outlineOffset: -2 },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
