// Creates an account and its profile. A signed-in account without a profile is asked only for the profile.
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Column, FormField, OptionCard, SelectField, SubmitButton } from '..';
import { newProfileSchema, signUpSchema } from '../../../functions/domain/accounts/profile';
import { LANGUAGE_OPTIONS } from '../../constants/languageOptions';
import { useAction } from '../../hooks/useAction';
import { useFormSubscription } from '../../hooks/useFormSubscription';
import { useSessionQueries } from '../../hooks/useSessionQueries';
import { useZodForm } from '../../hooks/useZodForm';
import { useServices } from '../../services/ServicesContext';
import { usePreferences } from '../../stores/preferences';
import { useSession } from '../../stores/session';
import EmailField from './EmailField';
import PasswordField from './PasswordField';

const ROLE_ICONS = { member: 'compass-outline', owner: 'storefront-outline' };

export default function SignUpForm({ asksForRole, initialValues, onChange }) {
  const { t } = useTranslation();
  const { backend } = useServices();
  const profileQuery = useSessionQueries().profile;
  const hasAccount = useSession((state) => state.userId !== null);
  const { language, setLanguage } = usePreferences();
  const form = useZodForm((hasAccount ? newProfileSchema : signUpSchema).omit({ language: true }), {
    defaultValues: { role: 'member', displayName: '', ...initialValues },
  });
  useFormSubscription(form, onChange);
  const signUp = useAction(async (_backend, { email, password, displayName, role }) => {
    if (!hasAccount) await backend.auth.createAccount({ email, password });
    await backend.callEndpoint('createProfile', { displayName, role, language });
    // The listener opened concurrently with this write. One that opens after it is certain to report it.
    profileQuery.retry();
  });
  const submitForm = form.handleSubmit((values) => signUp.run(values));
  const isCreatingAccount = signUp.isBusy && form.getValues('email') !== '';
  const asksForCredentials = !hasAccount || isCreatingAccount;

  const renderRoles = ({ field }) => (
    <Column gap="sm" role="radiogroup" aria-label={t('accounts.fields.role')}>
      {Object.entries(ROLE_ICONS).map(([role, icon]) => (
        <OptionCard
          key={role}
          icon={icon}
          title={t(`accounts.roles.${role}.choice`)}
          hint={t(`accounts.roles.${role}.hint`)}
          isSelected={field.value === role}
          onPress={() => field.onChange(role)}
        />
      ))}
    </Column>
  );

  return (
    <Column>
      {asksForRole && <Controller control={form.control} name="role" render={renderRoles} />}
      <FormField
        control={form.control}
        name="displayName"
        label={t('accounts.fields.displayName')}
        autoComplete="name"
        autoCapitalize="words"
      />
      {asksForCredentials && (
        <>
          <FormField control={form.control} name="email" as={EmailField} />
          <FormField
            control={form.control}
            name="password"
            as={PasswordField}
            isNew
            onSubmitEditing={submitForm}
          />
        </>
      )}
      <SelectField
        label={t('accounts.fields.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={setLanguage}
      />
      <SubmitButton action={signUp} label={t('accounts.createAccount')} onPress={submitForm} />
      {!asksForCredentials && (
        <Button label={t('accounts.signOut')} variant="grey" onPress={backend.auth.signOut} />
      )}
    </Column>
  );
}
