// An active plan in the sortable list: drag handle, summary and menu.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Sortable from 'react-native-sortables';
import { Badge, Card, Icon, IconButton, Row, Text, Touchable } from '..';
import { MIN_TARGET, SPACING } from '../../constants/theme';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import { usePlanText } from '../../hooks/usePlanText';

function ChannelBadge({ plan }) {
  const { t } = useTranslation();
  const { payoutStatus } = useOwnerGym();
  if (!plan.listed) return <Badge icon="eye-off-outline" label={t('plans.badges.deskOnly')} />;
  if (!plan.onlineSellable) return null;
  if (payoutStatus !== 'active') return <Badge tone="warning" label={t('plans.badges.onlinePaused')} />;
  return <Badge tone="success" icon="flash" label={t('plans.badges.online')} />;
}

export default function OwnerPlanCard({ plan, onEdit, onOpenMenu }) {
  const { t } = useTranslation();
  const { formatPrice, formatTerm } = usePlanText();

  return (
    <Card isPadded={false} style={styles.card}>
      <Sortable.Handle style={styles.handle}>
        <Icon name="reorder-two-outline" size={22} tone="faint" />
      </Sortable.Handle>
      <Touchable onPress={onEdit} style={styles.summary}>
        <Row isWrapping>
          <Text variant="bodyStrong" isUserText>
            {plan.name}
          </Text>
          {plan.isTrial && <Badge tone="info" label={t('plans.badges.trial')} />}
          <ChannelBadge plan={plan} />
        </Row>
        <Row align="baseline" isWrapping style={styles.price}>
          <Text variant="title">{formatPrice(plan.priceMinor, plan.currency)}</Text>
          <Text variant="caption" tone="secondary">
            {formatTerm(plan)}
          </Text>
        </Row>
        {plan.joiningFeeMinor > 0 && (
          <Text variant="caption" tone="secondary">
            {t('discover.plans.joiningFee', { price: formatPrice(plan.joiningFeeMinor, plan.currency) })}
          </Text>
        )}
      </Touchable>
      <IconButton
        variant="plain"
        icon="ellipsis-horizontal"
        label={t('plans.options', { name: plan.name })}
        onPress={onOpenMenu}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingEnd: SPACING.sm },
  handle: { width: MIN_TARGET, height: 64, alignItems: 'center', justifyContent: 'center' },
  summary: { flex: 1, gap: 2, paddingVertical: SPACING.md },
  price: { rowGap: 0 },
});
