// Loads a customer and shows their record, or why there is none. `isEmbedded` omits the header bar.
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryState, Screen } from '..';
import { useLiveDocument } from '../../hooks/useLiveQuery';
import { getCustomerQuery } from '../../services/backend/customers';
import CustomerRecord from './CustomerRecord';

export default function CustomerRecordPane({ customerId, isEmbedded = false, ...recordProps }) {
  const { t } = useTranslation();
  const query = useLiveDocument(getCustomerQuery(customerId));
  const customer = query.data;

  if (customer && !customer.erasedAt)
    return <CustomerRecord customer={customer} isEmbedded={isEmbedded} {...recordProps} />;
  return (
    <Screen>
      <QueryState
        query={query}
        empty={{
          icon: 'person-outline',
          title: t('customers.record.missingTitle'),
          message: t('customers.record.missingMessage'),
        }}
      >
        <EmptyState
          icon="shield-checkmark-outline"
          title={t('customers.record.erasedTitle')}
          message={t('customers.record.erasedMessage')}
        />
      </QueryState>
    </Screen>
  );
}
