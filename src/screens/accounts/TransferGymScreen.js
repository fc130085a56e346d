// The owner's side of a gym transfer: create, copy or cancel the link.
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ListRow,
  Notice,
  Screen,
  Sheet,
  showToast,
  SubmitButton,
  Text,
} from '../../components';
import IdentityGate from '../../components/accounts/IdentityGate';
import TransferEffects from '../../components/accounts/TransferEffects';
import { useAction } from '../../hooks/useAction';
import { useFetch } from '../../hooks/useFetch';
import { useFormat } from '../../hooks/useFormat';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import { getGymTransferQuery } from '../../services/backend/accounts';
import { useServices } from '../../services/ServicesContext';

export default function TransferGymScreen() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { settings } = useServices();
  const gym = useOwnerGym();
  const transfer = useFetch(getGymTransferQuery(gym.id));
  const offer = useAction('offerGymTransfer');
  const cancellation = useAction('cancelGymTransfer');
  const [link, setLink] = useState(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const expiresAt = transfer.data?.expiresAt;

  async function createLink() {
    const { ok, data } = await offer.run({ gymId: gym.id });
    if (!ok) return;
    setLink(`${settings.appUrl}/transfers/${data.code}`);
    setIsConfirming(false);
    transfer.retry();
  }

  async function cancelTransfer() {
    const { ok } = await cancellation.run({ gymId: gym.id });
    if (!ok) return;
    setLink(null);
    transfer.retry();
  }

  async function copyLink() {
    await setStringAsync(link);
    showToast(t('common.linkCopied'));
  }

  const footer = (
    <>
      <Notice message={cancellation.errorMessage} />
      {link ? (
        <Button label={t('accounts.transfer.copy')} icon="copy-outline" size="large" onPress={copyLink} />
      ) : (
        <Button
          label={expiresAt ? t('accounts.transfer.createAnother') : t('accounts.transfer.create')}
          size="large"
          onPress={() => setIsConfirming(true)}
        />
      )}
      {expiresAt && (
        <Button
          label={t('accounts.transfer.cancel')}
          variant="grey"
          isBusy={cancellation.isBusy}
          onPress={cancelTransfer}
        />
      )}
    </>
  );

  return (
    <Screen title={t('accounts.transfer.title')} width="narrow" footer={footer}>
      <Text variant="title" isHeading>
        {t('accounts.transfer.heading', { gymName: gym.name })}
      </Text>
      {expiresAt && (
        <Notice
          tone="info"
          message={t('accounts.transfer.open', { date: formatDateTime(expiresAt, gym.timeZone) })}
        />
      )}
      {link && (
        <Card gap="xs">
          <Text variant="label">{t('accounts.transfer.link')}</Text>
          <Text variant="caption" tone="accent" selectable>
            {link}
          </Text>
        </Card>
      )}
      <TransferEffects>
        <ListRow
          icon="link-outline"
          title={t('accounts.transfer.linkTitle')}
          hint={t('accounts.transfer.linkHint')}
        />
      </TransferEffects>
      {isConfirming && (
        <Sheet title={t('accounts.transfer.title')} onClose={() => setIsConfirming(false)}>
          <IdentityGate>
            <Text tone="secondary">{t('accounts.transfer.linkHint')}</Text>
            <SubmitButton action={offer} label={t('accounts.transfer.create')} onPress={createLink} />
          </IdentityGate>
        </Sheet>
      )}
    </Screen>
  );
}
