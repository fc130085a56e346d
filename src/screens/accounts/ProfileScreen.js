// The account, its role switch and the device's preferences.
import { useTranslation } from 'react-i18next';
import {
  askConfirmation,
  Button,
  Card,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  SectionHeader,
  SegmentedControl,
  Text,
} from '../../components';
import AccountSection from '../../components/accounts/AccountSection';
import PreferencesSection from '../../components/accounts/PreferencesSection';
import ProfileCard from '../../components/accounts/ProfileCard';
import { useMessagingSignOut } from '../../hooks/useMessagingSignOut';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useRoleSwitch } from '../../hooks/useRoleSwitch';
import { useServices } from '../../services/ServicesContext';
import { useSession } from '../../stores/session';

const ROLES = ['member', 'owner'];

export default function ProfileScreen() {
  const { t } = useTranslation();
  const { backend, settings } = useServices();
  const openScreen = useOpenScreen();
  const openLink = useOpenLink();
  const { profile, role } = useSession();
  const { switchRole, errorMessage } = useRoleSwitch();
  const { unsentCount, prepareSignOut } = useMessagingSignOut();

  function confirmDiscardingMessages() {
    return askConfirmation({
      title: t('accounts.profile.unsentTitle'),
      message: t('accounts.profile.unsent', { count: unsentCount }),
      confirmLabel: t('accounts.signOut'),
      isDestructive: true,
    });
  }

  async function signOut() {
    if (unsentCount > 0 && !(await confirmDiscardingMessages())) return;
    prepareSignOut();
    await backend.auth.signOut();
  }

  return (
    <Screen title={t('common.tabs.Profile')}>
      {profile ? (
        <>
          <ProfileCard profile={profile} />
          <SectionHeader title={t('accounts.fields.role')} />
          <SegmentedControl
            label={t('accounts.fields.role')}
            options={ROLES.map((value) => ({ value, label: t(`accounts.roles.${value}.name`) }))}
            value={role}
            onChange={switchRole}
          />
          <Notice message={errorMessage} />
        </>
      ) : (
        <Card gap="gap">
          <Text variant="title">{t('accounts.profile.guest')}</Text>
          <Text tone="secondary">{t('accounts.profile.guestHint')}</Text>
          <Button label={t('accounts.signIn')} onPress={() => openScreen('Welcome')} />
        </Card>
      )}
      <PreferencesSection profile={profile} />
      {profile && <AccountSection profile={profile} />}
      <SectionHeader title={t('accounts.profile.about')} />
      <RowGroup>
        <ListRow
          icon="help-circle-outline"
          title={t('accounts.profile.support')}
          onPress={() => openLink(settings.supportUrl)}
        />
        <ListRow
          icon="shield-checkmark-outline"
          title={t('accounts.profile.privacy')}
          onPress={() => openLink(settings.privacyUrl)}
        />
        <ListRow
          icon="library-outline"
          title={t('accounts.credits.title')}
          onPress={() => openScreen('Credits')}
        />
      </RowGroup>
      {profile && (
        <Button label={t('accounts.signOut')} variant="grey" icon="log-out-outline" onPress={signOut} />
      )}
    </Screen>
  );
}
