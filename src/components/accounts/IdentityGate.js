// Renders `children` after the user has signed in again, which sensitive changes require.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField, Text } from '..';
import { signInSchema } from '../../../functions/domain/accounts/profile';
import { signInWithPhoneCode } from '../../services/backend/accounts';
import { useSession } from '../../stores/session';
import ActionForm from './ActionForm';
import PasswordField from './PasswordField';
import PhoneCodeForm from './PhoneCodeForm';

const currentPasswordSchema = signInSchema.pick({ password: true });

export default function IdentityGate({ children }) {
  const { t } = useTranslation();
  const { email, phone } = useSession((state) => state.profile);
  const [isConfirmed, setIsConfirmed] = useState(false);
  const confirmIdentity = () => setIsConfirmed(true);
  if (isConfirmed) return children;

  return (
    <>
      <Text tone="secondary">{t('accounts.identity.message')}</Text>
      {email ? (
        <ActionForm
          schema={currentPasswordSchema}
          defaultValues={{ password: '' }}
          action={(backend, values) => backend.auth.confirmPassword(values)}
          submitLabel={t('accounts.identity.confirm')}
          onDone={confirmIdentity}
        >
          {(formProps) => (
            <FormField
              {...formProps}
              name="password"
              as={PasswordField}
              label={t('accounts.fields.currentPassword')}
            />
          )}
        </ActionForm>
      ) : (
        <PhoneCodeForm
          knownPhone={phone}
          submitLabel={t('accounts.identity.confirm')}
          verifyCode={signInWithPhoneCode}
          onVerified={confirmIdentity}
        />
      )}
    </>
  );
}
