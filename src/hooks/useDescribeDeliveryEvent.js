import { useTranslation } from 'react-i18next';
import { CHANNEL_ICONS, STATUS_TONES } from '../constants/reminders';

const CONSENT_ICONS = {
  opted_in: { icon: 'megaphone-outline', tone: 'success' },
  opted_out: { icon: 'notifications-off-outline', tone: 'warning' },
};

/** Returns `(event) => { icon, tone, title, detail }` for a customer's history, or null for other event types. */
export function useDescribeDeliveryEvent() {
  const { t } = useTranslation();

  return function describeDeliveryEvent({ type, details }) {
    if (CONSENT_ICONS[type])
      return { ...CONSENT_ICONS[type], title: t(`reminders.consentEvents.${type}`), detail: null };
    if (type !== 'delivery') return null;
    const { kind, channel, status, reason } = details;
    return {
      icon: CHANNEL_ICONS[channel],
      tone: STATUS_TONES[status],
      title: t(`reminders.deliveryEvents.${kind}.${status}`),
      detail: reason ? t(`reminders.reasons.${reason}`) : t(`reminders.channels.${channel}`),
    };
  };
}
