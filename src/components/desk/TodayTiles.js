// Today's takings, expiring memberships and new messages. `totals` is null while unknown.
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row, StatTile } from '..';
import { useCustomerText } from '../../hooks/useCustomerText';
import { useFetch } from '../../hooks/useFetch';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import { useUnreadCount } from '../../hooks/useUnreadCount';
import { getExpiringCountQuery } from '../../services/backend/desk';

export default function TodayTiles({ totals, expiringCustomers }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const gym = useOwnerGym();
  const { formatNumber } = useFormat();
  const { today, formatAmount } = useCustomerText();
  const unreadCount = useUnreadCount('owner');
  const isFocused = useIsFocused();
  // A count has no listener, so it is read again after anything that may have changed it.
  const revision = [today, isFocused, totals?.paymentCount, ...expiringCustomers.map(({ id }) => id)];
  const expiringCount = useFetch(getExpiringCountQuery(gym.id, revision)).data;

  return (
    <Row align="stretch">
      <StatTile
        icon="cash"
        tone="success"
        value={totals ? formatAmount(totals.netMinor ?? 0) : '–'}
        label={t('desk.today.taken')}
        onPress={() => openScreen('Transactions', { open: 'todayReport' })}
      />
      <StatTile
        icon="hourglass"
        tone="warning"
        value={expiringCount === null ? '–' : formatNumber(expiringCount)}
        label={t('desk.today.expiring')}
        onPress={() => openScreen('Customers', { filter: 'expiring' })}
      />
      <StatTile
        icon="chatbubbles"
        tone="info"
        value={formatNumber(unreadCount)}
        label={t('desk.today.messages', { count: unreadCount })}
        onPress={() => openScreen('Inbox')}
      />
    </Row>
  );
}
