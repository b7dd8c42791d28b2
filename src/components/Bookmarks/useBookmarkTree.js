import {useMemo, useState} from 'react';
import {createTextMatcher, foldText} from 'localization/collation';
import {listVisibleRows} from 'store/bookmarks/outlineEdits';

// A longer outline starts collapsed, so that its top level fits the panel.
const MAX_EXPANDED_LENGTH = 40;

/** Returns the rows to show: the expanded part of the tree, or every bookmark that matches `query`. */
export function useBookmarkTree(outline, query) {
  const [isExpandedByDefault] = useState(outline.length <= MAX_EXPANDED_LENGTH);
  const [expansionById, setExpansionById] = useState({});

  const rows = useMemo(() => {
    if (query.trim() === '') {
      return listVisibleRows(
        outline,
        ({id}) => expansionById[id] ?? isExpandedByDefault,
      );
    }
    const isMatch = createTextMatcher(query);
    return outline
      .filter(({title}) => isMatch(foldText(title)))
      .map(bookmark => ({bookmark, depth: 0, hasChildren: false}));
  }, [outline, query, expansionById, isExpandedByDefault]);

  return {
    rows,
    isExpanded: id => expansionById[id] ?? isExpandedByDefault,
    setExpanded: (id, isExpanded) =>
      setExpansionById(current => ({...current, [id]: isExpanded})),
  };
}
