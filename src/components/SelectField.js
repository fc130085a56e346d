// A labelled input that opens a SelectSheet.
import { useState } from 'react';
import Field from './Field';
import InputBox from './InputBox';
import InputButton from './InputButton';
import SelectSheet from './SelectSheet';

export default function SelectField({ options, value, onChange, isDisabled, ...fieldProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const { label, error } = fieldProps;

  return (
    <Field {...fieldProps}>
      <InputBox isFocused={isOpen} hasError={Boolean(error)} isDisabled={isDisabled}>
        <InputButton
          label={label}
          valueText={options.find((option) => option.value === value)?.label}
          icon="chevron-down"
          isDisabled={isDisabled}
          onPress={() => setIsOpen(true)}
        />
      </InputBox>
      <SelectSheet
        isVisible={isOpen}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </Field>
  );
}
