// Renew online where the plan allows it; otherwise says when or where renewal is possible.
import { useTranslation } from 'react-i18next';
import { Button, Text } from '..';
import { addDays } from '../../../functions/domain/calendar';
import { canBuyOnline } from '../../../functions/domain/listings/plans';
import { isOpen } from '../../../functions/domain/memberships/membershipState';
import { getDefaultStartDate } from '../../../functions/domain/memberships/sale';
import { EXPIRING_WITHIN_DAYS } from '../../../functions/domain/memberships/standing';
import { summarizeMemberships } from '../../../functions/domain/memberships/summary';
import { MAX_START_DELAY_DAYS } from '../../../functions/domain/payments/checkoutWindow';
import { useCapabilities } from '../../hooks/useCapabilities';
import { useFormat } from '../../hooks/useFormat';
import { useLiveList } from '../../hooks/useLiveQuery';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { getPublicPlansQuery } from '../../services/backend/discover';

export default function RenewalOffer({ gym, membership, gymMemberships, today }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const { formatDate } = useFormat();
  const capabilities = useCapabilities();
  const plans = useLiveList(getPublicPlansQuery(gym.id));
  const isRenewed = gymMemberships.some(
    (other) => other.endDate > membership.endDate && isOpen(other, today),
  );
  if (isRenewed || plans.status !== 'ready') return null;

  const plan = plans.data.find(({ id }) => id === membership.planId);
  const canRenewOnline = capabilities.payments && plan && !plan.isTrial && canBuyOnline(gym, plan);
  const startDate = getDefaultStartDate(summarizeMemberships(gymMemberships, today), today);
  const openingDate = addDays(startDate, -MAX_START_DELAY_DAYS);
  const isDue = openingDate <= today;

  if (canRenewOnline && isDue) {
    const openCheckout = () => openScreen('Checkout', { gymId: gym.id, planId: plan.id });
    const isUrgent =
      membership.startDate < today && membership.endDate <= addDays(today, EXPIRING_WITHIN_DAYS);
    return (
      <Button
        label={t('memberships.actions.renew')}
        icon="refresh"
        variant={isUrgent ? 'filled' : 'grey'}
        onPress={openCheckout}
      />
    );
  }
  if (!canRenewOnline && !isDue) return null;
  return (
    <Text variant="caption" tone="secondary" align="center">
      {canRenewOnline
        ? t('passes.pass.renewFrom', { date: formatDate(openingDate) })
        : t('passes.pass.renewAtGym')}
    </Text>
  );
}
