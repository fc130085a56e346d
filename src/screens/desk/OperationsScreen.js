// Today at the front desk: check-ins, takings, expiring memberships and arrivals.
import { useTranslation } from 'react-i18next';
import { Banner, Button, Screen } from '../../components';
import ArrivalsSection from '../../components/desk/ArrivalsSection';
import CheckInDesk from '../../components/desk/CheckInDesk';
import ExpiringSection from '../../components/desk/ExpiringSection';
import TodayTiles from '../../components/desk/TodayTiles';
import TodayVisitsCard from '../../components/desk/TodayVisitsCard';
import TwoColumns from '../../components/desk/TwoColumns';
import { useDesk } from '../../hooks/useDesk';
import { useFormat } from '../../hooks/useFormat';
import { useIsWide } from '../../hooks/useIsWide';
import { useLiveDocument, useLiveList } from '../../hooks/useLiveQuery';
import { useToday } from '../../hooks/useNow';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import { getTotalsQuery } from '../../services/backend/books';
import { getExpiringQuery } from '../../services/backend/desk';

export default function OperationsScreen() {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const { formatDate } = useFormat();
  const isWide = useIsWide();
  const gym = useOwnerGym();
  const today = useToday(gym.timeZone);
  const desk = useDesk();
  // On a phone, the matches need all the room above the keyboard.
  const isSearchOnly = desk.isSearching && !isWide;
  const totalsQuery = useLiveDocument(getTotalsQuery(gym.id, today));
  const expiringQuery = useLiveList(getExpiringQuery(gym.id));
  // The day's document does not exist before its first check-in or payment.
  const totals = totalsQuery.status === 'empty' ? {} : totalsQuery.data;

  return (
    <Screen
      isEdgeToEdge
      width="wide"
      header={
        <Banner
          eyebrow={formatDate(today, 'weekdayDayMonth')}
          title={t('desk.today.title', { gym: gym.name })}
        />
      }
    >
      <TwoColumns>
        <>
          {!isSearchOnly && <TodayVisitsCard totals={totals} />}
          <CheckInDesk
            desk={desk}
            searchAccessory={
              <Button label={t('desk.today.scan')} icon="scan" onPress={() => openScreen('Scanner')} />
            }
          />
          {!desk.isSearching && (
            <>
              <TodayTiles totals={totals} expiringCustomers={expiringQuery.data} />
              <ExpiringSection query={expiringQuery} />
            </>
          )}
        </>
        {!isSearchOnly && <ArrivalsSection today={today} />}
      </TwoColumns>
    </Screen>
  );
}
