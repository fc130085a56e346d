// The single-use code, as QR, text and link, with which a desk customer links their app account.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, QueryState, Sheet, SkeletonList, Text, TextLink } from '..';
import { formatClaimCode, getClaimUrl } from '../../../functions/domain/desk/claimCode';
import { useFetch } from '../../hooks/useFetch';
import { useFormat } from '../../hooks/useFormat';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import { useShareLink } from '../../hooks/useShareLink';
import { getClaimCodeQuery } from '../../services/backend/desk';
import { createId } from '../../services/device/createId';
import { useServices } from '../../services/ServicesContext';
import QrCode from '../passes/QrCode';

export default function ClaimCodeSheet({ customer, onClose }) {
  const { t } = useTranslation();
  const { settings } = useServices();
  const gym = useOwnerGym();
  const { formatDateTime } = useFormat();
  const shareLink = useShareLink();
  const [request, setRequest] = useState(() => ({ requestId: createId(), replace: false }));
  const query = useFetch(customer.userId ? null : getClaimCodeQuery(customer, request));
  const sheetProps = { title: t('desk.claim.title'), subtitle: customer.name, onClose };

  if (customer.userId) {
    return (
      <Sheet {...sheetProps} footer={<Button label={t('common.done')} onPress={onClose} />}>
        <EmptyState
          icon="checkmark-circle-outline"
          tone="success"
          title={t('desk.claim.linkedTitle')}
          message={t('desk.pass.linkedHint')}
        />
      </Sheet>
    );
  }

  function shareCode() {
    const { code } = query.data;
    const message = t('desk.claim.invitation', { gym: gym.name, code: formatClaimCode(code) });
    return shareLink({ title: gym.name, message, url: getClaimUrl(settings.appUrl, code) });
  }

  return (
    <Sheet
      {...sheetProps}
      footer={
        <Button
          label={t('desk.claim.share')}
          icon="share-outline"
          isDisabled={!query.data}
          onPress={shareCode}
        />
      }
    >
      <QueryState query={query} skeleton={<SkeletonList rowCount={6} />}>
        {({ code, expiresAt }) => (
          <>
            <Text tone="secondary">{t('desk.claim.instructions')}</Text>
            <QrCode
              value={getClaimUrl(settings.appUrl, code)}
              label={t('desk.claim.qrLabel')}
              maxSize={220}
            />
            <Text variant="headline" align="center" selectable>
              {formatClaimCode(code)}
            </Text>
            <Text variant="caption" tone="secondary" align="center">
              {t('desk.claim.expires', { time: formatDateTime(expiresAt, gym.timeZone, 'dayMonth') })}
            </Text>
            <TextLink
              label={t('desk.claim.replace')}
              onPress={() => setRequest({ requestId: createId(), replace: true })}
              style={{ alignSelf: 'center' }}
            />
          </>
        )}
      </QueryState>
    </Sheet>
  );
}
