import { useTranslation } from 'react-i18next';
import { Column, DateField, FormField, Notice, Row, SegmentedControl, Text, TimeField } from '..';
import { addDays, getWallClock } from '../../../functions/domain/calendar';
import { MAX_OUTREACHES_PER_DAY, MAX_SCHEDULE_DAYS } from '../../../functions/domain/reminders/outreach';
import { isInSendWindow } from '../../../functions/domain/reminders/rules';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useOwnerGym } from '../../hooks/useOwnerGym';

export default function ScheduleFields({ control, values: { schedule, channel }, isDayFull }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { timeZone } = useOwnerGym();
  const wallClock = getWallClock(useNow(), timeZone);
  const sendTime = schedule.isLater ? schedule.time : wallClock.time;
  const mayDisturb = channel !== 'email' && sendTime && !isInSendWindow(sendTime);

  return (
    <>
      <FormField
        control={control}
        name="schedule.isLater"
        as={SegmentedControl}
        label={t('reminders.schedule.title')}
        options={[
          { value: false, label: t('reminders.schedule.now') },
          { value: true, label: t('reminders.schedule.later') },
        ]}
      />
      {schedule.isLater && (
        <>
          <Row gap="gap" align="flex-start">
            <Column isFlexible>
              <FormField
                control={control}
                name="schedule.date"
                as={DateField}
                label={t('reminders.schedule.date')}
                minDate={wallClock.date}
                maxDate={addDays(wallClock.date, MAX_SCHEDULE_DAYS)}
              />
            </Column>
            <Column isFlexible>
              <FormField
                control={control}
                name="schedule.time"
                as={TimeField}
                label={t('reminders.schedule.time')}
              />
            </Column>
          </Row>
          <Text variant="caption" tone="faint">
            {t('reminders.schedule.hint')}
          </Text>
        </>
      )}
      <Notice
        tone="warning"
        isPlain
        message={mayDisturb && t('reminders.schedule.mayDisturb', { time: formatTime(sendTime) })}
      />
      <Notice
        tone="warning"
        message={isDayFull && t('errors.outreach_limit_reached', { max: MAX_OUTREACHES_PER_DAY })}
      />
    </>
  );
}
