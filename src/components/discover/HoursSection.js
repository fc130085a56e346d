// The coming week's opening hours, starting with the gym's today, and later exceptions.
import { useTranslation } from 'react-i18next';
import { getWallClock } from '../../../functions/domain/calendar';
import { getWeekSchedule } from '../../../functions/domain/discover/weekSchedule';
import { useFormat } from '../../hooks/useFormat';
import { useGymText } from '../../hooks/useGymText';
import { useNow } from '../../hooks/useNow';
import { Badge, Card, Column, Divider, Row, SectionHeader, Text } from '..';

function HoursRow({ day, dateStyle, isToday = false }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { formatRanges } = useGymText();
  const textProps = isToday ? { variant: 'bodyStrong' } : { tone: 'secondary' };

  return (
    <Row align="flex-start" accessible>
      <Column gap={0} isFlexible>
        <Row isWrapping>
          <Text {...textProps}>{formatDate(day.date, dateStyle)}</Text>
          {isToday && <Badge tone="accent" label={t('discover.hours.today')} />}
        </Row>
        {day.isSpecial && (
          <Text variant="caption" tone="warning" isUserText>
            {day.label ?? t('discover.hours.special')}
          </Text>
        )}
      </Column>
      <Text {...textProps} align="end">
        {formatRanges(day.ranges)}
      </Text>
    </Row>
  );
}

export default function HoursSection({ gym }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const now = useNow();
  const gymClock = getWallClock(now, gym.timeZone);
  const { week, upcoming } = getWeekSchedule(gym, gymClock.date);
  // A gym that lists no weekly hours is not "closed" all week.
  const knownDays = gym.hours.length > 0 ? week : week.filter((day) => day.isSpecial);
  if (knownDays.length === 0 && upcoming.length === 0 && !gym.hoursNote) return null;

  const isInOtherZone = gymClock.time !== getWallClock(now).time;
  const notes = [
    gym.hoursNote,
    isInOtherZone && t('discover.hours.localTime', { time: formatTime(gymClock.time) }),
  ];
  return (
    <Column>
      <SectionHeader title={t('discover.hours.title')} />
      <Card gap="gap">
        {knownDays.map((day) => (
          <HoursRow key={day.date} day={day} dateStyle="weekday" isToday={day.date === gymClock.date} />
        ))}
        {upcoming.length > 0 && knownDays.length > 0 && <Divider />}
        {upcoming.length > 0 && <Text variant="label">{t('discover.hours.upcoming')}</Text>}
        {upcoming.map((day) => (
          <HoursRow key={day.date} day={day} dateStyle="medium" />
        ))}
        {notes.filter(Boolean).map((note) => (
          <Text key={note} variant="caption" tone="faint" isUserText align="auto">
            {note}
          </Text>
        ))}
      </Card>
    </Column>
  );
}
