// How many people an outreach will reach, and why the others will be skipped.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, DetailRow, Notice, ProgressBar, Row, Skeleton, Text } from '..';
import { MAX_RECIPIENT_COUNT } from '../../../functions/domain/reminders/outreach';
import { RADII } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';

export default function AudienceCard({ preview }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const openScreen = useOpenScreen();

  if (preview.status === 'loading') return <Skeleton height={108} radius={RADII.lg} />;
  if (preview.status === 'empty') return null;
  if (!preview.data) {
    const retryAction = { label: t('common.retry'), onPress: () => preview.retry() };
    return <Notice tone="warning" message={t('reminders.audience.countFailed')} action={retryAction} />;
  }

  const { recipientCount, reachableCount, skippedCounts } = preview.data;
  if (recipientCount === 0) return <Notice tone="info" message={t('errors.no_recipients')} />;
  if (recipientCount > MAX_RECIPIENT_COUNT) {
    return (
      <Notice
        message={t('errors.too_many_recipients', {
          recipientCount: formatNumber(recipientCount),
          max: MAX_RECIPIENT_COUNT,
        })}
      />
    );
  }

  const skippedCount = recipientCount - reachableCount;
  const countLabel = t('reminders.audience.reachable', { count: reachableCount });
  return (
    <Card
      role="status"
      aria-live="polite"
      aria-busy={!preview.isCurrent}
      style={!preview.isCurrent && styles.outdated}
    >
      <Row gap="gap">
        <Text variant="display" tone="accent" style={styles.count}>
          {formatNumber(reachableCount)}
        </Text>
        <Column gap={0} isFlexible>
          <Text variant="bodyStrong">{countLabel}</Text>
          <Text variant="caption" tone={skippedCount > 0 ? 'warning' : 'secondary'}>
            {skippedCount > 0
              ? t('reminders.audience.skipped', { count: skippedCount })
              : t('reminders.audience.noneSkipped')}
          </Text>
        </Column>
      </Row>
      {skippedCount > 0 && <ProgressBar value={reachableCount / recipientCount} label={countLabel} />}
      {Object.entries(skippedCounts).map(([reason, count]) => (
        <DetailRow key={reason} label={t(`reminders.reasons.${reason}`)} value={formatNumber(count)} />
      ))}
      {skippedCounts.no_consent > reachableCount && (
        <Notice
          tone="info"
          message={t('reminders.audience.consentHint')}
          action={{
            label: t('reminders.audience.openRules'),
            onPress: () => openScreen('Reminders', { open: 'rules' }),
          }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  outdated: { opacity: 0.6 },
  count: { flexShrink: 0 },
});
