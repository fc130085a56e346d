import { useTranslation } from 'react-i18next';
import { useFormat } from './useFormat';
import { useMembershipText } from './useMembershipText';

const EVENT_STYLES = {
  created: { icon: 'person-add-outline', tone: 'neutral' },
  imported: { icon: 'cloud-upload-outline', tone: 'neutral' },
  merged: { icon: 'git-merge-outline', tone: 'neutral' },
  sold: { icon: 'cash-outline', tone: 'accent' },
  renewed: { icon: 'cash-outline', tone: 'accent' },
  plan_changed: { icon: 'swap-horizontal-outline', tone: 'accent' },
  frozen: { icon: 'snow-outline', tone: 'info' },
  resumed: { icon: 'play-outline', tone: 'info' },
  freeze_removed: { icon: 'play-outline', tone: 'info' },
  days_gifted: { icon: 'gift-outline', tone: 'success' },
  dates_corrected: { icon: 'calendar-outline', tone: 'info' },
  closure_applied: { icon: 'calendar-outline', tone: 'info' },
  cancelled: { icon: 'close-circle-outline', tone: 'danger' },
  reinstated: { icon: 'arrow-undo-outline', tone: 'success' },
  payment_taken: { icon: 'cash-outline', tone: 'success' },
  written_off: { icon: 'remove-circle-outline', tone: 'warning' },
  refunded: { icon: 'return-down-back-outline', tone: 'warning', isNegative: true },
  refund_failed: { icon: 'alert-circle-outline', tone: 'danger' },
  payment_voided: { icon: 'ban-outline', tone: 'danger', isNegative: true },
  sale_voided: { icon: 'ban-outline', tone: 'danger', isNegative: true },
  payment_rejected: { icon: 'return-down-back-outline', tone: 'warning' },
  checked_in: { icon: 'enter-outline', tone: 'success' },
  check_in_undone: { icon: 'arrow-undo-outline', tone: 'neutral' },
  pass_reissued: { icon: 'qr-code-outline', tone: 'neutral' },
};

/** Returns a function from a history entry to `{ icon, tone, title, detail, amount }`, or null for other types. */
export function useDescribeMembershipEvent() {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { formatAmount, formatShortDate, formatRange } = useMembershipText();

  function listDetails({ receiptNumber, details }) {
    const { method, totalMinor, amountMinor, balanceMinor, writtenOffMinor, lastDate } = details;
    const { oldEndDate, newEndDate, newStartDate } = details;
    const isSale = totalMinor !== undefined;
    const unpaidMinor = isSale ? totalMinor - amountMinor : balanceMinor;
    const hasMovedEnd = !newStartDate && newEndDate !== oldEndDate;
    return [
      details.startDate && !isSale && formatRange(details),
      newStartDate && formatRange({ startDate: newStartDate, endDate: newEndDate }),
      hasMovedEnd &&
        t('memberships.eventDetails.endMoved', {
          date: formatShortDate(newEndDate),
          oldDate: formatShortDate(oldEndDate),
        }),
      lastDate && t('memberships.eventDetails.lastDay', { date: formatShortDate(lastDate) }),
      method && t(`memberships.methods.${method}`),
      receiptNumber && t('memberships.receipt.numbered', { number: receiptNumber }),
      unpaidMinor > 0 && t('memberships.eventDetails.unpaid', { amount: formatAmount(unpaidMinor) }),
      writtenOffMinor > 0 &&
        t('memberships.eventDetails.writtenOff', { amount: formatAmount(writtenOffMinor) }),
    ].filter(Boolean);
  }

  function formatEventAmount({ amountMinor, currency }, isNegative) {
    if (!amountMinor) return null;
    // Only a rejected online payment can be in another currency.
    return currency
      ? formatMoney(amountMinor, currency)
      : formatAmount(isNegative ? -amountMinor : amountMinor);
  }

  return (event) => {
    const { type, details } = event;
    if (!EVENT_STYLES[type]) return null;
    const { icon, tone, isNegative } = EVENT_STYLES[type];
    const titleValues = { plan: details.planName, oldPlan: details.oldPlanName, count: details.dayCount };
    return {
      icon,
      tone,
      title: t(`memberships.events.${type}`, titleValues),
      detail: listDetails(event).join(' · ') || null,
      amount: formatEventAmount(details, isNegative),
    };
  };
}
