// A gym's public plans, in the owner's order.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canBuyOnline, findBestValuePlan } from '../../../functions/domain/listings/plans';
import { RADII } from '../../constants/theme';
import { useCapabilities } from '../../hooks/useCapabilities';
import { Button, Column, QueryState, SectionHeader, Skeleton } from '..';
import PlanOfferCard from './PlanOfferCard';

const COLLAPSED_PLAN_COUNT = 6;

export default function PlansSection({ gym, query, actions }) {
  const { t } = useTranslation();
  const capabilities = useCapabilities();
  const [isExpanded, setIsExpanded] = useState(false);
  const plans = query.data;
  const visiblePlans = isExpanded ? plans : plans.slice(0, COLLAPSED_PLAN_COUNT);
  // While capabilities are unknown, "Buy at the gym" would mislead; Checkout checks them again.
  const hasPayments = capabilities.payments || !capabilities.isKnown;
  const bestValuePlan = findBestValuePlan(plans);
  const skeleton = (
    <Column role="progressbar" aria-label={t('kit.loading')}>
      <Skeleton height={88} radius={RADII.lg} />
      <Skeleton height={88} radius={RADII.lg} />
    </Column>
  );

  return (
    <Column>
      <SectionHeader title={t('discover.plans.title')} />
      <QueryState query={query} skeleton={skeleton} empty={{ message: t('discover.plans.none') }}>
        {visiblePlans.map((plan) => (
          <PlanOfferCard
            key={plan.id}
            plan={plan}
            isBestValue={plan === bestValuePlan}
            canBuy={hasPayments && canBuyOnline(gym, plan)}
            onBuy={actions.buyPlan}
            onAsk={actions.askAboutPlan}
          />
        ))}
      </QueryState>
      {visiblePlans.length < plans.length && (
        <Button
          variant="grey"
          label={t('discover.plans.showAll', { count: plans.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Column>
  );
}
