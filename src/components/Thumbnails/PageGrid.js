import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {calculateColumnCount, calculateColumnWidth} from 'common/gridLayout';
import ReorderArea from 'common/Reorder/ReorderArea';
import ReorderItem from 'common/Reorder/ReorderItem';
import {splitIntoBatches} from 'services/splitIntoBatches';
import {spacing} from 'theme';
import PageRows from './PageRows';
import PageTile, {getTileHeight} from './PageTile';

const MIN_TILE_WIDTH = 220;
const MIN_COLUMN_COUNT = 2;
const GAP = spacing.md;
// Leaves room for the drop indicator beside the outer tiles.
const INSET = spacing.sm;

function useGridLayout() {
  const {fontScale} = useWindowDimensions();
  const [size, setSize] = useState(null);
  const innerWidth = (size?.width ?? 0) - 2 * INSET;
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    calculateColumnCount(innerWidth, MIN_TILE_WIDTH, GAP),
  );
  const tileWidth = Math.floor(
    calculateColumnWidth(innerWidth, columnCount, GAP),
  );
  const tileHeight = getTileHeight(tileWidth, fontScale);
  const measureSize = event => setSize(event.nativeEvent.layout);
  return {
    size,
    columnCount,
    tileWidth,
    tileHeight,
    rowHeight: tileHeight + GAP,
    measureSize,
  };
}

/** A virtualized grid of staged pages. It scrolls to keep `revealedId` in view when that page changes or moves. */
export default function PageGrid({
  stagedPages,
  selectedIds,
  currentId,
  revealedId,
  onPress,
  onToggle,
  onDrop,
}) {
  const {size, columnCount, tileWidth, tileHeight, rowHeight, measureSize} =
    useGridLayout();
  const revealedIndex = stagedPages.findIndex(({id}) => id === revealedId);

  const renderRow = ({item: row, index: rowIndex}) => (
    <View style={[styles.row, {height: rowHeight}]}>
      {row.map((stagedPage, columnIndex) => {
        const index = rowIndex * columnCount + columnIndex;
        return (
          <ReorderItem
            key={stagedPage.id}
            id={stagedPage.id}
            index={index}
            isDraggable={Boolean(onDrop)}>
            <PageTile
              stagedPage={stagedPage}
              number={index + 1}
              width={tileWidth}
              height={tileHeight}
              isSelected={selectedIds.includes(stagedPage.id)}
              isCurrent={stagedPage.id === currentId}
              onPress={onPress}
              onToggle={onToggle}
            />
          </ReorderItem>
        );
      })}
    </View>
  );

  return (
    <View onLayout={measureSize} style={styles.grid}>
      {size && (
        <ReorderArea onMove={onDrop} style={styles.area}>
          {scrollProps => (
            <PageRows
              rows={splitIntoBatches(stagedPages, columnCount)}
              renderRow={renderRow}
              rowHeight={rowHeight}
              height={size.height}
              revealedRow={Math.floor(revealedIndex / columnCount)}
              scrollProps={scrollProps}
            />
          )}
        </ReorderArea>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flex: 1, marginHorizontal: -INSET},
  area: {flex: 1},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: INSET,
  },
});
