import {useEffect, useRef, useState} from 'react';
import {FlatList} from 'react-native';
import {useLatestCallback} from 'hooks/useLatestCallback';

// In viewport heights, as FlatList counts it.
const WINDOW_SIZE = 3;

/** The virtualized list inside a ReorderArea. It starts at `revealedRow`, and scrolls to it when it changes. */
export default function PageRows({
  rows,
  renderRow,
  rowHeight,
  height,
  revealedRow,
  scrollProps,
}) {
  const {ref: listRef, onScroll, scrollEnabled} = scrollProps;
  const isDragging = !scrollEnabled;
  const [initialRow] = useState(() =>
    (revealedRow + 1) * rowHeight > height ? Math.max(0, revealedRow - 1) : 0,
  );
  const offsetRef = useRef(initialRow * rowHeight);
  const dragStartOffsetRef = useRef(initialRow * rowHeight);
  const [draggedHeights, setDraggedHeights] = useState(0);

  const revealRow = useLatestCallback(index => {
    const rowCenter = (index + 0.5) * rowHeight - offsetRef.current;
    if (index >= 0 && (rowCenter < 0 || rowCenter > height)) {
      listRef.current.scrollToIndex({
        index,
        viewPosition: 0.5,
        animated: false,
      });
    }
  });
  useEffect(() => revealRow(revealedRow), [revealRow, revealedRow]);

  function handleScroll(event) {
    const offset = event.nativeEvent.contentOffset.y;
    offsetRef.current = offset;
    if (!isDragging) {
      dragStartOffsetRef.current = offset;
    }
    setDraggedHeights(
      Math.ceil(Math.abs(offset - dragStartOffsetRef.current) / height),
    );
    onScroll(event);
  }

  return (
    <FlatList
      {...scrollProps}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row, index) => String(index)}
      getItemLayout={(data, index) => ({
        length: rowHeight,
        offset: rowHeight * index,
        index,
      })}
      initialScrollIndex={initialRow}
      initialNumToRender={Math.ceil(height / rowHeight)}
      // Unmounting the dragged tile would end its gesture, so the window grows with the distance dragged.
      windowSize={WINDOW_SIZE + 2 * draggedHeights}
      removeClippedSubviews={false}
      onScroll={handleScroll}
    />
  );
}
