// The `error` of choosing or sending a photo. A denied camera comes with a link to the system settings.
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Notice } from '..';
import { translateError } from '../../i18n/translateError';

export default function PhotoErrorNotice({ error }) {
  const { t } = useTranslation();
  const settingsAction = { label: t('photos.enableCamera'), onPress: () => Linking.openSettings() };

  return (
    <Notice
      message={translateError(t, error)}
      action={error?.reason === 'photo_camera_denied' && settingsAction}
    />
  );
}
