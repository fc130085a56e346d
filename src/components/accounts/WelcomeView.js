// Sign-in and sign-up, on the Welcome screen and in place of any screen that needs an account.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, QueryState, Screen, SegmentedControl, Text } from '..';
import { SPACING } from '../../constants/theme';
import { useCapabilities } from '../../hooks/useCapabilities';
import { useSessionQueries } from '../../hooks/useSessionQueries';
import { signInWithPhoneCode } from '../../services/backend/accounts';
import { useSession } from '../../stores/session';
import Logo from '../Logo';
import PhoneCodeForm from './PhoneCodeForm';
import SignInForm from './SignInForm';
import SignUpForm from './SignUpForm';

const MEMBER_ROUTE_NAMES = ['SaveGym', 'Thread', 'Checkout', 'Claim'];
const NO_CREDENTIALS = { email: '', password: '' };

/** `targetRouteName` is the screen that opens after sign-in. */
export default function WelcomeView({ isRequired = false, targetRouteName, children }) {
  const { t } = useTranslation();
  const userId = useSession((state) => state.userId);
  const { profile } = useSessionQueries();
  const { phoneCountries } = useCapabilities();
  const [mode, setMode] = useState('signIn');
  // What was typed in one form carries over to the other.
  const [typedValues, setTypedValues] = useState(NO_CREDENTIALS);
  const formProps = { initialValues: userId ? NO_CREDENTIALS : typedValues, onChange: setTypedValues };
  const needsProfile = Boolean(userId) && profile.status === 'empty';
  const isMemberRoute = MEMBER_ROUTE_NAMES.includes(targetRouteName);

  function renderForm() {
    if (mode === 'signUp' || needsProfile) return <SignUpForm asksForRole={!isMemberRoute} {...formProps} />;
    if (userId) return <QueryState query={profile} />;
    return mode === 'phone' ? (
      <PhoneCodeForm submitLabel={t('accounts.signIn')} verifyCode={signInWithPhoneCode} />
    ) : (
      <SignInForm {...formProps} />
    );
  }

  return (
    <Screen width="narrow" hasBack={isRequired}>
      <Column align="center" gap="sm" style={{ marginBottom: SPACING.gap }}>
        <Logo size={72} />
        <Text variant="headline" align="center" isHeading>
          {isRequired && !userId ? t('accounts.welcome.requiredTitle') : t('common.appName')}
        </Text>
        <Text tone="secondary" align="center">
          {isMemberRoute ? t(`accounts.signInPrompts.${targetRouteName}`) : t('accounts.welcome.tagline')}
        </Text>
      </Column>
      {!userId && mode !== 'phone' && (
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
      {!userId && phoneCountries.length > 0 && (
        <Button
          variant="outlined"
          size="large"
          icon={mode === 'phone' ? 'mail-outline' : 'call-outline'}
          label={mode === 'phone' ? t('accounts.welcome.useEmail') : t('accounts.welcome.usePhone')}
          onPress={() => setMode(mode === 'phone' ? 'signIn' : 'phone')}
        />
      )}
      {!userId && children}
    </Screen>
  );
}
