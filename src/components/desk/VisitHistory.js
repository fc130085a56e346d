// One person's visits by month, above the selected day's check-ins. `scope` is getMonthVisitsQuery()'s.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isQueryLoaded } from '../../utils/getQueryStatus';
import { Card, Column, IconButton, ListRow, QueryState, Row, RowGroup, Text } from '..';
import { addDuration } from '../../../functions/domain/calendar';
import { getMonthStart } from '../../../functions/domain/desk/visitCharts';
import { SPACING } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useLiveList } from '../../hooks/useLiveQuery';
import { useToday } from '../../hooks/useNow';
import { getMonthVisitsQuery } from '../../services/backend/desk';
import MonthGrid from './MonthGrid';

export default function VisitHistory({ scope, renderVisitControl }) {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormat();
  const today = useToday(scope.timeZone);
  const [monthStart, setMonthStart] = useState(getMonthStart(today));
  const [pressedDate, setPressedDate] = useState(null);
  const query = useLiveList(getMonthVisitsQuery(scope, monthStart));
  const visitDates = query.data.map(({ date }) => date);
  const selectedDate = visitDates.includes(pressedDate) ? pressedDate : visitDates[0];

  const moveMonth = (monthCount) => setMonthStart(addDuration(monthStart, monthCount, 'month'));

  return (
    <>
      <Card style={{ padding: SPACING.sm }}>
        <Row>
          <IconButton
            icon="chevron-back"
            label={t('desk.calendar.previous')}
            variant="plain"
            onPress={() => moveMonth(-1)}
          />
          <Column gap={0} isFlexible>
            <Text variant="bodyStrong" align="center">
              {formatDate(monthStart, 'monthYear')}
            </Text>
            <Text variant="caption" tone="secondary" align="center">
              {isQueryLoaded(query) ? t('desk.calendar.visits', { count: visitDates.length }) : '–'}
            </Text>
          </Column>
          <IconButton
            icon="chevron-forward"
            label={t('desk.calendar.next')}
            variant="plain"
            isDisabled={monthStart >= getMonthStart(today)}
            onPress={() => moveMonth(1)}
          />
        </Row>
        <MonthGrid
          monthStart={monthStart}
          today={today}
          markedDates={visitDates}
          selectedDate={selectedDate}
          onSelect={setPressedDate}
        />
      </Card>
      <QueryState isInline query={query} skeleton={null}>
        <RowGroup>
          {query.data
            .filter(({ date }) => date === selectedDate)
            .map((visit) => (
              <ListRow
                key={visit.id}
                icon="enter-outline"
                tone="success"
                title={formatDateTime(visit.at, scope.timeZone, 'dayMonth')}
                hint={visit.planName}
                control={renderVisitControl?.(visit)}
              />
            ))}
        </RowGroup>
      </QueryState>
    </>
  );
}
