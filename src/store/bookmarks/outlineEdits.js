// Pure edits of an outline: a flat list in reading order, in which a bookmark's descendants follow it.

/** Returns the bookmark and its descendants. */
export function listSubtree(outline, id) {
  const ids = new Set([id]);
  return outline.filter(bookmark => {
    if (ids.has(bookmark.parentId)) {
      ids.add(bookmark.id);
    }
    return ids.has(bookmark.id);
  });
}

/** Returns `{parentId, siblings, index}` for a bookmark. */
export function getPosition(outline, id) {
  const {parentId} = outline.find(bookmark => bookmark.id === id);
  const siblings = outline.filter(bookmark => bookmark.parentId === parentId);
  return {
    parentId,
    siblings,
    index: siblings.findIndex(bookmark => bookmark.id === id),
  };
}

export function removeBookmark(outline, id) {
  const removed = new Set(listSubtree(outline, id));
  return outline.filter(bookmark => !removed.has(bookmark));
}

/** Inserts `subtree` as child number `index` of `parentId`, or as the last. A missing parent means the top level. */
export function insertSubtree(
  outline,
  subtree,
  {parentId = null, index = Infinity} = {},
) {
  const parentSubtree = parentId === null ? [] : listSubtree(outline, parentId);
  const [root, ...descendants] = subtree;
  const movedRoot = {...root, parentId: parentSubtree[0]?.id ?? null};
  const nextSibling = outline.filter(
    bookmark => bookmark.parentId === movedRoot.parentId,
  )[index];
  const endIndex = outline.indexOf(parentSubtree.at(-1) ?? outline.at(-1)) + 1;
  const listIndex = nextSibling ? outline.indexOf(nextSibling) : endIndex;
  return [
    ...outline.slice(0, listIndex),
    movedRoot,
    ...descendants,
    ...outline.slice(listIndex),
  ];
}

export function moveBookmark(outline, id, position) {
  return insertSubtree(
    removeBookmark(outline, id),
    listSubtree(outline, id),
    position,
  );
}

/** Returns the `{parentId, index}` that each kind of move leads to; null for an impossible one. */
export function listMoves(outline, id) {
  const {parentId, siblings, index} = getPosition(outline, id);
  const parentPosition = parentId && getPosition(outline, parentId);
  return {
    up: index > 0 ? {parentId, index: index - 1} : null,
    down: index < siblings.length - 1 ? {parentId, index: index + 1} : null,
    indent: index > 0 ? {parentId: siblings[index - 1].id} : null,
    outdent: parentPosition && {
      parentId: parentPosition.parentId,
      index: parentPosition.index + 1,
    },
  };
}

/** Returns `[{bookmark, depth, hasChildren}]` for the bookmarks whose ancestors are all expanded. */
export function listVisibleRows(outline, isExpanded) {
  const childDepths = new Map([[null, 0]]);
  const rows = [];
  outline.forEach((bookmark, index) => {
    const depth = childDepths.get(bookmark.parentId);
    if (depth !== undefined) {
      rows.push({
        bookmark,
        depth,
        hasChildren: outline[index + 1]?.parentId === bookmark.id,
      });
      if (isExpanded(bookmark)) {
        childDepths.set(bookmark.id, depth + 1);
      }
    }
  });
  return rows;
}

/** Converts `outline`, an edit of `storedOutline`, to the entries that the worker writes. */
export function createOutlineEntries(storedOutline, outline, pages) {
  const mapIdsToIndexes = items =>
    new Map(items.map(({id}, index) => [id, index]));
  const [storedIndexes, indexes, pageIndexes] = [
    storedOutline,
    outline,
    pages,
  ].map(mapIdsToIndexes);
  return outline.map(
    ({id, parentId, title, pageId, bounds, uri, isPageMissing}) => {
      const parentIndex = indexes.get(parentId) ?? -1;
      const sourceIndex = storedIndexes.get(id);
      if (sourceIndex === undefined) {
        return {
          parentIndex,
          title,
          pageIndex: pageIndexes.get(pageId),
          bounds,
          uri,
          isPageMissing,
        };
      }
      const isRenamed = title !== storedOutline[sourceIndex].title;
      return {parentIndex, sourceIndex, ...(isRenamed && {title})};
    },
  );
}
