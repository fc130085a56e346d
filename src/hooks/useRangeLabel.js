import { useTranslation } from 'react-i18next';
import { useFormat } from './useFormat';

/** Names a date filter, which is `{ preset }` or `{ customRange }`. */
export function useRangeLabel({ preset, customRange }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  if (preset) return t(`books.ranges.${preset}`);
  const { startDate, endDate } = customRange;
  if (startDate === endDate) return formatDate(startDate);
  return t('books.dateRange', { startDate: formatDate(startDate), endDate: formatDate(endDate) });
}
