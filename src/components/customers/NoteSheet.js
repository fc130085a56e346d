// Adds a dated note to a customer's history.
import { useTranslation } from 'react-i18next';
import { Button, FormField, Notice, Sheet } from '..';
import { noteSchema } from '../../../functions/domain/customers/details';
import { useAction } from '../../hooks/useAction';
import { useZodForm } from '../../hooks/useZodForm';

export default function NoteSheet({ customer, onClose }) {
  const { t } = useTranslation();
  const action = useAction('addCustomerNote');
  const form = useZodForm(noteSchema, { defaultValues: { note: '' } });

  async function saveNote({ note }) {
    const { ok } = await action.run({ gymId: customer.gymId, customerId: customer.id, note });
    if (ok) onClose();
  }

  return (
    <Sheet
      title={t('customers.note.add')}
      subtitle={customer.name}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          size="large"
          label={t('common.save')}
          isBusy={action.isBusy}
          onPress={form.handleSubmit(saveNote)}
        />
      }
    >
      <FormField
        control={form.control}
        name="note"
        label={t('customers.note.label')}
        hint={t('customers.note.hint')}
        multiline
        autoFocus
      />
      <Notice message={action.errorMessage} />
    </Sheet>
  );
}
