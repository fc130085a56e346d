// The line above a sale's button, which stays in view while the form scrolls.
import { useTranslation } from 'react-i18next';
import { Notice, Text } from '..';
import { useMembershipText } from '../../hooks/useMembershipText';

export default function SaleSummary({ sale, quote }) {
  const { t } = useTranslation();
  const { formatExactAmount, formatShortDate } = useMembershipText();
  const unpaidMinor = quote.totalMinor - (sale.paidMinor ?? quote.totalMinor);
  if (quote.totalMinor < 0) return null;
  if (unpaidMinor > 0) {
    return (
      <Notice
        tone="warning"
        isPlain
        message={t('memberships.sale.leftToPay', { amount: formatExactAmount(unpaidMinor) })}
      />
    );
  }

  return (
    <Text variant="caption" tone="secondary" align="center">
      {t('memberships.sale.summary', {
        amount: formatExactAmount(quote.totalMinor),
        date: formatShortDate(quote.endDate),
      })}
    </Text>
  );
}
