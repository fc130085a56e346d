// A plan on Gym Detail: its price, what that comes to per month, and how to buy it.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getMonthlyPriceMinor } from '../../../functions/domain/listings/plans';
import { SPACING } from '../../constants/theme';
import { usePlanText } from '../../hooks/usePlanText';
import { Badge, Button, Card, Column, Divider, Icon, Row, Text, TextLink } from '..';

export default function PlanOfferCard({ plan, isBestValue, canBuy, onBuy, onAsk }) {
  const { t } = useTranslation();
  const { formatPrice, formatTerm } = usePlanText();
  const monthlyMinor = getMonthlyPriceMinor(plan);
  const hasOtherMonthlyPrice = monthlyMinor > 0 && monthlyMinor !== plan.priceMinor;
  const details = [
    formatTerm(plan) !== plan.name && formatTerm(plan),
    hasOtherMonthlyPrice && t('discover.plans.perMonth', { price: formatPrice(monthlyMinor, plan.currency) }),
    plan.joiningFeeMinor > 0 &&
      t('discover.plans.joiningFee', { price: formatPrice(plan.joiningFeeMinor, plan.currency) }),
  ];

  return (
    <Card role="group" aria-label={plan.name}>
      <Row gap="gap">
        <Column gap={2} isFlexible>
          <Row isWrapping>
            <Text variant="bodyStrong" isUserText>
              {plan.name}
            </Text>
            {isBestValue && <Badge tone="success" label={t('discover.plans.bestValue')} />}
            {plan.isTrial && <Badge tone="accent" label={t('discover.plans.trial')} />}
          </Row>
          <Row align="baseline" isWrapping style={styles.price}>
            <Text variant="title">{formatPrice(plan.priceMinor, plan.currency)}</Text>
            <Text variant="caption" tone="secondary">
              {details.filter(Boolean).join(' · ')}
            </Text>
          </Row>
        </Column>
        {canBuy && (
          <Button
            label={t('discover.plans.buy')}
            accessibilityLabel={t('discover.plans.buyPlan', { plan: plan.name })}
            onPress={() => onBuy(plan)}
          />
        )}
      </Row>
      {plan.description && (
        <Text variant="caption" tone="secondary" isUserText align="auto">
          {plan.description}
        </Text>
      )}
      {!canBuy && (
        <Column gap="xs" style={styles.footer}>
          <Divider />
          <Row>
            <Icon name="storefront-outline" size={16} tone="secondary" />
            <Text variant="label" tone="secondary" style={styles.fill}>
              {t('discover.plans.buyAtGym')}
            </Text>
            <TextLink label={t('discover.plans.ask')} onPress={() => onAsk(plan)} style={styles.link} />
          </Row>
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  link: { flexShrink: 1 },
  price: { rowGap: 0 },
  footer: { marginTop: SPACING.xs, marginBottom: -SPACING.gap },
});
