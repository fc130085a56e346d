// The hours of one day: open at set times, open 24 hours, or closed (no ranges).
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, IconButton, Notice, Row, SegmentedControl, TextLink, TimeField } from '..';
import { getInterval, MINUTES_PER_DAY } from '../../../functions/domain/hours';
import { ALL_DAY_RANGE, DEFAULT_RANGE, addRange } from '../../../functions/domain/listings/hoursEditing';
import { MAX_RANGES_PER_DAY } from '../../../functions/domain/listings/hoursSchema';

const MODES = ['timed', 'allDay', 'closed'];

function getMode(ranges) {
  if (ranges.length === 0) return 'closed';
  const [{ open, close }] = ranges;
  return open === ALL_DAY_RANGE.open && close === ALL_DAY_RANGE.close ? 'allDay' : 'timed';
}

function RangeRow({ range, isLabelHidden, onChange, onRemove }) {
  const { t } = useTranslation();

  return (
    <Column gap="xs">
      <Row align="flex-end">
        {['open', 'close'].map((edge) => (
          <TimeField
            key={edge}
            label={t(`listings.hours.edges.${edge}`)}
            isLabelHidden={isLabelHidden}
            value={range[edge]}
            onChange={(time) => onChange({ ...range, [edge]: time })}
            style={styles.time}
          />
        ))}
        {onRemove && (
          <IconButton
            variant="plain"
            icon="trash-outline"
            label={t('listings.hours.removeRange')}
            onPress={onRemove}
            style={styles.removeButton}
          />
        )}
      </Row>
      {getInterval(range).end > MINUTES_PER_DAY && (
        <Notice isPlain tone="neutral" icon="moon-outline" message={t('listings.hours.nextDay')} />
      )}
    </Column>
  );
}

export default function RangesField({ value: ranges, onChange, error }) {
  const { t } = useTranslation();
  // The mode is state because typing times can pass through midnight to midnight.
  const [mode, setMode] = useState(getMode(ranges));
  const [timedRanges, setTimedRanges] = useState(mode === 'timed' ? ranges : [DEFAULT_RANGE]);

  function changeMode(nextMode) {
    setMode(nextMode);
    onChange({ timed: timedRanges, allDay: [ALL_DAY_RANGE], closed: [] }[nextMode]);
  }

  function changeRanges(nextRanges) {
    setTimedRanges(nextRanges);
    onChange(nextRanges);
  }

  return (
    <Column>
      <SegmentedControl
        label={t('listings.sections.hours')}
        options={MODES.map((value) => ({ value, label: t(`listings.hours.modes.${value}`) }))}
        value={mode}
        onChange={changeMode}
      />
      {mode === 'timed' &&
        timedRanges.map((range, index) => (
          <RangeRow
            key={index}
            range={range}
            isLabelHidden={index > 0}
            onChange={(nextRange) =>
              changeRanges(timedRanges.map((other) => (other === range ? nextRange : other)))
            }
            onRemove={
              timedRanges.length > 1
                ? () => changeRanges(timedRanges.filter((other) => other !== range))
                : null
            }
          />
        ))}
      <Notice isPlain message={error} />
      {mode === 'timed' && timedRanges.length < MAX_RANGES_PER_DAY && (
        <TextLink
          icon="add"
          label={t('listings.hours.addRange')}
          onPress={() => changeRanges(addRange(timedRanges))}
          style={styles.addLink}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  time: { flex: 1 },
  removeButton: { marginBottom: 3 },
  addLink: { alignSelf: 'flex-start' },
});
