// A membership's state in a word or two.
import { useTranslation } from 'react-i18next';
import { Badge } from '..';
import { countDaysBetween } from '../../../functions/domain/calendar';
import { getMembershipState } from '../../../functions/domain/memberships/membershipState';
import { useMembershipText } from '../../hooks/useMembershipText';

const STATE_STYLES = {
  active: { tone: 'success' },
  upcoming: { tone: 'accent' },
  frozen: { tone: 'info', icon: 'snow' },
  refunded: { tone: 'warning' },
};

export default function MembershipBadge({ membership, isExpiring = false }) {
  const { t } = useTranslation();
  const { today } = useMembershipText();
  const state = getMembershipState(membership, today);

  if (state === 'active' && isExpiring) {
    const count = countDaysBetween(today, membership.endDate);
    return (
      <Badge
        tone="warning"
        label={count === 0 ? t('memberships.card.endsToday') : t('memberships.card.endsIn', { count })}
      />
    );
  }
  return <Badge tone="neutral" {...STATE_STYLES[state]} label={t(`memberships.states.${state}`)} />;
}
