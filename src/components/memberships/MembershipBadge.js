// A membership's state in a word or two.
import { Badge } from '..';
import { getMembershipState } from '../../../functions/domain/memberships/membershipState';
import { useMembershipText } from '../../hooks/useMembershipText';
import MembershipStateBadge from '../passes/MembershipStateBadge';

export default function MembershipBadge({ membership, isExpiring = false }) {
  const { today, formatTimeLeft } = useMembershipText();
  const state = getMembershipState(membership, today);

  if (state === 'active' && isExpiring)
    return <Badge tone="warning" label={formatTimeLeft(membership.endDate)} />;
  return <MembershipStateBadge state={state} />;
}
