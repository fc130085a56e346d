// The customer list with its search, filters, sort order, menu and bulk tagging.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, PagedList, Screen } from '..';
import { EXPIRING_WITHIN_DAYS } from '../../../functions/domain/memberships/standing';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useCustomerSearch } from '../../hooks/useCustomerSearch';
import { useCustomerSelection } from '../../hooks/useCustomerSelection';
import { useLiveList } from '../../hooks/useLiveQuery';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import { getCustomerListQuery } from '../../services/backend/customers';
import AddCustomerFlow from './AddCustomerFlow';
import CustomerListControls from './CustomerListControls';
import CustomerListMenu from './CustomerListMenu';
import CustomerRow from './CustomerRow';
import SelectableCustomerRow from './SelectableCustomerRow';
import TagSheet from './TagSheet';

export default function CustomerListPane({
  filter,
  tag,
  onFilterChange,
  searchText,
  onSearchTextChange,
  openCustomerId,
  onOpenCustomer,
}) {
  const { t } = useTranslation();
  const gym = useOwnerGym();
  const openScreen = useOpenScreen();
  const selection = useCustomerSelection();
  const [chosenSort, setChosenSort] = useState(null);
  const [openSheet, setOpenSheet] = useState(null);

  const sort = chosenSort ?? (filter === 'expiring' || filter === 'expired' ? 'endDate' : 'name');
  const isSearching = searchText.trim() !== '';
  const isFiltered = !isSearching && (Boolean(tag) || filter !== 'all');
  const filteredList = useLiveList(getCustomerListQuery(gym.id, { filter, tag, sort }));
  const searchResults = useCustomerSearch(searchText);
  const list = isSearching ? searchResults : filteredList;
  const selectedCount = selection.customers.length;
  useAndroidBack(selection.isActive ? selection.endSelection : null);

  function getEmptyState() {
    if (isSearching) {
      return {
        icon: 'search',
        title: t('customers.empty.searchTitle'),
        message: t('customers.empty.searchMessage'),
        action: { label: t('customers.form.addTitle'), variant: 'grey', onPress: () => setOpenSheet('add') },
      };
    }
    if (isFiltered) {
      return {
        icon: 'checkmark-done',
        title: t('customers.empty.filterTitle'),
        message: t(`customers.emptyFilters.${tag ? 'tag' : filter}`),
        secondaryAction: { label: t('customers.empty.showAll'), onPress: () => onFilterChange({}) },
      };
    }
    return {
      icon: 'people-outline',
      title: t('customers.empty.title'),
      message: t('customers.empty.message'),
      action: { label: t('customers.empty.addFirst'), onPress: () => setOpenSheet('add') },
      secondaryAction: { label: t('customers.menu.import'), onPress: () => openScreen('ImportCustomers') },
    };
  }

  function renderCustomer({ item: customer }) {
    if (selection.isActive) {
      return (
        <SelectableCustomerRow
          customer={customer}
          isChecked={selection.isSelected(customer)}
          onPress={() => selection.toggleCustomer(customer)}
        />
      );
    }
    return (
      <CustomerRow
        customer={customer}
        sort={isSearching ? 'name' : sort}
        isSelected={customer.id === openCustomerId || undefined}
        onPress={() => onOpenCustomer(customer.id)}
        onLongPress={() => selection.selectCustomers([customer])}
      />
    );
  }

  const browsingFrame = {
    // The selected chip may be scrolled out of view.
    title: isFiltered
      ? t('customers.filteredTitle', { filter: tag ?? t(`customers.standings.${filter}`) })
      : t('common.tabs.Customers'),
    headerStart: (
      <CustomerListMenu filter={filter} tag={tag} onTagSeveral={() => selection.selectCustomers([])} />
    ),
    actions: (
      <IconButton icon="person-add-outline" label={t('customers.add')} onPress={() => setOpenSheet('add')} />
    ),
  };
  const selectingFrame = {
    title: t('customers.selection.title', { count: selectedCount }),
    headerStart: <IconButton icon="close" label={t('common.cancel')} onPress={selection.endSelection} />,
    actions: (
      <IconButton
        icon="checkmark-done"
        label={t('customers.selection.selectAll')}
        onPress={() => selection.selectCustomers(list.data)}
      />
    ),
    footer: (
      <Button
        icon="pricetag-outline"
        label={t('customers.selection.chooseTags')}
        isDisabled={selectedCount === 0}
        onPress={() => setOpenSheet('tags')}
      />
    ),
  };
  const outreachButton = filter === 'expiring' && !isSearching && list.status === 'ready' && (
    <Button
      variant="grey"
      size="small"
      icon="megaphone-outline"
      label={t('customers.menu.outreach')}
      onPress={() => openScreen('OutreachEditor', { audienceType: 'expiring', days: EXPIRING_WITHIN_DAYS })}
    />
  );

  return (
    <Screen isScrollable={false} {...(selection.isActive ? selectingFrame : browsingFrame)}>
      {/* A search looks at everyone, so no chip is selected during one. */}
      <CustomerListControls
        searchText={searchText}
        onSearchTextChange={onSearchTextChange}
        filter={isSearching || tag ? null : filter}
        tag={isSearching ? null : tag}
        onFilterChange={onFilterChange}
        sort={sort}
        onSortChange={setChosenSort}
      />
      <PagedList
        key={isSearching ? 'search' : `${filter}:${tag}:${sort}`}
        isGrouped
        query={list}
        renderItem={renderCustomer}
        header={outreachButton}
        empty={getEmptyState()}
      />
      {openSheet === 'add' && (
        <AddCustomerFlow
          searchText={list.status === 'empty' ? searchText : ''}
          onAdded={onOpenCustomer}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'tags' && (
        <TagSheet
          customers={selection.customers}
          onSaved={selection.endSelection}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}
