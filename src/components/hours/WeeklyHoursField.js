// The week at a glance. A day, or a shortcut for several, opens the sheet that edits its hours.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, ListRow, Notice, RowGroup, Text, TextLink } from '..';
import {
  getDayRanges,
  setDayRanges,
  WEEKDAYS_FROM_MONDAY,
} from '../../../functions/domain/listings/hoursEditing';
import { useHoursText } from '../../hooks/useHoursText';
import DayHoursSheet from './DayHoursSheet';

const DAY_GROUPS = { allDays: WEEKDAYS_FROM_MONDAY, weekdays: [1, 2, 3, 4, 5], weekend: [6, 0] };

export default function WeeklyHoursField({ value: hours, onChange, error }) {
  const { t } = useTranslation();
  const { formatRanges, formatWeekday } = useHoursText();
  const [editedDays, setEditedDays] = useState(null);
  const hasHours = hours.length > 0;

  function renderDay(day) {
    const ranges = getDayRanges(hours, day);
    const hoursText = (
      <Text variant="caption" tone={ranges.length > 0 ? 'default' : 'secondary'} align="end">
        {hasHours ? formatRanges(ranges, '\n') : t('listings.hours.notSet')}
      </Text>
    );
    return (
      <ListRow
        key={day}
        title={formatWeekday(day)}
        trailing={hoursText}
        hasChevron
        onPress={() => setEditedDays([day])}
      />
    );
  }

  return (
    <>
      <ChipRow>
        {Object.entries(DAY_GROUPS).map(([groupId, days]) => (
          <Chip
            key={groupId}
            icon="create-outline"
            label={t(`listings.hours.groups.${groupId}`)}
            onPress={() => setEditedDays(days)}
          />
        ))}
      </ChipRow>
      <RowGroup>{WEEKDAYS_FROM_MONDAY.map(renderDay)}</RowGroup>
      <Notice message={error} />
      {hasHours && (
        <TextLink
          label={t('listings.hours.clear')}
          onPress={() => onChange([])}
          style={{ alignSelf: 'flex-start' }}
        />
      )}
      {editedDays && (
        <DayHoursSheet
          initialDays={editedDays}
          initialRanges={hasHours ? getDayRanges(hours, editedDays[0]) : undefined}
          onApply={({ days, ranges }) => onChange(setDayRanges(hours, days, ranges))}
          onClose={() => setEditedDays(null)}
        />
      )}
    </>
  );
}
