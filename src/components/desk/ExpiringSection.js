// The memberships that end soonest, each with Renew.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '..';
import { useAdmissionText } from '../../hooks/useAdmissionText';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import CustomerRow from '../customers/CustomerRow';
import SaleSheet from '../memberships/SaleSheet';
import DeskSection from './DeskSection';

export default function ExpiringSection({ query }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const { formatEnd } = useAdmissionText();
  const [renewingCustomer, setRenewingCustomer] = useState(null);

  const renderRow = (customer) => (
    <CustomerRow
      key={customer.id}
      customer={customer}
      hint={formatEnd(customer)}
      onPress={() => openScreen('Customer', { customerId: customer.id })}
      control={
        <Button
          label={t('desk.remedies.renew')}
          accessibilityLabel={t('desk.expiring.renew', { name: customer.name })}
          variant="outlined"
          size="small"
          onPress={() => setRenewingCustomer(customer)}
        />
      }
    />
  );

  return (
    <>
      <DeskSection
        title={t('desk.expiring.title')}
        action={{ label: t('common.seeAll'), onPress: () => openScreen('Customers', { filter: 'expiring' }) }}
        query={query}
        emptyMessage={t('desk.expiring.empty')}
        renderRow={renderRow}
      />
      {renewingCustomer && (
        <SaleSheet customer={renewingCustomer} onClose={() => setRenewingCustomer(null)} />
      )}
    </>
  );
}
