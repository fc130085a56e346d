// Picks one of `options`: `[{ value, label, hint?, icon? }]`. Long lists are searchable and virtualised.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { normalizeSearchText } from '../../functions/domain/searchText';
import { SPACING } from '../constants/theme';
import Icon from './Icon';
import ListRow from './ListRow';
import PagedList from './PagedList';
import RowGroup from './RowGroup';
import SearchField from './SearchField';
import Sheet from './Sheet';

const MAX_UNSEARCHED_OPTIONS = 12;

const getOptionKey = (option) => String(option.value);

function filterOptions(options, searchText) {
  const searchTerm = normalizeSearchText(searchText);
  return options.filter(({ label, hint }) =>
    normalizeSearchText(`${label} ${hint ?? ''}`).includes(searchTerm),
  );
}

export default function SelectSheet({ isVisible = true, options, value, onChange, onClose, ...sheetProps }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  if (!isVisible) return null;

  function closeSheet() {
    setSearchText('');
    onClose();
  }

  function selectOption(option) {
    closeSheet();
    onChange(option.value);
  }

  function renderOption(option) {
    const isChecked = option.value === value;
    return (
      <ListRow
        key={getOptionKey(option)}
        role="radio"
        title={option.label}
        hint={option.hint}
        icon={option.icon}
        isUserText
        isChecked={isChecked}
        isDisabled={option.isDisabled}
        hasChevron={false}
        trailing={isChecked && <Icon name="checkmark-circle" size={24} tone="accent" />}
        onPress={() => selectOption(option)}
      />
    );
  }

  if (options.length <= MAX_UNSEARCHED_OPTIONS) {
    return (
      <Sheet onClose={closeSheet} {...sheetProps}>
        <RowGroup role="radiogroup">{options.map(renderOption)}</RowGroup>
      </Sheet>
    );
  }

  return (
    <Sheet isTall isScrollable={false} onClose={closeSheet} {...sheetProps}>
      <SearchField
        label={t('kit.search')}
        value={searchText}
        onChange={setSearchText}
        style={{ marginHorizontal: SPACING.md }}
      />
      <PagedList
        isGrouped
        query={{ status: 'ready', data: filterOptions(options, searchText) }}
        keyExtractor={getOptionKey}
        renderItem={({ item }) => renderOption(item)}
        empty={{ icon: 'search', title: t('kit.noMatches') }}
      />
    </Sheet>
  );
}
