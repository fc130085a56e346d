// The deliveries of an outreach, or of all rules, under tiles that filter them by status.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList, SectionHeader } from '..';
import { useLiveList } from '../../hooks/useLiveQuery';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import { getDeliveriesQuery } from '../../services/backend/reminders';
import DeliveryRow from './DeliveryRow';
import DeliverySheet from './DeliverySheet';
import OutcomeTiles from './OutcomeTiles';

export default function DeliveryList({ outreachId, counts, initialStatus = null, header, empty }) {
  const { t } = useTranslation();
  const gym = useOwnerGym();
  const [status, setStatus] = useState(initialStatus);
  const [openDelivery, setOpenDelivery] = useState(null);
  const deliveries = useLiveList(getDeliveriesQuery(gym.id, { outreachId, status }));

  return (
    <>
      <PagedList
        query={deliveries}
        isGrouped
        header={
          <>
            {header}
            <OutcomeTiles
              counts={counts}
              selectedStatus={status}
              onSelect={(pressedStatus) => setStatus(pressedStatus === status ? null : pressedStatus)}
            />
            <SectionHeader
              title={status ? t(`reminders.statuses.${status}`) : t('reminders.delivery.recipients')}
              action={status && { label: t('reminders.delivery.showAll'), onPress: () => setStatus(null) }}
            />
          </>
        }
        empty={
          status
            ? { icon: 'funnel-outline', tone: 'neutral', title: t(`reminders.delivery.none.${status}`) }
            : empty
        }
        renderItem={({ item }) => <DeliveryRow delivery={item} onPress={() => setOpenDelivery(item)} />}
      />
      {openDelivery && <DeliverySheet delivery={openDelivery} onClose={() => setOpenDelivery(null)} />}
    </>
  );
}
