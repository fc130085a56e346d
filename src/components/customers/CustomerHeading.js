// The top of a record: photo, name, message button, tags, and the notices that need attention.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, Column, IconButton, Notice, Row, Text } from '..';
import { getLocalDate } from '../../../functions/domain/calendar';
import { useCustomerArchive } from '../../hooks/useCustomerArchive';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import ClaimCodeSheet from '../desk/ClaimCodeSheet';
import ContactSheet from './ContactSheet';
import CustomerPhotoButton from './CustomerPhotoButton';
import TagSheet from './TagSheet';

export default function CustomerHeading({ customer, actions }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const gym = useOwnerGym();
  const openScreen = useOpenScreen();
  const { restoreCustomer } = useCustomerArchive(customer);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const formatInstant = (instant, style) => formatDate(getLocalDate(instant, gym.timeZone), style);
  const date = formatInstant(customer.createdAt, 'monthYear');
  // An imported record is younger than the membership that it describes.
  const hasKnownJoinDate = customer.membershipCount > 0 && !customer.importDate;

  function openConversation() {
    if (customer.userId) openScreen('Thread', { gymId: gym.id, memberId: customer.userId });
    else setOpenSheet('contact');
  }

  return (
    <Column gap="sm">
      <Row>
        <CustomerPhotoButton customer={customer} />
        <Column gap={0} isFlexible>
          <Text variant="title" isHeading isUserText>
            {customer.name}
          </Text>
          <Text variant="caption" tone="secondary">
            {hasKnownJoinDate
              ? t('customers.record.memberSince', { date })
              : t('customers.record.customerSince', { date })}
          </Text>
        </Column>
        <IconButton
          icon="chatbubble-outline"
          label={t('customers.record.message')}
          onPress={openConversation}
        />
        {actions}
      </Row>
      <ChipRow isWrapping>
        {customer.tags.map((tag) => (
          <Chip key={tag} label={tag} onPress={() => setOpenSheet('tags')} />
        ))}
        <Chip
          icon="add"
          label={t('customers.tags.add')}
          accessibilityLabel={t('customers.tags.edit')}
          onPress={() => setOpenSheet('tags')}
        />
      </ChipRow>
      {customer.archivedAt && (
        <Notice
          tone="neutral"
          icon="archive-outline"
          message={t('customers.archive.notice', { date: formatInstant(customer.archivedAt) })}
          action={{ label: t('customers.archive.restore'), onPress: restoreCustomer }}
        />
      )}
      <Notice tone="warning" message={customer.alert} />
      {openSheet === 'tags' && <TagSheet customers={[customer]} onClose={closeSheet} />}
      {openSheet === 'contact' && (
        <ContactSheet
          customer={customer}
          onGiveClaimCode={() => setOpenSheet('claimCode')}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'claimCode' && <ClaimCodeSheet customer={customer} onClose={closeSheet} />}
    </Column>
  );
}
