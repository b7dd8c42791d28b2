import {listPageIdEntries} from 'store/documents/collections';
import {selectDocument} from 'store/documents/selectors';
import {updateDocument} from 'store/documents/thunks';
import {
  selectMarkup,
  selectPages,
  selectPagesById,
} from 'store/records/selectors';
import {addMarkups} from 'store/records/thunks';
import {createId} from 'services/createId';
import {selectIsToolKept} from 'store/tools/selectors';
import {selectCurrentPage} from './selectors';
import {
  DETAILS_PANEL,
  focusRequested,
  markupsSelected,
  panelOpened,
  toolChosen,
  viewerOpened,
} from './slice';

/** Stores a convenience such as the last view. Losing one is not worth interrupting the user for. */
const saveViewingState =
  (documentId, patch, relatedEntries) =>
  async (dispatch, getState, {crashReporter}) => {
    try {
      await dispatch(updateDocument(documentId, patch, relatedEntries));
    } catch (error) {
      if (error.code !== 'storageFull' && error.code !== 'notFound') {
        crashReporter.notify(error);
      }
    }
  };

export const saveLastViewport = (documentId, lastViewport) =>
  saveViewingState(documentId, {lastViewport});

/** Shows a loaded document where the user last left it. */
export const openViewer = documentId => (dispatch, getState) => {
  const document = selectDocument(getState(), documentId);
  const {lastViewport} = document;
  const pages = selectPages(getState(), documentId);
  const lastPage = pages.find(page => page.id === lastViewport?.pageId);
  dispatch(
    viewerOpened({
      documentId,
      pageId: (lastPage ?? pages[0]).id,
      viewport: lastPage && lastViewport,
    }),
  );
  // A downloaded project file has no backup of its page ids until now.
  const pageIdEntries = listPageIdEntries(document, {pages});
  return dispatch(
    saveViewingState(documentId, {openedAt: Date.now()}, pageIdEntries),
  );
};

export const goToPage = pageId => dispatch => {
  dispatch(markupsSelected([]));
  dispatch(focusRequested({pageId}));
};

/** `pageStep` is 1 or -1. Nothing happens past the first or last page. */
export const turnPage = (documentId, pageStep) => (dispatch, getState) => {
  const pages = selectPages(getState(), documentId);
  const pageIndex = pages.indexOf(selectCurrentPage(getState(), documentId));
  const page = pages[pageIndex + pageStep];
  if (page) {
    dispatch(goToPage(page.id));
  }
};

/** A toast's action can outlive the document that it came from. */
export const returnToView = (documentId, view) => (dispatch, getState) => {
  if (getState().viewer.documentId === documentId) {
    dispatch(focusRequested(view));
  }
};

/** Shows the details beside the sheet only where they leave enough of it in view. */
export const selectOnSheet =
  (markupIds, {hasRoomForDetails}) =>
  (dispatch, getState) => {
    dispatch(markupsSelected(markupIds));
    const {isListOpen, isMultiSelect} = getState().viewer;
    const showsDetails = hasRoomForDetails && !isListOpen && !isMultiSelect;
    if (markupIds.length > 0 && showsDetails) {
      dispatch(panelOpened(DETAILS_PANEL));
    }
  };

/** Returns to Select with the new markup selected, unless the tool is kept for another one. */
export const finishPlacement =
  (documentId, markupId, {hasRoomForDetails}) =>
  (dispatch, getState) => {
    const state = getState();
    const markup = selectMarkup(state, documentId, markupId);
    if (!markup) {
      return;
    }
    const isToolKept = selectIsToolKept(state);
    if (!isToolKept) {
      dispatch(toolChosen(null));
    }
    // A punch item is followed by its photo and comment.
    if (markup.properties.punchNumber !== undefined) {
      dispatch(markupsSelected([markupId]));
      dispatch(panelOpened(DETAILS_PANEL));
    } else if (!isToolKept) {
      dispatch(
        selectOnSheet([markupId], {
          hasRoomForDetails: hasRoomForDetails && state.viewer.panel === null,
        }),
      );
    }
  };

export const insertMarkup = (documentId, fields, options) => dispatch => {
  const id = createId();
  // The store has the markup at once; the tool must not wait for the write.
  const saving = dispatch(addMarkups(documentId, [{...fields, id}]));
  dispatch(finishPlacement(documentId, id, options));
  return saving;
};

/** Leaves the tool and the selection alone, since the user has moved on. The page's deletion can be the interruption. */
export const saveInterruptedShape =
  (documentId, fields) => async (dispatch, getState) => {
    if (selectPagesById(getState(), documentId).has(fields.pageId)) {
      await dispatch(addMarkups(documentId, [fields]));
    }
  };
