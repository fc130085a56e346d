// A virtualised list over a paged query result, with its loading, empty, error and offline states.
import { FlashList, useFlashListContext } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Platform, View } from 'react-native';
import { RADII, SPACING } from '../constants/theme';
import { usePalette, useStyles } from '../hooks/useTheme';
import Column from './Column';
import Divider from './Divider';
import QueryState from './QueryState';

const CONTENT_STYLE = { paddingTop: SPACING.xs, paddingBottom: SPACING.gap, paddingHorizontal: SPACING.md };
// FlashList anchors the first visible row by default, which would hide rows inserted at the top.
const SCROLL_ANCHORING = { disabled: true };
// react-native-web treats every scroll as a drag, including one caused by new search results.
const KEYBOARD_DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag';

const getItemId = (item) => item.id;

// FlashList throws if a row's layout event arrives after the data has shrunk below its index, as in a search.
function ListCell({ index, onLayout, ...viewProps }) {
  const { getRef } = useFlashListContext();
  return <View {...viewProps} onLayout={(event) => getRef()?.getLayout(index) && onLayout(event)} />;
}

/** `isGrouped` draws the rows as one card. `data` overrides `query.data`, for a filtered or sectioned list. */
export default function PagedList({
  query,
  data = query.data,
  renderItem,
  isGrouped = false,
  header,
  footer,
  empty,
  skeleton,
  cellStyle,
  ...listProps
}) {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles(createStyles);
  const items = data ?? [];
  const hasMore = query.hasMore && query.status === 'ready';
  const statusWithoutRows = query.status === 'ready' ? 'empty' : query.status;

  function renderCell(cell) {
    if (!isGrouped) return <View style={[styles.separateCell, cellStyle]}>{renderItem(cell)}</View>;
    const isFirst = cell.index === 0;
    const isLast = cell.index === items.length - 1;
    return (
      <View style={[styles.groupedCell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
        {!isFirst && <Divider style={styles.divider} />}
        {renderItem(cell)}
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderCell}
      CellRendererComponent={ListCell}
      keyExtractor={getItemId}
      onEndReached={hasMore ? () => query.loadMore() : undefined}
      onEndReachedThreshold={0.5}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      scrollEnabled={query.status !== 'loading'}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={KEYBOARD_DISMISS_MODE}
      contentContainerStyle={CONTENT_STYLE}
      ListHeaderComponent={header ? <Column style={styles.separateCell}>{header}</Column> : null}
      ListEmptyComponent={
        <QueryState query={{ ...query, status: statusWithoutRows }} empty={empty} skeleton={skeleton} />
      }
      ListFooterComponent={
        <Column style={styles.footer}>
          {hasMore && <ActivityIndicator aria-label={t('kit.loadingMore')} color={palette.accentText} />}
          {footer}
        </Column>
      }
      {...listProps}
    />
  );
}

const createStyles = (palette) => ({
  separateCell: { paddingBottom: SPACING.gap },
  groupedCell: {
    overflow: 'hidden',
    borderStartWidth: 1,
    borderEndWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  firstCell: { borderTopWidth: 1, borderTopStartRadius: RADII.lg, borderTopEndRadius: RADII.lg },
  lastCell: { borderBottomWidth: 1, borderBottomStartRadius: RADII.lg, borderBottomEndRadius: RADII.lg },
  divider: { marginHorizontal: SPACING.md },
  footer: { paddingTop: SPACING.gap },
});
