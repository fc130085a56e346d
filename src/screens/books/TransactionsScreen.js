// The gym's books: totals, the filtered payments and the report. Wide screens show list and report together.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RANGE_PRESETS } from '../../../functions/domain/books/reports';
import { ALL_TIME } from '../../../functions/domain/memberships/totals';
import { IconButton, PagedList, Screen, SegmentedControl, SplitView } from '../../components';
import RevenueCard from '../../components/books/RevenueCard';
import TakingsBreakdown from '../../components/books/TakingsBreakdown';
import TotalsCard from '../../components/books/TotalsCard';
import TransactionDetail from '../../components/books/TransactionDetail';
import TransactionFilters from '../../components/books/TransactionFilters';
import TransactionRow from '../../components/books/TransactionRow';
import { useFormat } from '../../hooks/useFormat';
import { useIsWide } from '../../hooks/useIsWide';
import { useLiveDocument, useLiveList } from '../../hooks/useLiveQuery';
import { useToday } from '../../hooks/useNow';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import { useRouteRequest } from '../../hooks/useRouteRequest';
import { getTotalsQuery, getTransactionListQuery } from '../../services/backend/books';

const NO_FILTERS = { dates: { preset: 'allTime' }, method: null, status: null };
const VIEWS = ['payments', 'report'];

export default function TransactionsScreen() {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const gym = useOwnerGym();
  const today = useToday(gym.timeZone);
  const isWide = useIsWide();
  const openScreen = useOpenScreen();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [view, setView] = useState('payments');
  const [selectedId, setSelectedId] = useState(null);

  useRouteRequest('todayReport', () => {
    setFilters({ ...NO_FILTERS, dates: { preset: 'today' } });
    setView('report');
    setSelectedId(null);
  });

  const { dates, method, status } = filters;
  const range = dates.customRange ?? RANGE_PRESETS[dates.preset](today);
  const rangeLabel = dates.preset ? t(`books.ranges.${dates.preset}`) : formatDateRange(range);
  const isListHidden = !isWide && view === 'report';
  const allTimeQuery = useLiveDocument(getTotalsQuery(gym.id, ALL_TIME));
  const transactions = useLiveList(
    isListHidden ? null : getTransactionListQuery(gym.id, { range, method, status }),
  );

  function openTransaction(transactionId) {
    if (isWide) setSelectedId(transactionId);
    else openScreen('TransactionDetail', { transactionId });
  }

  function getEmptyState() {
    if (range || method || status) {
      return {
        icon: 'funnel-outline',
        title: t('books.noMatches.title'),
        message: t('books.noMatches.message'),
        action: {
          label: t('books.noMatches.action'),
          variant: 'grey',
          onPress: () => setFilters(NO_FILTERS),
        },
      };
    }
    return {
      icon: 'receipt-outline',
      title: t('books.empty.title'),
      message: t('books.empty.message'),
      action: { label: t('books.empty.action'), onPress: () => openScreen('Customers') },
    };
  }

  const revenue = <RevenueCard today={today} allTimeQuery={allTimeQuery} />;
  const breakdown = <TakingsBreakdown range={range} rangeLabel={rangeLabel} allTimeQuery={allTimeQuery} />;
  const header = (
    <>
      <TotalsCard
        today={today}
        allTimeQuery={allTimeQuery}
        onSelectPreset={(preset) => setFilters({ ...filters, dates: { preset } })}
      />
      {!isWide && (
        <SegmentedControl
          label={t('books.viewLabel')}
          options={VIEWS.map((value) => ({ value, label: t(`books.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      )}
      <TransactionFilters
        filters={filters}
        rangeLabel={rangeLabel}
        today={today}
        isDateOnly={isListHidden}
        onChange={setFilters}
      />
      {isListHidden && breakdown}
      {isListHidden && revenue}
    </>
  );

  const list = (
    <Screen
      title={t('common.tabs.Transactions')}
      actions={
        <IconButton
          icon="download-outline"
          label={t('books.export.title')}
          onPress={() => openScreen('Export')}
        />
      }
      isScrollable={false}
    >
      <PagedList
        query={transactions}
        header={header}
        empty={isListHidden ? null : getEmptyState()}
        isGrouped
        renderItem={({ item }) => (
          <TransactionRow
            transaction={item}
            today={today}
            isSelected={isWide && item.id === selectedId}
            onPress={() => openTransaction(item.id)}
          />
        )}
      />
    </Screen>
  );

  const detail = selectedId ? (
    <TransactionDetail key={selectedId} transactionId={selectedId} onClose={() => setSelectedId(null)} />
  ) : (
    <Screen title={t('books.views.report')}>
      {revenue}
      {breakdown}
    </Screen>
  );

  return <SplitView list={list} detail={detail} />;
}
