// The days of one month. Those in `markedDates` are filled and can be selected.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, Text, Touchable } from '..';
import { listCalendarWeeks } from '../../../functions/domain/desk/visitCharts';
import { MIN_TARGET, RADII } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useStyles } from '../../hooks/useTheme';

export default function MonthGrid({ monthStart, today, markedDates, selectedDate, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { formatDate, formatNumber } = useFormat();
  const weeks = listCalendarWeeks(monthStart);
  const firstFullWeek = weeks.find((week) => week.every(Boolean));

  function renderDay(date, index) {
    if (!date) return <View key={index} style={styles.cell} />;
    const isMarked = markedDates.includes(date);
    const isSelected = date === selectedDate;
    const markedTone = isSelected ? 'onAccent' : 'default';
    const dayNumber = (
      <View
        style={[
          styles.day,
          date === today && styles.today,
          isMarked && styles.marked,
          isSelected && styles.selected,
        ]}
      >
        <Text
          variant={isMarked ? 'label' : 'caption'}
          tone={isMarked ? markedTone : 'faint'}
          maxFontSizeMultiplier={1.3}
        >
          {formatNumber(Number(date.slice(-2)))}
        </Text>
      </View>
    );
    if (!isMarked)
      return (
        <View key={date} style={styles.cell}>
          {dayNumber}
        </View>
      );
    return (
      <Touchable
        key={date}
        label={t('desk.calendar.visitedOn', { date: formatDate(date, 'long') })}
        isSelected={isSelected}
        onPress={() => onSelect(date)}
        style={styles.cell}
      >
        {dayNumber}
      </Touchable>
    );
  }

  return (
    <View>
      <Row gap={0}>
        {firstFullWeek.map((date) => (
          <Text
            key={date}
            variant="small"
            tone="secondary"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={styles.weekday}
          >
            {formatDate(date, 'shortWeekday')}
          </Text>
        ))}
      </Row>
      {weeks.map((week, index) => (
        <Row key={index} gap={0}>
          {week.map(renderDay)}
        </Row>
      ))}
    </View>
  );
}

const createStyles = (palette) => ({
  weekday: { flex: 1 },
  cell: { flex: 1, minWidth: 0, height: MIN_TARGET, alignItems: 'center', justifyContent: 'center' },
  day: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  today: { borderWidth: 1, borderColor: palette.lineStrong },
  marked: { borderWidth: 1, borderColor: palette.accent, backgroundColor: palette.tints.accent },
  selected: { backgroundColor: palette.accent },
});
