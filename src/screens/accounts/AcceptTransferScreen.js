// The recipient's side of a gym transfer, opened by the owner's link.
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryState, Screen, showToast, SubmitButton, Text } from '../../components';
import TransferEffects from '../../components/accounts/TransferEffects';
import { useAction } from '../../hooks/useAction';
import { useFetch } from '../../hooks/useFetch';
import { translateError } from '../../i18n/translateError';
import { getTransferPreviewQuery } from '../../services/backend/accounts';

const TRANSFER_REFUSALS = ['transfer_expired', 'transfer_recipient_has_gym'];

export default function AcceptTransferScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { code } = route.params;
  const preview = useFetch(getTransferPreviewQuery(code));
  const acceptance = useAction('acceptGymTransfer');

  async function acceptTransfer() {
    const { ok } = await acceptance.run({ code });
    if (!ok) return;
    showToast(t('accounts.transfer.accepted'));
    navigation.popTo('Tabs', { screen: 'MyGym' });
  }

  const footer = preview.data && (
    <SubmitButton action={acceptance} label={t('accounts.transfer.accept')} onPress={acceptTransfer} />
  );

  return (
    <Screen title={t('accounts.transfer.acceptTitle')} width="narrow" footer={footer}>
      {TRANSFER_REFUSALS.includes(preview.error?.reason) ? (
        <EmptyState
          icon="link-outline"
          title={t('accounts.transfer.link')}
          message={translateError(t, preview.error)}
        />
      ) : (
        <QueryState query={preview}>
          {({ gymName, address }) => (
            <>
              <Text variant="title" isHeading>
                {t('accounts.transfer.acceptHeading', { gymName })}
              </Text>
              <Text tone="secondary" isUserText>
                {address}
              </Text>
              <TransferEffects />
            </>
          )}
        </QueryState>
      )}
    </Screen>
  );
}
