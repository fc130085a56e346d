import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Sheet, TextField } from '..';
import { translateError } from '../../i18n/translateError';
import { convertError } from '../../services/backend/convertError';
import { readTextSheets } from '../../utils/importReader/readSheets';

export default function PasteSheet({ onRead, onClose }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [error, setError] = useState(null);

  function readCells() {
    try {
      onRead(readTextSheets(text));
    } catch (failure) {
      setError(convertError(failure));
    }
  }

  return (
    <Sheet
      title={t('imports.choose.paste')}
      isDirty={text !== ''}
      onClose={onClose}
      footer={
        <>
          <Notice message={translateError(t, error)} />
          <Button
            label={t('common.continue')}
            size="large"
            isDisabled={text.trim() === ''}
            onPress={readCells}
          />
        </>
      }
    >
      <TextField
        label={t('imports.paste.label')}
        hint={t('imports.paste.hint')}
        value={text}
        onChange={setText}
        multiline
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
      />
    </Sheet>
  );
}
