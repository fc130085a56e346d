// Shown on an owner's screen until the account has a gym.
import { useTranslation } from 'react-i18next';
import { EmptyState, Notice } from '..';
import { useRoleSwitch } from '../../hooks/useRoleSwitch';

export default function CreateGymPrompt() {
  const { t } = useTranslation();
  const { switchRole, errorMessage } = useRoleSwitch();
  return (
    <>
      <Notice message={errorMessage} />
      <EmptyState
        icon="storefront-outline"
        title={t('accounts.createGym.title')}
        message={t('accounts.createGym.message')}
        action={{ label: t('accounts.createGym.action'), onPress: () => switchRole('owner') }}
      />
    </>
  );
}
