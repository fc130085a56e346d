// Everything that can be done to one membership. `onAction(name)` opens one of MembershipSheets.
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '..';
import { canCorrectDates } from '../../../functions/domain/memberships/adjustments';
import { findOpenFreeze, isAdjustable, isOpen } from '../../../functions/domain/memberships/membershipState';
import { canVoidSale } from '../../../functions/domain/memberships/voids';
import { useMembershipText } from '../../hooks/useMembershipText';

function listItems(membership, today) {
  const isStillOpen = isOpen(membership, today);
  const canAdjust = isAdjustable(membership, today);
  const freeze = findOpenFreeze(membership, today);
  return [
    { name: 'payments', icon: 'receipt-outline' },
    canAdjust && { name: 'changePlan', icon: 'swap-horizontal-outline' },
    canAdjust && { name: 'gift', icon: 'gift-outline' },
    canAdjust && freeze?.startDate <= today && { name: 'freeze', icon: 'snow-outline' },
    isStillOpen && freeze?.startDate > today && { name: 'resume', icon: 'play-outline' },
    canCorrectDates(membership) && { name: 'correct', icon: 'calendar-outline' },
    isStillOpen && !canAdjust && { name: 'reinstate', icon: 'arrow-undo-outline' },
    isStillOpen && { name: 'cancel', icon: 'close-circle-outline', isDestructive: true },
    canVoidSale(membership) && { name: 'void', icon: 'ban-outline', isDestructive: true },
  ].filter(Boolean);
}

export default function MembershipMenuSheet({ membership, onAction, onClose }) {
  const { t } = useTranslation();
  const { today, formatRange } = useMembershipText();
  const actions = listItems(membership, today).map(({ name, ...item }) => ({
    ...item,
    label: t(`memberships.menu.${name}`),
    onPress: () => onAction(name),
  }));

  return (
    <ActionSheet
      title={membership.plan.name}
      subtitle={formatRange(membership)}
      actions={actions}
      onClose={onClose}
    />
  );
}
