// A PagedList of gym cards in as many columns as fit.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { PagedList } from '..';
import GymCardSkeleton from './GymCardSkeleton';

const MIN_COLUMN_WIDTH = 320;

export default function GymGrid({ renderItem, style, ...listProps }) {
  const [columnCount, setColumnCount] = useState(null);

  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.width > 0) setColumnCount(Math.max(1, Math.floor(layout.width / MIN_COLUMN_WIDTH)));
  }

  // Each cell takes a share of the gaps, so that all cards are equally wide and the outer edges stay flush.
  function renderCell(cell) {
    const columnIndex = cell.index % columnCount;
    const paddingStart = (SPACING.gap * columnIndex) / columnCount;
    const paddingEnd = (SPACING.gap * (columnCount - 1 - columnIndex)) / columnCount;
    return <View style={[styles.cell, { paddingStart, paddingEnd }]}>{renderItem(cell)}</View>;
  }

  return (
    <View onLayout={handleLayout} style={[styles.fill, style]}>
      {columnCount && (
        <PagedList
          key={columnCount}
          numColumns={columnCount}
          renderItem={renderCell}
          cellStyle={styles.cell}
          skeleton={<GymCardSkeleton />}
          {...listProps}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, cell: { flexGrow: 1 } });
