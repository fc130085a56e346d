// The customers who match `text`. Pressing one checks them in.
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { QueryState, RowGroup, SkeletonList, Text } from '..';
import { useCustomerSearch } from '../../hooks/useCustomerSearch';
import CustomerRow from '../customers/CustomerRow';

const MAX_ROW_COUNT = 8;

export default function CheckInSearchResults({ text, onSelect, onAddCustomer }) {
  const { t } = useTranslation();
  const query = useCustomerSearch(text);

  function selectCustomer(customer) {
    Keyboard.dismiss();
    onSelect(customer);
  }

  const emptyState = {
    icon: 'search-outline',
    title: t('desk.search.emptyTitle'),
    message: t('desk.search.emptyMessage'),
    action: { label: t('memberships.sale.newCustomerTitle'), onPress: onAddCustomer },
  };

  return (
    <QueryState query={query} empty={emptyState} skeleton={<SkeletonList rowCount={2} />}>
      <RowGroup>
        {query.data.slice(0, MAX_ROW_COUNT).map((customer) => (
          <CustomerRow key={customer.id} customer={customer} onPress={() => selectCustomer(customer)} />
        ))}
      </RowGroup>
      <Text variant="caption" tone="secondary" align="center">
        {query.hasMore || query.data.length > MAX_ROW_COUNT
          ? t('desk.search.moreMatches')
          : t('desk.search.hint')}
      </Text>
    </QueryState>
  );
}
