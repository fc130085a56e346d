// Sign-in and sign-up, on the Welcome screen and in place of any screen that needs an account.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, QueryState, Screen, SegmentedControl, Text } from '..';
import { useLiveDocument } from '../../hooks/useLiveQuery';
import { getProfileQuery } from '../../services/backend/accounts';
import { useSession } from '../../stores/session';
import Logo from '../Logo';
import SignInForm from './SignInForm';
import SignUpForm from './SignUpForm';

export default function WelcomeView({ isRequired = false, children }) {
  const { t } = useTranslation();
  const userId = useSession((state) => state.userId);
  const profile = useLiveDocument(userId ? getProfileQuery(userId) : null);
  const [mode, setMode] = useState('signIn');
  const needsProfile = Boolean(userId) && profile.status === 'empty';

  function renderForm() {
    if (mode === 'signUp' || needsProfile) return <SignUpForm />;
    return userId ? <QueryState query={profile} /> : <SignInForm />;
  }

  return (
    <Screen width="narrow" hasBack={isRequired}>
      <Column align="center" gap="sm">
        <Logo size={72} />
        <Text variant="headline" align="center" isHeading>
          {isRequired ? t('accounts.welcome.requiredTitle') : t('common.appName')}
        </Text>
        <Text tone="secondary" align="center">
          {t('accounts.welcome.tagline')}
        </Text>
      </Column>
      {!userId && (
        <SegmentedControl
          label={t('accounts.welcome.modeLabel')}
          options={[
            { value: 'signIn', label: t('accounts.signIn') },
            { value: 'signUp', label: t('accounts.createAccount') },
          ]}
          value={mode}
          onChange={setMode}
        />
      )}
      {renderForm()}
      {!userId && children}
    </Screen>
  );
}
