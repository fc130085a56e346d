// A membership's state in a word or two.
import { useTranslation } from 'react-i18next';
import { Badge } from '..';
import { countDaysBetween } from '../../../functions/domain/calendar';
import { getMembershipState } from '../../../functions/domain/memberships/membershipState';
import { useMembershipText } from '../../hooks/useMembershipText';
import MembershipStateBadge from '../passes/MembershipStateBadge';

export default function MembershipBadge({ membership, isExpiring = false }) {
  const { t } = useTranslation();
  const { today } = useMembershipText();
  const state = getMembershipState(membership, today);

  function formatTimeLeft() {
    const count = countDaysBetween(today, membership.endDate);
    if (count === 0) return t('memberships.card.endsToday');
    return count === 1 ? t('memberships.card.endsTomorrow') : t('memberships.card.endsIn', { count });
  }

  if (state === 'active' && isExpiring) return <Badge tone="warning" label={formatTimeLeft()} />;
  return <MembershipStateBadge state={state} />;
}
