// Today's check-in count beside its chart by hour. `totals` is null while unknown.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BarChart, Card, Column, Row, Text } from '..';
import { getWallClock } from '../../../functions/domain/calendar';
import { listHourlyVisits } from '../../../functions/domain/desk/visitCharts';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useOwnerGym } from '../../hooks/useOwnerGym';

export default function TodayVisitsCard({ totals }) {
  const { t } = useTranslation();
  const { formatNumber, formatTime } = useFormat();
  const { timeZone } = useOwnerGym();
  const currentHour = getWallClock(useNow(), timeZone).hour;
  const visitCount = totals?.visitCount ?? 0;
  const bars = listHourlyVisits(totals?.visitsByHour).map(({ hour, count }) => ({
    value: count,
    label: formatTime(`${String(hour).padStart(2, '0')}:00`),
    isHighlighted: hour === currentHour,
  }));
  const barDescriptions = bars
    .filter(({ value }) => value > 0)
    .map(({ label, value }) => `${label}: ${formatNumber(value)}`);

  return (
    <Card>
      <Row gap="md">
        <Column accessible gap={0} style={styles.figure}>
          <Text variant="display" tone="accent">
            {totals ? formatNumber(visitCount) : '–'}
          </Text>
          <Text variant="caption" tone="secondary">
            {t('desk.today.checkIns', { count: visitCount })}
          </Text>
        </Column>
        <BarChart
          data={bars}
          label={[t('desk.today.chart'), ...barDescriptions].join('. ')}
          height={76}
          style={styles.chart}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ figure: { maxWidth: '45%' }, chart: { flex: 1 } });
