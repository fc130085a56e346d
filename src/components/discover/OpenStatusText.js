// "Open · closes 11 PM", then an optional `suffix`. A gym that lists no hours shows only the suffix.
import { useTranslation } from 'react-i18next';
import { getOpenStatus } from '../../../functions/domain/hours';
import { useGymText } from '../../hooks/useGymText';
import { useNow } from '../../hooks/useNow';
import { Text } from '..';

export default function OpenStatusText({ gym, suffix }) {
  const { t } = useTranslation();
  const { formatNextChange } = useGymText();
  const status = getOpenStatus(gym, useNow());
  if (!status && !suffix) return null;

  const details = [status?.next && formatNextChange(status), suffix].filter(Boolean).join(' · ');
  const openLabel = status?.next ? t('discover.status.open') : t('discover.status.alwaysOpen');
  return (
    <Text variant="caption" tone="secondary">
      {status && (
        <Text variant="caption" tone={status.isOpen ? 'success' : 'danger'}>
          {status.isOpen ? openLabel : t('discover.status.closed')}
        </Text>
      )}
      {status && details ? ` · ${details}` : details}
    </Text>
  );
}
