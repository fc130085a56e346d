// One membership in My Memberships.
import { useTranslation } from 'react-i18next';
import { Card, Column, IconTile, Row, Text } from '..';
import { countDaysBetween, getLocalDate } from '../../../functions/domain/calendar';
import { countDaysLeft } from '../../../functions/domain/desk/memberPasses';
import {
  getMembershipState,
  getVisitsLeft,
  isOpen,
} from '../../../functions/domain/memberships/membershipState';
import { useFormat } from '../../hooks/useFormat';
import MembershipStateBadge from './MembershipStateBadge';

export default function MemberMembershipCard({ membership, now, onPress }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const { gymName, plan, startDate, visitsUsed, timeZone } = membership;
  const today = getLocalDate(now, timeZone);
  const state = getMembershipState(membership, today);
  const hasPass = isOpen(membership, today);

  function formatUsage() {
    if (state === 'pending_payment') return t('passes.list.finishPaying');
    if (!hasPass) return t('desk.calendar.visits', { count: visitsUsed });
    const visitsLeft = getVisitsLeft(membership);
    if (visitsLeft !== null) return t('desk.result.visitsLeft', { count: visitsLeft });
    if (startDate > today) return t('passes.list.startsIn', { count: countDaysBetween(today, startDate) });
    return t('desk.result.daysLeft', { count: countDaysLeft(membership, today) });
  }

  return (
    <Card gap="gap" onPress={onPress}>
      <Row gap="gap">
        <IconTile icon={hasPass ? 'qr-code' : 'card-outline'} tone={hasPass ? 'accent' : 'neutral'} />
        <Column gap={0} isFlexible>
          <Text variant="heading" isUserText numberOfLines={2}>
            {gymName}
          </Text>
          <Text variant="caption" tone="secondary" isUserText>
            {plan.name}
          </Text>
        </Column>
        <MembershipStateBadge state={state} />
      </Row>
      <Row justify="space-between" isWrapping>
        <Text variant="caption" tone="secondary">
          {formatDateRange(membership)}
        </Text>
        <Text variant="label">{formatUsage()}</Text>
      </Row>
    </Card>
  );
}
