// Net takings as bars: the days of one month, or twelve months.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isQueryLoaded } from '../../utils/getQueryStatus';
import { BarChart, Card, Chip, Column, IconButton, QueryState, Row, Skeleton, Text } from '..';
import { addMonths, listMonthDates } from '../../../functions/domain/books/reports';
import { getEarliestDate } from '../../../functions/domain/calendar';
import { getMonth } from '../../../functions/domain/memberships/totals';
import { useFormat } from '../../hooks/useFormat';
import { useLiveDocument } from '../../hooks/useLiveQuery';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import { getTotalsQuery } from '../../services/backend/books';

const CHART_HEIGHT = 150;
const MONTHS_PER_PAGE = { day: 1, month: 12 };

export default function RevenueCard({ today, allTimeQuery }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatNumber } = useFormat();
  const gym = useOwnerGym();
  const currentMonth = getMonth(today);
  const [{ unit, pageOffset }, setView] = useState({ unit: 'day', pageOffset: 0 });
  const lastMonth = addMonths(currentMonth, pageOffset * MONTHS_PER_PAGE[unit]);
  const firstMonth = addMonths(lastMonth, 1 - MONTHS_PER_PAGE[unit]);
  const earliestMonth = getEarliestDate(currentMonth, ...Object.keys(allTimeQuery.data?.byMonth ?? {}));
  const monthQuery = useLiveDocument(unit === 'day' ? getTotalsQuery(gym.id, lastMonth) : null);
  const query = unit === 'day' ? monthQuery : allTimeQuery;
  const formatMonth = (month, style = 'monthYear') => formatDate(`${month}-01`, style);

  function listDayBars() {
    return listMonthDates(lastMonth).map((date, index) => ({
      value: query.data?.byDay?.[date] ?? 0,
      label: formatNumber(index + 1),
      name: formatDate(date, 'dayMonth'),
      isHighlighted: date === today,
    }));
  }

  function listMonthBars() {
    const months = Array.from({ length: MONTHS_PER_PAGE.month }, (_value, index) =>
      addMonths(firstMonth, index),
    );
    return months.map((month) => ({
      value: query.data?.byMonth?.[month] ?? 0,
      label: formatMonth(month, 'month'),
      name: formatMonth(month),
      isHighlighted: month === currentMonth,
    }));
  }

  const bars = unit === 'day' ? listDayBars() : listMonthBars();
  const total = formatMoney(
    bars.reduce((sum, { value }) => sum + value, 0),
    gym.currency,
  );
  const bestBar = bars.reduce((best, bar) => (bar.value > best.value ? bar : best));
  const periodLabel =
    unit === 'day'
      ? formatMonth(lastMonth)
      : t('common.dateRange', { start: formatMonth(firstMonth), end: formatMonth(lastMonth) });
  const barDescriptions = bars
    .filter(({ value }) => value !== 0)
    .map(({ name, value }) => `${name} ${formatMoney(value, gym.currency)}`);

  return (
    <Card>
      <Row justify="space-between" isWrapping>
        <Text variant="heading" isHeading>
          {t('books.revenue.title')}
        </Text>
        <Row>
          {Object.keys(MONTHS_PER_PAGE).map((option) => (
            <Chip
              key={option}
              label={t(`books.revenue.units.${option}`)}
              isSelected={unit === option}
              onPress={() => setView({ unit: option, pageOffset: 0 })}
            />
          ))}
        </Row>
      </Row>
      <Row>
        <Column gap={0} isFlexible>
          <Text variant="title">{isQueryLoaded(query) ? total : '–'}</Text>
          <Text variant="caption" tone="secondary">
            {periodLabel}
          </Text>
        </Column>
        <IconButton
          icon="chevron-back"
          label={t('books.revenue.earlier')}
          isDisabled={firstMonth <= earliestMonth}
          onPress={() => setView({ unit, pageOffset: pageOffset - 1 })}
        />
        <IconButton
          icon="chevron-forward"
          label={t('books.revenue.later')}
          isDisabled={pageOffset === 0}
          onPress={() => setView({ unit, pageOffset: pageOffset + 1 })}
        />
      </Row>
      <QueryState
        isInline
        query={isQueryLoaded(query) ? { status: 'ready' } : query}
        skeleton={<Skeleton height={CHART_HEIGHT} />}
      >
        <BarChart data={bars} height={CHART_HEIGHT} label={[periodLabel, ...barDescriptions].join('; ')} />
        <Text variant="caption" tone="secondary">
          {bestBar.value > 0
            ? t(`books.revenue.best.${unit}`, {
                name: bestBar.name,
                amount: formatMoney(bestBar.value, gym.currency),
              })
            : t('books.revenue.empty')}
        </Text>
      </QueryState>
    </Card>
  );
}
