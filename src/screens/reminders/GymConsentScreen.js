// A member's choice of whether one gym may send them news and offers.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ListRow,
  Notice,
  QueryState,
  RowGroup,
  Screen,
  SkeletonList,
  SwitchRow,
  Text,
} from '../../components';
import { useAction } from '../../hooks/useAction';
import { useFetch } from '../../hooks/useFetch';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useShowSuccess } from '../../hooks/useShowSuccess';
import { getGymConsentQuery } from '../../services/backend/reminders';

export default function GymConsentScreen({ route }) {
  const { gymId } = route.params;
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const showSuccess = useShowSuccess();
  const consent = useFetch(getGymConsentQuery(gymId));
  const consentAction = useAction('setGymConsent');
  const [requestedConsent, setRequestedConsent] = useState(null);

  async function changeConsent(marketingConsent) {
    setRequestedConsent(marketingConsent);
    const { ok } = await consentAction.run({ gymId, marketingConsent });
    if (ok) {
      showSuccess(marketingConsent ? t('reminders.consent.turnedOn') : t('reminders.consent.turnedOff'));
      await consent.retry();
    }
    setRequestedConsent(null);
  }

  return (
    <Screen title={t('reminders.consent.title')}>
      <QueryState
        query={consent}
        skeleton={<SkeletonList rowCount={2} />}
        empty={{
          icon: 'megaphone-outline',
          title: t('reminders.consent.emptyTitle'),
          message: t('reminders.consent.emptyMessage'),
        }}
      >
        {({ gymName, marketingConsent, hasStoppedSms }) => (
          <>
            <Text variant="title" isUserText>
              {gymName}
            </Text>
            <Text tone="secondary">{t('reminders.consent.intro')}</Text>
            <RowGroup>
              <SwitchRow
                icon="megaphone-outline"
                label={t('reminders.consent.marketing')}
                hint={t('reminders.consent.marketingHint')}
                value={requestedConsent ?? marketingConsent}
                isDisabled={requestedConsent !== null}
                onChange={changeConsent}
              />
              <ListRow
                icon="notifications-outline"
                tone="info"
                title={t('reminders.consent.reminders')}
                hint={t('reminders.consent.remindersHint')}
                onPress={() => openScreen('NotificationSettings')}
              />
            </RowGroup>
            <Notice message={consentAction.errorMessage} />
            <Notice tone="info" message={hasStoppedSms && t('reminders.consent.smsStopped')} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
