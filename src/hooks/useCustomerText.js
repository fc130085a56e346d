import { useTranslation } from 'react-i18next';
import { addDays, countDaysBetween, getLocalDate } from '../../functions/domain/calendar';
import { useFormat } from './useFormat';
import { useToday } from './useNow';
import { useOwnerGym } from './useOwnerGym';

const NO_BREAK_SPACE = '\u00a0';

/** Returns the formatters that describe a customer of the owner's gym, in the gym's zone and currency. */
export function useCustomerText() {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatPhone, joinDetails } = useFormat();
  const { timeZone, currency, countryCode } = useOwnerGym();
  const today = useToday(timeZone);

  const formatAmount = (amountMinor) => formatMoney(amountMinor, currency, { trimZeros: true });

  function formatShortDate(date) {
    const style = date.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'medium';
    return formatDate(date, style).replaceAll(' ', NO_BREAK_SPACE);
  }

  const formatContact = ({ phone, email }) => (phone ? formatPhone(phone, countryCode) : email);

  function formatLastVisit({ lastVisitAt }) {
    if (!lastVisitAt) return t('customers.summary.noVisits');
    const count = countDaysBetween(getLocalDate(lastVisitAt, timeZone), today);
    if (count <= 0) return t('customers.summary.inToday');
    return count === 1 ? t('customers.summary.inYesterday') : t('customers.summary.lastIn', { count });
  }

  function formatEnd({ lastCoveredDate }) {
    const date = formatShortDate(lastCoveredDate);
    return lastCoveredDate < today
      ? t('customers.summary.ended', { date })
      : t('customers.summary.ends', { date });
  }

  function formatStanding(customer) {
    const { standing, frozenUntil, nextStartDate, visitsLeft } = customer;
    if (standing === 'frozen')
      return t('customers.summary.backOn', { date: formatShortDate(addDays(frozenUntil, 1)) });
    if (standing === 'upcoming')
      return t('customers.summary.starts', { date: formatShortDate(nextStartDate) });
    if (visitsLeft === 0 || (standing === 'active' && visitsLeft))
      return t('customers.summary.visitsLeft', { count: visitsLeft });
    return standing === 'expiring' || standing === 'expired'
      ? formatEnd(customer)
      : formatLastVisit(customer);
  }

  /** Returns the plan and the one fact that matters most, which under a `sort` is the sorted value. */
  function formatSummary(customer, sort = 'name') {
    if (!customer.planName) return formatContact(customer) ?? t('customers.summary.noContact');
    const formatDetail = { name: formatStanding, endDate: formatEnd, lastVisit: formatLastVisit }[sort];
    return joinDetails([customer.planName, formatDetail(customer)]);
  }

  return { today, formatAmount, formatShortDate, formatContact, formatSummary };
}
