import {getBoundsCenter, mergeBounds} from 'markup/geometry/bounds';
import {
  getMarkupBounds,
  getMarkupCenter,
  transferMarkup,
  translateMarkup,
} from 'markup/markupTypes';
import {convertToDisplay, convertToUser} from 'markup/pageSpace';
import {calculateSheetScale} from 'markup/style';
import {scaleMarkup, withProperties} from 'markup/transform';
import {createId} from 'services/createId';
import {AppError} from 'services/errors';
import {getRecordMediaId} from 'services/projects/cloudRecords';
import {selectDocumentAccess} from 'store/documents/access';
import {fetchRequiredMedia} from 'store/media/fetchMedia';
import {selectMedia} from 'store/media/selectors';
import {
  selectAttachmentsByMarkup,
  selectContent,
} from 'store/records/selectors';
import {
  editRecords,
  undoEdit,
  updateMarkups,
  withLoadedDocument,
} from 'store/records/thunks';
import {
  selectCurrentCalibration,
  selectCurrentPage,
  selectCurrentPageMarkups,
} from './selectors';
import {clipboardChanged, markupsSelected} from './slice';

const DUPLICATE_OFFSET = 16;

const compareZIndex = (first, second) => first.zIndex - second.zIndex;

/** A copy takes the markup's look, text and attachments, but not its status or replies. */
function captureMarkups(state, documentId, markups) {
  const attachmentsByMarkup = selectAttachmentsByMarkup(state, documentId);
  return {
    page: selectCurrentPage(state, documentId),
    entries: [...markups].sort(compareZIndex).map(markup => ({
      markup,
      attachments: attachmentsByMarkup.get(markup.id) ?? [],
    })),
  };
}

function createCopyFields(markup) {
  const isNumbered = markup.properties.punchNumber !== undefined;
  const {pageId, type, geometry, style, properties, subject, comment} =
    isNumbered ? withProperties(markup, {punchNumber: null}) : markup;
  const id = createId();
  return {id, pageId, type, geometry, style, properties, subject, comment};
}

const insertCopies = (documentId, entries, changeX, changeY) => dispatch => {
  const markups = entries.map(({markup}) =>
    createCopyFields(translateMarkup(markup, changeX, changeY)),
  );
  const attachments = entries.flatMap((entry, index) =>
    entry.attachments.map(attachment => ({
      ...attachment,
      id: createId(),
      markupId: markups[index].id,
    })),
  );
  const saving = dispatch(editRecords(documentId, {markups, attachments}));
  dispatch(markupsSelected(markups.map(markup => markup.id)));
  return saving;
};

export const duplicateMarkups =
  (documentId, markups) => (dispatch, getState) => {
    const {page, entries} = captureMarkups(getState(), documentId, markups);
    const offset = DUPLICATE_OFFSET * calculateSheetScale(page);
    const [originX, originY] = convertToUser(page, 0, 0);
    const [x, y] = convertToUser(page, offset, offset);
    return dispatch(
      insertCopies(documentId, entries, x - originX, y - originY),
    );
  };

export const copyMarkups = (documentId, markups) => (dispatch, getState) => {
  const {canSave} = selectDocumentAccess(getState(), documentId);
  dispatch(
    clipboardChanged({
      ...captureMarkups(getState(), documentId, markups),
      sourceId: documentId,
      restrictedDocumentId: canSave ? null : documentId,
    }),
  );
};

function calculateGroupCenter(markups, context) {
  return getBoundsCenter(
    mergeBounds(markups.map(markup => getMarkupBounds(markup, context))),
  );
}

/** The server grants a colleague's media only through the record in its own file, so a copy elsewhere cannot fetch it. */
function listMediaToFetch(state, documentId) {
  const {sourceId, entries} = state.viewer.clipboard;
  return entries
    .flatMap(({markup, attachments}) => [markup, ...attachments])
    .map(getRecordMediaId)
    .filter(id => id && sourceId !== documentId && !selectMedia(state, id));
}

/** Pastes onto the current page, as one group centred on the user-space point `center`. */
export const pasteMarkups =
  (documentId, center) => async (dispatch, getState) => {
    const state = getState();
    const {
      sourceId,
      page: sourcePage,
      entries: sourceEntries,
    } = state.viewer.clipboard;
    const page = selectCurrentPage(state, documentId);
    const calibration = selectCurrentCalibration(state, documentId);
    // A copy keeps its size on paper, and so a measurement its value at the same printed scale.
    const unitRatio = sourcePage.userUnit / page.userUnit;
    // Each markup keeps its displayed position, so that the group keeps its arrangement on a rotated page.
    const entries = sourceEntries.map(({markup: original, attachments}) => {
      const markup = scaleMarkup(original, unitRatio);
      const targetCenter = convertToUser(
        page,
        ...convertToDisplay(sourcePage, ...getMarkupCenter(markup)),
      );
      return {
        markup: transferMarkup(markup, sourcePage, page, targetCenter),
        attachments,
      };
    });
    const [x, y] = calculateGroupCenter(
      entries.map(entry => entry.markup),
      {page, calibration},
    );
    const mediaIds = listMediaToFetch(state, documentId);
    if (mediaIds.length > 0) {
      await dispatch(
        withLoadedDocument(sourceId, () =>
          dispatch(fetchRequiredMedia(sourceId, mediaIds)),
        ),
      );
    }
    return dispatch(
      insertCopies(documentId, entries, center[0] - x, center[1] - y),
    );
  };

/** `position` is 'front' or 'back'. The markups keep their order among themselves. */
export const restackMarkups =
  (documentId, markups, position) => (dispatch, getState) => {
    const pageMarkups = selectCurrentPageMarkups(getState(), documentId);
    const firstZIndex =
      position === 'front'
        ? pageMarkups.at(-1).zIndex + 1
        : pageMarkups[0].zIndex - markups.length;
    const patches = [...markups]
      .sort(compareZIndex)
      .map(({id}, index) => ({id, zIndex: firstZIndex + index}));
    return dispatch(updateMarkups(documentId, patches));
  };

export const setMarkupsLocked = (documentId, markups, isLocked) =>
  updateMarkups(
    documentId,
    markups.map(({id}) => ({id, isLocked})),
  );

/** Undoes the deletion of `markupId`, and never a later edit in its place. */
export const undoDeletion = (documentId, markupId) => (dispatch, getState) => {
  const step = selectContent(getState(), documentId)?.history.undoSteps.at(-1);
  const isDeletion = ({key, after}) => key === markupId && after.deleted;
  if (!step?.markups.some(isDeletion)) {
    throw new AppError(
      'laterEdits',
      `Deleting markup ${markupId} is not the last edit`,
    );
  }
  return dispatch(undoEdit(documentId));
};
