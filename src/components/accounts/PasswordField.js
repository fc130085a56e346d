// A password input that password managers recognize as the current or a new password.
import { useTranslation } from 'react-i18next';
import { TextField } from '..';
import { MIN_PASSWORD_LENGTH } from '../../../functions/domain/accounts/profile';

export default function PasswordField({ isNew = false, ...fieldProps }) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('accounts.fields.password')}
      hint={isNew ? t('errors.text_too_short', { min: MIN_PASSWORD_LENGTH }) : undefined}
      secureTextEntry
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      {...fieldProps}
    />
  );
}
