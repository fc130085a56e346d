// Explains what deletion does to this account, then deletes it after a fresh sign-in.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  ListRow,
  Notice,
  QueryState,
  RowGroup,
  Screen,
  Sheet,
  showToast,
  SubmitButton,
  Text,
} from '../../components';
import IdentityGate from '../../components/accounts/IdentityGate';
import { useAction } from '../../hooks/useAction';
import { useFetch } from '../../hooks/useFetch';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import { deleteAccount, DELETION_PREVIEW_QUERY } from '../../services/backend/accounts';

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const openScreen = useOpenScreen();
  const gym = useOwnerGym();
  const preview = useFetch(DELETION_PREVIEW_QUERY);
  const deletion = useAction(deleteAccount);
  const [isConfirming, setIsConfirming] = useState(false);
  const isBlockedByGym = gym?.status === 'published';

  function listWarnings({ gymName, coveredUntil, owedMinor, currency }) {
    return [
      coveredUntil && t('accounts.deletion.membership', { gymName, date: formatDate(coveredUntil) }),
      owedMinor > 0 && t('accounts.deletion.debt', { gymName, amount: formatMoney(owedMinor, currency) }),
    ].filter(Boolean);
  }

  async function confirmDeletion() {
    const { ok } = await deletion.run();
    if (ok) showToast(t('accounts.deletion.done'));
  }

  const footer = isBlockedByGym ? (
    <>
      <Notice tone="warning" message={t('errors.gym_still_published')} />
      <Button label={t('accounts.deletion.openMyGym')} onPress={() => openScreen('MyGym')} />
      <Button label={t('accounts.transfer.title')} variant="grey" onPress={() => openScreen('TransferGym')} />
    </>
  ) : (
    <Button
      label={t('accounts.deletion.title')}
      variant="danger"
      size="large"
      isDisabled={preview.status !== 'ready'}
      onPress={() => setIsConfirming(true)}
    />
  );

  return (
    <Screen title={t('accounts.deletion.title')} width="narrow" footer={footer}>
      <RowGroup>
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('accounts.deletion.removedTitle')}
          hint={t('accounts.deletion.removed')}
        />
        <ListRow
          icon="receipt-outline"
          title={t('accounts.deletion.keptTitle')}
          hint={t('accounts.deletion.kept')}
        />
      </RowGroup>
      {gym && !isBlockedByGym && (
        <Notice tone="warning" message={t('accounts.deletion.gymCloses', { gymName: gym.name })} />
      )}
      <QueryState query={preview}>
        {({ records }) => (
          <Column>
            {records.flatMap(listWarnings).map((warning) => (
              <Notice key={warning} tone="warning" message={warning} />
            ))}
          </Column>
        )}
      </QueryState>
      {isConfirming && (
        <Sheet title={t('accounts.deletion.confirmTitle')} onClose={() => setIsConfirming(false)}>
          <IdentityGate>
            <Text tone="secondary">{t('accounts.deletion.confirmMessage')}</Text>
            <SubmitButton
              action={deletion}
              label={t('accounts.deletion.confirm')}
              variant="danger"
              onPress={confirmDeletion}
            />
          </IdentityGate>
        </Sheet>
      )}
    </Screen>
  );
}
