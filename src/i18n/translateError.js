import { formatDate } from '../../functions/domain/format';
import { formatMoney } from '../../functions/domain/money';
import { i18n } from './index';

/** `amountMinor` with `currency` is available to the message as {{amount}}; `date` is formatted too. */
function formatDetails({ amountMinor, currency, date, ...details }) {
  return {
    ...details,
    currency,
    amount: amountMinor === undefined ? details.amount : formatMoney(amountMinor, currency, i18n.language),
    date: date && formatDate(date, i18n.language),
  };
}

/** Returns the message for `{ reason, details }`, or null when there is no error. */
export function translateError(t, error) {
  if (!error) return null;
  const details = formatDetails(error.details ?? {});
  // `replace` keeps detail names such as "context" or "lng" from being read as i18next options.
  return t([`errors.${error.reason}`, 'errors.unexpected'], { replace: details, count: details.count });
}
