// The browser's own date or time input.
import { useState } from 'react';
import { dateSchema, timeSchema } from '../../functions/domain/schemas';
import { SPACING } from '../constants/theme';
import { usePalette, useTextStyle } from '../hooks/useTheme';
import Field from './Field';
import InputBox from './InputBox';

const VALUE_SCHEMAS = { date: dateSchema, time: timeSchema };

export default function DateTimeField({
  mode,
  value,
  onChange,
  minDate,
  maxDate,
  isClearable,
  ...fieldProps
}) {
  const palette = usePalette();
  const { fontFamily, fontSize } = useTextStyle('body');
  // A half-typed value, such as the year 0020, stays in the draft and never reaches `onChange`.
  const [draft, setDraft] = useState(null);
  const [isFocused, setIsFocused] = useState(false);

  function handleChange({ target }) {
    const isComplete = VALUE_SCHEMAS[mode].safeParse(target.value).success;
    setDraft(isComplete ? null : target.value);
    if (isComplete) onChange(target.value);
    else if (isClearable && target.value === '') onChange(null);
  }

  function handleBlur() {
    setDraft(null);
    setIsFocused(false);
  }

  const inputStyle = {
    flex: 1,
    width: 0,
    height: 48,
    paddingInline: `${SPACING.md}px ${SPACING.gap}px`,
    border: 'none',
    outline: 'none',
    background: 'none',
    color: value ? palette.text : palette.textFaint,
    colorScheme: palette.isDark ? 'dark' : 'light',
    fontFamily,
    fontSize,
  };

  return (
    <Field {...fieldProps}>
      <InputBox isFocused={isFocused} hasError={Boolean(fieldProps.error)}>
        <input
          type={mode}
          aria-label={fieldProps.label}
          aria-invalid={Boolean(fieldProps.error)}
          value={draft ?? value ?? ''}
          min={minDate}
          max={maxDate}
          onChange={handleChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={inputStyle}
        />
      </InputBox>
    </Field>
  );
}
