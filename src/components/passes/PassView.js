// One membership as its member sees it. `gymMemberships` are all of theirs at the same gym.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Button, IconButton, ListRow, RowGroup, Screen, Sheet } from '..';
import { useGym, useOpenGym } from '../../hooks/useGym';
import { useLiveList } from '../../hooks/useLiveQuery';
import { useToday } from '../../hooks/useNow';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { getReceiptQuery } from '../../services/backend/memberships';
import { getMembershipReceiptsQuery } from '../../services/backend/passes';
import { getQueryKey, queryClient } from '../../stores/queryCache';
import VisitHistory from '../desk/VisitHistory';
import PassCard from './PassCard';
import PassHint from './PassHint';
import PassTiles from './PassTiles';
import ReceiptsSheet from './ReceiptsSheet';
import RenewalOffer from './RenewalOffer';

export default function PassView({ membership, gymMemberships }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const openScreen = useOpenScreen();
  const openGym = useOpenGym();
  const { gymId, memberUserId, timeZone } = membership;
  const today = useToday(timeZone);
  const gym = useGym(gymId).data;
  const receipts = useLiveList(getMembershipReceiptsQuery(memberUserId, membership.id));
  const [sheetName, setSheetName] = useState(null);
  const visitScope = { gymId, memberUserId, timeZone };

  const closeSheet = () => setSheetName(null);
  const openVisits = () => setSheetName('visits');

  function openReceipt(payment) {
    closeSheet();
    // Stored under the receipt's own key, so that it opens offline.
    queryClient.setQueryData(getQueryKey(memberUserId, getReceiptQuery(payment.id)), payment);
    openScreen('Receipt', { transactionId: payment.id });
  }

  function openReceipts() {
    if (receipts.data.length === 1) openReceipt(receipts.data[0]);
    else setSheetName('receipts');
  }

  return (
    <Screen
      title={t('passes.pass.title')}
      width="narrow"
      actions={
        <IconButton
          icon="receipt-outline"
          label={t('passes.pass.receipts')}
          isDisabled={receipts.status === 'loading'}
          onPress={openReceipts}
        />
      }
    >
      <PassCard membership={membership} today={today} />
      <PassHint membership={membership} today={today} />
      <PassTiles
        membership={membership}
        gymMemberships={gymMemberships}
        visitScope={visitScope}
        today={today}
        onOpenVisits={openVisits}
      />
      {gym && (
        <RenewalOffer gym={gym} membership={membership} gymMemberships={gymMemberships} today={today} />
      )}
      <Button
        label={t('passes.pass.message')}
        icon="chatbubble-outline"
        variant="grey"
        onPress={() => openScreen('Thread', { gymId })}
      />
      <RowGroup>
        <ListRow icon="calendar-outline" title={t('passes.pass.visits')} onPress={openVisits} />
        {gym && (
          <ListRow icon="storefront-outline" title={t('passes.pass.viewGym')} onPress={() => openGym(gym)} />
        )}
        <ListRow
          icon="megaphone-outline"
          title={t('reminders.consent.title')}
          onPress={() => openScreen('GymConsent', { gymId })}
        />
      </RowGroup>
      {sheetName === 'receipts' && (
        <ReceiptsSheet
          title={t('passes.pass.receipts')}
          query={receipts}
          listDetails={({ date }) => [formatDate(date)]}
          onSelect={openReceipt}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'visits' && (
        <Sheet title={t('passes.pass.visits')} subtitle={membership.gymName} isTall onClose={closeSheet}>
          <VisitHistory scope={visitScope} />
        </Sheet>
      )}
    </Screen>
  );
}
