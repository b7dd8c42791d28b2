import {AppError} from 'services/errors';
import {deleteDocument} from 'store/documents/organize';
import {selectDocument} from 'store/documents/selectors';
import {withLoadedDocument} from 'store/records/loadDocument';
import {selectContent} from 'store/records/selectors';
import {downloadDocument} from './downloadDocument';
import {updateLink} from './links';
import {selectWouldLoseWork} from './lostWork';
import {DISCARDED_REVISION} from './status';

/** False once `document` has been edited or deleted, and while it is open or holds an unsaved edit. */
const selectIsUntouched = (state, {id, updatedAt}) =>
  !selectContent(state, id) &&
  selectDocument(state, id)?.updatedAt === updatedAt;

/** Resolves false, and keeps `document`, if the user has opened or edited it. */
export const deleteUntouchedDocument = document =>
  deleteDocument(document.id, {
    canDelete: state => selectIsUntouched(state, document),
  });

function assertIsUntouched(state, document) {
  if (!selectIsUntouched(state, document)) {
    throw new AppError(
      'documentInUse',
      `Document ${document.id} is open, edited or deleted`,
    );
  }
}

const assertKeepsWork = (documentId, revision) => (dispatch, getState) =>
  dispatch(
    withLoadedDocument(documentId, () => {
      if (selectWouldLoseWork(getState(), documentId, revision)) {
        throw new AppError(
          'workMissing',
          `The remote file lacks records of document ${documentId}`,
        );
      }
    }),
  );

/** Resolves the fields that `revision` takes over from `document`, or rejects if it must not replace it. */
const approveRevision = (document, revision) => async (dispatch, getState) => {
  assertIsUntouched(getState(), document);
  if (document.remote.revision !== DISCARDED_REVISION) {
    await dispatch(assertKeepsWork(document.id, revision));
  }
  const {name, directoryId, createdAt, openedAt, listPreferences} =
    selectDocument(getState(), document.id);
  return {name, directoryId, createdAt, openedAt, listPreferences};
};

/** The old document goes last, so that an interruption loses nothing. */
const swapDocument = (run, document, file) => async (dispatch, getState) => {
  assertIsUntouched(getState(), document);
  const replacement = await dispatch(
    downloadDocument(run, file, revision =>
      dispatch(approveRevision(document, revision)),
    ),
  );
  if (!(await dispatch(deleteUntouchedDocument(document)))) {
    await dispatch(deleteUntouchedDocument(replacement));
    await dispatch(updateLink(document.id, {isOutdated: true}));
  }
};

/**
 * Replaces an unedited document with the remote `file`, or marks it as outdated while it is in use.
 * Resolves false, and keeps the document, if the file lacks some of its work: the user has to decide.
 */
export const replaceDocument = (run, document, file) => async dispatch => {
  try {
    await dispatch(swapDocument(run, document, file));
  } catch (error) {
    if (error.code === 'workMissing') {
      return false;
    }
    if (error.code !== 'documentInUse') {
      throw error;
    }
    await dispatch(updateLink(document.id, {isOutdated: true}));
  }
  return true;
};
