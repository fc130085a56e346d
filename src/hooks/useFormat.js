import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getWallClock } from '../../functions/domain/calendar';
import { formatDate, formatNumber, formatTime } from '../../functions/domain/format';
import { formatMoney } from '../../functions/domain/money';
import { formatPhone } from '../../functions/domain/phone';
import { isolateValue } from '../../functions/domain/textDirection';

function createFormatters(language, t) {
  return {
    language,
    formatDate: (date, style) => formatDate(date, language, style),
    formatDateRange: ({ startDate, endDate }, formatBound = (date) => formatDate(date, language)) =>
      startDate === endDate
        ? formatBound(startDate)
        : t('common.dateRange', { start: formatBound(startDate), end: formatBound(endDate) }),
    formatTime: (time) => formatTime(time, language),
    formatNumber: (value, fractionDigits) => formatNumber(value, language, fractionDigits),
    formatMoney: (amountMinor, currency, options) => formatMoney(amountMinor, currency, language, options),
    // The isolate keeps the digit groups in order inside right-to-left text.
    formatPhone: (phone, countryCode) => `\u2066${formatPhone(phone, countryCode)}\u2069`,
    joinDetails: (details) =>
      details
        .filter(Boolean)
        .map((detail) => isolateValue(detail, language))
        .join(' · '),
    // These two take an instant. Without `timeZone` they use the device's zone.
    formatClockTime: (instant, timeZone) => formatTime(getWallClock(instant, timeZone).time, language),
    formatDateTime(instant, timeZone, style) {
      const { date, time } = getWallClock(instant, timeZone);
      return t('common.dateTime', {
        date: formatDate(date, language, style),
        time: formatTime(time, language),
      });
    },
  };
}

/** Returns the domain's formatters, bound to the current language. */
export function useFormat() {
  const { t, i18n } = useTranslation();
  return useMemo(() => createFormatters(i18n.language, t), [i18n.language, t]);
}
