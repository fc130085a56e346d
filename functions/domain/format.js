// Dates, times and numbers as text, shared by screens, receipts and messages.
import { getLocale } from './languages.js';

const DATE_STYLES = {
  dayMonth: { day: 'numeric', month: 'short' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  month: { month: 'short' },
  monthYear: { month: 'short', year: 'numeric' },
};

const formatters = new Map();

// Constructing an Intl formatter costs far more than using one, most of all on Hermes.
export function getFormatter(Formatter, locale, options) {
  const key = JSON.stringify([locale, options]);
  if (!formatters.has(key)) formatters.set(key, new Formatter(locale, options));
  return formatters.get(key);
}

/** Formats a 'YYYY-MM-DD' `date`; `style` is a key of DATE_STYLES. The device's time zone has no effect. */
export function formatDate(date, language, style = 'medium') {
  // English dates put the day first and spell the month, which no reader can misread.
  const locale = language === 'en' ? 'en-GB' : getLocale(language);
  const formatter = getFormatter(Intl.DateTimeFormat, locale, { ...DATE_STYLES[style], timeZone: 'UTC' });
  // German abbreviates with a full stop ("22. Okt."), which the end of a sentence would double.
  return formatter.format(Date.parse(`${date}T12:00:00Z`)).replace(/\.$/, '');
}

/** Formats an 'HH:mm' `time`. English omits the minutes of a whole hour ("11 PM"). */
export function formatTime(time, language) {
  const minute = language === 'en' && time.endsWith(':00') ? undefined : '2-digit';
  const options = { hour: 'numeric', minute, timeZone: 'UTC' };
  const formatter = getFormatter(Intl.DateTimeFormat, getLocale(language), options);
  return formatter.format(Date.parse(`2000-01-01T${time}:00Z`));
}

export function formatNumber(value, language, maximumFractionDigits = 0) {
  return getFormatter(Intl.NumberFormat, getLocale(language), { maximumFractionDigits }).format(value);
}
