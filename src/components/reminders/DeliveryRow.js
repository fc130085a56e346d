import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Avatar, Badge, ListRow } from '..';
import { getLocalDate } from '../../../functions/domain/calendar';
import { STATUS_TONES } from '../../constants/reminders';
import { useCustomerText } from '../../hooks/useCustomerText';
import { useOwnerGym } from '../../hooks/useOwnerGym';

export default function DeliveryRow({ delivery, onPress }) {
  const { t } = useTranslation();
  const { joinDetails } = useFormat();
  const { timeZone } = useOwnerGym();
  const { formatShortDate } = useCustomerText();
  const { customerName, channel, status, reason, settledAt, createdAt, outreachId } = delivery;
  const name = customerName || t('reminders.delivery.erasedCustomer');
  const detail = reason ? t(`reminders.reasons.${reason}`) : t(`reminders.channels.${channel}`);
  const date = formatShortDate(getLocalDate(settledAt ?? createdAt, timeZone));

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      isUserText
      hint={outreachId ? detail : joinDetails([detail, date])}
      badge={<Badge label={t(`reminders.statuses.${status}`)} tone={STATUS_TONES[status]} />}
      onPress={onPress}
    />
  );
}
