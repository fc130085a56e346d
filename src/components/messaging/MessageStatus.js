// The line under a bubble: its time, "sending", or the retry button.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, IconButton, Row, Text, TextLink } from '..';
import { SPACING } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';

export default function MessageStatus({ message, isOwn, onRetry, onOpenOptions }) {
  const { t } = useTranslation();
  const { formatClockTime } = useFormat();

  if (message.status === 'failed') {
    return (
      <Row gap={0}>
        <TextLink icon="alert-circle" tone="danger" label={t('messaging.status.failed')} onPress={onRetry} />
        <IconButton
          variant="plain"
          icon="ellipsis-horizontal"
          label={t('messaging.message.options')}
          onPress={onOpenOptions}
        />
      </Row>
    );
  }

  const isSending = message.status === 'sending';
  const time = formatClockTime(message.sentAt);
  const sentLabel = isOwn ? t('messaging.status.sent', { time }) : time;
  return (
    <Row gap="xs" style={styles.status}>
      {isSending && <Icon name="time-outline" size={13} tone="faint" />}
      <Text variant="small" tone="faint">
        {isSending ? t('messaging.status.sending') : sentLabel}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ status: { marginBottom: SPACING.sm, paddingHorizontal: SPACING.xs } });
