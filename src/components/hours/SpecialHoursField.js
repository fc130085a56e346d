// The dated exceptions to the weekly hours. Consecutive dates with the same hours are one row.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, ListRow, Notice, RowGroup, SectionHeader, Text } from '..';
import {
  listSpecialPeriods,
  removeSpecialPeriod,
  setSpecialPeriod,
} from '../../../functions/domain/listings/hoursEditing';
import { useFormat } from '../../hooks/useFormat';
import { useHoursText } from '../../hooks/useHoursText';
import SpecialHoursSheet from './SpecialHoursSheet';

export default function SpecialHoursField({ value: specialHours, onChange, error }) {
  const { t } = useTranslation();
  const { formatDate, joinDetails } = useFormat();
  const { formatRanges } = useHoursText();
  const [editor, setEditor] = useState(null);

  function formatDates({ startDate, endDate }) {
    if (startDate === endDate) return formatDate(startDate);
    return t('common.dateRange', {
      start: formatDate(startDate, 'dayMonth'),
      end: formatDate(endDate),
    });
  }

  function applyPeriod(period) {
    const otherRows = editor.period ? removeSpecialPeriod(specialHours, editor.period) : specialHours;
    onChange(setSpecialPeriod(otherRows, period));
    setEditor(null);
  }

  const renderPeriod = (period) => (
    <ListRow
      key={period.startDate}
      icon="calendar-outline"
      title={formatDates(period)}
      hint={joinDetails([period.label, formatRanges(period.ranges)])}
      onPress={() => setEditor({ period })}
      control={
        <IconButton
          variant="plain"
          icon="trash-outline"
          label={t('listings.hours.removeSpecial', { dates: formatDates(period) })}
          onPress={() => onChange(removeSpecialPeriod(specialHours, period))}
        />
      }
    />
  );

  return (
    <>
      <SectionHeader title={t('listings.hours.special')} />
      <Text variant="caption" tone="secondary">
        {t('listings.hours.specialHint')}
      </Text>
      <RowGroup>{listSpecialPeriods(specialHours).map(renderPeriod)}</RowGroup>
      <Notice message={error} />
      <Button
        variant="grey"
        icon="add"
        label={t('listings.hours.addSpecial')}
        onPress={() => setEditor({})}
      />
      {editor && (
        <SpecialHoursSheet period={editor.period} onApply={applyPeriod} onClose={() => setEditor(null)} />
      )}
    </>
  );
}
