import {createSelector} from '@reduxjs/toolkit';
import {getMarkupBounds} from 'markup/markupTypes';
import {selectUser} from 'store/account/selectors';
import {selectDocumentAccess} from 'store/documents/access';
import {
  selectAttachmentsByMarkup,
  selectFieldValue,
  selectForeignAnnotations,
  selectLatestChanges,
  selectMarkup,
  selectPageMarkups,
  selectPages,
  selectPagesById,
} from 'store/records/selectors';

/** The page on screen, or the first page when that one has been deleted. */
export const selectCurrentPage = (state, documentId) =>
  selectPagesById(state, documentId).get(state.viewer.pageId) ??
  selectPages(state, documentId)[0];

const selectCurrentPageId = (state, documentId) =>
  selectCurrentPage(state, documentId)?.id;

export const selectCurrentCalibration = (state, documentId) =>
  selectFieldValue(
    state,
    documentId,
    selectCurrentPageId(state, documentId),
    'calibration',
  );

export const selectCurrentPageMarkups = (state, documentId) =>
  selectPageMarkups(state, documentId, selectCurrentPageId(state, documentId));

/** The current page's markups that pass the Markups List's filter or are selected, back to front. */
export const selectSheetMarkups = createSelector(
  [
    selectCurrentPageMarkups,
    state => state.viewer.visibleMarkupIds,
    ({viewer}) => viewer.visibleMarkupIds && viewer.selectedIds,
  ],
  (markups, visibleMarkupIds, selectedIds) => {
    if (visibleMarkupIds === null) {
      return markups;
    }
    const visibleIds = new Set(visibleMarkupIds.concat(selectedIds));
    return markups.filter(markup => visibleIds.has(markup.id));
  },
);

const filterByPage = (items, pageId) =>
  items.filter(item => item.pageId === pageId);

export const selectSheetForeignAnnotations = createSelector(
  [selectForeignAnnotations, selectCurrentPageId],
  filterByPage,
);

export const selectSheetHighlights = createSelector(
  [state => state.viewer.highlights, selectCurrentPageId],
  filterByPage,
);

/** The selected markups and foreign annotations of the current page. Compare it with `shallowEqual`. */
export function selectSelection(state, documentId) {
  const pageId = selectCurrentPageId(state, documentId);
  return state.viewer.selectedIds
    .map(id => selectMarkup(state, documentId, id))
    .filter(markup => markup?.pageId === pageId);
}

/** The part of the selection that the user may edit. Compare it with `shallowEqual`. */
export function selectEditableSelection(state, documentId) {
  const {canMarkup} = selectDocumentAccess(state, documentId);
  return selectSelection(state, documentId).filter(
    markup =>
      canMarkup && markup.authorId === selectUser(state).id && !markup.isLocked,
  );
}

const selectStatusByMarkup = createSelector(
  selectLatestChanges,
  latestChanges =>
    new Map(
      Array.from(latestChanges.values())
        .filter(change => change.field === 'status')
        .map(change => [change.targetId, change.value]),
    ),
);

/** Returns {markupId, kind, index, bounds} for each completed markup and each one with attachments. */
export const selectSheetBadges = createSelector(
  [
    selectSheetMarkups,
    selectSheetForeignAnnotations,
    selectStatusByMarkup,
    selectAttachmentsByMarkup,
    selectCurrentPage,
    selectCurrentCalibration,
  ],
  (markups, annotations, statuses, attachments, page, calibration) => {
    const isCompleted = markup =>
      (statuses.get(markup.id) ?? markup.status) === 'completed';
    // A media marker already shows a camera.
    const hasAttachment = markup =>
      attachments.has(markup.id) && markup.type !== 'media';
    const createBadge = (markup, kind, index) => ({
      markupId: markup.id,
      kind,
      index,
      bounds: markup.bounds ?? getMarkupBounds(markup, {page, calibration}),
    });
    const candidates =
      statuses.size + attachments.size > 0
        ? annotations.concat(markups)
        : annotations;
    return [
      ...candidates
        .filter(isCompleted)
        .map(markup => createBadge(markup, 'completed', 0)),
      ...candidates
        .filter(hasAttachment)
        .map(markup =>
          createBadge(markup, 'attachment', isCompleted(markup) ? 1 : 0),
        ),
    ];
  },
);

/** Markups copied from a document that forbids saving can be pasted only into that document. */
export function selectCanPaste(state, documentId) {
  const {clipboard} = state.viewer;
  return (
    clipboard !== null &&
    [null, documentId].includes(clipboard.restrictedDocumentId) &&
    selectDocumentAccess(state, documentId).canMarkup
  );
}
