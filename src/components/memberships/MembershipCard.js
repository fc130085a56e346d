// One membership on a customer's record: its dates, progress, payment and main actions.
import { useTranslation } from 'react-i18next';
import { Button, Card, IconButton, Notice, ProgressBar, Row, Text } from '..';
import { addDays, getEarliestDate } from '../../../functions/domain/calendar';
import {
  findFreeze,
  findOpenFreeze,
  getVisitsLeft,
  isAdjustable,
  isOpen,
  isPack,
} from '../../../functions/domain/memberships/membershipState';
import { countUsableDays } from '../../../functions/domain/memberships/schedule';
import { SPACING } from '../../constants/theme';
import { useMembershipText } from '../../hooks/useMembershipText';
import MembershipBadge from './MembershipBadge';

function getUsedFraction(membership, today) {
  const { plan, visitsUsed, endDate } = membership;
  if (isPack(plan)) return visitsUsed / plan.visitLimit;
  const usedDays = countUsableDays(membership, getEarliestDate(addDays(today, -1), endDate));
  return usedDays / Math.max(1, countUsableDays(membership, endDate));
}

/** Only the customer's last membership offers Renew. `onAction(name)` opens one of MembershipSheets. */
export default function MembershipCard({ membership, isLast, isExpiring, onAction }) {
  const { t } = useTranslation();
  const { today, formatAmount, formatRange } = useMembershipText();
  const { plan, paidMinor, refundedMinor, owedMinor, cancelledAt } = membership;
  const isStillOpen = isOpen(membership, today);
  const freeze = isStillOpen && findOpenFreeze(membership, today);
  const isFrozen = isStillOpen && Boolean(findFreeze(membership, today));

  function formatPayment() {
    if (owedMinor > 0) return t('memberships.card.owed', { amount: formatAmount(owedMinor) });
    if (membership.imported) return t('memberships.card.imported');
    return t('memberships.card.paid', { amount: formatAmount(paidMinor - refundedMinor) });
  }

  return (
    <Card role="group" aria-label={plan.name}>
      <Row justify="space-between">
        <Text variant="heading" isUserText>
          {plan.name}
        </Text>
        <MembershipBadge membership={membership} isExpiring={isLast && isExpiring} />
      </Row>
      <ProgressBar
        value={getUsedFraction(membership, today)}
        label={t('memberships.card.progress')}
        tone={isStillOpen ? 'accent' : 'neutral'}
      />
      <Row justify="space-between" isWrapping>
        <Text variant="caption" tone="secondary">
          {formatRange(membership)}
        </Text>
        <Text variant="caption" tone={owedMinor > 0 ? 'danger' : 'secondary'}>
          {formatPayment()}
        </Text>
      </Row>
      {isPack(plan) && (
        <Text variant="label">
          {t('memberships.card.visitsLeft', { remaining: getVisitsLeft(membership), count: plan.visitLimit })}
        </Text>
      )}
      {freeze && (
        <Notice
          isPlain
          tone="info"
          icon="snow"
          message={t('memberships.card.frozen', { range: formatRange(freeze) })}
        />
      )}
      {isStillOpen && cancelledAt !== null && (
        <Notice isPlain tone="warning" message={t('memberships.card.cancelled')} />
      )}
      <Row justify="flex-end" style={{ marginTop: SPACING.xs }}>
        {isLast && (
          <Button
            label={t('memberships.actions.renew')}
            icon="refresh"
            isFlexible
            onPress={() => onAction('sell')}
          />
        )}
        {isFrozen && (
          <Button
            label={t('memberships.actions.resume')}
            icon="play"
            variant="grey"
            isFlexible
            onPress={() => onAction('resume')}
          />
        )}
        {!isFrozen && isAdjustable(membership, today) && (
          <Button
            label={t('memberships.actions.freeze')}
            icon="snow"
            variant="grey"
            isFlexible
            onPress={() => onAction('freeze')}
          />
        )}
        <IconButton
          icon="ellipsis-horizontal"
          label={t('memberships.actions.more', { plan: plan.name })}
          onPress={() => onAction('menu')}
        />
      </Row>
    </Card>
  );
}
