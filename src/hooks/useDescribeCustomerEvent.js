import { useTranslation } from 'react-i18next';
import { useDescribeDeliveryEvent } from './useDescribeDeliveryEvent';
import { useDescribeMembershipEvent } from './useDescribeMembershipEvent';

// The event types that concern the record itself.
const EVENT_ICONS = {
  details_changed: { icon: 'person-outline', tone: 'neutral' },
  details_replaced: { icon: 'git-merge-outline', tone: 'neutral' },
  consent_given: { icon: 'megaphone-outline', tone: 'success' },
  consent_withdrawn: { icon: 'notifications-off-outline', tone: 'neutral' },
  account_linked: { icon: 'link-outline', tone: 'success' },
  account_unlinked: { icon: 'unlink-outline', tone: 'neutral' },
  archived: { icon: 'archive-outline', tone: 'neutral' },
  restored: { icon: 'arrow-undo-outline', tone: 'success' },
};

/** Returns a function from a history entry to `{ icon, tone, title, detail?, amount? }`. */
export function useDescribeCustomerEvent() {
  const { t } = useTranslation();
  const describeMembershipEvent = useDescribeMembershipEvent();
  const describeDeliveryEvent = useDescribeDeliveryEvent();

  function describeRecordEvent({ type, details }) {
    const detail = details.fields?.map((field) => t(`customers.fields.${field}`)).join(' · ');
    return { ...EVENT_ICONS[type], title: t(`customers.events.${type}`), detail };
  }

  return (event) =>
    describeMembershipEvent(event) ?? describeDeliveryEvent(event) ?? describeRecordEvent(event);
}
