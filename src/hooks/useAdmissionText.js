import { useTranslation } from 'react-i18next';
import { countDaysBetween } from '../../functions/domain/calendar';
import { useFormat } from './useFormat';
import { useMembershipText } from './useMembershipText';
import { useOwnerGym } from './useOwnerGym';

/** Returns the front desk's wording, in the zone and currency of the owner's gym. */
export function useAdmissionText() {
  const { t } = useTranslation();
  const { timeZone } = useOwnerGym();
  const { formatClockTime } = useFormat();
  const { today, formatAmount, formatShortDate, formatTimeLeft } = useMembershipText();

  function formatRefusal({ cause, date, customer }) {
    if (cause) return t(`desk.causes.${cause}`, { date: date && formatShortDate(date) });
    return t('desk.result.cameInAt', { time: formatClockTime(customer.lastVisitAt, timeZone) });
  }

  function formatRemainder({ visitsLeft, endDate }, { lastCoveredDate }) {
    if (visitsLeft !== null) return t('desk.result.visitsLeft', { count: visitsLeft });
    const count = countDaysBetween(today, endDate) + 1;
    if (lastCoveredDate > endDate) return t('desk.result.daysLeftRenewed', { count });
    return count === 1 ? t('memberships.card.endsToday') : t('desk.result.daysLeft', { count });
  }

  function formatEnd({ lastCoveredDate }) {
    if (lastCoveredDate >= today) return formatTimeLeft(lastCoveredDate);
    return t('desk.causes.ended', { date: formatShortDate(lastCoveredDate) });
  }

  const formatDebt = ({ owedMinor }) => t('desk.result.owes', { amount: formatAmount(owedMinor) });
  return { formatRefusal, formatRemainder, formatEnd, formatDebt };
}
