// One delivery with the text that was sent, and the way to the customer's record.
import { useTranslation } from 'react-i18next';
import { Button, Card, RowGroup, Sheet, Text } from '..';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import DeliveryRow from './DeliveryRow';

export default function DeliverySheet({ delivery, onClose }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { timeZone } = useOwnerGym();
  const openScreen = useOpenScreen();

  function openCustomer() {
    onClose();
    openScreen('Customer', { customerId: delivery.customerId });
  }

  return (
    <Sheet
      title={t('reminders.delivery.title')}
      subtitle={formatDateTime(delivery.settledAt ?? delivery.createdAt, timeZone)}
      onClose={onClose}
      footer={
        delivery.customerName && (
          <Button variant="grey" label={t('reminders.delivery.openCustomer')} onPress={openCustomer} />
        )
      }
    >
      <RowGroup>
        <DeliveryRow delivery={delivery} />
      </RowGroup>
      {Boolean(delivery.text) && (
        <Card>
          <Text isUserText align="auto">
            {delivery.text}
          </Text>
        </Card>
      )}
    </Sheet>
  );
}
