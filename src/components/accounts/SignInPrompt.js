// What a guest sees on a tab that needs an account.
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '..';
import { getTabRole, TAB_ICONS } from '../../constants/tabs';
import { useOpenScreen } from '../../hooks/useOpenScreen';

export default function SignInPrompt({ tabName }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const promptName = getTabRole(tabName) === 'owner' ? 'owner' : tabName;
  return (
    <Screen title={t(`common.tabs.${tabName}`)}>
      <EmptyState
        icon={`${TAB_ICONS[tabName]}-outline`}
        title={t('accounts.welcome.requiredTitle')}
        message={t(`accounts.signInPrompts.${promptName}`)}
        action={{ label: t('accounts.signIn'), onPress: () => openScreen('Welcome') }}
      />
    </Screen>
  );
}
