import {useEffect, useRef, useState} from 'react';

/** Returns FlatList props that scroll the row `rowId` into view, once each time that id changes. */
export function useRevealRow(rows, rowId, rowHeight) {
  const listRef = useRef(null);
  const offsetRef = useRef(0);
  const revealedIdRef = useRef(null);
  const [viewportHeight, setViewportHeight] = useState(0);

  useEffect(() => {
    if (viewportHeight === 0 || revealedIdRef.current === rowId) {
      return;
    }
    revealedIdRef.current = rowId;
    const index = rows.findIndex(row => row.id === rowId);
    const top = index * rowHeight - offsetRef.current;
    if (index !== -1 && (top < 0 || top + rowHeight > viewportHeight)) {
      listRef.current.scrollToIndex({
        index,
        viewPosition: 0.5,
        animated: false,
      });
    }
  }, [rows, rowId, rowHeight, viewportHeight]);

  return {
    ref: listRef,
    onLayout: event => setViewportHeight(event.nativeEvent.layout.height),
    onScroll: event => {
      offsetRef.current = event.nativeEvent.contentOffset.y;
    },
  };
}
