import { useTranslation } from 'react-i18next';
import { useCustomerText } from './useCustomerText';
import { useFormat } from './useFormat';
import { useOwnerGym } from './useOwnerGym';

/** Returns the wording of memberships and their changes, in the zone and currency of the owner's gym. */
export function useMembershipText() {
  const { t } = useTranslation();
  const { currency } = useOwnerGym();
  const { formatDate, formatMoney } = useFormat();
  const { today, formatAmount, formatShortDate } = useCustomerText();

  const formatExactAmount = (amountMinor) => formatMoney(amountMinor, currency);

  function formatRange({ startDate, endDate }) {
    if (startDate === endDate) return formatShortDate(startDate);
    const isWithinOneYear = startDate.slice(0, 4) === endDate.slice(0, 4);
    const formatBound = isWithinOneYear ? formatShortDate : formatDate;
    return t('memberships.dateRange', { start: formatBound(startDate), end: formatBound(endDate) });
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

  return { today, formatAmount, formatExactAmount, formatShortDate, formatRange, formatChange };
}
