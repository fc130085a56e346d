import { addDays } from '../../functions/domain/calendar';
import { useFormat } from './useFormat';
import { useGymText } from './useGymText';

const REFERENCE_SUNDAY = '2023-01-01';

/** Returns the hours editor's wording of ranges and weekdays in the current language. */
export function useHoursText() {
  const { formatDate } = useFormat();
  const { formatRanges } = useGymText();
  return {
    formatRanges: (ranges, separator = ', ') => formatRanges(ranges).replaceAll('\n', separator),
    formatWeekday: (day, style = 'weekday') => formatDate(addDays(REFERENCE_SUNDAY, day), style),
  };
}
