// Sign-in by email and password, with the way to reset the password.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, FormField, SubmitButton, TextLink } from '..';
import { signInSchema } from '../../../functions/domain/accounts/profile';
import { useAction } from '../../hooks/useAction';
import { useFormSubscription } from '../../hooks/useFormSubscription';
import { useZodForm } from '../../hooks/useZodForm';
import EmailField from './EmailField';
import PasswordField from './PasswordField';
import PasswordResetSheet from './PasswordResetSheet';

export default function SignInForm({ initialValues: { email, password }, onChange }) {
  const { t } = useTranslation();
  const form = useZodForm(signInSchema, { defaultValues: { email, password } });
  useFormSubscription(form, onChange);
  const signIn = useAction((backend, credentials) => backend.auth.signInWithPassword(credentials));
  const [isResetOpen, setIsResetOpen] = useState(false);
  const submitForm = form.handleSubmit((credentials) => signIn.run(credentials));

  return (
    <Column>
      <FormField
        control={form.control}
        name="email"
        as={EmailField}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField control={form.control} name="password" as={PasswordField} onSubmitEditing={submitForm} />
      <TextLink label={t('accounts.reset.link')} onPress={() => setIsResetOpen(true)} />
      <SubmitButton action={signIn} label={t('accounts.signIn')} onPress={submitForm} />
      {isResetOpen && (
        <PasswordResetSheet email={form.getValues('email')} onClose={() => setIsResetOpen(false)} />
      )}
    </Column>
  );
}
