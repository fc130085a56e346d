// The account, its role switch and the device's appearance.
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  Column,
  Notice,
  Screen,
  SectionHeader,
  SegmentedControl,
  Text,
} from '../../components';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useRoleSwitch } from '../../hooks/useRoleSwitch';
import { useServices } from '../../services/ServicesContext';
import { usePreferences } from '../../stores/preferences';
import { useSession } from '../../stores/session';

export default function ProfileScreen() {
  const { t } = useTranslation();
  const { backend } = useServices();
  const openScreen = useOpenScreen();
  const { profile, role } = useSession();
  const { theme, setTheme } = usePreferences();
  const { switchRole, errorMessage } = useRoleSwitch();

  return (
    <Screen title={t('common.tabs.Profile')}>
      {profile ? (
        <>
          <Column align="center" gap="xs">
            <Avatar name={profile.displayName} size={88} />
            <Text variant="title" isUserText>
              {profile.displayName}
            </Text>
            <Text tone="secondary">{profile.email}</Text>
          </Column>
          <SectionHeader title={t('accounts.fields.role')} />
          <SegmentedControl
            label={t('accounts.fields.role')}
            options={['member', 'owner'].map((value) => ({
              value,
              label: t(`accounts.roles.${value}.name`),
            }))}
            value={role}
            onChange={switchRole}
          />
          <Notice message={errorMessage} />
        </>
      ) : (
        <Button label={t('accounts.signIn')} size="large" onPress={() => openScreen('Welcome')} />
      )}
      <SectionHeader title={t('accounts.fields.theme')} />
      <SegmentedControl
        label={t('accounts.fields.theme')}
        options={['dark', 'light'].map((value) => ({ value, label: t(`accounts.themes.${value}`) }))}
        value={theme}
        onChange={setTheme}
      />
      {profile && (
        <Button
          label={t('accounts.signOut')}
          variant="grey"
          icon="log-out-outline"
          onPress={backend.auth.signOut}
        />
      )}
    </Screen>
  );
}
