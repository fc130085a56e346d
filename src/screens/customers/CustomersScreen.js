// The owner's work list. On wide screens the chosen customer's record opens beside it.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CUSTOMER_FILTERS } from '../../../functions/domain/customers/listOptions';
import { SplitView } from '../../components';
import CustomerListPane from '../../components/customers/CustomerListPane';
import CustomerRecordPane from '../../components/customers/CustomerRecordPane';
import { useIsWide } from '../../hooks/useIsWide';

export default function CustomersScreen({ navigation, route }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [openCustomerId, setOpenCustomerId] = useState(null);
  const { filter, tag } = route.params ?? {};
  // A search overrides the filter, so it ends whenever a chip or another screen sets new route params.
  const [search, setSearch] = useState({ text: '', params: route.params });
  const searchText = search.params === route.params ? search.text : '';

  function openCustomer(customerId) {
    if (isWide) setOpenCustomerId(customerId);
    else navigation.navigate('Customer', { customerId });
  }

  return (
    <SplitView
      list={
        <CustomerListPane
          filter={CUSTOMER_FILTERS.includes(filter) ? filter : 'all'}
          tag={tag}
          onFilterChange={(choice) => navigation.setParams({ filter: choice.filter, tag: choice.tag })}
          searchText={searchText}
          onSearchTextChange={(text) => setSearch({ text, params: route.params })}
          openCustomerId={isWide ? openCustomerId : null}
          onOpenCustomer={openCustomer}
        />
      }
      detail={
        openCustomerId && (
          <CustomerRecordPane
            key={openCustomerId}
            customerId={openCustomerId}
            isEmbedded
            onReplace={setOpenCustomerId}
            onLeave={() => setOpenCustomerId(null)}
          />
        )
      }
      placeholder={{
        icon: 'person-outline',
        title: t('customers.empty.detailTitle'),
        message: t('customers.empty.detailMessage'),
      }}
    />
  );
}
