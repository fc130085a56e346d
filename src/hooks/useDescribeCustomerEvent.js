import { useTranslation } from 'react-i18next';
import { useDescribeMembershipEvent } from './useDescribeMembershipEvent';

// The event types that the membership rules do not write.
const EVENT_ICONS = {
  details_changed: { icon: 'person-outline', tone: 'neutral' },
  details_replaced: { icon: 'git-merge-outline', tone: 'neutral' },
  consent_given: { icon: 'megaphone-outline', tone: 'success' },
  consent_withdrawn: { icon: 'notifications-off-outline', tone: 'neutral' },
  opted_in: { icon: 'megaphone-outline', tone: 'success' },
  opted_out: { icon: 'notifications-off-outline', tone: 'warning' },
  archived: { icon: 'archive-outline', tone: 'neutral' },
  restored: { icon: 'arrow-undo-outline', tone: 'success' },
};

/** Returns a function from a history entry to `{ icon, tone, title, detail?, amount? }`. */
export function useDescribeCustomerEvent() {
  const { t } = useTranslation();
  const describeMembershipEvent = useDescribeMembershipEvent();

  function describeDelivery({ kind, status }) {
    const isSent = status === 'sent';
    return {
      icon: 'paper-plane-outline',
      tone: isSent ? 'info' : 'neutral',
      title: isSent ? t(`customers.deliveries.sent.${kind}`) : t(`customers.deliveries.notSent.${kind}`),
    };
  }

  function describeRecordEvent({ type, details }) {
    if (type === 'delivery') return describeDelivery(details);
    const detail = details.fields?.map((field) => t(`customers.fields.${field}`)).join(' · ');
    return { ...EVENT_ICONS[type], title: t(`customers.events.${type}`), detail };
  }

  return (event) => describeMembershipEvent(event) ?? describeRecordEvent(event);
}
