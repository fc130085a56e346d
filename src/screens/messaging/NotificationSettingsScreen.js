// What the user is notified about, and through which channels.
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Button, Notice, RowGroup, Screen, SectionHeader, Text } from '../../components';
import NotificationSwitch from '../../components/messaging/NotificationSwitch';
import { useAction } from '../../hooks/useAction';
import { useCapabilities } from '../../hooks/useCapabilities';
import { useFormat } from '../../hooks/useFormat';
import { usePushPermission } from '../../hooks/usePushPermission';
import { useServices } from '../../services/ServicesContext';
import { useSession } from '../../stores/session';
import { formatEmail } from '../../utils/formatEmail';

export default function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const { formatPhone } = useFormat();
  const { push } = useServices();
  const profile = useSession((state) => state.profile);
  const capabilities = useCapabilities();
  const { permission, requestPermission } = usePushPermission();
  const testAction = useAction(() =>
    push.send(profile.id, {
      title: t('messaging.settings.testTitle'),
      body: t('messaging.settings.testBody'),
      path: '/notifications',
    }),
  );

  const addresses = {
    email: profile.email && formatEmail(profile.email),
    sms: profile.phone && formatPhone(profile.phone),
  };
  const addressChannels = Object.keys(addresses).filter((channel) => capabilities[channel]);
  const isPushOffered = permission === 'granted' || permission === 'undetermined';
  const isPushOn = permission === 'granted' && profile.notifications.push;
  const isReachable =
    isPushOn || addressChannels.some((channel) => addresses[channel] && profile.notifications[channel]);
  const settingsAction = {
    label: t('common.openSettings'),
    onPress: () => Linking.openSettings(),
  };

  return (
    <Screen title={t('messaging.settings.title')}>
      <SectionHeader title={t('messaging.settings.topicsTitle')} />
      <RowGroup>
        <NotificationSwitch name="messages" />
        <NotificationSwitch name="reminders" />
        {profile.roles.includes('owner') && <NotificationSwitch name="sales" />}
      </RowGroup>

      <SectionHeader title={t('messaging.settings.channelsTitle')} />
      {permission === 'denied' && (
        <Notice
          tone="info"
          icon="notifications-off"
          title={t('messaging.settings.deniedTitle')}
          message={t('messaging.settings.deniedMessage')}
          action={Platform.OS === 'web' ? undefined : settingsAction}
        />
      )}
      {(isPushOffered || addressChannels.length > 0) && (
        <>
          <RowGroup>
            {isPushOffered && (
              <NotificationSwitch
                name="push"
                isReady={permission === 'granted'}
                onSetUp={requestPermission}
              />
            )}
            {addressChannels.map((channel) => (
              <NotificationSwitch
                key={channel}
                name={channel}
                hint={addresses[channel]}
                isReady={Boolean(addresses[channel])}
              />
            ))}
          </RowGroup>
          <Text variant="caption" tone="secondary">
            {t('messaging.settings.channelsHint')}
          </Text>
        </>
      )}
      {!isReachable && <Notice tone="warning" message={t('messaging.settings.unreachable')} />}
      {isPushOn && (
        <Button
          label={t('messaging.settings.sendTest')}
          variant="grey"
          isBusy={testAction.isBusy}
          onPress={() => testAction.run()}
        />
      )}
      <Notice message={testAction.errorMessage} />
    </Screen>
  );
}
