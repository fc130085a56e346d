// Sends the email with which a password is reset.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FormField, Notice, Sheet, Text } from '..';
import { signInSchema } from '../../../functions/domain/accounts/profile';
import { useAction } from '../../hooks/useAction';
import { useZodForm } from '../../hooks/useZodForm';
import EmailField from './EmailField';

const resetSchema = signInSchema.pick({ email: true });

export default function PasswordResetSheet({ email, onClose }) {
  const { t, i18n } = useTranslation();
  const form = useZodForm(resetSchema, { defaultValues: { email } });
  const sendReset = useAction((backend, input) => backend.auth.sendPasswordReset(input));
  const [recipient, setRecipient] = useState(null);
  const submitForm = form.handleSubmit(async (values) => {
    const { ok } = await sendReset.run({ ...values, language: i18n.language });
    if (ok) setRecipient(values.email);
  });

  const footer = recipient ? (
    <Button label={t('common.done')} size="large" onPress={onClose} />
  ) : (
    <Button label={t('accounts.reset.send')} size="large" isBusy={sendReset.isBusy} onPress={submitForm} />
  );
  return (
    <Sheet title={t('accounts.reset.title')} onClose={onClose} footer={footer}>
      {recipient ? (
        <Notice tone="success" message={t('accounts.reset.sent', { email: recipient })} />
      ) : (
        <>
          <Text tone="secondary">{t('accounts.reset.explanation')}</Text>
          <FormField control={form.control} name="email" as={EmailField} onSubmitEditing={submitForm} />
          <Notice message={sendReset.errorMessage} />
        </>
      )}
    </Sheet>
  );
}
