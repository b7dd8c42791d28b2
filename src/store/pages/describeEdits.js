import {createId} from 'services/createId';
import {AppError} from 'services/errors';
import {createOutlineEntries} from 'store/bookmarks/outlineEdits';
import {getPdfSource} from 'store/pdf/source';
import {selectPages, selectStructure} from 'store/records/selectors';
import {isCopiedPage} from './stagedPages';

function findPageIndex(state, {origin, page}) {
  const pageIndex = selectPages(state, origin.documentId).findIndex(
    ({id}) => id === page.id,
  );
  if (pageIndex === -1) {
    throw new AppError(
      'pagesChanged',
      `Page ${page.id} is no longer in document ${origin.documentId}`,
    );
  }
  return pageIndex;
}

/** Returns the copied pages as one list per insertion. */
function groupInsertions(stagedPages) {
  const copiedPages = stagedPages.filter(isCopiedPage);
  const insertionIds = new Set(
    copiedPages.map(({origin}) => origin.insertionId),
  );
  return [...insertionIds].map(id =>
    copiedPages.filter(({origin}) => origin.insertionId === id),
  );
}

function copyBookmarks(state, insertion) {
  const pageIds = new Map(insertion.map(({id, page}) => [page.id, id]));
  const bookmarks = selectStructure(
    state,
    insertion[0].origin.documentId,
  ).outline.filter(bookmark => pageIds.has(bookmark.pageId));
  const ids = new Map(bookmarks.map(({id}) => [id, createId()]));
  return bookmarks.map(bookmark => ({
    ...bookmark,
    id: ids.get(bookmark.id),
    parentId: ids.get(bookmark.parentId) ?? null,
    pageId: pageIds.get(bookmark.pageId),
  }));
}

/** Returns the parameters of the worker's `editPages`, apart from the paths. */
export const describeEdits =
  (structure, stagedPages) => (dispatch, getState) => {
    const state = getState();
    const insertions = groupInsertions(stagedPages);
    const addedBookmarks = insertions.flatMap(insertion =>
      copyBookmarks(state, insertion),
    );
    function locatePage(stagedPage) {
      if (!stagedPage.origin) {
        return {blankBox: stagedPage.page.box};
      }
      const insertionIndex = insertions.findIndex(insertion =>
        insertion.includes(stagedPage),
      );
      return insertionIndex === -1
        ? {pageIndex: findPageIndex(state, stagedPage)}
        : {
            insertionIndex,
            copyIndex: insertions[insertionIndex].indexOf(stagedPage),
          };
    }
    return {
      pages: stagedPages.map(stagedPage => ({
        rotation: stagedPage.rotation,
        ...locatePage(stagedPage),
      })),
      insertions: insertions.map(insertion => ({
        source: dispatch(getPdfSource(insertion[0].origin.documentId)),
        pageIndexes: insertion.map(stagedPage =>
          findPageIndex(state, stagedPage),
        ),
      })),
      outline:
        addedBookmarks.length > 0
          ? createOutlineEntries(
              structure.outline,
              [...structure.outline, ...addedBookmarks],
              stagedPages,
            )
          : undefined,
    };
  };
