// The one status that an owner should see first: archived, then money owed, then the membership's standing.
import { useTranslation } from 'react-i18next';
import { useCustomerText } from '../../hooks/useCustomerText';
import { Badge } from '..';

const STANDING_BADGES = {
  active: { tone: 'success' },
  expiring: { tone: 'warning' },
  absent: { tone: 'warning' },
  frozen: { tone: 'info', icon: 'snow' },
  upcoming: { tone: 'accent' },
  expired: { tone: 'neutral' },
  no_plan: { tone: 'neutral' },
  archived: { tone: 'neutral', icon: 'archive-outline' },
};

export default function StandingBadge({ customer }) {
  const { t } = useTranslation();
  const { formatAmount } = useCustomerText();
  const standing = customer.archivedAt ? 'archived' : customer.standing;

  if (customer.owedMinor > 0 && !customer.archivedAt) {
    return <Badge tone="danger" label={t('customers.owes', { amount: formatAmount(customer.owedMinor) })} />;
  }
  return <Badge {...STANDING_BADGES[standing]} label={t(`customers.standings.${standing}`)} />;
}
