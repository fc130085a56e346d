import { useTranslation } from 'react-i18next';
import { useFormat } from './useFormat';

/** Returns the wording of a plan's term and price in the current language. */
export function usePlanText() {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();

  /** "3 months" */
  function formatDuration({ durationUnit, durationCount }) {
    return t(`plans.duration.${durationUnit}`, { count: durationCount });
  }

  /** "3 months", "10 visits in 2 months" */
  function formatTerm(plan) {
    const duration = formatDuration(plan);
    return plan.visitLimit ? t('plans.packTerm', { count: plan.visitLimit, duration }) : duration;
  }

  /** The words beside a price: "day pass", "per month", "3 months", "10 visits". */
  function formatShortTerm({ durationUnit, durationCount, visitLimit }) {
    if (visitLimit) return t('plans.visitCount', { count: visitLimit });
    if (durationCount === 1) return t(`plans.singleTerm.${durationUnit}`);
    return formatDuration({ durationUnit, durationCount });
  }

  /** "$49", "$49.90", "Free" */
  function formatPrice(amountMinor, currency) {
    return amountMinor === 0 ? t('plans.free') : formatMoney(amountMinor, currency, { trimZeros: true });
  }

  return { formatDuration, formatTerm, formatShortTerm, formatPrice };
}
