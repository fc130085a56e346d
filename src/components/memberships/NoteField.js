// The owner's private reason for an operation, kept in the customer's history.
import { useTranslation } from 'react-i18next';
import { FormField } from '..';

export default function NoteField({ control }) {
  const { t } = useTranslation();
  return (
    <FormField
      control={control}
      name="note"
      label={t('memberships.note.label')}
      placeholder={t('memberships.note.placeholder')}
    />
  );
}
