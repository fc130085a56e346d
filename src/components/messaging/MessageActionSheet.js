// What can be done with one message.
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { ActionSheet, showToast } from '..';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useFormat } from '../../hooks/useFormat';
import { useOutbox } from '../../stores/outbox';

export default function MessageActionSheet({ message, isOwn, onReport, onClose }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const isOnline = useIsOnline();
  // While online, a "sending" message may already be on its way.
  const canDiscard = message.status === 'failed' || (message.status === 'sending' && !isOnline);

  async function copyText() {
    if (await setStringAsync(message.text)) showToast(t('messaging.message.copied'));
  }

  return (
    <ActionSheet
      title={t('messaging.message.options')}
      subtitle={formatDateTime(message.sentAt)}
      onClose={onClose}
      actions={[
        message.text && { label: t('messaging.message.copy'), icon: 'copy-outline', onPress: copyText },
        !isOwn && {
          label: t('messaging.report.messageTitle'),
          icon: 'flag-outline',
          onPress: () => onReport(message),
        },
        canDiscard && {
          label: t('messaging.message.discard'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => useOutbox.getState().outbox.discardMessage(message),
        },
      ]}
    />
  );
}
