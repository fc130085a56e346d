import { useTranslation } from 'react-i18next';
import { countDaysBetween } from '../../functions/domain/calendar';
import { useCustomerText } from './useCustomerText';
import { useFormat } from './useFormat';
import { useOwnerGym } from './useOwnerGym';

/** Returns the wording of memberships and their changes, in the zone and currency of the owner's gym. */
export function useMembershipText() {
  const { t } = useTranslation();
  const { currency } = useOwnerGym();
  const { formatDate, formatDateRange, formatMoney } = useFormat();
  const { today, formatAmount, formatShortDate } = useCustomerText();

  const formatExactAmount = (amountMinor) => formatMoney(amountMinor, currency);

  function formatRange(range) {
    const isWithinOneYear = range.startDate.slice(0, 4) === range.endDate.slice(0, 4);
    return formatDateRange(range, isWithinOneYear ? formatShortDate : formatDate);
  }

  function formatTimeLeft(endDate) {
    const count = countDaysBetween(today, endDate);
    if (count === 0) return t('memberships.card.endsToday');
    return count === 1 ? t('memberships.card.endsTomorrow') : t('memberships.card.endsIn', { count });
  }

  /** `change` is one of the changes that previewRule() returns. */
  function formatChange({ type, membership, oldMembership, amountMinor }) {
    const values = membership
      ? {
          plan: membership.plan.name,
          date: formatShortDate(membership.endDate),
          oldDate: formatShortDate(oldMembership.endDate),
          range: formatRange(membership),
          oldRange: formatRange(oldMembership),
        }
      : { amount: formatExactAmount(amountMinor) };
    return t(`memberships.changes.${type}`, values);
  }

  return {
    today,
    formatAmount,
    formatExactAmount,
    formatShortDate,
    formatRange,
    formatTimeLeft,
    formatChange,
  };
}
