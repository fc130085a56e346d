import { useTranslation } from 'react-i18next';
import { countDaysBetween, DAYS_PER_WEEK, getLocalDate } from '../../functions/domain/calendar';
import { useFormat } from './useFormat';
import { useToday } from './useNow';

/** Returns formatters for message dates, relative to today in the device's time zone. */
export function useMessageDates() {
  const { t } = useTranslation();
  const { formatDate, formatClockTime } = useFormat();
  const today = useToday();

  function formatDay(date, style = 'weekdayDayMonth') {
    if (date === today) return t('messaging.today');
    if (countDaysBetween(date, today) === 1) return t('messaging.yesterday');
    const isThisYear = date.slice(0, 4) === today.slice(0, 4);
    return formatDate(date, isThisYear || style === 'shortWeekday' ? style : 'medium');
  }

  function formatListTime(instant) {
    const date = getLocalDate(instant);
    if (date === today) return formatClockTime(instant);
    return formatDay(date, countDaysBetween(date, today) < DAYS_PER_WEEK ? 'shortWeekday' : 'dayMonth');
  }

  return { formatDay, formatListTime };
}
