// The text of a reminder or outreach, with chips that insert a placeholder at the cursor.
import { useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, Column, TextField } from '..';
import {
  insertPlaceholder,
  MAX_TEMPLATE_LENGTH,
  PLACEHOLDERS,
} from '../../../functions/domain/reminders/template';

export default function TemplateField({ ref, value, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  const inputRef = useRef(null);
  const selectionRef = useRef(null);
  // The selection is controlled only right after an insertion, because Android's keyboard stutters otherwise.
  const [forcedSelection, setForcedSelection] = useState();

  useImperativeHandle(ref, () => inputRef.current);

  function handleSelectionChange({ nativeEvent }) {
    selectionRef.current = nativeEvent.selection;
    setForcedSelection(undefined);
  }

  function insertAtCursor(placeholder) {
    const selection = selectionRef.current ?? { start: value.length, end: value.length };
    const { template, cursorIndex } = insertPlaceholder(value, placeholder, selection);
    inputRef.current.focus();
    onChange(template);
    selectionRef.current = { start: cursorIndex, end: cursorIndex };
    setForcedSelection(selectionRef.current);
  }

  return (
    <Column gap="xs">
      <TextField
        {...fieldProps}
        ref={inputRef}
        multiline
        label={t('reminders.template.label')}
        hint={t('reminders.template.length', { length: value.length, max: MAX_TEMPLATE_LENGTH })}
        value={value}
        selection={forcedSelection}
        onChange={onChange}
        onSelectionChange={handleSelectionChange}
      />
      <ChipRow isWrapping>
        {PLACEHOLDERS.map((placeholder) => (
          <Chip
            key={placeholder}
            icon="add"
            label={t(`reminders.placeholders.${placeholder}.label`)}
            accessibilityLabel={t(`reminders.placeholders.${placeholder}.action`)}
            onPress={() => insertAtCursor(placeholder)}
          />
        ))}
      </ChipRow>
    </Column>
  );
}
