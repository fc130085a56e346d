// A template as one recipient will read it, with the segment count of an SMS.
import { useTranslation } from 'react-i18next';
import { Card, Column, Field, IconTile, Row, Text } from '..';
import { composeSmsText, countSmsSegments } from '../../../functions/domain/reminders/smsText';
import { renderTemplate } from '../../../functions/domain/reminders/template';
import { CHANNEL_ICONS } from '../../constants/reminders';
import { useOwnerGym } from '../../hooks/useOwnerGym';

export default function MessagePreviewCard({ label, channel, template, values, smsFooter }) {
  const { t } = useTranslation();
  const gym = useOwnerGym();
  if (!template.trim()) return null;

  const isSms = channel === 'sms';
  const body = renderTemplate(template.trim(), values);
  const text = isSms ? composeSmsText({ senderName: gym.name, text: body, footer: smsFooter }) : body;
  const { segmentCount: count, isUnicode } = countSmsSegments(text);
  const segmentHint = isUnicode
    ? t('reminders.preview.unicodeSegments', { count })
    : t('reminders.preview.segments', { count });

  return (
    <Field label={label} hint={isSms && segmentHint}>
      <Card role="group" aria-label={label}>
        <Row gap="gap" align="flex-start">
          <IconTile icon={CHANNEL_ICONS[channel]} />
          <Column gap={2} isFlexible>
            {!isSms && (
              <Text variant="bodyStrong" isUserText>
                {gym.name}
              </Text>
            )}
            <Text isUserText align="auto">
              {text}
            </Text>
          </Column>
        </Row>
      </Card>
    </Field>
  );
}
