// A labelled text input. `onChange` receives the text; `prefix` and `suffix` are strings or elements.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { SPACING } from '../constants/theme';
import { useAutoFocus } from '../hooks/useAutoFocus';
import { useDirection, usePalette, useStyles, useTextStyle } from '../hooks/useTheme';
import Field from './Field';
import IconButton from './IconButton';
import InputBox from './InputBox';
import Text from './Text';

function renderAffix(affix, style) {
  if (typeof affix !== 'string') return affix;
  return (
    <Text tone="secondary" style={style}>
      {affix}
    </Text>
  );
}

export default function TextField({
  ref,
  label,
  isLabelHidden,
  value,
  onChange,
  onBlur,
  error,
  hint,
  prefix,
  suffix,
  autoFocus = false,
  multiline = false,
  secureTextEntry = false,
  style,
  inputStyle,
  ...inputProps
}) {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles(createStyles);
  const { fontFamily, fontSize, lineHeight } = useTextStyle('body');
  const direction = useDirection();
  // Unlike Text, TextInput does not mirror its alignment.
  const textAlign = direction === 'rtl' ? 'right' : 'left';
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const focusProps = useAutoFocus(ref, autoFocus);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field label={label} isLabelHidden={isLabelHidden} error={error} hint={hint} style={style}>
      <InputBox isFocused={isFocused} hasError={Boolean(error)}>
        {renderAffix(prefix, styles.prefix)}
        <TextInput
          {...focusProps}
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error || hint}
          value={String(value ?? '')}
          // Typed text sets its own direction, and the placeholder has the interface's.
          dir={value ? undefined : direction}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          multiline={multiline}
          secureTextEntry={secureTextEntry && !isRevealed}
          placeholderTextColor={palette.textFaint}
          cursorColor={palette.accentText}
          keyboardAppearance={palette.isDark ? 'dark' : 'light'}
          style={[
            styles.input,
            { fontFamily, fontSize, textAlign },
            multiline && styles.multiline,
            // The Arabic typeface's own line height is over twice its size.
            multiline && direction === 'rtl' && { lineHeight },
            inputProps.inputMode === 'tel' && styles.leftToRight,
            prefix && styles.afterPrefix,
            inputStyle,
          ]}
          {...inputProps}
        />
        {renderAffix(suffix, styles.suffix)}
        {secureTextEntry && (
          <IconButton
            variant="plain"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? t('kit.hideCharacters') : t('kit.showCharacters')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </InputBox>
    </Field>
  );
}

const createStyles = (palette) => ({
  // The box's border shows focus, in place of the browser's outline.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingVertical: SPACING.xs,
    paddingStart: SPACING.md,
    paddingEnd: SPACING.gap,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, maxHeight: 220, paddingVertical: SPACING.gap, textAlignVertical: 'top' },
  leftToRight: { writingDirection: 'ltr' },
  afterPrefix: { paddingStart: SPACING.sm },
  prefix: { flexShrink: 0, marginStart: SPACING.md },
  suffix: { flexShrink: 0, marginEnd: SPACING.md },
});
