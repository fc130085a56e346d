// An outreach's audience, time, state and text. With `onPress` it is a list item, shortened and with its counts.
import { useTranslation } from 'react-i18next';
import { Badge, Card, Column, IconTile, Row, Text } from '..';
import { getOutreachState } from '../../../functions/domain/reminders/outreach';
import { CHANNEL_ICONS, STATUS_TONES } from '../../constants/reminders';
import { useFormat } from '../../hooks/useFormat';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import { useReminderText } from '../../hooks/useReminderText';
import { DELIVERY_OUTCOMES } from '../../services/backend/reminders';

export default function OutreachCard({ outreach, isSelected, onPress }) {
  const { t } = useTranslation();
  const { formatDateTime, joinDetails } = useFormat();
  const { formatAudience } = useReminderText();
  const { timeZone } = useOwnerGym();
  const { audience, planName, channel, scheduledAt, template } = outreach;
  const state = getOutreachState(outreach);
  const outcomes = DELIVERY_OUTCOMES.filter((status) => outreach[`${status}Count`] > 0);

  return (
    <Card variant={isSelected ? 'selected' : 'default'} gap="gap" onPress={onPress}>
      <Row gap="gap">
        <IconTile icon={CHANNEL_ICONS[channel]} tone={state === 'cancelled' ? 'neutral' : 'accent'} />
        <Column gap={0} isFlexible>
          <Text variant="bodyStrong">{joinDetails([formatAudience(audience), planName])}</Text>
          <Text variant="caption" tone="secondary">
            {formatDateTime(scheduledAt, timeZone, 'dayMonth')}
          </Text>
        </Column>
        <Badge label={t(`reminders.statuses.${state}`)} tone={STATUS_TONES[state]} />
      </Row>
      <Text
        variant={onPress ? 'caption' : 'body'}
        tone={onPress ? 'secondary' : 'default'}
        numberOfLines={onPress && 2}
        isUserText
        align="auto"
      >
        {template}
      </Text>
      <Row gap="md" isWrapping>
        <Text variant="label" tone="secondary">
          {t(`reminders.channels.${channel}`)}
        </Text>
        {onPress &&
          outcomes.map((status) => (
            <Text key={status} variant="label" tone={STATUS_TONES[status]}>
              {t(`reminders.outcomeCounts.${status}`, { count: outreach[`${status}Count`] })}
            </Text>
          ))}
      </Row>
    </Card>
  );
}
