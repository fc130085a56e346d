// Centres the search on the user, or says why it cannot.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { useDiscoverStore } from '../../stores/discover';
import { ListRow, Notice, RowGroup } from '..';

export default function CurrentLocationRow({ onLocated }) {
  const { t } = useTranslation();
  const { location } = useServices();
  const { locationStatus, setLocation, followPosition } = useDiscoverStore();
  const [attemptStatus, setAttemptStatus] = useState(null);
  const isLocating = attemptStatus === 'pending' || locationStatus === 'pending';
  const hasFailed = attemptStatus === 'denied' || attemptStatus === 'unavailable';
  const canOpenSettings = attemptStatus === 'denied' && Platform.OS !== 'web';

  async function locateUser() {
    setAttemptStatus('pending');
    const result = await location.getPosition();
    setAttemptStatus(result.status);
    setLocation(result);
    if (!result.position) return;
    followPosition();
    onLocated?.();
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="navigate"
          title={t('discover.location.use')}
          hint={isLocating ? t('discover.location.locating') : t('discover.location.useHint')}
          hasChevron={false}
          onPress={locateUser}
        />
      </RowGroup>
      {hasFailed && (
        <Notice
          tone="warning"
          message={t(`discover.location.${attemptStatus}`)}
          action={
            canOpenSettings && {
              label: t('common.openSettings'),
              onPress: () => Linking.openSettings(),
            }
          }
        />
      )}
    </>
  );
}
