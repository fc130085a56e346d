import { useTranslation } from 'react-i18next';
import { Avatar, Badge, ListRow } from '..';
import { STATUS_TONES } from '../../constants/reminders';
import { useFormat } from '../../hooks/useFormat';
import { useOwnerGym } from '../../hooks/useOwnerGym';

export default function DeliveryRow({ delivery, onPress }) {
  const { t } = useTranslation();
  const { timeZone } = useOwnerGym();
  const { formatDateTime } = useFormat();
  const { customerName, channel, status, reason, settledAt, createdAt, outreachId } = delivery;
  const name = customerName || t('reminders.delivery.erasedCustomer');
  const detail = reason ? t(`reminders.reasons.${reason}`) : t(`reminders.channels.${channel}`);
  const time = formatDateTime(settledAt ?? createdAt, timeZone, 'dayMonth');

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      isUserText
      hint={outreachId ? detail : t('reminders.pair', { first: detail, second: time })}
      trailing={<Badge label={t(`reminders.statuses.${status}`)} tone={STATUS_TONES[status]} />}
      onPress={onPress}
    />
  );
}
