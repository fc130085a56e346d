import { useTranslation } from 'react-i18next';
import { DAYS_PER_WEEK } from '../../functions/domain/calendar';
import { useFormat } from './useFormat';
import { usePlanText } from './usePlanText';

/** Returns the wording of a gym's distance, price and hours in the current language. */
export function useGymText() {
  const { t } = useTranslation();
  const { formatDate, formatNumber, formatTime } = useFormat();
  const { formatDuration, formatPrice, formatShortTerm } = usePlanText();

  /** "0.6 km", "12 km" */
  function formatDistance(distanceKm) {
    return t('discover.distance', {
      distance: formatNumber(Math.max(distanceKm, 0.1), distanceKm < 10 ? 1 : 0),
    });
  }

  /** Returns `{ price: "$12", term: "day pass", monthly: "from $39/mo" | null }`, or null without a paid plan. */
  function describeLowestPrice({ priceSummary: { lowest, monthlyMinor }, currency }) {
    if (!lowest) return null;
    const hasOtherMonthlyPrice = monthlyMinor > 0 && monthlyMinor !== lowest.priceMinor;
    return {
      price: formatPrice(lowest.priceMinor, currency),
      term: lowest.isTrial
        ? t('discover.card.trialTerm', { term: formatDuration(lowest) })
        : formatShortTerm(lowest),
      monthly: hasOtherMonthlyPrice
        ? t('discover.card.monthlyFrom', { price: formatPrice(monthlyMinor, currency) })
        : null,
    };
  }

  /** Words the `next` of getOpenStatus(): "closes 11 PM", "opens 6 AM tomorrow", "opens Mon 6 AM". */
  function formatNextChange({ isOpen, next: { date, time, dayOffset } }) {
    const values = {
      time: formatTime(time),
      day: formatDate(date, dayOffset < DAYS_PER_WEEK ? 'shortWeekday' : 'dayMonth'),
    };
    if (isOpen) {
      const isTonight = dayOffset === 0 || (dayOffset === 1 && time <= '04:00');
      return isTonight ? t('discover.status.closes', values) : t('discover.status.closesOn', values);
    }
    if (dayOffset === 0) return t('discover.status.opens', values);
    return dayOffset === 1
      ? t('discover.status.opensTomorrow', values)
      : t('discover.status.opensOn', values);
  }

  /** Words one day's `ranges`, one per line. */
  function formatRanges(ranges) {
    if (ranges.length === 0) return t('discover.status.closed');
    const formatRange = ({ open, close }) =>
      open === '00:00' && close === '00:00'
        ? t('discover.status.alwaysOpen')
        : t('discover.hours.range', { open: formatTime(open), close: formatTime(close) });
    return ranges.map(formatRange).join('\n');
  }

  return { formatDistance, describeLowestPrice, formatNextChange, formatRanges };
}
