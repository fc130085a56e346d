// One check-in attempt: running, failed, or answered for a customer.
import { useTranslation } from 'react-i18next';
import { Button, SkeletonList, Text } from '..';
import { translateError } from '../../i18n/translateError';
import CheckInResultCard from './CheckInResultCard';
import VerdictCard from './VerdictCard';

export default function CheckInOutcome({ attempt: { result, error }, onRemedy, onRetry, onDismiss }) {
  const { t } = useTranslation();

  if (result) return <CheckInResultCard result={result} onRemedy={onRemedy} onDismiss={onDismiss} />;
  if (!error) return <SkeletonList rowCount={1} />;
  if (error.reason === 'pass_not_recognised') {
    return (
      <VerdictCard tone="danger" title={t('desk.verdicts.no_active_membership')} onDismiss={onDismiss}>
        <Text variant="heading">{translateError(t, error)}</Text>
      </VerdictCard>
    );
  }
  return (
    <VerdictCard tone="warning" title={t('desk.verdicts.failed')} onDismiss={onDismiss}>
      <Text variant="heading">{translateError(t, error)}</Text>
      <Button label={t('common.retry')} onPress={onRetry} />
    </VerdictCard>
  );
}
