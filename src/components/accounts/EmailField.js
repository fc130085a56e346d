// A text field set up for an account's email address.
import { useTranslation } from 'react-i18next';
import { TextField } from '..';

export default function EmailField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('accounts.fields.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
