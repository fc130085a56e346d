// The customer list's search field, filter chips, and the sheet that shows every filter and sort order.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, IconButton, Row, SearchField, SectionHeader, SegmentedControl, Sheet, Text } from '..';
import { CUSTOMER_SORTS } from '../../../functions/domain/customers/listOptions';
import { SPACING } from '../../constants/theme';
import { useCustomerCounts } from '../../hooks/useCustomerCounts';
import ActiveImportNotice from '../imports/ActiveImportNotice';
import CustomerFilterChips from './CustomerFilterChips';

export default function CustomerListControls({
  searchText,
  onSearchTextChange,
  filter,
  tag,
  onFilterChange,
  sort,
  onSortChange,
}) {
  const { t } = useTranslation();
  const counts = useCustomerCounts();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sortOptions = Object.keys(CUSTOMER_SORTS).map((value) => ({
    value,
    label: t(`customers.sort.${value}`),
  }));

  function changeFilter(choice) {
    setIsSheetOpen(false);
    onFilterChange(choice);
  }

  function changeSort(value) {
    setIsSheetOpen(false);
    onSortChange(value);
  }

  const chipProps = { ...counts, filter, tag, onChange: changeFilter };
  return (
    <Column gap="sm" style={styles.controls}>
      <Row>
        <SearchField
          label={t('customers.search')}
          value={searchText}
          onChange={onSearchTextChange}
          style={styles.search}
        />
        {searchText === '' && (
          <IconButton
            icon="options-outline"
            label={t('customers.options.title')}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </Row>
      <CustomerFilterChips {...chipProps} />
      <ActiveImportNotice />
      <Sheet
        isVisible={isSheetOpen}
        title={t('customers.options.title')}
        onClose={() => setIsSheetOpen(false)}
      >
        <SectionHeader title={t('customers.sort.title')} />
        <SegmentedControl
          label={t('customers.sort.title')}
          options={sortOptions}
          value={sort}
          onChange={changeSort}
        />
        <Text variant="caption" tone="secondary">
          {t(`customers.sortHints.${sort}`)}
        </Text>
        <SectionHeader title={t('customers.options.show')} />
        <CustomerFilterChips {...chipProps} isWrapping />
      </Sheet>
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { paddingVertical: SPACING.xs, paddingHorizontal: SPACING.md },
  search: { flex: 1 },
});
