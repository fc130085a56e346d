// The first step of a merge: choosing the other record, from likely duplicates or by search.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList, SearchField, SectionHeader, Sheet } from '..';
import { SPACING } from '../../constants/theme';
import { useCustomerSearch } from '../../hooks/useCustomerSearch';
import { useDuplicateCustomers } from '../../hooks/useDuplicateCustomers';
import CustomerRow from './CustomerRow';

export default function MergePickerSheet({ customer, onSelect, onClose }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const searchResults = useCustomerSearch(searchText);
  const suggestions = useDuplicateCustomers(customer).map((duplicate) => duplicate.customer);

  const searchProps = {
    query: searchResults,
    data: searchResults.data.filter(({ id }) => id !== customer.id),
    empty: {
      icon: 'search',
      title: t('customers.empty.searchTitle'),
      message: t('customers.empty.searchMessage'),
    },
  };
  const suggestionProps = {
    query: { status: 'ready', data: suggestions },
    header: suggestions.length > 0 && <SectionHeader title={t('customers.merge.suggestions')} />,
    empty: { icon: 'git-merge-outline', message: t('customers.merge.searchPrompt') },
  };

  return (
    <Sheet
      isTall
      isScrollable={false}
      title={t('customers.merge.title')}
      subtitle={t('customers.merge.pickHint', { name: customer.name })}
      onClose={onClose}
    >
      <SearchField
        label={t('customers.search')}
        value={searchText}
        onChange={setSearchText}
        style={{ marginHorizontal: SPACING.md }}
      />
      <PagedList
        isGrouped
        renderItem={({ item }) => <CustomerRow customer={item} onPress={() => onSelect(item)} />}
        {...(searchText.trim() ? searchProps : suggestionProps)}
      />
    </Sheet>
  );
}
