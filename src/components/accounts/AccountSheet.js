// Changes one detail of the account: 'displayName', 'email', 'phone' or 'password'.
import { useTranslation } from 'react-i18next';
import { FormField, Sheet, showToast } from '..';
import { signUpSchema } from '../../../functions/domain/accounts/profile';
import { linkEmail, renameProfile } from '../../services/backend/accounts';
import ActionForm from './ActionForm';
import EmailField from './EmailField';
import IdentityGate from './IdentityGate';
import PasswordField from './PasswordField';
import PhoneCodeForm from './PhoneCodeForm';

export default function AccountSheet({ detail, profile, onClose }) {
  const { t } = useTranslation();

  function finishChange() {
    showToast(t('accounts.profile.saved'));
    onClose();
  }

  const sharedProps = {
    defaultValues: { displayName: profile.displayName, email: '', password: '' },
    submitLabel: t('common.save'),
    onDone: finishChange,
  };

  const forms = {
    displayName: (
      <ActionForm
        {...sharedProps}
        schema={signUpSchema.pick({ displayName: true })}
        action={(backend, { displayName }) => renameProfile(backend, { userId: profile.id, displayName })}
      >
        {(formProps) => (
          <FormField
            {...formProps}
            name="displayName"
            label={t('accounts.fields.displayName')}
            isLabelHidden
            autoComplete="name"
            autoCapitalize="words"
          />
        )}
      </ActionForm>
    ),
    email: (
      <ActionForm
        {...sharedProps}
        schema={signUpSchema.pick({ email: true, password: true })}
        action={linkEmail}
      >
        {(formProps) => (
          <>
            <FormField {...formProps} name="email" as={EmailField} />
            <FormField {...formProps} name="password" as={PasswordField} isNew />
          </>
        )}
      </ActionForm>
    ),
    password: (
      <ActionForm
        {...sharedProps}
        schema={signUpSchema.pick({ password: true })}
        action={(backend, values) => backend.auth.changePassword(values)}
      >
        {(formProps) => (
          <FormField
            {...formProps}
            name="password"
            as={PasswordField}
            label={t('accounts.fields.newPassword')}
            isNew
          />
        )}
      </ActionForm>
    ),
    phone: <PhoneCodeForm submitLabel={t('common.save')} verifyCode="linkPhone" onVerified={finishChange} />,
  };

  return (
    <Sheet title={t(`accounts.fields.${detail}`)} onClose={onClose}>
      {detail === 'displayName' ? forms.displayName : <IdentityGate>{forms[detail]}</IdentityGate>}
    </Sheet>
  );
}
