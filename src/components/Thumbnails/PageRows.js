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
  const offsetRef = useRef(0);
  const dragStartOffsetRef = useRef(0);
  // A native list ignores a scroll beyond the content that it has laid out.
  const [hasContent, setHasContent] = useState(false);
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
  useEffect(() => {
    if (hasContent) {
      revealRow(revealedRow);
    }
  }, [hasContent, revealRow, revealedRow]);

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
      initialNumToRender={Math.ceil(height / rowHeight)}
      // Unmounting the dragged tile would end its gesture, so the window grows with the distance dragged.
      windowSize={WINDOW_SIZE + 2 * draggedHeights}
      removeClippedSubviews={false}
      onContentSizeChange={(width, contentHeight) =>
        setHasContent(contentHeight > 0)
      }
      onScroll={handleScroll}
    />
  );
}
