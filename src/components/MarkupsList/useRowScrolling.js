import {useCallback, useEffect, useRef, useState} from 'react';

/**
 * Returns FlatList props that scroll to the top after a sort, and to a newly selected row.
 * `keepRowInView(rowId)` names the row to scroll to when the keyboard next shrinks the list.
 */
export function useRowScrolling({rows, rowHeight, selectedId, sort}) {
  const listRef = useRef(null);
  const offsetRef = useRef(0);
  const revealedIdRef = useRef(null);
  const editedIdRef = useRef(null);
  const [viewportHeight, setViewportHeight] = useState(0);

  const revealRow = useCallback(
    (rowId, visibleHeight) => {
      const index = rows.findIndex(row => row.id === rowId);
      const top = index * rowHeight;
      if (
        index !== -1 &&
        (top < offsetRef.current ||
          top + rowHeight > offsetRef.current + visibleHeight)
      ) {
        listRef.current.scrollToOffset({
          offset: Math.max(0, top - (visibleHeight - rowHeight) / 2),
          animated: false,
        });
      }
    },
    [rows, rowHeight],
  );

  useEffect(() => {
    listRef.current.scrollToOffset({offset: 0, animated: false});
  }, [sort]);

  useEffect(() => {
    if (viewportHeight > 0 && revealedIdRef.current !== selectedId) {
      revealedIdRef.current = selectedId;
      revealRow(selectedId, viewportHeight);
    }
  }, [revealRow, selectedId, viewportHeight]);

  function handleLayout({nativeEvent: {layout}}) {
    if (layout.height < viewportHeight) {
      revealRow(editedIdRef.current, layout.height);
      editedIdRef.current = null;
    }
    setViewportHeight(layout.height);
  }

  function handleScroll({nativeEvent}) {
    offsetRef.current = nativeEvent.contentOffset.y;
  }

  const keepRowInView = useCallback(rowId => {
    editedIdRef.current = rowId;
  }, []);

  return {
    scrollProps: {ref: listRef, onLayout: handleLayout, onScroll: handleScroll},
    keepRowInView,
  };
}
