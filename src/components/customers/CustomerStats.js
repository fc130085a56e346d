// A customer's recent visits, total paid and balance.
import { useTranslation } from 'react-i18next';
import { Row, StatTile } from '..';
import { addDays, getInstant } from '../../../functions/domain/calendar';
import { useCustomerText } from '../../hooks/useCustomerText';
import { useFetch } from '../../hooks/useFetch';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import { getRecentVisitCountQuery } from '../../services/backend/customers';

const RECENT_DAY_COUNT = 30;

export default function CustomerStats({ customer }) {
  const { t } = useTranslation();
  const { timeZone } = useOwnerGym();
  const { today, formatAmount } = useCustomerText();
  const startInstant = getInstant(addDays(today, 1 - RECENT_DAY_COUNT), '00:00', timeZone);
  const { data: recentVisitCount } = useFetch(getRecentVisitCountQuery(customer, startInstant));

  return (
    <Row align="stretch">
      <StatTile
        value={recentVisitCount ?? '–'}
        label={t('customers.record.recentVisits', { count: recentVisitCount ?? 0 })}
      />
      <StatTile value={formatAmount(customer.paidMinor)} label={t('customers.record.paid')} />
      <StatTile
        value={formatAmount(customer.owedMinor)}
        valueTone={customer.owedMinor > 0 ? 'danger' : 'default'}
        label={t('customers.record.owing')}
      />
    </Row>
  );
}
