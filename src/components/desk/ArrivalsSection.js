// Who came in today, latest first.
import { useTranslation } from 'react-i18next';
import { Button, Text } from '..';
import { useFormat } from '../../hooks/useFormat';
import { useLiveList } from '../../hooks/useLiveQuery';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import { getArrivalsQuery } from '../../services/backend/desk';
import CustomerRow from '../customers/CustomerRow';
import DeskSection from './DeskSection';

// These rows are not virtualised. The customer list, sorted by last visit, shows the rest.
const MAX_ROW_COUNT = 30;

export default function ArrivalsSection({ today }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const gym = useOwnerGym();
  const { formatClockTime } = useFormat();
  const query = useLiveList(getArrivalsQuery(gym, today));

  const renderRow = (customer) => (
    <CustomerRow
      key={customer.id}
      customer={customer}
      hint={customer.planName}
      onPress={() => openScreen('Customer', { customerId: customer.id })}
      trailing={
        <Text variant="caption" tone="secondary">
          {formatClockTime(customer.lastVisitAt, gym.timeZone)}
        </Text>
      }
    />
  );

  return (
    <>
      <DeskSection
        title={t('desk.arrivals.title')}
        query={query}
        emptyMessage={t('desk.arrivals.empty')}
        renderRow={renderRow}
      />
      {query.hasMore && query.data.length < MAX_ROW_COUNT && (
        <Button label={t('desk.arrivals.showEarlier')} variant="grey" size="small" onPress={query.loadMore} />
      )}
    </>
  );
}
